const MAY_IMPORT = {
  navigation: ['screens', 'styles'],
  screens: ['views', 'components', 'styles', 'store'],
  views: ['components', 'styles', 'store'],
  components: ['styles'],
  styles: [],
  store: [],
};

// A feature of the store imports only from the rows below its own.
const FEATURE_ORDER = [
  ['plan'],
  ['downloads'],
  ['sources'],
  ['rainfall'],
  ['forecasts', 'alerts', 'stars', 'settings', 'location'],
  ['session', 'storage'],
  ['trail'],
];
// And so within the plan, whose slices and selectors stand over all four.
const PLAN_ORDER = ['share', 'options', 'weather', 'route'];
const ROOT_TYPES = '^src/store/(state|thunk|services)\\.ts$';

// In the store, these files may touch Redux or the outside world. All others are pure rules.
const WIRING =
  '^src/store/([^/]+$|storage/(?!schema)|.*/(\\w*[sS]lice|selectors|thunks|events|cache|downloader|couriers|planning|failureToast|clients?|http|gps)\\.ts$)';

const rule = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    ...Object.entries(MAY_IMPORT).map(([folder, others]) =>
      rule(
        `${folder}-imports`,
        { path: `^src/${folder}/` },
        { pathNot: `^(node_modules|src/(${[folder, ...others].join('|')}))/` },
      ),
    ),
    {
      name: 'six-folders',
      severity: 'error',
      from: {},
      module: {
        path: `^src/(?!(${Object.keys(MAY_IMPORT).join('|')})/)`,
        numberOfDependentsLessThan: 100,
      },
    },
    ...FEATURE_ORDER.flatMap((row, at) =>
      row.map(feature =>
        rule(
          `${feature}-imports-downward`,
          { path: `^src/store/${feature}/` },
          {
            path: '^src/store/',
            pathNot: [
              `^src/store/(${[feature, ...FEATURE_ORDER.slice(at + 1).flat()].join('|')})/`,
              ROOT_TYPES,
            ],
          },
        ),
      ),
    ),
    ...PLAN_ORDER.map((folder, at) =>
      rule(
        `plan-${folder}-imports-downward`,
        { path: `^src/store/plan/${folder}/` },
        {
          path: '^src/store/plan/',
          pathNot: `^src/store/plan/(${PLAN_ORDER.slice(at).join('|')})/`,
        },
      ),
    ),
    rule(
      'only-types-upward',
      { path: '^src/store/[^/]+/' },
      { path: ROOT_TYPES, dependencyTypesNot: ['type-only'] },
    ),
    rule(
      'features-are-listed',
      { path: `^src/store/(?!(${FEATURE_ORDER.flat().join('|')})/)[^/]+/` },
      {},
    ),
    rule(
      'services-stay-in-store',
      { path: '^src/(screens|views)/' },
      {
        path: '^src/store/(services|sources/.+/|sources/(http|clients)|storage/|location/gps)',
      },
    ),
    rule(
      'rules-are-pure',
      { path: '^src/store/', pathNot: WIRING },
      { path: [WIRING, '^node_modules/(@reduxjs|@?react|redux)'] },
    ),
    rule(
      'only-screens-navigate',
      { path: '^src/(views|components|store)/' },
      { path: '@react-navigation' },
    ),
    rule(
      'no-tools-on-the-phone',
      { path: '^(App|index|openStore)' },
      { path: '^(tools|preview|__tests__)/' },
    ),
    rule('no-cycles', {}, { circular: true }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['react-native', 'import', 'require', 'default'],
      mainFields: ['main', 'types'],
    },
  },
};
