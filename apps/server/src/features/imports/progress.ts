import type { ImportStage } from '@dms/domain/imports';
import type { Services } from '../../platform/commands';

export type ReportProgress = (stage: ImportStage, done: number, total: number) => Promise<void>;

const REPORT_EVERY_MS = 400;

/** Progress is kept in the database, since the app may ask any server for it. */
export function progressOf({ database }: Services, id: string): ReportProgress {
  let last = { stage: '', at: 0 };
  return async (stage, done, total) => {
    if (stage === last.stage && performance.now() - last.at < REPORT_EVERY_MS) return;
    last = { stage, at: performance.now() };
    await database.write((db) => db.updateRows('imports', ['id'], [{ id, stage, done, total }]));
  };
}
