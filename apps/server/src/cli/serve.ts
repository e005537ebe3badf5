import { openLog } from '../platform/log';
import { hasOneWriter, takeCommands } from '../platform/one-writer';
import { startProcesses, stopSignal } from '../platform/processes';
import type { Settings } from '../platform/settings';

async function openWriter(settings: Settings) {
  const [{ endpoints }, { openServices }] = await Promise.all([import('../features'), import('../services')]);
  return { endpoints, services: await openServices(settings) };
}

export async function serve(settings: Settings): Promise<void> {
  const stopped = stopSignal();
  const log = openLog(settings);
  if (settings.metrics) await (await import('../platform/metrics')).serveMetrics(settings.metrics);
  const opening = hasOneWriter(settings) ? openWriter(settings) : undefined;
  if (opening) takeCommands(opening);
  const script = new URL('./server-process.js', import.meta.url);
  const { started, stop } = await startProcesses(script, settings, (err) =>
    log.error({ err }, 'A server process is being replaced'),
  );
  const writer = await opening;

  for (const { madeUpPassword } of started)
    if (madeUpPassword) console.log(`Sign in as admin with the password ${madeUpPassword} (shown only now).`);
  console.log(`Listening on ${started[0]?.url}`);

  await stopped;
  await stop();
  await writer?.services.database.close();
}
