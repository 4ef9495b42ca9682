import { act, screen } from '@testing-library/react-native';
import Papa from 'papaparse';
import { Linking } from 'react-native';

import { BillingError } from '@/services/billing';

import { buildItem } from '../builders';
import { renderApp } from '../renderApp';
import { press } from '../userActions';

const PURCHASE_LABEL = 'Continue for $14.99 a year';
const FREE_CARD_LABEL = 'Wellworn Plus, Photos, trends, widgets and more';

async function openPaywall(options = {}) {
  const app = await renderApp({ initialUrl: 'wellworn://settings', ...options });
  await press(/^Wellworn Plus/);
  return app;
}

function findButton(name) {
  return screen.findByRole('button', { name });
}

it('acceptance check 9: Export CSV opens the paywall, then exports one row per item', async () => {
  const records = [buildItem({ name: 'Bike' }), buildItem({ name: 'Coat' })];
  const app = await renderApp({ records, initialUrl: 'wellworn://settings' });
  await press('Export CSV, Plus');
  await press(PURCHASE_LABEL);
  await press('Export CSV');

  const [{ content }] = app.services.shareSheet.shareFile.mock.lastCall;
  const [, ...rows] = Papa.parse(content, { skipEmptyLines: true }).data;
  expect(rows).toEqual([expect.arrayContaining(['Bike']), expect.arrayContaining(['Coat'])]);
});

describe('the plans', () => {
  it('shows the prices of the store, with the yearly plan selected', async () => {
    await openPaywall();
    expect(await screen.findByLabelText('Yearly, $14.99, Billed once a year')).toBeChecked();
    expect(screen.getByLabelText('Monthly, $1.99, Billed every month')).not.toBeChecked();
    expect(screen.getByLabelText('Lifetime, $39.99, Pay once')).not.toBeChecked();
  });

  it('selects the first plan when the store has no yearly plan', async () => {
    const app = await renderApp();
    app.services.billing.getPlans = async () => [{ id: 'lifetime', price: '39,99 €' }];
    await app.openUrl('wellworn://plus');
    expect(await findButton('Continue for 39,99 € once')).toBeOnTheScreen();
  });

  it.each([
    ['pending', 'Getting prices…'],
    ['offline', 'You’re offline'],
    ['unavailable', 'The store isn’t available'],
  ])('shows a message when the store is %s', async (billingOutcome, title) => {
    await openPaywall({ billingOutcome });
    expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
  });

  it('shows an error when loading them fails', async () => {
    const app = await renderApp();
    app.services.billing.getPlans = () => Promise.reject(new BillingError('failed'));
    await app.openUrl('wellworn://plus');
    expect(await screen.findByText('The plans didn’t load')).toBeOnTheScreen();
  });

  it('loads them on Try again', async () => {
    const app = await openPaywall({ billingOutcome: 'offline' });
    await screen.findByText('You’re offline');
    app.services.billing.outcome = 'succeed';
    await press('Try again');
    expect(await findButton(PURCHASE_LABEL)).toBeOnTheScreen();
  });
});

describe('a purchase', () => {
  it.each([
    ['Monthly', 'Continue for $1.99 a month', 'Monthly plan, paid until Feb 10, 2027'],
    ['Yearly', 'Continue for $14.99 a year', 'Yearly plan, paid until Jan 10, 2028'],
    ['Lifetime', 'Continue for $39.99 once', 'Lifetime plan'],
  ])('of %s returns to Settings, which shows the plan', async (plan, buttonLabel, summary) => {
    await openPaywall();
    await press(new RegExp(`^${plan},`), 'radio');
    await press(buttonLabel);
    expect(await findButton(`Wellworn Plus, ${summary}`)).toBeOnTheScreen();
  });

  it('shows no error when it is cancelled', async () => {
    await openPaywall({ billingOutcome: 'cancel' });
    await press(PURCHASE_LABEL);
    expect(await screen.findByRole('button', { name: PURCHASE_LABEL, busy: false })).toBeEnabled();
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  describe.each([
    ['fail', 'The purchase didn’t go through. Try again.'],
    ['offline', 'You’re offline. Connect to the internet and try again.'],
    ['unavailable', 'The store isn’t available right now. Try again later.'],
  ])('with the outcome %s', (outcome, expectedMessage) => {
    async function attemptPurchase() {
      const app = await openPaywall();
      await findButton(PURCHASE_LABEL);
      app.services.billing.outcome = outcome;
      await press(PURCHASE_LABEL);
      await screen.findByRole('alert');
    }

    it('names the cause', async () => {
      await attemptPurchase();

      expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    });

    it('unlocks nothing', async () => {
      await attemptPurchase();
      await press('Close');

      expect(await findButton(FREE_CARD_LABEL)).toBeOnTheScreen();
    });
  });

  it('cannot be started again while it is pending', async () => {
    const app = await openPaywall();
    await findButton(PURCHASE_LABEL);
    app.services.billing.outcome = 'pending';
    await press(PURCHASE_LABEL);
    expect(await screen.findByRole('button', { name: PURCHASE_LABEL, busy: true })).toBeDisabled();
  });

  it('is stored when it completes after the paywall is closed', async () => {
    const app = await openPaywall();
    let resolvePurchase;
    app.services.billing.purchase = () => new Promise((resolve) => (resolvePurchase = resolve));
    await press(PURCHASE_LABEL);
    await press('Close');
    await act(async () => resolvePurchase({ tier: 'lifetime', expiresAt: null }));
    expect(await findButton('Wellworn Plus, Lifetime plan')).toBeOnTheScreen();
  });
});

describe('Restore purchases', () => {
  it('unlocks an earlier purchase', async () => {
    await openPaywall({ entitlement: 'restorable' });
    await press('Restore purchases');
    expect(await findButton(/Yearly plan, paid until Jan 10, 2028/)).toBeOnTheScreen();
  });

  it('says when there is nothing to restore', async () => {
    await openPaywall();
    await press('Restore purchases');
    expect(await screen.findByText(/^There’s nothing to restore/)).toBeOnTheScreen();
  });

  it('shows an error when it fails', async () => {
    await openPaywall({ billingOutcome: 'fail' });
    await press('Restore purchases');
    expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t be restored/);
  });
});

describe('with Plus', () => {
  it('shows the current plan instead of the offer', async () => {
    await openPaywall({ entitlement: 'monthly' });
    expect(await screen.findByText('Monthly plan, paid until Feb 10, 2027')).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
  });

  it('links a subscription to the store account', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await openPaywall({ entitlement: 'monthly' });
    await press('Manage subscription');
    expect(openUrl).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions');
  });

  it('has no subscription to manage on the lifetime plan', async () => {
    await openPaywall({ entitlement: 'lifetime' });
    await screen.findByText('You have Plus');
    expect(screen.queryByText('Manage subscription')).not.toBeOnTheScreen();
  });
});

it('says when a lapsed plan ended', async () => {
  await openPaywall({ entitlement: 'lapsed' });
  expect(await screen.findByText(/^Your Plus ended on Jan 9, 2027\./)).toBeOnTheScreen();
});

it('links to the privacy statement', async () => {
  await openPaywall();
  await press('Privacy');
  expect(await screen.findByText('No account, no ads, no tracking.')).toBeOnTheScreen();
});
