import type { ComponentType } from 'react';

import type { AppearanceService } from './appearance/AppearanceService';
import type { BackgroundWork } from './backgroundWork/BackgroundWork';
import type { Connectivity } from './connectivity/Connectivity';
import type { DatePickerProps } from './datePicker/DatePickerProps';
import type { DocumentViewer } from './documentViewer/DocumentViewer';
import type { EventStream } from './eventStream/EventStream';
import type { ExternalLinks } from './externalLinks/ExternalLinks';
import type { FileStorage } from './fileStorage/FileStorage';
import type { ImageCache } from './imageCache/ImageCache';
import type { LocationService } from './location/LocationService';
import type { MapViewProps } from './mapView/MapViewProps';
import type { MediaLibrary } from './mediaLibrary/MediaLibrary';
import type { Pickers } from './pickers/Pickers';
import type { PushService } from './push/PushService';
import type { ScreenReader } from './screenReader/ScreenReader';
import type { SecureStorage } from './secureStorage/SecureStorage';
import type { Sharing } from './sharing/Sharing';

/** Everything that the app needs from the device. An entry point passes it to `<App>`. */
export interface Services {
  secureStorage: SecureStorage;
  fileStorage: FileStorage;
  imageCache: ImageCache;
  pickers: Pickers;
  mediaLibrary: MediaLibrary;
  location: LocationService;
  /** Null if the build has no Google Maps key. */
  MapView: ComponentType<MapViewProps> | null;
  DatePicker: ComponentType<DatePickerProps>;
  documentViewer: DocumentViewer;
  externalLinks: ExternalLinks;
  sharing: Sharing;
  connectivity: Connectivity;
  push: PushService;
  backgroundWork: BackgroundWork;
  eventStream: EventStream;
  appearance: AppearanceService;
  screenReader: ScreenReader;
}
