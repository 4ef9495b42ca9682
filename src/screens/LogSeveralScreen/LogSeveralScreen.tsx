import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AddItemButton } from '@/components/AddItemButton';
import { Screen } from '@/components/screen/Screen';
import { TopBar } from '@/components/screen/TopBar';
import { StateMessage } from '@/components/StateMessage';
import type { ScreenProps } from '@/routes';
import { useAppSelector } from '@/store/hooks';
import { selectPerUseItems } from '@/store/usageSelectors';

import { UsageChecklist } from './UsageChecklist';

export function LogSeveralScreen({ navigation }: ScreenProps<'LogSeveral'>): ReactNode {
  const { t } = useTranslation();
  const hasPerUseItems = useAppSelector((state) => selectPerUseItems(state).length > 0);
  if (hasPerUseItems) return <UsageChecklist onClose={navigation.goBack} />;
  return (
    <Screen topBar={<TopBar title={t('items.logSeveral')} onBack={navigation.goBack} />}>
      <StateMessage
        icon="calendar-check-outline"
        title={t('logSeveral.empty.title')}
        message={t('logSeveral.empty.message')}
      >
        <AddItemButton />
      </StateMessage>
    </Screen>
  );
}
