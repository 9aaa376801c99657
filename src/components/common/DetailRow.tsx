import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export function DetailRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible className="flex-row items-center justify-between gap-4 py-0.5">
      <Text color="text-muted" className="max-w-[55%]">
        {label}
      </Text>
      <Text variant="strong" className="flex-1 text-right">
        {value}
      </Text>
    </View>
  );
}
