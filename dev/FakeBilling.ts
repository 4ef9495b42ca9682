import dayjs from 'dayjs';

import {
  FREE_ENTITLEMENT,
  isEntitlementActive,
  type Entitlement,
  type PlanId,
} from '@/domain/entitlement';
import { BillingError, type Billing, type Plan } from '@/services/billing';
import type { Clock } from '@/services/types';

import type { DevOptions } from './options';

const PLANS: Plan[] = [
  { id: 'monthly', price: '$1.99' },
  { id: 'yearly', price: '$14.99' },
  { id: 'lifetime', price: '$39.99' },
];

export interface FakeBillingOptions {
  clock: Clock;
  outcome: DevOptions['billing'];
  /** `lapsed` expired yesterday. `restorable` is free until `restore` finds a yearly plan. */
  startingEntitlement: DevOptions['entitlement'];
  onEntitlementChange?(entitlement: Entitlement): Promise<void>;
}

function createEntitlement(planId: PlanId, purchasedAt: Date): Entitlement {
  if (planId === 'lifetime') return { tier: planId, expiresAt: null };
  const term = planId === 'monthly' ? 'month' : 'year';
  return { tier: planId, expiresAt: dayjs(purchasedAt).add(1, term).toISOString() };
}

function createStartingEntitlement(name: DevOptions['entitlement'], now: Date): Entitlement {
  if (name === 'free' || name === 'restorable') return FREE_ENTITLEMENT;
  if (name !== 'lapsed') return createEntitlement(name, now);
  return { tier: 'yearly', expiresAt: dayjs(now).subtract(1, 'day').toISOString() };
}

/** A store with fixed prices. A subscription never renews, so it lapses when the clock passes it. */
export class FakeBilling implements Billing {
  outcome: DevOptions['billing'];
  entitlement: Entitlement;

  constructor(private readonly options: FakeBillingOptions) {
    this.outcome = options.outcome;
    this.entitlement = createStartingEntitlement(options.startingEntitlement, options.clock.now());
  }

  async getPlans(): Promise<Plan[]> {
    await this.connect();
    return PLANS;
  }

  async getEntitlement(): Promise<Entitlement> {
    await this.connect();
    return this.entitlement;
  }

  async purchase(planId: PlanId): Promise<Entitlement> {
    await this.authorizeTransaction();
    return this.grantPlan(planId);
  }

  async restore(): Promise<Entitlement> {
    await this.authorizeTransaction();
    if (isEntitlementActive(this.entitlement, this.options.clock.now())) return this.entitlement;
    if (this.options.startingEntitlement === 'restorable') return this.grantPlan('yearly');
    return FREE_ENTITLEMENT;
  }

  private async connect(): Promise<void> {
    if (this.outcome === 'pending') await new Promise(() => {});
    if (this.outcome === 'offline' || this.outcome === 'unavailable') {
      throw new BillingError(this.outcome);
    }
  }

  private async authorizeTransaction(): Promise<void> {
    await this.connect();
    if (this.outcome === 'cancel') throw new BillingError('cancelled');
    if (this.outcome === 'fail') throw new BillingError('failed');
  }

  private async grantPlan(planId: PlanId): Promise<Entitlement> {
    this.entitlement = createEntitlement(planId, this.options.clock.now());
    await this.options.onEntitlementChange?.(this.entitlement);
    return this.entitlement;
  }
}
