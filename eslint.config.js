const reactNative = require('@react-native/eslint-config/flat');

module.exports = [
  { ignores: ['dist', 'build', 'test-results', 'android', 'ios', 'vendor'] },
  ...reactNative,
  {
    files: ['src/**', 'App.tsx'],
    ignores: ['src/styles/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            ':matches(Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i], TemplateElement[value.raw=/#[0-9a-f]{3,8}\\b|rgba?\\(/i])',
          message: 'Colours belong in src/styles.',
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          name: 'lodash',
          message: "Metro does not tree-shake: import 'lodash/name'.",
        },
        {
          name: 'styled-components/native',
          importNames: ['default', 'styled', 'css'],
          message: 'Layout is a StyleSheet, and colours come from useTheme.',
        },
      ],
    },
  },
  {
    files: ['preview/**', '__tests__/browser/**'],
    languageOptions: {
      globals: {
        document: 'readonly',
        getComputedStyle: 'readonly',
        GeolocationPosition: 'readonly',
        localStorage: 'readonly',
        performance: 'readonly',
      },
    },
  },
  {
    files: ['__tests__/support/**'],
    languageOptions: { globals: { performance: 'readonly' } },
  },
];
