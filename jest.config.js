const SHIPPED_AS_SOURCE = [
	'(jest-)?react-native',
	'@react-native',
	'expo',
	'@expo',
	'@notifee',
	'@rn-primitives',
	'@shopify',
	'nativewind',
	'standard-navigation',
	'uuid',
];

const shared = {
	moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
	modulePathIgnorePatterns: ['<rootDir>/.build', '<rootDir>/dist'],
	transformIgnorePatterns: [`/node_modules/(?!${SHIPPED_AS_SOURCE.join('|')})`],
};

const phone = (platform) => ({
	...shared,
	displayName: platform,
	preset: `jest-expo/${platform}`,
	setupFiles: ['<rootDir>/testing/setupPhone.js'],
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
			setupFiles: ['<rootDir>/testing/setupWeb.js'],
			testMatch: ['**/__tests__/+([^.])?(.web).test.js'],
		},
		phone('ios'),
		phone('android'),
	],
};
