const SHIPPED_AS_SOURCE = [
	'(jest-)?react-native',
	'@react-native',
	'expo',
	'@expo',
	'@rn-primitives',
	'standard-navigation',
	'uuid',
];
// Parts of those that Node runs as they are. Babel is most of the work of a first run.
const ALREADY_COMPILED = [
	'expo-router/build',
	'react-native-css-interop/dist/css-to-rn',
	'react-native-(screens|svg)/lib/commonjs',
];

/** Told what Metro tells it, Babel rewrites only the syntax that the real engine lacks. */
const compiledFor = (target) => ({
	'\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'jest', ...target } }],
});

const shared = {
	moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
	modulePathIgnorePatterns: ['<rootDir>/.build', '<rootDir>/dist'],
	transformIgnorePatterns: [
		`/node_modules/(?!${SHIPPED_AS_SOURCE.join('|')})`,
		`/node_modules/(${ALREADY_COMPILED.join('|')})/`,
	],
	// Looking up a global is slow in Jest's sandbox, and the simulations do it millions of times.
	sandboxInjectedGlobals: ['Array', 'JSON', 'Math', 'Number', 'Object', 'String'],
};

const phone = (platform) => ({
	...shared,
	displayName: platform,
	preset: `jest-expo/${platform}`,
	transform: compiledFor({ platform, engine: 'hermes' }),
	globalSetup: '<rootDir>/testing/compileStyles.js',
	setupFiles: ['<rootDir>/testing/setupAll.js', '<rootDir>/testing/setupPhone.js'],
	testMatch: [
		`**/__tests__/*.{${platform},native}.test.{js,jsx}`,
		'**/storage/__tests__/+([^.]).test.js',
	],
});

// Storage tests run in every project, so each one checks IndexedDB and MMKV alike.
export default {
	testTimeout: 60_000,
	projects: [
		{
			...shared,
			displayName: 'web',
			moduleFileExtensions: ['web.js', 'js', 'jsx', 'json'],
			transform: compiledFor({ platform: 'web' }),
			setupFiles: ['<rootDir>/testing/setupAll.js', '<rootDir>/testing/setupWeb.js'],
			testMatch: ['**/__tests__/+([^.])?(.web).test.js'],
		},
		phone('ios'),
		phone('android'),
	],
};
