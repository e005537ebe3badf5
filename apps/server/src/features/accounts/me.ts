import type { Me } from '@dms/domain/accounts';
import type { Db } from '../../platform/database';
import { findOrg } from '../access';

export async function findMe(db: Db, userId: string): Promise<Me> {
  const user = await db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow();
  return { ...user, org: await findOrg(db, user.orgId) };
}
