import { expect, test } from './support/fixtures';

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

test('an item that is added, used and sold is intact after a reload', async ({ app, page }) => {
  await app.open();
  await app.checkScreen();

  await getButton(page, 'Add an item').click();
  await page.getByLabel('Price').fill('200');
  await page.getByLabel('Name').fill('Camera');
  await page.getByRole('radio', { name: 'Per use' }).click();
  await app.pickDate('Bought on', '2027-01-01');
  await app.checkScreen();
  await getButton(page, 'Save').click();

  await getButton(page, 'Log a use of Camera').click();
  await getButton(page, 'Log a use of Camera').click();
  await expect(page.getByText('Camera: $200.00 → $100.00 a use')).toBeVisible();
  await app.checkScreen();

  await page.getByRole('button', { name: /^Camera,/ }).click();
  await page.getByRole('button', { name: /^Change status/ }).click();
  await page.getByRole('radio', { name: 'Sold' }).click();
  await page.getByLabel('Money received').fill('80');
  await app.checkScreen();
  await getButton(page, 'Save').click();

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
  await page.getByRole('button', { name: /^Wool coat,/ }).click();
  await expect(page.getByText('Goal: 100 uses')).toBeInViewport();
  await expect(page.getByRole('heading', { name: 'Your items' })).toBeInViewport();
});
