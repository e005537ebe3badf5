import { orgRoutes } from '@dms/domain/accounts';
import { field } from '@dms/domain/core';
import { expect, it } from '@jest/globals';
import * as z from 'zod';
import { settleBlanks } from './settleBlanks';

it('gives each blank the meaning that its schema has for it', () => {
  const schema = z.object({
    cleared: field.name.nullish(),
    skipped: field.name.optional(),
    note: field.anyText(9),
    days: z.int().default(30),
  });
  expect(schema.parse(settleBlanks(schema, { cleared: ' ', skipped: '', days: null }))).toEqual({
    cleared: null,
    note: '',
    days: 30,
  });
});

it('drops an optional address only when all of it is blank', () => {
  const { input } = orgRoutes.setUpCompany;
  const problems = (city: string) =>
    input
      .safeParse(settleBlanks(input, { name: 'Konkan Agro', stateCode: '30', address: { line: '', city } }))
      .error?.issues.map(({ path }) => path.join('.'));
  expect(problems('')).toBeUndefined();
  expect(problems('Panaji')).toEqual(['address.line', 'address.pin']);
});

it('keeps the parameters of the path, zero and false', () => {
  const schema = z.object({ limit: field.paise.optional(), active: z.boolean().optional() });
  expect(settleBlanks(schema, { id: 'a', limit: 0, active: false })).toEqual({ id: 'a', limit: 0, active: false });
});
