import { expect, test } from './support/fixtures';

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

function getField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

test('a price goes from the calculator through its wait to an item', async ({ app, page }) => {
  await app.open({ data: 'empty', date: '2027-01-10' }, '/settings');
  await getButton(page, 'Calculator').click();
  await getField(page, 'Price').fill('90');
  await expect(page.getByRole('group', { name: 'It would cost, $3.00, per use' })).toBeVisible();
  await app.checkScreen();

  await getButton(page, 'Add to cooling-off').click();
  await getField(page, 'Name').fill('Rain jacket');
  await getField(page, 'Days to wait').fill('1');
  await app.checkScreen();
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Rain jacket, $90, 1 day left')).toBeVisible();
  await app.checkScreen();

  await app.open({ data: 'empty', date: '2027-01-11' });
  await page.getByRole('tab', { name: 'Cooling off, 1 ready to decide' }).click();
  await expect(page.getByRole('heading', { name: 'Decide' })).toBeVisible();
  await getButton(page, 'Bought: Rain jacket').click();
  await expect(getField(page, 'Name')).toHaveValue('Rain jacket');
  await expect(getField(page, 'Price')).toHaveValue('90');

  await getButton(page, 'Save').click();
  await page.getByRole('tab', { name: 'Items' }).click();
  await expect(page.getByRole('button', { name: /^Rain jacket, \$90\.00 per day/ })).toBeVisible();
});

test('a ready entry is extended', async ({ app, page }) => {
  await app.open({ data: 'sample' }, '/cooling-off');
  await getButton(page, 'Extend: Wireless headphones').click();
  await page.getByRole('radio', { name: '14 days' }).click();
  await app.checkScreen();
  await getButton(page, 'Extend the wait').click();
  await expect(getButton(page, 'Wireless headphones, $349, 14 days left')).toBeVisible();
});

test('a skipped entry is put back', async ({ app, page }) => {
  await app.open({ data: 'sample' }, '/cooling-off');
  await getButton(page, 'Skipped: Wireless headphones').click();
  await getButton(page, 'Decided, 8').click();
  await getButton(page, 'Wireless headphones, $349, Skipped Jan 10, 2027').click();
  await getButton(page, 'Put back on the list').click();
  await expect(page.getByRole('heading', { name: 'Time to decide' })).toBeVisible();
});
