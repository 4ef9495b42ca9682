import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Section } from '@/components/Section';
import { getDecisionDate, type Decision } from '@/domain/coolingOff';
import type { CoolingEntry } from '@/domain/records';
import { useFormatters } from '@/i18n/LocaleProvider';
import { reopenEntry } from '@/store/coolingThunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectItem } from '@/store/itemSelectors';
import { spacing } from '@/themes/tokens';

interface DecisionSectionProps {
  entry: CoolingEntry;
  decision: Decision;
}

/** The outcome of a decided entry. Unless it has an item, it can be put back. */
export function DecisionSection({ entry, decision }: DecisionSectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatters();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const item = useAppSelector((state) => selectItem(state, entry.itemId ?? ''));
  const amount = formatAmount(entry.price, entry.currency);
  const date = formatDate(getDecisionDate(entry));

  return (
    <Section title={t(`cooling.decidedOn.${decision}`, { date })}>
      <View style={styles.content}>
        {decision === 'skipped' ? (
          <Notice tone="success" message={t('cooling.detail.kept', { amount })} />
        ) : (
          <Notice message={item ? t('cooling.detail.inItems') : t('cooling.detail.itemDeleted')} />
        )}
        {item ? (
          <Button
            label={t('cooling.detail.openItem')}
            variant="secondary"
            onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
          />
        ) : (
          <Button
            label={t('cooling.actions.putBack')}
            icon="undo-variant"
            variant="secondary"
            onPress={() => dispatch(reopenEntry(entry))}
          />
        )}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
