import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { FileStorage } from '@/services/media';

const PHOTO_DIRECTORY = 'photos';
const MAX_PHOTO_SIDE = 1440;
const JPEG_QUALITY = 0.8;

/** Resolves with a JPEG in the cache directory. */
async function downscaleImage(sourceUri: string): Promise<File> {
  const context = ImageManipulator.manipulate(sourceUri);
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > MAX_PHOTO_SIDE) {
    const size =
      image.width > image.height ? { width: MAX_PHOTO_SIDE } : { height: MAX_PHOTO_SIDE };
    image.release();
    image = await context.resize(size).renderAsync();
  }
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // The bitmaps are native memory, which the garbage collector frees late.
  image.release();
  context.release();
  return new File(uri);
}

export const fileStorage: FileStorage = {
  async pickFile() {
    // No type filter: Android's file providers report CSV files under many MIME types.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (!assets?.[0]) return null;
    const file = new File(assets[0].uri);
    return { name: assets[0].name, byteCount: file.size, readBytes: () => file.bytes() };
  },

  async savePhoto(sourceUri) {
    const photo = await downscaleImage(sourceUri);
    const photoPath = `${PHOTO_DIRECTORY}/${randomUUID()}.jpg`;
    new Directory(Paths.document, PHOTO_DIRECTORY).create({ idempotent: true });
    await photo.move(new File(Paths.document, photoPath));
    return photoPath;
  },

  getPhotoUri: (photoPath) => new File(Paths.document, photoPath).uri,

  async listPhotoPaths() {
    const directory = new Directory(Paths.document, PHOTO_DIRECTORY);
    return directory.exists ? directory.list().map(({ name }) => `${PHOTO_DIRECTORY}/${name}`) : [];
  },

  async deletePhoto(photoPath) {
    const photo = new File(Paths.document, photoPath);
    if (photo.exists) photo.delete();
  },
};
