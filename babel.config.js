module.exports = {
  presets: ['babel-preset-expo'],
  // Jest cannot run import(), which loads the active locale.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
