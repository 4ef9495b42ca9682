import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { buildItem, buildUsageRecord } from '../builders';
import { renderApp } from '../renderApp';
import { getItemUrl, press } from '../userActions';

const item = buildItem({
  price: '420',
  purchaseDate: '2027-01-01',
  trackingMode: 'use',
  goalTarget: 100,
  notes: 'Private item note',
});
const records = [item, buildUsageRecord(item, { quantity: 56, note: 'Private usage note' })];

function openShareScreen(options = {}) {
  return renderApp({ records, initialUrl: `${getItemUrl(item)}/share`, ...options });
}

async function listCardTextProps() {
  const card = await screen.findByRole('img', { name: /^Share card/ });
  return card.findAllByType(Text).map(({ props: { style, allowFontScaling } }) => ({
    style,
    allowFontScaling,
  }));
}

it('previews the card from the detail on the free tier', async () => {
  await renderApp({ records, initialUrl: getItemUrl(item) });
  await press('Share');
  expect(await screen.findByRole('img')).toHaveAccessibleName(
    'Share card: Wool coat, $7.50, per use, and falling, 56 of 100 uses · 10 days',
  );
});

it('shares the card at 1080 by 1350 pixels', async () => {
  const app = await openShareScreen();
  await press('Share image');
  expect(app.services.shareSheet.shareImage.mock.lastCall).toMatchObject([
    { name: 'wellworn-2027-01-10.png', pixelWidth: 1080, pixelHeight: 1350 },
  ]);
});

it('shares the text summary', async () => {
  const app = await openShareScreen();
  await press('Share text');
  expect(app.services.shareSheet.shareText).toHaveBeenCalledWith(
    'Wool coat: $7.50 a use\nNet cost $420 · $42.00 a day\n56 of 100 uses · 10 days\nTracked with Wellworn',
  );
});

it('includes no notes', async () => {
  await openShareScreen();
  await screen.findByRole('button', { name: 'Share image' });
  expect(screen.queryByText(/Private/, { includeHiddenElements: true })).not.toBeOnTheScreen();
});

it('styles the card the same with large text in the dark theme', async () => {
  await openShareScreen();
  const defaultProps = await listCardTextProps();
  screen.unmount();
  await openShareScreen({ textScale: 3.1, preferences: { appearance: 'dark' } });
  expect(await listCardTextProps()).toEqual(defaultProps);
});

it('exempts the card from the system font scale', async () => {
  await openShareScreen();
  const textProps = await listCardTextProps();
  expect(new Set(textProps.map((props) => props.allowFontScaling))).toEqual(new Set([false]));
});

it('says when sharing fails', async () => {
  const app = await openShareScreen();
  app.services.shareSheet.shareImage.mockRejectedValue(new Error('The capture failed'));
  await press('Share image');
  expect(await screen.findByText('That couldn’t be shared. Try again.')).toBeOnTheScreen();
});

it('says when the item is deleted', async () => {
  await openShareScreen({ records: [{ ...item, deleted: true }] });
  expect(await screen.findByText('This is no longer here')).toBeOnTheScreen();
});
