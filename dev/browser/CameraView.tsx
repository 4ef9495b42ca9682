import { useImperativeHandle, useState, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import type { CameraViewProps } from '@/services/media';

const SCENE_SIZE = 900;

function drawScene(): string {
  const canvas = document.createElement('canvas');
  Object.assign(canvas, { width: SCENE_SIZE, height: SCENE_SIZE });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The canvas has no 2D context');

  context.fillStyle = '#E7DCCB';
  context.fillRect(0, 0, SCENE_SIZE, SCENE_SIZE);
  context.fillStyle = '#B08B62';
  context.fillRect(0, 580, SCENE_SIZE, SCENE_SIZE);
  context.fillStyle = context.strokeStyle = '#2F6B62';
  context.lineWidth = 30;
  context.fill(new Path2D('M290 360h260v220q0 70-70 70h-120q-70 0-70-70z'));
  context.stroke(new Path2D('M545 420c110 0 110 140 0 140'));
  return canvas.toDataURL('image/jpeg');
}

/** A camera that always sees a drawing of a mug. */
export function CameraView({ ref, style, onReady }: CameraViewProps): ReactNode {
  const [sceneUri] = useState(drawScene);
  useImperativeHandle(ref, () => ({ takePhoto: async () => sceneUri }));
  return (
    <View style={style}>
      <Image source={{ uri: sceneUri }} style={StyleSheet.absoluteFill} onLoad={onReady} />
    </View>
  );
}
