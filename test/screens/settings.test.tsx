import { screen } from '@testing-library/react-native';

import { darkColors } from '@/themes/colors';

import { buildItem, buildSettings } from '../builders';
import { renderApp } from '../renderApp';
import { press } from '../userActions';

const SETTINGS_URL = 'wellworn://settings';
const LANGUAGE_URL = 'wellworn://settings/language';

it('stores no settings record until the user changes one', async () => {
  const app = await renderApp({ initialUrl: SETTINGS_URL });
  expect(await app.readRecords('settings')).toEqual([]);
});

describe('changing the default currency', () => {
  async function chooseEuro(records = []) {
    const app = await renderApp({ records, initialUrl: SETTINGS_URL });
    await press('Default currency, USD');
    await press('Euro, EUR', 'radio');
    return app;
  }

  it('applies to new items', async () => {
    await chooseEuro();
    await press('Items', 'tab');
    await press('Add an item');
    expect(await screen.findByRole('button', { name: 'Currency: EUR' })).toBeOnTheScreen();
  });

  it('leaves existing items unchanged', async () => {
    const item = buildItem();
    const app = await chooseEuro([item]);
    expect(await app.readRecords('item')).toEqual([item]);
  });
});

describe('language', () => {
  it('switches the text at once', async () => {
    await renderApp({ initialUrl: LANGUAGE_URL });
    await press('Deutsch (Deutschland)', 'radio');
    expect(await screen.findByRole('heading', { name: 'Sprache' })).toBeOnTheScreen();
  });

  it('follows the region of the chosen tag for dates', async () => {
    await renderApp({ initialUrl: LANGUAGE_URL });
    await press('English (UK)', 'radio');
    expect(await screen.findByText('10 Jan 2027')).toBeOnTheScreen();
  });

  it('prefers the stored language to the device’s', async () => {
    await renderApp({ records: [buildSettings({ language: 'ja-JP' })], initialUrl: LANGUAGE_URL });
    expect(screen.getByRole('heading', { name: '言語' })).toBeOnTheScreen();
  });
});

it('applies the dark appearance over a light system', async () => {
  await renderApp({ initialUrl: SETTINGS_URL });
  await press('Appearance, System');
  await press('Dark', 'radio');
  expect(await screen.findByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: darkColors.headline,
  });
});

it('opens the privacy statement', async () => {
  await renderApp({ initialUrl: SETTINGS_URL });
  await press('Privacy');
  expect(await screen.findByText(/never uploads a photo/)).toBeOnTheScreen();
});
