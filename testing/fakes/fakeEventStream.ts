import type {
  EventStream,
  EventStreamRequest,
  EventStreamResult,
  ServerEvent,
} from '@/src/services';

import type { DeviceState } from './DeviceState';

export interface FakeEventStream extends EventStream {
  listOpenRequests(): EventStreamRequest[];
  emitEvent(event: ServerEvent): void;
  closeConnections(result?: EventStreamResult): void;
}

export function createFakeEventStream(device: DeviceState): FakeEventStream {
  const connections = new Map<EventStreamRequest, (result: EventStreamResult) => void>();

  function closeConnection(request: EventStreamRequest, result: EventStreamResult): void {
    connections.get(request)?.(result);
    connections.delete(request);
  }

  function listOpenRequests(): EventStreamRequest[] {
    return [...connections.keys()];
  }

  function closeConnections(result: EventStreamResult = { reason: 'disconnected' }): void {
    listOpenRequests().forEach((request) => closeConnection(request, result));
  }

  device.connectivityChanges.subscribe(() => closeConnections());

  return {
    listOpenRequests,
    closeConnections,
    emitEvent: (event) => listOpenRequests().forEach((request) => request.onEvent(event)),
    async readEvents(request) {
      if (request.signal.aborted) {
        return { reason: 'aborted' };
      }
      if (!device.settings.isOnline) {
        return { reason: 'disconnected' };
      }
      return new Promise((resolve) => {
        connections.set(request, resolve);
        request.signal.addEventListener('abort', () =>
          closeConnection(request, { reason: 'aborted' }),
        );
        request.onOpen();
      });
    },
  };
}
