import { FIRST_ITEM_ID, FIRST_ITEM_PATH } from '../e2e/support/sampleData';
import { press } from '../e2e/support/userActions';
import { defineScenes } from './support/defineScenes';

const SAMPLE = { data: 'sample', entitlement: 'lifetime' };
const STRESS = { data: 'stress', entitlement: 'lifetime' };
const TREND_PATH = `${FIRST_ITEM_PATH}/trend`;
const COMPARE_PATH = `/compare?itemId=${FIRST_ITEM_ID}`;

function createComparisonSteps(secondName, ...otherNames) {
  return async ({ page, t }) => {
    const pickItem = (name) => press(page, t('compare.addNamed', { name }));
    await pickItem(secondName);
    for (const name of otherNames) {
      await press(page, t('compare.add'));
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
      await press(page, t('units.day.mode'), 'radio');
      await press(page, t('trend.ranges.all'), 'radio');
      await page.getByRole('slider').click();
    },
  },
  { name: 'trend-stress', options: STRESS, path: TREND_PATH },
  {
    name: 'compare',
    options: SAMPLE,
    path: COMPARE_PATH,
    steps: createComparisonSteps('Espresso machine', 'Camera', 'Road bike'),
  },
  { name: 'compare-picking', options: SAMPLE, path: COMPARE_PATH },
  {
    name: 'compare-stress',
    options: STRESS,
    path: COMPARE_PATH,
    steps: createComparisonSteps('Konzertflügelstimmwerkzeugaufbewahrungskoffer'),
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
      await press(page, new RegExp(`^${t('common.yesterday')}`), 'radio');
      await press(page, /^Wool coat,/, 'checkbox');
    },
  },
  { name: 'log-several-stress', options: STRESS, path: '/log-several' },
]);
