import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';

import { type ColorName, colors } from '../../theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative line icon. The control that holds it carries the label. */
export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactNode {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
