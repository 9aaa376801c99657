import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { TrailingLayout } from './TrailingLayout';

const ROW_CLASSES = 'min-h-[72px] flex-row items-center gap-3 border-b border-border py-2.5';

interface ListRowProps {
  leading?: ReactNode;
  title: string;
  /** Long text, of which two lines are shown. */
  excerpt?: string;
  subtitle?: string;
  /** A figure, a badge or both. A pressable row without it shows a chevron. */
  trailing?: ReactNode;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
  /** Tells a screen reader which row of a picker is chosen. */
  isSelected?: boolean;
  onPress?: () => void;
}

export function ListRow({
  leading,
  title,
  excerpt,
  subtitle,
  trailing,
  isChecked,
  isSelected,
  onPress,
}: ListRowProps): ReactNode {
  const isCheckbox = isChecked !== undefined;
  const content = (
    <>
      {isCheckbox && (
        <Icon
          name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={26}
          color={isChecked ? 'accent' : 'text-muted'}
        />
      )}
      {leading}
      <TrailingLayout trailing={trailing}>
        <Text variant="strong" numberOfLines={3}>
          {title}
        </Text>
        {excerpt ? (
          <Text variant="secondary" color="text" numberOfLines={2}>
            {excerpt}
          </Text>
        ) : null}
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      </TrailingLayout>
      {onPress && !trailing && !isCheckbox && <Icon name="chevron-right" color="text-muted" />}
    </>
  );
  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <Pressable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isChecked}
      aria-selected={isSelected}
      onPress={onPress}
      className={`${ROW_CLASSES} active:opacity-60`}
    >
      {content}
    </Pressable>
  );
}
