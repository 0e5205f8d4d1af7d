import { createProblem, type FakeResponse, installFakeApi } from '@/testing/fakeApi';

import { createApiClient, getAuthHeaders, resolveUrl } from './apiClient';
import { isRetryableError, NetworkError } from './errors';
import { deleteAccount, getCurrentUser, listTopics } from './generated/sdk';

const PORTAL_PAGE = { data: '<html>Wi-Fi</html>', headers: { 'content-type': 'text/html' } };

function createClient(response: FakeResponse) {
  installFakeApi({ 'GET /me': () => response, 'DELETE /me': () => response });
  return createApiClient({ apiUrl: 'https://otklik.test', token: 'secret' });
}

test('only an operation that needs a session carries the token', async () => {
  const { requests } = installFakeApi();
  const client = createApiClient({ apiUrl: 'https://otklik.test', token: 'secret' });

  await Promise.allSettled([getCurrentUser({ client }), listTopics({ client })]);

  expect(requests.filter((request) => request.authorization)).toMatchObject([
    { route: 'GET /me', authorization: 'Bearer secret' },
  ]);
});

test('a problem response rejects with its status, code and Retry-After', async () => {
  const client = createClient({
    ...createProblem(429, 'rate_limited'),
    headers: { 'retry-after': '42' },
  });

  await expect(getCurrentUser({ client })).rejects.toMatchObject({
    status: 429,
    code: 'rate_limited',
    retryAfterSec: 42,
  });
});

test.each([
  ["a portal's 200 page", PORTAL_PAGE],
  ["a proxy's 403 page", { ...PORTAL_PAGE, status: 403 }],
  ["a proxy's 401 in JSON", { status: 401, data: { message: 'Unauthorized' } }],
  ['truncated JSON', { data: '{"id": "0b8f' }],
  ['an empty 200', { status: 200, data: '' }],
])('%s is a network failure', async (_name, response) => {
  await expect(getCurrentUser({ client: createClient(response) })).rejects.toThrow(NetworkError);
});

test("a portal's 200 page does not confirm an operation that answers 204", async () => {
  await expect(deleteAccount({ client: createClient(PORTAL_PAGE) })).rejects.toThrow(NetworkError);
});

test.each([
  [408, true],
  [503, true],
  [409, false],
  [429, false],
])('isRetryableError for a problem with status %i returns %s', async (status, expected) => {
  const client = createClient(createProblem(status, 'any_code'));

  expect(await getCurrentUser({ client }).catch(isRetryableError)).toBe(expected);
});

test("resolveUrl puts a path on the server's origin", () => {
  expect(resolveUrl(createClient({}), '/api/v1/media/1')).toBe(
    'https://otklik.test/api/v1/media/1',
  );
});

test('getAuthHeaders returns no header for a guest', () => {
  expect(getAuthHeaders(createApiClient({ apiUrl: 'https://otklik.test' }))).toEqual({});
});
