import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Art, type ArtName } from '../common/Art';
import { Text } from '../common/Text';

/** Takes the place of the rows of a section that has none. */
export function EmptySection({ art, message }: { art: ArtName; message: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-3 rounded-2xl bg-input-background px-4 py-3">
      <Art name={art} size={28} />
      <Text variant="secondary" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
