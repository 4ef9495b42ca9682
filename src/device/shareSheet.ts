import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { ShareSheet } from '@/services/media';

/**
 * A path in the cache for the next shared file. A file is deleted at the next share, because on
 * Android the receiving app can still be reading it when the sheet closes.
 */
function prepareSharedFile(name: string): File {
  const directory = new Directory(Paths.cache, 'shared');
  if (directory.exists) directory.delete();
  directory.create();
  return new File(directory, name.replace(/[\\/:*?"<>|#%]/g, '-'));
}

export const shareSheet: ShareSheet = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareFile({ name, mimeType, content }) {
    const file = prepareSharedFile(name);
    file.create();
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },

  async shareImage({ name, view, pixelWidth, pixelHeight }) {
    // The capture size is in points on iOS and in pixels on Android.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const base64 = await captureRef(view, {
      format: 'png',
      result: 'base64',
      width: pixelWidth / pixelsPerUnit,
      height: pixelHeight / pixelsPerUnit,
    });
    const file = prepareSharedFile(name);
    file.create();
    file.write(base64, { encoding: 'base64' });
    await shareAsync(file.uri, { mimeType: 'image/png' });
  },
};
