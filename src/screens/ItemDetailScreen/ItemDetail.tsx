import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Columns } from '@/components/Columns';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/screen/Screen';
import { TopBar } from '@/components/screen/TopBar';
import { Section } from '@/components/Section';
import type { ItemSummary } from '@/domain/costs';
import { usePlusBadge } from '@/hooks/usePlusBadge';

import { CostFigures } from './CostFigures';
import { ExtraCostSection } from './ExtraCostSection';
import { GoalSection } from './GoalSection';
import { HistorySection } from './HistorySection';
import { ItemHeading } from './ItemHeading';
import { ItemPhoto } from './ItemPhoto';
import { NetCostCard } from './NetCostCard';
import { UsageSection } from './UsageSection';
import { UsageSheet } from './UsageSheet';

interface ItemDetailProps {
  summary: ItemSummary;
  /** Absent when the detail is a pane beside the list. */
  onBack?(): void;
}

export function ItemDetail({ summary, onBack }: ItemDetailProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plusBadge = usePlusBadge();
  const [isLoggingUse, setIsLoggingUse] = useState(false);
  const { item } = summary;
  const routeParams = { itemId: item.id };

  return (
    <Screen
      topBar={
        <TopBar onBack={onBack}>
          <IconButton
            label={t('detail.share')}
            icon="share-variant-outline"
            onPress={() => navigation.navigate('ShareCard', routeParams)}
          />
          <IconButton
            label={t('detail.edit')}
            icon="pencil-outline"
            onPress={() => navigation.navigate('ItemEditor', routeParams)}
          />
        </TopBar>
      }
      hero={
        <>
          <ItemHeading summary={summary} />
          <CostFigures summary={summary} />
          <NetCostCard summary={summary} />
        </>
      }
      footer={<Button label={t('usage.log')} icon="plus" onPress={() => setIsLoggingUse(true)} />}
    >
      <GoalSection summary={summary} />
      <Columns>
        <Button
          label={t('detail.trend')}
          icon="chart-line"
          badge={plusBadge}
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate('Trend', routeParams)}
        />
        <Button
          label={t('detail.compare')}
          icon="scale-balance"
          badge={plusBadge}
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate('Compare', routeParams)}
        />
      </Columns>
      <ItemPhoto item={item} />
      <UsageSection item={item} />
      {item.notes && (
        <Section title={t('common.notes')}>
          <AppText selectable>{item.notes}</AppText>
        </Section>
      )}
      <ExtraCostSection item={item} />
      <HistorySection item={item} />
      {isLoggingUse && <UsageSheet item={item} onClose={() => setIsLoggingUse(false)} />}
    </Screen>
  );
}
