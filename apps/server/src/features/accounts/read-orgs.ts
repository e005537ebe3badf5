import type { OrgDetail, orgRoutes } from '@dms/domain/accounts';
import { found, type Input } from '@dms/domain/core';
import { exposureOf, type AccountBalances } from '@dms/domain/receivables';
import { sql } from 'kysely';
import type { Reader } from '../../platform/commands';
import { matches, pageBy, unindexed, withRows } from '../../platform/database';
import { actsAs, visibleOrgs } from '../access';

const figures = ['creditLimit', 'creditDays', 'outstanding', 'onAccount', 'openOrders'] as const;

/** The company has no seller, and so no account. */
const orgsWithAccounts = ({ db }: Reader) =>
  db
    .selectFrom('orgs')
    .leftJoin('orgs as seller', 'seller.id', 'orgs.parentOrgId')
    .leftJoin('tradeAccounts as account', (join) =>
      join.onRef('account.buyerOrgId', '=', 'orgs.id').onRef('account.sellerOrgId', '=', 'orgs.parentOrgId'),
    )
    .selectAll('orgs')
    .select('seller.name as sellerName')
    .select(figures.map((figure) => sql<number>`coalesce(${sql.ref(`account.${figure}`)}, 0)`.as(figure)));

const withExposure = <Account extends AccountBalances>(org: Account) => ({ ...org, exposure: exposureOf(org) });

export async function listOrgs(reader: Reader, input: Input<typeof orgRoutes.list>) {
  const { caller } = reader;
  const searched = /\d/.test(input.q ?? '') ? ['orgs.name', 'orgs.phone', 'orgs.gstin'] : ['orgs.name'];
  let orgs = reader.db.selectFrom('orgs').select(['name', 'id']).where(matches(input.q, searched));
  // Spelt out for each role, so that an index gives the order.
  if (caller.role === 'salesRep')
    orgs = orgs.where('orgs.territory', '=', caller.territory).where('orgs.type', '=', 'retailer');
  else if (caller.role !== 'admin') orgs = orgs.where('orgs.parentOrgId', '=', caller.orgId);
  else if (!input.type) orgs = orgs.where('orgs.id', '!=', caller.orgId);
  for (const filter of ['type', 'territory', 'parentOrgId', 'kycStatus'] as const) {
    const value = input[filter];
    if (value) orgs = orgs.where(caller.role === 'admin' ? filter : unindexed(filter), '=', value);
  }
  const page = await withRows(await pageBy(orgs, input, ['name', 'id'], 'asc'), orgsWithAccounts(reader), 'orgs.id');
  return { ...page, items: page.items.map(withExposure) };
}

export async function getOrg(reader: Reader, { id }: { id: string }): Promise<OrgDetail> {
  const { db, caller } = reader;
  const org = found(
    await orgsWithAccounts(reader).where('orgs.id', '=', id).where(visibleOrgs(caller)).executeTakeFirst(),
  );
  if (caller.role !== 'admin' && !actsAs(caller, id)) return { ...withExposure(org), formerAccounts: [] };
  const formerAccounts = await db
    .selectFrom('tradeAccounts')
    .innerJoin('orgs as seller', 'seller.id', 'sellerOrgId')
    .select(['sellerOrgId', 'seller.name as sellerName', 'outstanding'])
    .where('buyerOrgId', '=', id)
    .where('sellerOrgId', '!=', org.parentOrgId)
    .orderBy('seller.name')
    .execute();
  return { ...withExposure(org), formerAccounts };
}
