import { expressionBuilder, sql, type Expression, type SqlBool } from 'kysely';
import type { Caller } from '../../platform/commands';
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

/** The rows that a caller may read of any table with `buyerOrgId` and `sellerOrgId`. */
export function visibleTrade(caller: Caller, table: string): Expression<SqlBool> {
  const buyer = sql.ref(`${table}.buyerOrgId`);
  if (caller.role === 'admin') return everything;
  if (caller.role === 'salesRep') return eb(buyer, 'in', retailersOf(caller));
  const isBuyer = eb(buyer, '=', caller.orgId);
  return caller.role === 'retailer'
    ? isBuyer
    : eb.or([isBuyer, eb(sql.ref(`${table}.sellerOrgId`), '=', caller.orgId)]);
}

/** The rows of `orgs` that a caller may read: its own and its buyers, or a rep's retailers. */
export function visibleOrgs(caller: Caller, table = 'orgs'): Expression<SqlBool> {
  const id = sql.ref(`${table}.id`);
  if (caller.role === 'admin') return everything;
  if (caller.role === 'salesRep') return eb(id, 'in', retailersOf(caller));
  return eb.or([eb(id, '=', caller.orgId), eb(sql.ref(`${table}.parentOrgId`), '=', caller.orgId)]);
}
