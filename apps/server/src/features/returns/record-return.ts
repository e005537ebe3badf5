import { formatRupees, mergeLines, phrase, type Input } from '@dms/domain/core';
import { returnRefusals, type returnRoutes } from '@dms/domain/returns';
import type { Command } from '../../platform/commands';
import { actsAs, allowOnly, lockParties, type OrgRow } from '../access';
import { findProducts } from '../catalog';
import { notify } from '../notifications';
import { creditInvoice, findInvoice } from '../receivables';
import { moveStock, Shelf } from '../stock';

type Return = Input<typeof returnRoutes.record>;

/** Spoilt pieces leave unsaleable stock first. A retailer's stock stops at zero, since shops rarely record their sales. */
async function takeFromBuyer(tx: Command, buyer: OrgRow, lines: Return['lines'], refId: string): Promise<void> {
  const shelf = await Shelf.open(
    tx,
    buyer.id,
    lines.map(({ productId }) => productId),
  );
  for (const { productId, qty, condition } of lines) {
    const held = shelf.batch(productId);
    const spoilt = condition === 'saleable' ? 0 : Math.min(qty, held.unsaleable);
    const sound = Math.min(qty - spoilt, held.onHand);
    if (spoilt + sound < qty && buyer.type !== 'retailer') {
      throw returnRefusals.buyerLacksStock((await findProducts(tx.db, [productId]))(productId).name, spoilt + sound);
    }
    shelf.move({ productId, qty: -sound, unsaleableQty: -spoilt }, { type: 'Return', refId });
  }
  await shelf.save();
}

export async function recordReturn(tx: Command, { id, reason, lines }: Return) {
  const invoice = await findInvoice(tx.db, id);
  const { sellerOrgId, buyerOrgId } = invoice;
  allowOnly(actsAs(tx.caller, sellerOrgId));
  const parties = await lockParties(tx, invoice);
  const note = await tx.db
    .selectFrom('deliveryNotes')
    .select('status')
    .where('id', '=', invoice.deliveryNoteId)
    .executeTakeFirst();
  if (note?.status === 'Dispatched') throw returnRefusals.notReceivedYet();

  const creditNote = await creditInvoice(tx, parties, id, { reason: 'return', note: reason, lines: mergeLines(lines) });
  await takeFromBuyer(tx, parties.buyer, lines, id);
  const arrivals = lines.map(({ productId, qty, condition }) =>
    condition === 'saleable' ? { productId, qty } : { productId, qty: 0, unsaleableQty: qty },
  );
  await moveStock(tx, sellerOrgId, arrivals, { type: 'Return', refId: id });

  tx.concerns({ id: creditNote.id, label: creditNote.number, sellerOrgId, buyerOrgId });
  const amount = formatRupees(creditNote.amount);
  await notify(tx, buyerOrgId, {
    kind: 'invoice',
    refId: id,
    title: phrase('Return credited', 'वापसी का क्रेडिट मिला'),
    body: phrase(`${amount} credited against ${invoice.number}`, `${invoice.number} पर ${amount} का क्रेडिट`),
  });
  return creditNote;
}
