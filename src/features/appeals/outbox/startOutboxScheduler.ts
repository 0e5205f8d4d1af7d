import { AppState } from 'react-native';

import type { Connectivity } from '@/src/services';

import { appealQueued } from '../storage/transitions';
import { processOutbox } from './processOutbox';
import type { OutboxOptions } from './processOutbox';

interface SchedulerOptions extends Omit<OutboxOptions, 'ignoreDeadlines' | 'signal'> {
  connectivity: Connectivity;
}

/**
 * Runs the outbox now, on Submit, on reconnect, on foreground and at each retry deadline. Returns
 * a function that stops it and aborts the request in flight.
 */
export function startOutboxScheduler({ connectivity, ...options }: SchedulerOptions): () => void {
  const abortController = new AbortController();
  const { signal } = abortController;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function runOutbox({ ignoreDeadlines }: { ignoreDeadlines: boolean }): Promise<void> {
    const nextAttemptAtMs = await processOutbox({ ...options, ignoreDeadlines, signal });
    clearTimeout(retryTimer);
    if (nextAttemptAtMs !== null && !signal.aborted) {
      retryTimer = setTimeout(sendDueEntries, nextAttemptAtMs - Date.now());
    }
  }

  const sendDueEntries = (): void => void runOutbox({ ignoreDeadlines: false });
  const sendAllEntries = (): void => void runOutbox({ ignoreDeadlines: true });

  const unsubscribeFromQueue = appealQueued.subscribe(sendDueEntries);
  const unsubscribeFromConnectivity = connectivity.subscribe((isOnline) => {
    if (isOnline) {
      sendAllEntries();
    }
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') {
      sendAllEntries();
    }
  });
  sendAllEntries();

  return () => {
    abortController.abort();
    clearTimeout(retryTimer);
    unsubscribeFromQueue();
    unsubscribeFromConnectivity();
    appStateSubscription.remove();
  };
}
