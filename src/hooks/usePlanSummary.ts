import { useTranslation } from 'react-i18next';

import { toCalendarDate } from '@/domain/dates';
import { useFormatters } from '@/i18n/LocaleProvider';

import { useEntitlement } from './useEntitlement';

/** The user's plan and its expiry as one line, or null on the free tier. */
export function usePlanSummary(): string | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { tier, expiresAt, status } = useEntitlement();
  if (tier === 'free') return null;

  const plan = t(`plus.plans.${tier}.current`);
  if (expiresAt === null) return plan;
  const date = formatDate(toCalendarDate(expiresAt));
  return status === 'active' ? t('plus.paidUntil', { plan, date }) : t('plus.ended', { date });
}
