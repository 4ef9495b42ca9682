import { FakeBilling } from './FakeBilling';

const clock = { now: () => new Date('2027-01-10T12:00:00.000Z') };

function createBilling(options = {}) {
  return new FakeBilling({ clock, outcome: 'succeed', startingEntitlement: 'free', ...options });
}

it('grants a yearly plan for one year', async () => {
  const billing = createBilling();

  await billing.purchase('yearly');

  expect(await billing.getEntitlement()).toEqual({
    tier: 'yearly',
    expiresAt: '2028-01-10T12:00:00.000Z',
  });
});

it.each([
  ['cancel', 'cancelled'],
  ['fail', 'failed'],
  ['offline', 'offline'],
  ['unavailable', 'unavailable'],
])('rejects a purchase when the outcome is %s', async (outcome, code) => {
  const billing = createBilling({ outcome });

  await expect(billing.purchase('lifetime')).rejects.toMatchObject({ code });
  expect(billing.entitlement.tier).toBe('free');
});

it.each([
  ['free', 'free'],
  ['lapsed', 'free'],
  ['restorable', 'yearly'],
  ['lifetime', 'lifetime'],
])('restores the starting entitlement %s as %s', async (startingEntitlement, tier) => {
  expect(await createBilling({ startingEntitlement }).restore()).toMatchObject({ tier });
});
