import { screen } from '@testing-library/react-native';

import { buildItem } from '../builders';
import { renderApp } from '../renderApp';
import { press } from '../userActions';

function openExport(records) {
  return renderApp({ records, entitlement: 'lifetime', initialUrl: 'wellworn://settings/export' });
}

describe('the export screen', () => {
  it('counts the items', async () => {
    await openExport([buildItem(), buildItem({ currency: 'EUR' }), buildItem({ deleted: true })]);
    expect(await screen.findByText('2 items')).toBeOnTheScreen();
  });

  it('shares a dated file with . decimals under de-DE', async () => {
    const app = await renderApp({
      records: [buildItem({ name: 'Mantel', price: '118.59', currency: 'EUR' })],
      entitlement: 'lifetime',
      locale: 'de-DE',
      initialUrl: 'wellworn://settings/export',
    });
    await press(/^(?!.*Plus).*CSV/);
    expect(app.services.shareSheet.shareFile).toHaveBeenCalledWith({
      name: 'wellworn-2027-01-10.csv',
      mimeType: 'text/csv',
      content: expect.stringContaining('\r\nMantel,,118.59,EUR,2026-01-01,'),
    });
  });

  it('says when the file could not be shared', async () => {
    const app = await openExport([buildItem()]);
    app.services.shareSheet.shareFile.mockRejectedValue(new Error('ENOSPC'));
    await press('Export CSV');
    expect(await screen.findByText(/The file couldn’t be shared/)).toBeOnTheScreen();
  });

  it('says what to do when there are no items', async () => {
    await openExport([]);
    expect(await screen.findByRole('heading', { name: 'Nothing to export yet' })).toBeOnTheScreen();
  });
});
