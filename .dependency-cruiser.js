const forbid = (name, from, to) => ({ name, severity: 'error', from, to });
const layers = (...names) => `^src/(${names.join('|')})/`;

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true }),
    forbid(
      'domain-imports-only-domain',
      { path: layers('domain') },
      { path: '^src/', pathNot: layers('domain') },
    ),
    forbid(
      'store-imports-only-domain',
      { path: layers('store') },
      { path: '^src/', pathNot: layers('store', 'domain') },
    ),
    forbid(
      'core-runs-in-plain-node',
      { path: layers('domain', 'store') },
      { path: 'node_modules/(@?react|@?expo|@op-engineering|@tanstack)' },
    ),
    forbid(
      'platform-stays-thin',
      { path: layers('platform') },
      { path: layers('components', 'features', 'shell') },
    ),
    forbid(
      'ui-knows-no-food',
      { path: layers('ui') },
      { path: layers('domain', 'store', 'components', 'features', 'shell') },
    ),
    forbid(
      'components-stay-below-features',
      { path: layers('components') },
      { path: layers('features', 'shell') },
    ),
    forbid('features-stay-below-the-shell', { path: layers('features') }, { path: layers('shell') }),
    forbid(
      'features-never-meet',
      { path: '^src/features/([^/]+)/' },
      { path: layers('features'), pathNot: '^src/features/$1/' },
    ),
    forbid(
      'sql-stays-in-the-store',
      { path: layers('domain', 'ui', 'components', 'features') },
      { path: 'node_modules/kysely' },
    ),
    forbid('imports-resolve', {}, { couldNotResolve: true, pathNot: 'generated/' }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$' },
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'react-native', 'default'],
    },
  },
};
