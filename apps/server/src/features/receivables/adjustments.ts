import { formatRupees, phrase, type Input } from '@dms/domain/core';
import { accountRefusals, paymentRefusals, spread, type accountRoutes } from '@dms/domain/receivables';
import type { Command } from '../../platform/commands';
import type { Row } from '../../platform/database';
import { newId } from '../../platform/ids';
import { actsAs, allowOnly, lockParties, type Parties, type Trade } from '../access';
import { notify } from '../notifications';
import { lockOwnAccount, postToAccount } from './account';
import { allocate, payBills, shareAmongBills, totalOf } from './bills';
import { nextNumber } from './documents';
import { findInvoice } from './invoices';
import { refuseFuture } from './record-payment';
import { spareCreditFor } from './spare-credit';

type Adjustment = Row<'accountAdjustments'>;

async function postAdjustment(
  tx: Command,
  parties: Parties,
  details: Pick<Adjustment, 'type' | 'amount'> & Partial<Pick<Adjustment, 'mode' | 'reference' | 'date'>>,
  balances: { outstanding?: number; onAccount?: number },
): Promise<Adjustment> {
  const { sellerOrgId, buyerOrgId } = parties;
  const { type, amount, mode = null, reference = '', date = tx.today } = details;
  const id = newId();
  const { number } = await nextNumber(tx, parties.seller, type);
  const adjustment = {
    id,
    type,
    number,
    sellerOrgId,
    buyerOrgId,
    amount,
    mode,
    reference,
    date,
    byUserId: tx.caller.userId,
    at: tx.now,
  };
  tx.append('accountAdjustments', [adjustment]);
  await postToAccount(tx, parties, { type, refId: id, number, date }, balances);
  tx.concerns({ id, label: number, sellerOrgId, buyerOrgId });
  return adjustment;
}

const sourceTables = { payment: 'payments', creditNote: 'creditNotes' } as const;

/** Takes an amount from the payments and credit notes that are on account, oldest first. Gives what each one gave. */
async function drawFromAccount({ db }: Command, { sellerOrgId, buyerOrgId }: Trade, amount: number) {
  const sources = ['payment', 'creditNote'] as const;
  const held = [];
  for (const source of sources) {
    const rows = await db
      .selectFrom(sourceTables[source])
      .select(['id', 'unapplied'])
      .where('buyerOrgId', '=', buyerOrgId)
      .where('sellerOrgId', '=', sellerOrgId)
      .where((eb) => eb('unapplied', '>', eb.lit(0)))
      .execute();
    held.push(...rows.map((row) => ({ ...row, source })));
  }
  held.sort((a, b) => (a.id < b.id ? -1 : 1));
  const drawn = spread(amount, held, ({ unapplied }) => unapplied);
  for (const source of sources)
    await db.updateRows(
      sourceTables[source],
      ['id'],
      drawn.flatMap(({ place, part }) =>
        place.source === source ? { id: place.id, unapplied: place.unapplied - part } : [],
      ),
    );
  return drawn.map(({ place, part }) => ({ source: place.source, sourceId: place.id, amount: part }));
}

export async function setOff(tx: Command, { buyerOrgId, bills }: Input<typeof accountRoutes.setOff>) {
  const { parties, account } = await lockOwnAccount(tx, buyerOrgId);
  const shares = await shareAmongBills(tx.db, parties, account.onAccount, bills);
  const amount = totalOf(shares);
  if (amount === 0) throw paymentRefusals.nothingToSetOff();
  const entry = await postAdjustment(
    tx,
    parties,
    { type: 'setOff', amount },
    { outstanding: -amount, onAccount: -amount },
  );
  await payBills(tx, shares);
  const drawn = await drawFromAccount(tx, parties, amount);
  for (const { place: bill, part: wanted } of shares)
    for (const { place: money, part } of spread(wanted, drawn, (left) => left.amount)) {
      money.amount -= part;
      allocate(tx, entry.id, [{ ...money, invoiceId: bill.id, amount: part }]);
    }
  return entry;
}

export async function refund(tx: Command, { buyerOrgId, ...details }: Input<typeof accountRoutes.refund>) {
  const { parties, account } = await lockOwnAccount(tx, buyerOrgId);
  refuseFuture(tx, details.date);
  if (details.amount > account.onAccount) throw paymentRefusals.moreThanOnAccount(account.onAccount).at('amount');
  const entry = await postAdjustment(tx, parties, { type: 'refund', ...details }, { onAccount: -details.amount });
  const drawn = await drawFromAccount(tx, parties, details.amount);
  tx.append(
    'refundParts',
    drawn.map(({ sourceId, amount }) => ({ sourceId, refundId: entry.id, amount })),
  );
  const [rupees, { name }] = [formatRupees(details.amount), parties.seller];
  await notify(tx, buyerOrgId, {
    kind: 'account',
    refId: parties.sellerOrgId,
    title: phrase('Money refunded', 'पैसा लौटाया गया'),
    body: phrase(`${name} paid back ${rupees}`, `${name} ने ${rupees} लौटाए`),
  });
  return entry;
}

async function lockOwnBill(tx: Command, id: string) {
  const trade = await findInvoice(tx.db, id);
  allowOnly(actsAs(tx.caller, trade.sellerOrgId));
  const parties = await lockParties(tx, trade, 'buyer');
  return { parties, ...(await findInvoice(tx.db, id)) };
}

export async function writeOff(tx: Command, { id, amount, reason }: Input<typeof accountRoutes.writeOff>) {
  const { parties, balance, writtenOff } = await lockOwnBill(tx, id);
  if (amount > balance) throw paymentRefusals.moreThanDue(balance).at('amount');
  const entry = await postAdjustment(
    tx,
    parties,
    { type: 'writeOff', amount, reference: reason },
    { outstanding: -amount },
  );
  await tx.db.updateRows('invoices', ['id'], [{ id, balance: balance - amount, writtenOff: writtenOff + amount }]);
  allocate(tx, entry.id, [{ invoiceId: id, source: 'writeOff', sourceId: entry.id, amount }]);
  return entry;
}

export async function reverseWriteOff(tx: Command, { id, reason }: Input<typeof accountRoutes.reverseWriteOff>) {
  const { parties, balance, writtenOff: amount } = await lockOwnBill(tx, id);
  if (amount === 0) throw accountRefusals.nothingWrittenOff();
  const credit = await spareCreditFor(tx, [{ id, reopened: amount }]);
  const entry = await postAdjustment(
    tx,
    parties,
    { type: 'writeOffReversal', amount, reference: reason },
    { outstanding: amount - credit.total, onAccount: -credit.total },
  );
  await tx.db.updateRows('invoices', ['id'], [{ id, balance: balance + amount - credit.total, writtenOff: 0 }]);
  allocate(tx, entry.id, [{ invoiceId: id, source: 'writeOff', sourceId: entry.id, amount: -amount }]);
  await credit.take(entry.id);
  return entry;
}
