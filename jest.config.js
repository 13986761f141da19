const { availableParallelism } = require('node:os');

const expoPreset = require('jest-expo/jest-preset');

// Worker processes inherit these, so results do not depend on the machine's settings.
process.env.TZ = 'UTC';
process.env.LC_ALL = 'en_US.UTF-8';
// Rendering allocates many short-lived objects. A larger young generation collects them less often.
process.env.NODE_OPTIONS = `--max-semi-space-size=128 ${process.env.NODE_OPTIONS ?? ''}`;

/** `*.zones.test.ts` files run in each of these time zones, and in UTC as part of `unit`. */
const TIME_ZONES = ['America/Los_Angeles', 'America/New_York', 'Pacific/Auckland'];

const ESBUILD_TRANSFORMER = '<rootDir>/__tests__/support/jest/esbuildTransformer.js';

/** esbuild compiles all other files, far faster. */
const BABEL_PATHS = [
	// These packages contain Flow syntax.
	'/node_modules/react-native/(?!Libraries/Renderer/implementations/)',
	'/node_modules/@react-native',
	// Only Babel hoists `jest.mock`, and lets `import *` read exports that a mock adds later.
	'/node_modules/jest-expo/',
	'/__tests__/support/device/',
	'/services/device/',
];

/** Jest runs CommonJS, so it must compile packages that ship only ES modules. */
const ES_MODULE_PACKAGES = '@exodus/bytes|ensure-string';

const commonOptions = {
	moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
	modulePathIgnorePatterns: ['<rootDir>/dist/'],
	// Reading a global is slow in Jest's sandbox. Each module receives these as parameters instead.
	sandboxInjectedGlobals: ['Array', 'JSON', 'Map', 'Math', 'Number', 'Object', 'Set', 'String'],
	setupFilesAfterEnv: ['<rootDir>/__tests__/support/jest/stackTraceSetup.ts'],
};

const unitProject = {
	...commonOptions,
	displayName: 'unit',
	testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
	testPathIgnorePatterns: ['<rootDir>/__tests__/services/'],
	transform: { '\\.[jt]s$': ESBUILD_TRANSFORMER },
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

/** Omits the NativeWind and Worklets plugins of babel.config.js, which no test needs. */
function createBabelTransformer(platform) {
	return [
		'babel-jest',
		{
			configFile: false,
			presets: [['babel-preset-expo', { reanimated: false, worklets: false }]],
			caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
		},
	];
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
			[`(${BABEL_PATHS.join('|')}).*\\.[jt]sx?$`]: createBabelTransformer(platform),
			'\\.[jt]sx?$': [
				ESBUILD_TRANSFORMER,
				{ define: { 'process.env.EXPO_OS': JSON.stringify(platform) } },
			],
		},
		setupFilesAfterEnv: [
			...commonOptions.setupFilesAfterEnv,
			'<rootDir>/__tests__/support/jest/nativeSetup.ts',
			'<rootDir>/__tests__/support/jest/textDecoderSetup.ts',
		],
	};
}

/** @type {import('jest').Config} */
module.exports = {
	// The first screen test of a run includes the compilation of lazily imported modules.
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
