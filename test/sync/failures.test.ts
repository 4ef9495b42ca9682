import { logUsage } from '@/store/itemThunks';
import { updateRecord } from '@/store/recordThunks';
import { toWireRecord } from '@/sync/wireRecords';

import { buildItem, buildUsageRecord } from '../builders';
import { FakeNetwork, createNetworkError, createTimeoutError } from './FakeNetwork';
import { TestDevice, launchDevice, waitForSync } from './TestDevice';

let network;
let item;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-10T12:00:00.000Z') });
  jest.spyOn(Math, 'random').mockReturnValue(1);
  network = new FakeNetwork();
  item = buildItem();
});
afterEach(() => jest.clearAllTimers());

async function respondUnavailable() {
  return { status: 503, body: { detail: 'Unavailable' } };
}

/** A link that carries `maxRecordCount` records just within the timeout. */
function createSlowLink(maxRecordCount) {
  return async (request, forward) => {
    const recordCount = request.body?.records?.length ?? request.query?.limit ?? 0;
    await new Promise((resolve) => setTimeout(resolve, 9_000));
    if (recordCount > maxRecordCount) throw createTimeoutError();
    return forward();
  };
}

describe('an unreachable server', () => {
  it.each([
    ['a network error', () => Promise.reject(createNetworkError())],
    ['a timeout', () => Promise.reject(createTimeoutError())],
    ['a 503', respondUnavailable],
    ["a captive portal's page", async () => ({ status: 200, body: '<html>Sign in</html>' })],
  ])('pauses and keeps the change queued after %s', async (_title, intercept) => {
    const phone = await launchDevice(network, [item]);
    phone.connection.intercept = intercept;
    phone.dispatch(logUsage(item));
    await waitForSync();
    expect(phone.activity.failure).toBe('unreachable');
    expect(phone.dirtyCount).toBe(1);
  });

  it('doubles the delay between retries', async () => {
    const phone = await launchDevice(network);
    const startedAt = Date.now();
    const requestTimes = [];
    phone.connection.intercept = () => {
      requestTimes.push(Date.now() - startedAt);
      return respondUnavailable();
    };
    phone.engine.requestCycle();
    await waitForSync(10_000);
    expect(requestTimes).toEqual([0, 1_000, 3_000, 7_000]);
  });

  it('waits for Retry-After before registering again', async () => {
    const phone = new TestDevice(network);
    const headers = { 'retry-after': '300' };
    phone.connection.intercept = async () => ({ status: 429, body: {}, headers });
    await phone.launch();
    await waitForSync(299_000);
    expect(phone.connection.listRoutes()).toEqual(['POST /devices']);
  });

  it('stores a use once when the response to its push is lost', async () => {
    const phone = await launchDevice(network, [item]);
    phone.connection.interceptOnce('/sync/push', async (_request, forward) => {
      forward();
      throw createNetworkError();
    });
    phone.dispatch(logUsage(item));
    await waitForSync();
    expect(network.server.listRecords(phone.token)).toHaveLength(2);
    expect(phone.dirtyCount).toBe(0);
  });

  it('halves the push batch after each timeout', async () => {
    const phone = new TestDevice(network);
    phone.connection.intercept = createSlowLink(300);
    await phone.launch(Array.from({ length: 1_000 }, () => buildUsageRecord(item)));
    await waitForSync(120_000);
    const sizes = phone.connection.requests.flatMap(({ body }) => body?.records?.length ?? []);
    expect(sizes).toEqual([1_000, 500, 250, 250, 250, 250]);
  });

  it('halves the pull limit after each timeout', async () => {
    const phone = await launchDevice(network);
    phone.connection.intercept = createSlowLink(2_000);
    phone.engine.requestCycle();
    await waitForSync(60_000);
    const limits = phone.connection.requests.map(({ query }) => query.limit);
    expect(limits).toEqual([5_000, 2_500, 1_250]);
  });

  it('keeps the pages received before a pull failed', async () => {
    const phone = await launchDevice(network);
    for (let count = 0; count < 4; count += 1) {
      network.server.storeRecord(phone.token, toWireRecord(buildItem()));
    }
    phone.connection.intercept = async (request, forward) => {
      if (phone.connection.requests.length > 3) throw createNetworkError();
      request.query.limit = 1;
      return forward();
    };
    phone.engine.requestCycle();
    await waitForSync();
    expect(phone.records).toHaveLength(3);
  });

  it('restores the pull limit once requests are fast again', async () => {
    const phone = await launchDevice(network);
    phone.connection.interceptOnce('/sync/pull', () => Promise.reject(createTimeoutError()));
    phone.engine.requestCycle();
    await waitForSync();
    phone.engine.requestCycle();
    await waitForSync();
    const limits = phone.connection.requests.map(({ query }) => query.limit);
    expect(limits).toEqual([5_000, 2_500, 5_000]);
  });
});

describe('an unreadable token', () => {
  it('does not start a new group', async () => {
    const phone = await launchDevice(network);
    phone.tokenStorage.read = () => Promise.reject(new Error('The keychain is locked'));
    phone.engine.requestCycle();
    await waitForSync();
    expect(phone.connection.listRoutes()).toEqual([]);
  });
});

describe('a refused record', () => {
  let phone;
  let invalidItem;

  beforeEach(async () => {
    invalidItem = buildItem({ name: 'x'.repeat(81) });
    phone = await launchDevice(network, [invalidItem, item]);
  });

  it('does not hold back the others', () => {
    expect(network.server.listRecords(phone.token)).toMatchObject([{ id: item.id }]);
  });

  it('stays dirty and is counted', () => {
    expect(phone.getRecord(invalidItem).isDirty).toBe(true);
    expect(phone.activity).toMatchObject({ refusedCount: 1, failure: null });
  });

  it('is left out of later cycles', async () => {
    phone.engine.requestCycle();
    await waitForSync();
    expect(phone.connection.listRoutes()).toEqual(['GET /sync/pull']);
  });

  it('is tried again at the next launch', async () => {
    await phone.relaunch();
    expect(phone.connection.requests[0].body.records).toMatchObject([{ id: invalidItem.id }]);
  });

  it('is sent once it is corrected', async () => {
    phone.dispatch(updateRecord(invalidItem, { name: 'Boots' }));
    await waitForSync();
    expect(phone.dirtyCount).toBe(0);
    expect(phone.activity.refusedCount).toBe(0);
  });
});
