import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type Language, languageNames, languages, selectLanguage } from '../../i18n/i18n';
import { ChipGroup } from './Chips';
import { useAction } from './hooks/useAction';
import { useAdapters } from './hooks/useAdapters';

const options = languages.map((language) => ({ value: language, label: languageNames[language] }));

export function LanguageChips(): ReactNode {
  const { i18n } = useTranslation();
  const { secureStorage } = useAdapters();
  const selection = useAction((language: Language) => selectLanguage(secureStorage, language));
  return <ChipGroup options={options} value={i18n.language as Language} onChange={selection.run} />;
}
