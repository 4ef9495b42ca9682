import { CameraView as ExpoCameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactNode } from 'react';

import type { CameraViewProps } from '@/services/media';

export function CameraView({ ref, style, onReady, onError }: CameraViewProps): ReactNode {
  const cameraRef = useRef<ExpoCameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const photo = await cameraRef.current?.takePictureAsync();
      if (!photo) throw new Error('takePhoto requires a mounted camera');
      return photo.uri;
    },
  }));

  return (
    <ExpoCameraView
      ref={cameraRef}
      style={style}
      facing="back"
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}
