const MAY_IMPORT = {
  navigation: ['screens', 'styles'],
  screens: ['views', 'components', 'styles', 'store'],
  views: ['components', 'styles', 'store'],
  components: ['styles'],
  styles: [],
  store: [],
};

// In the store, these files may touch Redux or the outside world. All others are pure rules.
const WIRING =
  '^src/store/([^/]+$|storage/(?!schema|documents)|.*/(\\w*[sS]lice|selectors|thunks|cache|downloader|couriers|planning|failureToast|events|clients?|http|gps)\\.ts$)';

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
