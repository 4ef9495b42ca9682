import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Figure } from '@/components/Figure';
import { Icon } from '@/components/Icon';
import { RowTitle } from '@/components/RowTitle';
import { TONE_COLORS } from '@/components/tones';
import { Touchable } from '@/components/Touchable';
import { useListRowStyles } from '@/components/useListRowStyles';
import {
  calculateWaitProgress,
  getDecisionDate,
  isDecision,
  type Decision,
} from '@/domain/coolingOff';
import type { CalendarDate, CoolingEntry } from '@/domain/records';
import { useFormatters } from '@/i18n/LocaleProvider';
import { useLayout } from '@/themes/LayoutContext';
import { useTheme } from '@/themes/ThemeContext';
import { radii, sizes } from '@/themes/tokens';

import { CountdownRing } from './CountdownRing';

// A longer price moves under the name, where it has the row's whole width.
const MAX_INLINE_PRICE_LENGTH = 10;

const DECISION_ICONS = {
  bought: { name: 'shopping-outline', tone: 'neutral' },
  skipped: { name: 'piggy-bank-outline', tone: 'success' },
} as const;

function DecisionIcon({ decision }: { decision: Decision }): ReactNode {
  const { colors } = useTheme();
  const { name, tone } = DECISION_ICONS[decision];
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <View style={[styles.iconCircle, { backgroundColor: colors[background] }]}>
      <Icon name={name} color={foreground} size={22} />
    </View>
  );
}

interface EntryRowProps {
  entry: CoolingEntry;
  today: CalendarDate;
  onPress(): void;
}

/** A waiting or a decided entry. */
export function EntryRow({ entry, today, onPress }: EntryRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatters();
  const { hasLargeText } = useLayout();
  const rowStyles = useListRowStyles();

  const decision = isDecision(entry.state) ? entry.state : null;
  const progress = calculateWaitProgress(entry, today);
  const price = formatAmount(entry.price, entry.currency);
  const status = decision
    ? t(`cooling.decidedOn.${decision}`, { date: formatDate(getDecisionDate(entry)) })
    : t('cooling.daysLeft', { count: progress.remainingDayCount });
  const isStacked = hasLargeText || price.length > MAX_INLINE_PRICE_LENGTH;

  return (
    <Touchable
      label={`${entry.name}, ${price}, ${status}`}
      onPress={onPress}
      style={[rowStyles.row, rowStyles.divider]}
    >
      {!hasLargeText &&
        (decision ? <DecisionIcon decision={decision} /> : <CountdownRing progress={progress} />)}
      <View style={isStacked ? rowStyles.stackedText : rowStyles.inlineText}>
        <View style={styles.description}>
          <RowTitle>{entry.name}</RowTitle>
          <AppText variant="caption" color="onSurfaceMuted">
            {status}
          </AppText>
        </View>
        {isStacked ? (
          <Figure text={price} variant="amountSmall" color="onSurface" />
        ) : (
          <AppText variant="amountSmall" style={styles.price}>
            {price}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  iconCircle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  description: { flexShrink: 1, gap: 2 },
  price: { flexShrink: 0 },
});
