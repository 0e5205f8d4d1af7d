/** The pictures that `expo-image` has downloaded. */
export interface ImageCache {
  getSizeBytes(): Promise<number>;
  deleteImages(): Promise<void>;
}
