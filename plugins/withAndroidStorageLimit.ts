import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

/**
 * The default is 6 MB. 20,000 invoices take about 25 MB, and a restore holds two revisions until
 * it commits.
 */
const DATABASE_SIZE_MB = 128;

const withAndroidStorageLimit: ConfigPlugin = (config) =>
	withGradleProperties(config, (gradleConfig) => {
		AndroidConfig.BuildProperties.updateAndroidBuildProperty(
			gradleConfig.modResults,
			'AsyncStorage_db_size_in_MB',
			String(DATABASE_SIZE_MB),
		);
		return gradleConfig;
	});

export default withAndroidStorageLimit;
