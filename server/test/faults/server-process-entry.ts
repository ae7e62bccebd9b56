import { parseSettings } from '../../src/core/settings';
import { createDependencies } from '../../src/runtime';
import { startServer } from '../../src/server';

const clock = { getTime: () => Number(process.argv[2]) };
const server = await startServer({ ...createDependencies(parseSettings(process.env)), clock });
await server.startJobs();
process.send(server.url);
