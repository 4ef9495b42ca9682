import { readFileSync } from 'node:fs';

import { press } from '../e2e/support/userActions';
import { defineScenes } from './support/defineScenes';

const path = '/settings/backup';
const fixture = JSON.parse(readFileSync('test/fixtures/backupVersion1.json', 'utf8'));
// Without its Settings, which would switch every variant to English.
const backup = { ...fixture, records: fixture.records.filter(({ type }) => type !== 'settings') };

async function chooseFile({ app, page, t }, document) {
  await app.chooseFile(page.getByRole('button', { name: t('backup.restore') }), {
    name: 'wellworn-backup-2027-01-09.json',
    mimeType: 'application/json',
    buffer: Buffer.from(JSON.stringify(document)),
  });
}

async function previewBackup(context, document = backup) {
  await chooseFile(context, document);
  await context.page.getByText(context.t('restore.backupFrom')).waitFor();
}

async function restoreBackup(context, document = backup) {
  const { page, t } = context;
  await previewBackup(context, document);
  await press(page, t('restore.confirm'));
  await page.getByText(t('restore.done.title')).waitFor();
}

async function restoreThenPreview(context, firstDocument) {
  await restoreBackup(context, firstDocument);
  await press(context.page, context.t('common.close'));
  await previewBackup(context);
}

const [item, coolingEntry] = backup.records;
const deletedItem = { ...item, deleted: true, updatedAt: '2027-01-10T08:00:00.000Z' };

defineScenes([
  { name: 'backup', options: { data: 'sample' }, path },
  { name: 'backup-empty', options: { data: 'empty' }, path },
  { name: 'restore-preview', options: { data: 'empty' }, path, steps: previewBackup },
  {
    name: 'restore-deleted-items',
    options: { data: 'empty' },
    path,
    steps: (context) =>
      restoreThenPreview(context, { ...backup, records: [deletedItem, coolingEntry] }),
  },
  {
    name: 'restore-nothing-new',
    options: { data: 'empty' },
    path,
    steps: (context) => restoreThenPreview(context, backup),
  },
  { name: 'restore-done', options: { data: 'empty' }, path, steps: restoreBackup },
  {
    name: 'restore-refused',
    options: { data: 'empty' },
    path,
    async steps(context) {
      await chooseFile(context, { ...backup, records: [{ ...item, price: '-1' }] });
      await context.page.getByText(context.t('restore.unchanged')).waitFor();
    },
  },
]);
