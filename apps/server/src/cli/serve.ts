import { openLog } from '../platform/log';
import { startProcesses, stopSignal } from '../platform/processes';
import type { Settings } from '../platform/settings';

export async function serve(settings: Settings): Promise<void> {
  const stopped = stopSignal();
  const log = openLog(settings);
  if (settings.metrics) await (await import('../platform/metrics')).serveMetrics(settings.metrics);
  const { started, stop } = await startProcesses(new URL('./server-process.js', import.meta.url), settings, (err) =>
    log.error({ err }, 'A server process is being replaced'),
  );

  for (const { madeUpPassword } of started)
    if (madeUpPassword) console.log(`Sign in as admin with the password ${madeUpPassword} (shown only now).`);
  console.log(`Listening on ${started[0]?.url}`);

  await stopped;
  await stop();
}
