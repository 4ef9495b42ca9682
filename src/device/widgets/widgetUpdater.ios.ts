import { createWidget } from 'expo-widgets';

import { WIDGET_NAMES, type WidgetEntry, type WidgetUpdater } from '@/services/widgets';
import { widgetSizes, widgetTypography } from '@/themes/widgetTokens';

import { IosWidget, type IosWidgetProps } from './IosWidget';
import { SF_SYMBOLS } from './sfSymbols';

const widgets = WIDGET_NAMES.map((name) => ({ name, widget: createWidget(name, IosWidget) }));

function toTimelineEntry({ startsAt, content }: WidgetEntry): {
  date: Date;
  props: IosWidgetProps;
} {
  const symbol = SF_SYMBOLS[content.icon];
  return {
    date: new Date(startsAt),
    props: { content, symbol, sizes: widgetSizes, typography: widgetTypography },
  };
}

export const widgetUpdater: WidgetUpdater = {
  async update(snapshot) {
    for (const { name, widget } of widgets) {
      widget.updateTimeline(snapshot[name].map(toTimelineEntry));
    }
  },
};
