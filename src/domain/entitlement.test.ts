import { isEntitlementActive } from './entitlement';

const now = new Date('2027-01-10T08:00:00.000Z');

it.each([
  ['free', null, false],
  ['lifetime', null, true],
  ['monthly', '2027-01-10T08:00:00.001Z', true],
  ['monthly', '2027-01-10T08:00:00.000Z', false],
])('reports the %s tier expiring at %s as active: %s', (tier, expiresAt, expected) => {
  expect(isEntitlementActive({ tier, expiresAt }, now)).toBe(expected);
});
