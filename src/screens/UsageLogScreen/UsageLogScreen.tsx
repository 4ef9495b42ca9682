import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { HeroFigure } from '@/components/screen/HeroFigure';
import { ListScreen } from '@/components/screen/ListScreen';
import { MissingRecordScreen } from '@/components/screen/MissingRecordScreen';
import { TopBar } from '@/components/screen/TopBar';
import { StateMessage } from '@/components/StateMessage';
import { sortLatestFirst } from '@/domain/dates';
import type { UsageRecord } from '@/domain/records';
import { useItemSummary } from '@/hooks/useItemSummaries';
import { useFormatters } from '@/i18n/LocaleProvider';
import type { ScreenProps } from '@/routes';
import { InitialUsageRow, UsageRow } from '@/screens/ItemDetailScreen/UsageRow';
import { UsageSheet } from '@/screens/ItemDetailScreen/UsageSheet';
import { useAppSelector } from '@/store/hooks';
import { selectUsageRecords } from '@/store/itemSelectors';

export function UsageLogScreen({ navigation, route }: ScreenProps<'UsageLog'>): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatUnitCost } = useFormatters();
  const { itemId } = route.params;
  const summary = useItemSummary(itemId);
  const usageRecords = useAppSelector((state) => selectUsageRecords(state, itemId));
  const rows = useMemo(() => sortLatestFirst(usageRecords), [usageRecords]);
  const [sheet, setSheet] = useState<{ usageRecord?: UsageRecord } | null>(null);

  if (!summary) return <MissingRecordScreen onBack={navigation.goBack} />;
  const { item, costs } = summary;
  const costText =
    costs.costPerUse &&
    t('units.use.cost', { cost: formatUnitCost(costs.costPerUse, item.currency) });

  return (
    <>
      <ListScreen
        topBar={<TopBar title={item.name} onBack={navigation.goBack} />}
        hero={
          <HeroFigure
            label={t('usage.title')}
            figure={formatNumber(costs.usageCount)}
            caption={costText ?? undefined}
          />
        }
        footer={<Button label={t('usage.log')} icon="plus" onPress={() => setSheet({})} />}
        rows={rows}
        getRowKey={({ id }) => id}
        renderRow={(usageRecord) => (
          <UsageRow usageRecord={usageRecord} onPress={() => setSheet({ usageRecord })} />
        )}
        emptyState={
          costs.usageCount === 0 && (
            <StateMessage title={t('units.noUses')} message={t('usage.empty')} />
          )
        }
        panelFooter={<InitialUsageRow count={item.initialUsageCount} />}
      />
      {sheet && (
        <UsageSheet item={item} usageRecord={sheet.usageRecord} onClose={() => setSheet(null)} />
      )}
    </>
  );
}
