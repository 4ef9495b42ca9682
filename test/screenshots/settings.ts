import { press, pressRow } from '../e2e/support/userActions';
import { defineScenes } from './support/defineScenes';

const SAMPLE = { data: 'sample' };

defineScenes([
  { name: 'settings', options: SAMPLE, path: '/settings' },
  {
    name: 'settings-appearance',
    path: '/settings',
    steps: ({ page, t }) => pressRow(page, t('settings.appearance')),
  },
  { name: 'allowances', options: SAMPLE, path: '/settings/allowances' },
  {
    name: 'allowance-sheet',
    options: SAMPLE,
    path: '/settings/allowances',
    steps: ({ page }) => pressRow(page, 'USD'),
  },
  { name: 'language', path: '/settings/language' },
  { name: 'privacy', path: '/settings/privacy' },
  { name: 'storage-read-failure', options: { storage: 'readFailure' } },
  { name: 'storage-newer-version', options: { storage: 'newerVersion' } },
  {
    name: 'storage-write-failure',
    options: { ...SAMPLE, storage: 'writeFailure' },
    steps: async ({ page, t }) => {
      await press(page, 'EUR', 'radio');
      await page.getByText(t('recovery.writeFailing')).waitFor();
    },
  },
]);
