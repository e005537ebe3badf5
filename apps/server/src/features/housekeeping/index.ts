import { DAY_MS } from '@dms/domain/core';
import type { Feature, Services } from '../../platform/commands';

const KEY_DAYS = 30;
/** Followers read a change within a second. */
const CHANGE_MS = 10 * 60_000;

async function clearSpentRecords({ database, clock }: Services): Promise<void> {
  const ago = (ms: number) => new Date(clock().getTime() - ms).toISOString();
  await database.write(async (db) => {
    await db
      .deleteFrom('idempotencyKeys')
      .where('at', '<', ago(KEY_DAYS * DAY_MS))
      .execute();
    await db.deleteFrom('changes').where('at', '<', ago(CHANGE_MS)).execute();
  });
}

export const housekeeping: Feature = { jobs: [{ name: 'clear spent records', every: 'hour', run: clearSpentRecords }] };
