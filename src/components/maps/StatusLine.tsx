import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { TrailingLayout } from '../common/TrailingLayout';

export interface StatusLineProps {
  message: string;
  tone?: 'warning' | 'danger';
  action?: ReactNode;
}

/** A hint or a problem under a map. It reserves two lines, so that the map keeps its size between taps. */
export function StatusLine({ message, tone, action }: StatusLineProps): ReactNode {
  return (
    <View className="min-h-touch flex-row items-center gap-2">
      {tone && (
        <Icon name={tone === 'danger' ? 'alert-circle-outline' : 'alert-outline'} size={20} color={tone} />
      )}
      <TrailingLayout trailing={action}>
        <Text role={tone && 'alert'} variant={tone ? 'label' : 'secondary'} color={tone}>
          {message}
        </Text>
      </TrailingLayout>
    </View>
  );
}
