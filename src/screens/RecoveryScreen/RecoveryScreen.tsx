import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/screen/Screen';
import { TabHeading } from '@/components/screen/TabHeading';
import { StateMessage } from '@/components/StateMessage';
import { useServices } from '@/services/ServicesContext';
import { exportRawStorage, type StorageLoadErrorCode } from '@/store/persistence/readStoredState';

interface RecoveryScreenProps {
  cause: StorageLoadErrorCode | 'renderError';
  onRetry(): void;
}

export function RecoveryScreen({ cause, onRetry }: RecoveryScreenProps): ReactNode {
  const { t } = useTranslation();
  const { keyValueStorage, shareSheet } = useServices();
  const [shareStatus, setShareStatus] = useState<'idle' | 'sharing' | 'failed'>('idle');

  async function shareStoredData(): Promise<void> {
    setShareStatus('sharing');
    try {
      const content = await exportRawStorage(keyValueStorage);
      await shareSheet.shareFile({
        name: 'wellworn-stored-data.json',
        mimeType: 'application/json',
        content,
      });
      setShareStatus('idle');
    } catch {
      setShareStatus('failed');
    }
  }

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
          isBusy={shareStatus === 'sharing'}
          onPress={() => void shareStoredData()}
        />
      </StateMessage>
      {shareStatus === 'failed' && <Notice tone="danger" message={t('recovery.shareFailed')} />}
    </Screen>
  );
}
