import { readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { expect, it, jest } from '@jest/globals';
import * as strings from './strings';

const source = resolve(__dirname, '../..');
const placeholdersOf = (text: string) => [...new Set(text.match(/{{\w+}}/g))].sort();

it('has every string in both languages, with the same placeholders', () => {
  const tables: [name: string, table: Record<string, strings.Wording>][] = [];
  jest.doMock('./strings', () => ({
    ...strings,
    defineStrings(name: string, table: Record<string, strings.Wording>) {
      tables.push([name, table]);
      return strings.defineStrings(name, table);
    },
  }));
  jest.isolateModules(() => {
    for (const file of readdirSync(source, { recursive: true, encoding: 'utf8' })) {
      const path = join(source, file);
      if (/(?<!\.test)\.tsx?$/.test(file) && readFileSync(path, 'utf8').includes('= defineStrings(')) require(path);
    }
  });

  const faulty = tables.flatMap(([name, table]) =>
    Object.entries(table)
      .filter(
        ([, [english, hindi]]) =>
          !english || !hindi || String(placeholdersOf(english)) !== String(placeholdersOf(hindi)),
      )
      .map(([key]) => `${name}.${key}`),
  );
  expect(tables.length).toBeGreaterThan(3);
  expect(faulty).toEqual([]);
});

it('chooses a plural by its count', () => {
  const { now } = strings.defineStrings('test', {
    lines_one: ['{{count}} line', '{{count}} पंक्ति'],
    lines_other: ['{{count}} lines', '{{count}} पंक्तियाँ'],
  });
  expect([now('lines', { count: 1 }), now('lines', { count: 2 })]).toEqual(['1 line', '2 lines']);
});
