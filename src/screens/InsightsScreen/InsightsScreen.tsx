import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AddItemButton } from '@/components/AddItemButton';
import { Screen } from '@/components/screen/Screen';
import { TabHeading } from '@/components/screen/TabHeading';
import { StateMessage } from '@/components/StateMessage';
import { useAppSelector } from '@/store/hooks';
import { selectItems } from '@/store/itemSelectors';

import { InsightsPanel } from './InsightsPanel';

export function InsightsScreen(): ReactNode {
  const { t } = useTranslation();
  const hasItems = useAppSelector((state) => selectItems(state).length > 0);
  if (hasItems) return <InsightsPanel />;
  return (
    <Screen isTabRoot hero={<TabHeading title={t('tabs.insights')} />}>
      <StateMessage
        icon="chart-line"
        title={t('insights.empty.title')}
        message={t('insights.empty.message')}
      >
        <AddItemButton />
      </StateMessage>
    </Screen>
  );
}
