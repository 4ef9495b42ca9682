import { expect, test } from './support/fixtures';
import { enterText, press } from './support/userActions';

test('an item that is added, used and sold is intact after a reload', async ({ app, page }) => {
  await app.open();
  await app.checkScreen();

  await press(page, 'Add an item');
  await enterText(page, 'Price', '200');
  await enterText(page, 'Name', 'Camera');
  await press(page, 'Per use', 'radio');
  await app.pickDate('Bought on', '2027-01-01');
  await app.checkScreen();
  await press(page, 'Save');

  await press(page, 'Log a use of Camera');
  await press(page, 'Log a use of Camera');
  await expect(page.getByText('Camera: $200.00 → $100.00 a use')).toBeVisible();
  await app.checkScreen();

  await press(page, /^Camera,/);
  await press(page, /^Change status/);
  await press(page, 'Sold', 'radio');
  await enterText(page, 'Money received', '80');
  await app.checkScreen();
  await press(page, 'Save');

  await app.reload();
  await expect(page.getByText('Paid $200 − sold $80 = $120')).toBeVisible();
  await expect(page.getByLabel('$60.00 per use, 2 uses', { exact: true })).toBeVisible();
});

test('the filters stay on screen when the list scrolls', async ({ app, page }) => {
  await app.open({ data: 'medium' });
  await page.mouse.move(200, 600);
  await page.mouse.wheel(0, 2_000);
  await expect(page.getByText(/^Net cost of/)).not.toBeInViewport();
  await expect(page.getByRole('checkbox', { name: 'All' })).toBeInViewport();
});

test('the list and the detail sit side by side from 768 pt', async ({ app, page }) => {
  await page.setViewportSize({ width: 768, height: 1024 });
  await app.open({ data: 'sample' });
  await press(page, /^Wool coat,/);
  await expect(page.getByText('Goal: 100 uses')).toBeInViewport();
  await expect(page.getByRole('heading', { name: 'Your items' })).toBeInViewport();
});
