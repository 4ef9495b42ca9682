import { TODAY } from '../../../test/builders';
import { FakeKeyValueStorage } from '../../../test/fakes/FakeKeyValueStorage';
import version1 from '../../../test/fixtures/storageVersion1.json';
import { openTestStore } from '../../../test/openTestStore';
import { selectItemSummary } from '../itemSelectors';
import { listAllRecords } from '../recordsState';
import { exportRawStorage } from './readStoredState';

const ITEM_ID = '6f1c2a34-0d4e-4b7a-8c55-91e0a7b2c3d4';
const ITEM_KEY = `wellworn/item/${ITEM_ID}`;
const PAGE_KEY = `wellworn/usageRecord/${ITEM_ID}/0`;
const OVERSIZED_VALUE = JSON.stringify(['a'.repeat(2_100_000)]);

function createStorage(overrides = {}) {
  return new FakeKeyValueStorage({ ...version1, ...overrides });
}

async function loadState(storage) {
  return (await openTestStore({ storage })).store.getState();
}

describe('format version 1', () => {
  it('opens with a record of every type', async () => {
    const { records } = await loadState(createStorage());
    expect(listAllRecords(records).map(({ type }) => type)).toEqual([
      'item',
      'coolingEntry',
      'allowance',
      'settings',
      'usageRecord',
      'usageRecord',
      'statusEvent',
      'extraCost',
    ]);
  });

  it('opens with the same costs', async () => {
    const { costs } = selectItemSummary(await loadState(createStorage()), ITEM_ID, TODAY);
    expect(costs).toEqual({
      netCost: '150',
      dayCount: 300,
      usageCount: 12,
      costPerDay: '0.5',
      costPerUse: '12.5',
    });
  });

  it('opens with its preferences and cursor', async () => {
    expect(await loadState(createStorage())).toMatchObject({
      preferences: { appearance: 'dark', sortOrder: 'lastUsed' },
      syncCheckpoint: { cursor: '2027-01-09T18:02:11.250417Z' },
    });
  });
});

it('writes the format version before any other key', async () => {
  const { storage } = await openTestStore();
  expect([...storage.values][0]).toEqual(['wellworn/version', '1']);
});

it('opens empty when only the format version was written', async () => {
  const { records } = await loadState(new FakeKeyValueStorage({ 'wellworn/version': '1' }));
  expect(listAllRecords(records)).toEqual([]);
});

it('gives a preference that is not stored its default', async () => {
  const storage = createStorage({ 'wellworn/preferences': '{"appearance":"dark"}' });
  expect((await loadState(storage)).preferences.sortOrder).toBe('name');
});

it('ignores the keys of other libraries', async () => {
  const { records } = await loadState(createStorage({ 'other-library': 'not JSON' }));
  expect(listAllRecords(records)).toHaveLength(8);
});

it('opens a page whose preceding page was never written', async () => {
  const storage = createStorage({ [`wellworn/usageRecord/${ITEM_ID}/2`]: version1[PAGE_KEY] });
  storage.values.delete(PAGE_KEY);
  const pages = (await loadState(storage)).records.usageRecord[ITEM_ID];
  expect(pages.map((page) => page.length)).toEqual([0, 0, 2]);
});

describe('a failed load', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  async function expectRefusal(storage, code) {
    await expect(openTestStore({ storage })).rejects.toMatchObject({ code });
    await jest.advanceTimersByTimeAsync(60_000);
    expect(storage.writtenKeys).toEqual([]);
  }

  it('writes nothing when storage cannot be read', async () => {
    const storage = createStorage();
    storage.isReadFailing = true;
    await expectRefusal(storage, 'unreadable');
  });

  it.each([
    ['a truncated value', { [ITEM_KEY]: '{"type":"it' }],
    ['a null value', { [ITEM_KEY]: 'null' }],
    ['a record under the key of another', { [ITEM_KEY]: '{"id":"other"}' }],
    ['a page that is not an array', { [PAGE_KEY]: '{}' }],
    ['a page index that is not an integer', { [`${PAGE_KEY}.5`]: '[]' }],
    ["a value over Android's limit", { [PAGE_KEY]: OVERSIZED_VALUE }],
    ['a key of an unknown type', { 'wellworn/receipt/1': '{"id":"1"}' }],
    ['a malformed version', { 'wellworn/version': 'one' }],
  ])('writes nothing after %s', async (_description, overrides) => {
    await expectRefusal(createStorage(overrides), 'unreadable');
  });

  it('refuses the data of a newer version untouched', async () => {
    const storage = createStorage({ 'wellworn/version': '2', [ITEM_KEY]: 'another encoding' });
    await expectRefusal(storage, 'newerVersion');
  });

  it('succeeds on a retry once storage can be read', async () => {
    const storage = createStorage();
    storage.isReadFailing = true;
    await expect(openTestStore({ storage })).rejects.toThrow();
    storage.isReadFailing = false;
    expect(listAllRecords((await loadState(storage)).records)).toHaveLength(8);
  });
});

describe('exportRawStorage', () => {
  it('includes a damaged value unchanged', async () => {
    const text = await exportRawStorage(createStorage({ [ITEM_KEY]: '{"type":"it' }));
    expect(JSON.parse(text)).toEqual({ ...version1, [ITEM_KEY]: '{"type":"it' });
  });

  it('includes the other values when one cannot be read', async () => {
    const text = await exportRawStorage(createStorage({ [PAGE_KEY]: OVERSIZED_VALUE }));
    expect(JSON.parse(text)).toEqual({ ...version1, [PAGE_KEY]: null });
  });
});
