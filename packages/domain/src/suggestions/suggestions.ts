import * as z from 'zod';
import { field, formatPieces, phrase, route, who, type Language, type Phrase } from '../core';

const reason = z.discriminatedUnion('kind', [
  /** Bought again and again, and due. */
  z.object({ kind: z.literal('habit'), usualQty: z.int(), everyDays: z.int(), daysAgo: z.int(), onTheWay: z.int() }),
  /** On the last order of a buyer that has too few orders to show its habits. */
  z.object({ kind: z.literal('lastOrder'), usualQty: z.int(), daysAgo: z.int(), onTheWay: z.int() }),
  z.object({ kind: z.literal('cover'), soldAWeek: z.int(), available: z.int(), onTheWay: z.int() }),
]);
export type Reason = z.infer<typeof reason>;

export interface Advice {
  qty: number;
  reason: Reason;
}

export const suggestedLine = z.object({
  productId: z.string(),
  name: z.string(),
  caseSize: z.int(),
  qty: z.int(),
  reason,
});
export type SuggestedLine = z.infer<typeof suggestedLine>;

export const suggestionRoute = route({
  method: 'GET',
  path: '/suggested-order',
  summary: "A buyer's next order as its sales or purchases suggest it, with the reason for each line",
  roles: who.everyone,
  input: z.object({ buyerOrgId: field.id.optional() }),
  output: z.object({ lines: z.array(suggestedLine) }),
  topics: ['orders', 'stock', 'products'],
});

export function reasonInWords({ reason, caseSize }: Pick<SuggestedLine, 'reason' | 'caseSize'>): Phrase {
  const [en, hi] = (['en', 'hi'] as Language[]).map(
    (language) => (pieces: number) => formatPieces(pieces, caseSize, language),
  ) as [(pieces: number) => string, (pieces: number) => string];
  const { onTheWay } = reason;
  const coming = onTheWay > 0 ? phrase(`; ${en(onTheWay)} on the way`, `; ${hi(onTheWay)} रास्ते में`) : phrase('', '');
  if (reason.kind === 'cover') {
    const { soldAWeek, available } = reason;
    return phrase(
      `Sells ${en(soldAWeek)} a week; ${en(available)} available${coming.en}`,
      `हफ़्ते में ${hi(soldAWeek)} बिकते हैं; ${hi(available)} उपलब्ध${coming.hi}`,
    );
  }
  const { usualQty, daysAgo } = reason;
  const ago = daysAgo === 1 ? phrase('yesterday', 'कल') : phrase(`${daysAgo} days ago`, `${daysAgo} दिन पहले`);
  if (reason.kind === 'lastOrder')
    return phrase(`Bought ${en(usualQty)} ${ago.en}${coming.en}`, `${ago.hi} ${hi(usualQty)} ख़रीदे थे${coming.hi}`);
  const every =
    reason.everyDays === 1 ? phrase('day', 'दिन') : phrase(`${reason.everyDays} days`, `${reason.everyDays} दिन में`);
  return phrase(
    `Buys ${en(usualQty)} every ${every.en}, last ${ago.en}${coming.en}`,
    `हर ${every.hi} ${hi(usualQty)} ख़रीदते हैं, पिछली बार ${ago.hi}${coming.hi}`,
  );
}
