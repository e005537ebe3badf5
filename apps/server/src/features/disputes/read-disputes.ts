import { found, type Input } from '@dms/domain/core';
import type { DisputeDetail, disputeRoutes } from '@dms/domain/disputes';
import { sql } from 'kysely';
import type { Reader } from '../../platform/commands';
import { pageOfTrade, visibleTrade } from '../access';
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
  const all = reader.db.selectFrom('disputes');
  const wanted = input.status ? all.where('status', '=', input.status) : all;
  const numbers = [sql`(select number from "deliveryNotes" where id = "noteId")`];
  return pageOfTrade(reader, { table: 'disputes', wanted, numbers }, visibleDisputes(reader), input);
}
