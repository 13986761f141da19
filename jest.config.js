const { availableParallelism } = require('node:os');

const expoPreset = require('jest-expo/jest-preset');

// Worker processes inherit these, so results do not depend on the machine's settings.
process.env.TZ = 'UTC';
process.env.LC_ALL = 'en_US.UTF-8';

/** `*.zones.test.ts` files run in each of these time zones, and in UTC as part of `unit`. */
const TIME_ZONES = ['America/Los_Angeles', 'America/New_York', 'Pacific/Auckland'];

const ESBUILD_TRANSFORMER = '<rootDir>/__tests__/support/jest/esbuildTransformer.js';

/** Large dependencies without Flow syntax, on which Babel would spend most of a cold run. */
const ESBUILD_DIRECTORIES = [
	'@expo/vector-icons',
	'expo/virtual',
	'expo-router',
	'react-native/Libraries/Renderer/implementations',
	'react-native-chart-kit',
	'react-native-css-interop',
	'react-native-screens',
	'react-native-svg',
];

/** Jest runs CommonJS, so it must compile packages that ship only ES modules, and `import()`. */
const ES_MODULE_PACKAGES = '@exodus/bytes|ensure-string';
const COMMONJS_TRANSFORMER = [ESBUILD_TRANSFORMER, { supported: { 'dynamic-import': false } }];
const ES_MODULE_TRANSFORMS = {
	[`/node_modules/(${ES_MODULE_PACKAGES})/.+\\.js$`]: COMMONJS_TRANSFORMER,
	'/domain/clients/phoneNumbers\\.ts$': COMMONJS_TRANSFORMER,
	'/domain/import/sources/.+\\.ts$': COMMONJS_TRANSFORMER,
};

const commonOptions = {
	moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
	modulePathIgnorePatterns: ['<rootDir>/dist/'],
};

const unitProject = {
	...commonOptions,
	displayName: 'unit',
	testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
	testPathIgnorePatterns: ['<rootDir>/__tests__/services/'],
	transform: { ...ES_MODULE_TRANSFORMS, '\\.ts$': ESBUILD_TRANSFORMER },
	transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES})`],
};

function createTimeZoneProject(timeZone) {
	return {
		...unitProject,
		displayName: timeZone,
		testMatch: ['<rootDir>/__tests__/**/*.zones.test.ts'],
		testEnvironment: '<rootDir>/__tests__/support/jest/timeZoneEnvironment.js',
		testEnvironmentOptions: { timeZone },
	};
}

function createPlatformProject(platform) {
	return {
		...commonOptions,
		displayName: platform,
		preset: `jest-expo/${platform}`,
		testMatch: ['<rootDir>/__tests__/**/*.test.tsx', '<rootDir>/__tests__/services/**/*.test.ts'],
		moduleNameMapper: {
			...commonOptions.moduleNameMapper,
			'^@expo/ui/jetpack-compose': '<rootDir>/__tests__/support/mocks/jetpackCompose.ts',
		},
		resolver: 'react-native-worklets/jest/resolver',
		transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
			pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
		),
		transform: {
			...ES_MODULE_TRANSFORMS,
			[`/node_modules/(${ESBUILD_DIRECTORIES.join('|')})/.+\\.(js|tsx?)$`]: [
				ESBUILD_TRANSFORMER,
				{ sourcemap: false, define: { 'process.env.EXPO_OS': JSON.stringify(platform) } },
			],
		},
		setupFilesAfterEnv: [
			'<rootDir>/__tests__/support/jest/nativeSetup.ts',
			'<rootDir>/__tests__/support/jest/textDecoderSetup.ts',
		],
	};
}

/** @type {import('jest').Config} */
module.exports = {
	// The first screen test of a run includes the Babel transform of lazily imported modules.
	testTimeout: 120_000,
	// The default leaves one core idle, which is half of a two-core machine.
	maxWorkers: Math.min(availableParallelism(), 8),
	projects: [
		unitProject,
		...TIME_ZONES.map(createTimeZoneProject),
		createPlatformProject('ios'),
		createPlatformProject('android'),
	],
};
