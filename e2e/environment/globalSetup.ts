import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { createAppServer } from './appServer';
import { startDevServer } from './devServer';
import { listenOnFreePort, LOOPBACK_HOST } from './listen';
import { setRunEnvironment } from './runEnvironment';

const ROOT_DIRECTORY = join(__dirname, '../..');
const BUILD_DIRECTORY = join(ROOT_DIRECTORY, '.cache/e2e');
const EXPORT_DIRECTORY = join(ROOT_DIRECTORY, 'dev/dist');
const SERVER_EXECUTABLE = join(BUILD_DIRECTORY, 'dev-server');

const runCommand = promisify(execFile);

async function exportApp(): Promise<void> {
  if (!process.env.E2E_SKIP_EXPORT) {
    await runCommand('npx', ['expo', 'export', '--platform', 'web'], {
      cwd: join(ROOT_DIRECTORY, 'dev'),
      env: { ...process.env, EXPO_OFFLINE: '1' },
    });
  }
}

async function buildServer(): Promise<void> {
  await runCommand('go', ['build', '-o', SERVER_EXECUTABLE, './dev'], {
    cwd: join(ROOT_DIRECTORY, 'server'),
  });
}

/** Each run has its own ports and database, so runs in several checkouts do not interfere. */
export default async function setUpRun(): Promise<() => Promise<void>> {
  await mkdir(BUILD_DIRECTORY, { recursive: true });
  await Promise.all([exportApp(), buildServer()]);

  const devServer = await startDevServer(SERVER_EXECUTABLE, join(BUILD_DIRECTORY, 'server.log'));
  const appServer = createAppServer(EXPORT_DIRECTORY, devServer.url);
  const appUrl = `http://${LOOPBACK_HOST}:${await listenOnFreePort(appServer)}`;
  const temporaryDirectory = await mkdtemp(join(tmpdir(), 'otklik-e2e-'));
  setRunEnvironment({ appUrl, serverUrl: devServer.url, temporaryDirectory });

  return async () => {
    appServer.close();
    appServer.closeAllConnections();
    await devServer.stop();
    await rm(temporaryDirectory, { recursive: true });
  };
}
