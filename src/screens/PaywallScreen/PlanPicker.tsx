import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { playSelectionHaptic } from '@/components/haptics';
import { Notice } from '@/components/Notice';
import type { PlanId } from '@/domain/entitlement';
import type { Plan } from '@/services/billing';

import { PlanOption } from './PlanOption';
import type { Checkout } from './useCheckout';

interface PlanPickerProps {
  plans: readonly Plan[];
  checkout: Checkout;
}

export function PlanPicker({ plans, checkout }: PlanPickerProps): ReactNode {
  const { t } = useTranslation();
  const [selectedId, setSelectedId] = useState<PlanId>('yearly');
  // A store can leave out a plan in some regions.
  const selectedPlan = plans.find(({ id }) => id === selectedId) ?? plans[0];

  return (
    <>
      <View role="radiogroup" aria-label={t('plus.plans.label')} style={styles.plans}>
        {plans.map((plan) => (
          <PlanOption
            key={plan.id}
            plan={plan}
            isSelected={plan === selectedPlan}
            isDisabled={checkout.pendingType !== null}
            onSelect={() => {
              playSelectionHaptic();
              setSelectedId(plan.id);
            }}
          />
        ))}
      </View>
      {checkout.notice && <Notice {...checkout.notice} />}
      {selectedPlan && (
        <Button
          label={t(`plus.plans.${selectedPlan.id}.purchase`, { price: selectedPlan.price })}
          isBusy={checkout.pendingType === 'purchase'}
          isDisabled={checkout.pendingType === 'restore'}
          onPress={() => checkout.sendRequest({ type: 'purchase', planId: selectedPlan.id })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ plans: { gap: 10 } });
