import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Holds buttons with the class `grow`, the main one last. When they do not fit side by side, it goes on top. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return <View className="mt-1 flex-row flex-wrap-reverse gap-2">{children}</View>;
}
