import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

function getInitials(name: string): string {
  const initials = name.split(' ').flatMap((word) => /\p{L}/u.exec(word) ?? []);
  return `${initials[0] ?? '#'}${initials.slice(1).at(-1) ?? ''}`.toUpperCase();
}

export function Avatar({ name, size = 48 }: { name: string; size?: number }): ReactNode {
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full bg-success-background"
      style={{ width: size, height: size }}
    >
      <Text variant={size > 60 ? 'figure' : 'strong'} color="success" maxFontSizeMultiplier={1.2}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
