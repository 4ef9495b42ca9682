import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Screen } from '@/components/screen/Screen';
import { TopBar } from '@/components/screen/TopBar';
import { StateMessage } from '@/components/StateMessage';
import type { ScreenProps } from '@/routes';
import { hasVisibleChanges } from '@/store/restorePlan';

import { BackupOverview } from './BackupOverview';
import { ChangeList } from './ChangeList';
import { RestorePreview } from './RestorePreview';
import { RestoreRefusal } from './RestoreRefusal';
import { useRestore } from './useRestore';

export function BackupScreen({ navigation, route }: ScreenProps<'Backup'>): ReactNode {
  const { t } = useTranslation();
  const { state, chooseFile, confirmRestore, resetRestore } = useRestore();
  const startsRestore = route.params?.startsRestore;

  useEffect(() => {
    if (startsRestore) void chooseFile();
  }, [startsRestore, chooseFile]);

  const topBar = <TopBar title={t('restore.title')} onClose={resetRestore} />;

  switch (state.step) {
    case 'idle':
      return <BackupOverview onRestore={chooseFile} onBack={navigation.goBack} />;
    case 'reading':
      return (
        <Screen topBar={<TopBar title={t('restore.title')} onClose={navigation.goBack} />}>
          <StateMessage isLoading title={t('restore.reading')} />
        </Screen>
      );
    case 'refused':
      return (
        <RestoreRefusal
          topBar={topBar}
          error={state.error}
          fileName={state.fileName}
          onChooseFile={chooseFile}
        />
      );
    case 'preview':
      return (
        <RestorePreview
          topBar={topBar}
          backup={state.backup}
          isRestoring={state.isRestoring}
          onConfirm={(undeletedItemIds) => confirmRestore(state.backup, undeletedItemIds)}
          onChooseFile={chooseFile}
        />
      );
    case 'restored':
      return (
        <Screen
          topBar={topBar}
          footer={
            <Button
              label={t('restore.done.seeItems')}
              onPress={() => navigation.popTo('Tabs', { screen: 'Items' })}
            />
          }
        >
          <StateMessage icon="check" title={t('restore.done.title')} />
          {hasVisibleChanges(state.counts) && (
            <ChangeList title={t('restore.done.changes')} counts={state.counts} />
          )}
        </Screen>
      );
  }
}
