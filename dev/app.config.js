const { expo } = require('../app.json');

module.exports = {
	name: expo.name,
	slug: expo.slug,
	scheme: expo.scheme,
	version: expo.version,
	userInterfaceStyle: expo.userInterfaceStyle,
	extra: expo.extra,
	platforms: ['ios', 'android', 'web'],
	ios: { supportsTablet: expo.ios.supportsTablet },
	web: { bundler: 'metro', output: 'single' },
};
