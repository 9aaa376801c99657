import type { ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { Text } from './Text';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface ChipProps {
  label: string;
  /** Absent for a chip that is an action and not a choice. */
  isSelected?: boolean;
  onPress: () => void;
}

export function Chip({ label, isSelected, onPress }: ChipProps): ReactNode {
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      className="min-h-touch min-w-touch justify-center active:opacity-70"
    >
      <View
        className={`items-center rounded-full px-4 py-2 ${isSelected ? 'bg-button-background' : 'bg-input-background'}`}
      >
        <Text variant="label" color={isSelected ? 'white' : 'text'}>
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

/** A list's filter: one row that scrolls to the edges of the page. */
export function FilterChips<Value>(props: ChipGroupProps<Value>): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-5 grow-0"
      contentContainerClassName="px-5"
    >
      <ChipGroup {...props} />
    </ScrollView>
  );
}
