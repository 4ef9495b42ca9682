import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { playSuccessHaptic } from '@/components/haptics';
import { showToast } from '@/components/Toast';
import type { Tone } from '@/components/tones';
import { isEntitlementActive, type PlanId } from '@/domain/entitlement';
import { BillingError, type BillingErrorCode } from '@/services/billing';
import { useServices } from '@/services/ServicesContext';
import { useAppDispatch } from '@/store/hooks';
import { preferencesChanged } from '@/store/preferencesSlice';

type CheckoutRequest = { type: 'purchase'; planId: PlanId } | { type: 'restore' };

interface CheckoutNotice {
  message: string;
  tone: Tone;
}

export interface Checkout {
  /** Does nothing while another request is pending. */
  sendRequest(request: CheckoutRequest): void;
  pendingType: CheckoutRequest['type'] | null;
  /** Why the last request did not unlock Plus. Null after the user cancels. */
  notice: CheckoutNotice | null;
}

export function getBillingErrorCode(error: unknown): BillingErrorCode {
  return error instanceof BillingError ? error.code : 'failed';
}

/** Purchases and restores. A result is stored even if the user has left the paywall by then. */
export function useCheckout(): Checkout {
  const { t } = useTranslation();
  const { billing, clock } = useServices();
  const dispatch = useAppDispatch();
  const [notice, setNotice] = useState<CheckoutNotice | null>(null);

  function showNotice(message: string, tone: Tone): void {
    setNotice({ message, tone });
    AccessibilityInfo.announceForAccessibility(message);
  }

  const { mutate, isPending, variables } = useMutation({
    mutationFn: (request: CheckoutRequest) =>
      request.type === 'purchase' ? billing.purchase(request.planId) : billing.restore(),
    gcTime: 0,
    onMutate: () => setNotice(null),
    onSuccess(entitlement, { type }) {
      if (isEntitlementActive(entitlement, clock.now())) {
        dispatch(preferencesChanged({ entitlement }));
        playSuccessHaptic();
        showToast({ message: type === 'purchase' ? t('plus.purchased') : t('plus.restored') });
      } else if (type === 'restore') {
        showNotice(t('plus.nothingToRestore'), 'neutral');
      } else {
        showNotice(t('plus.errors.purchase'), 'danger');
      }
    },
    onError(error, { type }) {
      const code = getBillingErrorCode(error);
      if (code === 'cancelled') return;
      showNotice(t(`plus.errors.${code === 'failed' ? type : code}`), 'danger');
    },
  });

  return {
    sendRequest(request) {
      if (!isPending) mutate(request);
    },
    pendingType: isPending ? variables.type : null,
    notice,
  };
}
