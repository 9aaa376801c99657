import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { ColorName } from '../../theme';
import { Text } from './Text';

const ROW_CLASSES = 'flex-row items-start gap-3 border-b border-border py-2.5';

interface FigureRowProps {
  icon: ReactNode;
  title: string;
  figure: string;
  figureColor?: ColorName;
  /** Strikes out a figure that counts in no total. */
  isFigureVoid?: boolean;
  subtitle: string;
  /** Shown under `figure`, such as the balance after a change. */
  secondaryFigure?: string;
  details?: string;
  badge?: ReactNode;
  onPress?: () => void;
}

/** A row with a weight or an amount. The figure shares only the line of the title, and moves below a long one. */
export function FigureRow({
  icon,
  title,
  figure,
  figureColor,
  isFigureVoid,
  subtitle,
  secondaryFigure,
  details,
  badge,
  onPress,
}: FigureRowProps): ReactNode {
  const content = (
    <>
      <View className="min-h-touch justify-center">{icon}</View>
      <View className="flex-1">
        <View className="flex-row flex-wrap justify-end gap-x-2">
          <Text variant="strong" className="max-w-full grow">
            {title}
          </Text>
          <Text
            variant="strong"
            color={isFigureVoid ? 'text-muted' : figureColor}
            className={isFigureVoid ? 'line-through' : ''}
          >
            {figure}
          </Text>
        </View>
        <View className="flex-row flex-wrap justify-end gap-x-2">
          <Text variant="secondary" className="max-w-full grow">
            {subtitle}
          </Text>
          {secondaryFigure ? <Text variant="secondary">{secondaryFigure}</Text> : null}
        </View>
        <View className="flex-row flex-wrap items-center justify-end gap-x-2">
          {details ? (
            <Text variant="secondary" className="max-w-full grow">
              {details}
            </Text>
          ) : null}
          {badge}
        </View>
      </View>
    </>
  );
  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <Pressable role="button" onPress={onPress} className={`${ROW_CLASSES} active:opacity-60`}>
      {content}
    </Pressable>
  );
}
