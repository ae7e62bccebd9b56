import { runEntryPoint, waitForStopSignal } from '@shiftlark/server/process';
import { createDependencies } from '@shiftlark/server/runtime';
import { startServer } from '@shiftlark/server/server';
import { listAllCompanies } from '@shiftlark/server/services/company-jobs';
import { seedDemoCompany } from './demo/seed';
import { startExpoServer } from './expo-server';
import { startInbox } from './inbox';
import { assertPortAvailable } from './ports';
import { API_PORT, APP_PORT, HOST, loadDevSettings } from './settings';
import { printInstructions, printMail } from './terminal';

await runEntryPoint(async () => {
  await assertPortAvailable(HOST, API_PORT, 'PORT');
  await assertPortAvailable(HOST, APP_PORT, 'APP_PORT');

  const inbox = await startInbox({ onMail: printMail });
  const server = await startServer(createDependencies(await loadDevSettings(inbox)));
  if ((await listAllCompanies(server.context)).length === 0) {
    console.log('Creating the demo company...');
    await seedDemoCompany(server);
  }
  await server.startJobs();

  const expoServer = startExpoServer();
  void expoServer.waitUntilReady().then((isReady) => isReady && printInstructions());
  const stopCause = await Promise.race([
    waitForStopSignal().then(() => 'signal'),
    expoServer.waitForExit().then(() => 'expo_exit'),
  ]);

  await Promise.all([expoServer.stop(), server.stop()]);
  await inbox.stop();
  if (stopCause === 'expo_exit') throw new Error("Expo's development server exited.");
});
