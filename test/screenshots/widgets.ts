import { defineScenes } from './support/defineScenes';

const PATH = '/settings/widgets';

async function openItemSheet({ page, t }) {
  await page
    .getByRole('button', { name: `${t('widgets.item')}, ${t('widgets.notChosen')}` })
    .click();
}

function chooseItem(name) {
  return async (context) => {
    await openItemSheet(context);
    await context.page.getByRole('radio', { name }).first().click();
  };
}

defineScenes(
  [
    { name: 'widgets', data: 'sample', steps: chooseItem('Wool coat') },
    { name: 'widgets-empty', data: 'empty' },
    { name: 'widgets-item-sheet', data: 'sample', steps: openItemSheet },
    { name: 'widgets-stress', data: 'stress', steps: chooseItem(/rug/i) },
  ].map(({ data, ...scene }) => ({
    ...scene,
    path: PATH,
    options: { data, entitlement: 'yearly' },
  })),
);
