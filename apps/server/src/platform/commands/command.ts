import { businessDate, type Language, type Topic } from '@dms/domain/core';
import type { Db, NewRow, TableName } from '../database';
import type { Change, Channel } from '../live/changes';
import type { Caller, Reader, Services } from './context';
import type { Reaction } from './events';

/** The record that a command is about, for the audit log. Its two parties may read the entry. */
export interface Subject {
  id: string;
  /** The number or name that people know it by. */
  label: string;
  sellerOrgId?: string | null;
  buyerOrgId?: string | null;
}

/** One transaction, with all that must commit or fail along with it. */
export class Command implements Reader {
  readonly now: string;
  readonly today: string;
  readonly reactions: readonly Reaction[];
  subject: Subject | undefined;
  private readonly appended = new Map<TableName, object[]>();
  private readonly changes: Change[] = [];
  private readonly unfinished: Promise<void>[] = [];

  constructor(
    services: Services,
    readonly db: Db,
    readonly caller: Caller,
    readonly language: Language,
  ) {
    const now = services.clock();
    this.now = now.toISOString();
    this.today = businessDate(now);
    this.reactions = services.reactions;
  }

  /** Inserts rows just before the commit, all tables in one round trip. This command cannot read them back. */
  append<Name extends TableName>(table: Name, rows: readonly NewRow<Name>[]): void {
    this.appended.set(table, (this.appended.get(table) ?? []).concat(rows));
  }

  /** Lets work go on beside the rest of the command, which saves a round trip. The commit waits for it. */
  alongside(work: Promise<void>): void {
    // Its failure is reported by the flush, or is of no interest because the command has failed first.
    work.catch(() => undefined);
    this.unfinished.push(work);
  }

  /** Tells the sockets on these channels, after the commit, to read a topic again. */
  changed(topic: Topic, channels: Channel[]): void {
    this.changes.push({ topic, channels });
  }

  publish(change: Change): void {
    this.changes.push(change);
  }

  /** The first record named is the command's subject. */
  concerns(subject: Subject): void {
    this.subject ??= subject;
  }

  /** Work that runs alongside must not outlive the transaction, also when the command has failed. */
  async abandon(error: unknown): Promise<never> {
    await Promise.allSettled(this.unfinished);
    throw error;
  }

  async flush(): Promise<void> {
    await Promise.all(this.unfinished);
    if (this.changes.length > 0) this.append('changes', [{ at: this.now, payload: this.changes }]);
    await this.db.link.writeBatches(Array.from(this.appended, ([table, rows]) => ({ table, rows })));
  }
}

/** Runs work as one transaction. Routes use `command`, which adds the idempotency record and the audit entry. */
export function transact<Result>(
  services: Services,
  caller: Caller,
  work: (tx: Command) => Promise<Result>,
  language: Language = 'en',
): Promise<Result> {
  return services.database.write(async (db) => {
    const tx = new Command(services, db, caller, language);
    try {
      const result = await work(tx);
      await tx.flush();
      return result;
    } catch (error) {
      return tx.abandon(error);
    }
  });
}
