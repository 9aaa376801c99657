import type { ReactNode } from 'react';
import { type FieldPath, type FieldValues, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getWeighingDifference } from '../../../../domain/stock/stockEffects';
import {
  findByStockKey,
  formatStockKey,
  isUnusualWeighing,
  type StockLine,
} from '../../../../domain/stock/stockLine';
import { formatKg } from '../../../i18n/format';
import { ArtDisc } from '../../common/Art';
import { Card } from '../../common/Card';
import { getCommodityArt } from '../../common/commodityArt';
import { useConfirmation } from '../../common/ConfirmationProvider';
import { DetailRow } from '../../common/DetailRow';
import type { ControlledFieldProps } from '../../common/form/fieldProps';
import { TextField } from '../../common/form/TextField';
import { Text } from '../../common/Text';
import { formatSignedKg, formatStockName } from '../stockFormat';
import { parseLineQuantities } from './lineQuantities';

interface WeighingFieldsProps<Values extends FieldValues, Output> extends Pick<
  ControlledFieldProps<Values, Output>,
  'control' | 'name'
> {
  load: StockLine[];
  iconsByCommodityId: Record<string, string | null>;
}

/** Each line of a load with its optional weighed quantity. The form's value is a `LineQuantities`. */
export function WeighingFields<Values extends FieldValues, Output>({
  control,
  name,
  load,
  iconsByCommodityId,
}: WeighingFieldsProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const weighedLoad = parseLineQuantities(load, useWatch({ control, name }));
  return load.map((line) => {
    const weighedKg = findByStockKey(weighedLoad, line)?.qty_kg;
    const differenceKg = weighedKg && getWeighingDifference(weighedKg, line.qty_kg);
    return (
      <Card key={formatStockKey(line)} className="gap-2">
        <View className="flex-row items-center gap-3">
          <ArtDisc name={getCommodityArt(iconsByCommodityId[line.commodity_id])} />
          <View accessible className="flex-1">
            <Text color="text-muted">{formatStockName(line)}</Text>
            <Text variant="title">{formatKg(line.qty_kg)}</Text>
          </View>
        </View>
        <TextField
          control={control}
          name={`${name}.${formatStockKey(line)}` as FieldPath<Values>}
          kind="decimal"
          label={t('stock.weighing.label')}
          isOptional
          suffix={t('units.kgSymbol')}
          hint={differenceKg && t('stock.differenceOf', { quantity: formatSignedKg(differenceKg) })}
          inputProps={{ 'aria-label': `${t('stock.weighing.label')}: ${formatStockName(line)}` }}
        />
      </Card>
    );
  });
}

/** Returns a function that resolves with true unless the user withdraws a weighing that is far from the load. */
export function useWeighingConfirmation(): (load: StockLine[], weighedLoad: StockLine[]) => Promise<boolean> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  return async (load, weighedLoad) => {
    const unusualRows = load.flatMap((line) => {
      const weighedKg = findByStockKey(weighedLoad, line)?.qty_kg;
      if (!weighedKg || !isUnusualWeighing(line.qty_kg, weighedKg)) return [];
      return (
        <DetailRow
          key={formatStockKey(line)}
          label={formatStockName(line)}
          value={`${formatKg(line.qty_kg)} → ${formatKg(weighedKg)}`}
        />
      );
    });
    if (unusualRows.length === 0) return true;
    return requestConfirmation({
      title: t('stock.weighing.unusualTitle'),
      message: t('stock.weighing.unusualMessage'),
      details: unusualRows,
      confirmLabel: t('stock.weighing.confirm'),
    });
  };
}
