import { screen } from '@testing-library/react-native';

import { buildItem, NOW } from '../builders';
import { renderApp } from '../renderApp';
import { press } from '../userActions';

const SETTINGS_URL = 'wellworn://settings';
const PURCHASE_LABEL = 'Continue for $14.99 a year';
const LIFETIME = { tier: 'lifetime', expiresAt: null };
const item = buildItem();

function findPlusCard(description) {
  return screen.findByRole('button', { name: `Wellworn Plus, ${description}` });
}

describe.each([
  ['Trend', `wellworn://items/${item.id}/trend`],
  ['Compare', 'wellworn://compare'],
  ['Export', 'wellworn://settings/export'],
  ['Widgets', 'wellworn://settings/widgets'],
])('the link to %s', (_name, initialUrl) => {
  it.each(['free', 'lapsed'])('shows the paywall when Plus is %s', async (entitlement) => {
    await renderApp({ records: [item], initialUrl, entitlement });
    expect(await screen.findByRole('button', { name: PURCHASE_LABEL })).toBeOnTheScreen();
  });

  it('replaces the paywall with its screen after a purchase', async () => {
    await renderApp({ records: [item], initialUrl });
    await press(PURCHASE_LABEL);
    expect(await screen.findByRole('button', { name: 'Back' })).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: 'Wellworn Plus' })).not.toBeOnTheScreen();
  });
});

it('takes the entitlement from the store on launch', async () => {
  const app = await renderApp();
  app.services.billing.entitlement = LIFETIME;
  await app.relaunch({ initialUrl: SETTINGS_URL });
  expect(await findPlusCard('Lifetime plan')).toBeOnTheScreen();
});

it('takes a refund from the store on foreground', async () => {
  const app = await renderApp({ entitlement: 'lifetime', initialUrl: SETTINGS_URL });
  app.services.billing.entitlement = { tier: 'free', expiresAt: null };
  await app.advanceDays(0);
  expect(await findPlusCard('Photos, trends, widgets and more')).toBeOnTheScreen();
});

describe.each(['offline', 'unavailable'])('while the store is %s', (billingOutcome) => {
  const options = { entitlement: 'monthly', billingOutcome, initialUrl: SETTINGS_URL };

  it('keeps the plan before its expiry', async () => {
    const app = await renderApp(options);
    await app.advanceDays(30);
    expect(await findPlusCard('Monthly plan, paid until Feb 10, 2027')).toBeOnTheScreen();
  });

  it('ends the plan at its expiry', async () => {
    const app = await renderApp(options);
    await app.advanceDays(31);
    expect(await findPlusCard('Ended on Feb 10, 2027')).toBeOnTheScreen();
  });
});

describe('an expiry while the app is open', () => {
  async function renderExpiringApp(initialUrl) {
    const entitlement = { tier: 'monthly', expiresAt: new Date(+NOW + 200).toISOString() };
    const options = { records: [item], preferences: { entitlement }, billingOutcome: 'offline' };
    return renderApp({ ...options, initialUrl });
  }

  it('locks the open Plus screen', async () => {
    const app = await renderExpiringApp('wellworn://settings/export');
    await screen.findByRole('button', { name: 'Export CSV' });
    app.services.clock.advance(1, 'second');
    expect(await screen.findByRole('heading', { name: 'Wellworn Plus' })).toBeOnTheScreen();
  });

  it('takes a renewal from the store', async () => {
    const app = await renderExpiringApp(SETTINGS_URL);
    Object.assign(app.services.billing, {
      outcome: 'succeed',
      entitlement: { tier: 'monthly', expiresAt: new Date(2027, 1, 10, 12).toISOString() },
    });
    app.services.clock.advance(1, 'second');
    expect(await findPlusCard('Monthly plan, paid until Feb 10, 2027')).toBeOnTheScreen();
  });
});
