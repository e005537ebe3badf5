import { found, limits, sumBy } from '@dms/domain/core';
import { amountOf, creditFor, pricingRefusals, taxesOn, taxRateOn } from '@dms/domain/pricing';
import { invoiceRefusals, spread } from '@dms/domain/receivables';
import { returnRefusals, type LineToReturn } from '@dms/domain/returns';
import { UNNAMED_BATCH } from '@dms/domain/stock';
import type { Db, Row } from '../../platform/database';
import { isInterState, type Parties } from '../access';
import { findProducts } from '../catalog';
import { batchesAmong, groupBy, indexBy, type InvoiceRow, type LineToCredit } from '../receivables';
import { batchKey, findBatches } from '../stock';

export type ReturnLine = Omit<Row<'returnLines'>, 'returnId' | 'position'>;

/** Each batch on an invoice, with the pieces that the buyer took and has not returned. */
export async function returnableBatches(db: Db, invoice: InvoiceRow) {
  const noteId = invoice.deliveryNoteId ?? '';
  const note = await db.selectFrom('deliveryNotes').select('status').where('id', '=', noteId).executeTakeFirst();
  if (note?.status === 'Dispatched') throw returnRefusals.notReceivedYet();
  const billed = await db
    .selectFrom('invoiceLines')
    .selectAll()
    .where('invoiceId', '=', invoice.id)
    .orderBy('position')
    .execute();
  // A debit note bills only pieces that did arrive.
  const neverTaken =
    invoice.kind === 'sale'
      ? await db
          .selectFrom('deliveryLines')
          .select((eb) => ['productId', 'batchNo', eb('sentQty', '-', eb.ref('receivedQty')).as('qty')])
          .where('noteId', '=', noteId)
          .execute()
      : [];
  const returned = await db
    .selectFrom('returns')
    .innerJoin('returnLines', 'returnLines.returnId', 'returns.id')
    .select(['productId', 'batchNo', 'qty'])
    .where('invoiceId', '=', invoice.id)
    .where('status', '=', 'Accepted')
    .execute();
  const gone = groupBy([...neverTaken, ...returned], batchKey);
  return billed.flatMap((line) => {
    const { productId, qty, freeQty } = line;
    const batches = line.batches ?? [{ batchNo: UNNAMED_BATCH, expiry: null, mrp: null, pieces: qty + freeQty }];
    return batches.map(({ pieces, ...batch }) => {
      const left = pieces - sumBy(gone.get(batchKey({ productId, ...batch })) ?? [], (part) => part.qty);
      return { ...batch, productId, left, billed: line };
    });
  });
}

/** Gives every piece its batch, refusing what cannot be returned, and works out what the credit would be. */
export async function valueAgainstInvoice(db: Db, invoice: InvoiceRow, entered: LineToReturn[]) {
  const batchesOf = groupBy(await returnableBatches(db, invoice), ({ productId }) => productId);
  const lines = entered.flatMap(({ productId, batchNo, qty, condition }, index): ReturnLine[] => {
    const all = batchesOf.get(productId);
    if (!all) throw invoiceRefusals.notOnInvoice().at(`lines.${index}.productId`);
    const batches = all.filter((batch) => batchNo === undefined || batch.batchNo === batchNo);
    const left = sumBy(batches, (batch) => batch.left);
    if (qty > left)
      throw invoiceRefusals
        .alreadyCredited(all[0].billed.name, left)
        .at(`lines.${index}.qty`)
        .with({ productId, left });
    return spread(qty, batches, (batch) => batch.left).map(({ place, part }) => {
      place.left -= part;
      return { productId, batchNo: place.batchNo, qty: part, condition, price: null };
    });
  });
  const amount = sumBy(
    groupBy(lines, ({ productId }) => productId),
    ([productId, parts]) => {
      const { billed } = found(batchesOf.get(productId))[0];
      return amountOf(
        creditFor(
          billed,
          billed.creditedPieces,
          sumBy(parts, ({ qty }) => qty),
        ),
      );
    },
  );
  return { lines, amount };
}

/** Goods billed before the move are valued at the prices given, with the tax rate of their bill's day. */
export async function valueEarlierBill(db: Db, parties: Parties, billDate: string, entered: LineToReturn[]) {
  const productOf = await findProducts(
    db,
    entered.map(({ productId }) => productId),
  );
  const lines = entered.map(({ productId, batchNo = UNNAMED_BATCH, qty, condition, price }, index) => {
    if (price === undefined) throw returnRefusals.priceNeeded().at(`lines.${index}.price`);
    return { productId, batchNo, qty, condition, price };
  });
  const recordOf = await findBatches(db, lines);
  const credits = Array.from(
    groupBy(lines, ({ productId }) => productId),
    ([productId, parts]): LineToCredit => {
      const product = productOf(productId);
      const { sku, name, unit, hsn } = product;
      const { price } = parts[0];
      if (parts.some((part) => part.price !== price)) throw returnRefusals.onePriceAProduct(name).at('lines');
      const labels = Array.from(indexBy(parts, batchKey).values(), (part) => {
        const record = recordOf(part);
        if (!record && part.batchNo !== UNNAMED_BATCH)
          throw returnRefusals.unknownBatch(name, part.batchNo).at('lines');
        return { batchNo: part.batchNo, expiry: record?.expiry ?? null, mrp: record?.mrp ?? null, pieces: 0 };
      });
      const pieces = sumBy(parts, ({ qty }) => qty);
      const taxable = pieces * price;
      if (taxable > limits.documentPaise) throw pricingRefusals.documentTooLarge();
      const taxRateBps = taxRateOn(billDate, product);
      const batches = batchesAmong(labels.some(({ batchNo }) => batchNo !== UNNAMED_BATCH) ? labels : null, parts);
      const value = { taxable, ...taxesOn(taxable, taxRateBps, isInterState(parties)), schemeId: null, schemeCost: 0 };
      return { productId, sku, name, unit, hsn, taxRateBps, pieces, batches, ...value };
    },
  );
  const amount = sumBy(credits, amountOf);
  if (amount > limits.documentPaise) throw pricingRefusals.documentTooLarge();
  return { lines, amount, credits };
}
