import { runJobProcess } from '@shiftlark/server/job-process';
import { runEntryPoint } from '@shiftlark/server/process';
import { startInbox } from './inbox';
import { loadDevSettings } from './settings';
import { printMail } from './terminal';

await runEntryPoint(async () => {
  const inbox = await startInbox({ onMail: printMail });
  await runJobProcess(await loadDevSettings(inbox));
  await inbox.stop();
});
