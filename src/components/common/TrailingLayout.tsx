import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Column } from './Column';

/** Fits a long word, such as "Chandrashekhar", at a font scale of 1. */
const MIN_TEXT_WIDTH = 128;
const MIN_WINDOW_WIDTH_FOR_COLUMN = 340;

interface TrailingLayoutProps {
  children: ReactNode;
  /** A figure, a badge, a button or several of them. */
  trailing?: ReactNode;
}

/** Fills a row with text and a right-aligned `trailing`, which moves below the text rather than squeeze it. */
export function TrailingLayout({ children, trailing }: TrailingLayoutProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  if (!trailing) return <View className="flex-1">{children}</View>;
  const isNarrow = width / fontScale < MIN_WINDOW_WIDTH_FOR_COLUMN;

  return (
    <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-3 gap-y-0.5">
      <Column minWidth={MIN_TEXT_WIDTH}>{children}</Column>
      <View
        className={`max-w-full gap-y-0.5 ${isNarrow ? 'flex-row-reverse flex-wrap items-center gap-x-2' : 'items-end'}`}
      >
        {trailing}
      </View>
    </View>
  );
}
