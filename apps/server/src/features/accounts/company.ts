import { orgRefusals, type orgRoutes } from '@dms/domain/accounts';
import type { Input } from '@dms/domain/core';
import { system, transact, type Command, type Services } from '../../platform/commands';
import type { Db } from '../../platform/database';
import { newId } from '../../platform/ids';
import type { Settings } from '../../platform/settings';
import { findOrg } from '../access';
import { hashPassword, makeUpPassword } from './passwords';
import { getOrg } from './read-orgs';

export const findCompany = (db: Db) =>
  db.selectFrom('orgs').selectAll().where('type', '=', 'company').executeTakeFirst();

/** Makes the company and its first admin on an empty database. A password that was printed must be changed. */
export async function foundCompany(
  services: Services,
  { adminPassword, companyName, stateCode }: Settings['firstRun'],
): Promise<{ madeUpPassword?: string }> {
  if (await findCompany(services.database.reader)) return {};
  const password = adminPassword ?? makeUpPassword();
  const passwordHash = await hashPassword(password);
  return transact(services, system, async ({ db, now }) => {
    await db.lockName('company');
    if (await findCompany(db)) return {};
    const orgId = newId();
    await db.insertRows('orgs', [
      { id: orgId, type: 'company', name: companyName ?? '', stateCode, kycStatus: 'Approved', createdAt: now },
    ]);
    const admin = { role: 'admin', name: 'Admin', login: 'admin', staff: false, active: true } as const;
    await db.insertRows('users', [
      { ...admin, id: newId(), orgId, passwordHash, mustChangePassword: !adminPassword, createdAt: now },
    ]);
    return adminPassword ? {} : { madeUpPassword: password };
  });
}

export async function setUpCompany(tx: Command, details: Input<typeof orgRoutes.setUpCompany>) {
  const id = tx.caller.orgId;
  await tx.db.lock('orgs', [id]);
  const company = await findOrg(tx.db, id);
  if (company.stateCode && company.name) throw orgRefusals.alreadySetUp();
  await tx.db.updateRows('orgs', ['id'], [{ id, ...details }]);
  tx.concerns({ id, label: details.name });
  tx.changed('me', ['admins']);
  return getOrg(tx, { id });
}
