import { AxiosError } from 'axios';

import type { Appeal, AppealRequest } from '@/src/api/generated/sdk';
import type { FilePath, FileStorage } from '@/src/services';

import { createProblem, type FakeRequest, type FakeResponse, installFakeApi } from '../fakeApi';
import { createTestAppeal } from './testAppeals';

/** Intercepts a request. `forwardRequest` lets the server handle the request. */
type Fault = (forwardRequest: () => Promise<FakeResponse>) => Promise<FakeResponse>;

const HTML_PAGE = { data: '<html>Wi-Fi</html>', headers: { 'content-type': 'text/html' } };

function dropConnection(): Promise<never> {
  return Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK));
}

export const FAULTS = {
  none: (forwardRequest) => forwardRequest(),
  offline: dropConnection,
  lostResponse: (forwardRequest) => forwardRequest().then(dropConnection),
  requestTimeout: async () => createProblem(408, 'request_timeout'),
  serverError: async () => createProblem(503, 'internal_error'),
  portalPage: async () => ({ status: 200, ...HTML_PAGE }),
  proxyJson: async () => ({ status: 200, data: { ok: true } }),
  proxyRefusal: async () => ({ status: 403, ...HTML_PAGE }),
  unauthorized: async () => createProblem(401, 'unauthorized'),
  refusal: async () => createProblem(429, 'appeal_quota_exceeded'),
} satisfies Record<string, Fault>;

interface FormDataPart {
  string: string;
  uri: string;
}

/** Installs the filing operations, with the server's idempotency. A token is its account's id. */
export function installFakeAppealServer(fileStorage: FileStorage) {
  const appeals = new Map<string, Appeal>();
  const requestJsonByAppealId = new Map<string, string>();
  const contentByAttachmentId = new Map<string, string | null>();
  /** Each request takes the first one. */
  const faults: Fault[] = [];

  async function storeUpload({ body }: FakeRequest): Promise<FakeResponse> {
    const [idPart, , filePart] = (body as { getParts(): FormDataPart[] }).getParts();
    const path = filePart!.uri.replace('file:///', '') as FilePath;
    contentByAttachmentId.set(idPart!.string, await fileStorage.readText(path));
    return { status: 201, data: { id: idPart!.string } };
  }

  async function storeAppeal({ body, authorization }: FakeRequest): Promise<FakeResponse> {
    const request = body as AppealRequest;
    if (appeals.has(request.id)) {
      return requestJsonByAppealId.get(request.id) === JSON.stringify(request)
        ? { data: appeals.get(request.id) }
        : createProblem(409, 'idempotency_conflict');
    }
    if (request.attachmentIds?.some((id) => !contentByAttachmentId.has(id))) {
      return createProblem(422, 'attachment_missing');
    }
    const userId = String(authorization).replace('Bearer ', '');
    appeals.set(request.id, createTestAppeal({ ...request, userId }));
    requestJsonByAppealId.set(request.id, JSON.stringify(request));
    return { status: 201, data: appeals.get(request.id) };
  }

  async function findAppeal({ route }: FakeRequest): Promise<FakeResponse> {
    return { data: appeals.get(route.replace('GET /appeals/', '')) };
  }

  function deleteUnboundUploads(): void {
    const boundIds = [...appeals.values()].flatMap((appeal) => appeal.attachmentIds);
    for (const id of contentByAttachmentId.keys()) {
      if (!boundIds.includes(id)) {
        contentByAttachmentId.delete(id);
      }
    }
  }

  function injectFaults(handleRequest: (request: FakeRequest) => Promise<FakeResponse>) {
    return (request: FakeRequest) => (faults.shift() ?? FAULTS.none)(() => handleRequest(request));
  }

  const { requests } = installFakeApi({
    'POST /appeals/:id/attachments': injectFaults(storeUpload),
    'POST /appeals': injectFaults(storeAppeal),
    'GET /appeals/:id': injectFaults(findAppeal),
  });

  function countUploads(): number {
    return requests.filter(({ route }) => route.endsWith('/attachments')).length;
  }

  return { appeals, contentByAttachmentId, faults, requests, countUploads, deleteUnboundUploads };
}
