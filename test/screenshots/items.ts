import { defineScenes } from './support/defineScenes';

const SAMPLE = { data: 'sample' };
const STRESS = { data: 'stress' };
const FIRST_ITEM_ID = '5a3b1e00-0000-4000-8000-000000000001';
const DETAIL_PATH = `/items/${FIRST_ITEM_ID}`;
const EDITOR_PATH = `/edit-item?itemId=${FIRST_ITEM_ID}`;

function click(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: typeof name === 'string' }).click();
}

function clickButton(key, values) {
  return ({ page, t }) => click(page, t(key, values));
}

async function scrollToEnd({ page }) {
  await page.mouse.move(200, 300);
  await page.mouse.wheel(0, 10_000);
}

function searchFor(query) {
  return async ({ page, t }) => {
    await click(page, t('items.search'));
    await page.getByRole('textbox').fill(query);
  };
}

async function chooseSold({ page, t }) {
  await click(page, t('statusSheet.open', { status: t('status.active') }));
  await click(page, t('status.sold'), 'radio');
  await page.getByLabel(t('statusSheet.proceeds')).fill('180');
}

defineScenes([
  { name: 'items-empty' },
  { name: 'items', options: SAMPLE },
  { name: 'items-scrolled', options: { data: 'medium' }, steps: scrollToEnd },
  { name: 'items-stress', options: STRESS },
  { name: 'items-search', options: SAMPLE, steps: searchFor('o') },
  { name: 'items-no-match', options: SAMPLE, steps: searchFor('zebra') },
  {
    name: 'items-use-logged',
    options: SAMPLE,
    steps: clickButton('itemRow.logUse', { name: 'Espresso machine' }),
  },
  {
    name: 'items-sort-sheet',
    options: SAMPLE,
    steps: ({ page, t }) =>
      click(page, t('items.sort.current', { order: t('items.sort.name.label') })),
  },

  { name: 'detail', options: SAMPLE, path: DETAIL_PATH },
  { name: 'detail-end', options: SAMPLE, path: DETAIL_PATH, steps: scrollToEnd },
  { name: 'detail-stress', options: STRESS, path: DETAIL_PATH },
  { name: 'detail-missing', path: DETAIL_PATH },
  { name: 'detail-log-use', options: SAMPLE, path: DETAIL_PATH, steps: clickButton('usage.log') },
  {
    name: 'detail-extra-cost',
    options: SAMPLE,
    path: DETAIL_PATH,
    steps: clickButton('extraCosts.addTitle'),
  },
  {
    name: 'detail-status-error',
    options: SAMPLE,
    path: DETAIL_PATH,
    steps: async ({ app, page, t }) => {
      await chooseSold({ page, t });
      await app.pickDate(t('statusSheet.date.sold'), '2025-11-01');
    },
  },
  {
    name: 'detail-sold',
    options: SAMPLE,
    path: DETAIL_PATH,
    steps: async ({ page, t }) => {
      await chooseSold({ page, t });
      await click(page, t('common.save'));
    },
  },
  { name: 'usage-log', options: SAMPLE, path: `${DETAIL_PATH}/uses` },

  { name: 'editor', options: SAMPLE, path: EDITOR_PATH },
  { name: 'editor-end', options: SAMPLE, path: EDITOR_PATH, steps: scrollToEnd },
  { name: 'editor-stress', options: STRESS, path: EDITOR_PATH },
  { name: 'editor-errors', path: '/edit-item', steps: clickButton('common.save') },
  {
    name: 'editor-icons',
    options: SAMPLE,
    path: EDITOR_PATH,
    steps: clickButton('editor.changeIcon'),
  },
  {
    name: 'editor-currencies',
    path: '/edit-item',
    steps: ({ page }) => click(page, /: ?(USD|EUR|JPY)$|：(USD|EUR|JPY)$/),
  },
  {
    name: 'editor-delete',
    options: SAMPLE,
    path: EDITOR_PATH,
    steps: clickButton('editor.delete'),
  },
]);
