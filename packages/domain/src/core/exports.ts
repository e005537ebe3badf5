import * as z from 'zod';
import { who } from './roles';
import { fileOutput, route } from './route';

export const sheetFormats = ['xlsx', 'csv'] as const;
export type SheetFormat = (typeof sheetFormats)[number];

export const listExportRoute = route({
  method: 'GET',
  path: '/exports/lists/:name',
  summary: "A whole list as a sheet. It takes the list's own filters",
  roles: who.everyone,
  input: z.looseObject({ format: z.enum(sheetFormats).default('xlsx') }),
  output: fileOutput,
});
