import { selectItems, selectUsageRecords } from '@/store/itemSelectors';
import { addItem, changeItemStatus, logUsage } from '@/store/itemThunks';
import { preferencesChanged } from '@/store/preferencesSlice';
import { deleteRecord, restoreRecord, updateRecord } from '@/store/recordThunks';
import { changeSettings, setAllowance } from '@/store/settingsThunks';

import { FakeNetwork, createNetworkError, createTimeoutError } from './FakeNetwork';
import { TestDevice, waitForSync } from './TestDevice';

const DAY_MS = 86_400_000;
const MAX_LATENCY_MS = 300;
/** Longer than the longest backoff delay. */
const RECOVERY_MS = 70_000;

/** A linear congruential generator with values in [0, 1). */
export function createRandom(seed) {
  let state = Math.imul(seed, 2_654_435_761) >>> 0;
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  };
}

function sleep(durationMs) {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/**
 * Three devices that make random changes over a faulty network. Each starts in its own group and
 * joins the first device's group at a random moment. All randomness comes from `Math.random`.
 */
export class Simulation {
  network = new FakeNetwork();
  devices = [0, 1, 2].map((index) => new TestDevice(this.network, `Device ${index}`));
  /** The ids of all uses logged. */
  loggedUsageIds = new Set();
  /** The ids of uses that a kill caught before they were stored. Only these may be missing. */
  interruptedUsageIds = new Set();
  private hasFaults = true;

  private readonly operations = [
    [6, (device) => this.logUse(device)],
    [2, (device) => this.addItem(device)],
    [4, (device) => this.editItem(device)],
    [1, (device) => this.editUse(device)],
    [1, (device) => this.changeStatus(device)],
    [1, (device) => this.toggleDeletion(device)],
    [1, (device) => this.changeSettings(device)],
    [2, () => this.editItemWithTie()],
    [2, ({ connection }) => connection.setOnline(Math.random() < 0.6)],
    [1, ({ engine }) => engine.setIsForeground(Math.random() < 0.7)],
    [1, (device) => device.dispatch(preferencesChanged({ syncEnabled: Math.random() < 0.8 }))],
    [2, (device) => this.startLinking(device)],
    [1, (device) => this.killBetweenWrites(device)],
  ].flatMap(([weight, operation]) => Array(weight).fill(operation));

  async run(operationCount) {
    for (const [index, device] of this.devices.entries()) {
      device.clockOffsetMs = (index - 1) * DAY_MS;
      await this.launch(device);
      this.addItem(device);
    }
    for (let count = 0; count < operationCount; count += 1) {
      await this.pick(this.operations)(this.pick(this.devices));
      await waitForSync(Math.random() < 0.5 ? 0 : this.pickInteger(600));
    }
    await this.recover();
  }

  /** Ends all faults and links the devices that are still on their own. */
  private async recover() {
    this.hasFaults = false;
    for (const device of this.devices) {
      device.connection.setOnline(true);
      device.engine.setIsForeground(true);
      device.dispatch(preferencesChanged({ syncEnabled: true }));
    }
    await waitForSync(RECOVERY_MS);
    for (const device of this.devices) {
      if (this.findGroup(device) !== this.findGroup(this.devices[0])) this.startLinking(device);
      await waitForSync(RECOVERY_MS);
    }
  }

  private async launch(device) {
    device.connection.intercept = (request, forward) => this.transmit(device, request, forward);
    await device.launch();
  }

  private async transmit(device, request, forward) {
    const { connection } = device;
    const isFault = (probability) => this.hasFaults && Math.random() < probability;

    await sleep(this.pickInteger(MAX_LATENCY_MS));
    if (isFault(0.04)) throw createNetworkError();
    if (isFault(0.03)) return { status: 503, body: { detail: 'Unavailable' } };
    // The server may end a page early, which spreads a pull over several requests.
    if (request.path === '/sync/pull' && isFault(0.3)) request.query.limit = 3;
    const response = forward();
    // The duplicate arrives late, possibly after newer requests.
    if (request.path === '/sync/push' && isFault(0.15))
      setTimeout(forward, this.pickInteger(3_000));
    if (request.path === '/sync/push' && isFault(0.2)) this.editItem(device);

    await sleep(this.pickInteger(MAX_LATENCY_MS));
    if (isFault(0.06)) throw createTimeoutError();
    if (!connection.isOnline) throw createNetworkError();
    return response;
  }

  private findGroup({ token }) {
    return this.network.server.devices.find((device) => device.token === token)?.group;
  }

  /** Does not wait, so that the link overlaps with cycles, edits and kills. */
  private startLinking(device) {
    const { token } = this.devices[0];
    if (device === this.devices[0] || !token) return;
    const request = { method: 'POST', path: '/recovery-codes', token };
    this.code ??= this.network.server.handleRequest(request).body.code;
    device.engine.requestCycle();
    device.engine.joinGroup(this.code).catch((error) => {
      if (!error.isAxiosError) throw error;
    });
  }

  private async killBetweenWrites(device) {
    await device.flush();
    device.storage.stopAfterWrites(this.pickInteger(4));
    const usageRecord = this.logUse(device);
    if (usageRecord) this.interruptedUsageIds.add(usageRecord.id);
    device.engine.requestCycle();
    await waitForSync(this.pickInteger(1_500));
    device.kill();
    await this.launch(device);
  }

  private addItem(device) {
    const fields = { name: this.pickName(), price: '100', currency: 'USD' };
    device.dispatch(addItem({ ...fields, purchaseDate: '2026-01-01' }));
  }

  private logUse(device) {
    const item = this.pickItem(device);
    const usageRecord = item && device.dispatch(logUsage(item));
    if (usageRecord) this.loggedUsageIds.add(usageRecord.id);
    return usageRecord;
  }

  private editItem(device, item = this.pickItem(device)) {
    if (item) device.dispatch(updateRecord(item, { name: this.pickName() }));
  }

  /** Both clocks are behind the item's `updatedAt`, so the two edits get equal timestamps. */
  private editItemWithTie() {
    const [first, second] = this.devices;
    const now = new Date().toISOString();
    const item = selectItems(first.store.getState()).find(({ updatedAt }) => updatedAt > now);
    if (item) for (const device of [first, second]) this.editItem(device, item);
  }

  private editUse(device) {
    const item = this.pickItem(device);
    const usageRecord = item && this.pick(selectUsageRecords(device.store.getState(), item.id));
    if (usageRecord) device.dispatch(updateRecord(usageRecord, { note: this.pickName() }));
  }

  private changeStatus(device) {
    const item = this.pickItem(device);
    const change = { status: this.pick(['active', 'idle']), date: '2027-01-05', proceeds: null };
    if (item) device.dispatch(changeItemStatus(item, change));
  }

  private toggleDeletion(device) {
    const item = this.pick(Object.values(device.store.getState().records.item));
    if (item) device.dispatch(item.deleted ? restoreRecord(item) : deleteRecord(item));
  }

  private changeSettings(device) {
    const defaultCurrency = this.pick(['USD', 'EUR', 'JPY']);
    device.dispatch(changeSettings({ defaultCurrency }, { language: 'system', defaultCurrency }));
    device.dispatch(setAllowance(defaultCurrency, `${this.pickInteger(1_000)}`));
  }

  private pickItem(device) {
    return this.pick(selectItems(device.store.getState()));
  }

  private pickName() {
    return `Name ${this.pickInteger(1_000_000)}`;
  }

  private pickInteger(limit) {
    return Math.floor(Math.random() * limit);
  }

  private pick(values) {
    return values[this.pickInteger(values.length)];
  }
}
