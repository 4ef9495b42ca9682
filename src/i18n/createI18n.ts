import './pluralRules';

import { createInstance, type i18n } from 'i18next';

import { getNumberFormat } from '@/domain/numberFormats';

import { getLanguage, type Language } from './languages';
import de from './locales/de.json';
import en from './locales/en.json';
import es from './locales/es.json';
import fr from './locales/fr.json';
import ja from './locales/ja.json';
import pt from './locales/pt-BR.json';
import zh from './locales/zh-Hans.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const MESSAGES: Record<Language, object> = { en, es, fr, de, pt, ja, zh };

/** An initialized instance with the text of `locale`'s language and the numbers of its region. */
export function createI18n(locale: string): i18n {
  const language = getLanguage(locale) ?? 'en';
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, [language]: { translation: MESSAGES[language] } },
    initAsync: false,
    // React renders strings as text, so HTML escaping would show its entities.
    interpolation: { escapeValue: false },
  });
  instance.services.formatter?.add('number', (value: number) =>
    getNumberFormat(locale).format(value),
  );
  return instance;
}
