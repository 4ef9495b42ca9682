import { yupToFormErrors } from 'formik';
import { object } from 'yup';

import {
  defineField,
  toOptionalText,
  validateAmount,
  validateCount,
  validateName,
  validatePastDate,
  validateText,
} from './validation';

describe('text', () => {
  it('requires a name that is not only white space', () => {
    expect(validateName(' \n')).toEqual({ code: 'nameRequired' });
  });

  it('counts length in code points', () => {
    expect(validateName('🧥'.repeat(80))).toBeNull();
  });

  it('refuses a name of 81 characters', () => {
    expect(validateName('a'.repeat(81))).toEqual({ code: 'tooLong', maximum: 80 });
  });

  it.each(['a\0b', 'a\uD83E', '\uDDE5a'])('refuses %j, which the server cannot store', (text) => {
    expect(validateText(text, 80)).toEqual({ code: 'unsupportedCharacter' });
  });

  it('stores blank optional text as null', () => {
    expect(toOptionalText('  ')).toBeNull();
  });
});

describe('validateAmount', () => {
  it.each([
    ['', 'USD', { code: 'amountRequired' }],
    ['-5', 'USD', { code: 'negative', currency: 'USD' }],
    ['12.345', 'USD', { code: 'tooManyDecimals', currency: 'USD', maximum: 2 }],
    ['100.5', 'JPY', { code: 'noDecimals', currency: 'JPY', maximum: 0 }],
  ])('names the cause for "%s" in %s', (text, currency, expected) => {
    expect(validateAmount(text, { locale: 'en-US', currency })).toEqual(expected);
  });

  it('accepts a price of 0', () => {
    expect(validateAmount('0', { locale: 'en-US', currency: 'USD' })).toBeNull();
  });
});

describe('validateCount', () => {
  const range = { minimum: 1, maximum: 365 };

  it.each(['1', '365'])('accepts the bound %s', (text) => {
    expect(validateCount(text, 'en-US', range)).toBeNull();
  });

  it.each(['0', '366', '1.5', ''])('names the range for "%s"', (text) => {
    expect(validateCount(text, 'en-US', range)).toEqual({ code: 'countRange', ...range });
  });
});

it.each(['1899-12-31', '2026-02-30'])('refuses %s as a past date', (date) => {
  expect(validatePastDate(date, '2027-01-10')).toEqual({ code: 'invalidDate', date: '1900-01-01' });
});

describe('defineField', () => {
  const schema = object({
    price: defineField((text, { currency }) => validateAmount(text, { locale: 'en-US', currency })),
  });
  const getErrors = (values) =>
    schema.validate(values, { abortEarly: false }).then(() => ({}), yupToFormErrors);

  it('validates a field against the other values and gives Formik the issue', async () => {
    expect(await getErrors({ price: '12.5', currency: 'JPY' })).toEqual({
      price: { code: 'noDecimals', currency: 'JPY', maximum: 0 },
    });
  });

  it('validates a missing value as empty text', async () => {
    expect(await getErrors({ currency: 'USD' })).toEqual({ price: { code: 'amountRequired' } });
  });
});
