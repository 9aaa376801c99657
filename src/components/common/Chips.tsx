import type { ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { Icon, type IconName } from './Icon';

import { Text } from './Text';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface ChipProps {
  label: string;
  icon?: IconName;
  /** Absent for a chip that is an action and not a choice. */
  isSelected?: boolean;
  onPress: () => void;
}

export function Chip({ label, icon, isSelected, onPress }: ChipProps): ReactNode {
  const color = isSelected ? 'white' : 'text';
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      className="min-h-touch min-w-touch shrink justify-center active:opacity-70"
    >
      <View
        className={`flex-row items-center justify-center gap-1.5 rounded-full px-4 py-2 ${isSelected ? 'bg-button-background' : 'bg-input-background'}`}
      >
        {icon && <Icon name={icon} size={18} color={color} />}
        <Text variant="label" color={color} className="shrink">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

interface ChipGroupProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChipGroup<Value>({ options, value, onChange }: ChipGroupProps<Value>): ReactNode {
  return (
    <View role="radiogroup" className="flex-row flex-wrap gap-x-2">
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

/** One row of chips that scrolls to the edges of the page. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-5 grow-0"
      contentContainerClassName="gap-2 px-5"
    >
      {children}
    </ScrollView>
  );
}

/** A list's filter. */
export function FilterChips<Value>(props: ChipGroupProps<Value>): ReactNode {
  return (
    <ChipRow>
      <ChipGroup {...props} />
    </ChipRow>
  );
}
