import { found, mergeLines, phrase, sumBy, type Input } from '@dms/domain/core';
import { deliveryRefusals, type DeliveryNote, type deliveryRoutes } from '@dms/domain/deliveries';
import { TradeEvent, type Command } from '../../platform/commands';
import { prepared, type Row } from '../../platform/database';
import { actsAs, allowOnly, announce, type Parties } from '../access';
import { notify } from '../notifications';
import { lockOrder, recordArrival } from '../orders';
import { creditInvoice } from '../receivables';
import { moveStock } from '../stock';
import { attachUpload } from '../uploads';

type Grn = Input<typeof deliveryRoutes.receive>;
type NoteLine = Row<'deliveryLines'>;

/** Raised before any shortage is credited. */
export const goodsReceived = new TradeEvent<{ note: Row<'deliveryNotes'>; parties: Parties }>();

const noteWithId = prepared((db, { id }: { id: string }) =>
  db.selectFrom('deliveryNotes').selectAll().where('id', '=', id),
);

const linesOfNote = prepared((db, { id }: { id: string }) =>
  db.selectFrom('deliveryLines').selectAll().where('noteId', '=', id),
);

function countAgainst(sentLines: NoteLine[], counted: Grn['lines']): NoteLine[] {
  const uncounted = new Map<string, NoteLine[]>();
  for (const line of sentLines) uncounted.set(line.productId, [...(uncounted.get(line.productId) ?? []), line]);

  const lines = counted.flatMap(({ productId, receivedQty, shortageReason = null, photoId = null }, index) => {
    const batches = uncounted.get(productId);
    if (!batches) throw deliveryRefusals.everyLineOnce().at(`lines.${index}.productId`);
    uncounted.delete(productId);
    const sentQty = sumBy(batches, (batch) => batch.sentQty);
    if (receivedQty > sentQty) throw deliveryRefusals.moreThanSent(sentQty).at(`lines.${index}.receivedQty`);
    if (receivedQty < sentQty && !shortageReason)
      throw deliveryRefusals.shortageNeedsReason().at(`lines.${index}.shortageReason`);
    let unplaced = receivedQty;
    return batches.map((batch) => {
      const received = Math.min(unplaced, batch.sentQty);
      unplaced -= received;
      const shortQty = batch.sentQty - received;
      return {
        ...batch,
        receivedQty: received,
        shortQty,
        ...(shortQty > 0 && { shortageReason, photoId }),
      };
    });
  });
  if (uncounted.size > 0) throw deliveryRefusals.everyLineOnce().at('lines');
  return lines;
}

export async function receiveGoods(tx: Command, { id, lines: counted }: Grn): Promise<DeliveryNote> {
  const order = await lockOrder(tx, found((await noteWithId(tx.db, { id }))[0]).orderId);
  const { parties, sellerOrgId, buyerOrgId } = order;
  allowOnly(actsAs(tx.caller, buyerOrgId));
  const sent = found((await noteWithId(tx.db, { id }))[0]);
  if (sent.status !== 'Dispatched') throw deliveryRefusals.alreadyReceived();
  tx.concerns({ id, label: sent.number, sellerOrgId, buyerOrgId });

  const lines = countAgainst(await linesOfNote(tx.db, { id }), counted);
  const short = lines.filter(({ shortQty }) => shortQty > 0);
  for (const { photoId } of short) {
    if (photoId) await attachUpload(tx, photoId, { orgIds: [sellerOrgId, buyerOrgId] }, { pictureOnly: true });
  }
  const receipt = {
    id,
    status: short.length > 0 ? 'ReceivedWithShortage' : 'Received',
    receivedAt: tx.now,
    receivedByUserId: tx.caller.userId,
  } as const;
  const note = { ...sent, ...receipt };
  await tx.db.updateRows('deliveryNotes', ['id'], [receipt]);
  await tx.db.updateRows('deliveryLines', ['noteId', 'productId', 'batchNo'], lines);
  await moveStock(
    tx,
    buyerOrgId,
    lines.map(({ productId, batchNo, receivedQty }) => ({ productId, batchNo, qty: receivedQty })),
    { type: 'GRN', refId: id },
  );
  await goodsReceived.emit(tx, { note, parties });
  if (short.length > 0) {
    await creditInvoice(tx, parties, note.invoiceId, {
      reason: 'shortage',
      note: note.number,
      lines: mergeLines(short.map(({ productId, shortQty }) => ({ productId, qty: shortQty }))),
    });
  }
  await recordArrival(tx, order);

  announce(tx, 'deliveries', parties);
  const { name } = parties.buyer;
  await notify(tx, sellerOrgId, {
    kind: 'delivery',
    refId: id,
    title:
      short.length > 0 ? phrase('Received with shortage', 'कमी के साथ मिला') : phrase('Goods received', 'माल मिल गया'),
    body: phrase(`${name} received ${note.number}`, `${name} को ${note.number} मिल गया`),
  });
  return note;
}
