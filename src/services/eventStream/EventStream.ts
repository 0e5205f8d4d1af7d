export interface ServerEvent {
  /** The `event` field, or `message` if the event has none. */
  name: string;
  data: string;
}

export interface EventStreamRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** Called once the server has answered with an event stream. */
  onOpen: () => void;
  onEvent: (event: ServerEvent) => void;
}

export type EventStreamResult =
  /** `signal` was aborted. */
  | { reason: 'aborted' }
  /** The connection failed, ended or went silent, or the response was not an event stream. */
  | { reason: 'disconnected' }
  | { reason: 'httpStatus'; httpStatus: number };

/** The transport for server-sent events. Reconnecting is the caller's job. */
export interface EventStream {
  /** Resolves when the connection ends, and never rejects. */
  readEvents(request: EventStreamRequest): Promise<EventStreamResult>;
}
