import type { ReactNode } from 'react';
import { View } from 'react-native';

/** A decorative bar, filled by `fraction` from 0 to 1. The text beside it states the figure. */
export function ProgressBar({ fraction }: { fraction: number }): ReactNode {
  return (
    <View aria-hidden className="h-2 overflow-hidden rounded-full bg-border">
      <View
        className="h-2 rounded-full bg-accent-light"
        style={{ width: `${Math.min(1, Math.max(0, fraction)) * 100}%` }}
      />
    </View>
  );
}
