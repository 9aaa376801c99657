import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { DateRange } from '../../../../domain/date';
import { DateField } from './DateField';

const MIN_WIDTH_FOR_ROW = 360;

/** The first and last date, side by side where each fits on one line. */
export function DateRangeFields({ control }: { control: Control<DateRange> }): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isRow = width / fontScale >= MIN_WIDTH_FOR_ROW;
  return (
    <View className={`gap-2 ${isRow ? 'flex-row' : ''}`}>
      {(['from', 'to'] as const).map((name) => (
        <DateField
          key={name}
          control={control}
          name={name}
          label={t(`stock.ledger.${name}`)}
          className={isRow ? 'flex-1' : ''}
        />
      ))}
    </View>
  );
}
