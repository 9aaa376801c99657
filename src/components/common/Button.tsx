import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { type ColorName, colors } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const variants = {
  primary: { classes: 'min-h-button px-5 bg-button-background', color: 'white' },
  accent: { classes: 'min-h-button px-5 bg-accent', color: 'white' },
  danger: { classes: 'min-h-button px-5 bg-danger', color: 'white' },
  outline: { classes: 'min-h-button px-4 border border-button-background bg-white', color: 'text' },
  link: { classes: 'min-h-touch min-w-touch', color: 'accent' },
  dangerLink: { classes: 'min-h-touch min-w-touch', color: 'danger' },
} satisfies Record<string, { classes: string; color: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
  className = '',
}: ButtonProps): ReactNode {
  const { classes, color } = variants[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={onPress}
      className={`flex-row items-center justify-center gap-2 rounded-full py-1 active:opacity-70 ${classes} ${isDisabled ? 'opacity-50' : ''} ${className}`}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <Text variant="strong" color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
