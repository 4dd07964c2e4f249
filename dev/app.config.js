const { version } = require('../package.json');

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Jam Tayang',
  slug: 'jamtayang',
  scheme: 'jamtayang',
  version,
  platforms: ['android', 'ios', 'web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single', favicon: require.resolve('../assets/favicon.png') },
};
