import { enterText, press } from '../e2e/support/userActions';
import { defineScenes } from './support/defineScenes';

const SAMPLE_LIST = { options: { data: 'sample' }, path: '/cooling-off' };

/** The list is virtualized, so a row below the window exists only after scrolling. */
async function scrollToButton(page, name) {
  const button = page.getByRole('button', { name });
  const { width, height } = page.viewportSize();
  await page.mouse.move(width * 0.7, height / 2);
  for (let stepCount = 0; stepCount < 40 && (await button.count()) === 0; stepCount += 1) {
    await page.mouse.wheel(0, height / 3);
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await button.scrollIntoViewIfNeeded();
  return button;
}

async function pressListButton(page, name) {
  await (await scrollToButton(page, name)).click();
}

defineScenes([
  { name: 'cooling-off', ...SAMPLE_LIST },
  { name: 'cooling-off-empty', options: { data: 'empty' }, path: '/cooling-off' },
  { name: 'cooling-off-stress', options: { data: 'stress' }, path: '/cooling-off' },
  {
    name: 'cooling-off-reminders-refused',
    ...SAMPLE_LIST,
    options: { data: 'sample', permission: 'denied' },
    steps: ({ page, t }) => scrollToButton(page, t('reminders.openSettings')),
  },
  {
    name: 'cooling-off-extend',
    ...SAMPLE_LIST,
    steps: ({ page, t }) => pressListButton(page, t('cooling.actions.extend')),
  },
  {
    name: 'cooling-entry',
    ...SAMPLE_LIST,
    steps: ({ page }) => pressListButton(page, 'Leather boots'),
  },
  {
    name: 'cooling-entry-skipped',
    ...SAMPLE_LIST,
    steps: async ({ page, t }) => {
      await pressListButton(page, 'Leather boots');
      const name = t('cooling.actions.forEntry', {
        action: t('cooling.actions.skipped'),
        name: 'Leather boots',
      });
      await press(page, name);
    },
  },
  { name: 'cooling-editor', options: { data: 'empty' }, path: '/edit-entry' },
  {
    name: 'calculator',
    options: { data: 'empty' },
    path: '/calculator',
    steps: ({ page, t }) => enterText(page, t('common.price'), '90'),
  },
]);
