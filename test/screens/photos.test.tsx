import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { buildItem } from '../builders';
import { FakeFileStorage } from '../fakes/FakeFileStorage';
import { renderApp } from '../renderApp';
import { enterText, getItemUrl, press } from '../userActions';

const OLD_PATH = 'photos/old.jpg';
const DENIED_MESSAGE = 'Photo access is off; enable it in system settings';
const VIEW_LABEL = 'View the photo of Wool coat';
/** Longer than the delay before unused files are deleted. */
const CLEANUP_WAIT_MS = 1_300;

async function openNewItem(options = {}) {
  const app = await renderApp({ entitlement: 'yearly', ...options });
  await press('Add an item');
  await enterText('Price', '420');
  await enterText('Name', 'Wool coat');
  return app;
}

function openItemWithPhoto(options = {}) {
  const item = buildItem({ photoPath: OLD_PATH });
  const fileStorage = new FakeFileStorage();
  fileStorage.photosByPath.set(OLD_PATH, 'file:///cache/old.jpg');
  return renderApp({
    entitlement: 'yearly',
    records: [item],
    initialUrl: getItemUrl(item),
    services: { fileStorage },
    ...options,
  });
}

async function chooseFromLibrary(buttonLabel) {
  await press(buttonLabel);
  await press('Choose from library');
}

async function openCamera() {
  await press('Add photo');
  await press('Take a photo');
}

async function waitForCleanup() {
  await act(() => new Promise((resolve) => setTimeout(resolve, CLEANUP_WAIT_MS)));
}

function listStoredPaths(app) {
  return [...app.services.fileStorage.photosByPath.keys()];
}

function listShownUris() {
  return screen.UNSAFE_queryAllByType(Image).map((image) => image.props.source.uri);
}

describe('without permission', () => {
  async function openRefusedSource(sourceLabel) {
    const app = await openNewItem();
    app.services.photoPicker.requestPermission.mockResolvedValue(false);
    await press('Add photo');
    await press(sourceLabel);
    return app;
  }

  it.each(['Take a photo', 'Choose from library'])(
    'acceptance check 11: "%s" shows the message, and the item saves without a photo',
    async (sourceLabel) => {
      const app = await openRefusedSource(sourceLabel);
      expect(await screen.findByText(DENIED_MESSAGE)).toBeOnTheScreen();
      await press('Dismiss');
      await press('Save');
      expect(await app.readRecords('item')).toMatchObject([{ name: 'Wool coat', photoPath: null }]);
    },
  );

  it('links to the system settings', async () => {
    const app = await openRefusedSource('Take a photo');
    await press('Open settings');
    expect(app.services.openSystemSettings).toHaveBeenCalledTimes(1);
  });
});

describe('on the free tier', () => {
  it('continues to the photo choice after a purchase', async () => {
    await openNewItem({ entitlement: 'free' });
    await press('Add photo, Plus');
    await press('Continue for $14.99 a year');
    expect(await screen.findByRole('button', { name: 'Take a photo' })).toBeOnTheScreen();
  });

  it('returns to the filled form when the paywall is closed', async () => {
    await openNewItem({ entitlement: 'free' });
    await press('Add photo, Plus');
    await press('Close');
    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Wool coat');
    expect(screen.queryByText('Take a photo')).not.toBeOnTheScreen();
  });
});

describe('the library', () => {
  it('saves the relative path with the item', async () => {
    const app = await openNewItem();
    await chooseFromLibrary('Add photo');
    await press('Save');
    expect(await app.readRecords('item')).toMatchObject([{ photoPath: 'photos/1.jpg' }]);
  });

  it('stores nothing when the picker is cancelled', async () => {
    const app = await openNewItem();
    app.services.photoPicker.pickFromLibrary.mockResolvedValue(null);
    await chooseFromLibrary('Add photo');
    expect(listStoredPaths(app)).toEqual([]);
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('shows an error when the photo cannot be stored', async () => {
    const app = await openNewItem();
    app.services.fileStorage.savePhoto.mockRejectedValue(new Error('The disk is full'));
    await chooseFromLibrary('Add photo');
    expect(await screen.findByRole('alert')).toHaveTextContent(/^That photo couldn’t be added/);
  });
});

describe('the camera', () => {
  it('stores only the photo that the user accepts', async () => {
    const app = await openNewItem();
    await openCamera();
    await press('Take photo');
    await press('Retake');
    await press('Take photo');
    await press('Use photo');
    await screen.findByRole('button', { name: 'Change photo' });
    expect([...app.services.fileStorage.photosByPath]).toEqual([
      ['photos/1.jpg', 'file:///cache/camera.jpg'],
    ]);
  });

  it('says when it does not start', async () => {
    await openNewItem();
    await openCamera();
    fireEvent(await screen.findByTestId('camera'), 'error');
    expect(screen.getByText('The camera didn’t start')).toBeOnTheScreen();
  });

  it('keeps the photo on screen when it cannot be stored', async () => {
    const app = await openNewItem();
    app.services.fileStorage.savePhoto.mockRejectedValue(new Error('The disk is full'));
    await openCamera();
    await press('Take photo');
    await press('Use photo');
    expect(await screen.findByRole('alert')).toHaveTextContent(/^The photo couldn’t be saved/);
    expect(screen.getByLabelText('The photo you took')).toBeOnTheScreen();
  });
});

describe('stored files', () => {
  it('keeps the old and the new file while the editor is open', async () => {
    const app = await openItemWithPhoto();
    await press('Edit');
    await chooseFromLibrary('Change photo');
    await waitForCleanup();
    expect(listStoredPaths(app)).toEqual([OLD_PATH, 'photos/1.jpg']);
  });

  it('keeps only the last file after two replacements', async () => {
    const app = await openItemWithPhoto();
    await press('Edit');
    await chooseFromLibrary('Change photo');
    await chooseFromLibrary('Change photo');
    await press('Save');
    await waitFor(() => expect(listStoredPaths(app)).toEqual(['photos/2.jpg']));
  });

  it('keeps only the old file after a discarded replacement', async () => {
    const app = await openItemWithPhoto();
    await press('Edit');
    await chooseFromLibrary('Change photo');
    await press('Close');
    await press('Discard');
    await waitForCleanup();
    expect(listStoredPaths(app)).toEqual([OLD_PATH]);
  });

  it('deletes the file of a removed photo', async () => {
    const app = await openItemWithPhoto();
    await press('Edit');
    await press('Change photo');
    await press('Remove photo');
    await press('Save');
    await waitFor(() => expect(listStoredPaths(app)).toEqual([]));
  });

  it('keeps the file for Undo after the item is deleted', async () => {
    const app = await openItemWithPhoto();
    await press('Edit');
    await press('Delete item');
    await press('Delete');
    await waitForCleanup();
    await press('Undo');
    expect(await app.readRecords('item')).toMatchObject([{ deleted: false, photoPath: OLD_PATH }]);
    expect(listStoredPaths(app)).toEqual([OLD_PATH]);
  });
});

describe('showing a photo', () => {
  it('shows it in the row', async () => {
    await openItemWithPhoto({ initialUrl: undefined });
    await screen.findByText('Wool coat');
    expect(listShownUris()).toEqual(['file:///documents/photos/old.jpg']);
  });

  it('opens it full screen from the detail', async () => {
    await openItemWithPhoto();
    await press(VIEW_LABEL);
    expect(screen.getByLabelText('Photo of Wool coat')).toBeOnTheScreen();
  });

  it('leaves it out of the detail when the file is missing', async () => {
    await openItemWithPhoto();
    const frame = await screen.findByRole('button', { name: VIEW_LABEL });
    fireEvent(frame.findByType(Image), 'error');
    expect(screen.queryByRole('button', { name: VIEW_LABEL })).not.toBeOnTheScreen();
  });
});

describe('after a lapse', () => {
  it('shows no photo', async () => {
    await openItemWithPhoto({ entitlement: 'lapsed' });
    await screen.findByRole('button', { name: 'Edit' });
    expect(listShownUris()).toEqual([]);
  });

  it('keeps the photo through an edit', async () => {
    const app = await openItemWithPhoto({ entitlement: 'lapsed' });
    await press('Edit');
    await enterText('Name', 'Winter coat');
    await press('Save');
    await waitForCleanup();
    expect(await app.readRecords('item')).toMatchObject([
      { name: 'Winter coat', photoPath: OLD_PATH },
    ]);
    expect(listStoredPaths(app)).toEqual([OLD_PATH]);
  });

  it('shows the photo again after a renewal', async () => {
    const app = await openItemWithPhoto({ entitlement: 'lapsed' });
    await app.openUrl('wellworn://plus');
    await press('Continue for $14.99 a year');
    expect(await screen.findByRole('button', { name: VIEW_LABEL })).toBeOnTheScreen();
  });
});
