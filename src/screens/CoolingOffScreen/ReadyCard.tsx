import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Figure } from '@/components/Figure';
import { OutlinedCard } from '@/components/OutlinedCard';
import { SplitRow } from '@/components/SplitRow';
import { Touchable } from '@/components/Touchable';
import { calculateWaitProgress } from '@/domain/coolingOff';
import type { CalendarDate, CoolingEntry } from '@/domain/records';
import { useFormatters } from '@/i18n/LocaleProvider';
import { DecisionButtons } from '@/screens/CoolingEntryScreen/DecisionButtons';
import { useLayout } from '@/themes/LayoutContext';
import { createStyles } from '@/themes/ThemeContext';
import { spacing } from '@/themes/tokens';

interface ReadyCardProps {
  entry: CoolingEntry;
  today: CalendarDate;
  onPress(): void;
}

/** An entry whose wait has ended, with its three choices. */
export function ReadyCard({ entry, today, onPress }: ReadyCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { hasLargeText } = useLayout();
  const styles = useStyles();
  const price = formatAmount(entry.price, entry.currency);
  const sentences = [
    t('cooling.waited', { count: calculateWaitProgress(entry, today).elapsedDayCount }),
    entry.reason && t('cooling.quotedReason', { reason: entry.reason }),
  ];
  const description = sentences.filter(Boolean).join(' ');

  return (
    <OutlinedCard style={styles.card}>
      <Touchable
        label={`${entry.name}, ${price}, ${description}`}
        onPress={onPress}
        style={styles.summary}
      >
        <SplitRow>
          <AppText variant="strong">{entry.name}</AppText>
          {!hasLargeText && <AppText variant="amountSmall">{price}</AppText>}
        </SplitRow>
        {hasLargeText && <Figure text={price} variant="amountSmall" color="onSurface" />}
        <AppText color="onSurfaceMuted" numberOfLines={hasLargeText ? 6 : 3}>
          {description}
        </AppText>
      </Touchable>
      {/* The key keeps an open sheet from passing to another entry when the row is recycled. */}
      <DecisionButtons key={entry.id} entry={entry} />
    </OutlinedCard>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: 10, marginBottom: spacing.sm, borderWidth: 2, borderColor: colors.primary },
  summary: { gap: spacing.xs },
}));
