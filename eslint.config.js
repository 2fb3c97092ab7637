import { readdirSync } from 'node:fs';
import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

const RULES = ['lib', 'schemas', 'constants'];
const MAY_IMPORT = {
	constants: [],
	schemas: ['constants'],
	lib: ['schemas', 'constants'],
	storage: RULES,
	device: RULES,
	api: RULES,
	server: RULES,
	actions: ['storage', 'device', 'api', ...RULES],
	hooks: ['actions', 'storage', 'device', 'api', ...RULES],
	components: ['hooks', 'actions', ...RULES],
	app: ['components', 'hooks', 'lib', 'constants'],
};
const LAYERS = Object.keys(MAY_IMPORT);

// The shell may use any screen. A screen uses only these, and each of these only those after it.
const SHARED_PIECES = ['frame', 'diary', 'ui'];
const COMPONENT_FOLDERS = readdirSync(`${import.meta.dirname}/components`).filter(
	(folder) => folder !== 'shell',
);

const zones = LAYERS.map((layer) => ({
	target: layer,
	from: [...LAYERS, 'testing', 'e2e', 'bench'].filter(
		(other) => other !== layer && !MAY_IMPORT[layer].includes(other),
	),
}));
zones.push(
	{ target: 'components/ui', from: ['hooks', 'actions', 'schemas'] },
	...COMPONENT_FOLDERS.map((folder) => ({
		target: `components/${folder}`,
		from: 'components',
		except: [folder, ...SHARED_PIECES.slice(SHARED_PIECES.indexOf(folder) + 1)].map(
			(name) => `./${name}`,
		),
	})),
);

const TESTS = ['**/__tests__/**', 'testing/**'];
const missingOnHermes = (names, object) =>
	names.map((property) => ({ object, property, message: 'Hermes does not have this.' }));

export default defineConfig([
	globalIgnores(['dist', '.build', '.expo', 'ios', 'android', 'test-results']),
	expo,
	{
		settings: {
			'import/resolver': {
				alias: { map: [['@', import.meta.dirname]], extensions: ['.js', '.jsx', '.json'] },
			},
		},
		rules: {
			eqeqeq: 'error',
			'no-undef': 'error',
			'no-unused-vars': ['error', { ignoreRestSiblings: true }],
			'import/named': 'error',
			'import/order': [
				'error',
				{
					alphabetize: { order: 'asc', caseInsensitive: true },
					pathGroups: [{ pattern: '@/**', group: 'parent', position: 'before' }],
					'newlines-between': 'never',
				},
			],
		},
	},
	{
		files: LAYERS.map((layer) => `${layer}/**`),
		ignores: TESTS,
		rules: {
			'import/no-restricted-paths': ['error', { zones }],
			'no-restricted-properties': [
				'error',
				...missingOnHermes(['toSorted', 'toReversed', 'toSpliced']),
				...missingOnHermes(
					['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'],
					'Intl',
				),
				...missingOnHermes(['groupBy'], 'Object'),
				...missingOnHermes(['groupBy'], 'Map'),
			],
		},
	},
	{
		files: LAYERS.map((layer) => `${layer}/**`),
		ignores: [...TESTS, 'lib/utcOffset.js'],
		rules: {
			'no-restricted-syntax': [
				'error',
				{
					selector:
						'MemberExpression[property.name=/^[gs]et(FullYear|Month|Date|Day|Hours|Minutes|TimezoneOffset)$/]',
					message: 'Hermes errs on past local times. Use lib/days.js.',
				},
			],
		},
	},
	{
		files: [...RULES, 'server'].map((layer) => `${layer}/**`),
		ignores: TESTS,
		rules: {
			'no-restricted-imports': [
				'error',
				{ patterns: [{ regex: '^(@/|react|expo(-|$))', message: 'This loads in plain Node.' }] },
			],
		},
	},
	{
		files: ['*.{js,cjs}', '{server,bin,scripts,plugins,e2e,bench}/**', ...TESTS],
		languageOptions: { globals: globals.node },
	},
	{ files: TESTS, languageOptions: { globals: globals.jest } },
]);
