import type { Reader } from '../../platform/commands';
import { findOrg, ownOrgOr, type OrgRow } from '../access';

/** The head of the branch that a caller asks about: its own organisation, or any that the admin names. */
export const findHead = ({ db, caller }: Reader, orgId?: string): Promise<OrgRow> =>
  findOrg(db, ownOrgOr(caller, orgId));

/** The partners that sell within a branch, its head included. */
export function sellersIn({ db }: Reader, head: Pick<OrgRow, 'id' | 'type'>) {
  const sellers = db.selectFrom('orgs as seller').where('seller.type', 'in', ['superStockist', 'distributor']);
  if (head.type === 'company') return sellers;
  return sellers.where((eb) => eb.or([eb('seller.id', '=', head.id), eb('seller.parentOrgId', '=', head.id)]));
}
