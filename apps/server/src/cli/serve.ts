import { jobs } from '../features';
import { backgroundThreads } from '../platform/jobs/background';
import { startScheduler } from '../platform/jobs/scheduler';
import type { Settings } from '../platform/settings';
import { startServer } from '../server';

export async function serve(settings: Settings): Promise<void> {
  const threads = backgroundThreads(new URL('./worker.js', import.meta.url), settings);
  const server = await startServer(settings, { inBackground: threads.run });
  const stopJobs = startScheduler(server.services, jobs, (err) => server.log.error({ err }, 'Scheduled work failed'));

  if (server.madeUpPassword)
    console.log(`Sign in as admin with the password ${server.madeUpPassword} (shown only now).`);
  console.log(`Listening on ${server.url}`);

  await new Promise((resolve) => process.once('SIGINT', resolve).once('SIGTERM', resolve));
  await stopJobs();
  await server.close();
  await threads.close();
}
