import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import uuid from 'react-native-uuid';

import { deviceAppLauncher } from '@/services/device/appLauncher';
import { deviceBilling } from '@/services/device/billing';
import { deviceEntitlementStorage } from '@/services/device/entitlementStorage';
import { deviceFilePicker } from '@/services/device/filePicker';
import { deviceHaptics } from '@/services/device/haptics';
import { getDeviceLocale } from '@/services/device/locale';
import { deviceLogger } from '@/services/device/logger';
import { createDeviceNotifier } from '@/services/device/notifier';
import { deviceSharing } from '@/services/device/sharing';
import type { Services } from '@/services/services';

export function createDeviceServices(): Omit<Services, 'DateTimeDialog'> {
	return {
		storage: AsyncStorage,
		entitlementStorage: deviceEntitlementStorage,
		billing: deviceBilling,
		notifier: createDeviceNotifier(),
		sharing: deviceSharing,
		filePicker: deviceFilePicker,
		appLauncher: deviceAppLauncher,
		haptics: deviceHaptics,
		logger: deviceLogger,
		appVersion: Constants.expoConfig?.version ?? '',
		getLocale: getDeviceLocale,
		getNow: () => new Date(),
		createId: () => uuid.v4(),
	};
}
