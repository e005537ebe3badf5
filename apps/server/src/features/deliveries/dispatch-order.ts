import { found, mergeLines, percentOf, phrase, shareFloor, type Input } from '@dms/domain/core';
import { deliveryRefusals, type DeliveryNote, type deliveryRoutes, type DispatchPlan } from '@dms/domain/deliveries';
import { billFor, taxRateOn } from '@dms/domain/pricing';
import { documentNumber } from '@dms/domain/receivables';
import { UNNAMED_BATCH } from '@dms/domain/stock';
import type { Command, Reader } from '../../platform/commands';
import type { Row } from '../../platform/database';
import { newId } from '../../platform/ids';
import { actsAs, allowOnly, announce, findOrg } from '../access';
import { findProducts } from '../catalog';
import { notify } from '../notifications';
import { lockAsSeller, piecesToSend, recordDispatch } from '../orders';
import { issueInvoice, type LineToBill } from '../receivables';
import { saleableBatches, shipStock } from '../stock';

type Dispatch = Input<typeof deliveryRoutes.dispatch>;

/** What one piece is billed at, after its discount and with its tax: the figure that an MRP bounds. */
function piecePriceOf({ price, discount, qty }: Row<'orderLines'>, taxRateBps: number): number {
  const net = price - shareFloor(discount, 1, qty);
  return net + percentOf(net, taxRateBps);
}

function chosenBatches(lines: Dispatch['lines']) {
  const chosen = new Map<string, NonNullable<Dispatch['lines'][number]['batches']>>();
  for (const { productId, batches } of lines)
    if (batches) chosen.set(productId, [...(chosen.get(productId) ?? []), ...batches]);
  return chosen;
}

export async function planDispatch(reader: Reader, { id }: { id: string }): Promise<DispatchPlan> {
  const { db, caller, today } = reader;
  const order = found(await db.selectFrom('orders').selectAll().where('id', '=', id).executeTakeFirst());
  allowOnly(actsAs(caller, order.sellerOrgId));
  const ordered = await db.selectFrom('orderLines').selectAll().where('orderId', '=', id).orderBy('position').execute();
  const unsent = ordered.filter((line) => piecesToSend(line) > 0);
  const productIds = unsent.map(({ productId }) => productId);
  const productOf = await findProducts(db, productIds);
  const batchesOf = await saleableBatches(reader, order.sellerOrgId, productIds);
  const buyer = await findOrg(db, order.buyerOrgId);
  const lines = unsent.map((line) => {
    const product = productOf(line.productId);
    const piecePrice = piecePriceOf(line, taxRateOn(today, product));
    const batches = batchesOf(product.id).filter(({ mrp }) => mrp === null || mrp >= piecePrice);
    return { ...product, productId: product.id, left: piecesToSend(line), batches };
  });
  return { number: order.number, buyerName: buyer.name, buyerIsRegistered: buyer.gstin !== null, lines };
}

export async function dispatchOrder(tx: Command, input: Dispatch): Promise<DeliveryNote> {
  const order = await lockAsSeller(tx, input.id, 'sharingSeller');
  const { id: orderId, parties, sellerOrgId, buyerOrgId } = order;
  const noteId = newId();
  const sent = await recordDispatch(tx, order, mergeLines(input.lines));
  const productOf = await findProducts(
    tx.db,
    sent.map(({ line }) => line.productId),
  );
  const chosen = chosenBatches(input.lines);
  const toShip = sent.map(({ line, pieces: qty }) => {
    const { productId } = line;
    const taxRateBps = taxRateOn(tx.today, productOf(productId));
    return {
      line,
      productId,
      qty,
      taxRateBps,
      batches: chosen.get(productId),
      piecePrice: piecePriceOf(line, taxRateBps),
    };
  });
  const picked = await shipStock(tx, order, toShip, noteId);

  const lines = toShip.map(({ line, productId, qty, taxRateBps, piecePrice }, index): LineToBill => {
    const { sku, name, unit, hsn, mrp } = productOf(productId);
    const batches = picked[index]?.batches ?? [];
    if (mrp !== null && piecePrice > mrp && batches.some((batch) => batch.mrp === null))
      throw deliveryRefusals.billedAboveMrp(name, mrp).with({ productId });
    return {
      productId,
      sku,
      name,
      unit,
      hsn,
      mrp,
      price: line.price,
      schemeId: line.schemeId,
      taxRateBps,
      batches: batches.some(({ batchNo }) => batchNo !== UNNAMED_BATCH) ? batches : null,
      ...billFor(line, line.sentPieces, qty, taxRateBps, order.interState),
    };
  });
  const invoice = await issueInvoice(tx, parties, { kind: 'sale', orderId, deliveryNoteId: noteId, lines });

  // One note makes one invoice, so they share a sequence.
  const number = documentNumber('DN', invoice.financialYear, invoice.sequence);
  const note: DeliveryNote = {
    id: noteId,
    number,
    status: 'Dispatched',
    orderId,
    invoiceId: invoice.id,
    sellerOrgId,
    buyerOrgId,
    dispatchedAt: tx.now,
  };
  tx.append('deliveryNotes', [note]);
  tx.append(
    'deliveryLines',
    picked.flatMap(({ productId, batches }, position) =>
      batches.map(({ batchNo, pieces }) => ({ noteId, productId, batchNo, position, sentQty: pieces })),
    ),
  );
  announce(tx, 'deliveries', parties);
  await notify(tx, buyerOrgId, {
    kind: 'delivery',
    refId: noteId,
    title: phrase('Goods on the way', 'माल रास्ते में है'),
    body: phrase(`Order ${order.number} dispatched on ${number}`, `ऑर्डर ${order.number}, ${number} से भेजा गया`),
  });
  return note;
}
