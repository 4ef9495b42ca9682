import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApiClient } from '@/api/apiClient';
import { isNotFoundError } from '@/api/apiErrors';
import type { Device } from '@/api/types';

import { DestructiveRequestSheet } from './DestructiveRequestSheet';
import { DEVICES_QUERY_KEY } from './useDevices';

interface RemoveDeviceSheetProps {
  api: ApiClient;
  device: Device;
  onClose(): void;
}

export function RemoveDeviceSheet({ api, device, onClose }: RemoveDeviceSheetProps): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { id, name } = device;

  async function removeDevice(): Promise<void> {
    try {
      await api.removeDevice(id);
    } catch (error) {
      // A 404 means that it has been removed already.
      if (!isNotFoundError(error)) throw error;
    }
    await queryClient.invalidateQueries({ queryKey: DEVICES_QUERY_KEY });
  }

  return (
    <DestructiveRequestSheet
      title={t('sync.devices.removeTitle', { name })}
      message={t('sync.devices.removeMessage')}
      confirmLabel={t('sync.devices.remove')}
      successMessage={t('sync.devices.removed', { name })}
      errorMessage={t('sync.connectionError')}
      sendRequest={removeDevice}
      onClose={onClose}
    />
  );
}
