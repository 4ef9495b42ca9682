import { expect, test } from './support/fixtures';
import { FIRST_ITEM_PATH } from './support/sampleData';
import { enterText, press } from './support/userActions';

const PLUS = { data: 'sample', entitlement: 'lifetime' };

test('dragging across the trend reads the date under the pointer', async ({ app, page }) => {
  await app.open(PLUS, `${FIRST_ITEM_PATH}/trend`);
  const chart = page.getByRole('slider');
  const { x, y, width, height } = await chart.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x, y + height / 2, { steps: 12 });
  await page.mouse.up();
  await expect(chart).toHaveAttribute('aria-valuetext', 'Jan 10, 2026 · 7 uses, $60.00 a use');
});

test('a vertical drag on the trend leaves the reading unchanged', async ({ app, page }) => {
  await app.open(PLUS, `${FIRST_ITEM_PATH}/trend`);
  const chart = page.getByRole('slider');
  const { x, y, width, height } = await chart.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + 20, y + height / 2 - 90, { steps: 12 });
  await page.mouse.up();
  await expect(chart).toHaveAttribute('aria-valuetext', 'Jan 10, 2027 · 56 uses, $7.50 a use');
});

test('three items are compared from a detail', async ({ app, page }) => {
  await app.open(PLUS, FIRST_ITEM_PATH);
  await press(page, 'Compare');
  await press(page, 'Compare Espresso machine');
  await press(page, 'Add an item to compare');
  await enterText(page, 'Search items', 'cam');
  await press(page, 'Compare Camera');
  await expect(page.getByRole('group', { name: /^Per use:/ })).toHaveAccessibleName(
    'Per use: Wool coat $7.50; Espresso machine $0.80, lowest; Camera $7.07',
  );
});

test('four items are logged in six taps and survive a reload', async ({ app, page }) => {
  await app.open({ data: 'sample' });
  await press(page, 'Log several');
  for (const name of ['Wool coat', 'Leather backpack', 'Road bike', 'Running shoes']) {
    await press(page, new RegExp(`^${name},`), 'checkbox');
  }
  await app.checkScreen();
  await press(page, 'Done');
  await expect(page.getByRole('button', { name: /^Wool coat.*57 uses/ })).toBeVisible();

  await app.open({ data: 'sample' }, '/log-several');
  await expect(page.getByText('Today: 5 items logged')).toBeVisible();
});

test('an item unused for 60 days is marked idle from Insights', async ({ app, page }) => {
  await app.open({ data: 'sample' });
  await app.open({ data: 'sample', date: '2027-03-10' }, '/insights');
  const markIdle = page.getByRole('button', { name: 'Mark idle: Wool coat' });
  await markIdle.click();
  await expect(page.getByText('Wool coat is now idle')).toBeVisible();
  await expect(markIdle).toBeHidden();
});
