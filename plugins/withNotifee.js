import { readFileSync } from 'node:fs';
import path from 'node:path';
import expo from 'expo/config-plugins.js';
import { withAndroidFile } from './androidFiles.js';

// notifee asks for any version of its core, so no other repository may answer for that name.
const REPOSITORY = `
allprojects {
  repositories {
    exclusiveContent {
      forRepository { maven { url "$rootDir/../node_modules/@notifee/react-native/android/libs" } }
      filter { includeGroup "app.notifee" }
    }
  }
}
`;

const withRepository = (config) =>
	expo.withProjectBuildGradle(config, (mod) => {
		const gradle = mod.modResults;
		// Before the plugins are applied, since they evaluate the app's project.
		gradle.contents = gradle.contents
			.replace(REPOSITORY, '')
			.replace(/^(?=\napply plugin)/m, () => REPOSITORY);
		if (!gradle.contents.includes(REPOSITORY)) {
			throw new Error('android/build.gradle has changed. Update plugins/withNotifee.js.');
		}
		return mod;
	});

/** What notifee needs on Android: the Maven folder that holds its core, and a status bar icon. */
export const withNotifee = (config, { icon }) =>
	withAndroidFile(withRepository(config), 'res/drawable-xxxhdpi/notification_icon.png', (root) =>
		readFileSync(path.join(root, icon)),
	);
