import type { EventStream } from '@/src/services';
import { deviceEventStream } from '@/src/services/eventStream/deviceEventStream';
import type { DeviceState } from '@/testing/fakes/DeviceState';

/** The real transport, whose connection also drops when the fake device goes offline. */
export function createBrowserEventStream(device: DeviceState): EventStream {
  return {
    async readEvents(request) {
      const disconnection = new AbortController();
      const unsubscribe = device.connectivityChanges.subscribe((isOnline) => {
        if (!isOnline) {
          disconnection.abort();
        }
      });
      const signal = AbortSignal.any([request.signal, disconnection.signal]);
      const result = await deviceEventStream.readEvents({ ...request, signal });
      unsubscribe();
      return disconnection.signal.aborted ? { reason: 'disconnected' } : result;
    },
  };
}
