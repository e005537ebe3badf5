import { sumBy } from '@dms/domain/core';
import {
  cellsOf,
  importRefusals,
  PROBLEMS_SHOWN,
  type AppliedImport,
  type ImportChoices,
  type ImportKind,
  type ImportPreview,
} from '@dms/domain/imports';
import type { Command, Reader } from '../../platform/commands';
import type { Sheet } from './files';
import { planBalances } from './kinds/balances';
import { planOrder } from './kinds/order';
import { planPartners } from './kinds/partners';
import { planPrices } from './kinds/prices';
import { planProducts } from './kinds/products';
import { planStock } from './kinds/stock';
import type { ReportProgress } from './progress';
import { Review, type Plan, type Planner } from './review';

const planners: { [Kind in ImportKind]: Planner<Kind> } = {
  products: planProducts,
  prices: planPrices,
  partners: planPartners,
  stock: planStock,
  balances: planBalances,
  order: planOrder,
};

export interface Checked {
  review: Pick<
    Review<ImportKind>,
    'layout' | 'counts' | 'problems' | 'refusedRows' | 'missing' | 'samples' | 'notes' | 'headerOf'
  >;
  plan: Plan;
}

/** Works out all that a file would do, and holds no lock while it does. */
export async function checkSheet<Kind extends ImportKind>(
  reader: Reader,
  kind: Kind,
  sheet: Sheet,
  choices: ImportChoices,
  report: ReportProgress,
): Promise<Checked> {
  const review = new Review(kind, sheet, choices, reader.language, report);
  const plan = await planners[kind](reader, review);
  review.problems.sort((a, b) => a.row - b.row);
  return { review, plan };
}

const EXAMPLE_ROWS = 20;

export function previewOf({ review, plan }: Checked, { language }: Reader): ImportPreview {
  const { headerRow, headers, columns, records } = review.layout;
  const top = records.slice(0, EXAMPLE_ROWS).map(cellsOf);
  return {
    headerRow,
    headers: headers.map((_, column) => ({
      name: review.headerOf(column).slice(0, 60),
      example: top.find((cells) => cells[column])?.[column]?.slice(0, 60) ?? '',
    })),
    columns,
    missing: [...review.missing],
    ...review.counts,
    refused: review.refusedRows.size,
    problems: review.problems.slice(0, PROBLEMS_SHOWN),
    samples: review.samples.sort((a, b) => a.row - b.row),
    notes: Array.from(review.notes, (note) => note[language]),
    lines: plan.lines ?? [],
  };
}

/** Does a clean file's slow work, and gives the one step that applies it. */
export async function prepareToApply({ review, plan }: Checked, report: ReportProgress) {
  const { counts, refusedRows } = review;
  if (refusedRows.size > 0) throw importRefusals.rowsRefused(refusedRows.size);
  const { apply, prepare } = plan;
  if (!apply) throw importRefusals.orderGoesToCart();
  await prepare?.(report);
  const total = sumBy(Object.values(counts), (count) => count);
  await report('saving', total, total);
  return async (tx: Command): Promise<AppliedImport> => ({
    ...counts,
    ...(counts.created + counts.changed > 0 && (await apply(tx))),
  });
}
