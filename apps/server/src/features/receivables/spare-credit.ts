import { spread } from '@dms/domain/receivables';
import type { Command } from '../../platform/commands';
import { anyOf } from '../../platform/database';
import { allocate, totalOf } from './bills';

/**
 * A credit note that found its bill settled went on account. When the bill is owed again, up to `reopened` of that
 * credit comes back to it. Nothing is written until `take` is given the statement line that does it.
 */
export async function spareCreditFor(tx: Command, bills: { id: string; reopened: number }[]) {
  const ids = bills.map(({ id }) => id);
  const notes = await tx.db
    .selectFrom('creditNotes')
    .select(['id', 'invoiceId', 'unapplied'])
    .where(anyOf('invoiceId', ids))
    .orderBy('id')
    .execute();
  const credits = bills.flatMap(({ id, reopened }) =>
    spread(
      reopened,
      notes.filter(({ invoiceId }) => invoiceId === id),
      ({ unapplied }) => unapplied,
    ).map((credit) => ({ ...credit, invoiceId: id })),
  );
  return {
    total: totalOf(credits),
    on: (id: string) => totalOf(credits.filter(({ invoiceId }) => invoiceId === id)),
    take(entryId: string) {
      allocate(
        tx,
        entryId,
        credits.map(({ invoiceId, place, part }) => ({
          invoiceId,
          source: 'creditNote',
          sourceId: place.id,
          amount: part,
        })),
      );
      return tx.db.updateRows(
        'creditNotes',
        ['id'],
        credits.map(({ place: { id, unapplied }, part }) => ({ id, unapplied: unapplied - part })),
      );
    },
  };
}
