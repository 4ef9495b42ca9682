import { NavigationContainer } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { ServicesContext } from '@/services/ServicesContext';
import { deleteRecord, restoreRecord, updateRecord } from '@/store/recordThunks';
import { writeStatusChanged } from '@/store/storageStatusSlice';
import { mergePulledRecords } from '@/store/syncThunks';

import { buildItem } from '../../test/builders';
import { FakeFileStorage } from '../../test/fakes/FakeFileStorage';
import { openTestStore } from '../../test/openTestStore';
import { usePhotoCleanup } from './usePhotoCleanup';

const item = buildItem({ photoPath: 'photos/coat.jpg' });

async function renderCleanup(photoPaths = ['photos/coat.jpg']) {
  const { store } = await openTestStore({ records: [item] });
  const fileStorage = new FakeFileStorage();
  for (const path of photoPaths) fileStorage.photosByPath.set(path, 'file:///cache/source.jpg');

  jest.useFakeTimers();
  const wrapper = ({ children }) => (
    <ServicesContext value={{ fileStorage }}>
      <Provider store={store}>
        <NavigationContainer>{children}</NavigationContainer>
      </Provider>
    </ServicesContext>
  );
  renderHook(usePhotoCleanup, { wrapper });
  return { store, fileStorage, dispatch: (action) => act(async () => store.dispatch(action)) };
}

/** One second at a time, so that the effects of one timer can start the next. */
async function advanceSeconds(secondCount) {
  for (let second = 0; second < secondCount; second += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1_000));
  }
}

afterEach(() => jest.useRealTimers());

it('deletes a file that an earlier launch left behind', async () => {
  const { fileStorage } = await renderCleanup(['photos/coat.jpg', 'photos/orphan.jpg']);
  await advanceSeconds(1);
  expect(await fileStorage.listPhotoPaths()).toEqual(['photos/coat.jpg']);
});

it('deletes the photo of a deleted item', async () => {
  const { fileStorage, dispatch } = await renderCleanup();
  await dispatch(deleteRecord(item));
  await advanceSeconds(21);
  expect(await fileStorage.listPhotoPaths()).toEqual([]);
});

it('keeps the photo when the deletion is undone', async () => {
  const { fileStorage, dispatch } = await renderCleanup();
  await dispatch(deleteRecord(item));
  await advanceSeconds(5);
  await dispatch(restoreRecord(item));
  await advanceSeconds(60);
  expect(await fileStorage.listPhotoPaths()).toEqual(['photos/coat.jpg']);
});

describe('after a synced deletion', () => {
  const tombstone = { ...item, deleted: true, updatedAt: '2027-01-02T12:00:00.000Z' };

  it('deletes the photo', async () => {
    const { fileStorage, dispatch } = await renderCleanup();
    await dispatch(mergePulledRecords([{ ...tombstone, photoPath: null }]));
    await advanceSeconds(21);
    expect(await fileStorage.listPhotoPaths()).toEqual([]);
  });

  it('clears photoPath without queueing the tombstone for sync', async () => {
    const { store, dispatch } = await renderCleanup();
    await dispatch(mergePulledRecords([{ ...tombstone, photoPath: null }]));
    await advanceSeconds(21);
    expect(store.getState().records.item[item.id]).toMatchObject({
      photoPath: null,
      isDirty: false,
      updatedAt: '2027-01-02T12:00:00.000Z',
    });
  });
});

it('keeps a removed photo while writes fail', async () => {
  const { fileStorage, dispatch } = await renderCleanup();
  await dispatch(updateRecord(item, { photoPath: null }));
  await dispatch(writeStatusChanged({ isWriteFailing: true }));
  await advanceSeconds(5);
  expect(await fileStorage.listPhotoPaths()).toEqual(['photos/coat.jpg']);
});

it('deletes a file on the next run after a failed deletion', async () => {
  const { fileStorage, dispatch } = await renderCleanup(['photos/coat.jpg', 'photos/orphan.jpg']);
  fileStorage.deletePhoto.mockRejectedValueOnce(new Error('The file is locked'));
  await advanceSeconds(1);
  await dispatch(updateRecord(item, { photoPath: null }));
  await advanceSeconds(1);
  expect(await fileStorage.listPhotoPaths()).toEqual([]);
});
