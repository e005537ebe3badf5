#!/usr/bin/env node
import { accept } from '@dms/domain/core';
import { program } from 'commander';
import { version } from '../../../package.json';
import type { ImportOptions } from './cli/import';
import { explainToOperator } from './platform/operator-error';
import { postgresUrl, readSettings } from './platform/settings';

const settings = () => readSettings(process.env);

// Each command loads its own code, which keeps the first process of a server small and quick to start.
program.name('b2b-dms').version(version);
program
  .command('serve')
  .description('serve the API and the web app')
  .action(async () => (await import('./cli/serve')).serve(settings()));
program
  .command('demo')
  .description('serve a made-up network with 90 days of trade, from a data folder of its own')
  .action(async () => (await import('./cli/demo')).demo(process.env));
program
  .command('verify')
  .description('check that stock and money add up')
  .action(async () => (await import('./cli/verify')).verifyBooks(settings()));
program
  .command('import')
  .description('load a CSV or XLSX sheet, all of it or none')
  .argument('<kind>', 'products, prices, partners, stock, balances or order')
  .argument('<file>')
  .option('--column <field=header...>', 'take a field from this column or, with "field=", from none')
  .option('--value <field=value...>', 'one value for all rows, where the file has no such column')
  .option('--paise', 'the amounts are in paise')
  .option('--make-skus', 'match products by name, and number the new ones')
  .option('--preview', 'check the file and change nothing')
  .option('--passwords <file>', 'write issued passwords to this new file instead of printing them')
  .action(async (kind: string, file: string, options: ImportOptions) =>
    (await import('./cli/import')).importFile(settings(), kind, file, options),
  );
program
  .command('backup')
  .description('write the database and the uploaded files to one file, while the server runs')
  .argument('<file>')
  .action(async (file: string) => console.log(await (await import('./transfer')).backUp(settings(), file)));
program
  .command('restore')
  .description('read a backup into an empty data folder or database')
  .argument('<file>')
  .action(async (file: string) => console.log(await (await import('./transfer')).restore(settings(), file)));
program
  .command('move-to-postgres')
  .description('copy the company from SQLite into an empty PostgreSQL database')
  .argument('<url>', 'postgres://user:password@host/database')
  .action(async (url: string) =>
    console.log(await (await import('./transfer')).moveToPostgres(settings(), accept(postgresUrl, url))),
  );
program
  .command('reset-password')
  .description('issue a new password to a user who is locked out')
  .argument('[login]', 'user ID or e-mail', 'admin')
  .action(async (login: string) => (await import('./cli/reset-password')).printNewPassword(settings(), login));

try {
  await program.parseAsync();
} catch (error) {
  const explanation = explainToOperator(error);
  if (explanation) program.error(explanation);
  throw error;
}
