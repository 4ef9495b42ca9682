import { logUsage } from '@/store/itemThunks';
import { deleteRecord, updateRecord } from '@/store/recordThunks';
import { selectUsageRecords } from '@/store/itemSelectors';
import { toWireRecord } from '@/sync/wireRecords';

import { buildItem, buildUsageRecord } from '../builders';
import { FakeNetwork } from './FakeNetwork';
import { TestDevice, launchDevice, launchLinkedDevices, waitForSync } from './TestDevice';

const DAY_MS = 86_400_000;

let network;
let item;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-10T12:00:00.000Z') });
  network = new FakeNetwork();
  item = buildItem({ name: 'Wool coat' });
});
afterEach(() => jest.clearAllTimers());

function buildUses(count, overrides = {}) {
  return Array.from({ length: count }, () => buildUsageRecord(item, overrides));
}

function listPushSizes(device) {
  const pushes = device.connection.requests.filter(({ path }) => path === '/sync/push');
  return pushes.map(({ body }) => body.records.length);
}

describe('request counts', () => {
  it('spends 2 requests on one change', async () => {
    const phone = await launchDevice(network, [item]);
    phone.dispatch(logUsage(item));
    await waitForSync(60_000);
    expect(phone.connection.listRoutes()).toEqual(['POST /sync/push', 'GET /sync/pull']);
  });

  it('spends 2 requests on 1,000 changes queued offline', async () => {
    const phone = await launchDevice(network, [item]);
    phone.connection.setOnline(false);
    for (let count = 0; count < 1_000; count += 1) phone.dispatch(logUsage(item));
    await waitForSync();
    phone.connection.requests = [];
    phone.connection.intercept = async (_request, forward) => {
      await new Promise((resolve) => setTimeout(resolve, 50));
      return forward();
    };
    phone.connection.setOnline(true);
    await waitForSync(60_000);
    expect(phone.connection.listRoutes()).toEqual(['POST /sync/push', 'GET /sync/pull']);
    expect(phone.dirtyCount).toBe(0);
  });

  it('spends 2 requests on a launch with nothing new', async () => {
    const phone = await launchDevice(network, [item]);
    await phone.relaunch();
    await waitForSync(60_000);
    expect(phone.connection.listRoutes()).toEqual(['GET /sync/pull', 'GET /sync/pull']);
  });

  it('spends no request on a photo', async () => {
    const phone = await launchDevice(network, [item]);
    phone.dispatch(updateRecord(item, { photoPath: 'photos/coat.jpg' }));
    await waitForSync();
    expect(phone.connection.listRoutes()).toEqual([]);
  });
});

describe('push', () => {
  it('sends at most 1,000 records in a batch', async () => {
    const phone = await new TestDevice(network).launch(buildUses(2_300));
    await waitForSync();
    expect(listPushSizes(phone)).toEqual([1_000, 1_000, 300]);
  });

  it('sends at most 1 MB in a batch', async () => {
    const phone = await new TestDevice(network).launch(
      buildUses(1_000, { note: '大'.repeat(500) }),
    );
    await waitForSync();
    const bodies = phone.connection.requests.flatMap(({ body }) => (body?.records ? [body] : []));
    const byteCounts = bodies.map((body) => Buffer.byteLength(JSON.stringify(body)));
    expect(byteCounts).toHaveLength(2);
    expect(Math.max(...byteCounts)).toBeLessThanOrEqual(1_000_000);
  });

  it('sends an edit that was made while its record was in flight', async () => {
    const phone = await launchDevice(network, [item]);
    phone.connection.interceptOnce('/sync/push', async (_request, forward) => {
      phone.dispatch(updateRecord(item, { name: 'Second' }));
      return forward();
    });
    phone.dispatch(updateRecord(item, { name: 'First' }));
    await waitForSync();
    expect(network.server.listRecords(phone.token)).toMatchObject([{ name: 'Second' }]);
  });

  it('reports the progress of a first sync', async () => {
    const phone = await new TestDevice(network).launch(buildUses(1_500));
    const progressValues = new Set();
    phone.engine.session.activity.subscribe(() => progressValues.add(phone.activity.progress));
    await waitForSync();
    expect([...progressValues].filter(Boolean)).toEqual([
      { direction: 'push', recordCount: 1_000, totalCount: 1_500 },
      { direction: 'push', recordCount: 1_500, totalCount: 1_500 },
    ]);
  });
});

describe('pull', () => {
  it('follows hasMore to the last page', async () => {
    const { tablet } = await launchLinkedDevices(network, buildUses(5_001));
    expect(tablet.records).toHaveLength(5_001);
  });

  it('neither dispatches nor writes when nothing is new', async () => {
    const phone = await launchDevice(network, [item]);
    const listener = jest.fn();
    phone.store.subscribe(listener);
    phone.storage.writtenKeys.length = 0;
    phone.engine.requestCycle();
    await waitForSync();
    expect(phone.connection.listRoutes()).toEqual(['GET /sync/pull']);
    expect(listener).not.toHaveBeenCalled();
    expect(phone.storage.writtenKeys).toEqual([]);
  });

  it("leaves the records untouched by the echo of the device's own push", async () => {
    const phone = await launchDevice(network, [item]);
    let recordsBeforePull;
    phone.connection.interceptOnce('/sync/pull', async (_request, forward) => {
      recordsBeforePull = phone.store.getState().records;
      return forward();
    });
    phone.dispatch(updateRecord(item, { name: 'Parka', photoPath: 'photos/coat.jpg' }));
    await waitForSync();
    expect(phone.store.getState().records).toBe(recordsBeforePull);
  });

  it("keeps each device's own photoPath", async () => {
    const { phone, tablet } = await launchLinkedDevices(network, [{ ...item, photoPath: 'a.jpg' }]);
    tablet.dispatch(updateRecord(item, { name: 'Parka' }));
    await waitForSync();
    expect(phone.getRecord(item)).toMatchObject({ name: 'Parka', photoPath: 'a.jpg' });
    expect(tablet.getRecord(item).photoPath).toBeNull();
  });

  it('sends an unknown field back with the next edit', async () => {
    const phone = await launchDevice(network);
    network.server.storeRecord(phone.token, { ...toWireRecord(item), brand: 'Acme' });
    await phone.relaunch();
    phone.dispatch(updateRecord(item, { name: 'Parka' }));
    await waitForSync();
    const push = phone.connection.requests.find(({ path }) => path === '/sync/push');
    expect(push.body.records).toMatchObject([{ name: 'Parka', brand: 'Acme' }]);
  });

  it('skips a record of an unknown type', async () => {
    const phone = await launchDevice(network);
    network.server.storeRecord(phone.token, { ...toWireRecord(buildItem()), type: 'wish' });
    network.server.storeRecord(phone.token, toWireRecord(item));
    await phone.relaunch();
    expect(phone.records).toEqual([item]);
  });
});

describe('conflicts', () => {
  async function runOffline(devices, makeChanges) {
    for (const device of devices) device.connection.setOnline(false);
    await makeChanges();
    for (const device of devices) {
      device.connection.setOnline(true);
      await waitForSync();
    }
  }

  it('converges on the first version pushed when updatedAt is equal', async () => {
    const { phone, tablet } = await launchLinkedDevices(network, [item]);
    await runOffline([phone, tablet], () => {
      phone.dispatch(updateRecord(item, { name: 'From phone' }));
      tablet.dispatch(updateRecord(item, { name: 'From tablet' }));
    });
    expect(phone.getRecord(item).name).toBe('From phone');
    expect(tablet.getRecord(item).name).toBe('From phone');
  });

  it('lets an edit beat its base version from a clock that is a day ahead', async () => {
    const { phone, tablet } = await launchLinkedDevices(network, [item]);
    phone.clockOffsetMs = DAY_MS;
    phone.dispatch(updateRecord(item, { name: 'From phone' }));
    await waitForSync();
    tablet.dispatch(updateRecord(item, { name: 'From tablet' }));
    await waitForSync();
    expect(phone.getRecord(item).name).toBe('From tablet');
  });

  it('keeps an edit made during a pull of an older version', async () => {
    const { phone, tablet } = await launchLinkedDevices(network, [item]);
    phone.connection.interceptOnce('/sync/pull', async (_request, forward) => {
      phone.dispatch(updateRecord(item, { name: 'From phone' }));
      return forward();
    });
    tablet.dispatch(updateRecord(item, { name: 'From tablet' }));
    await waitForSync();
    expect(tablet.getRecord(item).name).toBe('From phone');
  });

  it('brings a deleted item back with its uses when a later edit wins', async () => {
    const { phone, tablet } = await launchLinkedDevices(network, [item, ...buildUses(3)]);
    await runOffline([phone, tablet], async () => {
      phone.dispatch(deleteRecord(item));
      await waitForSync();
      tablet.dispatch(updateRecord(item, { name: 'Parka' }));
    });
    expect(phone.getRecord(item).deleted).toBe(false);
    expect(selectUsageRecords(phone.store.getState(), item.id)).toHaveLength(3);
  });
});
