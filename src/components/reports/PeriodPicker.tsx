import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DateRange } from '../../../domain/date';
import { type Period, periods } from '../../../domain/reports/period';
import { FilterChips } from '../common/Chips';
import { DateRangeFields } from '../common/form/DateRangeFields';

export const periodChoices = [...periods, 'custom'] as const;

interface PeriodPickerProps {
  value: Period | 'custom';
  onChange: (period: Period | 'custom') => void;
  /** Holds the dates of the custom period. */
  control: Control<DateRange>;
}

export function PeriodPicker({ value, onChange, control }: PeriodPickerProps): ReactNode {
  const { t } = useTranslation();
  const options = periodChoices.map((period) => ({ value: period, label: t(`reports.periods.${period}`) }));
  return (
    <View className="-my-1">
      <FilterChips options={options} value={value} onChange={onChange} />
      {value === 'custom' && (
        <View className="my-1">
          <DateRangeFields control={control} />
        </View>
      )}
    </View>
  );
}
