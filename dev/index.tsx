import { registerRootComponent } from 'expo';
import { Suspense, use, type ComponentProps, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';

import { applyOptions, type DevPlatform } from './applyOptions';

// Loaded with `require`, because the phone's modules throw when a browser evaluates them.
const { loadPlatform }: { loadPlatform(): Promise<DevPlatform> } =
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  Platform.OS === 'web' ? require('./browser/loadPlatform') : require('./phone/loadPlatform');

async function loadAppProps(): Promise<ComponentProps<typeof App>> {
  const platform = await loadPlatform();
  return { services: await applyOptions(platform), nativeComponents: platform.nativeComponents };
}

const appPropsPromise = loadAppProps();

function DevApp(): ReactNode {
  return <App {...use(appPropsPromise)} />;
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
