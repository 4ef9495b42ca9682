import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Columns } from '@/components/Columns';
import { Notice } from '@/components/Notice';
import { DarkModal } from '@/components/screen/DarkModal';
import { StateMessage } from '@/components/StateMessage';
import type { CameraHandle } from '@/services/media';
import { useNativeComponents, useServices } from '@/services/ServicesContext';
import { radii, sizes, spacing } from '@/themes/tokens';

import { SHUTTER_SIZE, ShutterButton } from './ShutterButton';

function Viewfinder({ onCapture }: { onCapture(uri: string): void }): ReactNode {
  const { t } = useTranslation();
  const { CameraView } = useNativeComponents();
  const cameraRef = useRef<CameraHandle>(null);
  const [status, setStatus] = useState<'starting' | 'ready' | 'unavailable'>('starting');
  const markReady = useCallback(() => setStatus('ready'), []);
  const capture = useMutation({
    mutationFn: (camera: CameraHandle) => camera.takePhoto(),
    gcTime: 0,
  });

  function takePhoto(): void {
    if (cameraRef.current) capture.mutate(cameraRef.current, { onSuccess: onCapture });
  }

  if (status === 'unavailable') {
    return (
      <ScrollView contentContainerStyle={[styles.controls, styles.fill]}>
        <StateMessage
          icon="camera-off-outline"
          title={t('photo.camera.unavailableTitle')}
          message={t('photo.camera.unavailableMessage')}
        >
          <Button label={t('common.retry')} onPress={() => setStatus('starting')} />
        </StateMessage>
      </ScrollView>
    );
  }
  return (
    <>
      <View style={styles.picture}>
        <CameraView
          ref={cameraRef}
          style={styles.fill}
          onReady={markReady}
          onError={() => setStatus('unavailable')}
        />
      </View>
      <View style={styles.controls}>
        {capture.isError && <Notice tone="danger" message={t('photo.camera.captureFailed')} />}
        <ShutterButton isDisabled={status !== 'ready' || capture.isPending} onPress={takePhoto} />
      </View>
    </>
  );
}

interface PhotoReviewProps {
  uri: string;
  onRetake(): void;
  onSave(photoPath: string): void;
}

function PhotoReview({ uri, onRetake, onSave }: PhotoReviewProps): ReactNode {
  const { t } = useTranslation();
  const { fileStorage } = useServices();
  const save = useMutation({ mutationFn: () => fileStorage.savePhoto(uri), gcTime: 0 });
  return (
    <>
      <View style={styles.picture}>
        <Image
          source={{ uri }}
          accessible
          accessibilityLabel={t('photo.camera.preview')}
          contentFit="contain"
          style={styles.fill}
        />
      </View>
      <View style={styles.controls}>
        {save.isError && <Notice tone="danger" message={t('photo.camera.saveFailed')} />}
        <Columns>
          <Button
            label={t('photo.camera.retake')}
            variant="secondary"
            isDisabled={save.isPending}
            onPress={onRetake}
          />
          <Button
            label={t('photo.camera.use')}
            isBusy={save.isPending}
            onPress={() => save.mutate(undefined, { onSuccess: (photoPath) => onSave(photoPath) })}
          />
        </Columns>
      </View>
    </>
  );
}

interface CameraCaptureProps {
  onSave(photoPath: string): void;
  onClose(): void;
}

/** The full-screen camera. A photo is stored only after the user has reviewed it. */
export function CameraCapture({ onSave, onClose }: CameraCaptureProps): ReactNode {
  const { t } = useTranslation();
  const [capturedUri, setCapturedUri] = useState<string | null>(null);
  return (
    <DarkModal title={t('photo.take')} onClose={onClose}>
      {capturedUri ? (
        <PhotoReview uri={capturedUri} onRetake={() => setCapturedUri(null)} onSave={onSave} />
      ) : (
        <Viewfinder onCapture={(uri) => setCapturedUri(uri)} />
      )}
    </DarkModal>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  picture: { flex: 1, overflow: 'hidden', marginTop: spacing.sm, borderRadius: radii.card },
  controls: {
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    width: '100%',
    maxWidth: sizes.readableWidth,
    minHeight: SHUTTER_SIZE + spacing.gutter,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.gutter,
  },
});
