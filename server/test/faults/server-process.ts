import { fork } from 'node:child_process';
import { once } from 'node:events';
import { onTestFinished } from 'vitest';

/** A second server on the database of `server`, at the same time, in a process that can be killed. */
export async function startServerProcess(server) {
  const child = fork(
    new URL('./server-process-entry.ts', import.meta.url),
    [String(server.context.clock.getTime())],
    {
      execArgv: ['--import', 'tsx'],
      env: { ...process.env, ...server.environment },
    },
  );
  const exit = once(child, 'exit');
  async function killProcess() {
    child.kill('SIGKILL');
    await exit;
  }
  onTestFinished(killProcess);

  const [url] = await once(child, 'message');
  return { url, killProcess };
}
