import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { addBusinessDays } from '../../../../domain/date';
import { formatRelativeDate } from '../../../i18n/format';
import { useToday } from '../../common/hooks/useToday';
import { IconButton } from '../../common/IconButton';
import { Text } from '../../common/Text';

export function DayStepper({
  date,
  onChange,
}: {
  date: string;
  onChange: (date: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <View className="flex-row items-center rounded-full bg-input-background">
      <IconButton
        icon="chevron-left"
        label={t('reports.day.previous')}
        onPress={() => onChange(addBusinessDays(date, -1))}
      />
      <Text variant="strong" aria-live="polite" className="flex-1 text-center">
        {formatRelativeDate(date, today)}
      </Text>
      <View className="h-touch w-touch">
        {date < today && (
          <IconButton
            icon="chevron-right"
            label={t('reports.day.next')}
            onPress={() => onChange(addBusinessDays(date, 1))}
          />
        )}
      </View>
    </View>
  );
}
