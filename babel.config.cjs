module.exports = (api) => {
	api.cache(true);
	return {
		presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
		// Metro loads `import()` by itself, and Jest cannot.
		env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
	};
};
