export interface AppearanceService {
  /** Applies `theme` to what the OS draws: the keyboard, pickers and share sheets. */
  setTheme(theme: 'light' | 'dark' | 'system'): void;
}
