// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import i18next, { changeLanguage } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { DeviceAdapters, SecureStorage } from '../device/deviceAdapters';
import { formatNumber } from './numberFormat';
import { translations } from './translations';

const STORAGE_KEY = 'language';

/** Each name is in its own language. */
export const languageNames = { en: 'English', hi: 'हिन्दी', mr: 'मराठी' } as const;
export type Language = keyof typeof languageNames;
export const languages = Object.keys(languageNames) as Language[];

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translations.en };
  }
}

void i18next.use(initReactI18next).init({
  resources: Object.fromEntries(
    languages.map((language) => [language, { translation: translations[language] }]),
  ),
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  showSupportNotice: false,
  // Values are rendered as text. HTML documents escape them in their template.
  interpolation: { escapeValue: false },
});
// For `{{count, grouped}}`. The built-in `number` format would print Devanagari digits in Marathi.
i18next.services.formatter?.add('grouped', (value: number) => formatNumber(value));

/** Applies the language that the user chose, or else the device's first supported one. */
export async function restoreLanguage(adapters: DeviceAdapters): Promise<void> {
  const candidates = [await adapters.secureStorage.getItem(STORAGE_KEY), ...adapters.getPreferredLanguages()];
  await changeLanguage(candidates.find((code) => code !== null && code in languageNames) ?? 'en');
}

export async function selectLanguage(storage: SecureStorage, language: Language): Promise<void> {
  await changeLanguage(language);
  await storage.setItem(STORAGE_KEY, language);
}
