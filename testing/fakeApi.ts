import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

export interface FakeRequest {
  /** The method and the path below `/api/v1`, such as `GET /news`. */
  route: string;
  query: Record<string, string>;
  /** A JSON body is parsed; any other is passed as it is. */
  body: unknown;
  authorization: unknown;
}

export interface FakeResponse {
  /** 200 if there is `data`, and 204 otherwise. */
  status?: number;
  data?: unknown;
  headers?: Record<string, string>;
}

type FakeHandler = (request: FakeRequest) => FakeResponse | Promise<FakeResponse>;

interface FakeApi {
  /** Keyed by route, where a `:name` segment matches any value. A test may change them. */
  handlers: Record<string, FakeHandler>;
  requests: FakeRequest[];
}

function parseRequest(config: InternalAxiosRequestConfig): FakeRequest {
  const url = new URL(config.url ?? '');
  return {
    route: `${config.method?.toUpperCase()} ${url.pathname.replace('/api/v1', '')}`,
    query: Object.fromEntries(url.searchParams),
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    authorization: config.headers.get('Authorization'),
  };
}

function matchesRoute(pattern: string, route: string): boolean {
  return new RegExp(`^${pattern.replace(/:\w+/g, '[^/]+')}$`).test(route);
}

let currentApi: FakeApi = { handlers: {}, requests: [] };

async function sendRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
  const { handlers, requests } = currentApi;
  const request = parseRequest(config);
  requests.push(request);
  const handler =
    handlers[request.route] ??
    Object.entries(handlers).find(([pattern]) => matchesRoute(pattern, request.route))?.[1];
  if (!handler) {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  }
  const { data, status = data === undefined ? 204 : 200, headers } = await handler(request);
  return {
    config,
    data,
    status,
    statusText: '',
    headers: { 'content-type': 'application/json', ...headers },
  };
}

/** Answers the requests of the real API client. A route with no handler fails as if offline. */
export function installFakeApi(handlers: FakeApi['handlers'] = {}): FakeApi {
  axios.defaults.adapter = sendRequest;
  currentApi = { handlers, requests: [] };
  return currentApi;
}

export function createProblem(status: number, code: string): FakeResponse {
  return {
    status,
    data: { title: code, status, code },
    headers: { 'content-type': 'application/problem+json' },
  };
}

beforeEach(() => {
  installFakeApi();
});
