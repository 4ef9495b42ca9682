import { screen } from '@testing-library/react-native';

import { createApiClient, registerDevice } from '@/api/apiClient';

import { renderApp } from '../renderApp';
import { FakeNetwork } from './FakeNetwork';

export function findStatus(name) {
  return screen.findByRole('heading', { name });
}

/** Renders the app on a `FakeNetwork`, by default on an up-to-date Cloud sync screen. */
export async function renderSyncedApp(options = {}) {
  const network = new FakeNetwork();
  const connection = network.createConnection();
  const app = await renderApp({
    apiBaseUrl: connection.baseUrl,
    initialUrl: 'wellworn://settings/sync',
    ...options,
  });
  if (!('initialUrl' in options)) await findStatus('Up to date');

  /** Registers a device that exists only as an API client. */
  async function addDevice(name, linkCode = undefined) {
    const { baseUrl } = network.createConnection();
    const { token } = await registerDevice({ baseUrl }, { name, linkCode });
    return createApiClient({ baseUrl }, token);
  }

  return { app, server: network.server, connection, addDevice };
}
