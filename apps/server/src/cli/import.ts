import { open, rm, stat, readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { accept, found, nameOf, phrase, refuse } from '@dms/domain/core';
import {
  fieldsOf,
  importChoices,
  importKinds,
  importLimits,
  importRefusals,
  importRoutes,
  type ImportKind,
} from '@dms/domain/imports';
import { findCompany, foundCompany } from '../features/accounts';
import { checkSheet, headersOf, prepareToApply, readSheet, type Checked } from '../features/imports';
import { audit, readerFor, system, transact, type Services } from '../platform/commands';
import type { Settings } from '../platform/settings';
import { openServices } from '../services';

export interface ImportOptions {
  column?: string[];
  value?: string[];
  paise?: true;
  makeSkus?: true;
  preview?: true;
  passwords?: string;
}

const refuseOption = (sentence: string) => refuse.invalid(phrase(sentence, sentence));

/** Reads `field=text` pairs. */
function pairsOf(kind: ImportKind, given: string[] = []): [string, string][] {
  const names = Object.keys(fieldsOf(kind));
  return given.map((pair) => {
    const [, name = '', text = ''] = /^(\w+)=(.*)$/.exec(pair) ?? [];
    if (!names.includes(name)) throw refuseOption(`"${pair}" must start with one of ${names.join(', ')}, and then "="`);
    return [name, text];
  });
}

function columnOf(headers: string[], header: string): number | null {
  const column = headers.findIndex((cell) => cell.toLowerCase() === header.toLowerCase());
  if (header && column < 0) throw refuseOption(`The file has no column "${header}". It has: ${headers.join(', ')}`);
  return header ? column : null;
}

function describe({ review }: Checked): void {
  for (const [name, column] of Object.entries(review.layout.columns))
    console.log(`${name} <- ${review.headerOf(column)}`);
  for (const note of review.notes) console.log(note.en);
  for (const name of review.missing) {
    const other = name === 'sku' ? '--make-skus' : `--value ${name}=VALUE`;
    console.error(`No column was found for ${name}. Give --column ${name}=HEADER, or ${other}`);
  }
  for (const { row, column, reason } of review.problems) console.error(`Row ${row}, ${column}: ${reason}`);
}

async function importInto(services: Services, kind: ImportKind, path: string, options: ImportOptions): Promise<void> {
  if ((await stat(path)).size > importLimits.fileBytes) throw importRefusals.sheetTooLarge();
  const sheet = await readSheet(kind, await readFile(path));
  const choices = accept(importChoices, {
    columns: Object.fromEntries(
      pairsOf(kind, options.column).map(([name, header]) => [name, columnOf(headersOf(kind, sheet), header)]),
    ),
    values: Object.fromEntries(pairsOf(kind, options.value)),
    inPaise: options.paise,
    makeSkus: options.makeSkus,
  });
  const caller = { ...system, orgId: found(await findCompany(services.database.reader)).id };
  const quietly = () => Promise.resolve();
  const checked = await checkSheet(readerFor(services, caller), kind, sheet, choices, quietly);
  const { counts, refusedRows } = checked.review;
  const { lines } = checked.plan;
  if (lines && refusedRows.size === 0)
    return console.log(JSON.stringify({ lines: lines.map(({ productId, qty }) => ({ productId, qty })) }));
  describe(checked);
  if (refusedRows.size > 0) throw importRefusals.rowsRefused(refusedRows.size);
  const summary = `${counts.created} created, ${counts.changed} changed, ${counts.unchanged} left alone`;
  if (options.preview) return console.log(`Preview only: ${summary}`);

  const applyIn = await prepareToApply(checked, quietly);
  // Opened first, so that passwords are never issued with nowhere to go.
  const passwords = options.passwords ? await open(options.passwords, 'wx', 0o600) : undefined;
  let passwordSheet: string | undefined;
  try {
    ({ passwordSheet } = await transact(services, caller, (tx) => {
      tx.concerns({ id: kind, label: basename(path) });
      audit(tx, nameOf(importRoutes.apply), choices);
      return applyIn(tx);
    }));
    console.log(`Imported: ${summary}`);
    if (passwordSheet)
      await (passwords?.writeFile(passwordSheet) ?? console.log(`The passwords, shown only now:\n${passwordSheet}`));
  } finally {
    await passwords?.close();
    if (options.passwords && !passwordSheet) await rm(options.passwords);
  }
}

export async function importFile(
  settings: Settings,
  kind: string,
  path: string,
  options: ImportOptions,
): Promise<void> {
  const known = importKinds.find((name) => name === kind);
  if (!known) throw refuseOption(`The kind must be one of ${importKinds.join(', ')}`);
  const services = await openServices(settings);
  try {
    const { madeUpPassword } = await foundCompany(services, settings.firstRun);
    if (madeUpPassword) console.error(`The password of admin, to be changed at first use: ${madeUpPassword}`);
    await importInto(services, known, path, options);
  } finally {
    await services.database.close();
  }
}
