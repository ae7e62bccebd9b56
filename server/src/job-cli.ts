import { parseSettings } from './core/settings';
import { runJobCommand } from './jobs/command';
import { runEntryPoint } from './process';
import { createDependencies, openRuntime } from './runtime';

await runEntryPoint(async () => {
  const runtime = await openRuntime(createDependencies(parseSettings(process.env)));
  try {
    await runJobCommand(runtime.context, process.argv.slice(2));
  } finally {
    await runtime.close();
  }
});
