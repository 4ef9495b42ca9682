import { screen } from '@testing-library/react-native';

import { buildAllowance, buildItem } from '../builders';
import { renderApp } from '../renderApp';
import { getItemUrl, press } from '../userActions';

const coat = buildItem({ price: '420', trackingMode: 'use', initialUsageCount: 56 });
const TOAST = 'Wool coat: $7.50 → $7.37 a use';

function renderWithWidget(options) {
  const preferences = { widgetItemId: coat.id };
  return renderApp({ records: [coat], preferences, entitlement: 'monthly', ...options });
}

function getDrawnContent(app, name = 'ItemWidget') {
  const [snapshot] = app.services.widgetUpdater.update.mock.lastCall;
  return snapshot[name][0].content;
}

function getLogUseUrl(app) {
  return getDrawnContent(app).action.url;
}

async function countUses(app) {
  return (await app.readRecords('usageRecord')).filter(({ deleted }) => !deleted).length;
}

async function launchFromLogUse(app) {
  const initialUrl = getLogUseUrl(app);
  return { initialUrl, app: await app.relaunch({ initialUrl }) };
}

it('opens the item without logging a use', async () => {
  const app = await renderWithWidget();
  await app.openUrl(getDrawnContent(app).url);
  expect(await screen.findByRole('button', { name: 'Edit' })).toBeOnTheScreen();
  expect(await countUses(app)).toBe(0);
});

it('opens the spend on the Items tab from the month widget', async () => {
  const records = [coat, buildAllowance()];
  const app = await renderWithWidget({ records, initialUrl: 'wellworn://settings/privacy' });
  await app.openUrl(getDrawnContent(app, 'MonthWidget').url);
  expect(await screen.findByRole('button', { name: /^Spent in January/ })).toBeOnTheScreen();
});

it('opens the paywall from a locked widget', async () => {
  const app = await renderWithWidget({ entitlement: 'free' });
  await app.openUrl(getDrawnContent(app).url);
  expect(await screen.findByText('Your own home screen widgets')).toBeOnTheScreen();
});

it('logs one use on a warm start', async () => {
  const app = await renderWithWidget();
  await app.openUrl(getLogUseUrl(app));
  expect(await screen.findByText(TOAST)).toBeOnTheScreen();
  expect(await app.readRecords('usageRecord')).toMatchObject([
    { itemId: coat.id, date: '2027-01-10', quantity: 1 },
  ]);
});

it('logs one use and opens the item on a cold start', async () => {
  const { app } = await launchFromLogUse(await renderWithWidget());
  expect(await screen.findByText(TOAST)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
  expect(await countUses(app)).toBe(1);
});

it('removes the use on Undo', async () => {
  const { app } = await launchFromLogUse(await renderWithWidget());
  await press('Undo');
  expect(await countUses(app)).toBe(0);
});

it('logs a use for each of two cold starts', async () => {
  const first = await launchFromLogUse(await renderWithWidget());
  const second = await launchFromLogUse(first.app);
  expect(await countUses(second.app)).toBe(2);
});

it('logs a second tap on a widget that is not redrawn yet', async () => {
  const app = await renderWithWidget();
  const url = getLogUseUrl(app);
  await app.openUrl(url);
  await app.openUrl(url);
  expect(await countUses(app)).toBe(2);
});

it('logs nothing when a relaunch replays the launch URL', async () => {
  const { app, initialUrl } = await launchFromLogUse(await renderWithWidget());
  expect(await countUses(await app.relaunch({ initialUrl }))).toBe(1);
});

it('logs nothing when a relaunch replays the URL of a warm start', async () => {
  const app = await renderWithWidget();
  const initialUrl = getLogUseUrl(app);
  await app.openUrl(initialUrl);
  expect(await countUses(await app.relaunch({ initialUrl }))).toBe(1);
});

it('logs nothing more after a change of language', async () => {
  const { app } = await launchFromLogUse(await renderWithWidget());
  await app.openUrl('wellworn://settings/language');
  await press('Deutsch (Deutschland)', 'radio');
  expect(await countUses(app)).toBe(1);
});

it('logs nothing once Plus has expired', async () => {
  const app = await renderWithWidget();
  const url = getLogUseUrl(app);
  await app.advanceDays(40);
  await app.openUrl(url);
  expect(await screen.findByText('Nothing was logged. Widgets come with Plus.')).toBeOnTheScreen();
  expect(await countUses(app)).toBe(0);
});

it.each([
  ['a deleted', { deleted: true }, 'This is no longer here'],
  [
    'a sold',
    { status: 'sold', statusDate: '2027-01-05' },
    'Nothing was logged. You no longer have Wool coat.',
  ],
])('logs nothing for %s item', async (_name, changes, message) => {
  const app = await renderWithWidget({ records: [{ ...coat, ...changes }] });
  await app.openUrl(`${getItemUrl(coat)}?logUse=initial`);
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(await countUses(app)).toBe(0);
});
