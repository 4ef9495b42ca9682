import { expect, test } from './support/fixtures';
import { press } from './support/userActions';

test('a backup from one device restores the same figures on an empty one', async ({
  app,
  page,
  secondApp,
}) => {
  await app.open({ data: 'sample' });
  const coatRow = page.getByRole('button', { name: /^Wool coat/ });
  const coatLabel = await coatRow.getAttribute('aria-label');

  await app.open({ data: 'sample' }, '/settings/backup');
  const file = await app.captureShare(page.getByRole('button', { name: 'Save a backup' }));
  expect(file.name).toBe('wellworn-backup-2027-01-10.json');
  await expect(page.getByRole('heading', { name: 'Last backup, Today' })).toBeVisible();

  const secondPage = secondApp.page;
  await secondApp.open({ data: 'empty' });
  await secondApp.chooseFile(secondPage.getByRole('button', { name: /^Restore/ }), {
    name: file.name,
    mimeType: 'application/json',
    buffer: file.content,
  });
  await expect(secondPage.getByText('What will change')).toBeVisible();
  await secondApp.checkScreen();
  await press(secondPage, 'Restore');
  await press(secondPage, 'See your items');

  await secondApp.reload();
  await expect(secondPage.getByRole('button', { name: coatLabel, exact: true })).toBeVisible();
});
