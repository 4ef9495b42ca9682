import { defineScenes } from './support/defineScenes';

const COAT_ID = '5a3b1e00-0000-4000-8000-000000000001';
const SAMPLE = { data: 'sample', entitlement: 'lifetime' };
const STRESS = { data: 'stress', entitlement: 'lifetime' };
const TREND_PATH = `/items/${COAT_ID}/trend`;
const COMPARE_PATH = `/compare?itemId=${COAT_ID}`;

function compareWith(secondName, ...otherNames) {
  return async ({ page, t }) => {
    const pickItem = (name) =>
      page.getByRole('button', { name: t('compare.addNamed', { name }) }).click();
    await pickItem(secondName);
    for (const name of otherNames) {
      await page.getByRole('button', { name: t('compare.add') }).click();
      await pickItem(name);
    }
  };
}

defineScenes([
  { name: 'trend', options: SAMPLE, path: TREND_PATH },
  {
    name: 'trend-per-day',
    options: SAMPLE,
    path: TREND_PATH,
    steps: async ({ page, t }) => {
      await page.getByRole('radio', { name: t('units.day.mode') }).click();
      await page.getByRole('radio', { name: t('trend.ranges.all'), exact: true }).click();
      await page.getByRole('slider').click();
    },
  },
  { name: 'trend-stress', options: STRESS, path: TREND_PATH },
  {
    name: 'compare',
    options: SAMPLE,
    path: COMPARE_PATH,
    steps: compareWith('Espresso machine', 'Camera', 'Road bike'),
  },
  { name: 'compare-picking', options: SAMPLE, path: COMPARE_PATH },
  {
    name: 'compare-stress',
    options: STRESS,
    path: COMPARE_PATH,
    steps: compareWith('Konzertflügelstimmwerkzeugaufbewahrungskoffer'),
  },
  { name: 'insights', options: SAMPLE, path: '/insights' },
  { name: 'insights-many-items', options: { data: 'medium' }, path: '/insights' },
  { name: 'insights-empty', options: { data: 'empty' }, path: '/insights' },
  { name: 'insights-stress', options: STRESS, path: '/insights' },
  { name: 'log-several', options: SAMPLE, path: '/log-several' },
  {
    name: 'log-several-untick',
    options: SAMPLE,
    path: '/log-several',
    steps: async ({ page, t }) => {
      await page.getByRole('radio', { name: t('common.yesterday') }).click();
      await page.getByRole('checkbox', { name: 'Wool coat' }).click();
    },
  },
  { name: 'log-several-stress', options: STRESS, path: '/log-several' },
]);
