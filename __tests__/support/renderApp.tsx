import { Dimensions } from 'react-native';

import { screen, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { buildInvoice, type RecordOverrides } from '@/__tests__/support/builders';
import { advanceTime } from '@/__tests__/support/deviceEvents';
import { seedStorage } from '@/__tests__/support/seedStorage';
import { AppProviders } from '@/components/App/AppProviders';
import { DeviceDateTimeDialog } from '@/components/ui/DeviceDateTimeDialog';
import {
	createFakeServices,
	type FakeServices,
	type FakeServicesOptions,
} from '@/dev/services.fake';
import type { Services } from '@/services/services';
import { type AppStore, createAppStore } from '@/store/appStore';

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

interface LaunchOptions {
	route?: string;
	/** Overrides the size or the font scale of a phone. */
	window?: Partial<typeof PHONE_WINDOW>;
}

export interface RenderAppOptions extends RecordOverrides, FakeServicesOptions, LaunchOptions {
	/** Fakes that the test has prepared. They replace `now`, `locale` and `isPro`. */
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

/** Renders the real routes with a new store, and resolves once the app has loaded. */
export async function renderRoutes(
	services: Omit<Services, 'DateTimeDialog'>,
	options: LaunchOptions = {},
) {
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
	return { store, getPathname };
}

async function launchApp(services: FakeServices, options?: LaunchOptions): Promise<RenderedApp> {
	const { store, getPathname } = await renderRoutes(services, options);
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
 * By default it has no records, the en-US locale and the date and tier of `dev/testDefaults.ts`.
 * It enables Jest's fake timers.
 */
export async function renderApp(options: RenderAppOptions = {}): Promise<RenderedApp> {
	const { route, window, now, locale, isPro, services: preparedServices, ...records } = options;
	const services = preparedServices ?? createFakeServices({ now, locale, isPro });
	if (Object.keys(records).length > 0) await seedStorage(services, records);
	return launchApp(services, { route, window });
}

/** Launches the app on the detail screen of `invoice-1`, which is `buildInvoice()` by default. */
export function renderInvoiceDetail(options: RenderAppOptions = {}): Promise<RenderedApp> {
	return renderApp({ invoices: [buildInvoice()], route: '/invoices/invoice-1', ...options });
}
