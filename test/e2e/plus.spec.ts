import { expect, test } from './support/fixtures';
import { FIRST_ITEM_PATH } from './support/sampleData';
import { getButton, press, pressButtons } from './support/userActions';

const PURCHASE_LABEL = 'Continue for $14.99 a year';
const VIEW_LABEL = 'View the photo of Wool coat';

function countDifferentPixels(page, ...pngFiles) {
  const urls = pngFiles.map((file) => `data:image/png;base64,${file.toString('base64')}`);
  return page.evaluate(async (imageUrls) => {
    async function readPixels(url) {
      const image = await createImageBitmap(await (await fetch(url)).blob());
      const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
      context.drawImage(image, 0, 0);
      return new Uint32Array(context.getImageData(0, 0, image.width, image.height).data.buffer);
    }
    const [first, second] = await Promise.all(imageUrls.map(readPixels));
    return first.filter((pixel, index) => pixel !== second[index]).length;
  }, urls);
}

test('a purchase from the editor leads to a photo that survives a relaunch', async ({
  app,
  page,
}) => {
  await app.open({ data: 'sample' }, FIRST_ITEM_PATH);
  await pressButtons(page, 'Edit', 'Add photo, Plus');
  await app.checkScreen();
  await pressButtons(page, PURCHASE_LABEL, 'Take a photo');
  await app.checkScreen();
  await pressButtons(page, 'Take photo', 'Use photo', 'Save');
  await app.reload();
  await expect(getButton(page, VIEW_LABEL).locator('img')).toHaveJSProperty('naturalWidth', 900);
});

test('a lapse hides a library photo, and a renewal shows it again', async ({ app, page }) => {
  await app.open({ data: 'sample', entitlement: 'monthly' }, FIRST_ITEM_PATH);
  const photo = { name: 'coat.png', mimeType: 'image/png', buffer: await page.screenshot() };
  await pressButtons(page, 'Edit', 'Add photo');
  await app.chooseFile(getButton(page, 'Choose from library'), photo);
  await press(page, 'Save');
  await expect(getButton(page, VIEW_LABEL)).toBeVisible();
  await app.waitForIdle();

  await app.open({ data: 'sample', entitlement: 'lapsed' }, FIRST_ITEM_PATH);
  await expect(getButton(page, 'Trend, Plus')).toBeVisible();
  await expect(getButton(page, VIEW_LABEL)).toBeHidden();
  await pressButtons(page, 'Trend, Plus', PURCHASE_LABEL, 'Back');
  await expect(getButton(page, VIEW_LABEL)).toBeVisible();
});

test('a file that is not an image gives an error', async ({ app, page }) => {
  await app.open({ data: 'sample', entitlement: 'yearly' }, FIRST_ITEM_PATH);
  await pressButtons(page, 'Edit', 'Add photo');
  const file = { name: 'coat.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') };
  await app.chooseFile(getButton(page, 'Choose from library'), file);
  await expect(page.getByRole('alert')).toContainText('That photo couldn’t be added');
});

test('the share card is a 1080 by 1350 PNG', async ({ app, page }) => {
  await app.open({ data: 'sample' }, `${FIRST_ITEM_PATH}/share`);
  const { content } = await app.captureShare(getButton(page, 'Share image'));
  // A PNG's header holds its width at byte 16 and its height at byte 20.
  expect([content.readUInt32BE(16), content.readUInt32BE(20)]).toEqual([1080, 1350]);
});

test('the share card is the same with large text in the dark theme', async ({ app, page }) => {
  await app.open({ data: 'stress' }, `${FIRST_ITEM_PATH}/share`);
  const defaultCard = await app.captureShare(getButton(page, 'Share image'));
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.open({ data: 'stress', textScale: 3.1 }, `${FIRST_ITEM_PATH}/share`);
  const scaledCard = await app.captureShare(getButton(page, 'Share image'));
  const pixelCount = await countDifferentPixels(page, defaultCard.content, scaledCard.content);
  // Two captures of the same card can differ in single pixels.
  expect(pixelCount).toBeLessThan(20);
});
