import { addDays, found } from '@dms/domain/core';
import { exposureOf, type AccountBalances } from '@dms/domain/receivables';
import type { Command, Reader } from '../../platform/commands';
import { prepared, type Db, type Row } from '../../platform/database';
import { announce, lockParties, type Parties, type Trade } from '../access';

const accountOf = prepared((db, { sellerOrgId, buyerOrgId }: Trade) =>
  db
    .selectFrom('tradeAccounts')
    .selectAll()
    .where('buyerOrgId', '=', buyerOrgId)
    .where('sellerOrgId', '=', sellerOrgId),
);

export const findAccount = async (db: Db, trade: Trade): Promise<Row<'tradeAccounts'>> =>
  found((await accountOf(db, trade))[0]);

/** The caller's account with one of its buyers, past or present, as it stands under the buyer's lock. */
export async function lockOwnAccount(tx: Command, buyerOrgId: string) {
  const parties = await lockParties(tx, { sellerOrgId: tx.caller.orgId, buyerOrgId }, 'buyer');
  return { parties, account: await findAccount(tx.db, parties) };
}

/** Opens the accounts that do not exist yet. */
export const setCreditTerms = (
  tx: Command,
  terms: (Trade & { creditLimit: number; creditDays: number })[],
): Promise<void> =>
  tx.db.upsertRows('tradeAccounts', terms, { key: ['buyerOrgId', 'sellerOrgId'], set: ['creditLimit', 'creditDays'] });

const addToBalances = prepared((db, change: Trade & AccountBalances) =>
  db
    .updateTable('tradeAccounts')
    .set((eb) => ({
      outstanding: eb('outstanding', '+', change.outstanding),
      onAccount: eb('onAccount', '+', change.onAccount),
      openOrders: eb('openOrders', '+', change.openOrders),
    }))
    .where('buyerOrgId', '=', change.buyerOrgId)
    .where('sellerOrgId', '=', change.sellerOrgId),
);

/** Takes up credit for an order's uninvoiced value, or frees it. The buyer must be locked. */
export async function changeOpenOrders(
  tx: Command,
  { sellerOrgId, buyerOrgId }: Trade,
  openOrders: number,
): Promise<void> {
  if (openOrders !== 0)
    await addToBalances(tx.db, { sellerOrgId, buyerOrgId, outstanding: 0, onAccount: 0, openOrders });
}

/** An entry has its document's id, unless it is a second entry for that document. */
type Document = Pick<Row<'accountEntries'>, 'type' | 'refId' | 'number' | 'date'> & { id?: string };

/** It appends to the statement and moves the balances with it. The buyer must be locked. */
export async function postToAccount(
  tx: Command,
  parties: Parties,
  document: Document,
  { outstanding = 0, onAccount = 0 },
): Promise<void> {
  const { sellerOrgId, buyerOrgId } = parties;
  await addToBalances(tx.db, { sellerOrgId, buyerOrgId, outstanding, onAccount, openOrders: 0 });
  tx.append('accountEntries', [
    { id: document.refId, sellerOrgId, buyerOrgId, ...document, amount: outstanding - onAccount },
  ]);
  announce(tx, 'receivables', parties);
}

export async function isHeldForOverdue({ db, today }: Reader, { seller, buyer }: Parties): Promise<boolean> {
  if (seller.holdOverdueDays === null) return false;
  const late = await db
    .selectFrom('invoices')
    .select('id')
    .where('buyerOrgId', '=', buyer.id)
    .where('sellerOrgId', '=', seller.id)
    .where((eb) => eb('balance', '>', eb.lit(0)))
    .where('dueDate', '<', addDays(today, -seller.holdOverdueDays))
    .limit(1)
    .executeTakeFirst();
  return late !== undefined;
}

/** How an order of this total stands against the buyer's credit. */
export async function checkCredit(reader: Reader, parties: Parties, total: number) {
  const account = await findAccount(reader.db, parties);
  const exposure = exposureOf(account);
  return {
    creditLimit: account.creditLimit,
    exposure,
    exceededBy: Math.max(0, exposure + total - account.creditLimit),
    heldForOverdue: await isHeldForOverdue(reader, parties),
  };
}
