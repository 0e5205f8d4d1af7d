export { type ApiClient, createApiClient, getAuthHeaders, resolveUrl } from './apiClient';
export {
  clearCache,
  getCacheSizeBytes,
  pruneDownloadCache,
  pruneQueryCache,
} from './cache/cacheSize';
export { createQueryClient } from './cache/queryClient';
export { createPinnedKey, createPrivateKey } from './cache/queryKeys';
export { hasProblemCode, isRetryableError, NetworkError, ProblemError } from './errors';
export { joinPages, PAGE_NUMBER_OPTIONS } from './pagination';
export {
  getAccountDirectory,
  getAccountKeyPrefix,
  getPrivateCacheDirectory,
} from './session/accountStorage';
export * from './session/sessionStore';
export * from './session/storedSession';
