import { found, type Input } from '@dms/domain/core';
import type { GoodsReturn, Returnable, ReturnDetail, returnRoutes } from '@dms/domain/returns';
import { sql } from 'kysely';
import type { Reader } from '../../platform/commands';
import { pageOfTrade, visibleTrade } from '../access';
import { findProducts } from '../catalog';
import { findBatches } from '../stock';
import { returnableBatches } from './valuation';

const visibleReturns = ({ db, caller }: Reader) =>
  db
    .selectFrom('returns')
    .innerJoin('orgs as buyer', 'buyer.id', 'returns.buyerOrgId')
    .innerJoin('orgs as seller', 'seller.id', 'returns.sellerOrgId')
    .leftJoin('creditNotes', 'creditNotes.id', 'returns.creditNoteId')
    .selectAll('returns')
    .select(['buyer.name as buyerName', 'seller.name as sellerName', 'creditNotes.number as creditNoteNumber'])
    .where(visibleTrade(caller, 'returns'));

export const findReturn = async (reader: Reader, id: string): Promise<GoodsReturn> =>
  found(await visibleReturns(reader).where('returns.id', '=', id).executeTakeFirst());

export async function getReturn(reader: Reader, { id }: { id: string }): Promise<ReturnDetail> {
  const goodsReturn = await findReturn(reader, id);
  const lines = await reader.db
    .selectFrom('returnLines')
    .innerJoin('products', 'products.id', 'productId')
    .selectAll('returnLines')
    .select(['sku', 'name', 'unit', 'caseSize'])
    .where('returnId', '=', id)
    .orderBy('position')
    .execute();
  return { ...goodsReturn, lines };
}

export function listReturns(reader: Reader, input: Input<typeof returnRoutes.list>) {
  const { status, direction, invoiceId } = input;
  let wanted = reader.db.selectFrom('returns');
  if (status) wanted = wanted.where('status', '=', status);
  if (invoiceId) wanted = wanted.where('invoiceId', '=', invoiceId);
  const callerAs = direction && (direction === 'incoming' ? 'sellerOrgId' : 'buyerOrgId');
  const numbers = ['number', 'billNumber', sql`(select number from "creditNotes" where id = "creditNoteId")`];
  return pageOfTrade(reader, { table: 'returns', wanted, callerAs, numbers }, visibleReturns(reader), input);
}

export async function getReturnable({ db, caller }: Reader, { id }: { id: string }): Promise<Returnable> {
  const invoice = found(
    await db
      .selectFrom('invoices')
      .selectAll()
      .where('id', '=', id)
      .where(visibleTrade(caller, 'invoices'))
      .executeTakeFirst(),
  );
  const batches = (await returnableBatches(db, invoice)).filter(({ left }) => left > 0);
  const productOf = await findProducts(
    db,
    batches.map(({ productId }) => productId),
  );
  const recordOf = await findBatches(db, batches);
  const lines = batches.map((batch) => ({
    ...productOf(batch.productId),
    ...batch,
    recalled: Boolean(recordOf(batch)?.recalledAt),
  }));
  return { ...invoice, buyerName: invoice.buyer.name, sellerName: invoice.seller.name, lines };
}
