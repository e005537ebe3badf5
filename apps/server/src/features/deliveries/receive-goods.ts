import { found, phrase, type Input } from '@dms/domain/core';
import {
  deliveryRefusals,
  noteStatusNames,
  type DeliveryNote,
  type deliveryRoutes,
  type NoteStatus,
} from '@dms/domain/deliveries';
import { TradeEvent, type Command } from '../../platform/commands';
import { prepared, type Row } from '../../platform/database';
import { actsAs, allowOnly, announce, type Parties } from '../access';
import { notify } from '../notifications';
import { lockOrder, recordArrival, type LockedOrder } from '../orders';
import { creditInvoice } from '../receivables';
import { moveStock } from '../stock';
import { attachUpload } from '../uploads';
import { countAgainst, type NoteLine } from './count-against';

type Note = Row<'deliveryNotes'>;

/** Raised for the whole note, before any shortage or refusal is credited. */
export const goodsReceived = new TradeEvent<{ note: Note; parties: Parties }>();

const noteWithId = prepared((db, { id }: { id: string }) =>
  db.selectFrom('deliveryNotes').selectAll().where('id', '=', id),
);

const linesOfNote = prepared((db, { id }: { id: string }) =>
  db.selectFrom('deliveryLines').selectAll().where('noteId', '=', id).orderBy('position').orderBy('batchNo'),
);

/** The seller is locked only when its stock will move, so that its shops' GRNs do not hold up its billing. */
async function lockInTransit(tx: Command, id: string, sides: ('sellerOrgId' | 'buyerOrgId')[], goodsGoBack: boolean) {
  const order = await lockOrder(
    tx,
    found((await noteWithId(tx.db, { id }))[0]).orderId,
    goodsGoBack ? 'both' : 'buyer',
  );
  allowOnly(sides.some((side) => actsAs(tx.caller, order[side])));
  const [[stored], sent] = await Promise.all([noteWithId(tx.db, { id }), linesOfNote(tx.db, { id })]);
  const note = found(stored);
  if (note.status === 'TakenBack') throw deliveryRefusals.alreadyTakenBack();
  if (note.status !== 'Dispatched') throw deliveryRefusals.alreadyReceived();
  tx.concerns({ id, label: note.number, sellerOrgId: note.sellerOrgId, buyerOrgId: note.buyerOrgId });
  return { order, note, sent };
}

function statusAfter(lines: NoteLine[]): NoteStatus {
  if (lines.every((line) => line.receivedQty === line.sentQty)) return 'Received';
  return lines.every((line) => line.refusedQty === line.sentQty) ? 'TakenBack' : 'ReceivedWithShortage';
}

async function tellOtherParty(tx: Command, { buyer, seller }: Parties, { id, number, status, receivedOnBehalf }: Note) {
  const title = status === 'Received' ? phrase('Goods received', 'माल मिल गया') : noteStatusNames[status];
  const bodies = {
    received: phrase(`${buyer.name} received ${number}`, `${buyer.name} को ${number} मिल गया`),
    refused: phrase(`${buyer.name} refused ${number}`, `${buyer.name} ने ${number} लेने से मना किया`),
    recorded: phrase(
      `${seller.name} recorded ${number} on your behalf`,
      `${seller.name} ने आपकी ओर से ${number} दर्ज किया`,
    ),
    takenBack: phrase(
      `${seller.name} took ${number} back and credited it`,
      `${seller.name} ने ${number} वापस लेकर क्रेडिट दिया`,
    ),
  };
  const isWhole = status === 'TakenBack';
  const body = bodies[receivedOnBehalf ? (isWhole ? 'takenBack' : 'recorded') : isWhole ? 'refused' : 'received'];
  await notify(tx, receivedOnBehalf ? buyer.id : seller.id, { kind: 'delivery', refId: id, title, body });
}

/** Received pieces enter the buyer's stock and refused ones the seller's. Short pieces were lost on the road. */
async function closeNote(tx: Command, order: LockedOrder, sent: Note, lines: NoteLine[]): Promise<DeliveryNote> {
  const { parties, sellerOrgId, buyerOrgId } = order;
  const { id, invoiceId, number } = sent;
  const piecesBy = (fate: 'receivedQty' | 'shortQty' | 'refusedQty') =>
    lines
      .filter((line) => line[fate] > 0)
      .map((line) => ({ productId: line.productId, batchNo: line.batchNo, qty: line[fate] }));
  const [received, short, refused] = [piecesBy('receivedQty'), piecesBy('shortQty'), piecesBy('refusedQty')];

  const receipt = {
    id,
    status: statusAfter(lines),
    receivedAt: tx.now,
    receivedByUserId: tx.caller.userId,
    receivedOnBehalf: !actsAs(tx.caller, buyerOrgId),
  };
  const note = { ...sent, ...receipt };
  await tx.db.updateRows('deliveryNotes', ['id'], [receipt]);
  await tx.db.updateRows('deliveryLines', ['noteId', 'productId', 'batchNo'], lines);
  await recordArrival(tx, order);
  if (received.length > 0) await moveStock(tx, buyerOrgId, received, { type: 'GRN', refId: id });
  await goodsReceived.emit(tx, { note, parties });
  if (short.length > 0) await creditInvoice(tx, parties, invoiceId, { reason: 'shortage', note: number, lines: short });
  if (refused.length > 0) {
    await creditInvoice(tx, parties, invoiceId, { reason: 'refused', note: number, lines: refused });
    await moveStock(tx, sellerOrgId, refused, { type: 'Return', refId: invoiceId });
  }
  announce(tx, 'deliveries', parties);
  await tellOtherParty(tx, parties, note);
  return note;
}

export async function receiveGoods(tx: Command, { id, lines: counted }: Input<typeof deliveryRoutes.receive>) {
  const goodsGoBack = counted.some(({ refusedQty }) => refusedQty);
  const { order, note, sent } = await lockInTransit(tx, id, ['buyerOrgId', 'sellerOrgId'], goodsGoBack);
  const lines = countAgainst(sent, counted);
  const readers = { orgIds: [note.sellerOrgId, note.buyerOrgId] };
  for (const { photoId } of lines) if (photoId) await attachUpload(tx, photoId, readers, { pictureOnly: true });
  return closeNote(tx, order, note, lines);
}

export async function takeDeliveryBack(tx: Command, { id, reason }: Input<typeof deliveryRoutes.takeBack>) {
  const { order, note, sent } = await lockInTransit(tx, id, ['sellerOrgId'], true);
  return closeNote(
    tx,
    order,
    note,
    sent.map((line) => ({ ...line, refusedQty: line.sentQty, shortageReason: reason })),
  );
}
