import { screen } from '@testing-library/react-native';

import * as widgetSnapshot from '@/formats/widgetSnapshot';

import { buildAllowance, buildItem } from '../builders';
import { renderApp } from '../renderApp';
import { getEditorUrl, press } from '../userActions';

const coat = buildItem({ price: '420', trackingMode: 'use', initialUsageCount: 56 });
const boots = buildItem({ name: 'Boots', trackingMode: 'use' });
const laptop = buildItem({
  name: 'Laptop',
  price: '110',
  currency: 'EUR',
  purchaseDate: '2027-01-01',
});
const SETTINGS_URL = 'wellworn://settings/widgets';

function renderWithWidget(options) {
  return renderApp({
    records: [coat, boots, laptop, buildAllowance({ currency: 'EUR' })],
    preferences: { widgetItemId: coat.id },
    entitlement: 'yearly',
    ...options,
  });
}

function getWidgetText(app, name = 'ItemWidget') {
  return app.services.widgetUpdater.update.mock.lastCall[0][name][0].content.accessibilityLabel;
}

function findPreview(text) {
  return screen.findByRole('button', { name: `Widget preview: ${text}` });
}

describe('updates', () => {
  it('follow a logged use', async () => {
    const app = await renderWithWidget();
    await press('Log a use of Wool coat');
    expect(getWidgetText(app)).toBe('Wool coat, $7.37, per use');
  });

  it('follow the deletion of the item', async () => {
    const app = await renderWithWidget({ initialUrl: getEditorUrl(coat) });
    await press('Delete item');
    await press('Delete');
    expect(getWidgetText(app)).toBe('This item was deleted, Tap to pick another');
  });

  it('follow the date', async () => {
    const app = await renderWithWidget({ preferences: { widgetItemId: laptop.id } });
    await app.advanceDays(1);
    expect(getWidgetText(app)).toBe('Laptop, €10.00, per day');
  });

  it('lock the widgets without Plus', async () => {
    const app = await renderWithWidget({ entitlement: 'free' });
    expect(getWidgetText(app)).toBe('Widgets come with Plus, Tap to unlock');
  });

  it.each([
    ['Wool coat', 1],
    ['Boots', 0],
  ])('for a use of %s build %i snapshots', async (name, expectedCount) => {
    await renderWithWidget();
    const buildWidgetSnapshot = jest.spyOn(widgetSnapshot, 'buildWidgetSnapshot');
    buildWidgetSnapshot.mockClear();
    await press(`Log a use of ${name}`);
    expect(buildWidgetSnapshot).toHaveBeenCalledTimes(expectedCount);
  });

  it('send an unchanged snapshot once', async () => {
    const app = await renderWithWidget();
    await app.setAppState('background');
    await app.setAppState('active');
    expect(app.services.widgetUpdater.update).toHaveBeenCalledTimes(1);
  });

  it('are retried after a failure when the app goes to the background', async () => {
    const update = jest.fn().mockRejectedValueOnce(new Error('disk full')).mockResolvedValue();
    const app = await renderWithWidget({ services: { widgetUpdater: { update } } });
    await app.setAppState('background');
    expect(update).toHaveBeenCalledTimes(2);
  });
});

describe('Settings > Widgets', () => {
  it('shows the chosen item in the preview and on the widget', async () => {
    const app = await renderWithWidget({ initialUrl: SETTINGS_URL, preferences: {} });
    await press('Item, Choose');
    await press('Laptop', 'radio');
    expect(await findPreview('Laptop, €11.00, per day')).toBeOnTheScreen();
    expect(getWidgetText(app)).toBe('Laptop, €11.00, per day');
  });

  it('changes the figure', async () => {
    const app = await renderWithWidget({ initialUrl: SETTINGS_URL });
    await press('Per day', 'radio');
    expect(getWidgetText(app)).toBe('Wool coat, $1.12, per day');
  });

  it('starts another item in its own tracking mode', async () => {
    const preferences = { widgetItemId: coat.id, widgetFigure: 'use' };
    const app = await renderWithWidget({ initialUrl: SETTINGS_URL, preferences });
    await press('Item, Wool coat');
    await press('Laptop', 'radio');
    expect(getWidgetText(app)).toBe('Laptop, €11.00, per day');
  });

  it('changes the currency of the month widget', async () => {
    const app = await renderWithWidget({ initialUrl: SETTINGS_URL });
    await press('Currency, USD');
    await press(/, EUR$/, 'radio');
    expect(getWidgetText(app, 'MonthWidget')).toBe('Spent in January, €110, of €400');
  });

  it('opens the editor when there is no item to choose', async () => {
    await renderWithWidget({ initialUrl: SETTINGS_URL, records: [], preferences: {} });
    await press('Add an item');
    expect(await screen.findByText('New item')).toBeOnTheScreen();
  });
});
