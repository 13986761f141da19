import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';

/**
 * Removes the push entitlement that expo-notifications adds. Mods run in reverse order, so this
 * plugin must be listed before expo-notifications.
 */
const withLocalNotificationsOnly: ConfigPlugin = (config) =>
	withEntitlementsPlist(config, (entitlementsConfig) => {
		delete entitlementsConfig.modResults['aps-environment'];
		return entitlementsConfig;
	});

export default withLocalNotificationsOnly;
