import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip, ChipRow } from '../Chips';

interface SuggestionChipsProps {
  suggestions: string[] | null | undefined;
  typedText: string;
  onSelect: (text: string) => void;
}

/** Completions under a text field. They disappear once the text equals one of them. */
export function SuggestionChips({ suggestions, typedText, onSelect }: SuggestionChipsProps): ReactNode {
  if (!suggestions?.length || suggestions.includes(typedText)) return null;
  return (
    <View className="-mb-1 -mt-2">
      <ChipRow>
        {suggestions.map((suggestion) => (
          <Chip key={suggestion} label={suggestion} onPress={() => onSelect(suggestion)} />
        ))}
      </ChipRow>
    </View>
  );
}
