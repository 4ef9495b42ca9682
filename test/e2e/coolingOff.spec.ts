import { expect, test } from './support/fixtures';
import { enterText, getButton, getTextField, press } from './support/userActions';

test('a price goes from the calculator through its wait to an item', async ({ app, page }) => {
  await app.open({ data: 'empty', date: '2027-01-10' }, '/settings');
  await press(page, 'Calculator');
  await enterText(page, 'Price', '90');
  await expect(page.getByRole('group', { name: 'It would cost, $3.00, per use' })).toBeVisible();
  await app.checkScreen();

  await press(page, 'Add to cooling-off');
  await enterText(page, 'Name', 'Rain jacket');
  await enterText(page, 'Days to wait', '1');
  await app.checkScreen();
  await press(page, 'Save');
  await expect(getButton(page, 'Rain jacket, $90, 1 day left')).toBeVisible();
  await app.checkScreen();

  await app.open({ data: 'empty', date: '2027-01-11' });
  await press(page, 'Cooling off, 1 ready to decide', 'tab');
  await expect(page.getByRole('heading', { name: 'Decide' })).toBeVisible();
  await press(page, 'Bought: Rain jacket');
  await expect(getTextField(page, 'Name')).toHaveValue('Rain jacket');
  await expect(getTextField(page, 'Price')).toHaveValue('90');

  await press(page, 'Save');
  await press(page, 'Items', 'tab');
  await expect(page.getByRole('button', { name: /^Rain jacket, \$90\.00 per day/ })).toBeVisible();
});

test('a ready entry is extended', async ({ app, page }) => {
  await app.open({ data: 'sample' }, '/cooling-off');
  await press(page, 'Extend: Wireless headphones');
  await press(page, '14 days', 'radio');
  await app.checkScreen();
  await press(page, 'Extend the wait');
  await expect(getButton(page, 'Wireless headphones, $349, 14 days left')).toBeVisible();
});

test('a skipped entry is put back', async ({ app, page }) => {
  await app.open({ data: 'sample' }, '/cooling-off');
  await press(page, 'Skipped: Wireless headphones');
  await press(page, 'Decided, 8');
  await press(page, 'Wireless headphones, $349, Skipped Jan 10, 2027');
  await press(page, 'Put back on the list');
  await expect(page.getByRole('heading', { name: 'Time to decide' })).toBeVisible();
});
