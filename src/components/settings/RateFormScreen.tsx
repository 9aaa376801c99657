import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  type Grade,
  grades,
  isUnusualRate,
  rateFieldsByUnit,
  type RateUnit,
  rateUnits,
} from '../../../domain/gradeRate';
import {
  addGradeRate,
  type CommodityRates,
  findCommodityRates,
  type RatesByGrade,
} from '../../database/repositories/gradeRateRepository';
import { formatDate, formatRatePerKg, formatRatePerQuintal, joinDetails } from '../../i18n/format';
import { type ScreenProps } from '../../navigation/routeTypes';
import { Banner } from '../common/Banner';
import { ChipGroup } from '../common/Chips';
import { useConfirmation } from '../common/ConfirmationProvider';
import { DateField } from '../common/form/DateField';
import { FieldFrame } from '../common/form/FieldFrame';
import { SaveFooter } from '../common/form/SaveFooter';
import { TextField } from '../common/form/TextField';
import { useCloseAfterSave } from '../common/form/useCloseAfterSave';
import { useSaveForm } from '../common/form/useSaveForm';
import { useLocalQuery } from '../common/hooks/useLocalQuery';
import { useToday } from '../common/hooks/useToday';
import { QueryScreen } from '../common/QueryScreen';
import { Screen } from '../common/Screen';
import { Text } from '../common/Text';
import { createRateFormSchema, type RateFormOutput } from './rateFormSchema';

function formatBothUnits(ratePerKg: string): string {
  return joinDetails(formatRatePerKg(ratePerKg), formatRatePerQuintal(ratePerKg));
}

function NewRateSummary({
  newRates,
  currentRates,
}: Pick<RateFormOutput, 'newRates'> & { currentRates: RatesByGrade }): ReactNode {
  const { t } = useTranslation();
  const hasUnusualRate = newRates.some(({ grade, ratePerKg }) =>
    isUnusualRate(ratePerKg, currentRates[grade]?.rate_per_kg),
  );
  return (
    <>
      {hasUnusualRate && <Banner tone="warning" message={t('settings.rates.unusual')} />}
      {newRates.map(({ grade, ratePerKg }) => (
        <View
          key={grade}
          className="flex-row items-center justify-between gap-3 rounded-xl bg-input-background px-3 py-2"
        >
          <Text>{t('common.gradeName', { grade })}</Text>
          <View className="flex-1 items-end">
            <Text variant="strong">{formatRatePerKg(ratePerKg)}</Text>
            <Text variant="secondary">{formatRatePerQuintal(ratePerKg)}</Text>
          </View>
        </View>
      ))}
    </>
  );
}

function RateForm({ commodity, rates, today }: CommodityRates & { today: string }): ReactNode {
  const { t } = useTranslation();

  const requestConfirmation = useConfirmation();
  const [unit, setUnit] = useState<RateUnit>('kg');

  const saveForm = useSaveForm({
    schema: createRateFormSchema(unit),
    defaultValues: { A: '', B: '', C: '', valid_from: today },
    confirmSave: ({ validFrom, newRates }) =>
      requestConfirmation({
        title: t('settings.rates.confirmTitle'),
        message: joinDetails(commodity.name, t('settings.rates.from', { date: formatDate(validFrom) })),
        details: <NewRateSummary newRates={newRates} currentRates={rates} />,
        confirmLabel: t('settings.rates.confirm'),
        cancelLabel: t('common.discardInput.keepEditing'),
      }),
    async save(context, { validFrom, newRates }) {
      for (const { grade, ratePerKg } of newRates) {
        await addGradeRate(context, {
          commodity_id: commodity.id,
          grade,
          rate_per_kg: ratePerKg,
          valid_from: validFrom,
        });
      }
    },
    onSaved: useCloseAfterSave(),
  });
  const { control, setFocus, clearErrors } = saveForm.form;
  const values = useWatch({ control });

  function getHint(grade: Grade): string {
    const typedRate = rateFieldsByUnit[unit].safeParse(values[grade]).data;
    if (typedRate) return formatBothUnits(typedRate);
    const currentRate = rates[grade];
    return currentRate
      ? t('settings.rates.keepsCurrent', { rate: formatRatePerKg(currentRate.rate_per_kg) })
      : t('settings.rates.notSet');
  }

  return (
    <Screen
      title={t('settings.rates.formTitle', { name: commodity.name })}
      footer={<SaveFooter saveForm={saveForm} label={t('settings.rates.save')} />}
    >
      <FieldFrame label={t('settings.rates.unit')}>
        <ChipGroup
          options={rateUnits.map((value) => ({ value, label: t(`units.per.${value}`) }))}
          value={unit}
          onChange={(newUnit) => {
            setUnit(newUnit);
            clearErrors();
          }}
        />
      </FieldFrame>
      {grades.map((grade, index) => {
        const nextGrade = grades[index + 1];
        return (
          <TextField
            key={grade}
            control={control}
            name={grade}
            kind="decimal"
            label={t('common.gradeName', { grade })}
            prefix="₹"
            suffix={t(`units.per.${unit}`)}
            hint={getHint(grade)}
            onNext={nextGrade && (() => setFocus(nextGrade))}
          />
        );
      })}
      <DateField
        control={control}
        name="valid_from"
        label={t('fields.valid_from')}
        hint={t('settings.rates.validFromHint')}
      />
    </Screen>
  );
}

export function RateFormScreen({ route }: ScreenProps<'RateForm'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { commodityId } = route.params;
  const query = useLocalQuery(
    ['commodityRates', commodityId, today],
    (db) => findCommodityRates(db, commodityId, today),
    {
      keepsPreviousData: true,
    },
  );
  return (
    <QueryScreen title={t('settings.rates.set')} skeleton="form" query={query}>
      {(commodityRates) => <RateForm {...commodityRates} today={today} />}
    </QueryScreen>
  );
}
