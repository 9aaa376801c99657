import { type ReactNode, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findUnusualBagWeight, weightField } from '../../../../domain/collection';
import { sumDecimals } from '../../../../domain/decimal';
import type { DeductionTerms } from '../../../../domain/deductions';
import { formatKg } from '../../../i18n/format';
import { formatInputNumber } from '../../../i18n/numberFormat';
import { Banner } from '../../common/Banner';
import { Button } from '../../common/Button';
import { Column } from '../../common/Column';
import { FieldErrorText } from '../../common/form/FieldFrame';
import { TextField } from '../../common/form/TextField';
import { Text } from '../../common/Text';
import { BagWeightsPage } from './BagWeightsPage';
import { type CollectionForm, deductionBasisSchema, getStandardTare } from './collectionFormSchema';

const fieldNames = ['bags', 'gross_kg', 'tare_kg'] as const;

function UnusualBagWeightBanner({ bagsText, grossText }: { bagsText: string; grossText: string }): ReactNode {
  const { t } = useTranslation();
  const bagCount = deductionBasisSchema.shape.bags.safeParse(bagsText).data;
  const grossKg = weightField.safeParse(grossText).data;
  const bagKg = bagCount && grossKg ? findUnusualBagWeight(grossKg, bagCount) : null;
  if (bagKg === null) return null;
  return <Banner tone="warning" message={t('collections.unusualBagWeight', { weight: formatKg(bagKg) })} />;
}

export function WeightFields({ form, terms }: { form: CollectionForm; terms: DeductionTerms }): ReactNode {
  const { t } = useTranslation();
  const { control, setFocus, setValue } = form;
  const { errors, isSubmitted } = useFormState({ control, name: fieldNames });
  const [bagWeights, bagsText, grossText] = useWatch({ control, name: ['bagWeights', 'bags', 'gross_kg'] });
  const [isWeighingByBag, setIsWeighingByBag] = useState(false);
  const hasBagWeights = bagWeights.length > 0;
  const closeBagWeights = (): void => setIsWeighingByBag(false);

  function applyBagWeights(weights: string[]): void {
    const options = { shouldValidate: isSubmitted };
    setValue('bagWeights', weights);
    setValue('bags', weights.length > 0 ? String(weights.length) : '', options);
    setValue('gross_kg', weights.length > 0 ? sumDecimals(weights) : '', options);
  }

  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-end gap-2">
        <Column minWidth={80}>
          <TextField
            control={control}
            name="bags"
            kind="integer"
            label={t('fields.bags')}
            onNext={() => setFocus('gross_kg')}
            inputProps={{ autoFocus: !hasBagWeights, readOnly: hasBagWeights }}
            hidesErrorText
          />
        </Column>
        <Column minWidth={136}>
          <TextField
            control={control}
            name="gross_kg"
            kind="decimal"
            label={t('fields.gross_kg')}
            suffix={t('units.kgSymbol')}
            onNext={() => setFocus('tare_kg')}
            inputProps={{ readOnly: hasBagWeights }}
            hidesErrorText
          />
        </Column>
        <Column minWidth={104}>
          <TextField
            control={control}
            name="tare_kg"
            kind="decimal"
            label={t('fields.tare_kg')}
            suffix={t('units.kgSymbol')}
            onNext={terms.moisture_limit_percent === null ? undefined : () => setFocus('moisture_percent')}
            inputProps={{ placeholder: formatInputNumber(getStandardTare(bagsText, terms)) }}
            hidesErrorText
          />
        </Column>
      </View>
      {fieldNames.map((name) => (
        <FieldErrorText key={name} error={errors[name]} label={t(`fields.${name}`)} />
      ))}
      <UnusualBagWeightBanner bagsText={bagsText} grossText={grossText} />
      {terms.tare_per_bag_kg && (
        <Text variant="secondary">
          {t('deductions.standardTare', { weight: formatKg(terms.tare_per_bag_kg) })}
        </Text>
      )}
      <Button
        variant="link"
        icon="format-list-numbered"
        label={hasBagWeights ? t('collections.bagWeights.edit') : t('collections.bagWeights.title')}
        onPress={() => setIsWeighingByBag(true)}
        className="-mb-2 self-start"
      />
      {isWeighingByBag && (
        <BagWeightsPage weights={bagWeights} onChange={applyBagWeights} onClose={closeBagWeights} />
      )}
    </View>
  );
}
