import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { grades } from '../../../../domain/gradeRate';
import type { GradeRate } from '../../../database/tables/referenceTables';
import { formatDateTime, formatRatePerKg, formatRatePerQuintal, joinDetails } from '../../../i18n/format';
import { useMainNavigation } from '../../../navigation/routeTypes';
import { useAppSelector } from '../../../store/store';
import { Banner } from '../../common/Banner';
import { Button } from '../../common/Button';
import { FieldFrame } from '../../common/form/FieldFrame';
import { PickerField } from '../../common/form/PickerField';
import { usePermission } from '../../common/hooks/useSession';
import { useToday } from '../../common/hooks/useToday';
import { Text } from '../../common/Text';
import type { CollectionForm } from './collectionFormSchema';

const gradeOptions = grades.map((grade) => ({ value: grade, label: grade }));

interface GradeFieldsProps {
  form: CollectionForm;
  commodityId: string;
  /** null when the grade has no rate, and undefined while it loads. */
  rate: GradeRate | null | undefined;
}

/** The grade, with the rate that it selects. */
export function GradeFields({ form, commodityId, rate }: GradeFieldsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const today = useToday();
  const canSetRates = usePermission('manageSettings');
  const lastSyncedAt = useAppSelector((state) => state.sync.lastSyncedAt);
  const syncText =
    lastSyncedAt && t('collections.ratesSynced', { time: formatDateTime(lastSyncedAt, today) });

  return (
    <View className="gap-1.5">
      <View className="flex-row gap-3">
        <PickerField
          control={form.control}
          name="grade"
          label={t('fields.grade')}
          options={gradeOptions}
          className="w-1/3"
        />
        <FieldFrame label={t('fields.rate_per_kg')} className="flex-1">
          <View
            className={`min-h-[51px] justify-center rounded-[25px] px-4 ${rate ? 'bg-success-background' : 'bg-input-background'}`}
          >
            <Text variant="strong" color={rate ? 'success' : 'text-muted'}>
              {rate ? formatRatePerKg(rate.rate_per_kg) : '–'}
            </Text>
          </View>
        </FieldFrame>
      </View>
      {rate && (
        <Text variant="secondary">{joinDetails(formatRatePerQuintal(rate.rate_per_kg), syncText)}</Text>
      )}
      {rate === null && commodityId !== '' && (
        <Banner
          tone="warning"
          message={canSetRates ? t('collections.rateMissing') : t('collections.rateMissingAskAdmin')}
          trailing={
            canSetRates && (
              <Button
                variant="link"
                label={t('settings.rates.set')}
                onPress={() => navigation.navigate('RateForm', { commodityId })}
              />
            )
          }
        />
      )}
    </View>
  );
}
