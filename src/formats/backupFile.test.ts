import {
  NOW,
  buildAllowance,
  buildCoolingEntry,
  buildExtraCost,
  buildItem,
  buildSettings,
  buildStatusEvent,
  buildUsageRecord,
} from '../../test/builders';
import version1 from '../../test/fixtures/backupVersion1.json';
import { countBackupContents } from './backupContents';
import { parseBackup, serializeBackup } from './backupFile';

const item = buildItem();

const parseText = (text) => parseBackup(new TextEncoder().encode(text));
const parseDocument = (overrides) => parseText(JSON.stringify({ ...version1, ...overrides }));

describe('serializeBackup', () => {
  it('names its format, version and time', () => {
    expect(JSON.parse(serializeBackup([], new Date('2027-01-10T08:00:00.000Z')))).toEqual({
      format: 'wellworn-backup',
      version: 1,
      createdAt: '2027-01-10T08:00:00.000Z',
      records: [],
    });
  });

  it('leaves out the device-local fields', () => {
    const text = serializeBackup([buildItem({ photoPath: 'photos/a.jpg' })], NOW);
    expect(text).not.toMatch(/photoPath|isDirty/);
  });
});

describe('parseBackup', () => {
  it('reads every record of format version 1', () => {
    expect(parseDocument({})).toEqual({
      backup: { createdAt: '2027-01-09T19:00:00.000Z', records: version1.records },
    });
  });

  it('reads a file that an editor saved with a BOM and CRLF line ends', () => {
    const text = `\uFEFF${JSON.stringify(version1, null, 2).replaceAll('\n', '\r\n')}`;
    expect(parseText(text).backup.records).toEqual(version1.records);
  });

  it('drops fields that the format does not define', () => {
    const records = [{ ...version1.records[0], photoPath: '../secret', isDirty: false, extra: 1 }];
    expect(parseDocument({ records }).backup.records).toEqual([version1.records[0]]);
  });

  it.each(['', 'name,price\nCoat,100', 'null', '[]', '"text"', '{"version":1,"records":[]}'])(
    'refuses %j as foreign',
    (text) => {
      expect(parseText(text)).toEqual({ error: { code: 'foreign' } });
    },
  );

  it('refuses an image as foreign', () => {
    const bytes = Uint8Array.of(0x89, 0x50, 0x4e, 0x47);
    expect(parseBackup(bytes)).toEqual({ error: { code: 'foreign' } });
  });

  it('refuses a newer version without reading its records', () => {
    const parsed = parseDocument({ version: 2, records: 'another layout' });
    expect(parsed).toEqual({ error: { code: 'newerVersion' } });
  });

  it('refuses a truncated file as damaged', () => {
    const text = JSON.stringify(version1).slice(0, 500);
    expect(parseText(text)).toEqual({ error: { code: 'damaged' } });
  });

  it('refuses a backup that is not UTF-8 as damaged', () => {
    const bytes = Buffer.from(JSON.stringify(version1), 'latin1');
    expect(parseBackup(bytes)).toEqual({ error: { code: 'damaged' } });
  });

  it.each([{ version: '1' }, { version: 0 }, { createdAt: 'today' }, { records: null }])(
    'refuses the header %j as damaged',
    (overrides) => {
      expect(parseDocument(overrides)).toEqual({ error: { code: 'damaged' } });
    },
  );

  it.each([
    ['type', null],
    ['type', { ...item, type: 'constructor' }],
    ['id', buildItem({ id: '__proto__' })],
    ['id', buildSettings({ id: 'other' })],
    ['updatedAt', buildItem({ updatedAt: '2027-01-01T12:00:00Z' })],
    ['updatedAt', buildItem({ updatedAt: '1969-12-31T12:00:00.000Z' })],
    ['updatedAt', buildItem({ updatedAt: '2027-02-30T12:00:00.000Z' })],
    ['deleted', buildItem({ deleted: 0 })],
    ['name', buildItem({ name: '' })],
    ['name', buildItem({ name: 'a'.repeat(81) })],
    ['name', buildItem({ name: 'a\0' })],
    ['category', buildItem({ category: undefined })],
    ['price', buildItem({ price: 100 })],
    ['price', buildItem({ price: '-1' })],
    ['price', buildItem({ price: '1000000000000' })],
    ['price', buildItem({ price: '1.00001' })],
    ['currency', buildItem({ currency: 'usd' })],
    ['currency', buildAllowance({ id: 'EUR' })],
    ['purchaseDate', buildItem({ purchaseDate: '2200-01-01' })],
    ['goalTarget', buildItem({ goalTarget: 0 })],
    ['initialUsageCount', buildItem({ initialUsageCount: 1_000_001 })],
    ['notes', buildItem({ notes: '\uD83E' })],
    ['itemId', buildUsageRecord({ id: 'a/b' })],
    ['date', buildUsageRecord(item, { date: '2027-02-29' })],
    ['quantity', buildUsageRecord(item, { quantity: 1.5 })],
    ['quantity', buildUsageRecord(item, { quantity: 10_001 })],
    ['note', buildExtraCost(item, { note: 'a'.repeat(501) })],
    ['status', buildStatusEvent(item, { status: 'lost' })],
    ['waitDays', buildCoolingEntry({ waitDays: 366 })],
    ['url', buildCoolingEntry({ url: 'ftp://example.com' })],
    ['language', buildSettings({ language: 'en_US' })],
  ])('names the index and the invalid field %s (case %#)', (field, record) => {
    expect(parseDocument({ records: [item, record] })).toEqual({
      error: { code: 'invalidRecord', recordIndex: 1, field },
    });
  });

  it('refuses a second record with the same type and id', () => {
    expect(parseDocument({ records: [item, buildItem(), item] })).toEqual({
      error: { code: 'invalidRecord', recordIndex: 2, field: 'id' },
    });
  });

  it('accepts an item with the id of its cooling entry', () => {
    const records = [item, buildCoolingEntry({ id: item.id })];
    expect(parseDocument({ records }).backup.records).toHaveLength(2);
  });

  it('counts the length of a name in code points', () => {
    const records = [buildItem({ name: '🧥'.repeat(80) })];
    expect(parseDocument({ records }).error).toBeUndefined();
  });
});

describe('countBackupContents', () => {
  it('counts items, logged quantities and cooling entries', () => {
    const records = [item, buildUsageRecord(item, { quantity: 3 }), buildCoolingEntry()];
    expect(countBackupContents(records)).toEqual({
      itemCount: 1,
      usageCount: 3,
      coolingEntryCount: 1,
    });
  });

  it('includes the uses from before tracking began', () => {
    expect(countBackupContents([buildItem({ initialUsageCount: 40 })]).usageCount).toBe(40);
  });

  it('leaves out a deleted item and its uses', () => {
    const records = [{ ...item, deleted: true }, buildUsageRecord(item)];
    expect(countBackupContents(records)).toMatchObject({ itemCount: 0, usageCount: 0 });
  });
});
