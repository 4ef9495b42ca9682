import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { shareSheet } from './shareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const CSV_FILE = { name: 'items.csv', mimeType: 'text/csv', content: 'name\r\nCafé' };
const CARD = { name: 'card.png', view: { current: null }, pixelWidth: 1080, pixelHeight: 1350 };

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

beforeEach(() => captureRef.mockResolvedValue('iVBORw=='));
afterEach(() => jest.restoreAllMocks());

it('shares text as the message', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await shareSheet.shareText('Wool coat');

  expect(Share.share).toHaveBeenCalledWith({ message: 'Wool coat' });
});

it('shares a file with its name, type and content', async () => {
  await shareSheet.shareFile(CSV_FILE);

  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/\/items\.csv$/), {
    mimeType: 'text/csv',
  });
  expect(await getSharedFile().text()).toBe('name\r\nCafé');
});

it('deletes the previously shared file', async () => {
  await shareSheet.shareFile(CSV_FILE);
  const previousFile = getSharedFile();

  await shareSheet.shareImage(CARD);

  expect(previousFile.exists).toBe(false);
});

it('replaces path separators in a file name', async () => {
  await shareSheet.shareImage({ ...CARD, name: '../AC/DC.png' });

  expect(getSharedFile().name).toBe('..-AC-DC.png');
});

it('shares the captured PNG bytes', async () => {
  await shareSheet.shareImage(CARD);

  expect([...(await getSharedFile().bytes())]).toEqual([0x89, 0x50, 0x4e, 0x47]);
});

it.each([
  ['ios', { width: 360, height: 450 }],
  ['android', { width: 1080, height: 1350 }],
])('captures 1080 x 1350 pixels on a 3x %s screen with the size %j', async (platform, size) => {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);

  await shareSheet.shareImage(CARD);

  expect(captureRef.mock.lastCall[1]).toMatchObject(size);
});
