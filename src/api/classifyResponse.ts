import type { AxiosResponse } from 'axios';

import { NetworkError, ProblemError } from './errors';
import { zProblem } from './generated/schemas/zod.gen';

const NO_CONTENT_STATUS = 204;

/** The SDK sets `responseType` on exactly those operations whose success has a body. */
function hasExpectedBody({ config, data, headers, status }: AxiosResponse): boolean {
  const contentType = String(headers['content-type'] ?? '');
  switch (config.responseType) {
    case undefined:
      return status === NO_CONTENT_STATUS;
    case 'json':
      return contentType.startsWith('application/json') && typeof data === 'object' && !!data;
    default:
      return !contentType.startsWith('text/html');
  }
}

/** Returns the error that `response` represents, or null if it is our server's success. */
export function classifyResponse(response: AxiosResponse): ProblemError | NetworkError | null {
  if (response.status >= 200 && response.status < 300 && hasExpectedBody(response)) {
    return null;
  }
  const problem = zProblem.safeParse(response.data);
  if (problem.success && problem.data.status === response.status) {
    return new ProblemError(problem.data, Number(response.headers['retry-after']) || undefined);
  }
  return new NetworkError(`response with status ${response.status} does not fit the API contract`);
}
