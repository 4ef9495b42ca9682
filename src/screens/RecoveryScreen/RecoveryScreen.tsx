import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/screen/Screen';
import { TabHeading } from '@/components/screen/TabHeading';
import { StateMessage } from '@/components/StateMessage';
import { useShareAction } from '@/hooks/useShareAction';
import { useServices } from '@/services/ServicesContext';
import { exportRawStorage, type StorageLoadErrorCode } from '@/store/persistence/readStoredState';

interface RecoveryScreenProps {
  cause: StorageLoadErrorCode | 'renderError';
  onRetry(): void;
}

export function RecoveryScreen({ cause, onRetry }: RecoveryScreenProps): ReactNode {
  const { t } = useTranslation();
  const { keyValueStorage, shareSheet } = useServices();
  const { startSharing, isSharing, hasFailed } = useShareAction(async () => {
    await shareSheet.shareFile({
      name: 'wellworn-stored-data.json',
      mimeType: 'application/json',
      content: await exportRawStorage(keyValueStorage),
    });
  });

  return (
    <Screen hero={<TabHeading title={t('common.appName')} />}>
      <StateMessage
        icon={cause === 'newerVersion' ? 'update' : 'lifebuoy'}
        title={t(`recovery.${cause}.title`)}
        message={t(`recovery.${cause}.message`)}
      >
        <Button label={t('common.retry')} onPress={onRetry} />
        <Button
          label={t('recovery.share')}
          variant="secondary"
          icon="tray-arrow-up"
          isBusy={isSharing}
          onPress={startSharing}
        />
      </StateMessage>
      {hasFailed && <Notice tone="danger" message={t('recovery.shareFailed')} />}
    </Screen>
  );
}
