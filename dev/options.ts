import { isCalendarDate } from '@/domain/dates';

/** The values of each enumerated option. The first is its default. */
export const OPTION_CHOICES = {
  data: ['empty', 'sample', 'stress', 'medium', 'large'],
  billing: ['succeed', 'cancel', 'fail', 'offline', 'unavailable', 'pending'],
  entitlement: ['free', 'monthly', 'yearly', 'lifetime', 'lapsed', 'restorable'],
  permission: ['default', 'granted', 'denied'],
  storage: ['ok', 'readFailure', 'writeFailure', 'newerVersion'],
} as const;

type ChoiceName = keyof typeof OPTION_CHOICES;

export type DevOptions = { [Name in ChoiceName]: (typeof OPTION_CHOICES)[Name][number] } & {
  /** Today's date, as `YYYY-MM-DD`. */
  date: string | null;
  /** A BCP 47 tag, such as `de-CH`. Its region sets the default currency. */
  locale: string | null;
  textScale: number;
  /** The sync server's address, or `none`. */
  api: string | null;
};

export type OptionName = keyof DevOptions;
export type OptionTexts = Partial<Record<OptionName, string>>;

export const OPTION_NAMES = [
  ...(Object.keys(OPTION_CHOICES) as ChoiceName[]),
  ...(['date', 'locale', 'textScale', 'api'] as const),
];

function createOptionError(name: OptionName, text: string, expected: string): Error {
  return new Error(`Dev option "${name}" is "${text}"; expected ${expected}`);
}

function parseChoice<Name extends ChoiceName>(name: Name, texts: OptionTexts): DevOptions[Name] {
  const choices: readonly string[] = OPTION_CHOICES[name];
  const text = texts[name] ?? OPTION_CHOICES[name][0];
  if (!choices.includes(text)) throw createOptionError(name, text, `one of ${choices.join(', ')}`);
  return text as DevOptions[Name];
}

export function parseOptions(texts: OptionTexts): DevOptions {
  const { date, locale, textScale = '1', api } = texts;
  if (date && !isCalendarDate(date)) throw createOptionError('date', date, 'YYYY-MM-DD');
  if (!(Number(textScale) > 0)) {
    throw createOptionError('textScale', textScale, 'a positive number');
  }
  return {
    data: parseChoice('data', texts),
    billing: parseChoice('billing', texts),
    entitlement: parseChoice('entitlement', texts),
    permission: parseChoice('permission', texts),
    storage: parseChoice('storage', texts),
    date: date || null,
    locale: locale || null,
    textScale: Number(textScale),
    api: api || null,
  };
}
