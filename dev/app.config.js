const { name, slug, version, orientation, userInterfaceStyle, icon } = require('../app.json').expo;

module.exports = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  icon: `../${icon}`,
  platforms: ['android', 'ios', 'web'],
  web: { lang: 'ta' },
};
