import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { getDevEnvironment } from '../../../dev/server/devBackend';
import { createBackendClient } from '../../../src/shared/services/backend/createBackendClient';
import { waitUntil } from './concurrency';

const PROCESS_TIMEOUT_MS = 60_000;

/** Runs an entry point of backend/src as its npm script does. */
export function spawnEntryPoint(fileName, commandArguments, environment) {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', `src/${fileName}`, ...commandArguments],
    {
      cwd: path.join(__dirname, '../..'),
      env: { ...process.env, ...environment },
      timeout: PROCESS_TIMEOUT_MS,
    },
  );
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', chunk => (output.stdout += chunk));
  child.stderr.on('data', chunk => (output.stderr += chunk));
  const exitResult = once(child, 'close').then(([exitCode]) => ({
    exitCode,
    ...output,
  }));
  return { child, output, exitResult };
}

export async function startServerProcess(databaseUrl) {
  const { child, output, exitResult } = spawnEntryPoint('server.ts', [], {
    ...getDevEnvironment(databaseUrl),
    LOG_LEVEL: 'info',
  });
  const [, url] = await waitUntil(() =>
    /listening at (http:[^"]+)/.exec(output.stdout),
  );
  return {
    url,
    output,
    exitResult,
    client: createBackendClient({ baseUrl: url }),
    sendSignal: signal => child.kill(signal),
    stop() {
      child.kill('SIGTERM');
      return exitResult;
    },
  };
}
