import { screen } from '@testing-library/react-native';

import { serializeBackup } from '@/formats/backupFile';

import { buildCoolingEntry, buildItem, buildUsageRecord } from '../builders';
import { renderApp } from '../renderApp';
import { press } from '../userActions';

const BACKUP_URL = 'wellworn://settings/backup';
const LATER = '2027-01-08T12:00:00.000Z';

const coat = buildItem({ name: 'Wool coat' });
const bike = buildItem({ name: 'Bike' });
const coatUse = buildUsageRecord(coat, { quantity: 3 });

const buildFile = (records) => serializeBackup(records, new Date(2027, 0, 3, 12));
const toTombstone = (record) => ({ ...record, deleted: true, updatedAt: LATER });

async function chooseFile(content, records = []) {
  const app = await renderApp({ records, initialUrl: BACKUP_URL });
  app.services.fileStorage.setPickedFile('backup.json', content);
  await press(/^Restore from a file/);
  return app;
}

async function confirmRestore() {
  await press('Restore');
  await screen.findByText('Backup restored');
}

async function readLiveNames(app) {
  const items = await app.readRecords('item');
  return items.filter(({ deleted }) => !deleted).map(({ name }) => name);
}

describe('saving a backup', () => {
  it('shares a file with every record, on the free tier', async () => {
    const app = await renderApp({ records: [coat, coatUse], initialUrl: BACKUP_URL });
    await press('Save a backup');
    await screen.findByLabelText('Last backup, Today');
    const [{ content }] = app.services.shareSheet.shareFile.mock.calls[0];
    expect(JSON.parse(content).records.map(({ id }) => id)).toEqual([coat.id, coatUse.id]);
  });

  it('shows the date of the last backup in Settings', async () => {
    await renderApp({ records: [coat], initialUrl: 'wellworn://settings' });
    await press('Backup, None yet');
    await press('Save a backup');
    await screen.findByLabelText('Last backup, Today');
    await press('Back');
    expect(await screen.findByRole('button', { name: 'Backup, Today' })).toBeOnTheScreen();
  });

  it('says that photos are not included', async () => {
    await renderApp({ records: [coat], initialUrl: BACKUP_URL });
    expect(await screen.findByText('Photos aren’t included')).toBeOnTheScreen();
  });

  it('reports a file that could not be written', async () => {
    const app = await renderApp({ records: [coat], initialUrl: BACKUP_URL });
    app.services.shareSheet.shareFile.mockRejectedValue(new Error('Disk full'));
    await press('Save a backup');
    expect(await screen.findByText(/The backup couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  });

  it('is not offered without records', async () => {
    await renderApp({ initialUrl: BACKUP_URL });
    await screen.findByText('Nothing to back up yet');
    expect(screen.queryByRole('button', { name: 'Save a backup' })).not.toBeOnTheScreen();
  });
});

describe('restoring', () => {
  it('opens the picker from the empty Items screen and ends on the restored items', async () => {
    const app = await renderApp();
    app.services.fileStorage.setPickedFile('backup.json', buildFile([coat]));
    await press(/^Restore/);
    await screen.findByText('What will change');
    await confirmRestore();
    await press('See your items');
    expect(await screen.findByRole('button', { name: /^Wool coat/ })).toBeOnTheScreen();
  });

  it('previews the date and contents of the file', async () => {
    await chooseFile(buildFile([coat, bike, coatUse, buildCoolingEntry()]));
    expect(await screen.findByLabelText('Backup from, Jan 3, 2027')).toBeOnTheScreen();
    expect(screen.getByLabelText('Items, 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Uses, 3')).toBeOnTheScreen();
    expect(screen.getByLabelText('Cooling-off, 1')).toBeOnTheScreen();
  });

  it('previews the removal of an item that the backup deleted later', async () => {
    await chooseFile(buildFile([toTombstone(coat)]), [coat]);
    expect(await screen.findByLabelText(/^Items removed, 1/)).toBeOnTheScreen();
  });

  it('changes nothing when the preview is closed', async () => {
    const app = await chooseFile(buildFile([coat]));
    await screen.findByText('What will change');
    await press('Close');
    await screen.findByText('Nothing to back up yet');
    expect(await app.readRecords('item')).toEqual([]);
  });

  it('stays on the Backup screen when the picker is cancelled', async () => {
    await renderApp({ records: [coat], initialUrl: BACKUP_URL });
    await press(/^Restore from a file/);
    expect(screen.getByRole('button', { name: 'Save a backup' })).toBeOnTheScreen();
  });

  it('keeps a newer edit', async () => {
    const editedCoat = { ...coat, name: 'Parka', updatedAt: LATER };
    const app = await chooseFile(buildFile([coat, bike]), [editedCoat]);
    await screen.findByLabelText('Newer edits kept, 1');
    await confirmRestore();
    expect(await readLiveNames(app)).toEqual(['Parka', 'Bike']);
  });

  it('says so when the file holds nothing new', async () => {
    await chooseFile(buildFile([coat]), [coat]);
    expect(await screen.findByText('Nothing new to restore')).toBeOnTheScreen();
  });
});

describe('items deleted since the backup', () => {
  const chooseFileWithDeletedItems = () =>
    chooseFile(buildFile([coat, bike]), [toTombstone(coat), toTombstone(bike)]);

  it('disables Restore until one is selected, when nothing else would change', async () => {
    await chooseFileWithDeletedItems();
    await screen.findByText('Bring back deleted items?');
    expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
  });

  it('brings back only the selected item', async () => {
    const app = await chooseFileWithDeletedItems();
    await press(/^Bike/, 'checkbox');
    await confirmRestore();
    expect(await readLiveNames(app)).toEqual(['Bike']);
  });

  it('brings back every item after "Select all"', async () => {
    const app = await chooseFileWithDeletedItems();
    await press('Select all');
    await confirmRestore();
    expect(await readLiveNames(app)).toEqual(['Wool coat', 'Bike']);
  });
});

describe('a refused file', () => {
  it.each([
    ['a spreadsheet', 'name,price\nCoat,100', 'Not a Wellworn backup'],
    ['a truncated backup', buildFile([bike]).slice(0, -20), /The file is incomplete/],
    ['a newer version', '{"format":"wellworn-backup","version":2}', 'Made by a newer Wellworn'],
    [
      'an invalid record',
      buildFile([bike, buildItem({ price: '-1' })]),
      /Record 2 has a missing or invalid “price”/,
    ],
  ])('names the cause for %s and changes nothing', async (_description, content, cause) => {
    const app = await chooseFile(content, [coat]);
    expect(await screen.findByText(cause)).toBeOnTheScreen();
    expect(await app.readRecords('item')).toEqual([coat]);
  });

  it('is not read when it exceeds 100 MB', async () => {
    const app = await renderApp({ initialUrl: BACKUP_URL });
    const file = { name: 'film.mov', byteCount: 100_000_001, readBytes: jest.fn() };
    app.services.fileStorage.pickFile.mockResolvedValue(file);
    await press('Restore from a file');
    expect(await screen.findByText(/A backup can be up to 100 MB/)).toBeOnTheScreen();
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  it('is reported when it cannot be opened', async () => {
    const app = await renderApp({ initialUrl: BACKUP_URL });
    app.services.fileStorage.pickFile.mockRejectedValue(new Error('Provider offline'));
    await press('Restore from a file');
    expect(await screen.findByText('The file couldn’t be opened')).toBeOnTheScreen();
  });

  it('can be replaced by another file', async () => {
    const app = await chooseFile('not a backup');
    await screen.findByText('Not a Wellworn backup');
    app.services.fileStorage.setPickedFile('backup.json', buildFile([coat]));
    await press('Choose another file');
    expect(await screen.findByLabelText('Items added, 1')).toBeOnTheScreen();
  });
});
