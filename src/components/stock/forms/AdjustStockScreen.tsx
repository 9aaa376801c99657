import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { getAdjustmentDifference } from '../../../../domain/stock/stockEffects';
import {
  adjustmentFields,
  adjustmentMethods,
  type AdjustmentPayload,
  adjustStockOperation,
} from '../../../../domain/stock/stockOperations';
import { hasStock } from '../../../database/repositories/stockBalances';
import { adjustStock } from '../../../database/repositories/stockRepository';
import { formatInputNumber } from '../../../i18n/numberFormat';
import type { ScreenProps } from '../../../navigation/routeTypes';
import { FailureBanner } from '../../common/FailureBanner';
import { SaveFooter } from '../../common/form/SaveFooter';
import { SelectField } from '../../common/form/SelectField';
import { TextField } from '../../common/form/TextField';
import { useCloseAfterSave } from '../../common/form/useCloseAfterSave';
import { useSaveForm } from '../../common/form/useSaveForm';
import { IncompleteDataBanner } from '../../common/IncompleteDataBanner';
import { QueryScreen } from '../../common/QueryScreen';
import { Screen } from '../../common/Screen';
import { ChipField } from '../../payments/forms/ChipField';
import { ReasonField } from '../../payments/forms/ReasonField';
import { formatSignedKg } from '../stockFormat';
import { BalancePreview } from './BalancePreview';
import { createStockKeyField, findBalance, getDefaultStockKey, getStockOption } from './stockChoice';
import { type StockFormData, useStockFormData } from './useStockFormData';

const commonReasons = {
  count: ['count', 'opening'],
  decrease: ['moisture', 'spoilage', 'pests'],
  increase: ['opening', 'returned'],
} as const;

function AdjustmentForm({
  ids,
  balances,
  activeCommodities,
  rejectedItem,
}: StockFormData<AdjustmentPayload>): ReactNode {
  const { t } = useTranslation();
  const rejected = rejectedItem?.payload;
  const stockedBalances = balances.filter(hasStock);
  const emptyBalances = balances.filter(
    (balance) => !hasStock(balance) && activeCommodities.some(({ id }) => id === balance.commodity_id),
  );
  const [entry, setEntry] = useState<{ key: string; balanceKg: string | undefined }>();
  const saveForm = useSaveForm({
    schema: z.object({ stock_key: createStockKeyField(balances), ...adjustmentFields }),
    defaultValues: {
      stock_key: getDefaultStockKey(rejected, stockedBalances),
      method: rejected?.method ?? 'count',
      // A rejected count was made against another balance, so it is not offered again.
      qty_kg: rejected?.method === 'count' ? '' : formatInputNumber(rejected?.qty_kg),
      reason: rejected?.reason ?? '',
    },
    save: (context, { stock_key, ...fields }) =>
      adjustStock(context, { ...ids, ...stock_key, ...fields }, entry?.balanceKg),
    onSaved: useCloseAfterSave(),
  });
  const { control, setFocus } = saveForm.form;
  const [stockKey, method, qtyText] = useWatch({ control, name: ['stock_key', 'method', 'qty_kg'] });
  const balanceKg = findBalance(balances, stockKey)?.qty_kg;
  // Keeps the balance as it was when the quantity was typed, so that a later pull cannot change what a count means.
  const entryKey = JSON.stringify([stockKey, qtyText]);
  if (entry?.key !== entryKey) setEntry({ key: entryKey, balanceKg });
  const qtyKg = adjustmentFields.qty_kg.safeParse(qtyText).data;
  const differenceKg = balanceKg && qtyKg && getAdjustmentDifference(method, qtyKg, balanceKg);

  return (
    <Screen
      title={t('stock.adjust.title')}
      footer={
        <>
          <BalancePreview balanceKg={balanceKg} differenceKg={differenceKg} />
          <SaveFooter saveForm={saveForm} label={t('stock.adjust.save')} />
        </>
      }
    >
      <IncompleteDataBanner />
      <FailureBanner title={t('sync.states.rejected')} failure={rejectedItem?.last_error} />
      <SelectField
        control={control}
        name="stock_key"
        label={t('fields.stock_key')}
        options={[...stockedBalances, ...emptyBalances].map(getStockOption)}
      />
      <ChipField
        control={control}
        name="method"
        label={t('stock.adjust.methodLabel')}
        options={adjustmentMethods.map((value) => ({ value, label: t(`stock.adjust.methods.${value}`) }))}
      />
      <TextField
        control={control}
        name="qty_kg"
        kind="decimal"
        label={t(`stock.adjust.quantityLabels.${method}`)}
        suffix={t('units.kgSymbol')}
        hint={differenceKg && t('stock.differenceOf', { quantity: formatSignedKg(differenceKg) })}
        onNext={() => setFocus('reason')}
      />
      <ReasonField
        control={control}
        name="reason"
        label={t('fields.reason')}
        commonReasons={commonReasons[method].map((key) => t(`stock.adjust.reasons.${key}`))}
      />
    </Screen>
  );
}

export function AdjustStockScreen({ route }: ScreenProps<'AdjustStock'>): ReactNode {
  const { t } = useTranslation();
  const query = useStockFormData(adjustStockOperation, route.params);
  return (
    <QueryScreen title={t('stock.adjust.title')} skeleton="form" query={query}>
      {(data) => <AdjustmentForm {...data} />}
    </QueryScreen>
  );
}
