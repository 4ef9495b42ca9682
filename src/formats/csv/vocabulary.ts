import { normalizeSearchText } from '@/domain/search';

/** Lower-case words without diacritics or punctuation, separated by single spaces. */
export function normalizeWords(text: string): string {
  return normalizeSearchText(text)
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim();
}

/** Equal for spellings that differ only in case, accents, width, spacing or punctuation. */
export function toLookupKey(text: string): string {
  return normalizeWords(text).replace(/ /g, '');
}

/** The normalized phrases of a comma-separated list. */
export function parsePhrases(list: string): string[] {
  return list.split(',').map(normalizeWords);
}

/** Returns a function that finds the key whose comma-separated list has the given phrase. */
export function createPhraseLookup<Key extends string>(
  listsByKey: Record<Key, string>,
): (text: string) => Key | undefined {
  const keysByPhrase = new Map<string, Key>();
  for (const [key, list] of Object.entries<string>(listsByKey)) {
    for (const phrase of list.split(',')) keysByPhrase.set(toLookupKey(phrase), key as Key);
  }
  return (text) => keysByPhrase.get(toLookupKey(text));
}

/** Returns a function that tests whether a text is one of the phrases in `list`. */
export function createPhraseTest(list: string): (text: string) => boolean {
  const findPhrase = createPhraseLookup({ phrase: list });
  return (text) => findPhrase(text) !== undefined;
}
