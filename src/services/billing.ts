import type { Entitlement, PlanId } from '@/domain/entitlement';

export interface Plan {
  id: PlanId;
  /** Localized by the store. */
  price: string;
}

export type BillingErrorCode = 'cancelled' | 'failed' | 'offline' | 'unavailable';

export class BillingError extends Error {
  constructor(readonly code: BillingErrorCode) {
    super(`Billing request ended with code "${code}"`);
    this.name = 'BillingError';
  }
}

/** Every method rejects with a `BillingError`. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  purchase(planId: PlanId): Promise<Entitlement>;
  /** Resolves with the free entitlement when there is nothing to restore. */
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}
