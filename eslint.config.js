const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

/** A directory imports only from its own layer and the layers after it. */
const LAYERS = [
	['app'],
	['components'],
	['hooks', 'context'],
	['store'],
	['db', 'services', 'domain', 'modules'],
	['templates', 'types', 'utils'],
];
/** A stage of the invoice importer imports only from itself and the stages before it. */
const IMPORTER_STAGES = ['sources', 'vocabulary', 'cells', 'columns', 'rows', 'plan'].map(
	(stage) => `domain/import/${stage}`,
);
const ENTRY_FILES = ['index.ts', 'AppRoot.tsx'];
const APP_FILES = [...ENTRY_FILES, `{${LAYERS.flat().join(',')}}/**/*.{ts,tsx}`];
const DEVELOPMENT_DIRECTORIES = ['dev', '__tests__', 'e2e', 'bench'];

const IMPORT_ZONES = [
	...LAYERS.slice(1).map((layer, index) => ({
		target: layer,
		from: LAYERS.slice(0, index + 1).flat(),
		message: 'Imports point from app/ toward utils/. See LAYERS in eslint.config.js.',
	})),
	...IMPORTER_STAGES.slice(0, -1).map((stage, index) => ({
		target: stage,
		from: IMPORTER_STAGES.slice(index + 1),
		message: 'A stage imports nothing from a later one. See IMPORTER_STAGES in eslint.config.js.',
	})),
	{ target: 'domain', from: ['db', 'services', 'modules'], message: 'domain/ performs no I/O.' },
	{
		target: [...ENTRY_FILES, ...LAYERS.flat()],
		from: DEVELOPMENT_DIRECTORIES,
		message: 'Only the dev entry, tests and benchmarks import development code.',
	},
];

const HERMES_MISSING_APIS = [
	{ property: 'toSorted' },
	{ property: 'formatToParts' },
	{ object: 'Object', property: 'groupBy' },
	{ object: 'Map', property: 'groupBy' },
	{
		object: 'Intl',
		allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'],
	},
].map((api) => ({ ...api, message: 'Hermes lacks this API on at least one platform.' }));

const PUSH_TOKEN_FUNCTIONS = [
	'getDevicePushTokenAsync',
	'getExpoPushTokenAsync',
	'addPushTokenListener',
	'setAutoServerRegistrationEnabledAsync',
	'subscribeToTopicAsync',
];

const DOM_GLOBALS = [
	'window',
	'document',
	'navigator',
	'location',
	'history',
	'localStorage',
	'sessionStorage',
	'alert',
	'confirm',
].map((name) => ({ name, message: 'Browser code belongs in dev/.' }));

const RELATIVE_IMPORTS = { regex: '^\\.', message: 'Import through the @/ alias.' };
const PACKAGE_ROOT_IMPORTS = {
	regex: '^(date-fns|es-toolkit)$',
	message: 'Import by subpath, such as date-fns/addDays or es-toolkit/array.',
};
const FRAMEWORK_IMPORTS = {
	regex: '^@?(react|expo)($|[-/])',
	message: 'domain/ is independent of React, React Native and Expo.',
};

module.exports = defineConfig([
	globalIgnores([
		'dist',
		'coverage',
		'test-results',
		'ios',
		'android',
		'**/.expo',
		'**/expo-env.d.ts',
	]),
	expoConfig,
	{
		settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } },
		rules: {
			'no-nested-ternary': 'error',
			'import/no-duplicates': ['error', { 'prefer-inline': true }],
			'import/order': [
				'error',
				{
					groups: ['builtin', 'external', ['internal', 'parent', 'sibling', 'index']],
					pathGroups: [
						{ pattern: '{react,react-native}', group: 'external', position: 'before' },
						{ pattern: '@/**', group: 'internal' },
					],
					pathGroupsExcludedImportTypes: [],
					'newlines-between': 'always',
					alphabetize: { order: 'asc', caseInsensitive: true },
				},
			],
		},
	},
	{
		files: ['**/*.js'],
		languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
	},
	{
		files: ['**/*.{ts,tsx}'],
		extends: [typescriptEslint.configs.recommendedTypeChecked],
		languageOptions: { parserOptions: { project: 'tsconfig.json', tsconfigRootDir: __dirname } },
		rules: {
			// The compiler checks these without parsing every dependency again.
			'import/namespace': 'off',
			'import/no-named-as-default': 'off',
			'import/no-named-as-default-member': 'off',
			// Services and stores are closures that never use `this`.
			'@typescript-eslint/unbound-method': 'off',
			'@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
			'@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
			'@typescript-eslint/no-non-null-assertion': 'error',
			'@typescript-eslint/switch-exhaustiveness-check': [
				'error',
				{ considerDefaultExhaustiveForUnions: true },
			],
		},
	},
	{
		files: [...APP_FILES, 'dev/**/*.{ts,tsx}'],
		rules: {
			'@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
			'no-restricted-imports': ['error', { patterns: [RELATIVE_IMPORTS, PACKAGE_ROOT_IMPORTS] }],
		},
	},
	{
		files: APP_FILES,
		rules: {
			'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
			'max-lines': ['error', 250],
			'no-restricted-globals': ['error', ...DOM_GLOBALS],
			'no-restricted-properties': ['error', ...HERMES_MISSING_APIS],
			'no-restricted-syntax': [
				'error',
				{
					selector: `Identifier[name=/^(${PUSH_TOKEN_FUNCTIONS.join('|')})$/]`,
					message: 'Notifications are local. Push registration contacts a server.',
				},
				{
					selector:
						"BinaryExpression[left.property.name='OS'][right.value='web'], Identifier[name='__DEV__']",
					message: 'Pass a stand-in from the dev entry instead of branching.',
				},
			],
		},
	},
	{
		files: ['domain/**/*.ts'],
		rules: {
			'no-restricted-imports': [
				'error',
				{ patterns: [RELATIVE_IMPORTS, PACKAGE_ROOT_IMPORTS, FRAMEWORK_IMPORTS] },
			],
		},
	},
	{
		files: [`{${DEVELOPMENT_DIRECTORIES.join(',')}}/**/*.{ts,tsx}`],
		// A fake implements an asynchronous interface with nothing to await.
		rules: { '@typescript-eslint/require-await': 'off' },
	},
	{
		files: ['tailwind.config.ts'],
		// NativeWind's preset has no ES module declaration.
		rules: { '@typescript-eslint/no-require-imports': 'off' },
	},
]);
