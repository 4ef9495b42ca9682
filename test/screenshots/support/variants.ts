const PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };
const TABLET_INSETS = { top: 24, bottom: 20 };

/** `options` are dev options. `language` names the file in src/i18n/locales that they select. */
export const VARIANTS = [
  { name: 'light', ...PHONE },
  { name: 'dark', ...PHONE, colorScheme: 'dark' },
  { name: 'small', ...SMALL_PHONE },
  { name: 'text-200', ...PHONE, options: { textScale: 2 } },
  { name: 'text-310', ...PHONE, options: { textScale: 3.1 } },
  { name: 'german', ...SMALL_PHONE, language: 'de', options: { locale: 'de-DE' } },
  { name: 'japanese', ...SMALL_PHONE, language: 'ja', options: { locale: 'ja-JP' } },
  { name: 'tablet-portrait', viewport: { width: 820, height: 1180 }, insets: TABLET_INSETS },
  { name: 'tablet-landscape', viewport: { width: 1180, height: 820 }, insets: TABLET_INSETS },
];
