/** The server enforces the same limits. Lengths are in code points. */
export const LIMITS = {
  nameLength: 80,
  categoryLength: 40,
  shortNoteLength: 500,
  longNoteLength: 5_000,
  urlLength: 2_000,
  amountIntegerDigits: 12,
  amountDecimals: 4,
  quantity: 10_000,
  count: 1_000_000,
  waitDays: 365,
  earliestDate: '1900-01-01',
  latestDate: '2199-12-31',
} as const;

/** The first `maximumLength` code points of `text`. */
export function truncateText(text: string, maximumLength: number): string {
  return text.length <= maximumLength ? text : [...text].slice(0, maximumLength).join('');
}
