import { periodOf, sumBy } from '@dms/domain/core';
import { nextPeriod } from '@dms/domain/reports';
import type { Command } from '../../platform/commands';
import { prepared, type Row } from '../../platform/database';
import { newId } from '../../platform/ids';
import type { Parties } from '../access';
import { creditNoteIssued, invoiceIssued, type InvoiceRow } from '../receivables';

const addUnlessFrozen = prepared((db, claim: Pick<Row<'claims'>, 'id' | 'orgId' | 'period' | 'amount'>) =>
  db
    .insertInto('claims')
    .values({ id: claim.id, orgId: claim.orgId, period: claim.period, amount: claim.amount, status: 'Open' })
    .onConflict((conflict) =>
      conflict
        .columns(['orgId', 'period'])
        .doUpdateSet((eb) => ({ amount: eb('claims.amount', '+', eb.ref('excluded.amount')) }))
        .where('claims.status', '=', 'Open'),
    )
    .returning(['id', 'period']),
);

/**
 * Adds to a seller's claim for a month or, once that is frozen, to the open one. A credit may hold only the buyer's
 * lock, so it is the claim's own row that keeps this and an approval apart.
 */
export async function addToClaim(
  tx: Command,
  orgId: string,
  period: string,
  amount: number,
): Promise<{ id: string; period: string }> {
  const [claim] = await addUnlessFrozen(tx.db, { id: newId(), orgId, period, amount });
  if (!claim)
    return addToClaim(tx, orgId, period < periodOf(tx.today) ? periodOf(tx.today) : nextPeriod(period), amount);
  tx.changed('claims', ['admins', `org:${orgId}`]);
  return claim;
}

interface Document {
  kind: 'invoice' | 'credit';
  number: string;
  lines: Pick<Row<'invoiceLines'>, 'productId' | 'schemeId' | 'schemeCost'>[];
}

async function accrue(tx: Command, { seller }: Parties, invoice: InvoiceRow, { kind, number, lines }: Document) {
  const costs = lines.filter(({ schemeCost }) => schemeCost !== 0);
  if (seller.type === 'company' || costs.length === 0) return;
  const entries = costs.map(({ productId, schemeId, schemeCost }) => ({
    id: newId(),
    kind,
    date: tx.today,
    amount: kind === 'credit' ? -schemeCost : schemeCost,
    reference: number,
    invoiceId: invoice.id,
    productId,
    schemeId,
    viaOrgId: invoice.viaOrgId,
  }));
  const amount = sumBy(entries, (entry) => entry.amount);
  const claim = await addToClaim(tx, seller.id, periodOf(invoice.date), amount);
  tx.append(
    'claimEntries',
    entries.map((entry) => ({ claimId: claim.id, ...entry })),
  );
}

export const accrueClaims = [
  // The seller's other invoices are waiting for this one's number to commit.
  invoiceIssued.on(async (tx, { invoice, lines, parties }) =>
    tx.alongside(accrue(tx, parties, invoice, { kind: 'invoice', number: invoice.number, lines })),
  ),
  creditNoteIssued.on(async (tx, { creditNote, invoice, lines, parties }) => {
    if (invoice) await accrue(tx, parties, invoice, { kind: 'credit', number: creditNote.number, lines });
  }),
];
