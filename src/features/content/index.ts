export { createContentKey } from './api/contentKeys';
export { ContentImage } from './components/ContentImage';
export { DocumentIcon } from './components/DocumentIcon';
export { DownloadProgress } from './components/DownloadProgress';
export { ViewerFailure } from './components/ViewerFailure';
export { VIEWER_SCREEN_OPTIONS, ViewerFrame } from './components/ViewerFrame';
export { ViewerPlaceholder } from './components/ViewerPlaceholder';
export { type Download, type TransferOptions, useDownload } from './hooks/useDownload';
export { useImageLoad } from './hooks/useImageLoad';
export { useImageUri } from './hooks/useImageUri';
export { useOpenContent } from './hooks/useOpenContent';
export {
  getCachePath,
  getDocumentFile,
  getImageFile,
  getSavedPath,
  listOfflineFiles,
  SAVED_FILES_DIRECTORY,
} from './rules/contentFiles';
export { type ContentItem, getFormatName, isDocument, isNewsItem } from './rules/contentItem';
