import { readCsv } from '../../../test/csv';
import { assignRole } from './matchColumns';

describe('matchColumns', () => {
  it.each([
    ['English', 'Item,Purchase Price,Date Acquired,Times Worn,Category,Repairs'],
    ['Spanish', 'Artículo,Precio,Fecha de compra,Usos,Categoría,Reparaciones'],
    ['French', 'Nom,Prix d’achat,Date d’achat,Utilisations,Catégorie,Réparations'],
    ['German', 'Bezeichnung,Kaufpreis,Kaufdatum,Nutzungen,Kategorie,Reparaturen'],
    ['Portuguese', 'Nome,Preço,Data da compra,Usos,Categoria,Reparos'],
    ['Japanese', '品名,価格,購入日,使用回数,カテゴリ,修理費'],
    ['Chinese', '名称,价格,购买日期,使用次数,类别,维修费'],
    ['programmer style', 'item_name,purchasePrice,purchase-date,USAGE_COUNT,type,extra_costs'],
    ['descriptive', 'Clothing item,What I paid,Date (approx),# of wears,Main category,Repair cost'],
  ])('matches %s headers', (_language, header) => {
    expect(readCsv([header, 'Coat,100,2024-01-31,5,Outer,20']).roles).toEqual([
      'name',
      'price',
      'purchaseDate',
      'usageCount',
      'category',
      'extraCosts',
    ]);
  });

  it.each([
    'Cost per Wear',
    'Cost/Wear',
    '$/use',
    'CPW',
    'Price per day',
    'Net cost',
    'Kosten pro Nutzung',
    'Coût par utilisation',
    '1回あたりの価格',
    '每次价格',
  ])('never takes %s for the price', (header) => {
    expect(readCsv([`Name,Date,${header}`, 'Coat,2024-01-31,2.50']).roles[2]).toBe('ignored');
  });

  it('passes over columns whose values do not fit their header', () => {
    const { roles } = readCsv([
      'Item,Bought,Cost,Price',
      'Coat,Secondhand,cheap,',
      'Hat,New,pricy,15',
    ]);
    expect(roles).toEqual(['name', 'noteLine', 'noteLine', 'price']);
  });

  it('matches a column of malformed dates, so that each reports its cause', () => {
    expect(readCsv(['Name,Price,Date', 'Coat,5,2024-02-30']).problems).toEqual([
      '2 error invalidDate',
    ]);
  });

  it('matches columns with unknown headers by their values', () => {
    const { roles } = readCsv(['Kiedy,Ile,Rzecz,Waluta', '31.01.2024,"12,50",Płaszcz,PLN']);
    expect(roles).toEqual(['purchaseDate', 'price', 'name', 'currency']);
  });

  it.each(['Last worn', 'Warranty date', 'Date added'])(
    'does not take %s for the purchase date',
    (header) => {
      expect(readCsv([`Name,Price,${header}`, 'Coat,5,2024-01-31']).roles[2]).toBe('noteLine');
    },
  );

  it('does not take a discounted sale price for proceeds', () => {
    expect(readCsv(['Name,Price,Sale price', 'Coat,100,60']).roles[2]).toBe('noteLine');
  });

  it('takes a sale price for proceeds beside a sale date', () => {
    const { roles } = readCsv(['Name,Price,Sale price,Sale date', 'Coat,100,60,2024-01-31']);
    expect(roles).toEqual(['name', 'price', 'saleProceeds', 'statusDate']);
  });

  it.each([
    ['yes', 'status'],
    ['45.00', 'saleProceeds'],
    ['2024-01-31', 'statusDate'],
  ])('reads a Sold column that holds %s as %s', (cell, role) => {
    expect(readCsv(['Name,Price,Sold', `Coat,100,${cell}`]).roles[2]).toBe(role);
  });
});

describe.each(['date', 'time'])('a Homebox export with HB.purchase_%s', (suffix) => {
  const { items } = readCsv([
    `HB.import_ref,HB.location,HB.labels,HB.archived,HB.name,HB.quantity,HB.description,HB.notes,HB.purchase_price,HB.purchase_from,HB.purchase_${suffix},HB.warranty_expires,HB.sold_to,HB.sold_price,HB.sold_${suffix}`,
    'a1,Garage,Tools,false,Drill,3,18 V,Loud,129.99,,2022-05-14,0001-01-01,,0,0001-01-01',
    'a2,,Tech,false,Camera,1,,,900,,2021-02-20,,,610,2024-06-30',
  ]);

  it('keeps an item with a sold price of 0 active', () => {
    expect(items[0]).toMatchObject({
      name: 'Drill',
      price: '129.99',
      purchaseDate: '2022-05-14',
      status: 'active',
      saleProceeds: null,
    });
  });

  it('does not count the quantity as uses', () => {
    expect(items[0]).toMatchObject({ initialUsageCount: 0, trackingMode: 'day' });
  });

  it('reads a sale', () => {
    expect(items[1]).toMatchObject({
      status: 'sold',
      statusDate: '2024-06-30',
      saleProceeds: '610',
    });
  });

  it('adds the descriptive columns to the notes', () => {
    expect(items[0].notes).toBe('Loud\nlocation: Garage\nquantity: 3\ndescription: 18 V');
  });
});

describe('assignRole', () => {
  it('turns the column that had the field into a line of the notes', () => {
    expect(assignRole(['name', 'price', 'ignored'], 2, 'price')).toEqual([
      'name',
      'noteLine',
      'price',
    ]);
  });

  it('lets several columns hold extra costs', () => {
    expect(assignRole(['extraCosts', 'ignored'], 1, 'extraCosts')).toEqual([
      'extraCosts',
      'extraCosts',
    ]);
  });
});

describe('a column that only mentions a field', () => {
  it.each([
    'Total with repairs',
    'Preis inkl. Reparatur',
    'Repair count',
    'Maintenance interval (months)',
  ])('does not take %s for an extra cost', (header) => {
    const { roles } = readCsv([`Item,Price,Repairs,${header}`, 'Boots,200,40,240']);
    expect(roles).toEqual(['name', 'price', 'extraCosts', 'noteLine']);
  });

  it('takes expected uses for the goal', () => {
    expect(readCsv(['Item,Price,Expected uses', 'Boots,200,100']).roles[2]).toBe('goalTarget');
  });

  it('does not take remaining uses for the uses so far', () => {
    expect(readCsv(['Item,Price,Uses left', 'Pass,200,10']).roles[2]).toBe('noteLine');
  });
});

it('adds up columns of uses that differ only in their year', () => {
  const { items } = readCsv([
    'Item,Price,Date,Wears 2023,Wears 2024',
    'Boots,200,2023-01-15,10,30',
  ]);
  expect(items[0].initialUsageCount).toBe(40);
});
