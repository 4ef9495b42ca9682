import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

import { fileStorage } from './fileStorage';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function writeCacheFile(name, content) {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file.uri;
}

function mockSourceImage(width, height) {
  const saveAsync = async () => ({ uri: writeCacheFile('rendered.jpg', 'pixels') });
  const context = {
    resize: jest.fn(() => context),
    renderAsync: async () => ({ width, height, saveAsync, release() {} }),
    release() {},
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

beforeEach(() => {
  const directory = new Directory(Paths.document, 'photos');
  if (directory.exists) directory.delete();
  mockSourceImage(800, 600);
});

describe('photos', () => {
  it('stores a photo at a path relative to the document directory', async () => {
    const photoPath = await fileStorage.savePhoto('file:///source.heic');

    expect(photoPath).toMatch(/^photos\/[\da-f-]{36}\.jpg$/);
    expect(await new File(fileStorage.getPhotoUri(photoPath)).text()).toBe('pixels');
  });

  it.each([
    [4032, 3024, [[{ width: 1440 }]]],
    [3024, 4032, [[{ height: 1440 }]]],
    [800, 600, []],
  ])('resizes a %i x %i image with %j', async (width, height, expectedCalls) => {
    const context = mockSourceImage(width, height);

    await fileStorage.savePhoto('file:///source.heic');

    expect(context.resize.mock.calls).toEqual(expectedCalls);
  });

  it('lists no photo before the first is saved', async () => {
    expect(await fileStorage.listPhotoPaths()).toEqual([]);
  });

  it('lists the photos that were not deleted', async () => {
    const deletedPath = await fileStorage.savePhoto('file:///first.jpg');
    const keptPath = await fileStorage.savePhoto('file:///second.jpg');

    await fileStorage.deletePhoto(deletedPath);

    expect(await fileStorage.listPhotoPaths()).toEqual([keptPath]);
  });

  it('ignores the deletion of a missing photo', async () => {
    await expect(fileStorage.deletePhoto('photos/missing.jpg')).resolves.toBeUndefined();
  });
});

describe('pickFile', () => {
  it('resolves with the name, size and bytes of the picked file', async () => {
    const uri = writeCacheFile('copy.csv', 'a,b');
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name: 'closet.csv', uri }] });

    const file = await fileStorage.pickFile();

    expect(file).toMatchObject({ name: 'closet.csv', byteCount: 3 });
    expect([...(await file.readBytes())]).toEqual([97, 44, 98]);
  });

  it('resolves with null when the user cancels', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await fileStorage.pickFile()).toBeNull();
  });
});
