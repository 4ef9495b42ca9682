import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Screen } from '@/components/screen/Screen';
import { TopBar } from '@/components/screen/TopBar';
import { StateMessage } from '@/components/StateMessage';
import type { ScreenProps } from '@/routes';
import { useSyncEngine } from '@/sync/SyncEngineContext';
import { useSyncSummary } from '@/sync/useSyncSummary';

import { SyncControls } from './SyncControls';
import { SyncHeading } from './SyncHeading';

export function CloudSyncScreen({ navigation, route }: ScreenProps<'CloudSync'>): ReactNode {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const summary = useSyncSummary();
  return (
    <Screen
      topBar={<TopBar title={t('sync.title')} onBack={navigation.goBack} />}
      hero={<SyncHeading summary={summary} />}
    >
      {engine ? (
        <SyncControls
          engine={engine}
          summary={summary}
          startsLinking={route.params?.startsLinking === true}
        />
      ) : (
        <StateMessage
          icon="cloud-off-outline"
          title={t('sync.notSetUp.title')}
          message={t('sync.notSetUp.message')}
        >
          <Button
            label={t('sync.notSetUp.backup')}
            variant="secondary"
            onPress={() => navigation.navigate('Backup')}
          />
        </StateMessage>
      )}
    </Screen>
  );
}
