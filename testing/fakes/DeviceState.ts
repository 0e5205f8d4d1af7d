import type {
  Coordinates,
  DocumentFile,
  FilePath,
  MapAppId,
  PermissionStatus,
  PushMessage,
  SharedLink,
} from '@/src/services';
import { createEmitter } from '@/src/utils/emitter';

type PermissionName = `${'camera' | 'mediaLibrary' | 'location' | 'notification'}Permission`;

export interface DeviceSettings extends Record<PermissionName, PermissionStatus> {
  /** What the user answers when an `undetermined` permission is requested. */
  permissionPromptAnswer: 'granted' | 'denied';
  isOnline: boolean;
  isDiskFull: boolean;
  isScreenReaderEnabled: boolean;
  /** Null if no position is available. */
  position: Coordinates | null;
  installedMapApps: MapAppId[];
  hasPhoneApp: boolean;
  hasEmailApp: boolean;
}

/** What the app has passed to the OS and to other apps, oldest first. */
export interface DeviceActivity {
  /** The system settings appear as `app-settings:`. */
  openedUrls: string[];
  openedDocuments: DocumentFile[];
  sharedLinks: SharedLink[];
  sharedFiles: DocumentFile[];
  exportedFiles: DocumentFile[];
  copiedTexts: string[];
  savedMediaPaths: FilePath[];
  shownNotifications: PushMessage[];
}

const DEFAULT_SETTINGS: DeviceSettings = {
  cameraPermission: 'undetermined',
  mediaLibraryPermission: 'undetermined',
  locationPermission: 'undetermined',
  notificationPermission: 'undetermined',
  permissionPromptAnswer: 'granted',
  isOnline: true,
  isDiskFull: false,
  isScreenReaderEnabled: false,
  position: { latitude: 55.7558, longitude: 37.6173 },
  installedMapApps: ['yandexMaps', 'twoGis', 'googleMaps'],
  hasPhoneApp: true,
  hasEmailApp: true,
};

/** The state that all fakes share: tests change `settings` and assert on `activity`. */
export class DeviceState {
  settings: DeviceSettings;
  readonly activity: DeviceActivity = {
    openedUrls: [],
    openedDocuments: [],
    sharedLinks: [],
    sharedFiles: [],
    exportedFiles: [],
    copiedTexts: [],
    savedMediaPaths: [],
    shownNotifications: [],
  };
  readonly settingsChanges = createEmitter<DeviceSettings>();
  readonly connectivityChanges = createEmitter<boolean>();
  readonly activityRecords = createEmitter<{ name: keyof DeviceActivity; entry: unknown }>();

  constructor(settings: Partial<DeviceSettings> = {}) {
    this.settings = { ...DEFAULT_SETTINGS, ...settings };
  }

  updateSettings(changes: Partial<DeviceSettings>): void {
    const wasOnline = this.settings.isOnline;
    this.settings = { ...this.settings, ...changes };
    this.settingsChanges.emit(this.settings);
    if (this.settings.isOnline !== wasOnline) {
      this.connectivityChanges.emit(this.settings.isOnline);
    }
  }

  /** Prompts once, as the OS does, and returns whether the permission is granted. */
  requestPermission(name: PermissionName): boolean {
    if (this.settings[name] === 'undetermined') {
      this.updateSettings({ [name]: this.settings.permissionPromptAnswer });
    }
    return this.settings[name] === 'granted';
  }

  recordActivity<Name extends keyof DeviceActivity>(
    name: Name,
    entry: DeviceActivity[Name][number],
  ): void {
    const entries: unknown[] = this.activity[name];
    entries.push(entry);
    this.activityRecords.emit({ name, entry });
  }
}
