import { expressionBuilder, sql, type Expression, type SqlBool } from 'kysely';
import type { Caller } from '../../platform/commands';
import { unindexed } from '../../platform/database';
import type { Tables } from '../../schema';

const eb = expressionBuilder<Tables>();
const everything = sql<SqlBool>`true`;

/** The ids of the retailers in a rep's territory. No territory means no retailers. */
export const retailersOf = ({ territory }: Pick<Caller, 'territory'>) =>
  eb
    .selectFrom('orgs as shop')
    .select('shop.id')
    .where('shop.type', '=', 'retailer')
    .where('shop.territory', '=', territory);

const isRetailerOf = (rep: Caller, id: string) =>
  eb.exists(retailersOf(rep).where('shop.id', '=', sql.ref<string>(id)));

/**
 * The rows that a caller may read of any table with `buyerOrgId` and `sellerOrgId`. It tests rows that are found by
 * other means, and is spelt so that no plan starts from it and reads the caller's whole history.
 */
export function visibleTrade(caller: Caller, table: string): Expression<SqlBool> {
  if (caller.role === 'admin') return everything;
  if (caller.role === 'salesRep') return isRetailerOf(caller, `${table}.buyerOrgId`);
  return eb.or(['buyerOrgId', 'sellerOrgId'].map((part) => eb(unindexed(`${table}.${part}`), '=', caller.orgId)));
}

/** The rows of `orgs` that a caller may read: its own and its buyers, or a rep's retailers. */
export function visibleOrgs(caller: Caller, table = 'orgs'): Expression<SqlBool> {
  const id = sql.ref(`${table}.id`);
  if (caller.role === 'admin') return everything;
  if (caller.role === 'salesRep') return eb(id, 'in', retailersOf(caller));
  return eb.or([eb(id, '=', caller.orgId), eb(sql.ref(`${table}.parentOrgId`), '=', caller.orgId)]);
}
