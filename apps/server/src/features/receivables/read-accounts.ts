import { addDays, type Input } from '@dms/domain/core';
import { ageBands, exposureOf, type Account, type accountRoutes, type Ageing } from '@dms/domain/receivables';
import { sql, type SqlBool } from 'kysely';
import type { Reader } from '../../platform/commands';
import { anyOf, matches, pageBy, total, unindexed } from '../../platform/database';
import { isUnpaid } from '../../schema/unsettled';
import { actsAs, allowOnly, findParties, ownOrgOr, retailersOf, type Trade } from '../access';
import { findAccount, isHeldForOverdue } from './account';
import { openBills } from './bills';

const nothingDue: Ageing = { upTo30: 0, upTo60: 0, upTo90: 0, older: 0, overdue: 0 };

/** Sums of `invoices.balance`, for a query over unpaid bills. */
function ageingColumns(today: string) {
  const sumWhere = (condition: unknown) => total(sql`case when ${condition} then invoices.balance else 0 end`);
  const bands = ageBands.map(({ key, lastDay }, index) => {
    const firstDate = lastDay === null ? '' : addDays(today, -lastDay);
    const newerBand = ageBands[index - 1]?.lastDay;
    const before = newerBand ? addDays(today, -newerBand) : '9999';
    return sumWhere(sql`invoices.date >= ${firstDate} and invoices.date < ${before}`).as(key);
  });
  return [...bands, sumWhere(sql`invoices."dueDate" < ${today}`).as('overdue')];
}

/** The ageing of each of these accounts. */
async function ageingOf({ db, today }: Reader, accounts: Trade[]) {
  const rows = await db
    .selectFrom('invoices')
    .select(['buyerOrgId', 'sellerOrgId', ...ageingColumns(today)])
    .where(
      anyOf(
        'buyerOrgId',
        accounts.map(({ buyerOrgId }) => buyerOrgId),
      ),
    )
    .where(isUnpaid)
    .groupBy(['buyerOrgId', 'sellerOrgId'])
    .execute();
  return ({ sellerOrgId, buyerOrgId }: Trade): Ageing =>
    rows.find((row) => row.buyerOrgId === buyerOrgId && row.sellerOrgId === sellerOrgId) ?? nothingDue;
}

/** For its two parties and the admin. */
function visibleAccount({ db, caller }: Reader, trade: Trade) {
  allowOnly(actsAs(caller, trade.sellerOrgId) || actsAs(caller, trade.buyerOrgId) || caller.role === 'admin');
  return findAccount(db, trade);
}

export async function getAccount(reader: Reader, trade: Trade): Promise<Account> {
  const { db } = reader;
  const account = await visibleAccount(reader, trade);
  const parties = await findParties(db, trade);
  const { reported } = await db
    .selectFrom('paymentReports')
    .select(total('amount').as('reported'))
    .where('sellerOrgId', '=', trade.sellerOrgId)
    .where('status', '=', 'Reported')
    .where('buyerOrgId', '=', trade.buyerOrgId)
    .executeTakeFirstOrThrow();
  const { seller, buyer } = parties;
  return {
    ...account,
    sellerName: seller.name,
    upiId: seller.upiId,
    buyerName: buyer.name,
    territory: buyer.territory,
    phone: buyer.phone,
    exposure: exposureOf(account),
    heldForOverdue: await isHeldForOverdue(reader, parties),
    reported,
    ageing: (await ageingOf(reader, [trade]))(trade),
    openBills: await openBills(db, trade),
  };
}

export async function listStatement(reader: Reader, input: Input<typeof accountRoutes.statement>) {
  const { sellerOrgId, buyerOrgId, from = '', to = '9999' } = input;
  await visibleAccount(reader, { sellerOrgId, buyerOrgId });
  const entries = reader.db
    .selectFrom('accountEntries')
    .where('buyerOrgId', '=', buyerOrgId)
    .where('sellerOrgId', '=', sellerOrgId);
  const shown = entries.selectAll().where('type', '!=', 'setOff').where('date', '>=', from).where('date', '<=', to);
  const page = await pageBy(shown.where(matches(input.q, ['number'])), input, ['date', 'id']);
  const oldest = page.items.at(-1);
  if (!oldest) return { ...page, items: [] };

  // Counting back from the stored balance reads nothing older than the page, and one statement sees one moment.
  const owedNow = reader.db
    .selectFrom('tradeAccounts')
    .select(sql<number>`outstanding - "onAccount"`.as('owed'))
    .where('buyerOrgId', '=', buyerOrgId)
    .where('sellerOrgId', '=', sellerOrgId);
  const running = entries
    .selectAll()
    .select(sql<number>`${owedNow} + amount - sum(amount) over (order by date desc, id desc)`.as('balance'))
    .where(sql<SqlBool>`(date, id) >= (${oldest.date}, ${oldest.id})`);
  const items = await reader.db
    .selectFrom(running.as('line'))
    .selectAll()
    .where(
      anyOf(
        'id',
        page.items.map(({ id }) => id),
      ),
    )
    .orderBy('date', 'desc')
    .orderBy('id', 'desc')
    .execute();
  return { ...page, items };
}

function accountsToCollect({ db, caller }: Reader, { sellerOrgId, territory }: Input<typeof accountRoutes.ageing>) {
  const accounts = db
    .selectFrom('tradeAccounts as account')
    .innerJoin('orgs as buyer', 'buyer.id', 'account.buyerOrgId')
    .$if(territory !== undefined, (all) => all.where('buyer.territory', '=', territory ?? ''));
  return caller.role === 'salesRep'
    ? accounts.where('buyer.id', 'in', retailersOf(caller)).whereRef('account.sellerOrgId', '=', 'buyer.parentOrgId')
    : accounts.where('account.sellerOrgId', '=', ownOrgOr(caller, sellerOrgId));
}

export async function listCollections(reader: Reader, input: Input<typeof accountRoutes.collections>) {
  let accounts = accountsToCollect(reader, input)
    .innerJoin('orgs as seller', 'seller.id', 'account.sellerOrgId')
    .select(['account.buyerOrgId', 'account.sellerOrgId', 'outstanding', 'onAccount'])
    .select(['buyer.name', 'buyer.territory', 'buyer.phone', 'seller.name as sellerName'])
    .where((eb) => eb('outstanding', '>', 0).or('onAccount', '>', 0))
    .where(matches(input.q, ['buyer.name', 'buyer.territory']));
  if (input.overdue)
    accounts = accounts.where(({ exists, selectFrom }) =>
      exists(
        selectFrom('invoices')
          .select('dueDate')
          .whereRef('invoices.buyerOrgId', '=', 'account.buyerOrgId')
          .whereRef('invoices.sellerOrgId', '=', 'account.sellerOrgId')
          .where('dueDate', '<', reader.today)
          .where(isUnpaid),
      ),
    );
  const page = await pageBy(accounts, input, ['buyer.name', 'account.buyerOrgId', 'account.sellerOrgId'], 'asc');
  const ageing = await ageingOf(reader, page.items);
  return {
    ...page,
    items: page.items.map((account) => ({ ...account, buyerName: account.name, ageing: ageing(account) })),
  };
}

export const ageCollections = (reader: Reader, input: Input<typeof accountRoutes.ageing>): Promise<Ageing> =>
  accountsToCollect(reader, input)
    .innerJoin('invoices', (join) =>
      join
        .onRef('invoices.buyerOrgId', '=', 'account.buyerOrgId')
        .onRef(unindexed('invoices.sellerOrgId'), '=', 'account.sellerOrgId'),
    )
    .select(ageingColumns(reader.today))
    .where('outstanding', '>', 0)
    .where(isUnpaid)
    .executeTakeFirstOrThrow();
