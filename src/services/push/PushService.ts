import type { PermissionStatus } from '../permissionStatus';

export interface PushMessage {
  /** Showing a message with the same id again replaces the first. */
  id: string;
  title: string;
  body: string;
  /** Identifies what a tap opens. */
  data: Record<string, unknown>;
}

export type PushRegistration =
  /** `token` is null if the build has no push credentials; local notifications still work. */
  { status: 'granted'; token: string | null } | { status: 'denied' };

/** A method that takes a listener returns a function that unsubscribes. */
export interface PushService {
  /** Never prompts. */
  getPermissionStatus(): Promise<PermissionStatus>;
  /** Prompts if needed. */
  register(): Promise<PushRegistration>;
  /** Gives up the token and removes the notifications that are on display. */
  unregister(): Promise<void>;
  /** Reports each remote message that arrives while the app is open. */
  onMessage(listener: (message: PushMessage) => void): () => void;
  /** Shows a local notification. Does nothing without the permission. */
  showNotification(message: PushMessage): Promise<void>;
  /** Reports each tap on a notification once, including the tap that launched the app. */
  onNotificationPress(listener: (message: PushMessage) => void): () => void;
}
