import { act } from '@testing-library/react-native';
import { AppState, Dimensions, Linking } from 'react-native';

const PHONE_WINDOW = { width: 390, height: 844 };

/** Replaces the inert mock of `addEventListener` on `module`, and returns an emit function. */
function connectEmitter(module, eventName) {
  const listeners = new Set();
  jest.mocked(module.addEventListener).mockImplementation((name, listener) => {
    if (name === eventName) listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (event) => act(async () => [...listeners].forEach((listener) => listener(event)));
}

/** Sets what the system reports at launch, and returns functions that send it later events. */
export function connectSystemEvents({ initialUrl = null, window = PHONE_WINDOW }) {
  const metrics = { scale: 3, fontScale: 1, ...window };
  Dimensions.set({ window: metrics, screen: metrics });
  jest.mocked(Linking.getInitialURL).mockResolvedValue(initialUrl);
  AppState.currentState = 'active';

  const emitUrl = connectEmitter(Linking, 'url');
  const emitAppState = connectEmitter(AppState, 'change');
  return {
    openUrl: (url) => emitUrl({ url }),
    setAppState(state) {
      AppState.currentState = state;
      return emitAppState(state);
    },
  };
}
