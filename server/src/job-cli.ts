import { parseReleaseSettings } from './core/release-settings';
import { runJobProcess } from './job-process';
import { runEntryPoint } from './process';

await runEntryPoint(() => runJobProcess(parseReleaseSettings(process.env)));
