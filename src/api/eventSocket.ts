import type { Unsubscribe } from '@/services/types';

import { getBackoffDelayMs } from './backoff';

/** The close code with which the server refuses or revokes a token. */
const POLICY_VIOLATION = 1008;

/**
 * Keeps the events socket open until unsubscribed. `onEvent` is called for each message, and when
 * the server refuses the token, so that the caller's next request receives the 401.
 */
export function subscribeToEvents(
  baseUrl: string,
  token: string,
  onEvent: () => void,
): Unsubscribe {
  const url = `${baseUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/sync/events`;
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function openSocket(): void {
    socket = new WebSocket(url);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = () => {
      failureCount = 0;
      onEvent();
    };
    socket.onclose = ({ code }) => {
      reconnectTimer = setTimeout(openSocket, getBackoffDelayMs(failureCount));
      failureCount += 1;
      if (code === POLICY_VIOLATION) onEvent();
    };
  }

  openSocket();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
