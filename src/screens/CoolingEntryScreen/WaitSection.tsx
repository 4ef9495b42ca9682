import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Meter } from '@/components/Meter';
import { Section } from '@/components/Section';
import { calculateWaitProgress } from '@/domain/coolingOff';
import type { CoolingEntry } from '@/domain/records';
import { useToday } from '@/hooks/useToday';
import { useFormatters } from '@/i18n/LocaleProvider';
import { spacing } from '@/themes/tokens';

import { DecisionButtons } from './DecisionButtons';

/** The progress and the choices of an undecided entry. */
export function WaitSection({ entry }: { entry: CoolingEntry }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { elapsedDayCount, remainingDayCount, ratio } = calculateWaitProgress(entry, useToday());
  const isReady = remainingDayCount === 0;
  return (
    <Section
      title={
        isReady ? t('cooling.detail.ready') : t('cooling.daysLeft', { count: remainingDayCount })
      }
      accessory={
        <AppText variant="caption" color="onSurfaceMuted" style={styles.date}>
          {isReady
            ? t('cooling.waited', { count: elapsedDayCount })
            : t('cooling.decideOn', { date: formatDate(entry.decideAfter) })}
        </AppText>
      }
    >
      <View style={styles.content}>
        <Meter label={t('cooling.detail.progress')} ratio={ratio} />
        <AppText color="onSurfaceMuted">
          {isReady ? t('cooling.detail.stillWant') : t('cooling.detail.decideEarly')}
        </AppText>
        <DecisionButtons entry={entry} />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  date: { paddingVertical: spacing.xs },
  content: { gap: spacing.md },
});
