import { rmSync } from 'node:fs';
import { build } from 'esbuild';
import { serverBundle } from './server-bundle.mjs';

rmSync(`${serverBundle.absWorkingDir}/dist`, { recursive: true, force: true });

await build({
  ...serverBundle,
  entryPoints: ['main', 'server-process', 'worker'].map((name) => `apps/server/src/${name}.ts`),
  outdir: 'dist',
});
