import { createI18n, MESSAGES } from './createI18n';
import { LANGUAGES } from './languages';

const PLURAL_SUFFIX = /_(zero|one|many|other)$/;

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(message) {
  return [...new Set(message.match(/{{.+?}}/g))].sort();
}

const englishMessages = new Map(flattenMessages(MESSAGES.en));

describe.each(LANGUAGES)('the %s messages', (language) => {
  const messages = new Map(flattenMessages(MESSAGES[language]));

  it('have every English key, in each plural form of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...englishMessages.keys()].flatMap((key) =>
      PLURAL_SUFFIX.test(key)
        ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
        : [key],
    );
    // i18next accepts an optional `_zero` form in every language.
    const requiredKeys = [...messages.keys()].filter((key) => !key.endsWith('_zero'));
    expect(requiredKeys.sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  it('have the placeholders of the English message', () => {
    const mismatchedKeys = [...messages].filter(([key, message]) => {
      const englishMessage =
        englishMessages.get(key) ?? englishMessages.get(key.replace(PLURAL_SUFFIX, '_other'));
      return listPlaceholders(message).join() !== listPlaceholders(englishMessage).join();
    });
    expect(mismatchedKeys).toEqual([]);
  });
});

it.each([
  ['en-US', 1, '1 day'],
  ['en-IN', 100_000, '1,00,000 days'],
  ['de-DE', 1_214, '1.214 Tage'],
  ['fr-FR', 0, '0 jour'],
  ['es-MX', 1_000_000, '1,000,000 días'],
  ['pt-BR', 2, '2 dias'],
  ['ja-JP', 1, '1日'],
  ['zh-Hans-CN', 2, '2天'],
])('pluralizes and formats a count in %s', (locale, count, expected) => {
  expect(createI18n(locale).t('units.day.count', { count })).toBe(expected);
});

it('uses the plural for no uses in Brazilian Portuguese', () => {
  expect(createI18n('pt-BR').t('units.use.count', { count: 0 })).toBe('0 usos');
});

it('keeps markup and placeholders in a user’s text as text', () => {
  const name = '<b>{{count}} & $t(common.save)';
  expect(createI18n('en-US').t('editor.deleted', { name })).toBe(`Deleted ${name}`);
});
