// Interfaces and pure helpers only: importing this file loads no native module.
export type * from './backgroundWork/BackgroundWork';
export type * from './connectivity/Connectivity';
export type * from './datePicker/DatePickerProps';
export type * from './documentViewer/DocumentViewer';
export type * from './eventStream/EventStream';
export type * from './externalLinks/ExternalLinks';
export * from './fileStorage/filePath';
export type * from './fileStorage/FileStorage';
export * from './fileStorage/FileStorageError';
export type * from './location/LocationService';
export type * from './mapView/MapViewProps';
export type * from './mediaLibrary/MediaLibrary';
export type * from './permissionStatus';
export type * from './pickers/Pickers';
export type * from './push/PushService';
export type * from './secureStorage/SecureStorage';
export type * from './Services';
export type * from './sharing/Sharing';
