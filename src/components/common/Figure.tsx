import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../../theme';
import { Text } from './Text';

interface FigureProps {
  label: string;
  value: string;
  color?: ColorName;
  align?: 'start' | 'end';
}

/** A key figure under its label. */
export function Figure({ label, value, color, align = 'start' }: FigureProps): ReactNode {
  return (
    <View accessible className={align === 'end' ? 'grow items-end' : 'grow'}>
      <Text variant="secondary">{label}</Text>
      <Text variant="figure" color={color}>
        {value}
      </Text>
    </View>
  );
}
