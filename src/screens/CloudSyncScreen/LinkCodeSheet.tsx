import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Device } from '@/api/types';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/sheet/Sheet';
import { StateMessage } from '@/components/StateMessage';
import { LINK_CODE_LIFETIME_MS } from '@/sync/codes';
import { spacing } from '@/themes/tokens';

import { CodeCard } from './CodeCard';
import { useDevices, type Membership } from './useDevices';
import { useRemainingSeconds } from './useRemainingSeconds';

/** The events socket reports records only, so a join is found by polling. */
const DEVICE_POLL_INTERVAL_MS = 3_000;

function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** The device that joined since this hook first saw the list. */
function useJoinedDevice(membership: Membership): Device | undefined {
  const { data: devices, isFetchedAfterMount } = useDevices(membership, {
    refetchInterval: DEVICE_POLL_INTERVAL_MS,
  });
  const [knownIds, setKnownIds] = useState<string[]>();
  if (!knownIds && devices && isFetchedAfterMount) setKnownIds(devices.map(({ id }) => id));
  return knownIds && devices?.find(({ id }) => !knownIds.includes(id));
}

function LinkCode({ membership }: { membership: Membership }): ReactNode {
  const { t } = useTranslation();
  const { data, dataUpdatedAt, isError, isFetching, refetch } = useQuery({
    queryKey: ['sync', 'linkCode'],
    queryFn: () => membership.api.createLinkCode(),
    // Each request replaces the code, so only the user may cause another.
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
  });
  const remainingSeconds = useRemainingSeconds(dataUpdatedAt, LINK_CODE_LIFETIME_MS);

  if (!isFetching && (isError || remainingSeconds === 0)) {
    return (
      <>
        <Notice
          tone={isError ? 'danger' : 'warning'}
          message={t(isError ? 'sync.connectionError' : 'sync.link.expired')}
        />
        <Button
          label={t(isError ? 'common.retry' : 'sync.link.renew')}
          onPress={() => void refetch()}
        />
      </>
    );
  }
  return (
    <>
      <AppText color="onSurfaceMuted">{t('sync.link.instructions')}</AppText>
      <CodeCard code={isFetching ? undefined : data?.code} />
      <View style={styles.countdown}>
        <Icon name="timer-sand" color="onSurfaceMuted" size={16} />
        <AppText variant="caption" color="onSurfaceMuted" style={styles.countdownText}>
          {isFetching
            ? t('sync.code.loading')
            : t('sync.link.countdown', { time: formatCountdown(remainingSeconds) })}
        </AppText>
      </View>
    </>
  );
}

interface LinkCodeSheetProps {
  membership: Membership;
  onClose(): void;
}

export function LinkCodeSheet({ membership, onClose }: LinkCodeSheetProps): ReactNode {
  const { t } = useTranslation();
  const joinedDevice = useJoinedDevice(membership);
  return (
    <Sheet title={t('sync.link.title')} onClose={onClose}>
      {joinedDevice ? (
        <StateMessage
          icon="check"
          title={t('sync.link.linked', { name: joinedDevice.name })}
          message={t('sync.link.linkedMessage')}
        />
      ) : (
        <LinkCode membership={membership} />
      )}
      <Button label={t('common.done')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  countdown: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  countdownText: { fontVariant: ['tabular-nums'] },
});
