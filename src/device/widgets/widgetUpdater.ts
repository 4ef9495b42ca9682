// The Android implementation. Metro resolves widgetUpdater.ios.ts for iOS.
import { requestWidgetUpdate } from 'react-native-android-widget';

import { getCurrentContent } from '@/formats/widgetSnapshot';
import { WIDGET_NAMES, type WidgetUpdater } from '@/services/widgets';

import { renderAndroidWidget } from './AndroidWidget';
import { writeSnapshot } from './storedSnapshot';

export const widgetUpdater: WidgetUpdater = {
  async update(snapshot) {
    const redraws = WIDGET_NAMES.map((widgetName) =>
      requestWidgetUpdate({
        widgetName,
        renderWidget: (widgetInfo) =>
          renderAndroidWidget(getCurrentContent(snapshot[widgetName], new Date()), widgetInfo),
      }),
    );
    await Promise.all([writeSnapshot(snapshot), ...redraws]);
  },
};
