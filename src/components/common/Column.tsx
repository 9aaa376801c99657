import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

/** A child of a `flex-row flex-wrap` view. It wraps when it would be narrower than `minWidth` times the font scale. */
export function Column({ minWidth, children }: { minWidth: number; children: ReactNode }): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="max-w-full grow" style={{ flexBasis: minWidth * fontScale }}>
      {children}
    </View>
  );
}
