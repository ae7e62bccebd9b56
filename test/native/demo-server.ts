import { once } from 'node:events';
import { seedDemoCompany } from '@shiftlark/dev/demo/seed';
import { startTemporaryServer } from '@shiftlark/dev/temporary-server';
import { START_INSTANT } from '../support/server';

// A child process of Jest, whose native presets cannot load the server.
const startTime = Date.parse(START_INSTANT);
const disconnection = once(process, 'disconnect');
const server = await startTemporaryServer({ clock: { getTime: () => startTime } });
try {
  const { admin, manager, employee } = await seedDemoCompany(server);
  const tokens = { admin: admin.token, manager: manager.token, employee: employee.token };
  process.send({ url: server.url, startTime, tokens });
  await disconnection;
} finally {
  await server.stop();
}
