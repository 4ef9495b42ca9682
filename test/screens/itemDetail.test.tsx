import { screen } from '@testing-library/react-native';

import { buildExtraCost, buildItem, buildUsageRecord } from '../builders';
import { pickDate, renderApp } from '../renderApp';
import { enterText, getItemUrl, press } from '../userActions';

const coat = buildItem({ price: '120', trackingMode: 'use' });

function openDetail(item, childRecords = []) {
  return renderApp({ records: [item, ...childRecords], initialUrl: getItemUrl(item) });
}

describe('uses', () => {
  it('acceptance check 3: shows "No uses yet" at 0 uses', async () => {
    await openDetail(coat);
    expect(screen.getByText('No uses yet')).toBeOnTheScreen();
  });

  it('acceptance check 3: shows $30.00 per use after 4 uses at $120', async () => {
    await openDetail(coat);
    await press('Log use');
    await enterText('How many uses', '4');
    await press('Save');
    expect(await screen.findByLabelText('$30.00 per use, 4 uses')).toBeOnTheScreen();
  });

  it('logs a backdated use with a note', async () => {
    const app = await openDetail(coat);
    await press('Log use');
    await enterText('Note', 'Opera');
    await pickDate('Used on', '2026-12-24');
    await press('Save');
    expect(await app.readRecords('usageRecord')).toMatchObject([
      { date: '2026-12-24', quantity: 1, note: 'Opera' },
    ]);
  });

  it('dates a use of an ended item on its status date', async () => {
    const app = await openDetail({ ...coat, status: 'retired', statusDate: '2026-06-01' });
    await press('Log use');
    await press('Save');
    expect(await app.readRecords('usageRecord')).toMatchObject([{ date: '2026-06-01' }]);
  });

  it('edits a use', async () => {
    await openDetail(coat, [buildUsageRecord(coat)]);
    await press('Tue, Jan 5, 1 use');
    await enterText('How many uses', '2');
    await press('Save');
    expect(await screen.findByLabelText('$60.00 per use, 2 uses')).toBeOnTheScreen();
  });

  it('deletes a use', async () => {
    await openDetail(coat, [buildUsageRecord(coat)]);
    await press('Tue, Jan 5, 1 use');
    await press('Delete use');
    expect(await screen.findByText('No uses yet')).toBeOnTheScreen();
  });

  it('lists the uses beyond the latest five under "See all"', async () => {
    const usageRecords = [1, 2, 3, 4, 5, 6].map((day) =>
      buildUsageRecord(coat, { date: `2027-01-0${day}` }),
    );
    await openDetail(coat, usageRecords);
    expect(screen.queryByText('Fri, Jan 1')).not.toBeOnTheScreen();
    await press('See all');
    expect(await screen.findByText('Fri, Jan 1')).toBeOnTheScreen();
  });

  it('asks before a changed sheet is dismissed', async () => {
    await openDetail(coat);
    await press('Log use');
    await enterText('Note', 'Opera');
    await press('Dismiss');
    await press('Keep editing');
    expect(await screen.findByDisplayValue('Opera')).toBeOnTheScreen();
  });
});

describe('net cost', () => {
  it('includes an added extra cost', async () => {
    await openDetail(coat);
    await press('Add an extra cost');
    await enterText('Amount', '30');
    await press('Save');
    expect(await screen.findByText('Paid $120 + extras $30 = $150')).toBeOnTheScreen();
  });

  it('follows an edited extra cost', async () => {
    await openDetail(coat, [buildExtraCost(coat)]);
    await press('Jan 5, 2027, $10');
    await enterText('Amount', '15');
    await press('Save');
    expect(await screen.findByLabelText('Net cost: $135')).toBeOnTheScreen();
  });

  it('writes nothing when an extra cost is saved unchanged', async () => {
    const extraCost = buildExtraCost(coat, { amount: '9.50' });
    const app = await openDetail(coat, [extraCost]);

    await press('Jan 5, 2027, $9.50');
    await press('Save');

    expect(await app.readRecords('extraCost')).toEqual([extraCost]);
  });

  it('drops a deleted extra cost', async () => {
    await openDetail(coat, [buildExtraCost(coat)]);
    await press('Jan 5, 2027, $10');
    await press('Delete extra cost');
    expect(await screen.findByLabelText('Net cost: $120')).toBeOnTheScreen();
  });

  it('says by how much a sale exceeded the cost', async () => {
    await openDetail(
      buildItem({ price: '200', status: 'sold', statusDate: '2026-06-01', saleProceeds: '260' }),
    );
    expect(
      screen.getByText('Paid $200 − sold $260: it sold for $60 more than it cost.'),
    ).toBeOnTheScreen();
  });
});

describe('goal', () => {
  const itemWithGoal = {
    ...coat,
    price: '420',
    purchaseDate: '2025-11-08',
    goalTarget: 100,
    initialUsageCount: 56,
  };

  it('forecasts the month at the current pace', async () => {
    await openDetail(itemWithGoal);
    expect(
      screen.getByText('At this pace you reach $4.20 a use in December 2027.'),
    ).toBeOnTheScreen();
  });

  it('shows "Goal reached" at the target', async () => {
    await openDetail({ ...itemWithGoal, initialUsageCount: 100 });
    expect(screen.getByText('Goal reached')).toBeOnTheScreen();
  });

  it('shows the final count instead of a forecast for an ended item', async () => {
    await openDetail({ ...itemWithGoal, status: 'discarded', statusDate: '2026-06-01' });
    expect(screen.getByText('It ended at 56 uses, against a goal of 100 uses.')).toBeOnTheScreen();
  });
});

it('says so when a link names a deleted item', async () => {
  await openDetail({ ...coat, deleted: true });
  expect(screen.getByText('This is no longer here')).toBeOnTheScreen();
});

it('treats a link to an inherited property name as a missing item', async () => {
  await renderApp({ initialUrl: 'wellworn://items/constructor/uses' });
  expect(screen.getByText('This is no longer here')).toBeOnTheScreen();
});
