import { readColumn, readCsv } from '../../../test/csv';

describe('a blank cell', () => {
  it.each(['', '-', 'N/A', '?'])('flags the price %j instead of reading 0', (cell) => {
    const { items, problems } = readColumn('Price', [cell]);
    expect([items, problems]).toEqual([[null], ['2 error blankPrice']]);
  });

  it('flags the date instead of reading today', () => {
    const { items, problems } = readColumn('Purchase date', ['']);
    expect([items, problems]).toEqual([[null], ['2 error blankDate']]);
  });

  it('flags every row when there is no date column', () => {
    expect(readCsv(['Name,Price', 'Coat,1', 'Hat,2']).problems).toEqual([
      '2 error blankDate',
      '3 error blankDate',
    ]);
  });

  it('takes the price that the user picked', () => {
    const { items } = readColumn('Price', ['', '7'], { fallbackPrice: '20' });
    expect(items.map((item) => item.price)).toEqual(['20', '7']);
  });

  it('takes the date that the user picked', () => {
    const { items } = readColumn('Purchase date', [''], { fallbackDate: '2025-01-10' });
    expect(items[0].purchaseDate).toBe('2025-01-10');
  });

  it('does not take a picked price with more decimals than the currency has', () => {
    const { problems } = readCsv(['Name,Price,Currency,Date', 'Coat,,JPY,2024-01-31'], {
      fallbackPrice: '9.5',
    });
    expect(problems).toEqual(['2 error blankPrice']);
  });

  it('flags the name', () => {
    expect(readColumn('Name', ['', 'Hat']).problems).toEqual(['2 error blankName']);
  });
});

describe('an invalid cell', () => {
  it('is not replaced by the price picked for blanks', () => {
    expect(readColumn('Price', ['cheap', '5'], { fallbackPrice: '20' }).items[0]).toBeNull();
  });

  it('moves to the notes when the user imports its row anyway', () => {
    const { items } = readColumn('Uses', ['lots', '5'], { ignoresInvalidCells: true });
    expect(items[0]).toMatchObject({ initialUsageCount: 0, notes: 'Uses: lots' });
  });
});

describe('the tracking mode', () => {
  it('is per use when there is a column of uses', () => {
    expect(readColumn('Uses', ['5']).items[0].trackingMode).toBe('use');
  });

  it('is per day otherwise', () => {
    expect(readColumn('Price', ['5']).items[0].trackingMode).toBe('day');
  });

  it('follows the user’s choice', () => {
    expect(readColumn('Uses', ['5'], { trackingMode: 'day' }).items[0].trackingMode).toBe('day');
  });

  it('follows the file before the user’s choice', () => {
    expect(readColumn('Tracking', ['Per use'], { trackingMode: 'day' }).items[0].trackingMode).toBe(
      'use',
    );
  });
});

describe('the status', () => {
  const HEADER = 'Name,Price,Purchase date,Status,Status date,Proceeds';

  it.each([
    ['SOLD', 'sold'],
    ['Donated', 'givenAway'],
    ['entsorgt', 'discarded'],
    ['闲置', 'idle'],
    ['', 'active'],
  ])('reads %j as %s', (cell, expected) => {
    expect(readColumn('Status', [cell]).items[0].status).toBe(expected);
  });

  it('is reported when it is unknown', () => {
    expect(readColumn('Status', ['Lent', 'Idle']).problems).toEqual(['2 error unknownStatus']);
  });

  it('is sold when the row has proceeds', () => {
    expect(readColumn('Sold for', ['40']).items[0]).toMatchObject({
      status: 'sold',
      saleProceeds: '40',
    });
  });

  it('ends today, with a notice, when an ended item has no date', () => {
    const { items, problems } = readColumn('Status', ['Sold']);
    expect([items[0].statusDate, problems]).toEqual(['2027-01-10', ['2 notice blankStatusDate']]);
  });

  it('is reported when its date precedes the purchase', () => {
    expect(readCsv([HEADER, 'Coat,100,2024-01-31,Sold,2023-01-31,40']).problems).toEqual([
      '2 error beforePurchase',
    ]);
  });

  it('is reported when an unsold item has proceeds', () => {
    expect(readCsv([HEADER, 'Coat,100,2024-01-31,Active,,40']).problems).toEqual([
      '2 error proceedsWithoutSale',
    ]);
  });
});

describe('text', () => {
  it('adds unmatched columns to the notes as lines', () => {
    const { items } = readCsv([
      'Name,Brand,Price,Date,Color,Notes',
      'Coat,Acme,5,2024-01-31,Navy,Dry clean',
    ]);
    expect(items[0].notes).toBe('Dry clean\nBrand: Acme\nColor: Navy');
  });

  it('shortens a name to 80 code points and keeps it whole in the notes', () => {
    const { items } = readColumn('Name', ['🧥'.repeat(81)]);
    expect(items[0]).toMatchObject({ name: '🧥'.repeat(80), notes: `Name: ${'🧥'.repeat(81)}` });
  });

  it('reports notes over 5,000 code points', () => {
    expect(readColumn('Notes', ['a'.repeat(5001)]).problems).toEqual(['2 error notesTooLong']);
  });
});

describe('a row', () => {
  it('has one extra cost for each such column with an amount', () => {
    const { rows } = readCsv(['Name,Price,Repairs,Tailoring,Upkeep', 'Coat,5,20,0,7.5']);
    expect(rows[0].values.extraCosts).toEqual([
      { amount: '20', note: 'Repairs' },
      { amount: '7.5', note: 'Upkeep' },
    ]);
  });

  it('is left out when it is a total', () => {
    const { problems } = readCsv(['Name,Price,Date', 'Coat,5,2024-01-31', 'Total,5,'], {
      fallbackDate: '2025-01-10',
    });
    expect(problems).toEqual(['3 error totalRow']);
  });

  it('is an item when it is named Total and has a date', () => {
    expect(readColumn('Name', ['Total']).items[0].name).toBe('Total');
  });

  it('is left out when an unquoted comma shifts its cells', () => {
    expect(
      readCsv(['Name,Date,Price', 'Hat,2024-01-31,5', 'Sofa,2024-01-31,1,299']).problems,
    ).toEqual(['3 error extraCells']);
  });
});
