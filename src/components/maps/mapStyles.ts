import type { ShapeStyle } from '../../device/mapAdapters';
import { colors } from '../../theme';

export const mapColors = { background: '#ECF2E8', grid: '#DFE7D9', location: '#1A73E8' };

/** Appends an alpha channel to a `#RRGGBB` colour. */
function addOpacity(color: string, opacity: number): string {
  return `${color}${Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0')}`;
}

export const shapeStyles = {
  farm: { strokeColor: 'accent', strokeWidth: 3, fillColor: addOpacity(colors['accent-light'], 0.3) },
  mutedFarm: {
    strokeColor: 'text-muted',
    strokeWidth: 1.5,
    fillColor: addOpacity(colors['text-muted'], 0.14),
  },
  overlappedFarm: { strokeColor: 'warning', strokeWidth: 2, fillColor: addOpacity(colors.highlight, 0.35) },
  farmDot: { strokeColor: 'white', strokeWidth: 2, fillColor: colors.accent },
  mutedFarmDot: { strokeColor: 'white', strokeWidth: 2, fillColor: colors['text-muted'] },
  accuracy: { strokeColor: 'transparent', strokeWidth: 0, fillColor: addOpacity(mapColors.location, 0.16) },
} satisfies Record<string, ShapeStyle>;
