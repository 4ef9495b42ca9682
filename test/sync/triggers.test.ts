import { logUsage } from '@/store/itemThunks';
import { preferencesChanged } from '@/store/preferencesSlice';
import { updateRecord } from '@/store/recordThunks';

import { buildItem, buildUsageRecord } from '../builders';
import { FakeNetwork } from './FakeNetwork';
import { TestDevice, launchDevice, launchLinkedDevices, waitForSync } from './TestDevice';

let network;
let item;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-10T12:00:00.000Z') });
  network = new FakeNetwork();
  item = buildItem();
});
afterEach(() => jest.clearAllTimers());

describe('triggers', () => {
  it("pulls another device's change on the socket's message", async () => {
    const { phone, tablet } = await launchLinkedDevices(network, [item]);
    phone.dispatch(updateRecord(item, { name: 'Parka' }));
    await waitForSync();
    expect(tablet.getRecord(item).name).toBe('Parka');
  });

  it('closes the socket in the background', async () => {
    const phone = await launchDevice(network);
    phone.engine.setIsForeground(false);
    expect(phone.connection.sockets.size).toBe(0);
  });

  it('pushes a pending write at once on entering the background', async () => {
    const phone = await launchDevice(network, [item]);
    phone.dispatch(logUsage(item));
    phone.engine.setIsForeground(false);
    await waitForSync(10);
    expect(phone.dirtyCount).toBe(0);
  });

  it('catches up on returning to the foreground', async () => {
    const { phone, tablet } = await launchLinkedDevices(network, [item]);
    tablet.engine.setIsForeground(false);
    phone.dispatch(updateRecord(item, { name: 'Parka' }));
    await waitForSync();
    tablet.engine.setIsForeground(true);
    await waitForSync();
    expect(tablet.getRecord(item).name).toBe('Parka');
  });

  it('reopens a socket that the server closed', async () => {
    const phone = await launchDevice(network);
    for (const socket of phone.connection.sockets) socket.closeFromServer(1012);
    await waitForSync();
    expect(phone.connection.sockets.size).toBe(1);
  });

  it('cuts a backoff delay short on a trigger', async () => {
    const phone = await launchDevice(network, [item]);
    phone.connection.intercept = async () => ({ status: 503, body: {} });
    phone.dispatch(logUsage(item));
    await waitForSync(20_000);
    phone.connection.intercept = async (_request, forward) => forward();
    phone.engine.requestCycle();
    await waitForSync(10);
    expect(phone.dirtyCount).toBe(0);
  });

  it('uses neither requests nor the socket while sync is off', async () => {
    const phone = await launchDevice(network, [item]);
    phone.dispatch(preferencesChanged({ syncEnabled: false }));
    phone.dispatch(logUsage(item));
    await waitForSync();
    expect(phone.connection.listRoutes()).toEqual([]);
    expect(phone.connection.sockets.size).toBe(0);
  });

  it('sends no further batch after sync is turned off', async () => {
    const phone = new TestDevice(network);
    phone.connection.interceptOnce('/sync/push', async (_request, forward) => {
      phone.dispatch(preferencesChanged({ syncEnabled: false }));
      return forward();
    });
    await phone.launch(Array.from({ length: 1_001 }, () => buildUsageRecord(item)));
    await waitForSync();
    expect(phone.connection.listRoutes()).toEqual(['POST /devices', 'POST /sync/push']);
  });

  it('sends the queued changes when sync is turned on', async () => {
    const phone = await launchDevice(network, [item]);
    phone.dispatch(preferencesChanged({ syncEnabled: false }));
    phone.dispatch(logUsage(item));
    await waitForSync();
    phone.dispatch(preferencesChanged({ syncEnabled: true }));
    await waitForSync();
    expect(phone.dirtyCount).toBe(0);
  });
});
