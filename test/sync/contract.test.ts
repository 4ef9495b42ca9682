/**
 * The React Native environment resolves a build of axios that has no HTTP adapter.
 *
 * @jest-environment node
 */
import axios from 'axios';

import { createApiClient, registerDevice } from '@/api/apiClient';
import { getRefusedIndexes, getRetryAfterMs } from '@/api/apiErrors';
import { toWireRecord } from '@/sync/wireRecords';

import {
  buildAllowance,
  buildCoolingEntry,
  buildExtraCost,
  buildItem,
  buildSettings,
  buildStatusEvent,
  buildUsageRecord,
} from '../builders';
import { FakeNetwork } from './FakeNetwork';
import { startTestApi } from './startTestApi';

const EARLIER = '2027-01-01T10:00:00.000Z';
const LATER = '2027-01-01T10:00:00.001Z';

async function startFakeApi() {
  return { baseUrl: new FakeNetwork().createConnection().baseUrl, stop: async () => {} };
}

function startRealApi() {
  axios.defaults.adapter = 'http';
  return startTestApi();
}

function buildWireItem(overrides = {}) {
  return toWireRecord(buildItem(overrides));
}

function getStatus(request) {
  return request.then(
    () => 'success',
    (error) => error.response.status,
  );
}

describe.each([
  ['fake', startFakeApi],
  ['real', startRealApi],
])('the %s server', (_name, startApi) => {
  let server;
  let api;

  async function addDevice(linkCode = undefined, name = 'Phone') {
    const { id, token } = await registerDevice(server, { name, linkCode });
    return { id, ...createApiClient(server, token) };
  }

  async function addLinkedDevice(name = 'Tablet') {
    return addDevice((await api.createLinkCode()).code, name);
  }

  async function pullAll(client = api) {
    return (await client.pullRecords({ since: null })).records;
  }

  beforeAll(async () => {
    server = await startApi();
  });
  afterAll(() => server?.stop());
  beforeEach(async () => {
    api = await addDevice();
  });

  it('returns a record of every type exactly as it was pushed', async () => {
    const item = buildItem({ name: 'Καφές, "大" 👞', price: '118.590' });
    const children = [buildUsageRecord(item), buildStatusEvent(item), buildExtraCost(item)];
    const others = [buildCoolingEntry(), buildAllowance(), buildSettings()];
    const records = [item, ...children, ...others].map(toWireRecord);
    expect(await api.pushRecords(records)).toEqual({ acceptedCount: 7 });
    expect(await pullAll()).toEqual(records);
  });

  it.each([
    ['replaces a record with a newer version', EARLIER, LATER, 'Second'],
    ['ignores an older version', LATER, EARLIER, 'First'],
    ['keeps the first of two equally new versions', EARLIER, EARLIER, 'First'],
  ])('%s', async (_title, firstUpdatedAt, secondUpdatedAt, expectedName) => {
    const item = buildWireItem({ name: 'First', updatedAt: firstUpdatedAt });
    await api.pushRecords([item]);
    await api.pushRecords([{ ...item, name: 'Second', updatedAt: secondUpdatedAt }]);
    expect(await pullAll()).toMatchObject([{ name: expectedName }]);
  });

  it('keeps the newest of duplicates within a batch', async () => {
    const older = buildWireItem({ updatedAt: EARLIER });
    const newer = { ...older, updatedAt: LATER };
    expect(await api.pushRecords([older, newer, older])).toEqual({ acceptedCount: 1 });
    expect(await pullAll()).toEqual([newer]);
  });

  it('reports no change for a repeated push', async () => {
    const records = [buildWireItem()];
    await api.pushRecords(records);
    const { cursor } = await api.pullRecords({ since: null });
    expect(await api.pushRecords(records)).toEqual({ acceptedCount: 0 });
    expect(await api.pullRecords({ since: cursor })).toEqual({
      records: [],
      cursor,
      hasMore: false,
    });
  });

  it('returns a late push of an old edit to a device that has pulled since', async () => {
    await api.pushRecords([buildWireItem({ updatedAt: LATER })]);
    const { cursor } = await api.pullRecords({ since: null });
    const tombstone = buildWireItem({ updatedAt: '2020-01-01T00:00:00.000Z', deleted: true });
    await api.pushRecords([tombstone]);
    expect((await api.pullRecords({ since: cursor })).records).toEqual([tombstone]);
  });

  it('pages through one push without a gap or a repeat', async () => {
    const records = [buildWireItem(), buildWireItem(), buildWireItem()];
    await api.pushRecords(records);
    const first = await api.pullRecords({ since: null, limit: 2 });
    const second = await api.pullRecords({ since: first.cursor, limit: 2 });
    expect(first).toMatchObject({ records: records.slice(0, 2), hasMore: true });
    expect(second).toMatchObject({ records: records.slice(2), hasMore: false });
  });

  it('accepts a use before its item', async () => {
    const usageRecord = toWireRecord(buildUsageRecord(buildItem()));
    expect(await api.pushRecords([usageRecord])).toEqual({ acceptedCount: 1 });
  });

  it.each([
    ['an overlong name', { name: 'x'.repeat(81) }],
    ['a NUL', { notes: 'a\0b' }],
    ['a negative price', { price: '-5' }],
    ['a missing field', { currency: undefined }],
    ['an unknown field', { photoPath: 'photos/coat.jpg' }],
    ['an unknown type', { type: 'wish' }],
  ])('names the record with %s and stores none of the batch', async (_title, fields) => {
    const records = [buildWireItem(), { ...buildWireItem(), ...fields }];
    expect(await api.pushRecords(records).catch(getRefusedIndexes)).toEqual(new Set([1]));
    expect(await pullAll()).toEqual([]);
  });

  it('refuses a push of 1,001 records', async () => {
    const records = Array.from({ length: 1_001 }, () => buildWireItem());
    expect(await getStatus(api.pushRecords(records))).toBe(422);
  });

  it('answers an unknown token with 401', async () => {
    expect(await getStatus(createApiClient(server, 'unknown').pushRecords([]))).toBe(401);
  });

  it('hides records from another group', async () => {
    await api.pushRecords([buildWireItem()]);
    expect(await pullAll(await addDevice())).toEqual([]);
  });

  it('shares records with a device that types the link code in lower case with a hyphen', async () => {
    const item = buildWireItem();
    await api.pushRecords([item]);
    const { code } = await api.createLinkCode();
    const tablet = await addDevice(`${code.slice(0, 4)}-${code.slice(4)}`.toLowerCase());
    expect(await pullAll(tablet)).toEqual([item]);
  });

  it('accepts a link code once', async () => {
    const { code } = await api.createLinkCode();
    await addDevice(code);
    expect(await getStatus(addDevice(code))).toBe(404);
  });

  it('accepts a recovery code repeatedly', async () => {
    const { code } = await api.createRecoveryCode();
    await addDevice(code);
    expect(await getStatus(addDevice(code))).toBe('success');
  });

  it.each(['createLinkCode', 'createRecoveryCode'])('%s voids the earlier code', async (method) => {
    const { code } = await api[method]();
    await api[method]();
    expect(await getStatus(addDevice(code))).toBe(404);
  });

  it('lists the devices in the order that they joined', async () => {
    await addLinkedDevice('Tablet');
    expect(await api.listDevices()).toMatchObject([
      { name: 'Phone', isCurrent: true },
      { name: 'Tablet', isCurrent: false },
    ]);
  });

  it('revokes the token of a removed device', async () => {
    const tablet = await addLinkedDevice();
    await api.removeDevice(tablet.id);
    expect(await getStatus(pullAll(tablet))).toBe(401);
  });

  it('does not remove a device of another group', async () => {
    expect(await getStatus(api.removeDevice((await addDevice()).id))).toBe(404);
  });

  it('deletes the group with its last device', async () => {
    const { code } = await api.createRecoveryCode();
    await api.removeDevice(api.id);
    expect(await getStatus(addDevice(code))).toBe(404);
  });

  it('revokes every token of a deleted group', async () => {
    const tablet = await addLinkedDevice();
    await api.deleteSyncGroup();
    expect(await getStatus(pullAll(tablet))).toBe(401);
  });

  // Last, because it blocks further codes from this address.
  it('sends Retry-After once 10 codes were wrong', async () => {
    for (let attempt = 0; attempt < 10; attempt += 1) await getStatus(addDevice('ZZZZZZZZ'));
    expect(await addDevice('ZZZZZZZZ').catch(getRetryAfterMs)).toBeGreaterThan(0);
  });
});
