const forbid = (name, from, to) => ({name, severity: 'error', from, to});
const inside = (root, folders) => ({path: `^${root}/(${folders.join('|')})/`});

/** Top layer first. A layer imports only from those after it. */
const layered = (root, layers) =>
  layers
    .slice(1)
    .map((layer, index) =>
      forbid(
        `${layer.join('-and-')}-must-not-import-upwards`,
        inside(root, layer),
        inside(root, layers.slice(0, index + 1).flat()),
      ),
    );

const doors = ['routes', 'pages', 'scheduler'];
const server = (...folders) => inside('server/src', folders);

/** @type {import('dependency-cruiser').IConfiguration} */
module.exports = {
  forbidden: [
    forbid('no-cycles', {}, {circular: true}),
    forbid(
      'shipped-code-imports-no-dev-code',
      {path: '^(index\\.js|(src|core|server)/)'},
      {path: '^(dev|e2e|__tests__|bench|scripts)/'},
    ),
    forbid(
      'core-imports-neither-side',
      {path: '^core/'},
      {path: '^(src|server)/'},
    ),
    forbid('app-imports-no-server', {path: '^src/'}, {path: '^server/'}),
    forbid('server-imports-no-app', {path: '^server/'}, {path: '^src/'}),
    forbid(
      'rules-do-no-io',
      {path: '^(core|server/src/rules)/'},
      {dependencyTypes: ['core']},
    ),

    ...layered('src', [['screens'], ['api'], ['store'], ['utils']]),
    forbid(
      'components-take-props',
      inside('src', ['component']),
      inside('src', ['api', 'screens']),
    ),
    forbid(
      'only-entries-import-the-real-device',
      {pathNot: '^(index\\.js|(src/native|dev/phone|__tests__)/)'},
      inside('src', ['native']),
    ),

    ...layered('server/src', [
      doors,
      ['flows'],
      ['steps'],
      ['money', 'notices'],
      ['db'],
    ]),
    forbid('views-only-read', server('views'), {
      ...server(...doors, 'flows', 'steps', 'money', 'notices'),
      // It only puts a stored notice into words.
      pathNot: '/notices/wording\\.ts$',
    }),
    forbid(
      'only-routes-and-pages-import-views',
      server('scheduler', 'flows', 'steps', 'money', 'notices', 'db'),
      server('views'),
    ),
    forbid('no-flow-imports-a-flow', server('flows'), server('flows')),
    forbid('server-rules-are-pure', server('rules'), {
      ...server(...doors, 'flows', 'views', 'steps', 'money', 'notices', 'db'),
      dependencyTypesNot: ['type-only'],
    }),
  ],
  options: {
    doNotFollow: {path: 'node_modules'},
    exclude: '^(\\.cache|android|ios|vendor|test-results)/',
    tsConfig: {fileName: 'tsconfig.json'},
    tsPreCompilationDeps: true,
    skipAnalysisNotInRules: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
