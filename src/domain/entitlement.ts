import type { Timestamp } from './records';

export type PlanId = 'monthly' | 'yearly' | 'lifetime';

export interface Entitlement {
  tier: 'free' | PlanId;
  /** Null for the free and lifetime tiers. */
  expiresAt: Timestamp | null;
}

export const FREE_ENTITLEMENT: Entitlement = { tier: 'free', expiresAt: null };

export function isEntitlementActive({ tier, expiresAt }: Entitlement, now: Date): boolean {
  return tier !== 'free' && (expiresAt === null || now.toISOString() < expiresAt);
}
