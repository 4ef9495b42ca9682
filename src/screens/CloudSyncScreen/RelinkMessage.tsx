import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { StateMessage } from '@/components/StateMessage';
import type { SyncEngine } from '@/sync/syncEngine';

interface RelinkMessageProps {
  engine: SyncEngine;
  onEnterCode(): void;
}

export function RelinkMessage({ engine, onEnterCode }: RelinkMessageProps): ReactNode {
  const { t } = useTranslation();
  const groupCreation = useMutation({ mutationFn: () => engine.startGroup(), gcTime: 0 });
  return (
    <StateMessage
      icon="link-variant-off"
      title={t('sync.relink.title')}
      message={t('sync.relink.message')}
    >
      {groupCreation.isError && <Notice tone="danger" message={t('sync.connectionError')} />}
      <Button label={t('sync.join.title')} onPress={onEnterCode} />
      <Button
        label={t('sync.relink.start')}
        variant="secondary"
        isBusy={groupCreation.isPending}
        onPress={() => groupCreation.mutate()}
      />
    </StateMessage>
  );
}
