import { mergeLines, phrase, type Input } from '@dms/domain/core';
import type { DeliveryNote, deliveryRoutes } from '@dms/domain/deliveries';
import { billFor, taxRateOn } from '@dms/domain/pricing';
import { documentNumber } from '@dms/domain/receivables';
import { UNNAMED_BATCH } from '@dms/domain/stock';
import type { Command } from '../../platform/commands';
import { newId } from '../../platform/ids';
import { announce } from '../access';
import { findProducts } from '../catalog';
import { notify } from '../notifications';
import { lockAsSeller, recordDispatch } from '../orders';
import { issueInvoice, type LineToBill } from '../receivables';
import { shipStock } from '../stock';

export async function dispatchOrder(tx: Command, input: Input<typeof deliveryRoutes.dispatch>): Promise<DeliveryNote> {
  const order = await lockAsSeller(tx, input.id);
  const { id: orderId, parties, sellerOrgId, buyerOrgId } = order;
  const noteId = newId();
  const wanted = mergeLines(input.lines);
  const sent = await recordDispatch(tx, order, wanted);
  const picked = await shipStock(tx, order, wanted, noteId);

  const productOf = await findProducts(
    tx.db,
    wanted.map(({ productId }) => productId),
  );
  const lines = sent.map(({ line, pieces }, index): LineToBill => {
    const { productId, price, schemeId } = line;
    const product = productOf(productId);
    const { sku, name, unit, hsn, mrp } = product;
    const taxRateBps = taxRateOn(tx.today, product);
    const batches = picked[index]?.batches ?? [];
    return {
      productId,
      sku,
      name,
      unit,
      hsn,
      mrp,
      price,
      schemeId,
      taxRateBps,
      batches: batches.some(({ batchNo }) => batchNo !== UNNAMED_BATCH) ? batches : null,
      ...billFor(line, line.sentPieces, pieces, taxRateBps, order.interState),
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
