import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, colors } from '../../theme';

const variantClasses = {
  display: 'font-mukta-bold text-display',
  figure: 'font-mukta-bold text-figure',
  title: 'font-mukta-semibold text-title',
  strong: 'font-mukta-semibold text-body',
  body: 'font-mukta text-body',
  label: 'font-mukta-semibold text-secondary',
  secondary: 'font-mukta text-secondary',
  caption: 'font-mukta-semibold text-caption',
};

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof variantClasses;
  /** Defaults to `text-muted` for the `secondary` variant, and to `text` otherwise. */
  color?: ColorName;
}

export function Text({ variant = 'body', color, className = '', style, ...props }: TextProps): ReactNode {
  const colorName = color ?? (variant === 'secondary' ? 'text-muted' : 'text');
  return (
    <NativeText
      className={`${variantClasses[variant]} ${className}`}
      style={[{ color: colors[colorName] }, style]}
      {...props}
    />
  );
}
