import * as z from 'zod';
import { field, phrase, refusals, route, who } from '../core';
import { creditNote } from '../receivables';

export const returnConditions = ['saleable', 'damaged', 'expired'] as const;

export const returnRoutes = {
  record: route({
    method: 'POST',
    path: '/invoices/:id/returns',
    summary: 'Take goods back against an invoice, which issues a credit note',
    deed: phrase('Entered a return', 'वापसी दर्ज की'),
    roles: who.sellers,
    ownerOnly: true,
    input: z.object({
      reason: field.reason,
      lines: field.lines(
        z.object({ productId: field.id, qty: field.pieces.positive(), condition: z.enum(returnConditions) }),
      ),
    }),
    output: creditNote,
  }),
};

export const returnRefusals = refusals(409, {
  notReceivedYet: () => phrase('Goods can be returned only after their GRN', 'माल GRN के बाद ही लौटाया जा सकता है'),
  buyerLacksStock: (name: string, onHand: number) =>
    phrase(`The buyer holds only ${onHand} of ${name}`, `ख़रीदार के पास ${name} के केवल ${onHand} नग हैं`),
});
