import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { deviceComponents } from '@/device/deviceComponents';
import { deviceServices } from '@/device/deviceServices';

registerRootComponent(() =>
  createElement(App, { services: deviceServices, nativeComponents: deviceComponents }),
);
