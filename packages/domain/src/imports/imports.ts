import * as z from 'zod';
import { field, fileOutput, noInput, phrase, route, sheetFormats, who } from '../core';
import { importKinds } from './kinds';

const MB = 1024 * 1024;
export const importLimits = { fileBytes: 20 * MB, unpackedBytes: 100 * MB, columns: 200 };

const fieldName = field.text(30);

/** How the user corrects our reading of a file. */
export const importChoices = z.object({
  /** The column of a field, counted from 0; null leaves the field out. */
  columns: z.record(fieldName, z.int().min(0).max(importLimits.columns).nullable()).default({}),
  /** One value for every row, where a field has no column. */
  values: z.record(fieldName, field.anyText(254)).default({}),
  inPaise: z.boolean().default(false),
  /** For products without codes: matches them by name, and numbers the new ones. */
  makeSkus: z.boolean().default(false),
});
export type ImportChoices = z.infer<typeof importChoices>;

export const outcomes = ['created', 'changed', 'unchanged'] as const;
export type Outcome = (typeof outcomes)[number];

const counts = { created: z.int(), changed: z.int(), unchanged: z.int() };

const problem = z.object({ row: z.int(), column: z.string(), reason: z.string() });
export type ImportProblem = z.infer<typeof problem>;

/** The preview shows this many, and the sheet of problems all of them. */
export const PROBLEMS_SHOWN = 500;

const preview = z.object({
  headerRow: z.int(),
  headers: z.array(z.object({ name: z.string(), example: z.string() })),
  columns: z.record(z.string(), z.int()),
  /** Fields that rows need, and that have neither a column nor a value. */
  missing: z.array(z.string()),
  ...counts,
  refused: z.int(),
  problems: z.array(problem),
  /** The first rows of each outcome, as they were read. */
  samples: z.array(
    z.object({
      row: z.int(),
      outcome: z.enum(outcomes),
      values: z.record(z.string(), z.union([z.string(), z.number(), z.boolean()])),
    }),
  ),
  notes: z.array(z.string()),
  /** Of an order. */
  lines: z.array(z.object({ productId: z.string(), name: z.string(), caseSize: z.int(), qty: z.int() })),
});
export type ImportPreview = z.infer<typeof preview>;

const applied = z.object({
  ...counts,
  /** The issued passwords as CSV. Only the first answer holds it. */
  passwordSheet: z.string().optional(),
});
export type AppliedImport = z.infer<typeof applied>;

export const importStages = ['checking', 'passwords', 'saving'] as const;
export type ImportStage = (typeof importStages)[number];

export const firstRunSteps = ['company', 'products', 'partners', 'logins', 'stock', 'order'] as const;
export type FirstRunStep = (typeof firstRunSteps)[number];

const kind = z.enum(importKinds);

export const importRoutes = {
  template: route({
    method: 'GET',
    path: '/imports/template',
    summary: 'An empty sheet with the headers of one kind of import',
    roles: who.everyone,
    input: z.object({ kind, format: z.enum(sheetFormats).default('xlsx') }),
    output: fileOutput,
  }),
  upload: route({
    method: 'POST',
    path: '/imports',
    summary: 'Read a CSV or XLSX file, to preview and apply within a day. It changes nothing',
    roles: who.everyone,
    input: z.object({ kind, fileName: field.text(255).default('sheet') }),
    upload: { maxBytes: importLimits.fileBytes },
    output: z.object({ id: z.string() }),
  }),
  preview: route({
    method: 'POST',
    path: '/imports/:id/preview',
    summary: 'How a file is read, and what applying it would do',
    roles: who.everyone,
    input: importChoices,
    output: preview,
  }),
  problems: route({
    method: 'GET',
    path: '/imports/:id/problems',
    summary: 'Every refused row of the latest preview, as a sheet',
    roles: who.everyone,
    input: noInput,
    output: fileOutput,
  }),
  progress: route({
    method: 'GET',
    path: '/imports/:id/progress',
    summary: 'How far a preview or an import has come',
    roles: who.everyone,
    input: noInput,
    output: z.object({ stage: z.enum(importStages), done: z.int(), total: z.int() }),
  }),
  apply: route({
    method: 'POST',
    path: '/imports/:id/apply',
    summary: 'Apply all of a file or, if any row is refused, none of it',
    deed: phrase('Imported a file', 'फ़ाइल इम्पोर्ट की'),
    roles: who.sellers,
    ownerOnly: true,
    input: importChoices,
    output: applied,
    secrets: ['passwordSheet'],
  }),
  firstRun: route({
    method: 'GET',
    path: '/first-run',
    summary: 'The steps that the company has taken towards its first order',
    roles: who.admin,
    input: noInput,
    output: z.object({ done: z.array(z.enum(firstRunSteps)) }),
    topics: ['products', 'partners', 'stock', 'orders'],
  }),
};
