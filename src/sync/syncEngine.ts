import type { QueryClient } from '@tanstack/react-query';

import { subscribeToEvents } from '@/api/eventSocket';
import type { NetworkStatus, Unsubscribe } from '@/services/types';
import { selectIsSyncEnabled } from '@/store/syncSelectors';

import { createCycleScheduler } from './cycleScheduler';
import { listPushableRecords } from './push';
import { deleteSyncGroup, joinSyncGroup, leaveSyncGroup, startSyncGroup } from './syncGroup';
import { createSyncSession, type SyncDependencies, type SyncSession } from './syncSession';

/** Writes within this delay share one push. */
const LOCAL_WRITE_DELAY_MS = 400;

export interface SyncEngineOptions extends SyncDependencies {
  networkStatus: NetworkStatus;
  queryClient: QueryClient;
}

/** Decides when cycles run and when the events socket is open. */
export interface SyncEngine {
  session: SyncSession;
  /** Runs the launch cycle and follows every trigger until the returned function is called. */
  start(): Unsubscribe;
  requestCycle(): void;
  setIsForeground(isForeground: boolean): void;
  joinGroup(linkCode: string): Promise<void>;
  startGroup(): Promise<void>;
  leaveGroup(): Promise<void>;
  deleteGroup(): Promise<void>;
}

export function createSyncEngine({
  networkStatus,
  queryClient,
  ...dependencies
}: SyncEngineOptions): SyncEngine {
  const session = createSyncSession(dependencies);
  const { activity, baseUrl, store } = session;

  let isStarted = false;
  let isForeground = true;
  let previousState = store.getState();
  let writeTimer: ReturnType<typeof setTimeout> | undefined;
  let socket: { token: string; close: Unsubscribe } | undefined;

  const scheduler = createCycleScheduler({
    session,
    queryClient,
    shouldRetry: () => isForeground && activity.get().isConnected,
  });

  function isActive(): boolean {
    return isStarted && selectIsSyncEnabled(store.getState());
  }

  function requestCycle(): void {
    if (isActive()) scheduler.requestCycle();
  }

  function updateSocket(): void {
    const { device, isConnected, failure } = activity.get();
    const shouldBeOpen = isActive() && isForeground && isConnected && failure !== 'unauthorized';
    const token = shouldBeOpen ? device?.token : undefined;
    if (token === socket?.token) return;
    socket?.close();
    socket = token ? { token, close: subscribeToEvents(baseUrl, token, requestCycle) } : undefined;
  }

  function startOrCancelSync(): void {
    if (isActive()) scheduler.requestCycle();
    else scheduler.cancelCycle();
    updateSocket();
  }

  function pushLocalWrites(): void {
    clearTimeout(writeTimer);
    writeTimer = undefined;
    if (isActive() && listPushableRecords(session).length > 0) requestCycle();
  }

  function handleStoreChange(): void {
    const state = store.getState();
    const hasRecordChange = state.records !== previousState.records;
    const isSyncToggled = selectIsSyncEnabled(state) !== selectIsSyncEnabled(previousState);
    previousState = state;
    if (hasRecordChange) writeTimer ??= setTimeout(pushLocalWrites, LOCAL_WRITE_DELAY_MS);
    if (isSyncToggled) startOrCancelSync();
  }

  function setIsConnected(isConnected: boolean): void {
    if (isConnected === activity.get().isConnected) return;
    activity.update({ isConnected });
    if (isConnected) requestCycle();
  }

  function setIsForeground(nextIsForeground: boolean): void {
    if (nextIsForeground === isForeground) return;
    isForeground = nextIsForeground;
    if (isForeground) requestCycle();
    // The system may suspend the app before the write timer fires.
    else pushLocalWrites();
    updateSocket();
  }

  function start(): Unsubscribe {
    isStarted = true;
    previousState = store.getState();
    const subscriptions = [
      store.subscribe(handleStoreChange),
      activity.subscribe(updateSocket),
      networkStatus.subscribe(setIsConnected),
    ];
    startOrCancelSync();
    return () => {
      isStarted = false;
      for (const unsubscribe of subscriptions) unsubscribe();
      clearTimeout(writeTimer);
      writeTimer = undefined;
      startOrCancelSync();
    };
  }

  return {
    session,
    start,
    requestCycle,
    setIsForeground,
    joinGroup: (linkCode) => joinSyncGroup(session, linkCode).finally(requestCycle),
    startGroup: () => startSyncGroup(session).then(requestCycle),
    leaveGroup: () => leaveSyncGroup(session),
    deleteGroup: () => deleteSyncGroup(session),
  };
}
