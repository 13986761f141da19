import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import uuid from 'react-native-uuid';
import * as z from 'zod';

import { createDeviceAppLauncher } from '@/services/device/appLauncher';
import { createDeviceBilling } from '@/services/device/billing';
import { createDeviceEntitlementStorage } from '@/services/device/entitlementStorage';
import { deviceFilePicker } from '@/services/device/filePicker';
import { createDeviceHaptics } from '@/services/device/haptics';
import { getDeviceLocale } from '@/services/device/locale';
import { deviceLogger } from '@/services/device/logger';
import { createDeviceNotifier } from '@/services/device/notifier';
import { computeDeviceSha256 } from '@/services/device/sha256';
import { createDeviceSharing } from '@/services/device/sharing';
import type { Services } from '@/services/services';
import type { Logger } from '@/types/logger';

const extraSchema = z
	.object({ developerName: z.string(), developerContact: z.string() })
	.partial()
	.optional();

export function createDeviceServices(
	logger: Logger = deviceLogger,
): Omit<Services, 'DateTimeDialog'> {
	return {
		storage: AsyncStorage,
		entitlementStorage: createDeviceEntitlementStorage(logger),
		billing: createDeviceBilling(logger),
		notifier: createDeviceNotifier(),
		sharing: createDeviceSharing(logger),
		filePicker: deviceFilePicker,
		appLauncher: createDeviceAppLauncher(logger),
		haptics: createDeviceHaptics(logger),
		logger,
		appVersion: Constants.expoConfig?.version ?? '',
		...extraSchema.parse(Constants.expoConfig?.extra),
		getLocale: getDeviceLocale,
		getNow: () => new Date(),
		computeSha256: computeDeviceSha256,
		createId: () => uuid.v4(),
	};
}
