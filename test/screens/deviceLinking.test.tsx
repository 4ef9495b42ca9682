import { screen } from '@testing-library/react-native';

import { toWireRecord } from '@/sync/wireRecords';

import { buildItem } from '../builders';
import { renderSyncedApp } from '../sync/renderSyncedApp';
import { enterText, press } from '../userActions';

const FIRST_CODE = '7KQ40001';

afterEach(() => jest.restoreAllMocks());

async function submitCode(code) {
  await enterText('Link code or recovery code', code);
  await press('Link this device');
}

async function linkTablet(addDevice) {
  await press('Link another device');
  await screen.findByLabelText('Code: 7 K Q 4 0 0 0 1');
  await addDevice('iPad Air', FIRST_CODE);
  await screen.findByText('iPad Air is linked');
  await press('Done');
}

describe('showing a code', () => {
  it('counts down from 10 minutes', async () => {
    await renderSyncedApp();
    await press('Link another device');
    expect(await screen.findByText('7KQ4-0001')).toBeOnTheScreen();
    expect(await screen.findByText(/^Works once, for the next 9:5\d$/)).toBeOnTheScreen();
  });

  it('offers a new code once it has expired', async () => {
    await renderSyncedApp();
    await press('Link another device');
    await screen.findByText('7KQ4-0001');
    const getTime = Date.now.bind(Date);
    jest.spyOn(Date, 'now').mockImplementation(() => getTime() + 600_000);
    await press('Get a new code');
    expect(await screen.findByText('7KQ4-0002')).toBeOnTheScreen();
  });

  it('says when the server cannot be reached', async () => {
    const { connection } = await renderSyncedApp();
    connection.interceptOnce('/link-codes', async () => ({ status: 503, body: {} }));
    await press('Link another device');
    expect(await screen.findByText(/server can’t be reached/)).toBeOnTheScreen();
  });

  it('lists the device that used it', async () => {
    const { addDevice } = await renderSyncedApp();
    await linkTablet(addDevice);
    expect(await screen.findByRole('button', { name: /^iPad Air/ })).toBeOnTheScreen();
  });
});

it('removes another device', async () => {
  const { addDevice, server } = await renderSyncedApp();
  await linkTablet(addDevice);
  await press(/^iPad Air/);
  await press('Remove device');
  await screen.findByText('Removed iPad Air');
  expect(server.devices).toMatchObject([{ name: 'Test phone' }]);
});

describe('entering a code', () => {
  it('fills the empty Items screen with the records of the other device', async () => {
    const { addDevice } = await renderSyncedApp({ initialUrl: undefined });
    const oldPhone = await addDevice('Old phone');
    await oldPhone.pushRecords([toWireRecord(buildItem({ name: 'Wool coat' }))]);
    await oldPhone.createLinkCode();
    await press('Link a device');
    await submitCode('7kq4-0001');
    await screen.findByText('This device is linked');
    await press('Back');
    expect(await screen.findByText('Wool coat')).toBeOnTheScreen();
  });

  it('names the expected length of a short code', async () => {
    await renderSyncedApp();
    await press('Enter a code');
    await submitCode('7KQ4');
    expect(await screen.findByText(/^A link code has 8 letters and digits/)).toBeOnTheScreen();
  });

  it('explains a wrong or expired code and keeps the text', async () => {
    await renderSyncedApp();
    await press('Enter a code');
    await submitCode('ZZZZ-ZZZZ');
    expect(await screen.findByText(/wrong, already used or expired/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('ZZZZ-ZZZZ')).toBeOnTheScreen();
  });

  it('says how long to wait after too many tries', async () => {
    const { addDevice } = await renderSyncedApp();
    await Promise.allSettled(Array.from({ length: 10 }, () => addDevice('Phone', 'ZZZZZZZZ')));
    await press('Enter a code');
    await submitCode('ZZZZ-ZZZZ');
    expect(await screen.findByText(/^Too many tries\. Wait 9 minutes/)).toBeOnTheScreen();
  });

  it('asks before leaving another device behind', async () => {
    const { addDevice } = await renderSyncedApp();
    await linkTablet(addDevice);
    const { code } = await (await addDevice('Other phone')).createLinkCode();
    await press('Enter a code');
    await submitCode(code);
    await screen.findByText(/already syncs with 1 other device\./);
    await press('Link anyway');
    expect(await screen.findByRole('button', { name: /^Other phone/ })).toBeOnTheScreen();
  });
});
