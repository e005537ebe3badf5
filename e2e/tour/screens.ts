import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import type { Me } from '@dms/domain/accounts';
import { build, type Plugin } from 'esbuild';

export interface Screen {
  name: string;
  path: string;
}

const entry = fileURLToPath(new URL('../../apps/mobile/src/app/screenMap.ts', import.meta.url));
const declarations = /^(\.\/features|\.\.\/features\/\w+|\.\.\/platform\/navigation\/manifest)$/;

/** Components need React Native, which Node cannot load, and the declarations only point at them. */
const withoutComponents: Plugin = {
  name: 'without-components',
  setup(bundler) {
    bundler.onResolve({ filter: /^\./ }, ({ path, importer }) =>
      importer.includes('/apps/mobile/src/') && !declarations.test(path) ? { path, namespace: 'left-out' } : null,
    );
    bundler.onLoad({ filter: /./, namespace: 'left-out' }, () => ({
      contents: 'exports.defineFeature = exports.deferred = (given) => given',
    }));
  },
};

async function loadScreenMap() {
  const { outputFiles } = await build({
    entryPoints: [entry],
    bundle: true,
    write: false,
    platform: 'node',
    plugins: [withoutComponents],
    logLevel: 'error',
  });
  const module = { exports: {} as { screenMapOf(me: Me): { screens: Screen[] } } };
  new Function('module', 'require', outputFiles[0]?.text ?? '')(module, createRequire(entry));
  return module.exports;
}

let screenMap: ReturnType<typeof loadScreenMap> | undefined;

/** The screens that the app itself declares for this user. */
export const screensOf = async (me: Me) => (await (screenMap ??= loadScreenMap())).screenMapOf(me).screens;
