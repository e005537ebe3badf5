import type { PartnerType } from '@dms/domain/core';
import { amountOf, piecesOf, type Value } from '@dms/domain/pricing';
import { spans } from '@dms/domain/reports';
import type { Command, Services } from '../../platform/commands';
import type { Db, Row } from '../../platform/database';
import { newId } from '../../platform/ids';
import type { Parties } from '../access';
import { creditNoteIssued, invoiceIssued } from '../receivables';
import { cuts } from './cuts';

type Line = Value & { productId: string; pieces: number };

function record(tx: Command, { buyer, sellerOrgId, buyerOrgId }: Parties, date: string, lines: Line[], sign: 1 | -1) {
  tx.append(
    'recentSales',
    lines.map((line) => ({
      id: newId(),
      date,
      tier: buyer.type as PartnerType,
      sellerOrgId,
      buyerOrgId,
      productId: line.productId,
      pieces: sign * line.pieces,
      taxable: sign * line.taxable,
      amount: sign * amountOf(line),
    })),
  );
}

export const recordSales = [
  invoiceIssued.on(async (tx, { invoice, lines, parties }) => {
    const sold = lines.map((line) => ({ ...line, pieces: piecesOf(line) }));
    record(tx, parties, invoice.date, sold, 1);
  }),
  creditNoteIssued.on(async (tx, { creditNote, lines, parties }) => record(tx, parties, creditNote.date, lines, -1)),
];

function totalsOf(sales: Row<'recentSales'>[]): Row<'salesTotals'>[] {
  const totals = new Map<string, Row<'salesTotals'>>();
  for (const [cut, shape] of Object.entries(cuts)) {
    for (const span of shape.spans) {
      for (const sale of sales) {
        const scope = shape.scope ? sale[shape.scope] : '';
        const member = shape.member ? sale[shape.member] : '';
        const period = sale.date.slice(0, spans[span]);
        const key = [cut, scope, period, sale.tier, member].join();
        const total = totals.get(key) ?? {
          cut,
          scope,
          period,
          tier: sale.tier,
          member,
          pieces: 0,
          taxable: 0,
          amount: 0,
        };
        total.pieces += sale.pieces;
        total.taxable += sale.taxable;
        total.amount += sale.amount;
        totals.set(key, total);
      }
    }
  }
  return [...totals.values()];
}

// Few enough that trade never waits long for the writer.
const LINES_AT_A_TIME = 500;

async function rollUpSome(db: Db): Promise<number> {
  const sales = await db
    .deleteFrom('recentSales')
    .where('id', 'in', db.selectFrom('recentSales').select('id').orderBy('id').limit(LINES_AT_A_TIME))
    .returningAll()
    .execute();
  await db.upsertRows('salesTotals', totalsOf(sales), {
    key: ['cut', 'scope', 'period', 'tier', 'member'],
    add: ['pieces', 'taxable', 'amount'],
  });
  return sales.length;
}

/** Moves recent sales into the totals. Reads add the two, so no figure changes and none waits for this. */
export async function rollUpSales({ database }: Services): Promise<void> {
  while ((await database.write(rollUpSome)) === LINES_AT_A_TIME);
}
