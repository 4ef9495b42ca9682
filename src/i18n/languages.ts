/** The ISO 639 codes of the translations. Chinese is Simplified and Portuguese is Brazilian. */
export const LANGUAGES = ['en', 'es', 'fr', 'de', 'pt', 'ja', 'zh'] as const;
export type Language = (typeof LANGUAGES)[number];

/** The choices in Settings. Each is named in its own language, so that anyone can find theirs. */
export const LOCALE_CHOICES: readonly { tag: string; name: string }[] = [
  { tag: 'en-US', name: 'English (US)' },
  { tag: 'en-GB', name: 'English (UK)' },
  { tag: 'en-AU', name: 'English (Australia)' },
  { tag: 'en-CA', name: 'English (Canada)' },
  { tag: 'en-IN', name: 'English (India)' },
  { tag: 'de-DE', name: 'Deutsch (Deutschland)' },
  { tag: 'de-AT', name: 'Deutsch (Österreich)' },
  { tag: 'de-CH', name: 'Deutsch (Schweiz)' },
  { tag: 'es-ES', name: 'Español (España)' },
  { tag: 'es-MX', name: 'Español (México)' },
  { tag: 'es-AR', name: 'Español (Argentina)' },
  { tag: 'fr-FR', name: 'Français (France)' },
  { tag: 'fr-CA', name: 'Français (Canada)' },
  { tag: 'fr-CH', name: 'Français (Suisse)' },
  { tag: 'pt-BR', name: 'Português (Brasil)' },
  { tag: 'ja-JP', name: '日本語' },
  { tag: 'zh-Hans-CN', name: '简体中文' },
];

// A synced tag that `Intl` rejects would throw on every render.
const WELL_FORMED_TAG = /^[a-z]{2}(-[A-Z][a-z]{3})?(-[A-Z]{2}|-\d{3})?(?=-|$)/;

export function getLanguage(locale: string): Language | undefined {
  return LANGUAGES.find((language) => language === locale.split('-')[0]);
}

/**
 * The BCP 47 tag that text and formats follow: `languageSetting` if it is translated, else the
 * device's first translated language, else English with the device's region.
 */
export function resolveLocale(
  languageSetting: string,
  deviceLocale: { languageTags: string[]; regionCode: string | null },
): string {
  const translatedTag = [languageSetting, ...deviceLocale.languageTags].find(getLanguage);
  const tag = translatedTag?.match(WELL_FORMED_TAG)?.[0] ?? 'en';
  const hasRegion = /-([A-Z]{2}|\d{3})$/.test(tag);
  return hasRegion || !deviceLocale.regionCode ? tag : `${tag}-${deviceLocale.regionCode}`;
}
