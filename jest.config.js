// Worker processes inherit these, so results do not depend on the machine's settings.
process.env.TZ = 'UTC';
process.env.LC_ALL = 'en_US.UTF-8';

/** `*.zones.test.ts` files run in each of these time zones, and in UTC as part of `unit`. */
const TIME_ZONES = ['America/Los_Angeles', 'America/New_York', 'Pacific/Auckland'];

const commonOptions = {
	moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
	modulePathIgnorePatterns: ['<rootDir>/dist/'],
};

const unitProject = {
	...commonOptions,
	displayName: 'unit',
	testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
	testPathIgnorePatterns: ['<rootDir>/__tests__/services/'],
	transform: { '\\.ts$': '<rootDir>/__tests__/support/jest/esbuildTransformer.js' },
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
		resolver: 'react-native-worklets/jest/resolver',
		setupFilesAfterEnv: ['<rootDir>/__tests__/support/jest/nativeSetup.ts'],
	};
}

/** @type {import('jest').Config} */
module.exports = {
	// The first screen test of a run includes the Babel transform of lazily imported modules.
	testTimeout: 120_000,
	projects: [
		unitProject,
		...TIME_ZONES.map(createTimeZoneProject),
		createPlatformProject('ios'),
		createPlatformProject('android'),
	],
};
