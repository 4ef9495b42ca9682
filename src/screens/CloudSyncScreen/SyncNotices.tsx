import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import type { SyncSummary } from '@/sync/useSyncSummary';

interface SyncNoticesProps {
  summary: SyncSummary;
  onRetry(): void;
}

export function SyncNotices({ summary, onRetry }: SyncNoticesProps): ReactNode {
  const { t } = useTranslation();
  const { status, progress, refusedCount, isRunning } = summary;
  return (
    <>
      {progress?.direction === 'push' && (
        <ProgressBar
          label={t('sync.status.syncing')}
          ratio={progress.recordCount / progress.totalCount}
        />
      )}
      {status === 'paused' && (
        <>
          <Notice tone="warning" message={t('sync.paused')} />
          <Button
            label={t('common.retry')}
            variant="secondary"
            icon="refresh"
            isBusy={isRunning}
            onPress={onRetry}
          />
        </>
      )}
      {refusedCount > 0 && (
        <Notice tone="warning" message={t('sync.refused', { count: refusedCount })} />
      )}
    </>
  );
}
