import { API_URL, expect, test } from './support/fixtures';
import { enterText, press } from './support/userActions';

async function linkDevices(app, secondApp) {
  await app.open({ api: API_URL }, '/settings/sync');
  await press(app.page, 'Link another device');
  const code = await app.page.getByText(/^[0-9A-Z]{4}-[0-9A-Z]{4}$/).innerText();
  await app.checkScreen();

  await secondApp.open({ api: API_URL });
  await press(secondApp.page, 'Link a device');
  await enterText(secondApp.page, 'Link code or recovery code', code);
  await secondApp.checkScreen();
  await press(secondApp.page, 'Link this device');

  await expect(app.page.getByText('Browser is linked')).toBeVisible();
  await press(app.page, 'Done');
}

test('acceptance check 10: an item added and edited offline appears on a second device', async ({
  app,
  page,
  secondApp,
}) => {
  await linkDevices(app, secondApp);
  await press(secondApp.page, 'Back');
  await app.open({ api: API_URL });

  app.allowConsoleError(/ERR_INTERNET_DISCONNECTED/);
  await page.context().setOffline(true);
  await press(page, 'Add an item');
  await enterText(page, /^Price/, '120');
  await enterText(page, 'Name', 'Boots');
  await press(page, 'Save');
  await press(page, /^Boots/);
  await press(page, /^Edit/);
  await enterText(page, 'Name', 'Hiking boots');
  await press(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Hiking boots' })).toBeVisible();
  await expect(secondApp.page.getByText('No items yet')).toBeVisible();

  await page.context().setOffline(false);

  await expect(secondApp.page.getByRole('button', { name: /^Hiking boots/ })).toBeVisible();
});

test('deleting the cloud data asks the other device to re-link', async ({
  app,
  page,
  secondApp,
}) => {
  await linkDevices(app, secondApp);
  secondApp.allowConsoleError(/401/);

  await press(page, 'Delete cloud data');
  await press(page, 'Delete');

  await expect(page.getByRole('heading', { name: 'Sync is off' })).toBeVisible();
  await expect(secondApp.page.getByRole('heading', { name: 'Re-link needed' })).toBeVisible();
});
