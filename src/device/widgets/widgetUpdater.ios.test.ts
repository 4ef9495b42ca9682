import { buildItem } from '../../../test/builders';
import { buildSnapshot } from '../../../test/widgetSnapshots';
import { widgetUpdater } from './widgetUpdater';

// Only the native module is replaced. It keeps what the extension would read.
jest.mock('../../../node_modules/expo-widgets/build/ExpoWidgets', () => {
  const widgetsByName = {};
  class Widget {
    constructor(name, layout) {
      this.layout = layout;
      widgetsByName[name] = this;
    }
    updateTimeline(entries) {
      this.entries = entries;
    }
  }
  return { Widget, widgetsByName };
});

// The substitutions with which expo-widgets builds the extension's JavaScript runtime.
jest.mock('expo', () => require('../../../node_modules/expo-widgets/bundle/expo-stub'));
jest.mock('react/jsx-runtime', () =>
  require('../../../node_modules/expo-widgets/bundle/jsx-runtime-stub'),
);
jest.mock('react/jsx-dev-runtime', () =>
  require('../../../node_modules/expo-widgets/bundle/jsx-runtime-stub'),
);
require('../../../node_modules/expo-widgets/bundle');

const { widgetsByName } = require('../../../node_modules/expo-widgets/build/ExpoWidgets');

const IOS_17 = {
  widgetFamily: 'systemSmall',
  colorScheme: 'light',
  widgetRenderingMode: 'fullColor',
  widgetContentMargins: { top: 16, bottom: 16, leading: 16, trailing: 16 },
};
const IOS_16 = { ...IOS_17, widgetContentMargins: undefined };

const coat = buildItem({ id: 'coat', price: '420', trackingMode: 'use', initialUsageCount: 56 });
const laptop = buildItem({ name: 'Laptop', price: '110', purchaseDate: '2027-01-01' });

function listNodes(node) {
  if (!node?.type) return [];
  return [node, ...[node.props.children].flat().flatMap(listNodes)];
}

/** Evaluates the stored layout string as the extension does, with no access to its module. */
function renderLayout(name, props, environment) {
  globalThis.__expoWidgetLayout = new Function(`return ${widgetsByName[name].layout}`)();
  const nodes = listNodes(globalThis.__expoWidgetRender(props, environment));
  return {
    texts: nodes.filter(({ type }) => type === 'TextView').map(({ props }) => props.text),
    rootModifiers: nodes[0].props.modifiers,
    findProps: (type) => nodes.find((node) => node.type === type)?.props,
  };
}

async function renderWidget(name, options, environment = IOS_17) {
  await widgetUpdater.update(buildSnapshot(options));
  return renderLayout(name, widgetsByName[name].entries[0].props, environment);
}

it('schedules an entry for each midnight', async () => {
  await widgetUpdater.update(buildSnapshot({ item: laptop }));
  expect(widgetsByName.ItemWidget.entries[1]).toMatchObject({
    timestamp: new Date(2027, 0, 11).getTime(),
    props: { content: { figure: '$10.00' } },
  });
});

it.each([
  ['an unused item', { item: { ...coat, initialUsageCount: 0 } }],
  ['an allowance of 0', { item: laptop, allowance: '0' }],
  ['a free user', { entitlement: { tier: 'free', expiresAt: null } }],
])('stores only property list values for %s', async (_name, options) => {
  await widgetUpdater.update(buildSnapshot(options));
  const entries = Object.values(widgetsByName).flatMap((widget) => widget.entries);
  const json = JSON.stringify(entries, (_key, value) => value ?? null);
  expect(json).not.toContain('null');
});

it.each(['systemSmall', 'systemMedium'])('draws the item in %s', async (widgetFamily) => {
  const { texts } = await renderWidget('ItemWidget', { item: coat }, { ...IOS_17, widgetFamily });
  expect(texts.sort()).toEqual(['$7.50', '+1', 'Wool coat', 'per use']);
});

it('opens the item from the whole widget', async () => {
  const { rootModifiers } = await renderWidget('ItemWidget', { item: coat });
  expect(rootModifiers).toContainEqual({ $type: 'widgetURL', url: 'wellworn://items/coat' });
});

it('links "+1" to the URL that logs a use', async () => {
  const { findProps } = await renderWidget('ItemWidget', { item: coat });
  expect(findProps('LinkView').destination).toBe('wellworn://items/coat?logUse=token-1');
});

it('omits "+1" from a small widget on iOS 16, which would ignore it', async () => {
  const { texts } = await renderWidget('ItemWidget', { item: coat }, IOS_16);
  expect(texts).toEqual(['Wool coat', '$7.50', 'per use']);
});

it('uses the dark background in dark mode', async () => {
  const environment = { ...IOS_17, colorScheme: 'dark' };
  const { rootModifiers } = await renderWidget('ItemWidget', { item: coat }, environment);
  expect(rootModifiers.find(({ $type }) => $type === 'containerBackground')).toMatchObject({
    style: { color: '#0E1118' },
  });
});

it('draws the share of the allowance that is spent', async () => {
  const { findProps } = await renderWidget('MonthWidget', { item: laptop, allowance: '440' });
  expect(findProps('ProgressView').value).toBe(0.25);
});

it('draws the locked state', async () => {
  const entitlement = { tier: 'free', expiresAt: null };
  const { texts } = await renderWidget('MonthWidget', { entitlement });
  expect(texts).toEqual(['Widgets come with Plus', 'Tap to unlock']);
});

it('draws a placeholder without props', () => {
  expect(renderLayout('ItemWidget', {}, IOS_17).findProps('ImageView').systemName).toBe('tag.fill');
});
