import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { colors } from '../../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const SEARCH_MAX_LENGTH = 100;

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChange: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ placeholder, value, onChange, autoFocus }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="min-h-field flex-row items-center gap-2 rounded-full bg-input-background pl-4">
      <Icon name="magnify" color="text-muted" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors['text-muted']}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCorrect={false}
        maxLength={SEARCH_MAX_LENGTH}
        returnKeyType="search"
        className="min-h-field min-w-0 flex-1 py-0 font-mukta text-body text-text"
      />
      {value !== '' && (
        <IconButton icon="close" label={t('common.clearSearch')} onPress={() => onChange('')} />
      )}
    </View>
  );
}
