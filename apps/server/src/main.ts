#!/usr/bin/env node
import { Refusal } from '@dms/domain/core';
import { program } from 'commander';
import { version } from '../../../package.json';
import { printNewPassword } from './cli/reset-password';
import { serve } from './cli/serve';
import { verifyBooks } from './cli/verify';
import { NewerDatabaseError } from './platform/database';
import { readSettings } from './platform/settings';

const settings = () => readSettings(process.env);

program.name('b2b-dms').version(version);
program
  .command('serve')
  .description('serve the API and the web app')
  .action(() => serve(settings()));
program
  .command('demo')
  .description('serve a made-up network with 90 days of trade, from a data folder of its own')
  .action(async () => (await import('./cli/demo')).demo(process.env));
program
  .command('verify')
  .description('check that stock and money add up')
  .action(() => verifyBooks(settings()));
program
  .command('reset-password')
  .description('issue a new password to a user who is locked out')
  .argument('[login]', 'user ID or e-mail', 'admin')
  .action((login: string) => printNewPassword(settings(), login));

try {
  await program.parseAsync();
} catch (error) {
  const isSystemError = error instanceof Error && 'syscall' in error;
  if (error instanceof Refusal || error instanceof NewerDatabaseError || isSystemError) program.error(error.message);
  throw error;
}
