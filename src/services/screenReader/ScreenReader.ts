/** VoiceOver or TalkBack. */
export interface ScreenReader {
  isEnabled(): Promise<boolean>;
  /** Returns a function that unsubscribes. */
  subscribe(listener: (isEnabled: boolean) => void): () => void;
}
