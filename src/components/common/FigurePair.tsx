import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { ColorName } from '../../theme';
import { Text } from './Text';

const MIN_WIDTH_FOR_FIGURE_TEXT = 360;

interface LabelledFigure {
  label: string;
  value: string;
  color?: ColorName;
}

/** The result of a form, in its footer. The type is smaller on a narrow screen, so that both figures share a line. */
export function FigurePair({ start, end }: { start: LabelledFigure; end?: LabelledFigure }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const variant = width / fontScale < MIN_WIDTH_FOR_FIGURE_TEXT ? 'title' : 'figure';

  function renderFigure({ label, value, color }: LabelledFigure, className: string): ReactNode {
    return (
      <View accessible className={className}>
        <Text variant="secondary">{label}</Text>
        <Text variant={variant} color={color}>
          {value}
        </Text>
      </View>
    );
  }

  return (
    <View aria-live="polite" className="flex-row flex-wrap gap-x-3">
      {renderFigure(start, 'grow')}
      {end && renderFigure(end, 'grow items-end')}
    </View>
  );
}
