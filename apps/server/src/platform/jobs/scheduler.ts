import { businessDate } from '@dms/domain/core';
import type { Services } from '../commands/context';

/** Work that one server does once in each hour, or each Indian day. After a crash it runs again, so it must be safe to. */
export interface Job {
  name: string;
  every: 'hour' | 'day';
  run: (services: Services) => Promise<void>;
}

const LEASE_MS = 10 * 60_000;
const LOOK_EVERY_MS = 30_000;

function claim({ database }: Services, name: string, slot: string, now: Date): Promise<boolean> {
  const leasedUntil = new Date(now.getTime() + LEASE_MS).toISOString();
  return database.write(async (db) => {
    const claimed = await db
      .insertInto('jobRuns')
      .values({ name, doneSlot: '', leasedUntil })
      .onConflict((conflict) =>
        conflict
          .column('name')
          .doUpdateSet({ leasedUntil })
          .where('jobRuns.doneSlot', '!=', slot)
          .where('jobRuns.leasedUntil', '<', now.toISOString()),
      )
      .returning('name')
      .executeTakeFirst();
    return claimed !== undefined;
  });
}

/** One job's failure does not hold back the others. */
export async function runDueJobs(services: Services, jobs: readonly Job[]): Promise<void> {
  const failures: unknown[] = [];
  for (const { name, every, run } of jobs) {
    const now = services.clock();
    const slot = every === 'day' ? businessDate(now) : now.toISOString().slice(0, 13);
    try {
      if (!(await claim(services, name, slot, now))) continue;
      await run(services);
      await services.database.write((db) =>
        db.updateRows('jobRuns', ['name'], [{ name, doneSlot: slot, leasedUntil: '' }]),
      );
    } catch (cause) {
      failures.push(new Error(`The job "${name}" failed`, { cause }));
    }
  }
  if (failures.length > 0) throw new AggregateError(failures, 'Scheduled work failed');
}

/** Returns a function that stops the schedule and waits for the work in hand. */
export function startScheduler(services: Services, jobs: readonly Job[], onError: (error: unknown) => void) {
  let running: Promise<void> | undefined;
  const look = () => {
    running ??= runDueJobs(services, jobs)
      .catch(onError)
      .finally(() => (running = undefined));
  };
  const timer = setInterval(look, LOOK_EVERY_MS);
  look();
  return async () => {
    clearInterval(timer);
    await running;
  };
}
