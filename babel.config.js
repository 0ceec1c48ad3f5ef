module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['transform-inline-environment-variables', { include: require('./buildVariables.json') }],
    // Must come last.
  ],
  env: {
    // Metro does not tree-shake; this leaves out the Paper components that are not used.
    production: { plugins: ['react-native-paper/babel'] },
  },
};
