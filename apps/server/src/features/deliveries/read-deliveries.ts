import { found, type Input } from '@dms/domain/core';
import type { DeliveryDetail, deliveryRoutes } from '@dms/domain/deliveries';
import type { Reader } from '../../platform/commands';
import { matches, pageBy, total } from '../../platform/database';
import { visibleTrade } from '../access';

const visibleNotes = ({ db, caller }: Reader) =>
  db
    .selectFrom('deliveryNotes')
    .innerJoin('orgs as buyer', 'buyer.id', 'buyerOrgId')
    .innerJoin('orgs as seller', 'seller.id', 'sellerOrgId')
    .selectAll('deliveryNotes')
    .select(['buyer.name as buyerName', 'seller.name as sellerName'])
    .where(visibleTrade(caller, 'deliveryNotes'));

export function listDeliveries(reader: Reader, input: Input<typeof deliveryRoutes.list>) {
  const { orderId, status, direction, q } = input;
  let notes = visibleNotes(reader).where(matches(q, ['number', 'buyer.name']));
  if (orderId) notes = notes.where('orderId', '=', orderId);
  if (status) notes = notes.where('status', '=', status);
  if (direction) notes = notes.where(direction === 'incoming' ? 'buyerOrgId' : 'sellerOrgId', '=', reader.caller.orgId);
  return pageBy(notes, input, ['deliveryNotes.id']);
}

export async function getDelivery(reader: Reader, { id }: { id: string }): Promise<DeliveryDetail> {
  const note = found(await visibleNotes(reader).where('deliveryNotes.id', '=', id).executeTakeFirst());
  const label = ['productId', 'sku', 'name', 'unit', 'caseSize'] as const;
  const lines = await reader.db
    .selectFrom('deliveryLines')
    .innerJoin('products', 'products.id', 'productId')
    .select([...label, total('sentQty').as('sentQty'), total('receivedQty').as('receivedQty')])
    .select((eb) => [eb.fn.max('shortageReason').as('shortageReason'), eb.fn.max('photoId').as('photoId')])
    .where('noteId', '=', id)
    .groupBy([...label, 'position'])
    .orderBy('position')
    .execute();
  return { ...note, lines };
}
