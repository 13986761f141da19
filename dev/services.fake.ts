import { createFakeAppLauncher, type FakeAppLauncher } from '@/dev/appLauncher.fake';
import { createFakeBilling, type FakeBilling } from '@/dev/billing.fake';
import { createFakeEntitlementStorage } from '@/dev/entitlementStorage.fake';
import { createFakeFilePicker, type FakeFilePicker } from '@/dev/filePicker.fake';
import { createFakeHaptics, type FakeHaptics } from '@/dev/haptics.fake';
import { createFakeLogger, type FakeLogger } from '@/dev/logger.fake';
import { computeNodeSha256 } from '@/dev/nodeSha256';
import { createFakeNotifier, type FakeNotifier } from '@/dev/notifier.fake';
import { createFakeSharing, type FakeSharing } from '@/dev/sharing.fake';
import { createFakeStorage, type FakeStorage } from '@/dev/storage.fake';
import { DEFAULT_IS_PRO, DEFAULT_TODAY } from '@/dev/testDefaults';
import type { Services } from '@/services/services';
import type { DeviceLocale } from '@/types/locale';
import { isIsoDate, toLocalInstant } from '@/utils/calendar';

const DEFAULT_LOCALE: DeviceLocale = {
	languageTag: 'en-US',
	decimalSeparator: '.',
	currency: 'USD',
};

export interface FakeServices extends Services {
	storage: FakeStorage;
	billing: FakeBilling;
	notifier: FakeNotifier;
	sharing: FakeSharing;
	filePicker: FakeFilePicker;
	appLauncher: FakeAppLauncher;
	haptics: FakeHaptics;
	logger: FakeLogger;
	/** Takes the same values as the `now` option. */
	setNow: (now: Date | string) => void;
}

export interface FakeServicesOptions {
	/** A fixed time. A string without an offset is local time; one without a time is local noon. */
	now?: Date | string;
	locale?: Partial<DeviceLocale>;
	/** Gives Pro to both the store account and the entitlement cache. */
	isPro?: boolean;
}

function parseInstant(now: Date | string): Date {
	return typeof now === 'string' && isIsoDate(now) ? toLocalInstant(now) : new Date(now);
}

/** In-memory services. Imports nothing from React Native, so it also runs in plain Node. */
export function createFakeServices(options: FakeServicesOptions = {}): FakeServices {
	let now = parseInstant(options.now ?? DEFAULT_TODAY);
	const isPro = options.isPro ?? DEFAULT_IS_PRO;
	const locale = { ...DEFAULT_LOCALE, ...options.locale };
	let idCount = 0;

	const getNow = (): Date => new Date(now);
	const billing = createFakeBilling({ getNow });
	if (isPro) billing.setProEntitlement(true);

	return {
		storage: createFakeStorage(),
		entitlementStorage: createFakeEntitlementStorage(
			isPro ? { isPro: true, checkedAt: now.toISOString() } : undefined,
		),
		billing,
		notifier: createFakeNotifier({ getNow }),
		sharing: createFakeSharing(),
		filePicker: createFakeFilePicker(),
		appLauncher: createFakeAppLauncher(),
		haptics: createFakeHaptics(),
		logger: createFakeLogger(),
		DateTimeDialog: () => null,
		appVersion: '1.0.0',
		getLocale: () => locale,
		getNow,
		computeSha256: computeNodeSha256,
		createId() {
			idCount += 1;
			return `generated-${idCount}`;
		},
		setNow(nextNow) {
			now = parseInstant(nextNow);
		},
	};
}
