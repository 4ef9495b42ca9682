import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildItem, buildUsageRecord } from '../builders';
import { renderApp } from '../renderApp';
import { findStatus, renderSyncedApp } from '../sync/renderSyncedApp';
import { press } from '../userActions';

async function respondUnavailable() {
  return { status: 503, body: { detail: 'Unavailable' } };
}

/** Relaunches at `initialUrl` with a new token, so that every record is sent again. */
async function relaunchUnlinked(app, initialUrl = 'wellworn://settings/sync') {
  await app.services.tokenStorage.clear();
  await app.relaunch({ initialUrl });
}

it('says that sync is not set up when the build has no server address', async () => {
  await renderApp({ initialUrl: 'wellworn://settings/sync' });
  expect(await screen.findByText('Sync is not set up')).toBeOnTheScreen();
});

it('shows the time of the last sync', async () => {
  await renderSyncedApp();
  expect(screen.getByText(/^Last synced at 12:00\sPM\. No account needed\.$/)).toBeOnTheScreen();
});

it('shows the progress of a first sync', async () => {
  const item = buildItem();
  const uses = Array.from({ length: 1_199 }, () => buildUsageRecord(item));
  const { app, connection } = await renderSyncedApp({ records: [item, ...uses] });
  connection.intercept = async ({ body }, forward) =>
    body?.records?.length === 200 ? new Promise(() => {}) : forward();
  await relaunchUnlinked(app);
  expect(await screen.findByText('Records sent: 1,000 of 1,200')).toBeOnTheScreen();
});

describe('while pushes fail', () => {
  async function renderPausedApp(initialUrl = undefined) {
    const { app, connection } = await renderSyncedApp({ records: [buildItem(), buildItem()] });
    connection.intercept = async ({ path }, forward) =>
      path === '/sync/push' ? respondUnavailable() : forward();
    await relaunchUnlinked(app, initialUrl);
    return connection;
  }

  it('shows "Sync paused" with the queued count', async () => {
    await renderPausedApp();
    await findStatus('Sync paused');
    expect(screen.getByText('2 changes are waiting to be sent.')).toBeOnTheScreen();
  });

  it('shows the pause in Settings', async () => {
    await renderPausedApp('wellworn://settings');
    const name = 'Cloud sync, Sync paused, 2 changes waiting';
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  it('resumes on "Try again"', async () => {
    const connection = await renderPausedApp();
    const button = await screen.findByRole('button', { name: 'Try again' });
    connection.intercept = async (_request, forward) => forward();
    await userEvent.press(button);
    expect(await findStatus('Up to date')).toBeOnTheScreen();
  });
});

it('shows "Sync paused" when a cycle finishes after the device went offline', async () => {
  const { app, connection } = await renderSyncedApp();
  let releaseResponse;
  connection.interceptOnce('/sync/pull', async (_request, forward) => {
    await new Promise((resolve) => (releaseResponse = resolve));
    return forward();
  });
  await app.advanceDays(0);
  await app.setConnected(false);
  await act(async () => releaseResponse());
  expect(await findStatus('Sync paused')).toBeOnTheScreen();
});

it('counts a record that the server refuses', async () => {
  await renderSyncedApp({ records: [buildItem({ name: 'x'.repeat(81) })] });
  expect(screen.getByText(/didn’t accept 1 record\./)).toBeOnTheScreen();
});

it('turns sync off with the switch', async () => {
  await renderSyncedApp();
  await press(/^Sync this device/, 'switch');
  expect(await findStatus('Sync is off')).toBeOnTheScreen();
});

it('starts a new cloud copy after a 401', async () => {
  const { server } = await renderSyncedApp({ records: [buildItem({ name: 'Boots' })] });
  await act(async () => server.revokeDevices(server.devices));
  await findStatus('Re-link needed');
  await press('Start a new cloud copy');
  await findStatus('Up to date');
  expect(server.listRecords(server.devices[0].token)).toMatchObject([{ name: 'Boots' }]);
});

it('shares a recovery code', async () => {
  const { app } = await renderSyncedApp();
  await press(/^Recovery code/);
  await press('Create a recovery code');
  await press('Save the code');
  await waitFor(() =>
    expect(app.services.shareSheet.shareText).toHaveBeenCalledWith(
      'Wellworn recovery code: 7KQ4-0000-0000-0000-0000-0001',
    ),
  );
});

it('does not replace the recovery code when its sheet is only opened', async () => {
  const { connection } = await renderSyncedApp();
  await press(/^Recovery code/);
  await screen.findByText(/the only way back to your cloud copy/);
  expect(connection.listRoutes()).not.toContain('POST /recovery-codes');
});

describe('deleting the cloud data', () => {
  async function deleteCloudData() {
    const syncedApp = await renderSyncedApp({ records: [buildItem({ name: 'Boots' })] });
    await press('Delete cloud data');
    await press('Delete');
    await screen.findByText('Cloud data deleted. Sync is off.');
    return syncedApp;
  }

  it('removes the group from the server', async () => {
    const { server } = await deleteCloudData();

    expect(server.devices).toEqual([]);
  });

  it('keeps the local records', async () => {
    const { app } = await deleteCloudData();

    expect(await app.readRecords('item')).toMatchObject([{ name: 'Boots', deleted: false }]);
  });
});

it('says when the cloud data could not be deleted', async () => {
  const { connection } = await renderSyncedApp();
  connection.intercept = respondUnavailable;
  await press('Delete cloud data');
  await press('Delete');
  expect(await screen.findByText(/your cloud copy may still be there/)).toBeOnTheScreen();
});

it('warns that removing the only device deletes the cloud copy', async () => {
  await renderSyncedApp();
  await press('This device');
  expect(await screen.findByText(/cloud copy and its recovery code are deleted/)).toBeOnTheScreen();
});
