import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { colors } from '../../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const SEARCH_MAX_LENGTH = 100;
/** Keystrokes within this time are searched together, so that a slow device shows each at once. */
const SEARCH_DELAY_MS = 150;

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChange: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ placeholder, value, onChange, autoFocus }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  /** Typed text that `onChange` has not received yet. */
  const [pendingText, setPendingText] = useState<string | null>(null);
  const text = pendingText ?? value;

  function submitText(newText: string): void {
    setPendingText(null);
    onChange(newText);
  }
  const submitAfterDelay = useEffectEvent(submitText);
  useEffect(() => {
    if (pendingText === null) return;
    const timer = setTimeout(() => submitAfterDelay(pendingText), SEARCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [pendingText]);

  return (
    <View className="min-h-field flex-row items-center gap-2 rounded-full bg-input-background pl-4">
      <Icon name="magnify" color="text-muted" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors['text-muted']}
        value={text}
        onChangeText={setPendingText}
        autoFocus={autoFocus}
        autoCorrect={false}
        maxLength={SEARCH_MAX_LENGTH}
        returnKeyType="search"
        className="min-h-field min-w-0 flex-1 py-0 font-mukta text-body text-text"
      />
      {text !== '' && (
        <IconButton icon="close" label={t('common.clearSearch')} onPress={() => submitText('')} />
      )}
    </View>
  );
}
