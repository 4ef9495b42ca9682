import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { TODAY, buildItem, buildUsageRecord } from '../builders';
import { renderApp } from '../renderApp';
import { getItemUrl, press } from '../userActions';

const coat = buildItem({ price: '120', purchaseDate: '2025-06-01', trackingMode: 'use' });
const uses = [
  buildUsageRecord(coat, { date: '2025-06-01', quantity: 2 }),
  buildUsageRecord(coat, { date: '2026-03-01', quantity: 4 }),
  buildUsageRecord(coat, { date: '2027-01-05', quantity: 6 }),
];

function openTrend(records) {
  const initialUrl = `${getItemUrl(coat)}/trend`;
  return renderApp({ records, initialUrl, entitlement: 'lifetime' });
}

it('opens on the tracking mode, against the cost a year ago', async () => {
  await openTrend([coat, ...uses]);
  expect(
    screen.getByLabelText('Cost per use, today, $10.00, Down from $60.00 a year ago'),
  ).toBeOnTheScreen();
});

it('summarizes the chart and its goal line in text', async () => {
  await openTrend([{ ...coat, goalTarget: 30 }, ...uses]);
  expect(screen.getByRole('adjustable')).toHaveAccessibleName(
    'Chart of the cost per use, from $60.00 on Jan 10, 2026 to $10.00 on Jan 10, 2027. Goal $4.00',
  );
});

it('has no line for a goal in uses on the per-day chart', async () => {
  await openTrend([{ ...coat, goalTarget: 30 }, ...uses]);
  await press('Per day', 'radio');
  expect(screen.getByRole('adjustable')).toHaveAccessibleName(
    'Chart of the cost per day, from $0.54 on Jan 10, 2026 to $0.20 on Jan 10, 2027.',
  );
});

it('counts the uses of the chosen range', async () => {
  await openTrend([coat, ...uses]);
  await press('Month', 'radio');
  expect(screen.getByLabelText('Uses in this period: 6')).toBeOnTheScreen();
});

it('reads the first date when a drag passes the left end', async () => {
  await openTrend([coat, ...uses]);
  await act(async () => fireGestureHandler(getByGestureTestId('trendDrag'), [{ x: 0 }]));
  expect(screen.getByText('Jan 10, 2026 · 2 uses')).toBeOnTheScreen();
});

it('steps through the dates for a screen reader', async () => {
  await openTrend([coat, ...uses]);
  const nativeEvent = { actionName: 'decrement' };
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent });
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
    text: 'Dec 10, 2026 · 6 uses, $20.00 a use',
  });
});

it('starts the line once the first use is logged from the empty state', async () => {
  await openTrend([coat]);
  await press('Log use');
  expect(screen.getByText('The line starts here. Come back to see it fall.')).toBeOnTheScreen();
});

it('shows the final cost of a sold item, against a date', async () => {
  const sale = { status: 'sold', statusDate: TODAY, saleProceeds: '60' };
  await openTrend([{ ...coat, ...sale }, ...uses]);
  expect(
    screen.getByLabelText('Final cost per use, $5.00, Down from $60.00 on Jan 10, 2026'),
  ).toBeOnTheScreen();
});

it('says that the item is gone when the link names a deleted one', async () => {
  await openTrend([{ ...coat, deleted: true }]);
  expect(screen.getByText('This is no longer here')).toBeOnTheScreen();
});
