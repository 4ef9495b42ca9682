import { join } from 'node:path';

import { expect, test } from './support/fixtures';
import { getButton, press } from './support/userActions';

const WARDROBE_PATH = join(__dirname, '../fixtures/csv/wardrobe.csv');
const UNTIDY_PATH = join(__dirname, '../fixtures/csv/untidy.csv');

async function pickCsv(app, file) {
  await app.open({}, '/settings/import');
  await app.chooseFile(getButton(app.page, 'Choose a CSV file'), file);
}

test('a wardrobe spreadsheet shows its costs per wear, and is skipped the second time', async ({
  app,
  page,
}) => {
  await pickCsv(app, WARDROBE_PATH);
  await app.checkScreen();
  await press(page, 'Import 6 items');
  await press(page, 'See my items');
  await expect(page.getByRole('button', { name: /^Hiking boots, \$2.16 per use/ })).toBeVisible();

  await pickCsv(app, WARDROBE_PATH);
  await expect(page.getByText('6 rows are already in Wellworn')).toBeVisible();
  await expect(getButton(page, 'Nothing to import')).toBeDisabled();
});

test('an untidy spreadsheet imports once its questions are answered, and can be undone', async ({
  app,
  page,
}) => {
  await pickCsv(app, UNTIDY_PATH);
  await expect(getButton(page, 'Answer 3 questions to continue')).toBeDisabled();
  await app.checkScreen();
  await press(page, 'Day first: Apr 3, 2024', 'radio');
  await press(page, 'Free or a gift', 'radio');
  await press(page, '2 years', 'radio');
  await press(page, 'Import 4 items');
  await expect(
    page.getByLabel(/^Espresso machine, €0.83 per use, €649, Apr 3, 2024/),
  ).toBeVisible();
  await app.checkScreen();

  await press(page, 'Undo import');
  await app.waitForIdle();
  await app.open();
  await expect(page.getByText('No items yet')).toBeVisible();
});

test('an export imports on another device with the same figures', async ({ app, secondApp }) => {
  const getExportButton = (device) => getButton(device.page, 'Export CSV');
  // The columns from Name to Goal. The later ones describe the device's own history.
  const readFigures = ({ content }) =>
    content
      .toString()
      .split('\r\n')
      .map((line) => line.split(',').slice(0, 16).join());
  await app.open({ data: 'sample', entitlement: 'lifetime' }, '/settings/export');
  const exported = await app.captureShare(getExportButton(app));

  await pickCsv(secondApp, { name: exported.name, mimeType: 'text/csv', buffer: exported.content });
  await press(secondApp.page, /^Import \d+ items$/);
  await press(secondApp.page, 'See my items');
  await secondApp.waitForIdle();
  await secondApp.open({ entitlement: 'lifetime' }, '/settings/export');

  expect(readFigures(await secondApp.captureShare(getExportButton(secondApp)))).toEqual(
    readFigures(exported),
  );
});

test('a preview of 20,000 rows renders only the visible ones', async ({ app, page }) => {
  const lines = Array.from({ length: 20_000 }, (_, index) => `Part ${index},5,2024-01-31`);
  const buffer = Buffer.from(['Name,Price,Date', ...lines].join('\n'));
  await pickCsv(app, { name: 'parts.csv', mimeType: 'text/csv', buffer });

  await expect(getButton(page, 'Import 20,000 items')).toBeEnabled();
  expect(await page.getByLabel(/^Part \d+/).count()).toBeLessThan(50);
});
