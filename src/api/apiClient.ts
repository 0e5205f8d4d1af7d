import { isAxiosError } from 'axios';

import { classifyResponse } from './classifyResponse';
import { NetworkError, ProblemError } from './errors';
import { type Client, createClient } from './generated/sdk/client';

const API_BASE_PATH = '/api/v1';
const REQUEST_TIMEOUT_MS = 20_000;

export type ApiClient = Client;

interface ApiClientOptions {
  /** The server's origin, with no trailing slash. */
  apiUrl: string;
  /** Fixed for the client's lifetime, so that a request never carries another account's token. */
  token?: string;
  onUnauthorized?: (error: ProblemError) => void;
}

/** Creates the `client` of the generated SDK. Calls reject with `ProblemError` or `NetworkError`. */
export function createApiClient({ apiUrl, token, onUnauthorized }: ApiClientOptions): ApiClient {
  const apiClient = createClient({
    baseURL: apiUrl + API_BASE_PATH,
    auth: token,
    timeout: REQUEST_TIMEOUT_MS,
    throwOnError: true,
    validateStatus: () => true,
  });

  apiClient.instance.interceptors.response.use(
    (response) => {
      const error = classifyResponse(response);
      if (error instanceof ProblemError && error.status === 401) {
        onUnauthorized?.(error);
      }
      if (error) {
        throw error;
      }
      return response;
    },
    (error: unknown) => {
      // The axios error is not kept as the cause, because its config holds the token.
      throw isAxiosError(error) ? new NetworkError(`request failed: ${error.message}`) : error;
    },
  );

  return apiClient;
}

/** Turns a path on the server's origin, such as a media URL, into an absolute URL. */
export function resolveUrl(apiClient: ApiClient, path: string): string {
  const { baseURL = '' } = apiClient.getConfig();
  return baseURL.slice(0, -API_BASE_PATH.length) + path;
}

/** Returns the credentials for a request that bypasses axios: a download or the event stream. */
export function getAuthHeaders(apiClient: ApiClient): Record<string, string> {
  const { auth } = apiClient.getConfig();
  return typeof auth === 'string' ? { Authorization: `Bearer ${auth}` } : {};
}
