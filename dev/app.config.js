const {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  extra,
} = require('../app.config');

// Native settings are omitted, because native builds are made from the repository root.
module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  extra,
  platforms: ['ios', 'android', 'web'],
  web: { bundler: 'metro', favicon: '../assets/logo.png' },
};
