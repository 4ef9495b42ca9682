import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CheckCircle } from '@/components/CheckCircle';
import { SplitRow } from '@/components/SplitRow';
import { Touchable } from '@/components/Touchable';
import type { Plan } from '@/services/billing';
import { createStyles } from '@/themes/ThemeContext';
import { radii, sizes, spacing } from '@/themes/tokens';

interface PlanOptionProps {
  plan: Plan;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect(): void;
}

export function PlanOption({ plan, isSelected, isDisabled, onSelect }: PlanOptionProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = t(`plus.plans.${plan.id}.name`);
  const billingText = t(`plus.plans.${plan.id}.billing`);
  return (
    <Touchable
      label={`${name}, ${plan.price}, ${billingText}`}
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selected]}
    >
      <CheckCircle isChecked={isSelected} />
      <SplitRow style={styles.content}>
        <View style={styles.description}>
          <AppText variant="strong">{name}</AppText>
          <AppText variant="caption" color="onSurfaceMuted">
            {billingText}
          </AppText>
        </View>
        <AppText variant="amountSmall">{plan.price}</AppText>
      </SplitRow>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.listRow,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.group,
    borderWidth: 1,
    borderColor: colors.border,
  },
  // The padding makes up for the thicker border, so that selecting a plan moves nothing.
  selected: {
    paddingHorizontal: spacing.lg - 1,
    paddingVertical: spacing.md - 1,
    borderWidth: 2,
    borderColor: colors.primary,
  },
  content: { flex: 1 },
  description: { flexShrink: 1 },
}));
