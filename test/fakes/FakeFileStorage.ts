export class FakeFileStorage {
  /** The source URI of each stored photo. */
  readonly photosByPath = new Map();
  private pickedFile = null;
  private savedPhotoCount = 0;

  /** Sets the file that `pickFile` resolves with. Without one, the picker is cancelled. */
  setPickedFile(name, content) {
    const bytes = new Uint8Array(Buffer.from(content));
    this.pickedFile = { name, byteCount: bytes.length, readBytes: async () => bytes };
  }

  pickFile = jest.fn(async () => this.pickedFile);

  savePhoto = jest.fn(async (sourceUri) => {
    this.savedPhotoCount += 1;
    const photoPath = `photos/${this.savedPhotoCount}.jpg`;
    this.photosByPath.set(photoPath, sourceUri);
    return photoPath;
  });

  getPhotoUri = (photoPath) => `file:///documents/${photoPath}`;

  listPhotoPaths = jest.fn(async () => [...this.photosByPath.keys()]);

  deletePhoto = jest.fn(async (photoPath) => {
    this.photosByPath.delete(photoPath);
  });
}
