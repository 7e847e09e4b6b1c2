import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AccountServices } from '@/services/account';
import type { AccountFailure } from '@/services/account-error';
import type { Unsubscribe } from '@/services/system';

import type { DeviceStore } from '../device-store';
import { createSerialQueue, type TaskRunner } from '../serial-queue';
import { type Connection, openConnection } from './connection';
import { listPushableCalendars, pushCalendars } from './push-calendars';
import { createEventPusher, listPushableGroups } from './push-events';
import type { Replica } from './replica';
import { getFailureReason } from './result';
import type { ContextOpener } from './sync-context';

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

export interface WorkerState {
  /** `failed` is retried with backoff. After `signInRequired`, the user must sign in again. */
  status: 'signedOut' | 'syncing' | 'synced' | 'offline' | 'failed' | 'signInRequired';
  /** The cause, while `status` is `failed`. */
  failureReason: AccountFailure | null;
}

export interface SyncWorker {
  state: StoreApi<WorkerState>;
  startWorker: () => Unsubscribe;
  /** Reconnects, pulls, and pushes all that is ready. Rejects with the first failure. */
  syncNow: () => Promise<void>;
  /** Runs a task while no cycle does. */
  runBetweenCycles: TaskRunner;
}

interface WorkerInputs extends Pick<AccountServices, 'subscribeToConnectivity'> {
  replica: Replica;
  device: DeviceStore;
  openContext: ContextOpener;
}

/** Runs cycles, one at a time: connect if necessary, pull, push, then listen. */
export function createSyncWorker(inputs: WorkerInputs): SyncWorker {
  const { replica, device, openContext, subscribeToConnectivity } = inputs;
  const runBetweenCycles = createSerialQueue();
  const pushEventBatches = createEventPusher();
  const state = createStore<WorkerState>(() => ({
    status: replica.getSession() ? 'syncing' : 'signedOut',
    failureReason: null,
  }));
  let connection: Connection | undefined;
  /** Increases with each disconnection, which makes the outcome of a running cycle obsolete. */
  let generation = 0;
  let isStarted = false;
  let isOnline = true;
  let isCycleQueued = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isBackingOff = false;

  function setStatus(
    status: WorkerState['status'],
    failureReason: AccountFailure | null = null,
  ): void {
    if (!replica.getSession()) state.setState({ status: 'signedOut', failureReason: null });
    else if (!isOnline) state.setState({ status: 'offline', failureReason: null });
    else state.setState({ status, failureReason });
  }

  function hasPushableChanges(): boolean {
    return listPushableCalendars(replica).length + listPushableGroups(replica).length > 0;
  }

  function closeConnection(): void {
    connection?.setListening(false);
    connection = undefined;
    generation += 1;
    isBackingOff = false;
    clearTimeout(retryTimer);
  }

  function restartConnection(): void {
    closeConnection();
    setStatus('syncing');
    scheduleCycle();
  }

  function handleFailure(reason: AccountFailure): void {
    closeConnection();
    isBackingOff = true;
    if (reason === 'unauthenticated' || reason === 'accountDeleted') {
      return setStatus('signInRequired');
    }
    setStatus('failed', reason);
    const delay = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
    failureCount += 1;
    if (isStarted && device.getState().isForeground)
      retryTimer = setTimeout(restartConnection, delay);
  }

  function enterIdleState(): void {
    failureCount = 0;
    connection?.setListening(isStarted && device.getState().isForeground);
    setStatus('synced');
  }

  async function runCycle(): Promise<void> {
    const startGeneration = generation;
    try {
      if (!connection || hasPushableChanges()) setStatus('syncing');
      const current = connection ?? (await openConnection(await openContext(), scheduleCycle));
      if (generation === startGeneration) connection = current;
      await current.pullUpdates();
      await pushEventBatches(current);
      await pushCalendars(current);
      const pullError = current.findPullError();
      if (pullError) {
        // The backoff starts only after the following cycles have emptied the outbox.
        if (hasPushableChanges()) return;
        throw pullError;
      }
      const lastSyncAt = replica.clock.getNow();
      await current.runExclusive(() => replica.updateSession(() => ({ lastSyncAt })));
    } catch (error) {
      if (generation === startGeneration) handleFailure(getFailureReason(error));
      throw error;
    }
    if (generation === startGeneration && !hasPushableChanges()) enterIdleState();
  }

  function scheduleCycle(): void {
    if (isCycleQueued || !replica.getSession()) return;
    isCycleQueued = true;
    void runBetweenCycles(async () => {
      isCycleQueued = false;
      if (!isStarted || !isOnline || isBackingOff || !replica.getSession()) return;
      if (connection && !connection.hasUpdates() && !hasPushableChanges()) return enterIdleState();
      // `runCycle` reports its failure in `state`.
      await Promise.allSettled([runCycle()]);
    });
  }

  let signInId = replica.getSession()?.signInId;
  replica.session.subscribe(() => {
    if (replica.getSession()?.signInId === signInId) return;
    signInId = replica.getSession()?.signInId;
    restartConnection();
  });
  replica.calendars.subscribe(scheduleCycle);
  replica.events.subscribe(scheduleCycle);
  replica.undoHolds.subscribe(scheduleCycle);

  function startWorker(): Unsubscribe {
    isStarted = true;
    const stopConnectivity = subscribeToConnectivity((isNowOnline) => {
      if (isNowOnline === isOnline) return;
      isOnline = isNowOnline;
      failureCount = 0;
      restartConnection();
    });
    const stopForeground = device.subscribe(({ isForeground }, previous) => {
      if (isForeground === previous.isForeground) return;
      if (isForeground) restartConnection();
      else connection?.setListening(false);
    });
    scheduleCycle();
    return () => {
      isStarted = false;
      stopConnectivity();
      stopForeground();
      closeConnection();
    };
  }

  return {
    state,
    startWorker,
    runBetweenCycles,
    syncNow: () =>
      runBetweenCycles(async () => {
        closeConnection();
        do await runCycle();
        while (hasPushableChanges());
      }),
  };
}
