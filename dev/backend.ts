// Runs the real server under gunicorn, on a temporary database, for use from Node.
import { concurrently } from 'concurrently';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { getUrl } from './urls';

const STARTUP_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 200;

export interface Backend {
  portBase: number;
  /** The id of gunicorn's master process. */
  apiProcessId: number;
  environment: NodeJS.ProcessEnv;
  /** Runs the server's Python with the server's settings, and returns its output. */
  runPython(args: string[]): string;
  stop(): Promise<void>;
}

export async function startBackend(portBase: number): Promise<Backend> {
  const infoDirectory = mkdtempSync(join(tmpdir(), 'callstride-'));
  const infoPath = join(infoDirectory, 'backend.json');
  const options = `--temporary --no-seed --port-base ${portBase} --info-file "${infoPath}"`;
  const { commands, result } = concurrently([
    { name: 'server', command: `npm run -s dev:server -- ${options} >/dev/null` },
  ]);
  const exit = Promise.allSettled([result]);
  await waitUntilHealthy(`${getUrl('api', portBase)}/health`);
  const { apiProcessId, environment } = JSON.parse(readFileSync(infoPath, 'utf8'));
  rmSync(infoDirectory, { recursive: true });
  return {
    portBase,
    apiProcessId,
    environment,
    runPython: (args) =>
      execFileSync('server/.venv/bin/python', args, { env: environment, encoding: 'utf8' }),
    async stop() {
      commands.forEach((command) => command.kill('SIGINT'));
      await exit;
    },
  };
}

export async function waitUntilHealthy(url: string): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) return;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`url=${url} was not healthy within ${STARTUP_TIMEOUT_MS} ms`);
}
