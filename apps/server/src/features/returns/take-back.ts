import { formatRupees, phrase } from '@dms/domain/core';
import { returnRefusals, type LineToReturn } from '@dms/domain/returns';
import { hasExpired } from '@dms/domain/stock';
import type { Command } from '../../platform/commands';
import type { Row } from '../../platform/database';
import type { OrgRow, Parties } from '../access';
import { findProducts } from '../catalog';
import { notify } from '../notifications';
import { creditEarlierBill, creditInvoice, findInvoice } from '../receivables';
import { moveStock, Shelf } from '../stock';
import { valueAgainstInvoice, valueEarlierBill, type ReturnLine } from './valuation';

export type ReturnRow = Row<'returns'>;

/** Each condition leaves its own kind of stock first. A retailer's stock stops at zero, since shops rarely record their sales. */
async function takeFromBuyer(tx: Command, buyer: OrgRow, lines: ReturnLine[], refId: string): Promise<void> {
  const shelf = await Shelf.open(
    tx,
    buyer.id,
    lines.map(({ productId }) => productId),
  );
  for (const { productId, batchNo, qty, condition } of lines) {
    const held = shelf.batch(productId, batchNo);
    // An expired or recalled batch is all set apart, whatever its packs look like.
    const isSpoilt = condition !== 'saleable' || held.recalledAt !== null || hasExpired(held.expiry, tx.today);
    const spoilt = isSpoilt ? Math.min(qty, held.unsaleable) : 0;
    const sound = Math.min(qty - spoilt, held.onHand);
    if (spoilt + sound < qty && buyer.type !== 'retailer')
      throw returnRefusals.buyerLacksStock((await findProducts(tx.db, [productId]))(productId).name, spoilt + sound);
    shelf.move({ productId, batchNo, qty: -sound, unsaleableQty: -spoilt }, { type: 'Return', refId });
  }
  await shelf.save();
}

async function credit(
  tx: Command,
  parties: Parties,
  { invoiceId, billNumber, billDate, reason: note }: ReturnRow,
  entered: LineToReturn[],
) {
  if (invoiceId) {
    const { lines } = await valueAgainstInvoice(tx.db, await findInvoice(tx.db, invoiceId), entered);
    return { lines, creditNote: await creditInvoice(tx, parties, invoiceId, { reason: 'return', note, lines }) };
  }
  const { lines, credits } = await valueEarlierBill(tx.db, parties, billDate, entered);
  const earlierBill = { number: billNumber, date: billDate };
  return { lines, creditNote: await creditEarlierBill(tx, parties, { note, earlierBill, lines: credits }) };
}

/** A return with its lines, which replace any that it had. */
export async function saveReturn({ db }: Command, goodsReturn: ReturnRow, lines: ReturnLine[]): Promise<void> {
  const returnId = goodsReturn.id;
  await db.upsertRows('returns', [goodsReturn], { key: ['id'], set: ['status', 'amount', 'creditNoteId'] });
  await db.deleteFrom('returnLines').where('returnId', '=', returnId).execute();
  await db.insertRows(
    'returnLines',
    lines.map((line, position) => ({ returnId, position, ...line })),
  );
}

/** Credits the goods, and moves them from the buyer's stock to the seller's. Both must be locked. */
export async function takeBack(tx: Command, parties: Parties, goodsReturn: ReturnRow, entered: LineToReturn[]) {
  const { id, invoiceId, billNumber } = goodsReturn;
  const { lines, creditNote } = await credit(tx, parties, goodsReturn, entered);
  const refId = invoiceId ?? id;
  await takeFromBuyer(tx, parties.buyer, lines, refId);
  const arrivals = lines.map(({ productId, batchNo, qty, condition }) =>
    condition === 'saleable' ? { productId, batchNo, qty } : { productId, batchNo, qty: 0, unsaleableQty: qty },
  );
  await moveStock(tx, parties.sellerOrgId, arrivals, { type: 'Return', refId });
  await saveReturn(
    tx,
    { ...goodsReturn, status: 'Accepted', amount: creditNote.amount, creditNoteId: creditNote.id },
    lines,
  );

  const amount = formatRupees(creditNote.amount);
  await notify(tx, parties.buyerOrgId, {
    kind: 'return',
    refId: id,
    title: phrase('Return credited', 'वापसी का क्रेडिट मिला'),
    body: phrase(`${amount} credited against ${billNumber}`, `${billNumber} पर ${amount} का क्रेडिट`),
  });
  return creditNote;
}
