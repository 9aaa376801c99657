import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import type { ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const variants = {
  neutral: { backgroundClass: 'bg-input-background', color: 'text' },
  primary: { backgroundClass: 'bg-button-background', color: 'white' },
  danger: { backgroundClass: 'bg-input-background', color: 'danger' },
} satisfies Record<string, { backgroundClass: string; color: ColorName }>;

interface ActionTileProps {
  icon: IconName;
  label: string;
  variant?: keyof typeof variants;
  onPress: () => void;
}

/** One of up to three equally wide buttons in a row. Its label is under its icon, so it fits a narrow screen. */
export function ActionTile({ icon, label, variant = 'neutral', onPress }: ActionTileProps): ReactNode {
  const { backgroundClass, color } = variants[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={`flex-1 items-center justify-center rounded-2xl px-1 py-2.5 active:opacity-70 ${backgroundClass}`}
    >
      <Icon name={icon} size={26} color={color} />
      <Text variant="label" color={color} className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}
