import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';

export interface PreviewProcess {
  url: string;
  stop(): void;
}

/** Runs `npm run dev` on a free port, with the fake backend unless `environment` sets `DATABASE_URL`. */
export async function spawnPreview(
  environment: Record<string, string> = {},
): Promise<PreviewProcess> {
  const child = spawn('npm', ['run', 'dev'], {
    env: {
      ...process.env,
      NODE_ENV: 'development',
      DATABASE_URL: '',
      PREVIEW_PORT: '0',
      ...environment,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
    // Its own process group, so that `stop` also reaches the server that npm starts.
    detached: true,
  });
  for await (const line of createInterface({ input: child.stdout })) {
    const url = /Preview: (\S+)/.exec(line)?.[1];
    if (url !== undefined) {
      setImmediate(() => child.stdout.resume());
      return { url, stop: () => process.kill(-Number(child.pid)) };
    }
  }
  throw new Error('npm run dev exited before it printed the preview URL');
}

/** Uses the running preview at `PREVIEW_URL` when that is set, which saves the build. */
export async function acquirePreview(): Promise<PreviewProcess> {
  const url = process.env.PREVIEW_URL;
  return url ? { url, stop: () => {} } : spawnPreview();
}
