import { setImmediate, setTimeout } from 'node:timers/promises';
import { Db } from './db';
import type { SqliteConnection } from './sqlite-connection';

interface Job {
  work: (db: Db) => Promise<unknown>;
  resolve: (result: unknown) => void;
  reject: (error: unknown) => void;
}

const MAX_GROUP_MS = 15;
const MAX_LOCK_WAIT_MS = 60_000;

/** Waits for another process's lock on a timer: SQLite's own wait would stall every request. */
export async function whenFree<Result>(attempt: () => Result): Promise<Result> {
  const deadline = performance.now() + MAX_LOCK_WAIT_MS;
  for (;;) {
    try {
      return attempt();
    } catch (error) {
      const isBusy = (error as { code?: string }).code?.startsWith('SQLITE_BUSY');
      if (!isBusy || performance.now() > deadline) throw error;
      await setTimeout(1);
    }
  }
}

/** Runs transactions one after another. Those that wait together share one commit, each inside its own savepoint. */
export class SqliteWriter {
  private readonly db: Db;
  private readonly waiting: Job[] = [];
  private draining: Promise<void> | undefined;

  constructor(
    private readonly link: SqliteConnection,
    private readonly afterCommit: () => void,
  ) {
    this.db = new Db(link);
  }

  write<Result>(work: (db: Db) => Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      this.waiting.push({ work, resolve: resolve as Job['resolve'], reject });
      this.draining ??= this.drain();
    });
  }

  async finish(): Promise<void> {
    await this.draining;
  }

  private async drain(): Promise<void> {
    while (this.waiting.length > 0) {
      // Lets every request that has already arrived join this commit.
      await setImmediate();
      await this.commitGroup();
    }
    this.draining = undefined;
  }

  private async commitGroup(): Promise<void> {
    const group: Job[] = [];
    const answers: (() => void)[] = [];
    try {
      await whenFree(() => this.link.runNow('begin immediate'));
      const deadline = performance.now() + MAX_GROUP_MS;
      for (let job; performance.now() < deadline && (job = this.waiting.shift());) {
        group.push(job);
        answers.push(await this.attempt(job));
      }
      this.link.runNow('commit');
    } catch (error) {
      if (this.link.sqlite.inTransaction) this.link.runNow('rollback');
      for (const job of group.length > 0 ? group : this.waiting.splice(0)) job.reject(error);
      return;
    }
    for (const answer of answers) answer();
    this.afterCommit();
  }

  private async attempt(job: Job): Promise<() => void> {
    this.link.runNow('savepoint job');
    try {
      const result = await job.work(this.db);
      this.link.runNow('release job');
      return () => job.resolve(result);
    } catch (error) {
      // A full disk rolls back the whole group, not one job.
      if (!this.link.sqlite.inTransaction) throw error;
      this.link.runNow('rollback to job');
      this.link.runNow('release job');
      return () => job.reject(error);
    }
  }
}
