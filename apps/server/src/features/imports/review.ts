import { describeProblem, type Language, type Phrase } from '@dms/domain/core';
import {
  cellsOf,
  columnLetter,
  fieldsOf,
  importNotes,
  readCode,
  readCount,
  readDate,
  readExpiry,
  readFlag,
  readMoney,
  readPercent,
  readText,
  rowProblems,
  tidy,
  Unreadable,
  type CellType,
  type ImportChoices,
  type ImportKind,
  type ImportPreview,
  type ImportProblem,
  type Outcome,
  type Spelling,
  type ValuesOf,
} from '@dms/domain/imports';
import type { Command, Reader } from '../../platform/commands';
import type { Sheet } from './files';
import { layOut, type Layout } from './layout';
import type { ReportProgress } from './progress';

const readers: Record<CellType, (text: string, spelling: Spelling) => unknown> = {
  text: readText,
  code: readCode,
  money: readMoney,
  percent: readPercent,
  count: readCount,
  date: readDate,
  expiry: readExpiry,
  flag: readFlag,
};

const SAMPLES_OF_EACH_OUTCOME = 10;
const SKIPPED_ROWS_LISTED = 20;

export type FieldOf<Kind extends ImportKind> = keyof ValuesOf<Kind> & string;

export interface Entry<Kind extends ImportKind> {
  number: number;
  values: ValuesOf<Kind>;
}

/** What applying a file takes, worked out before any lock is held. */
export interface Plan {
  /** Slow work that only applying needs. */
  prepare?(report: ReportProgress): Promise<void>;
  /** Refuses if what the plan rests on has changed. */
  apply?(tx: Command): Promise<{ passwordSheet?: string } | void>;
  lines?: ImportPreview['lines'];
}

export type Planner<Kind extends ImportKind> = (reader: Reader, review: Review<Kind>) => Promise<Plan>;

/** One pass over a file. It hands a planner the rows whose cells read well, and keeps count of what becomes of each. */
export class Review<Kind extends ImportKind> {
  readonly layout: Layout;
  readonly spelling: Spelling;
  readonly counts = { created: 0, changed: 0, unchanged: 0 };
  readonly problems: ImportProblem[] = [];
  readonly refusedRows = new Set<number>();
  readonly missing = new Set<string>();
  readonly samples: ImportPreview['samples'] = [];
  readonly notes = new Set<Phrase>();
  private readonly firstRows = new Map<string, Map<string, number>>();

  constructor(
    readonly kind: Kind,
    private readonly sheet: Sheet,
    readonly choices: ImportChoices,
    private readonly language: Language,
    private readonly report: ReportProgress,
  ) {
    this.layout = layOut(kind, sheet.rows, choices);
    this.spelling = { decimalComma: sheet.delimiter === ';', inPaise: choices.inPaise };
    const { passedOver } = this.layout;
    const more = passedOver.length > SKIPPED_ROWS_LISTED ? '…' : '';
    if (sheet.chosenSheet) this.notes.add(importNotes.onlySheet(sheet.chosenSheet));
    if (passedOver.length > 0)
      this.notes.add(importNotes.skipped(passedOver.slice(0, SKIPPED_ROWS_LISTED).join(', ') + more));
  }

  async *entries(): AsyncIterable<Entry<Kind>> {
    const { records } = this.layout;
    const fields = Object.entries(fieldsOf(this.kind)).filter(([name]) => this.has(name as FieldOf<Kind>));
    for (const [index, row] of records.entries()) {
      if (index % 1_000 === 0) await this.report('checking', index, records.length);
      const cells = cellsOf(row);
      const entry: Entry<Kind> = { number: row.number, values: {} };
      if (this.sheet.delimiter && cells.length > this.layout.headers.length) {
        this.addProblem(row.number, columnLetter(cells.length - 1), rowProblems.moreCellsThanHeaders);
        continue;
      }
      for (const [name, { type, schema }] of fields) {
        const column = this.layout.columns[name];
        const text = column === undefined ? tidy(this.choices.values[name] ?? '') : cells[column];
        if (!text || text === '-') continue;
        // A value for all rows is typed in the app, in rupees and with a point.
        const read = readers[type](
          text,
          column === undefined ? { decimalComma: false, inPaise: false } : this.spelling,
        );
        if (read instanceof Unreadable) {
          this.refuse(entry, name as FieldOf<Kind>, read.sentence);
          continue;
        }
        const { data, error } = schema.safeParse(read);
        if (error?.issues[0]) this.refuse(entry, name as FieldOf<Kind>, describeProblem(error.issues[0]));
        else (entry.values as Record<string, unknown>)[name] = data;
      }
      if (!this.refusedRows.has(row.number)) yield entry;
    }
  }

  /** Whether the file, or the user, gives this field at all. */
  has(field: FieldOf<Kind>): boolean {
    return field in this.layout.columns || Boolean(this.choices.values[field]);
  }

  /** Refuses a row that lacks any of these. A field that the whole file lacks is reported once, as missing. */
  need<Field extends FieldOf<Kind>>(
    entry: Entry<Kind>,
    ...fields: Field[]
  ): entry is Entry<Kind> & { values: Required<Pick<ValuesOf<Kind>, Field>> } {
    const lacking = fields.filter((field) => entry.values[field] === undefined);
    for (const field of lacking) {
      if (this.has(field)) this.refuse(entry, field, rowProblems.required);
      else this.missing.add(field);
      this.refusedRows.add(entry.number);
    }
    return lacking.length === 0;
  }

  /** Refuses a row that says what an earlier one has said. */
  isFirstWith(entry: Entry<Kind>, field: FieldOf<Kind>, key: string, space: string = field): boolean {
    const firstRows = this.firstRows.get(space) ?? new Map<string, number>();
    this.firstRows.set(space, firstRows);
    const first = firstRows.get(key) ?? entry.number;
    if (first === entry.number) firstRows.set(key, first);
    else this.refuse(entry, field, rowProblems.repeats(first));
    return first === entry.number;
  }

  refuse({ number }: Entry<Kind>, field: FieldOf<Kind>, sentence: Phrase): undefined {
    const column = this.layout.columns[field];
    const name = column === undefined ? fieldsOf(this.kind)[field]?.label[this.language] : this.headerOf(column);
    this.addProblem(number, name ?? field, sentence);
  }

  settle({ number: row, values }: Entry<Kind>, outcome: Outcome): void {
    if (this.counts[outcome]++ < SAMPLES_OF_EACH_OUTCOME)
      this.samples.push({ row, outcome, values: values as ImportPreview['samples'][number]['values'] });
  }

  headerOf(column: number): string {
    return this.layout.headers[column] || columnLetter(column);
  }

  private addProblem(row: number, column: string, sentence: Phrase): void {
    this.refusedRows.add(row);
    this.problems.push({ row, column, reason: sentence[this.language] });
  }
}
