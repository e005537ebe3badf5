import { LEFT, WIDTH, type Sheet } from './sheet';
import type { Align, Style, Typesetter, Words } from './typesetter';

export interface Column<Item> {
  title: string;
  cell(item: Item, index: number): Words | Words[];
  total?: string;
  /** Right unless set. */
  align?: Align;
  /** Takes the width that the others leave, and wraps. A table has one. */
  fills?: true;
  /** Makes it a column to write in by hand. Any other column without content is left out. */
  blankWidth?: number;
}

const PAD = { x: 4, y: 2 };
const SIZES = [8, 7, 6, 5];
const LEAST_FILLING_WIDTH = 120;
const WIDEST_COLUMN = 130;

/** Columns as wide as their content, in the largest type that leaves the filling column its room. */
function fit<Item>(type: Typesetter, columns: (Column<Item> & { cells: (Words | Words[])[] })[], step = 0) {
  const size = SIZES[step];
  const widths = columns.map(({ title, total, cells, fills, blankWidth = 0 }) => {
    if (fills) return 0;
    const heading = type.widthOf([title, total], { size, bold: true });
    const content = cells.reduce((most, cell) => Math.max(most, type.widthOf(cell, { size })), blankWidth);
    return Math.min(WIDEST_COLUMN, Math.max(heading, content)) + 2 * PAD.x + 3;
  });
  const left = widths.reduce((rest, width) => rest - width, WIDTH);
  if (left < LEAST_FILLING_WIDTH && step < SIZES.length - 1) return fit(type, columns, step + 1);
  return { size, widths: widths.map((width) => width || left) };
}

/** No row is split between pages, each page repeats the headings, and the total never stands alone. */
export function drawTable<Item>(
  sheet: Sheet,
  items: readonly Item[],
  offered: (Column<NoInfer<Item>> | false)[],
): void {
  const columns = offered
    .flatMap((column) => (column ? { ...column, cells: items.map(column.cell) } : []))
    .filter(({ cells, fills, blankWidth }) => fills || blankWidth || cells.flat().some(Boolean));
  const { size, widths } = fit(sheet.type, columns);

  function setRow(cellOf: (column: (typeof columns)[number]) => Words | Words[], style: Style = {}) {
    let x = LEFT;
    const blocks = columns.map((column, index) => {
      const width = widths[index] ?? 0;
      const align = column.align ?? (column.fills ? 'left' : 'right');
      x += width;
      return { x: x - width + PAD.x, ...sheet.type.set(cellOf(column), width - 2 * PAD.x, { size, align, ...style }) };
    });
    const height = Math.max(...blocks.map((block) => block.height)) + 2 * PAD.y;
    const draw = () => {
      for (const block of blocks) block.draw(block.x, sheet.y + PAD.y);
      sheet.skip(height);
    };
    return { height, draw };
  }

  const heading = setRow(({ title }) => title, { bold: true, ink: 'brand' });
  const total = columns.some((column) => column.total) ? setRow((column) => column.total, { bold: true }) : undefined;
  items.forEach((_, index) => {
    const row = setRow(({ cells }) => cells[index]);
    const isFirst = index === 0;
    const kept = (isFirst ? heading.height : 0) + (index === items.length - 1 ? (total?.height ?? 0) : 0);
    if (sheet.makeRoom(row.height + kept) || isFirst) {
      sheet.shade(heading.height);
      heading.draw();
    }
    row.draw();
    sheet.rule();
  });
  if (total) {
    sheet.rule('text', 0.6);
    total.draw();
  }
}
