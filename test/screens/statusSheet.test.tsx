import { screen } from '@testing-library/react-native';

import { buildItem, buildStatusEvent, buildUsageRecord } from '../builders';
import { pickDate, renderApp } from '../renderApp';
import { enterText, getItemUrl, press } from '../userActions';

const camera = buildItem({ price: '200', purchaseDate: '2026-12-01' });
const soldCamera = { ...camera, status: 'sold', statusDate: '2026-12-10', saleProceeds: '80' };
const sale = buildStatusEvent(camera, { status: 'sold', date: '2026-12-10', proceeds: '80' });

async function chooseStatus(status, records) {
  const app = await renderApp({ records, initialUrl: getItemUrl(camera) });
  await press(/^Change status/);
  await press(status, 'radio');
  return app;
}

it('acceptance check 4: a sale lowers the net cost and stops the day count', async () => {
  await chooseStatus('Sold', [camera]);
  await pickDate('Sold on', '2026-12-10');
  await enterText('Money received', '80');
  await press('Save');
  expect(await screen.findByText('Paid $200 − sold $80 = $120')).toBeOnTheScreen();
  expect(screen.getByLabelText('$12.00 per day, 10 days')).toBeOnTheScreen();
});

it('acceptance check 12: a status date before the purchase shows an error and disables Save', async () => {
  await chooseStatus('Retired', [camera]);
  await pickDate('Retired on', '2026-11-30');
  expect(
    await screen.findByText('Pick a date on or after Dec 1, 2026, when you bought it.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('names the last use when an end status precedes it', async () => {
  await chooseStatus('Given away', [camera, buildUsageRecord(camera, { date: '2027-01-05' })]);
  await pickDate('Given away on', '2027-01-04');
  expect(
    await screen.findByText(/on or after Jan 5, 2027, when you last used it/),
  ).toBeOnTheScreen();
});

it('dates a new status today', async () => {
  const app = await chooseStatus('Idle', [camera]);
  await press('Save');
  expect(await app.readRecords('item')).toMatchObject([
    { status: 'idle', statusDate: '2027-01-10' },
  ]);
});

describe('reopening a sold item', () => {
  async function requestReopening() {
    const app = await chooseStatus('Active', [soldCamera, sale]);
    await press('Save');
    await screen.findByText(/^The \$80 you received/);
    return app;
  }

  it('changes nothing until it is confirmed', async () => {
    const app = await requestReopening();
    expect(await app.readRecords('item')).toEqual([soldCamera]);
  });

  it('clears the proceeds', async () => {
    await requestReopening();
    await press('Change to Active');
    expect(await screen.findByLabelText('Net cost: $200')).toBeOnTheScreen();
  });

  it('keeps the sale in the history', async () => {
    await requestReopening();
    await press('Change to Active');
    expect(await screen.findByText('Sold for $80')).toBeOnTheScreen();
  });
});
