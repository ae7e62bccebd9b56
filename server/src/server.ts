import type { Context } from './core/context';
import { createApp } from './http/app';
import { drainApp } from './http/drain';
import { registerWebApp } from './http/web-app';
import { startWorker, type Worker } from './jobs/worker';
import { ALL_ROUTES } from './routes';
import { openRuntime, type Dependencies } from './runtime';

export interface RunningServer {
  url: string;
  context: Context;
  /** Runs queued and scheduled jobs in this process until `stop`. */
  startJobs(): Promise<void>;
  /** Finishes the requests and jobs in progress, then closes every connection. */
  stop(): Promise<void>;
}

/** Without a `webAppDirectory`, the server offers the API alone. */
export async function startServer(
  dependencies: Dependencies,
  webAppDirectory?: string,
): Promise<RunningServer> {
  const runtime = await openRuntime(dependencies);
  const { context, realtime } = runtime;
  const app = await createApp(context, ALL_ROUTES);
  if (webAppDirectory) await registerWebApp(app, webAppDirectory);
  realtime.acceptConnections(app.server);
  app.addHook('preClose', async () => realtime.closeConnections());
  const url = await app.listen({ host: context.settings.HOST, port: context.settings.PORT });

  let worker: Worker | undefined;
  return {
    url,
    context,
    async startJobs() {
      worker = await startWorker(context);
    },
    async stop() {
      await Promise.all([drainApp(app), worker?.stop()]);
      await runtime.close();
    },
  };
}
