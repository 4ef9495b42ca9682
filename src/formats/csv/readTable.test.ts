import { encodeText, readCsv } from '../../../test/csv';
import { readCsvTable } from './readTable';

const HEADER = 'Item,Cost,Date Acquired,Total Wears';
const COAT = '"Coat, wool",120.5,2024-01-31,5';
const BOOTS = 'Boots,80,2023-03-20,12';

function getErrorOf(bytes) {
  try {
    return readCsvTable(bytes);
  } catch (error) {
    return error;
  }
}

describe('a file as people save it', () => {
  it.each([
    ['nothing unusual', [HEADER, COAT, BOOTS]],
    ['a byte order mark', [`\uFEFF${HEADER}`, COAT, BOOTS]],
    ['CRLF line ends', [HEADER, COAT, BOOTS].join('\r\n')],
    ['CR line ends', [HEADER, COAT, BOOTS].join('\r')],
    ['mixed line ends', `${HEADER}\r\n${COAT}\n${BOOTS}\r\n`],
    [
      'semicolons and decimal commas',
      [
        'Item;Cost;Date Acquired;Total Wears',
        'Coat, wool;120,50;2024-01-31;5',
        'Boots;80,00;2023-03-20;12',
      ],
    ],
    [
      'tabs',
      [
        'Item\tCost\tDate Acquired\tTotal Wears',
        'Coat, wool\t120.5\t2024-01-31\t5',
        'Boots\t80\t2023-03-20\t12',
      ],
    ],
    [
      'currency symbols',
      [HEADER, '"Coat, wool",$120.50,2024-01-31,5', 'Boots,80 USD,2023-03-20,12'],
    ],
    ['counts like 5.0', [HEADER, `${COAT}.0`, `${BOOTS}.0`]],
    ['upper-case headers', [HEADER.toUpperCase(), COAT, BOOTS]],
    ['empty rows', ['', HEADER, ',,,', COAT, '  ', BOOTS, '', '']],
    ['a title above the header', ['My wardrobe, 2024', '', HEADER, COAT, BOOTS]],
    ['a sep= line', ['sep=,', HEADER, COAT, BOOTS]],
    ['a repeated header', [HEADER, COAT, HEADER, BOOTS]],
    ['a row of units', [HEADER, ',$,,-', COAT, BOOTS]],
    ['trailing delimiters', [`${HEADER},`, `${COAT},`, `${BOOTS},,`]],
    ['NUL padding', [HEADER, COAT, 'Boots\0\0,80,2023-03-20,12']],
    [
      'spaces before quoted cells',
      [
        'Cost, Item, Date Acquired, Total Wears',
        '120.5, "Coat, wool", 2024-01-31, 5',
        '80, Boots, 2023-03-20, 12',
      ],
    ],
  ])('gives the same items with %s', (_description, lines) => {
    expect(readCsv(lines).items).toMatchObject([
      {
        name: 'Coat, wool',
        price: '120.5',
        currency: 'USD',
        purchaseDate: '2024-01-31',
        initialUsageCount: 5,
        notes: null,
      },
      {
        name: 'Boots',
        price: '80',
        currency: 'USD',
        purchaseDate: '2023-03-20',
        initialUsageCount: 12,
        notes: null,
      },
    ]);
  });

  it('numbers rows as a spreadsheet does', () => {
    const { rows } = readCsv(['Title', '', HEADER, '"Two\nlines",1,2024-01-31,5', '', BOOTS]);
    expect(rows.map((row) => row.rowNumber)).toEqual([4, 6]);
  });

  it('keeps the first row of a file without a header', () => {
    const { items } = readCsv(['Coat,120,2024-01-31', 'Boots,80,2023-03-20']);
    expect(items).toMatchObject([
      { name: 'Coat', price: '120', purchaseDate: '2024-01-31' },
      { name: 'Boots', price: '80', purchaseDate: '2023-03-20' },
    ]);
  });

  it('keeps an unnamed last column', () => {
    expect(readCsv([`${HEADER},`, `${COAT},`, `${BOOTS},Resoled`]).items[1].notes).toBe('Resoled');
  });

  it('keeps an inch mark in an unquoted cell', () => {
    expect(readCsv([HEADER, '27" monitor,300,2024-01-31,5']).items[0].name).toBe('27" monitor');
  });
});

describe('a file that cannot be imported', () => {
  it.each([
    ['Windows-1252', Buffer.from('Name,Price\nCafé,3', 'latin1')],
    ['UTF-16', Buffer.from('\uFEFFName,Price\nCoat,3', 'utf16le')],
  ])('is refused as not UTF-8 when it is %s', (_encoding, bytes) => {
    expect(getErrorOf(bytes).code).toBe('notUtf8');
  });

  it.each(['', '\n,,\n', HEADER])('is refused as having no rows when it is %j', (text) => {
    expect(getErrorOf(encodeText(text)).code).toBe('noRows');
  });

  it('is refused when it is over 10 MB', () => {
    expect(getErrorOf(new Uint8Array(10 * 1024 * 1024 + 1)).code).toBe('tooLarge');
  });

  it('is refused when it has 20,001 rows', () => {
    expect(getErrorOf(encodeText(HEADER + `\n${BOOTS}`.repeat(20_001))).code).toBe('tooManyRows');
  });

  it('is refused when it has 201 columns', () => {
    expect(getErrorOf(encodeText(`Name,Price${',x'.repeat(199)}`)).code).toBe('tooManyColumns');
  });

  it('names the row of an unclosed quote', () => {
    const bytes = encodeText([HEADER, BOOTS, '"Coat,1,2024-01-31,5', BOOTS].join('\n'));
    expect(getErrorOf(bytes)).toMatchObject({ code: 'malformedQuotes', rowNumber: 3 });
  });
});

it('reads a file of exactly 20,000 rows', () => {
  expect(readCsvTable(encodeText(HEADER + `\n${BOOTS}`.repeat(20_000))).rows).toHaveLength(20_000);
});
