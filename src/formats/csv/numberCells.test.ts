import { readColumn, readCsv } from '../../../test/csv';

function readPrices(cells, overrides) {
  return readColumn('Price', cells, overrides).rows.map((row) => row.values.price);
}

describe('a price', () => {
  it.each([
    ['12.50', '12.5'],
    ['12,50', '12.5'],
    ['1,234.56', '1234.56'],
    ['1.234,56', '1234.56'],
    ['1 299,50', '1299.5'],
    ['2’450.50', '2450.5'],
    ['１２００', '1200'],
    ['12,-', '12'],
    ['.5', '0.5'],
    ['$.50', '0.5'],
    ['1.20E+02', '120'],
    ['007', '7'],
    ['0', '0'],
    ['Gift', '0'],
  ])('reads %s as %s', (cell, expected) => {
    expect(readPrices([cell])).toEqual([expected]);
  });

  it.each([
    ['cheap', 'notNumber'],
    ['10-20', 'notNumber'],
    ['12k', 'notNumber'],
    ['#REF!', 'notNumber'],
    ['1,23,4', 'notNumber'],
    ['-5', 'negative'],
    ['($5.00)', 'negative'],
    ['5.1234', 'tooManyDecimals'],
    ['1000000000000', 'tooLarge'],
    ['50 kr', 'unknownCurrency'],
  ])('reports %s as %s', (cell, code) => {
    expect(readColumn('Price', [cell, '1', '2']).problems).toEqual([`2 error ${code}`]);
  });

  it('is rounded, with a notice, when a formula produced it', () => {
    const { items, problems } = readColumn('Price', ['33.335333333']);
    expect([items[0].price, problems]).toEqual(['33.34', ['2 notice rounded']]);
  });
});

describe('the decimal separator', () => {
  it('is settled by another row of the column', () => {
    expect(readPrices(['1.299', '12,50'])).toEqual(['1299', '12.5']);
  });

  it('is settled for each column on its own', () => {
    const { items } = readCsv([
      'Name;Price;Date;Uses',
      'Coat;1.299;2024-01-31;1,200',
      'Hat;9,50;2024-01-31;5.0',
    ]);
    expect(items[0]).toMatchObject({ price: '1299', initialUsageCount: 1200 });
  });

  it('is settled when the locale and the currency both rule out a fraction', () => {
    expect(readPrices(['1,299'])).toEqual(['1299']);
  });

  it.each([
    ['1.299', 'en-US', 'USD'],
    ['12,345', 'en-US', 'JOD'],
    ['12.345', 'de-DE', 'JOD'],
  ])('is asked for when the column has only %s, in %s and %s', (cell, locale, currency) => {
    expect(readColumn('Price', [cell], { locale, currency }).problems).toEqual([
      '2 error ambiguousNumber',
    ]);
  });

  it('follows the answer', () => {
    expect(readPrices(['1.299'], { decimalSeparators: { 1: ',' } })).toEqual(['1299']);
  });
});

describe('the currency', () => {
  it.each([
    ['€12', 'USD', 'EUR'],
    ['12,50 eur', 'USD', 'EUR'],
    ['$12', 'EUR', 'USD'],
    ['$12', 'CAD', 'CAD'],
    ['R$ 12', 'USD', 'BRL'],
    ['￥1200', 'CNY', 'CNY'],
    ['1200円', 'USD', 'JPY'],
    ['50 kr.', 'DKK', 'DKK'],
    ['Fr. 12.-', 'EUR', 'CHF'],
    ['12', 'GBP', 'GBP'],
  ])('of %s with the default %s is %s', (cell, currency, expected) => {
    expect(readColumn('Price', [cell], { currency }).items[0].currency).toBe(expected);
  });

  it.each(['Price (EUR)', 'Preis in €', 'price (eur)', 'Price€'])(
    'comes from the header %s',
    (header) => {
      expect(readCsv([`Name,${header},Date`, 'Coat,12,2024-01-31']).items[0].currency).toBe('EUR');
    },
  );

  it.each([
    [['12', '€5', '€7'], 'EUR'],
    [['12', '5', '€7'], 'USD'],
  ])('of a bare number follows most of the column %j', (cells, expected) => {
    expect(readColumn('Price', cells).items[0].currency).toBe(expected);
  });

  it('comes from a currency column in any letter case', () => {
    expect(readColumn('Currency', ['chf']).items[0].currency).toBe('CHF');
  });

  it('is reported when it is unknown', () => {
    expect(readColumn('Currency', ['Doubloons']).problems).toEqual(['2 error unknownCurrency']);
  });

  it('is reported when two amounts of a row disagree', () => {
    expect(readColumn('Repairs', ['€20']).problems).toEqual(['2 error currencyMismatch']);
  });
});

describe('a count of uses', () => {
  it.each([
    ['5.0', 5],
    ['1,200', 1200],
    ['12 wears', 12],
    ['3x', 3],
    ['１２回', 12],
    ['', 0],
    ['n/a', 0],
  ])('reads %j as %d', (cell, expected) => {
    expect(readColumn('Uses', [cell]).items[0].initialUsageCount).toBe(expected);
  });

  it.each([
    ['2.5', 'notWholeNumber'],
    ['-1', 'negative'],
    ['1000001', 'tooLarge'],
    ['lots', 'notNumber'],
  ])('reports %s as %s', (cell, code) => {
    expect(readColumn('Uses', [cell, '1']).problems).toEqual([`2 error ${code}`]);
  });
});
