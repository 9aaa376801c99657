import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import type { ColorName } from '../../theme';
import { Card } from '../common/Card';
import { Text } from '../common/Text';

const MIN_WIDTH_FOR_FIGURE_TEXT = 380;

interface FigureCardProps {
  label: string;
  value: string;
  caption: string;
  color?: ColorName;
  onPress?: () => void;
}

/** A headline figure. In a wrapping row, two share a line when both fit. */
export function FigureCard({ label, value, caption, color, onPress }: FigureCardProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  return (
    <Card className="min-w-[45%] max-w-full grow px-3 py-3" onPress={onPress}>
      <Text variant="secondary">{label}</Text>
      <Text variant={width / fontScale < MIN_WIDTH_FOR_FIGURE_TEXT ? 'title' : 'figure'} color={color}>
        {value}
      </Text>
      <Text variant="secondary">{caption}</Text>
    </Card>
  );
}
