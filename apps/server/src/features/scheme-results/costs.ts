import { sumsAgree, type Command } from '../../platform/commands';
import { creditNoteIssued, invoiceIssued } from '../receivables';

type Line = { schemeId: string | null; schemeCost: number };

/** The rows are the buyer's own, under its lock, so sellers never queue on a scheme. */
async function addCosts(tx: Command, buyerOrgId: string, lines: readonly Line[], sign: 1 | -1): Promise<void> {
  const costs = new Map<string, number>();
  for (const { schemeId, schemeCost } of lines)
    if (schemeId && schemeCost) costs.set(schemeId, (costs.get(schemeId) ?? 0) + sign * schemeCost);
  await tx.db.upsertRows(
    'schemeCosts',
    Array.from(costs, ([schemeId, cost]) => ({ schemeId, buyerOrgId, cost })),
    { key: ['schemeId', 'buyerOrgId'], add: ['cost'] },
  );
}

export const recordCosts = [
  invoiceIssued.on((tx, { parties, lines }) => addCosts(tx, parties.buyerOrgId, lines, 1)),
  creditNoteIssued.on((tx, { parties, lines }) => addCosts(tx, parties.buyerOrgId, lines, -1)),
];

export const costsAgree = sumsAgree(
  "A scheme's cost equals what its invoices gave less what their credit notes took back",
  '"schemeId", "buyerOrgId"',
  'select "schemeId", "buyerOrgId", cost as amount from "schemeCosts"',
  `select "schemeId", "buyerOrgId", "schemeCost" as amount from "invoiceLines" join invoices on invoices.id = "invoiceId"
   where "schemeId" is not null
   union all
   select "schemeId", "buyerOrgId", -"schemeCost" from "creditNoteLines" join "creditNotes" on "creditNotes".id = "creditNoteId"
   where "schemeId" is not null`,
);
