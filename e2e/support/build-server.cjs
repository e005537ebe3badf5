const { execFileSync } = require('node:child_process');
const { resolve } = require('node:path');

/** The global set-up of both screen suites, so that they never run a stale server. */
module.exports = () => {
  execFileSync(process.execPath, ['scripts/setup.mjs'], { cwd: resolve(__dirname, '../..'), stdio: 'inherit' });
};
