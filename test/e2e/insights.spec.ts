import { expect, test } from './support/fixtures';

const COAT_ID = '5a3b1e00-0000-4000-8000-000000000001';
const PLUS = { data: 'sample', entitlement: 'lifetime' };

test('dragging across the trend reads the date under the pointer', async ({ app, page }) => {
  await app.open(PLUS, `/items/${COAT_ID}/trend`);
  const chart = page.getByRole('slider');
  const { x, y, width, height } = await chart.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x, y + height / 2, { steps: 12 });
  await page.mouse.up();
  await expect(chart).toHaveAttribute('aria-valuetext', 'Jan 10, 2026 · 7 uses, $60.00 a use');
});

test('a vertical drag on the trend leaves the reading unchanged', async ({ app, page }) => {
  await app.open(PLUS, `/items/${COAT_ID}/trend`);
  const chart = page.getByRole('slider');
  const { x, y, width, height } = await chart.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + 20, y + height / 2 - 90, { steps: 12 });
  await page.mouse.up();
  await expect(chart).toHaveAttribute('aria-valuetext', 'Jan 10, 2027 · 56 uses, $7.50 a use');
});

test('three items are compared from a detail', async ({ app, page }) => {
  await app.open(PLUS, `/items/${COAT_ID}`);
  await page.getByRole('button', { name: 'Compare', exact: true }).click();
  await page.getByRole('button', { name: 'Compare Espresso machine' }).click();
  await page.getByRole('button', { name: 'Add an item to compare' }).click();
  await page.getByRole('textbox', { name: 'Search items' }).fill('cam');
  await page.getByRole('button', { name: 'Compare Camera' }).click();
  await expect(page.getByRole('group', { name: /^Per use:/ })).toHaveAccessibleName(
    'Per use: Wool coat $7.50; Espresso machine $0.80, lowest; Camera $7.07',
  );
});

test('four items are logged in six taps and survive a reload', async ({ app, page }) => {
  await app.open({ data: 'sample' });
  await page.getByRole('button', { name: 'Log several' }).click();
  for (const name of ['Wool coat', 'Leather backpack', 'Road bike', 'Running shoes']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await app.checkScreen();
  await page.getByRole('button', { name: 'Done' }).click();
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
