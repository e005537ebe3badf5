import { businessDate, periodOf, sumBy, type PartnerType } from '@dms/domain/core';
import { rewardFor } from '@dms/domain/incentives';
import type { Command } from '../../platform/commands';
import { anyOf, prepared, type Db, type Row } from '../../platform/database';
import type { Parties } from '../access';
import { goodsReceived } from '../deliveries';
import { creditNoteIssued, invoiceIssued } from '../receivables';
import { addEarnings } from './earnings';

interface Line {
  productId: string;
  taxable: number;
}

const rulesIn = prepared((db, { period }: { period: string }) =>
  db
    .selectFrom('incentiveRules')
    .selectAll()
    .where('firstPeriod', '<=', period)
    .where((eb) => eb.or([eb('lastPeriod', 'is', null), eb('lastPeriod', '>=', period)]))
    .orderBy('id'),
);

export const rulesFor = async (db: Db, tier: string, period: string): Promise<Row<'incentiveRules'>[]> =>
  (await rulesIn(db, { period })).filter(({ orgTypes }) => orgTypes.includes(tier as PartnerType));

const namedProducts = prepared((db, { ruleIds, productIds }: { ruleIds: string[]; productIds: string[] }) =>
  db.selectFrom('incentiveProducts').selectAll().where(anyOf('ruleId', ruleIds)).where(anyOf('productId', productIds)),
);

export const progressOf = prepared((db, { orgId, period }: { orgId: string; period: string }) =>
  db.selectFrom('incentiveProgress').selectAll().where('period', '=', period).where('orgId', '=', orgId),
);

const linesOfInvoice = prepared((db, { id }: { id: string }) =>
  db.selectFrom('invoiceLines').select(['productId', 'taxable']).where('invoiceId', '=', id),
);

const receiptOf = prepared((db, { id }: { id: string }) =>
  db.selectFrom('deliveryNotes').select('receivedAt').where('id', '=', id),
);

/** Counts goods toward the month in which they were received, and works that month out again. The buyer is locked. */
async function count(tx: Command, { buyer }: Parties, receivedAt: string, readLines: () => Promise<Line[]>) {
  const month = { orgId: buyer.id, period: periodOf(businessDate(receivedAt)) };
  const rules = await rulesFor(tx.db, buyer.type, month.period);
  if (rules.length === 0) return;

  const lines = await readLines();
  const ruleIds = rules.filter(({ allProducts }) => !allProducts).map(({ id }) => id);
  const productIds = lines.map(({ productId }) => productId);
  const named = ruleIds.length > 0 ? await namedProducts(tx.db, { ruleIds, productIds }) : [];
  const isNamed = new Set(named.map(({ ruleId, productId }) => ruleId + productId));
  const before = await progressOf(tx.db, month);

  let gained = 0;
  const after = rules.flatMap(({ id: ruleId, allProducts, slabs }) => {
    const added = sumBy(lines, (line) => (allProducts || isNamed.has(ruleId + line.productId) ? line.taxable : 0));
    if (added === 0) return [];
    const was = before.find((progress) => progress.ruleId === ruleId);
    const purchases = (was?.purchases ?? 0) + added;
    const reward = rewardFor(slabs, purchases);
    gained += reward - (was?.reward ?? 0);
    return [{ ...month, ruleId, purchases, reward }];
  });
  if (after.length === 0) return;
  await tx.db.upsertRows('incentiveProgress', after, {
    key: ['period', 'orgId', 'ruleId'],
    set: ['purchases', 'reward'],
  });
  await addEarnings(tx, month, gained);
}

async function correct(tx: Command, parties: Parties, deliveryNoteId: string | null | undefined, lines: Line[]) {
  const [note] = deliveryNoteId ? await receiptOf(tx.db, { id: deliveryNoteId }) : [];
  if (note?.receivedAt) await count(tx, parties, note.receivedAt, async () => lines);
}

export const trackProgress = [
  goodsReceived.on((tx, { note, parties }) =>
    count(tx, parties, tx.now, () => linesOfInvoice(tx.db, { id: note.invoiceId })),
  ),
  creditNoteIssued.on((tx, { invoice, lines, parties }) => {
    const credited = lines.map(({ productId, taxable }) => ({ productId, taxable: -taxable }));
    return correct(tx, parties, invoice?.deliveryNoteId, credited);
  }),
  // A debit note says that goods credited as short did arrive.
  invoiceIssued.on(async (tx, { invoice, lines, parties }) => {
    if (invoice.kind === 'debitNote') await correct(tx, parties, invoice.deliveryNoteId, lines);
  }),
];
