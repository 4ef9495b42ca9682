import { API_URL, expect, test } from './support/fixtures';

function tap(page, name) {
  return page.getByRole('button', { name }).click();
}

async function linkDevices(app, secondApp) {
  await app.open({ api: API_URL }, '/settings/sync');
  await tap(app.page, 'Link another device');
  const code = await app.page.getByText(/^[0-9A-Z]{4}-[0-9A-Z]{4}$/).innerText();
  await app.checkScreen();

  await secondApp.open({ api: API_URL });
  await tap(secondApp.page, 'Link a device');
  await secondApp.page.getByRole('textbox', { name: 'Link code or recovery code' }).fill(code);
  await secondApp.checkScreen();
  await tap(secondApp.page, 'Link this device');

  await expect(app.page.getByText('Browser is linked')).toBeVisible();
  await tap(app.page, 'Done');
}

test('acceptance check 10: an item added and edited offline appears on a second device', async ({
  app,
  page,
  secondApp,
}) => {
  await linkDevices(app, secondApp);
  await tap(secondApp.page, 'Back');
  await app.open({ api: API_URL });

  app.allowConsoleError(/ERR_INTERNET_DISCONNECTED/);
  await page.context().setOffline(true);
  await tap(page, 'Add an item');
  await page.getByRole('textbox', { name: /^Price/ }).fill('120');
  await page.getByRole('textbox', { name: 'Name' }).fill('Boots');
  await tap(page, 'Save');
  await tap(page, /^Boots/);
  await tap(page, /^Edit/);
  await page.getByRole('textbox', { name: 'Name' }).fill('Hiking boots');
  await tap(page, 'Save');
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

  await tap(page, 'Delete cloud data');
  await tap(page, /^Delete$/);

  await expect(page.getByRole('heading', { name: 'Sync is off' })).toBeVisible();
  await expect(secondApp.page.getByRole('heading', { name: 'Re-link needed' })).toBeVisible();
});
