import { logUsage } from '@/store/itemThunks';
import { PREFERENCES_KEY } from '@/store/persistence/storageFormat';
import { preferencesChanged } from '@/store/preferencesSlice';
import { updateRecord } from '@/store/recordThunks';
import { selectSettings } from '@/store/settingsSelectors';
import { changeSettings } from '@/store/settingsThunks';

import { buildItem, buildSettings } from '../builders';
import { FakeNetwork, createNetworkError } from './FakeNetwork';
import { launchDevice, launchLinkedDevices, waitForSync } from './TestDevice';

const DEVICE_DEFAULTS = { language: 'system', defaultCurrency: 'USD' };

let network;
let coat;
let boots;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-10T12:00:00.000Z') });
  network = new FakeNetwork();
  coat = buildItem({ name: 'Coat' });
  boots = buildItem({ name: 'Boots' });
});
afterEach(() => jest.clearAllTimers());

function listNames(records) {
  return records.map((record) => record.name).sort();
}

function getCurrency(device) {
  return selectSettings(device.store.getState())?.defaultCurrency;
}

async function revokeAllTokens() {
  network.server.revokeDevices(network.server.devices);
  await waitForSync();
}

describe('joining a group', () => {
  it('leaves both devices with the union of their records', async () => {
    const phone = await launchDevice(network, [coat]);
    const tablet = await launchDevice(network, [boots]);
    await tablet.joinGroupOf(phone);
    expect(listNames(phone.records)).toEqual(['Boots', 'Coat']);
    expect(listNames(tablet.records)).toEqual(['Boots', 'Coat']);
  });

  it("never overwrites the user's Settings with a new phone's defaults", async () => {
    const settings = buildSettings({ language: 'de-DE', defaultCurrency: 'EUR' });
    const { phone, tablet } = await launchLinkedDevices(network, [settings]);
    expect(phone.records).toEqual([settings]);
    expect(tablet.records).toEqual([settings]);
  });

  it("takes the group's Settings over newer ones of the joining device", async () => {
    const phone = await launchDevice(network, [buildSettings({ defaultCurrency: 'EUR' })]);
    const tablet = await launchDevice(network);
    tablet.dispatch(changeSettings({ defaultCurrency: 'JPY' }, DEVICE_DEFAULTS));
    await tablet.joinGroupOf(phone);
    expect([getCurrency(phone), getCurrency(tablet)]).toEqual(['EUR', 'EUR']);
  });

  it('brings its Settings to a group that has none', async () => {
    const phone = await launchDevice(network);
    const tablet = await launchDevice(network, [buildSettings({ defaultCurrency: 'JPY' })]);
    await tablet.joinGroupOf(phone);
    expect(getCurrency(phone)).toBe('JPY');
  });

  it('first fetches what only the former group has', async () => {
    const { phone, tablet } = await launchLinkedDevices(network, [coat]);
    const newPhone = await launchDevice(network);
    tablet.engine.setIsForeground(false);
    phone.dispatch(updateRecord(coat, { name: 'Parka' }));
    await waitForSync();
    await tablet.joinGroupOf(newPhone);
    expect(listNames(newPhone.records)).toEqual(['Parka']);
  });

  it('does not use the code while the former group is unreachable', async () => {
    const phone = await launchDevice(network);
    const tablet = await launchDevice(network);
    tablet.connection.interceptOnce('/sync/pull', () => Promise.reject(createNetworkError()));
    await expect(tablet.joinGroupOf(phone)).rejects.toThrow('Network Error');
    expect(tablet.connection.listRoutes()).not.toContain('POST /devices');
  });

  it('leaves the former group only after a full cycle, even across a relaunch', async () => {
    const phone = await launchDevice(network);
    const tablet = await launchDevice(network, [boots]);
    tablet.connection.intercept = async ({ path }, forward) => {
      if (path === '/sync/push') throw createNetworkError();
      return forward();
    };
    await tablet.joinGroupOf(phone);
    expect(network.server.devices).toHaveLength(3);
    await tablet.relaunch();
    expect(network.server.devices).toHaveLength(2);
  });

  it('keeps the current group after a wrong code', async () => {
    const phone = await launchDevice(network, [coat]);
    const { token } = phone;
    await expect(phone.engine.joinGroup('ZZZZZZZZ')).rejects.toThrow('Status 404');
    expect(phone.token).toBe(token);
  });

  it('turns sync on', async () => {
    const phone = await launchDevice(network, [coat]);
    const tablet = await launchDevice(network);
    tablet.dispatch(preferencesChanged({ syncEnabled: false }));
    await tablet.joinGroupOf(phone);
    expect(listNames(tablet.records)).toEqual(['Coat']);
  });
});

describe('a phone restored from a backup without its token', () => {
  it('sends every record to a new group', async () => {
    const phone = await launchDevice(network, [coat]);
    await phone.tokenStorage.clear();
    await phone.relaunch();
    expect(listNames(network.server.listRecords(phone.token))).toEqual(['Coat']);
  });
});

describe('a revoked token', () => {
  it('asks for a re-link', async () => {
    const phone = await launchDevice(network);
    await revokeAllTokens();
    expect(phone.activity.failure).toBe('unauthorized');
  });

  it('keeps the local records', async () => {
    const phone = await launchDevice(network, [coat]);
    await revokeAllTokens();
    expect(phone.records).toEqual([coat]);
  });

  it('is not retried', async () => {
    const phone = await launchDevice(network);
    await revokeAllTokens();
    await waitForSync(300_000);
    expect(phone.connection.listRoutes()).toEqual(['GET /sync/pull']);
  });

  it('can be replaced by a new group', async () => {
    const phone = await launchDevice(network, [coat]);
    await revokeAllTokens();
    await phone.engine.startGroup();
    await waitForSync();
    expect(listNames(network.server.listRecords(phone.token))).toEqual(['Coat']);
  });

  it('does not block a re-link', async () => {
    const tablet = await launchDevice(network, [boots]);
    await revokeAllTokens();
    const phone = await launchDevice(network);
    await tablet.joinGroupOf(phone);
    expect(listNames(phone.records)).toEqual(['Boots']);
    expect(tablet.activity.failure).toBeNull();
  });
});

describe('deleting the cloud data', () => {
  it('stores syncEnabled = false before the request', async () => {
    const phone = await launchDevice(network);
    let storedPreferences;
    phone.connection.interceptOnce('/sync-group', async (_request, forward) => {
      storedPreferences = JSON.parse(phone.storage.values.get(PREFERENCES_KEY));
      return forward();
    });
    await phone.engine.deleteGroup();
    expect(storedPreferences.syncEnabled).toBe(false);
  });

  it('keeps the local records', async () => {
    const phone = await launchDevice(network, [coat]);
    await phone.engine.deleteGroup();
    await phone.relaunch();
    expect(phone.getRecord(coat)).toEqual(coat);
  });

  it('uploads nothing afterwards', async () => {
    const phone = await launchDevice(network, [coat]);
    await phone.engine.deleteGroup();
    await phone.relaunch();
    phone.dispatch(logUsage(coat));
    await waitForSync();
    expect(network.server.devices).toEqual([]);
  });

  it('treats a 401 as success', async () => {
    const phone = await launchDevice(network);
    await revokeAllTokens();
    await phone.engine.deleteGroup();
    expect(phone.tokenStorage.value).toBeNull();
  });

  it('keeps the token for another try when the request fails', async () => {
    const phone = await launchDevice(network);
    phone.connection.setOnline(false);
    await expect(phone.engine.deleteGroup()).rejects.toThrow('Network Error');
    phone.connection.setOnline(true);
    await phone.engine.deleteGroup();
    expect(network.server.devices).toEqual([]);
  });

  it('uploads everything to a new group when sync is turned on again', async () => {
    const phone = await launchDevice(network, [coat]);
    await phone.engine.deleteGroup();
    phone.dispatch(preferencesChanged({ syncEnabled: true }));
    await waitForSync();
    expect(listNames(network.server.listRecords(phone.token))).toEqual(['Coat']);
  });
});

describe('leaving a group', () => {
  it('keeps the cloud copy for the other device', async () => {
    const { phone, tablet } = await launchLinkedDevices(network, [coat]);
    await tablet.engine.leaveGroup();
    await waitForSync();
    expect(network.server.devices).toMatchObject([{ token: phone.token }]);
    expect(listNames(network.server.listRecords(phone.token))).toEqual(['Coat']);
  });
});
