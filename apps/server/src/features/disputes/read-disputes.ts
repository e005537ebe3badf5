import { found, type Input } from '@dms/domain/core';
import type { DisputeDetail, disputeRoutes } from '@dms/domain/disputes';
import type { Reader } from '../../platform/commands';
import { matches, pageBy } from '../../platform/database';
import { visibleTrade } from '../access';
import { findDeliveryLines } from '../deliveries';
import { indexBy } from '../receivables';
import { batchKey } from '../stock';

const visibleDisputes = ({ db, caller }: Reader) =>
  db
    .selectFrom('disputes')
    .innerJoin('deliveryNotes as note', 'note.id', 'disputes.noteId')
    .innerJoin('orgs as buyer', 'buyer.id', 'disputes.buyerOrgId')
    .innerJoin('orgs as seller', 'seller.id', 'disputes.sellerOrgId')
    .selectAll('disputes')
    .select(['note.number', 'note.orderId', 'note.invoiceId', 'buyer.name as buyerName', 'seller.name as sellerName'])
    .where(visibleTrade(caller, 'disputes'));

export const findDispute = async (reader: Reader, id: string) =>
  found(await visibleDisputes(reader).where('disputes.id', '=', id).executeTakeFirst());

export async function getDispute(reader: Reader, { id }: { id: string }): Promise<DisputeDetail> {
  const dispute = await findDispute(reader, id);
  const sent = indexBy(await findDeliveryLines(reader.db, dispute.noteId), batchKey);
  return {
    ...dispute,
    lines: dispute.contested.map((line) => ({ ...found(sent.get(batchKey(line))), contestedQty: line.qty })),
  };
}

export function listDisputes(reader: Reader, input: Input<typeof disputeRoutes.list>) {
  const disputes = visibleDisputes(reader).where(matches(input.q, ['note.number', 'buyer.name', 'seller.name']));
  return pageBy(input.status ? disputes.where('disputes.status', '=', input.status) : disputes, input, ['disputes.id']);
}
