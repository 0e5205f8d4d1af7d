import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { openSync, readFileSync } from 'node:fs';
import { setTimeout as delay } from 'node:timers/promises';

import { findFreePort, LOOPBACK_HOST } from './listen';

const STARTUP_TIMEOUT_MS = 300_000;
const POLL_INTERVAL_MS = 200;

interface DevServer {
  url: string;
  stop: () => Promise<void>;
}

function isReachable(url: string): Promise<boolean> {
  return fetch(`${url}/readyz`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Starts `server/dev` on a new database with seed data. Stopping it drops that database. */
export async function startDevServer(executablePath: string, logPath: string): Promise<DevServer> {
  const address = `${LOOPBACK_HOST}:${await findFreePort()}`;
  const url = `http://${address}`;
  const logFile = openSync(logPath, 'w');
  const child = spawn(executablePath, ['-temporary'], {
    env: { ...process.env, HTTP_ADDR: address, PUBLIC_URL: url },
    stdio: ['ignore', logFile, logFile],
  });
  const exit = once(child, 'exit');

  async function stop(): Promise<void> {
    child.kill();
    await exit;
  }

  const deadlineMs = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isReachable(url))) {
    if (child.exitCode !== null || Date.now() > deadlineMs) {
      await stop();
      throw new Error(`the dev server did not start at ${url}:\n${readFileSync(logPath, 'utf8')}`);
    }
    await delay(POLL_INTERVAL_MS);
  }
  return { url, stop };
}
