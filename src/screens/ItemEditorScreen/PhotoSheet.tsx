import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { AppText } from '@/components/AppText';
import { Notice } from '@/components/Notice';
import { SettingsGroup } from '@/components/SettingsGroup';
import { SettingsRow } from '@/components/SettingsRow';
import { Sheet } from '@/components/sheet/Sheet';
import { StateMessage } from '@/components/StateMessage';
import type { PhotoSource } from '@/services/media';
import { useServices } from '@/services/ServicesContext';

type Problem = 'denied' | 'failed';

interface PhotoSheetProps {
  hasPhoto: boolean;
  onChange(photoPath: string | null): void;
  onOpenCamera(): void;
  onClose(): void;
}

/** It stays open while a library photo is stored, so that the form is not saved without it. */
export function PhotoSheet({
  hasPhoto,
  onChange,
  onOpenCamera,
  onClose,
}: PhotoSheetProps): ReactNode {
  const { t } = useTranslation();
  const { openSystemSettings, fileStorage, photoPicker } = useServices();
  const [status, setStatus] = useState<'idle' | 'picking' | 'saving' | Problem>('idle');

  function showProblem(problem: Problem): void {
    setStatus(problem);
    AccessibilityInfo.announceForAccessibility(t(`photo.${problem}`));
  }

  async function pickPhoto(source: PhotoSource): Promise<void> {
    setStatus('picking');
    if (!(await photoPicker.requestPermission(source))) return showProblem('denied');
    if (source === 'camera') return onOpenCamera();

    const uri = await photoPicker.pickFromLibrary();
    if (!uri) return setStatus('idle');
    setStatus('saving');
    onChange(await fileStorage.savePhoto(uri));
  }

  function selectSource(source: PhotoSource): void {
    if (status !== 'picking') pickPhoto(source).catch(() => showProblem('failed'));
  }

  return (
    <Sheet title={t('photo.title')} onClose={onClose}>
      {status === 'denied' && (
        <Notice
          tone="warning"
          message={t('photo.denied')}
          action={{
            label: t('photo.openSettings'),
            onPress: () => void openSystemSettings(),
          }}
        />
      )}
      {status === 'failed' && <Notice tone="danger" message={t('photo.failed')} />}
      {status === 'saving' ? (
        <StateMessage isLoading title={t('photo.saving')} />
      ) : (
        <SettingsGroup>
          <SettingsRow
            icon="camera-outline"
            label={t('photo.take')}
            onPress={() => selectSource('camera')}
          />
          <SettingsRow
            icon="image-multiple-outline"
            label={t('photo.choose')}
            onPress={() => selectSource('library')}
          />
          {hasPhoto && (
            <SettingsRow
              icon="trash-can-outline"
              label={t('photo.remove')}
              isDestructive
              onPress={() => onChange(null)}
            />
          )}
        </SettingsGroup>
      )}
      <AppText variant="caption" color="onSurfaceMuted">
        {t('photo.staysOnDevice')}
      </AppText>
    </Sheet>
  );
}
