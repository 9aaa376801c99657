import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  action?: { label: string; onPress: () => void };
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps): ReactNode {
  return (
    <View className="min-h-9 flex-row flex-wrap items-center justify-between gap-x-3">
      <Text role="heading" variant="strong" className="shrink">
        {title}
      </Text>
      {detail ? <Text variant="secondary">{detail}</Text> : null}
      {action && <Button variant="link" {...action} />}
    </View>
  );
}
