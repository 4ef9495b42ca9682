import { screen, waitFor } from '@testing-library/react-native';

import { toWireRecord } from '@/sync/wireRecords';

import { buildExtraCost, buildItem, buildUsageRecord } from '../builders';
import { renderSyncedApp } from '../sync/renderSyncedApp';
import { enterText, getItemUrl, press } from '../userActions';

const coat = buildItem();

/** Opens the form of `record` from the coat's detail, then deletes it on a linked device. */
async function editWhileDeletedElsewhere(record, buttonLabel) {
  const { app, addDevice } = await renderSyncedApp({ records: [coat, record] });
  await press('Link another device');
  await screen.findByText('7KQ4-0001');
  const tablet = await addDevice('Tablet', '7KQ40001');
  await press('Done');
  await app.openUrl(getItemUrl(coat));
  await press(buttonLabel);

  const tombstone = { ...record, deleted: true, updatedAt: '2027-01-02T12:00:00.000Z' };
  await tablet.pushRecords([toWireRecord(tombstone)]);
  await waitFor(async () =>
    expect(await app.readRecords(record.type)).toMatchObject([{ deleted: true }]),
  );
  return app;
}

it.each([
  ['an item', coat, 'Edit', 'Notes', 'notes'],
  ['a use', buildUsageRecord(coat), 'Tue, Jan 5, 1 use', 'Note', 'note'],
  ['an extra cost', buildExtraCost(coat), 'Jan 5, 2027, $10', 'What for', 'note'],
])(
  'keeps the edit of %s that another device deletes while its form is open',
  async (_description, record, buttonLabel, fieldLabel, fieldName) => {
    const app = await editWhileDeletedElsewhere(record, buttonLabel);

    await enterText(fieldLabel, 'Opera');
    await press('Save');

    expect(await app.readRecords(record.type)).toMatchObject([
      { deleted: false, [fieldName]: 'Opera' },
    ]);
  },
);
