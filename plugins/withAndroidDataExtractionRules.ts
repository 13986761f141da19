import { cp } from 'node:fs/promises';
import path from 'node:path';

import {
	AndroidConfig,
	withAndroidManifest,
	withDangerousMod,
	type ConfigPlugin,
} from 'expo/config-plugins';

const RESOURCE_NAME = 'data_extraction_rules';

const withRulesResource: ConfigPlugin = (config) =>
	withDangerousMod(config, [
		'android',
		async (modConfig) => {
			const { projectRoot, platformProjectRoot } = modConfig.modRequest;
			await cp(
				path.join(projectRoot, 'plugins', `${RESOURCE_NAME}.xml`),
				path.join(platformProjectRoot, 'app/src/main/res/xml', `${RESOURCE_NAME}.xml`),
			);
			return modConfig;
		},
	]);

/** From Android 12, these rules let a direct device-to-device transfer carry only the records. */
const withAndroidDataExtractionRules: ConfigPlugin = (config) =>
	withAndroidManifest(withRulesResource(config), (manifestConfig) => {
		const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
		application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
		return manifestConfig;
	});

export default withAndroidDataExtractionRules;
