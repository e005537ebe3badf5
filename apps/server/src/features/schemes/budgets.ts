import { sql } from 'kysely';
import type { Command } from '../../platform/commands';
import { anyOf, type Db } from '../../platform/database';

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

/** Takes each cost from its scheme's budget, if it has one. A negative cost gives it back. */
export async function drawOnBudgets(tx: Command, costs: { schemeId: string | null; cost: number }[]): Promise<void> {
  const bySchemeId = new Map<string, number>();
  for (const { schemeId, cost } of costs)
    if (schemeId && cost) bySchemeId.set(schemeId, (bySchemeId.get(schemeId) ?? 0) + cost);
  for (const [id, cost] of [...bySchemeId].sort(([a], [b]) => (a < b ? -1 : 1))) {
    await tx.db
      .updateTable('schemes')
      .set((eb) => ({ budgetUsed: eb('budgetUsed', '+', cost) }))
      .where('id', '=', id)
      .where('budget', 'is not', null)
      .execute();
  }
}
