import { divideAmount } from '@/domain/money';

import { createFormatters } from './formatters';

const { formatAmount, formatUnitCost, formatPercent, formatDate } = createFormatters('en-US');

describe('formatUnitCost', () => {
  it.each([
    ['JOD', '12.345', 5, 'JOD\u00A02.469'],
    ['JPY', '100', 365, '¥0.27'],
    ['USD', '2.01', 2, '$1.01'],
    ['USD', '0', 10, '$0.00'],
    ['USD', '300', 11, '$27.27'],
    ['USD', '1', 3650, '$0.00027'],
  ])('formats %s %s over %i as %s', (currency, amount, count, expected) => {
    expect(formatUnitCost(divideAmount(amount, count), currency)).toBe(expected);
  });
});

describe('formatAmount', () => {
  it.each([
    ['420.00', 'USD', '$420'],
    ['12.5', 'USD', '$12.50'],
    ['12.3456', 'USD', '$12.3456'],
    ['100.5', 'JPY', '¥100.5'],
    ['999999999999.99', 'USD', '$999,999,999,999.99'],
  ])('formats %s %s as %s', (amount, currency, expected) => {
    expect(formatAmount(amount, currency)).toBe(expected);
  });

  it.each([
    ['de-DE', '2.450,50\u00A0€'],
    ['fr-FR', '2\u202F450,50\u00A0€'],
    ['pt-BR', '€\u00A02.450,50'],
  ])('follows the region %s', (locale, expected) => {
    expect(createFormatters(locale).formatAmount('2450.5', 'EUR')).toBe(expected);
  });

  it('groups Swiss digits with an apostrophe', () => {
    expect(createFormatters('de-CH').formatAmount('2450.5', 'CHF')).toMatch(/^CHF\s2['’]450\.50$/);
  });
});

it('formatPercent does not round an unfinished ratio up to 100%', () => {
  expect(formatPercent(0.999)).toBe('99%');
});

it('formatDate keeps the calendar date', () => {
  expect(formatDate('2024-03-23')).toBe('Mar 23, 2024');
});
