import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DateRange } from '../../../../domain/date';
import { formatDateRange } from '../../../i18n/format';
import { ChipGroup } from '../../common/Chips';
import { Text } from '../../common/Text';
import { type Measure, measures } from '../reportFormat';

interface MeasureBarProps {
  dateRange: DateRange;
  measure: Measure;
  onChange: (measure: Measure) => void;
}

/** Names the dates of the charts below it, and chooses what they plot. */
export function MeasureBar({ dateRange, measure, onChange }: MeasureBarProps): ReactNode {
  const { t } = useTranslation();
  const options = measures.map((value) => ({ value, label: t(`reports.measures.${value}`) }));
  return (
    <View className="-my-1.5 flex-row flex-wrap items-center justify-between gap-x-2">
      <Text variant="label" color="text-muted">
        {formatDateRange(dateRange)}
      </Text>
      <ChipGroup options={options} value={measure} onChange={onChange} />
    </View>
  );
}
