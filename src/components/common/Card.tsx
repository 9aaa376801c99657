import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { shadows } from '../../theme';

const CARD_CLASSES = 'rounded-2xl border border-border bg-white p-4';

interface CardProps {
  children: ReactNode;
  className?: string;
  onPress?: () => void;
  testID?: string;
}

export function Card({ className = '', onPress, ...props }: CardProps): ReactNode {
  if (!onPress) return <View className={`${CARD_CLASSES} ${className}`} style={shadows.card} {...props} />;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={`${CARD_CLASSES} active:bg-input-background ${className}`}
      style={shadows.card}
      {...props}
    />
  );
}
