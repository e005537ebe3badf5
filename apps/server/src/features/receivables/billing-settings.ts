import { isDeepStrictEqual } from 'node:util';
import { gstinStateProblem, orgRefusals } from '@dms/domain/accounts';
import type { Input } from '@dms/domain/core';
import { billingRefusals, type billingRoutes, type BillingSettings } from '@dms/domain/receivables';
import type { Command, Reader } from '../../platform/commands';
import { findOrg } from '../access';

export async function getBillingSettings({ db, caller: { orgId } }: Reader): Promise<BillingSettings> {
  const counters = db.selectFrom('documentCounters').select('last').where('orgId', '=', orgId);
  const billed = await counters.where('series', '=', 'invoice').executeTakeFirst();
  return { ...(await findOrg(db, orgId)), hasBilled: billed !== undefined };
}

export async function updateBillingSettings(tx: Command, changes: Input<typeof billingRoutes.update>) {
  const id = tx.caller.orgId;
  await tx.db.lock('orgs', [id]);
  const seller = await findOrg(tx.db, id);
  // These two are what KYC verified.
  for (const name of ['gstin', 'address'] as const)
    if (changes[name] && seller[name] && !isDeepStrictEqual(changes[name], seller[name]))
      throw billingRefusals.onlyAdminChanges().at(name);
  const problem = gstinStateProblem({ gstin: changes.gstin, stateCode: seller.stateCode });
  if (problem) throw orgRefusals.gstinOfOtherState(problem).at('gstin');

  await tx.db.updateRows('orgs', ['id'], [{ id, invoicePrefix: seller.invoicePrefix, ...changes }]);
  tx.concerns({ id, label: seller.name });
  tx.changed('partners', ['admins', `org:${id}`]);
  tx.changed('receivables', [`org:${id}`, `buyersOf:${id}`]);
  return getBillingSettings(tx);
}
