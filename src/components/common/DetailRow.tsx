import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

/** A value that does not fit beside its label moves to the next line. */
export function DetailRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible className="flex-row flex-wrap items-center gap-x-4 py-0.5">
      <Text color="text-muted" className="shrink">
        {label}
      </Text>
      <Text variant="strong" className="max-w-full grow text-right">
        {value}
      </Text>
    </View>
  );
}
