import { found, type Input } from '@dms/domain/core';
import type { DeliveryDetail, DeliveryLine, deliveryRoutes } from '@dms/domain/deliveries';
import type { Reader } from '../../platform/commands';
import type { Db } from '../../platform/database';
import { noteIs } from '../../schema/unsettled';
import { pageOfTrade, visibleTrade } from '../access';

const visibleNotes = ({ db, caller }: Reader) =>
  db
    .selectFrom('deliveryNotes')
    .innerJoin('orgs as buyer', 'buyer.id', 'buyerOrgId')
    .innerJoin('orgs as seller', 'seller.id', 'sellerOrgId')
    .selectAll('deliveryNotes')
    .select(['buyer.name as buyerName', 'seller.name as sellerName'])
    .where(visibleTrade(caller, 'deliveryNotes'));

export function listDeliveries(reader: Reader, input: Input<typeof deliveryRoutes.list>) {
  const { orderId, status, direction } = input;
  const all = reader.db.selectFrom('deliveryNotes');
  let wanted = orderId ? all.where('id', 'in', all.select('id').where('orderId', '=', orderId)) : all;
  if (status) wanted = wanted.where(noteIs(status));
  const areFew = status && status !== 'Received';
  const callerAs = direction && (direction === 'incoming' ? 'buyerOrgId' : 'sellerOrgId');
  const list = { table: 'deliveryNotes', wanted, areFew, callerAs, numbers: ['number'] } as const;
  return pageOfTrade(reader, list, visibleNotes(reader), input);
}

/** Not authorized. */
export const findDeliveryLines = (db: Db, noteId: string): Promise<DeliveryLine[]> =>
  db
    .selectFrom('deliveryLines as line')
    .innerJoin('products', 'products.id', 'line.productId')
    .leftJoin('batches', (join) =>
      join.onRef('batches.productId', '=', 'line.productId').onRef('batches.batchNo', '=', 'line.batchNo'),
    )
    .selectAll('line')
    .select(['sku', 'name', 'unit', 'caseSize', 'expiry', 'batches.mrp'])
    .where('noteId', '=', noteId)
    .orderBy('position')
    .orderBy('line.batchNo')
    .execute();

export async function getDelivery(reader: Reader, { id }: { id: string }): Promise<DeliveryDetail> {
  const note = await visibleNotes(reader)
    .select((eb) => [
      eb.selectFrom('users').select('users.name').whereRef('users.id', '=', 'receivedByUserId').as('receivedByName'),
      eb.selectFrom('disputes').select('disputes.id').where('noteId', '=', id).as('disputeId'),
    ])
    .where('deliveryNotes.id', '=', id)
    .executeTakeFirst();
  return { ...found(note), lines: await findDeliveryLines(reader.db, id) };
}
