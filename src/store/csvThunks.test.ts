import { configureStore } from '@reduxjs/toolkit';

import { buildItem, createTestId, NOW, TODAY } from '../../test/builders';
import { readCsv } from '../../test/csv';
import { exportItemsCsv, importItems, undoImport } from './csvThunks';
import { selectItems, selectItemSummaries } from './itemSelectors';
import { recordsStored } from './recordsSlice';
import { rootReducer } from './rootReducer';

function createStore(records = []) {
  const extraArgument = { clock: { now: () => NOW }, createId: createTestId };
  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  store.dispatch(recordsStored(records));
  return store;
}

function readBoots(rowCount = 1) {
  const lines = Array(rowCount).fill('Boots,€80,2024-01-31,40,20');
  return readCsv(['Item,Cost,Date,Wears,Repairs', ...lines]).rows;
}

describe('importItems', () => {
  it('stores items with their uses and extra costs', async () => {
    const store = createStore();
    await store.dispatch(importItems(readBoots()));
    expect(selectItemSummaries(store.getState(), 'en-US', TODAY)).toMatchObject([
      { item: { name: 'Boots', isDirty: true }, costs: { netCost: '100', costPerUse: '2.5' } },
    ]);
  });

  it('selects the currency tab of the imported items', async () => {
    const store = createStore();
    await store.dispatch(importItems(readBoots()));
    expect(store.getState().preferences.selectedCurrency).toBe('EUR');
  });

  it('reports its progress', async () => {
    const ratios = [];
    await createStore().dispatch(
      importItems(readBoots(1_000), { onProgress: (ratio) => ratios.push(ratio) }),
    );
    expect(ratios).toEqual([0.25, 0.5, 0.75]);
  });

  it('stores nothing when it is aborted midway', async () => {
    const store = createStore();
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    await store.dispatch(importItems(readBoots(1_000), options));
    expect(selectItems(store.getState())).toEqual([]);
  });
});

describe('undoImport', () => {
  it('removes only the imported items', async () => {
    const store = createStore([buildItem({ name: 'Coat' })]);
    store.dispatch(undoImport(await store.dispatch(importItems(readBoots(2)))));
    expect(selectItems(store.getState()).map((item) => item.name)).toEqual(['Coat']);
  });
});

describe('exportItemsCsv', () => {
  it('writes one row for each item that is not deleted, in name order', () => {
    const store = createStore([
      buildItem({ name: 'Tent' }),
      buildItem({ name: 'Hat', deleted: true }),
      buildItem({ name: 'Boots', currency: 'EUR' }),
    ]);
    const lines = store.dispatch(exportItemsCsv('en-US', TODAY)).trim().split('\r\n');
    expect(lines.map((line) => line.split(',')[0])).toEqual(['Name', 'Boots', 'Tent']);
  });
});
