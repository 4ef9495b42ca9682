import { readColumn } from '../../../test/csv';

function readDates(cells, overrides) {
  return readColumn('Purchase date', cells, overrides).rows.map((row) => row.values.purchaseDate);
}

function readProblems(cells, overrides) {
  return readColumn('Purchase date', cells, overrides).problems;
}

describe('a date', () => {
  it.each([
    '2024-01-31',
    '2024/1/31',
    '20240131',
    '2024-01-31T23:30:00-08:00',
    '2024-01-31 00:00:00',
    '31/01/2024',
    '1/31/2024',
    '1/31/24 4:05 PM',
    '31.01.2024',
    '31 Jan 2024',
    '31-Jan-24',
    'Wednesday, January 31st, 2024',
    '31 de enero de 2024',
    '31 janv. 2024',
    '31. Januar 2024',
    '31 de janeiro de 2024',
    '2024年1月31日',
    '45322',
  ])('reads %s', (cell) => {
    expect(readDates([cell])).toEqual(['2024-01-31']);
  });

  it('reads a two-digit year of the last century', () => {
    expect(readDates(['31/12/99'])).toEqual(['1999-12-31']);
  });

  it.each([
    ['2021', '2021-01-01'],
    ['2021-03', '2021-03-01'],
    ['03/2021', '2021-03-01'],
    ['März 2021', '2021-03-01'],
  ])('takes the first day of %s', (cell, expected) => {
    expect(readDates([cell])).toEqual([expected]);
  });

  it('has a notice when it names no day', () => {
    expect(readProblems(['2021'])).toEqual(['2 notice partialDate']);
  });

  it.each([
    ['2023-02-29', 'invalidDate'],
    ['1899-12-31', 'invalidDate'],
    ['last spring', 'invalidDate'],
    ['Jan 24', 'invalidDate'],
    ['2027-01-11', 'futureDate'],
  ])('reports %s as %s', (cell, code) => {
    expect(readProblems([cell, '2020-01-15'])).toEqual([`2 error ${code}`]);
  });
});

describe('the date order', () => {
  it('is asked for when no row settles it', () => {
    expect(readProblems(['03/04/2024'])).toEqual(['2 error ambiguousDate']);
  });

  it.each([
    ['dayFirst', '2024-04-03'],
    ['monthFirst', '2024-03-04'],
  ])('follows the answer %s', (order, expected) => {
    expect(readDates(['03/04/2024'], { dateOrders: { 2: order } })).toEqual([expected]);
  });

  it.each([
    ['25/12/2023', '2024-04-03'],
    ['12/25/2023', '2024-03-04'],
  ])('is settled by a row with %s', (cell, expected) => {
    expect(readDates(['03/04/2024', cell])[0]).toBe(expected);
  });

  it('is asked for when rows contradict each other', () => {
    expect(readProblems(['03/04/2024', '25/12/2023', '12/25/2023'])).toEqual([
      '2 error ambiguousDate',
    ]);
  });

  it('is not asked for when both orders give one date', () => {
    expect(readDates(['05/05/2024'])).toEqual(['2024-05-05']);
  });

  it('may start with a two-digit year in Japanese', () => {
    expect(readDates(['24/03/04'], { locale: 'ja-JP', dateOrders: { 2: 'yearFirst' } })).toEqual([
      '2024-03-04',
    ]);
  });
});
