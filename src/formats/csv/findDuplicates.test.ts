import { buildItem } from '../../../test/builders';
import { readCsv } from '../../../test/csv';
import { findDuplicateRows } from './findDuplicates';

const coat = buildItem({ name: 'Coat', price: '100.50', purchaseDate: '2024-01-31' });

function findDuplicateRowNumbers(lines, items = [coat]) {
  const { rows } = readCsv(['Name,Price,Date', ...lines]);
  return [...findDuplicateRows(rows, items)].map((row) => row.rowNumber);
}

describe('findDuplicateRows', () => {
  it('marks a row with the name, price and date of an item', () => {
    expect(findDuplicateRowNumbers(['Hat,5,2024-01-31', 'COAT,100.5,2024-01-31'])).toEqual([3]);
  });

  it.each(['Coat,99,2024-01-31', 'Coat,100.5,2025-01-31', 'Coat,€100.5,2024-01-31'])(
    'does not mark %s',
    (line) => {
      expect(findDuplicateRowNumbers([line])).toEqual([]);
    },
  );

  it('does not mark equal rows within one file', () => {
    expect(findDuplicateRowNumbers(['Socks,5,2024-01-31', 'Socks,5,2024-01-31'], [])).toEqual([]);
  });

  it('marks one row for each item', () => {
    expect(findDuplicateRowNumbers(['Coat,100.5,2024-01-31', 'Coat,100.5,2024-01-31'])).toEqual([
      2,
    ]);
  });

  it('marks a row whose blanks were filled in by an earlier import', () => {
    expect(findDuplicateRowNumbers(['Coat,,'])).toEqual([2]);
  });

  it('prefers a complete row to one with blanks', () => {
    expect(findDuplicateRowNumbers(['Coat,,', 'Coat,100.5,2024-01-31'])).toEqual([3]);
  });
});
