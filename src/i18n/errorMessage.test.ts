import { NetworkError, ProblemError } from '@/src/api';
import { FileStorageError } from '@/src/services';

import { getErrorMessage } from './errorMessage';

function createProblemError(status: number, code: string) {
  return new ProblemError({ title: code, status, code });
}

test.each([
  ['a known problem code', createProblemError(422, 'code_incorrect'), 'Incorrect code'],
  ['an unknown 4xx code', createProblemError(422, 'constructor'), 'was not accepted'],
  ['an unknown 5xx code', createProblemError(500, 'internal_error'), 'temporarily unavailable'],
  ['a network failure', new NetworkError('timeout'), 'internet connection'],
  ['an interrupted download', new FileStorageError('network', 'reset'), 'internet connection'],
  ['a full disk', new FileStorageError('diskFull', 'ENOSPC'), 'no space left'],
  ['any other error', new TypeError('x is undefined'), 'Something went wrong'],
])('getErrorMessage describes %s', (_name, error, expected) => {
  expect(getErrorMessage(error, 'en')).toContain(expected);
});
