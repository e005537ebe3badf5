import { schemeCostOf } from '@dms/domain/pricing';
import { sql } from 'kysely';
import { never, sumsAgree, type Command } from '../../platform/commands';
import { anyOf, prepared, type Db } from '../../platform/database';

/** What is left of each budget among these schemes. */
export async function budgetsLeft(db: Db, schemeIds: string[]): Promise<Map<string, number>> {
  if (schemeIds.length === 0) return new Map();
  const rows = await db
    .selectFrom('schemes')
    .select(['id', sql<number>`budget - "budgetUsed"`.as('left')])
    .where(anyOf('id', schemeIds))
    .where('budget', 'is not', null)
    .execute();
  return new Map(rows.map(({ id, left }) => [id, left]));
}

/** Take these locks after the organisations'. */
export async function lockBudgets(tx: Command, schemeIds: string[]): Promise<Map<string, number>> {
  if (schemeIds.length > 0) await tx.db.lock('schemes', schemeIds);
  return budgetsLeft(tx.db, schemeIds);
}

/** What a priced line takes of its scheme's budget. `budgets` holds the schemes that have one. */
export const budgetTakenBy = (
  line: { schemeId: string | null; discount: number; freeQty: number; freePieceCost: number },
  budgets: ReadonlyMap<string, number>,
): number => (line.schemeId && budgets.has(line.schemeId) ? schemeCostOf(line, line.freePieceCost) : 0);

const addToUsed = prepared((db, { id, amount }: { id: string; amount: number }) =>
  db
    .updateTable('schemes')
    .set((eb) => ({ budgetUsed: eb('budgetUsed', '+', amount) }))
    .where('id', '=', id),
);

/** Takes each amount from its scheme's budget. A negative one gives it back. */
export async function drawOnBudgets(
  tx: Command,
  lines: { schemeId: string | null; budgetHeld: number }[],
): Promise<void> {
  const amounts = new Map<string, number>();
  for (const { schemeId, budgetHeld } of lines)
    if (schemeId && budgetHeld) amounts.set(schemeId, (amounts.get(schemeId) ?? 0) + budgetHeld);
  // In id order, as locks are taken.
  for (const [id, amount] of [...amounts].sort(([a], [b]) => (a < b ? -1 : 1))) await addToUsed(tx.db, { id, amount });
}

export const budgetChecks = [
  sumsAgree(
    "A scheme's used budget equals what its orders hold of it",
    'id',
    'select id, "budgetUsed" as amount from schemes',
    'select "schemeId" as id, "budgetHeld" as amount from "orderLines" where "budgetHeld" != 0',
  ),
  never('No budget is overspent', 'select id from schemes where "budgetUsed" > budget'),
  never(
    "An open order holds its scheme's whole cost, and an ended one only that of what was sent",
    `select l."orderId", l."productId" from "orderLines" l join orders o on o.id = l."orderId"
     where l."budgetHeld" != 0 and l."budgetHeld" != case
       when o.status in ('Placed', 'Approved', 'PartlyDispatched') then l.discount + l."freeQty" * l."freePieceCost"
       else (select coalesce(sum(b."schemeCost"), 0) from "deliveryNotes" n
             join "invoiceLines" b on b."invoiceId" = n."invoiceId" and b."productId" = l."productId"
             where n."orderId" = o.id) end`,
  ),
];
