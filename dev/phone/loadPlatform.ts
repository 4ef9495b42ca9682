import Constants from 'expo-constants';

import { deviceComponents } from '@/device/deviceComponents';
import { deviceServices } from '@/device/deviceServices';
import { registerWidgetTask } from '@/device/widgets/widgetTask';

import type { DevPlatform } from '../applyOptions';
import { loadMenuOptions } from './devMenu';

registerWidgetTask();

export async function loadPlatform(): Promise<DevPlatform> {
  return {
    options: await loadMenuOptions(),
    bundlerHost: Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost',
    services: deviceServices,
    nativeComponents: deviceComponents,
  };
}
