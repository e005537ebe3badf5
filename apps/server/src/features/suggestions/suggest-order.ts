import { addDays, businessDate, daysBetween, limits, periodOf, type Input } from '@dms/domain/core';
import {
  suggestFromPurchases,
  suggestFromSales,
  type Advice,
  type SuggestedLine,
  type suggestionRoute,
} from '@dms/domain/suggestions';
import type { Reader } from '../../platform/commands';
import { total } from '../../platform/database';
import { actsAs, findBuyer, type OrgRow } from '../access';
import { availabilityAt, currentRange, type Range } from '../catalog';
import { salesParts } from '../reports';
import { piecesOnTheWay, purchasesOf } from './history';

function asLines(range: Range, advice: Iterable<[string, Advice | undefined]>): SuggestedLine[] {
  return [...advice]
    .flatMap(([productId, line]) => {
      const product = range.find(productId);
      return line && product?.active ? [{ productId, name: product.name, caseSize: product.caseSize, ...line }] : [];
    })
    .sort((a, b) => a.name.localeCompare(b.name))
    .slice(0, limits.linesPerOrder);
}

/** Many shops never post a GRN, so only what has yet to be sent counts as on its way to them. */
export async function suggestForShops(reader: Reader, shopOrgIds: string[]): Promise<Map<string, SuggestedLine[]>> {
  const range = await currentRange(reader.db);
  const onTheWay = await piecesOnTheWay(reader.db, shopOrgIds, { inTransit: false });
  return new Map(
    Array.from(await purchasesOf(reader, shopOrgIds), ([shopOrgId, purchases]) => {
      const advice = suggestFromPurchases(purchases, reader.today, {
        caseSizeOf: (productId) => range.find(productId)?.caseSize ?? 1,
        onTheWayOf: (productId) => onTheWay(shopOrgId, productId),
      });
      return [shopOrgId, asLines(range, advice)];
    }),
  );
}

/** Its rate of sale is that of this month and the last, or of its days so far. */
async function suggestForSeller(reader: Reader, seller: OrgRow): Promise<SuggestedLine[]> {
  const { db, today } = reader;
  const from = `${periodOf(addDays(`${periodOf(today)}-01`, -1))}-01`;
  const days = Math.min(daysBetween(from, today), daysBetween(businessDate(seller.createdAt), today)) + 1;
  const sales = await db
    .selectFrom(salesParts(reader, 'productsOfSeller', { from, to: today, of: [seller.id] }).as('parts'))
    .select(['member as productId', total('pieces').as('sold')])
    .groupBy('member')
    .execute();
  const range = await currentRange(db);
  const available = await availabilityAt(reader, seller.id);
  const onTheWay = await piecesOnTheWay(db, [seller.id], { inTransit: true });
  return asLines(
    range,
    sales.map(({ productId, sold }) => [
      productId,
      suggestFromSales({
        sold,
        days,
        available: available[productId] ?? 0,
        onTheWay: onTheWay(seller.id, productId),
        caseSize: range.find(productId)?.caseSize ?? 1,
      }),
    ]),
  );
}

export async function suggestOrder(reader: Reader, input: Input<typeof suggestionRoute>) {
  const { buyer } = await findBuyer(reader, input.buyerOrgId);
  // A partner's sales and stock are its own business, so its seller is shown what its purchases suggest.
  const seesStock = actsAs(reader.caller, buyer.id) || reader.caller.role === 'admin';
  if (buyer.type !== 'retailer' && seesStock) return { lines: await suggestForSeller(reader, buyer) };
  return { lines: (await suggestForShops(reader, [buyer.id])).get(buyer.id) ?? [] };
}
