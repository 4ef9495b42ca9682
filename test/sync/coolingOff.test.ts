import { selectCoolingGroups } from '@/store/coolingSelectors';
import { buyEntry, skipEntry } from '@/store/coolingThunks';
import { selectItems } from '@/store/itemSelectors';
import { updateRecord } from '@/store/recordThunks';

import { buildCoolingEntry } from '../builders';
import { FakeNetwork } from './FakeNetwork';
import { launchLinkedDevices, waitForSync } from './TestDevice';

const entry = buildCoolingEntry({ decideAfter: '2027-01-10' });

let phone;
let tablet;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-10T12:00:00.000Z') });
  ({ phone, tablet } = await launchLinkedDevices(new FakeNetwork(), [entry]));
});
afterEach(() => jest.clearAllTimers());

async function setOnline(isOnline) {
  for (const device of [phone, tablet]) {
    device.connection.setOnline(isOnline);
    await waitForSync();
  }
  await waitForSync();
}

it('keeps Skipped when a second device launches later with the entry ready', async () => {
  await setOnline(false);
  phone.dispatch(skipEntry(entry));
  await waitForSync();
  await tablet.relaunch();
  expect(selectCoolingGroups(tablet.store.getState(), '2027-01-10').ready).toHaveLength(1);
  await setOnline(true);
  expect(tablet.getRecord(entry).state).toBe('skipped');
});

it('makes one item, with the edit, when both devices choose Bought offline', async () => {
  await setOnline(false);
  phone.dispatch(buyEntry(entry));
  const [item] = selectItems(phone.store.getState());
  phone.dispatch(updateRecord(item, { price: '299' }));
  await waitForSync();
  tablet.dispatch(buyEntry(entry));
  await setOnline(true);
  expect(selectItems(phone.store.getState())).toMatchObject([{ price: '299' }]);
  expect(selectItems(tablet.store.getState())).toMatchObject([{ price: '299' }]);
});
