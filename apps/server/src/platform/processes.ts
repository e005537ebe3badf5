import cluster from 'node:cluster';
import { fileURLToPath } from 'node:url';
import { explainToOperator, OperatorError } from './operator-error';
import type { Settings } from './settings';

/** What the first process tells each of those that serve. */
export interface Orders {
  settings: Settings;
  runsJobs: boolean;
}

export interface Started {
  url: string;
  madeUpPassword?: string;
}

type Report = { started: Started } | { failed: string };

const RESTART_AFTER_MS = 1_000;

export const stopSignal = (): Promise<unknown> =>
  // The listeners stay, since Ctrl-C reaches each process both from the terminal and from the first one.
  new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));

/** Starts the processes that share the port, and replaces any that dies. They end if this one is killed. */
export async function startProcesses(script: URL, settings: Settings, onCrash: (error: unknown) => void) {
  cluster.setupPrimary({ exec: fileURLToPath(script), args: [] });
  let isStopping = false;

  const fork = (runsJobs: boolean) =>
    new Promise<Started>((resolve, reject) => {
      const worker = cluster.fork({ DMS_ORDERS: JSON.stringify({ settings, runsJobs } satisfies Orders) });
      worker.on('error', reject).on('message', (report: Report) => {
        if ('started' in report) resolve(report.started);
        else if ('failed' in report) reject(new OperatorError(report.failed));
      });
      worker.once('exit', (code, signal) => {
        if (isStopping) return;
        const error = new OperatorError(`A server process ended with ${signal ?? code}`);
        reject(error);
        setTimeout(() => {
          if (isStopping) return;
          onCrash(error);
          fork(runsJobs).catch(onCrash);
        }, RESTART_AFTER_MS);
      });
    });

  async function stop() {
    isStopping = true;
    const running = Object.values(cluster.workers ?? {}).flatMap((worker) =>
      worker && !worker.isDead() ? [worker] : [],
    );
    await Promise.all(
      running.map((worker) => new Promise((resolve) => worker.once('exit', resolve).process.kill('SIGTERM'))),
    );
  }

  try {
    return {
      stop,
      started: await Promise.all(Array.from({ length: settings.processes }, (_, index) => fork(index === 0))),
    };
  } catch (error) {
    await stop();
    throw error;
  }
}

/** The side of a process that serves: it starts, reports, and closes when told to. */
export async function serveAsOrdered(start: (orders: Orders) => Promise<Started & { close(): Promise<void> }>) {
  const report = (message: Report) => new Promise((resolve) => process.send?.(message, resolve));
  const stopped = stopSignal();
  try {
    const { url, madeUpPassword, close } = await start(JSON.parse(process.env.DMS_ORDERS ?? '') as Orders);
    await report({ started: { url, madeUpPassword } });
    await stopped;
    await close();
    process.exit();
  } catch (error) {
    const explanation = explainToOperator(error);
    if (!explanation) throw error;
    await report({ failed: explanation });
    process.exit(1);
  }
}
