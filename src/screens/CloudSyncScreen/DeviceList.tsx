import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Device } from '@/api/types';
import type { IconName } from '@/components/Icon';
import { SettingsGroup } from '@/components/SettingsGroup';
import { SettingsRow } from '@/components/SettingsRow';
import { toCalendarDate } from '@/domain/dates';
import { useToday } from '@/hooks/useToday';
import { useRelativeDate } from '@/i18n/useRelativeDate';

import { RemoveDeviceSheet } from './RemoveDeviceSheet';
import { useDevices, type Membership } from './useDevices';

function getDeviceIcon({ name }: Device): IconName {
  return /pad|tab/i.test(name) ? 'tablet' : 'cellphone';
}

interface DeviceListProps {
  membership: Membership;
  isPaused: boolean;
  /** The user wants to remove this device itself. */
  onLeave(isLastDevice: boolean): void;
}

export function DeviceList({ membership, isPaused, onLeave }: DeviceListProps): ReactNode {
  const { t } = useTranslation();
  const formatRelativeDate = useRelativeDate(useToday(), 'monthDay');
  const { data: devices, isFetching, refetch } = useDevices(membership, { enabled: !isPaused });
  const [deviceToRemove, setDeviceToRemove] = useState<Device | null>(null);

  if (!devices) {
    return (
      <SettingsGroup title={t('sync.devices.title')}>
        <SettingsRow
          icon="devices"
          label={t(isFetching ? 'sync.devices.loading' : 'sync.devices.unavailable')}
          description={isFetching || isPaused ? undefined : t('common.retry')}
          onPress={isFetching || isPaused ? undefined : () => void refetch()}
        />
      </SettingsGroup>
    );
  }

  const currentDevice = devices.find((device) => device.isCurrent);
  const otherDevices = devices.filter((device) => !device.isCurrent);
  return (
    <>
      <SettingsGroup title={t('sync.devices.title')}>
        {currentDevice && (
          <SettingsRow
            icon={getDeviceIcon(currentDevice)}
            label={t('sync.devices.current')}
            onPress={() => onLeave(otherDevices.length === 0)}
          />
        )}
        {otherDevices.map((device) => (
          <SettingsRow
            key={device.id}
            icon={getDeviceIcon(device)}
            label={device.name}
            value={formatRelativeDate(toCalendarDate(device.lastSeenAt))}
            onPress={() => setDeviceToRemove(device)}
          />
        ))}
      </SettingsGroup>
      {deviceToRemove && (
        <RemoveDeviceSheet
          api={membership.api}
          device={deviceToRemove}
          onClose={() => setDeviceToRemove(null)}
        />
      )}
    </>
  );
}
