/**
 * Whether the server seems reachable, in the shape that `useSyncExternalStore` takes. It is a hint
 * for banners and retries, and can be wrong: never skip a request because of it.
 */
export interface Connectivity {
  /** True until the device reports otherwise. */
  isOnline: () => boolean;
  /** Calls `listener` on each change. Returns a function that unsubscribes. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
}
