import { once } from 'node:events';
import { createServer } from 'node:net';

/** `settingName` is the variable that chooses another port. */
export async function assertPortAvailable(
  host: string,
  port: string,
  settingName: string,
): Promise<void> {
  const probe = createServer();
  try {
    await once(probe.listen(Number(port), host), 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new Error(
      `Port ${port} is in use.\nStop the program that uses it, or set ${settingName} to a free port.`,
    );
  }
  await once(probe.close(), 'close');
}
