import { endpoints, jobs } from './features';
import { backgroundThreads } from './platform/jobs/background';
import { startScheduler } from './platform/jobs/scheduler';
import { handingCommandsOver, hasOneWriter } from './platform/one-writer';
import { serveAsOrdered } from './platform/processes';
import { startServer } from './server';

await serveAsOrdered(async ({ settings, runsJobs }) => {
  const threads = backgroundThreads(new URL('./worker.js', import.meta.url), settings);
  const meters = settings.metrics && (await import('./platform/metrics')).startMeters();
  const server = await startServer(settings, {
    inBackground: threads.run,
    meters,
    endpoints: hasOneWriter(settings) ? handingCommandsOver(endpoints) : endpoints,
  });
  const stopJobs = startScheduler(server.services, runsJobs ? jobs : [], (err) =>
    server.log.error({ err }, 'Scheduled work failed'),
  );
  return {
    ...server,
    async close() {
      await stopJobs();
      await server.close();
      await threads.close();
    },
  };
});
