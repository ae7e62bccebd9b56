import type { Settings } from './core/settings';
import { runJobCommand } from './jobs/command';
import { createDependencies, openRuntime } from './runtime';

/** Runs the job that the process's arguments name. */
export async function runJobProcess(settings: Settings): Promise<void> {
  const args = process.argv.slice(2);
  const runtime = await openRuntime(createDependencies(settings));
  try {
    await runJobCommand(runtime.context, args);
  } finally {
    await runtime.close();
  }
  console.log(`Finished: ${args.join(' ')}`);
}
