import { join } from 'node:path';

import { press } from '../e2e/support/userActions';
import { defineScenes } from './support/defineScenes';

const IMPORT_PATH = '/settings/import';
const EXPORT_PATH = '/settings/export';

async function pickFile({ app, page, t }, file) {
  await app.chooseFile(page.getByRole('button', { name: t('import.start.choose') }), file);
}

async function previewFixture(context, fileName) {
  await pickFile(context, join(__dirname, '../fixtures/csv', fileName));
  await context.page.getByText(fileName).waitFor();
}

async function openTab({ page, t }, tab) {
  await press(page, t(`import.review.${tab}`), 'radio');
}

defineScenes([
  { name: 'import-start', path: IMPORT_PATH },
  {
    name: 'import-refused',
    path: IMPORT_PATH,
    steps: async (context) => {
      const buffer = Buffer.from('Name\nCafé table', 'latin1');
      await pickFile(context, { name: 'things.csv', mimeType: 'text/csv', buffer });
      await context.page.getByText(context.t('import.fileError.title')).waitFor();
    },
  },
  {
    name: 'import-preview',
    path: IMPORT_PATH,
    steps: (context) => previewFixture(context, 'wardrobe.csv'),
  },
  {
    name: 'import-columns',
    path: IMPORT_PATH,
    steps: async (context) => {
      await previewFixture(context, 'wardrobe.csv');
      await openTab(context, 'columns');
    },
  },
  {
    name: 'import-questions',
    path: IMPORT_PATH,
    steps: (context) => previewFixture(context, 'untidy.csv'),
  },
  {
    name: 'import-problems',
    path: IMPORT_PATH,
    steps: async (context) => {
      const lines = [
        'Item,Price,Date',
        'Tent,310,2024-05-18',
        'Blender,about 80,2022-06-05',
        'Guitar,420,2019',
      ];
      await pickFile(context, {
        name: 'things.csv',
        mimeType: 'text/csv',
        buffer: Buffer.from(lines.join('\n')),
      });
      await openTab(context, 'problems');
    },
  },
  {
    name: 'import-result',
    path: IMPORT_PATH,
    steps: async (context) => {
      const { page, t } = context;
      await previewFixture(context, 'wardrobe.csv');
      // The label's count varies: a default currency without decimals refuses two rows.
      await page.getByRole('button', { name: /[46]/ }).last().click();
      await page.getByRole('button', { name: t('import.result.undo') }).waitFor();
    },
  },
  { name: 'export', path: EXPORT_PATH, options: { data: 'sample', entitlement: 'lifetime' } },
  { name: 'export-empty', path: EXPORT_PATH, options: { entitlement: 'lifetime' } },
]);
