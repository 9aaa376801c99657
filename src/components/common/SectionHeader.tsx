import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  /** For a heading inside another section. */
  isMinor?: boolean;
  action?: { label: string; onPress: () => void };
}

export function SectionHeader({ title, detail, isMinor, action }: SectionHeaderProps): ReactNode {
  return (
    <View className="min-h-9 flex-row flex-wrap items-center justify-between gap-x-3">
      <Text
        role="heading"
        variant={isMinor ? 'label' : 'strong'}
        color={isMinor ? 'text-muted' : 'text'}
        className="shrink"
      >
        {title}
      </Text>
      {detail ? <Text variant="secondary">{detail}</Text> : null}
      {action && <Button variant="link" {...action} />}
    </View>
  );
}
