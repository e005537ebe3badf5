import { spawnSync } from 'node:child_process';
import { startPostgres } from '../bench/support/postgres';

// Each test makes and drops a whole schema, which takes many locks.
const postgres = await startPostgres(['max_connections=300', 'max_locks_per_transaction=512']);
const { status } = spawnSync('npx', ['vitest', 'run', 'apps/server', ...process.argv.slice(2)], {
  stdio: 'inherit',
  env: { ...process.env, TEST_DATABASE_URL: postgres.url },
});
postgres.stop();
process.exitCode = status ?? 1;
