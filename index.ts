import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { deviceComponents } from '@/device/deviceComponents';
import { deviceServices } from '@/device/deviceServices';
import { registerWidgetTask } from '@/device/widgets/widgetTask';

registerWidgetTask();
registerRootComponent(() =>
  createElement(App, { services: deviceServices, nativeComponents: deviceComponents }),
);
