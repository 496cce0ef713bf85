module.exports = {
  name: 'Callstride',
  slug: 'callstride-dev',
  scheme: 'callstride',
  version: require('../package.json').version,
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single', favicon: '../assets/icon.png' },
};
