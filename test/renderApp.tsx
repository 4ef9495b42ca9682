import { act, render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { readStoredState } from '@/store/persistence/readStoredState';
import { listAllRecords } from '@/store/recordsState';

import { seedStorage } from '../dev/data/seedStorage';
import { createFakeServices } from './fakes/createFakeServices';
import { fakeNativeComponents } from './fakes/nativeComponents';
import { connectSystemEvents } from './fakes/systemEvents';

export { pickDate } from './fakes/nativeComponents';

/** The first launch in a test file also compiles the modules that React Native loads lazily. */
const LAUNCH_TIMEOUT_MS = 45_000;

/** Lets due timers run. redux-persist hands over one changed slice per timer tick. */
async function flushTimers() {
  for (let tickCount = 0; tickCount < 5; tickCount += 1) {
    await act(() => new Promise((resolve) => setTimeout(resolve, 1)));
  }
}

async function launchApp(services, { initialUrl, window }) {
  const { openUrl, setAppState } = connectSystemEvents({ initialUrl, window });
  const { unmount } = render(<App services={services} nativeComponents={fakeNativeComponents} />);
  await screen.findAllByRole(
    /^(button|heading|tab)$/,
    { includeHiddenElements: true },
    { timeout: LAUNCH_TIMEOUT_MS, interval: 5 },
  );
  await flushTimers();

  return {
    services,
    openUrl,
    setAppState,

    /** Leaves the app in the background for `dayCount` days, then returns to it. */
    async advanceDays(dayCount) {
      await setAppState('background');
      services.clock.advance(dayCount, 'day');
      await setAppState('active');
    },

    setConnected: (isConnected) =>
      act(async () => services.networkStatus.setConnected(isConnected)),

    /** The stored records of `type`, tombstones included. */
    async readRecords(type) {
      await flushTimers();
      const storedState = await readStoredState(services.keyValueStorage);
      if (!storedState) return [];
      return listAllRecords(storedState.records).filter((record) => record.type === type);
    },

    /** Ends the app and starts it again with the same services. Resolves with the new launch. */
    async relaunch(launchOptions = {}) {
      await flushTimers();
      unmount();
      return launchApp(services, { window, ...launchOptions });
    },
  };
}

/**
 * Renders the whole app and resolves once it shows a screen. `records` and `preferences` are
 * stored before the launch, `services` replaces single services, and the remaining options go to
 * `createFakeServices`.
 */
export async function renderApp({
  records = [],
  preferences = {},
  initialUrl,
  window,
  services: serviceOverrides,
  ...serviceOptions
} = {}) {
  const fakeServices = createFakeServices(serviceOptions);
  const services = { ...fakeServices, ...serviceOverrides };

  const { entitlement } = fakeServices.billing;
  const storedPreferences =
    entitlement.tier === 'free' ? preferences : { entitlement, ...preferences };
  if (records.length > 0 || Object.keys(storedPreferences).length > 0) {
    const seed = { records, preferences: storedPreferences };
    await seedStorage(services.keyValueStorage, services.clock, seed);
  }
  return launchApp(services, { initialUrl, window });
}
