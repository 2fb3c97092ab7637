import expo from 'expo/config-plugins.js';

/**
 * react-native-health always writes the entitlement for clinical records, which this app never
 * reads. Even empty, it can fail an App Store export.
 */
export const withoutHealthRecords = (config) =>
	expo.withEntitlementsPlist(config, (mod) => {
		delete mod.modResults['com.apple.developer.healthkit.access'];
		return mod;
	});
