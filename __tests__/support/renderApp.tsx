import { Dimensions } from 'react-native';

import { screen, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { buildContext, buildRecords, type RecordOverrides } from '@/__tests__/support/builders';
import { advanceTime } from '@/__tests__/support/deviceEvents';
import { AppProviders } from '@/components/App/AppProviders';
import { DeviceDateTimeDialog } from '@/components/ui/DeviceDateTimeDialog';
import { createChunkedRepository } from '@/db/chunkedRepository';
import {
	createFakeServices,
	type FakeServices,
	type FakeServicesOptions,
} from '@/dev/services.fake';
import { reconcileAllInvoices } from '@/domain/records/recordUpdates';
import { type AppStore, createAppStore } from '@/store/appStore';
import { toIsoDate } from '@/utils/calendar';

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

interface LaunchOptions {
	route?: string;
	/** Overrides the size or the font scale of a phone. */
	window?: Partial<typeof PHONE_WINDOW>;
}

export interface RenderAppOptions extends RecordOverrides, FakeServicesOptions, LaunchOptions {
	/** Fakes that the test has prepared. They take the place of `now`, `locale` and `isPro`. */
	services?: FakeServices;
}

export interface RenderedApp {
	user: ReturnType<typeof userEvent.setup>;
	services: FakeServices;
	store: AppStore;
	getPathname: () => string;
	/** Unmounts the app and launches it with a new store on the same storage and other fakes. */
	relaunchApp: (options?: LaunchOptions) => Promise<RenderedApp>;
}

/** Stores the records with their derived fields recomputed for the current date. */
async function seedStorage(services: FakeServices, overrides: RecordOverrides) {
	const context = buildContext({
		today: toIsoDate(services.getNow()),
		isPro: (await services.entitlementStorage.readEntitlement())?.isPro ?? false,
		locale: services.getLocale(),
		createId: services.createId,
	});
	const records = reconcileAllInvoices(buildRecords(overrides), context);
	await createChunkedRepository(services.storage, services.logger).commitRecords(records);

	if (records.settings.notificationsOn && services.notifier.getPermission() === 'undetermined') {
		services.notifier.setPermission('granted');
	}
}

async function launchApp(
	services: FakeServices,
	options: LaunchOptions = {},
): Promise<RenderedApp> {
	const windowSize = { ...PHONE_WINDOW, ...options.window };
	Dimensions.set({ window: windowSize, screen: windowSize });

	const appServices = { ...services, DateTimeDialog: DeviceDateTimeDialog };
	const store = createAppStore(appServices);
	const { getPathname } = renderRouter('./app', {
		initialUrl: options.route,
		wrapper: ({ children }) => (
			<AppProviders services={appServices} store={store}>
				{children}
			</AppProviders>
		),
	});
	await advanceTime(0);

	return {
		user: userEvent.setup({ advanceTimers: advanceTime }),
		services,
		store,
		getPathname,
		async relaunchApp(relaunchOptions) {
			await screen.unmountAsync();
			return launchApp(services, relaunchOptions);
		},
	};
}

/**
 * Launches the real routes, store and repository on fakes, and resolves once the app has loaded.
 * The default is a fresh install on Free, in en-US, at noon on 2027-03-21, with Jest's fake timers.
 */
export async function renderApp(options: RenderAppOptions = {}): Promise<RenderedApp> {
	const { route, window, now, locale, isPro, services: preparedServices, ...records } = options;
	const services = preparedServices ?? createFakeServices({ now, locale, isPro });
	if (Object.keys(records).length > 0) await seedStorage(services, records);
	return launchApp(services, { route, window });
}
