import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApiClient } from '@/api/apiClient';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/sheet/Sheet';
import { useServices } from '@/services/ServicesContext';
import { formatCode } from '@/sync/codes';

import { CodeCard } from './CodeCard';

interface RecoveryCodeSheetProps {
  api: ApiClient;
  onClose(): void;
}

export function RecoveryCodeSheet({ api, onClose }: RecoveryCodeSheetProps): ReactNode {
  const { t } = useTranslation();
  const { shareSheet } = useServices();
  // Requested on a tap and not on opening, because it voids the code that the user has saved.
  const creation = useMutation({ mutationFn: () => api.createRecoveryCode(), gcTime: 0 });
  const sharing = useMutation({
    mutationFn: (code: string) =>
      shareSheet.shareText(t('sync.recovery.sharedText', { code: formatCode(code) })),
    gcTime: 0,
  });
  const code = creation.data?.code;

  return (
    <Sheet title={t('sync.recovery.title')} onClose={onClose}>
      <AppText color="onSurfaceMuted">{t('sync.recovery.message')}</AppText>
      {code ? (
        <>
          <CodeCard code={code} />
          <AppText variant="caption" color="onSurfaceMuted" align="center">
            {t('sync.recovery.shownOnce')}
          </AppText>
          {sharing.isError && <Notice tone="danger" message={t('sync.recovery.saveError')} />}
          <Button
            label={t('sync.recovery.save')}
            icon="tray-arrow-up"
            onPress={() => sharing.mutate(code)}
          />
        </>
      ) : (
        <>
          <Notice
            tone={creation.isError ? 'danger' : 'neutral'}
            message={t(creation.isError ? 'sync.connectionError' : 'sync.recovery.replaces')}
          />
          <Button
            label={t('sync.recovery.create')}
            isBusy={creation.isPending}
            onPress={() => creation.mutate()}
          />
        </>
      )}
      <Button
        label={t(code ? 'common.done' : 'common.cancel')}
        variant="secondary"
        onPress={onClose}
      />
    </Sheet>
  );
}
