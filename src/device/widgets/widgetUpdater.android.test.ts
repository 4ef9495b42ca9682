import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppRegistry, NativeModules, Platform } from 'react-native';

import { buildItem, NOW } from '../../../test/builders';
import { buildSnapshot } from '../../../test/widgetSnapshots';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// Only the native module is replaced, so the library builds and validates each tree.
const AndroidWidget = { getWidgetInfo: jest.fn(), drawWidgetById: jest.fn() };
NativeModules.AndroidWidget = AndroidWidget;
Platform.OS = 'android';

// The library reads both as it loads. Without the extension, Jest resolves the iOS updater.
const { registerWidgetTask } = require('./widgetTask');
const { widgetUpdater } = require('./widgetUpdater.ts');

const WIDGET_INFO = { widgetId: 7, width: 170, height: 190 };
const coat = buildItem({ id: 'coat', price: '420', trackingMode: 'use', initialUsageCount: 56 });
const laptop = buildItem({ name: 'Laptop', price: '110', purchaseDate: '2027-01-01' });

function listProps(node) {
  return [node.props, ...node.children.flatMap(listProps)];
}

/** The props of every view in the last tree drawn for `widgetName`. */
function getDrawnProps(widgetName, colorScheme = 'light') {
  const calls = AndroidWidget.drawWidgetById.mock.calls.filter(([, name]) => name === widgetName);
  return listProps(calls.at(-1)[0][colorScheme]);
}

function getDrawnTexts(widgetName) {
  return getDrawnProps(widgetName)
    .filter(({ text, fontFamily }) => text && fontFamily !== 'MaterialCommunityIcons')
    .map(({ text }) => text);
}

async function runHeadlessTask(widgetAction, widgetName = 'ItemWidget') {
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockReturnValue();
  registerWidgetTask();
  const [, getTask] = registerHeadlessTask.mock.lastCall;
  AndroidWidget.drawWidgetById.mockClear();
  await getTask()({ ...WIDGET_INFO, widgetName, widgetAction });
}

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  AndroidWidget.drawWidgetById.mockClear();
  AndroidWidget.getWidgetInfo.mockImplementation(async (widgetName) => [
    { ...WIDGET_INFO, widgetName },
  ]);
  await AsyncStorage.clear();
});

afterEach(() => jest.useRealTimers());

it('redraws the item widget', async () => {
  await widgetUpdater.update(buildSnapshot({ item: coat }));
  expect(getDrawnTexts('ItemWidget')).toEqual(['+1', 'Wool coat', '$7.50', 'per use']);
});

it('redraws the month widget', async () => {
  await widgetUpdater.update(buildSnapshot({ item: laptop, allowance: '440' }));
  expect(getDrawnTexts('MonthWidget')).toEqual(['25%', 'Spent in January', '$110', 'of $440']);
});

it('opens the item from the widget, and logs a use from "+1"', async () => {
  await widgetUpdater.update(buildSnapshot({ item: coat }));
  expect(getDrawnProps('ItemWidget').filter(({ clickAction }) => clickAction)).toMatchObject([
    { clickAction: 'OPEN_URI', clickActionData: { uri: 'wellworn://items/coat' } },
    { clickAction: 'OPEN_URI', clickActionData: { uri: 'wellworn://items/coat?logUse=token-1' } },
  ]);
});

it('draws a dark version', async () => {
  await widgetUpdater.update(buildSnapshot({ item: coat }));
  expect(getDrawnProps('ItemWidget', 'dark')[0].backgroundColor).toBe('#0E1118');
});

it('shrinks a long figure', async () => {
  await widgetUpdater.update(buildSnapshot({ item: { ...coat, price: '56000000000' } }));
  const figure = getDrawnProps('ItemWidget').find(({ text }) => text?.startsWith('$'));
  expect(figure.fontSize).toBeLessThan(14);
});

it('stores one value, outside the keys of the store', async () => {
  await widgetUpdater.update(buildSnapshot({ item: coat }));
  expect(await AsyncStorage.getAllKeys()).toEqual(['widgets/snapshot']);
});

it('rolls over to the next day in the periodic task', async () => {
  await widgetUpdater.update(buildSnapshot({ item: laptop }));
  jest.setSystemTime(new Date(2027, 0, 11, 0, 20));
  await runHeadlessTask('WIDGET_UPDATE');
  expect(getDrawnTexts('ItemWidget')).toEqual(['Laptop', '$10.00', 'per day']);
});

it('asks to open the app when a widget is added before the first launch', async () => {
  await runHeadlessTask('WIDGET_ADDED');
  expect(getDrawnTexts('ItemWidget')).toEqual(['Open Wellworn', 'Tap to update']);
});

it('asks to open the app when the snapshot is unreadable', async () => {
  await AsyncStorage.setItem('widgets/snapshot', '{"ItemWid');
  await runHeadlessTask('WIDGET_UPDATE');
  expect(getDrawnTexts('ItemWidget')).toEqual(['Open Wellworn', 'Tap to update']);
});
