import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { type ColorName, colors } from '../../../theme';
import { Text } from '../../common/Text';

interface BarRowProps {
  label: string;
  value: string;
  detail?: string;
  badge?: ReactNode;
  /** Where the bar starts and how long it is, as fractions of the track. */
  offset?: number;
  fraction: number;
  color?: ColorName;
  isSelected?: boolean;
  onPress: () => void;
}

/** A figure with a horizontal bar. It is a button, which a screen reader names by its text. */
export function BarRow({
  label,
  value,
  detail,
  badge,
  offset = 0,
  fraction,
  color = 'info',
  isSelected,
  onPress,
}: BarRowProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-selected={isSelected}
      onPress={onPress}
      className={`-mx-2 min-h-touch justify-center gap-0.5 rounded-xl px-2 py-1.5 active:bg-input-background ${isSelected ? 'bg-success-background' : ''}`}
    >
      <View className="flex-row flex-wrap items-end justify-between gap-x-3">
        <Text className="shrink">{label}</Text>
        <Text variant="strong" className="grow text-right">
          {value}
        </Text>
      </View>
      <View aria-hidden className="h-2 flex-row overflow-hidden rounded-full bg-border">
        <View style={{ flexBasis: `${offset * 100}%`, flexShrink: 1 }} />
        {fraction > 0 && (
          <View
            className="min-w-1 rounded-full"
            style={{ width: `${fraction * 100}%`, backgroundColor: colors[color] }}
          />
        )}
      </View>
      {detail ? <Text variant="secondary">{detail}</Text> : null}
      {badge ? <View className="flex-row">{badge}</View> : null}
    </Pressable>
  );
}

/** Returns `value` as a fraction of the largest of `values`, or 0 when none is above 0. */
export function getBarFraction(value: string, values: readonly string[]): number {
  const maximum = Math.max(...values.map(Number));
  return maximum > 0 ? Number(value) / maximum : 0;
}
