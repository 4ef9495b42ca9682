import { createStore, del, entries, set } from 'idb-keyval';

import type { FileStorage, PhotoPicker } from '@/services/media';

/** An empty document, which fails to load as an image, as a missing file does on a phone. */
const MISSING_PHOTO_URI = 'data:,';

function chooseFile(accept: string): Promise<File | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

export async function loadFileStorage(databaseName: string): Promise<FileStorage> {
  const store = createStore(databaseName, 'photos');
  // `getPhotoUri` is synchronous, so every photo gets its object URL at start-up.
  const storedPhotos = await entries<string, Blob>(store);
  const urisByPath = new Map(storedPhotos.map(([path, blob]) => [path, URL.createObjectURL(blob)]));

  return {
    async pickFile() {
      const file = await chooseFile('');
      if (!file) return null;
      return {
        name: file.name,
        byteCount: file.size,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      };
    },
    async savePhoto(sourceUri) {
      const blob = await (await fetch(sourceUri)).blob();
      // Rejects for a file that is not an image, as the phone's downscaling does.
      (await createImageBitmap(blob)).close();
      const photoPath = `photos/${Date.now()}`;
      await set(photoPath, blob, store);
      urisByPath.set(photoPath, URL.createObjectURL(blob));
      return photoPath;
    },
    getPhotoUri: (photoPath) => urisByPath.get(photoPath) ?? MISSING_PHOTO_URI,
    listPhotoPaths: async () => [...urisByPath.keys()],
    async deletePhoto(photoPath) {
      await del(photoPath, store);
      urisByPath.delete(photoPath);
    },
  };
}

export const photoPicker: PhotoPicker = {
  requestPermission: async () => true,
  async pickFromLibrary() {
    const file = await chooseFile('image/*');
    return file && URL.createObjectURL(file);
  },
};
