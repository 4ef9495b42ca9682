import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Meter } from '@/components/Meter';
import { Notice } from '@/components/Notice';
import { SplitRow } from '@/components/SplitRow';
import { Touchable } from '@/components/Touchable';
import { calculateAllowanceRatio, calculateOverspend } from '@/domain/allowance';
import type { CurrencyCode } from '@/domain/records';
import { useToday } from '@/hooks/useToday';
import { useFormatters } from '@/i18n/LocaleProvider';
import { AllowanceSheet } from '@/screens/AllowancesScreen/AllowanceSheet';
import { useAppSelector } from '@/store/hooks';
import { selectMonthlySpend } from '@/store/itemSelectors';
import { selectAllowanceAmount } from '@/store/settingsSelectors';

export function MonthlySpend({ currency }: { currency: CurrencyCode }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatters();
  const today = useToday();
  const spend = useAppSelector((state) => selectMonthlySpend(state, currency, today));
  const allowance = useAppSelector((state) => selectAllowanceAmount(state, currency));
  const [isEditing, setIsEditing] = useState(false);

  const month = formatDate(today, 'month');
  const overspend = calculateOverspend(spend, allowance);
  const spendLabel = t('allowance.spentIn', { month });
  const spendText = formatAmount(spend, currency);
  const allowanceText =
    allowance === null
      ? t('allowance.set')
      : t('allowance.amount', { amount: formatAmount(allowance, currency) });

  return (
    <>
      <Touchable
        label={`${spendLabel} ${spendText}, ${allowanceText}`}
        onPress={() => setIsEditing(true)}
        style={styles.button}
      >
        <SplitRow>
          <AppText variant="caption" color="onGradient">
            {spendLabel} <AppText variant="labelStrong">{spendText}</AppText>
          </AppText>
          <AppText variant="caption" color="onGradient" style={allowance === null && styles.link}>
            {allowanceText}
          </AppText>
        </SplitRow>
        {allowance !== null && (
          <View aria-hidden>
            <Meter
              label={allowanceText}
              ratio={calculateAllowanceRatio(spend, allowance)}
              tone={overspend ? 'warning' : 'primary'}
            />
          </View>
        )}
      </Touchable>
      {overspend && (
        <Notice
          tone="warning"
          message={t('allowance.over', { amount: formatAmount(overspend, currency), month })}
        />
      )}
      {isEditing && <AllowanceSheet currency={currency} onClose={() => setIsEditing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', gap: 6 },
  link: { textDecorationLine: 'underline' },
});
