import { program } from 'commander';
import { serve } from './cli/serve';
import { verifyBooks } from './cli/verify';
import { readSettings } from './platform/settings';

const settings = () => readSettings(process.env);

program.name('b2b-dms');
program
  .command('serve')
  .description('serve the API and the web app')
  .action(() => serve(settings()));
program
  .command('verify')
  .description('check that stock and money add up')
  .action(() => verifyBooks(settings()));

await program.parseAsync();
