import fc from 'fast-check';

import {
  divideAmount,
  getDisplayDecimals,
  parseAmount,
  roundUnitCost,
  subtractAmounts,
  sumAmounts,
  toAmountText,
} from './money';

const SEED = { seed: 2027, numRuns: 300 };
const LOCALES = ['en-US', 'en-IN', 'de-DE', 'de-CH', 'fr-FR', 'es-ES', 'pt-BR', 'ja-JP', 'ar-EG'];

describe('parseAmount', () => {
  it.each([
    ['12,50', 'en-US', 'USD', '12.5'],
    ['12.50', 'de-DE', 'EUR', '12.5'],
    ['1,299', 'en-US', 'USD', '1299'],
    ['1.299', 'de-DE', 'EUR', '1299'],
    ['1 299,50', 'fr-FR', 'EUR', '1299.5'],
    ['1\u202F299,50', 'fr-FR', 'EUR', '1299.5'],
    ['1,234,567', 'en-US', 'USD', '1234567'],
    ['2’450.50', 'de-CH', 'CHF', '2450.5'],
    ["2'450.50", 'de-CH', 'CHF', '2450.5'],
    ['1.299,50', 'en-US', 'USD', '1299.5'],
    ['1,299.50', 'de-DE', 'EUR', '1299.5'],
    ['12,34,567', 'en-IN', 'INR', '1234567'],
    ['12.345', 'en-US', 'JOD', '12.345'],
    ['12,345', 'de-DE', 'JOD', '12.345'],
    ['0,125', 'en-US', 'JOD', '0.125'],
    ['.5', 'en-US', 'USD', '0.5'],
    ['12.', 'en-US', 'USD', '12'],
    [' 007 ', 'en-US', 'USD', '7'],
    ['0', 'en-US', 'USD', '0'],
    ['100.00', 'en-US', 'JPY', '100'],
    ['999999999999.99', 'en-US', 'USD', '999999999999.99'],
  ])('reads the separators of "%s" in %s, %s, as %s', (text, locale, currency, amount) => {
    expect(parseAmount(text, { locale, currency })).toEqual({ amount });
  });

  it.each([
    ['١٢٣٫٥', '123.5'],
    ['١٬٢٣٤٫٥', '1234.5'],
    ['۱۲۳', '123'],
    ['१२३', '123'],
    ['１２００', '1200'],
    ['１，２００．５', '1200.5'],
  ])('reads the digits of "%s" as %s', (text, amount) => {
    expect(parseAmount(text, { locale: 'en-US', currency: 'USD' })).toEqual({ amount });
  });

  it.each([
    ['$12', 'en-US', 'USD'],
    ['$ 12', 'fr-FR', 'USD'],
    ['US$12', 'en-US', 'USD'],
    ['12 usd', 'en-US', 'USD'],
    ['12,00 €', 'de-DE', 'EUR'],
    ['R$ 12', 'pt-BR', 'BRL'],
    ['￥12', 'ja-JP', 'JPY'],
    ['12円', 'ja-JP', 'JPY'],
    ['12元', 'zh-CN', 'CNY'],
    ['12 kr.', 'da-DK', 'DKK'],
  ])('ignores the symbol in "%s" in %s, %s', (text, locale, currency) => {
    expect(parseAmount(text, { locale, currency })).toEqual({ amount: '12' });
  });

  it.each([
    ['12.345', 'USD', 'tooManyDecimals'],
    ['1.000', 'USD', 'tooManyDecimals'],
    ['100.5', 'JPY', 'tooManyDecimals'],
    ['-5', 'USD', 'negative'],
    ['−5', 'USD', 'negative'],
    ['-$5', 'USD', 'negative'],
    ['$-5', 'USD', 'negative'],
    ['1e3', 'USD', 'notNumber'],
    ['0x10', 'USD', 'notNumber'],
    ['Infinity', 'USD', 'notNumber'],
    ['€5', 'USD', 'notNumber'],
    ['.', 'USD', 'notNumber'],
    ['1,23,4', 'USD', 'grouping'],
    ['1,2345.6', 'USD', 'grouping'],
    ['1.2.3', 'USD', 'grouping'],
    ['12 50', 'USD', 'grouping'],
    ['1,234.567.89', 'USD', 'grouping'],
    ['1000000000000', 'USD', 'tooLarge'],
    [' ', 'USD', 'empty'],
  ])('refuses "%s" in %s with %s', (text, currency, error) => {
    expect(parseAmount(text, { locale: 'en-US', currency })).toEqual({ error });
  });

  const amountCase = fc
    .record({
      locale: fc.constantFrom(...LOCALES),
      unit: fc.constantFrom(['USD', 2], ['EUR', 2], ['JPY', 0], ['JOD', 3]),
      minorUnits: fc.integer({ min: 0, max: 999_999_999_999 }),
    })
    .map(({ locale, unit: [currency, decimals], minorUnits }) => ({
      context: { locale, currency },
      amount: String(minorUnits / 10 ** decimals),
    }));

  it('reads any amount as Intl formats it for the locale', () => {
    fc.assert(
      fc.property(amountCase, ({ context, amount }) => {
        const options = { style: 'currency', currency: context.currency };
        const text = new Intl.NumberFormat(context.locale, options).format(Number(amount));
        expect(parseAmount(text, context)).toEqual({ amount });
      }),
      SEED,
    );
  });

  it('reads back the result of toAmountText', () => {
    fc.assert(
      fc.property(amountCase, ({ context, amount }) => {
        expect(parseAmount(toAmountText(amount, context), context)).toEqual({ amount });
      }),
      SEED,
    );
  });

  it('returns an error or an amount that the server accepts, for any text', () => {
    const character = fc.constantFrom(...'0123456789.,. ,’-$e٣５٫x');
    fc.assert(
      fc.property(fc.string({ unit: character }), fc.constantFrom(...LOCALES), (text, locale) => {
        const { amount, error } = parseAmount(text, { locale, currency: 'USD' });
        expect(amount ?? error).toMatch(/^(\d{1,12}(\.\d{1,2})?|[a-zA-Z]+)$/);
      }),
      { ...SEED, numRuns: 2_000 },
    );
  });
});

describe('arithmetic', () => {
  it('sums without binary rounding errors', () => {
    expect(sumAmounts(['0.1', '0.2'])).toBe('0.3');
  });

  it('sums no amounts to 0', () => {
    expect(sumAmounts([])).toBe('0');
  });

  it('floors a difference at 0', () => {
    expect(subtractAmounts('200', '260')).toBe('0');
  });

  it('writes a tiny quotient without an exponent', () => {
    expect(divideAmount('0.01', 1_000_000)).toBe('0.00000001');
  });
});

describe('roundUnitCost', () => {
  it.each([
    ['12.345', 5, 'JOD', '2.469'],
    ['2.01', 2, 'USD', '1.01'],
    ['300', 10, 'USD', '30.00'],
    ['300', 11, 'USD', '27.27'],
    ['0', 5, 'USD', '0.00'],
    ['1000', 3, 'JPY', '333'],
  ])('rounds %s over %d in %s half-up to %s', (amount, count, currency, expected) => {
    expect(roundUnitCost(divideAmount(amount, count), currency)).toBe(expected);
  });

  it.each([
    ['100', 365, 'JPY', '0.27'],
    ['1', 365, 'USD', '0.0027'],
    ['1', 1000, 'USD', '0.0010'],
  ])('keeps two significant digits of %s over %d in %s', (amount, count, currency, expected) => {
    expect(roundUnitCost(divideAmount(amount, count), currency)).toBe(expected);
  });
});

describe('getDisplayDecimals', () => {
  it.each([
    ['12.00', 'USD', 0],
    ['12.5', 'USD', 2],
    ['12.345', 'USD', 3],
    ['12.5', 'JPY', 1],
  ])('shows %s %s exactly with %d decimals', (amount, currency, expected) => {
    expect(getDisplayDecimals(amount, currency)).toBe(expected);
  });
});
