import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createApiClient } from '@/api/apiClient';
import { SettingsGroup } from '@/components/SettingsGroup';
import { SettingsRow } from '@/components/SettingsRow';
import { StateMessage } from '@/components/StateMessage';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { preferencesChanged } from '@/store/preferencesSlice';
import type { SyncEngine } from '@/sync/syncEngine';
import type { SyncSummary } from '@/sync/useSyncSummary';

import { DestructiveRequestSheet } from './DestructiveRequestSheet';
import { DeviceList } from './DeviceList';
import { JoinSheet } from './JoinSheet';
import { LinkOptions } from './LinkOptions';
import { RelinkMessage } from './RelinkMessage';
import { SyncNotices } from './SyncNotices';

/** These sheets change the status, so they live above the parts that depend on it. */
type SheetName = 'join' | 'leave' | 'leaveAsLastDevice' | 'delete';

interface SyncControlsProps {
  engine: SyncEngine;
  summary: SyncSummary;
  startsLinking: boolean;
}

export function SyncControls({ engine, summary, startsLinking }: SyncControlsProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasCloudCopy = useAppSelector((state) => state.syncCheckpoint.deviceId !== null);
  const [openSheet, setOpenSheet] = useState<SheetName | null>(startsLinking ? 'join' : null);
  const closeSheet = (): void => setOpenSheet(null);
  const openJoinSheet = (): void => setOpenSheet('join');

  const { status, device } = summary;
  const isOff = status === 'off';
  const isRelinkRequired = status === 'relinkRequired';
  const membership = device && {
    deviceId: device.id,
    api: createApiClient({ baseUrl: engine.session.baseUrl }, device.token),
  };

  return (
    <>
      {isOff && (
        <StateMessage
          icon="cloud-sync-outline"
          title={t('sync.off.title')}
          message={t('sync.off.message')}
        />
      )}
      {isRelinkRequired && <RelinkMessage engine={engine} onEnterCode={openJoinSheet} />}
      {!isOff && !isRelinkRequired && (
        <>
          <SyncNotices summary={summary} onRetry={engine.requestCycle} />
          {membership && (
            <DeviceList
              membership={membership}
              isPaused={status === 'paused'}
              onLeave={(isLastDevice) => setOpenSheet(isLastDevice ? 'leaveAsLastDevice' : 'leave')}
            />
          )}
          <LinkOptions membership={membership} onEnterCode={openJoinSheet} />
        </>
      )}
      <SettingsGroup>
        <SettingsRow
          role="switch"
          icon="sync"
          label={t('sync.switch')}
          description={t('sync.switchHint')}
          isChecked={!isOff}
          onPress={() => dispatch(preferencesChanged({ syncEnabled: isOff }))}
        />
        {hasCloudCopy && !isRelinkRequired && (
          <SettingsRow
            icon="cloud-remove-outline"
            label={t('sync.delete.action')}
            isDestructive
            onPress={() => setOpenSheet('delete')}
          />
        )}
      </SettingsGroup>

      {openSheet === 'join' && <JoinSheet engine={engine} onClose={closeSheet} />}
      {(openSheet === 'leave' || openSheet === 'leaveAsLastDevice') && (
        <DestructiveRequestSheet
          title={t('sync.devices.leaveTitle')}
          message={t(
            openSheet === 'leave' ? 'sync.devices.leaveMessage' : 'sync.devices.leaveLastMessage',
          )}
          confirmLabel={t('sync.devices.remove')}
          successMessage={t('sync.devices.left')}
          errorMessage={t('sync.devices.leaveError')}
          sendRequest={engine.leaveGroup}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'delete' && (
        <DestructiveRequestSheet
          title={t('sync.delete.title')}
          message={t('sync.delete.message')}
          confirmLabel={t('common.delete')}
          successMessage={t('sync.delete.deleted')}
          errorMessage={t('sync.delete.error')}
          sendRequest={engine.deleteGroup}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
