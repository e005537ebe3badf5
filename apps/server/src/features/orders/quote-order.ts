import { found, mergeLines, type Input, type ProductQty } from '@dms/domain/core';
import { orderingRefusals, type orderingRoutes, type Quote } from '@dms/domain/orders';
import { priceOrder } from '@dms/domain/pricing';
import type { Reader } from '../../platform/commands';
import { findBuyer, isInterState, type Parties } from '../access';
import { findSellables } from '../catalog';
import { checkCredit } from '../receivables';
import { budgetsLeft, liveOffers } from '../schemes';

/** Prices a basket as things stand. Placing passes a `readBudgets` that also locks them. */
export async function priceBasket(
  reader: Reader,
  parties: Parties,
  entered: ProductQty[],
  readBudgets: (schemeIds: string[]) => Promise<Map<string, number>>,
) {
  if (!parties.seller.stateCode) throw orderingRefusals.companyNotSetUp();
  const merged = mergeLines(entered);
  const offers = await liveOffers(reader, parties.buyer);
  const sellables = await findSellables(
    reader,
    parties,
    merged.map(({ productId }) => productId),
    offers,
  );
  const lines = merged.map(({ productId, qty }) => {
    const sellable = found(sellables.get(productId));
    if (!sellable.active) throw orderingRefusals.notOnSale(sellable.name).with({ productId });
    return Object.assign(sellable, { qty });
  });
  const schemeIds = new Set(lines.flatMap((line) => line.offers.map(({ id }) => id)));
  const budgets = await readBudgets([...schemeIds].filter((id) => offers.hasBudget(id)));
  return { ...priceOrder(lines, isInterState(parties), budgets), budgets };
}

export async function quoteOrder(reader: Reader, input: Input<typeof orderingRoutes.quote>): Promise<Quote> {
  const parties = await findBuyer(reader, input.buyerOrgId);
  const priced = await priceBasket(reader, parties, input.lines, (schemeIds) => budgetsLeft(reader.db, schemeIds));
  return {
    ...priced,
    lines: priced.lines.map((line) => ({
      ...line,
      schemeName: line.offers.find(({ id }) => id === line.schemeId)?.name ?? null,
    })),
    credit: await checkCredit(reader, parties, priced.total),
  };
}
