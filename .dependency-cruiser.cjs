const features = '^apps/(server|mobile)/src/features/';
const rule = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    rule('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only', 'dynamic-import'] } }),
    rule('domain-stands-alone', { path: '^packages/' }, { path: '^apps/' }),
    rule('platform-knows-no-feature', { path: '^apps/[^/]+/src/(platform|schema|ui)/' }, { path: features }),
    rule('app-platform-knows-no-ui', { path: '^apps/mobile/src/platform/' }, { path: '^apps/mobile/src/ui/' }),
    rule(
      'features-meet-at-their-index',
      { path: `${features}([^/]+)/` },
      { path: features, pathNot: ['^apps/$1/src/features/$2/', '/features/[^/]+/index\\.ts$'] },
    ),
  ],
  options: {
    includeOnly: '^(apps|packages)/[^/]+/src/',
    exclude: '\\.test\\.tsx?$',
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], extensions: ['.ts', '.tsx'] },
  },
};
