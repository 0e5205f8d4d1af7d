import { readFile } from 'node:fs/promises';
import {
  createServer,
  type IncomingMessage,
  request as sendRequest,
  type Server,
  type ServerResponse,
} from 'node:http';
import { extname, join } from 'node:path';
import { pipeline } from 'node:stream';

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
};

function forwardRequest(
  request: IncomingMessage,
  response: ServerResponse,
  serverUrl: string,
): void {
  const { method, headers, url } = request;
  const upstream = sendRequest(
    serverUrl + url,
    { method, headers, agent: false },
    (upstreamResponse) => {
      response
        .writeHead(upstreamResponse.statusCode ?? 502, upstreamResponse.headers)
        .flushHeaders();
      pipeline(upstreamResponse, response, () => upstream.destroy());
    },
  );
  upstream.on('error', () => response.destroy());
  response.on('close', () => upstream.destroy());
  request.pipe(upstream);
}

/** A path with no extension is a deep link, and gets the app's page. */
async function sendFile(
  request: IncomingMessage,
  response: ServerResponse,
  directory: string,
): Promise<void> {
  const { pathname } = new URL(request.url ?? '/', 'http://localhost');
  const filePath = join(directory, extname(pathname) ? pathname : 'index.html');
  try {
    const content = await readFile(filePath);
    const contentType = CONTENT_TYPES[extname(filePath)] ?? 'application/octet-stream';
    response.writeHead(200, { 'content-type': contentType }).end(content);
  } catch {
    response.writeHead(404).end();
  }
}

/** Serves the web export in `directory`, and forwards `/api/` to `serverUrl`. */
export function createAppServer(directory: string, serverUrl: string): Server {
  return createServer((request, response) => {
    if (request.url?.startsWith('/api/')) {
      forwardRequest(request, response, serverUrl);
    } else {
      void sendFile(request, response, directory);
    }
  });
}
