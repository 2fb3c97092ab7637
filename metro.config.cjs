const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, so start-up pays only for the first screen.
config.transformer.getTransformOptions = async () => ({
	transform: { experimentalImportSupport: true, inlineRequires: true },
});

// Made-up steps must never reach a real diary, so only a web test build can resolve them.
if (process.env.TEST_HEALTH_STORE === '1') {
	const webHealth = path.join(__dirname, 'device/health.js');
	const localHealth = path.join(__dirname, 'testing/localHealth.js');
	config.resolver.resolveRequest = (context, name, platform) => {
		const found = context.resolveRequest(context, name, platform);
		return found.filePath === webHealth ? { ...found, filePath: localHealth } : found;
	};
}

module.exports = withNativeWind(config, {
	input: './global.css',
	inlineRem: 16,
	disableTypeScriptGeneration: true,
});
