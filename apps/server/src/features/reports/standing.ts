import { periodOf } from '@dms/domain/core';
import { exposureOf } from '@dms/domain/receivables';
import type { Dashboard } from '@dms/domain/reports';
import { sql } from 'kysely';
import type { Reader } from '../../platform/commands';
import { total } from '../../platform/database';
import { retailersOf } from '../access';

/** What is past its due date on the `tradeAccounts` row of the enclosing query. */
export const overdueOnAccount = (today: string) => sql<number>`
  case when "tradeAccounts".outstanding = 0 then 0 else (
    select coalesce(sum(balance), 0) from invoices
    where "buyerOrgId" = "tradeAccounts"."buyerOrgId" and "sellerOrgId" = "tradeAccounts"."sellerOrgId"
      and balance > 0 and "dueDate" < ${today}
  ) end`;

export async function balancesOf({ db, caller, today }: Reader) {
  const accounts = db
    .selectFrom('tradeAccounts')
    .select([total('outstanding').as('due'), total(overdueOnAccount(today)).as('overdue')]);
  const owedToCaller =
    caller.role === 'salesRep'
      ? accounts.where('buyerOrgId', 'in', retailersOf(caller))
      : accounts.where('sellerOrgId', '=', caller.orgId);
  const owed = await accounts.where('buyerOrgId', '=', caller.orgId).executeTakeFirstOrThrow();
  const receivable = await owedToCaller.executeTakeFirstOrThrow();
  return {
    outstanding: owed.due,
    overdue: owed.overdue,
    receivable: receivable.due,
    overdueReceivable: receivable.overdue,
  };
}

export async function creditOf({ db, caller }: Reader): Promise<Dashboard['credit']> {
  if (!caller.parentOrgId) return null;
  const account = await db
    .selectFrom('tradeAccounts')
    .innerJoin('orgs', 'orgs.id', 'sellerOrgId')
    .select(['sellerOrgId', 'name as sellerName', 'creditLimit as limit', 'outstanding', 'onAccount', 'openOrders'])
    .where('buyerOrgId', '=', caller.orgId)
    .where('sellerOrgId', '=', caller.parentOrgId)
    .executeTakeFirst();
  return account ? { ...account, exposure: exposureOf(account) } : null;
}

export async function stockAlertsOf({ db, caller }: Reader) {
  if (caller.role === 'salesRep') return { lowStock: 0, outOfStock: 0 };
  return db
    .selectFrom('stockItems')
    .select(({ fn }) => [
      fn.countAll<number>().filterWhere('level', '=', 'low').as('lowStock'),
      fn.countAll<number>().filterWhere('level', '=', 'out').as('outOfStock'),
    ])
    .where('orgId', '=', caller.orgId)
    .executeTakeFirstOrThrow();
}

export async function rewardsOf({ db, caller, today }: Reader) {
  if (caller.role === 'salesRep') return { incentiveEarned: 0, claimsDue: 0 };
  let incentives = db.selectFrom('incentives').select(total('earned').as('sum')).where('period', '=', periodOf(today));
  let claims = db.selectFrom('claims').select(total('amount').as('sum')).where('status', 'in', ['Open', 'Approved']);
  if (caller.role !== 'admin') {
    incentives = incentives.where('orgId', '=', caller.orgId);
    claims = claims.where('orgId', '=', caller.orgId);
  }
  return {
    incentiveEarned: (await incentives.executeTakeFirstOrThrow()).sum,
    claimsDue: (await claims.executeTakeFirstOrThrow()).sum,
  };
}
