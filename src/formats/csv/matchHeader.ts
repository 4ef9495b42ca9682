import {
  COMPUTED_WORDS,
  FIELD_HEADERS,
  FUTURE_USAGE_WORDS,
  IGNORED_HEADERS,
  NOT_EXTRA_COST_WORDS,
  SALE_DATE_HEADERS,
  SALE_PRICE_HEADERS,
  SOLD_HEADERS,
  UNRELATED_WORDS,
} from './headerNames';
import { IMPORT_FIELDS, type ImportField } from './importTypes';
import { createPhraseTest, normalizeWords, parsePhrases, toLookupKey } from './vocabulary';

export const MIN_WHOLE_MATCH_SCORE = 2;

export interface HeaderMatch {
  field: ImportField;
  /** From 2 to 3 when the whole header matches, from 1 to 2 when part of it does. */
  score: number;
}

const SALE_HEADERS: Partial<Record<ImportField, string[]>> = {
  status: [SOLD_HEADERS],
  statusDate: [SALE_DATE_HEADERS, SOLD_HEADERS],
  saleProceeds: [SALE_PRICE_HEADERS, SOLD_HEADERS],
};

const FIELD_PHRASES = IMPORT_FIELDS.flatMap((field) =>
  [FIELD_HEADERS[field], ...(SALE_HEADERS[field] ?? [])]
    .flatMap(parsePhrases)
    .map((phrase, rank) => ({ field, phrase, key: toLookupKey(phrase), rank })),
);
const HEADER_KEYS = new Set(FIELD_PHRASES.map(({ key }) => key));
const UNSPACED_SCRIPT = /[\u3040-\u30FF\u4E00-\u9FFF]/;

function containsPhrase(words: string, phrase: string): boolean {
  return UNSPACED_SCRIPT.test(phrase)
    ? words.includes(phrase)
    : ` ${words} `.includes(` ${phrase} `);
}

function createWordTest(list: string): (header: string) => boolean {
  const phrases = parsePhrases(list);
  return (header) => {
    const words = normalizeWords(getHeaderLabel(header).replace(/\//g, ' per '));
    return phrases.some((phrase) => containsPhrase(words, phrase));
  };
}

/** `header` without Homebox's prefix: `HB.serial_number` gives `serial number`. */
export function getHeaderLabel(header: string): string {
  const homeboxName = /^HB\.(?:field\.)?(.+)/i.exec(header)?.[1];
  return homeboxName ? homeboxName.replace(/_/g, ' ') : header;
}

export const isComputedHeader = createWordTest(COMPUTED_WORDS);
export const isUnrelatedHeader = createWordTest(UNRELATED_WORDS);
export const isSalePriceHeader = createWordTest(SALE_PRICE_HEADERS);
export const isSaleHeader = createWordTest(`${SOLD_HEADERS}, ${SALE_DATE_HEADERS}`);

const hasNotExtraCostWord = createWordTest(NOT_EXTRA_COST_WORDS);
const hasFutureUsageWord = createWordTest(FUTURE_USAGE_WORDS);
const isIgnoredLabel = createPhraseTest(IGNORED_HEADERS);

export function isIgnoredHeader(header: string): boolean {
  return isIgnoredLabel(getHeaderLabel(header)) || /^HB\.url$/i.test(header);
}

/** `header` without a remark in brackets: `Price (EUR)` gives `price`. */
function toHeaderKey(header: string): string {
  return toLookupKey(getHeaderLabel(header).replace(/[(（[].*/, ''));
}

export function isKnownHeader(header: string): boolean {
  return HEADER_KEYS.has(toHeaderKey(header));
}

/** The fields that `header` may name. The column's values decide among them. */
export function matchHeader(header: string): HeaderMatch[] {
  if (isComputedHeader(header)) return [];
  const headerKey = toHeaderKey(header);
  const wholeMatches = FIELD_PHRASES.filter(({ key }) => key === headerKey);
  if (wholeMatches.length > 0) {
    return wholeMatches.map(({ field, rank }) => ({ field, score: 3 - rank / 100 }));
  }
  if (isUnrelatedHeader(header)) return [];

  // The longer phrase is the more specific one: `Repair cost` is a repair before it is a cost.
  const words = normalizeWords(getHeaderLabel(header));
  const matches = FIELD_PHRASES.filter(({ phrase }) => containsPhrase(words, phrase));
  // `Total with repairs` is neither an extra cost nor the price.
  if (hasNotExtraCostWord(header) && matches.some(({ field }) => field === 'extraCosts')) return [];
  return matches
    .filter(({ field }) => field !== 'usageCount' || !hasFutureUsageWord(header))
    .map(({ field, phrase }) => ({ field, score: 1 + phrase.length / 100 }));
}
