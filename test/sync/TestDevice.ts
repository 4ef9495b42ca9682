import { QueryClient } from '@tanstack/react-query';

import { createApiClient } from '@/api/apiClient';
import { openStore } from '@/store/openStore';
import { recordsStored } from '@/store/recordsSlice';
import { listAllRecords } from '@/store/recordsState';
import { selectDirtyRecordCount } from '@/store/syncSelectors';
import { createSyncEngine } from '@/sync/syncEngine';

import { createTestId } from '../builders';
import { FakeKeyValueStorage } from '../fakes/FakeKeyValueStorage';

/** Long enough for the delay after a local write and for the first retry. */
const SETTLE_MS = 1_500;

/** Advances Jest's fake timers until the devices have reacted to what happened so far. */
export function waitForSync(durationMs = SETTLE_MS) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

function createTokenStorage(value) {
  const storage = {
    value,
    read: async () => storage.value,
    write: async (text) => void (storage.value = text),
    clear: async () => void (storage.value = null),
  };
  return storage;
}

/** The app's real store and sync engine, without React, on a `FakeNetwork`. Needs fake timers. */
export class TestDevice {
  storage = new FakeKeyValueStorage();
  tokenStorage = createTokenStorage(null);
  clockOffsetMs = 0;
  connection;

  constructor(
    private readonly network,
    readonly name = 'Phone',
  ) {
    this.connection = network.createConnection();
  }

  /** Opens the store and stores `records` before the engine starts. */
  async launch(records = []) {
    const clock = { now: () => new Date(Date.now() + this.clockOffsetMs) };
    const { store, flush, close } = await openStore({
      storage: this.storage,
      clock,
      createId: createTestId,
    });
    if (records.length > 0) store.dispatch(recordsStored(records));
    const engine = createSyncEngine({
      baseUrl: this.connection.baseUrl,
      clock,
      deviceName: this.name,
      store,
      flush,
      tokenStorage: this.tokenStorage,
      networkStatus: this.connection,
      queryClient: new QueryClient(),
    });
    Object.assign(this, { store, flush, engine, closeStore: close, stopEngine: engine.start() });
    return this;
  }

  /** Ends the process: whatever it still has in progress reaches no storage and no server. */
  kill() {
    const { isOnline } = this.connection;
    this.stopEngine();
    this.closeStore();
    this.connection.setOnline(false);
    this.storage = this.storage.clone();
    this.tokenStorage = createTokenStorage(this.tokenStorage.value);
    this.connection = this.network.createConnection();
    this.connection.isOnline = isOnline;
  }

  async relaunch() {
    this.kill();
    await this.launch();
    await waitForSync();
  }

  async createLinkCode() {
    const api = createApiClient({ baseUrl: this.connection.baseUrl }, this.token);
    return (await api.createLinkCode()).code;
  }

  async joinGroupOf(otherDevice) {
    await this.engine.joinGroup(await otherDevice.createLinkCode());
    await waitForSync();
  }

  dispatch(action) {
    return this.store.dispatch(action);
  }

  getRecord({ type, id }) {
    return this.records.find((record) => record.type === type && record.id === id);
  }

  get token() {
    return JSON.parse(this.tokenStorage.value)?.device.token;
  }

  get activity() {
    return this.engine.session.activity.get();
  }

  get records() {
    return listAllRecords(this.store.getState().records);
  }

  get dirtyCount() {
    return selectDirtyRecordCount(this.store.getState());
  }
}

/** A device that has finished its first sync, with its request log cleared. */
export async function launchDevice(network, records = []) {
  const device = await new TestDevice(network).launch(records);
  await waitForSync();
  device.connection.requests = [];
  return device;
}

/** Two devices in one group, which holds `records`. */
export async function launchLinkedDevices(network, records = []) {
  const phone = await launchDevice(network, records);
  const tablet = await launchDevice(network);
  await tablet.joinGroupOf(phone);
  phone.connection.requests = [];
  tablet.connection.requests = [];
  return { phone, tablet };
}
