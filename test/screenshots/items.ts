import { FIRST_ITEM_ID, FIRST_ITEM_PATH } from '../e2e/support/sampleData';
import { press } from '../e2e/support/userActions';
import { defineScenes } from './support/defineScenes';
import { createPressSteps } from './support/steps';

const SAMPLE = { data: 'sample' };
const STRESS = { data: 'stress' };
const EDITOR_PATH = `/edit-item?itemId=${FIRST_ITEM_ID}`;

async function scrollToEnd({ page }) {
  await page.mouse.move(Math.min(300, page.viewportSize().width / 2), 200);
  await page.mouse.wheel(0, 10_000);
}

function createSearchSteps(query) {
  return async ({ app, page, t }) => {
    // Large text moves the search button below the window.
    await page.mouse.move(200, 300);
    await page.mouse.wheel(0, 250);
    await app.waitForIdle();
    await press(page, t('items.search'));
    await page.getByRole('textbox').fill(query);
  };
}

async function chooseSold({ page, t }) {
  await press(page, t('statusSheet.open', { status: t('status.active') }));
  await press(page, t('status.sold'), 'radio');
  await page.getByLabel(t('statusSheet.proceeds')).fill('180');
}

defineScenes([
  { name: 'items-empty' },
  { name: 'items', options: SAMPLE },
  { name: 'items-scrolled', options: { data: 'medium' }, steps: scrollToEnd },
  { name: 'items-stress', options: STRESS },
  { name: 'items-search', options: SAMPLE, steps: createSearchSteps('o') },
  { name: 'items-no-match', options: SAMPLE, steps: createSearchSteps('zebra') },
  {
    name: 'items-use-logged',
    options: SAMPLE,
    steps: async ({ page, t }) => {
      await press(page, 'USD', 'radio');
      await press(page, t('itemRow.logUse', { name: 'Road bike' }));
    },
  },
  {
    name: 'items-sort-sheet',
    options: SAMPLE,
    steps: ({ page, t }) =>
      press(page, t('items.sort.current', { order: t('items.sort.name.label') })),
  },

  { name: 'detail', options: SAMPLE, path: FIRST_ITEM_PATH },
  { name: 'detail-end', options: SAMPLE, path: FIRST_ITEM_PATH, steps: scrollToEnd },
  { name: 'detail-stress', options: STRESS, path: FIRST_ITEM_PATH },
  { name: 'detail-missing', path: FIRST_ITEM_PATH },
  {
    name: 'detail-log-use',
    options: SAMPLE,
    path: FIRST_ITEM_PATH,
    steps: createPressSteps('usage.log'),
  },
  {
    name: 'detail-extra-cost',
    options: SAMPLE,
    path: FIRST_ITEM_PATH,
    steps: createPressSteps('extraCosts.addTitle'),
  },
  {
    name: 'detail-status-error',
    options: SAMPLE,
    path: FIRST_ITEM_PATH,
    steps: async ({ app, page, t }) => {
      await chooseSold({ page, t });
      await app.pickDate(t('statusSheet.date.sold'), '2025-11-01');
    },
  },
  {
    name: 'detail-sold',
    options: SAMPLE,
    path: FIRST_ITEM_PATH,
    steps: async ({ page, t }) => {
      await chooseSold({ page, t });
      await press(page, t('common.save'));
    },
  },
  { name: 'usage-log', options: SAMPLE, path: `${FIRST_ITEM_PATH}/uses` },

  { name: 'editor', options: SAMPLE, path: EDITOR_PATH },
  { name: 'editor-end', options: SAMPLE, path: EDITOR_PATH, steps: scrollToEnd },
  { name: 'editor-stress', options: STRESS, path: EDITOR_PATH },
  { name: 'editor-errors', path: '/edit-item', steps: createPressSteps('common.save') },
  {
    name: 'editor-icons',
    options: SAMPLE,
    path: EDITOR_PATH,
    steps: createPressSteps('editor.changeIcon'),
  },
  {
    name: 'editor-currencies',
    path: '/edit-item',
    steps: ({ page }) => press(page, /: ?(USD|EUR|JPY)$|：(USD|EUR|JPY)$/),
  },
  {
    name: 'editor-delete',
    options: SAMPLE,
    path: EDITOR_PATH,
    steps: createPressSteps('editor.delete'),
  },
]);
