import { screen } from '@testing-library/react-native';

import { advanceTime } from '@/__tests__/support/deviceEvents';
import {
	doublePressButton,
	pressButton,
	pressRadio,
	runAction,
	submitPayment,
} from '@/__tests__/support/interactions';
import { renderApp } from '@/__tests__/support/renderApp';
import { buildInvoices } from '@/__tests__/support/scenario';
import { getButton, getHeading, getRadio, queryButton } from '@/__tests__/support/screenQueries';
import { createFakeServices } from '@/dev/services.fake';

const SLOW_REPLY_MS = 3000;

async function renderPaywall(services = createFakeServices({ isPro: false })) {
	const { store, getPathname } = await renderApp({ services, route: '/paywall' });
	const hasPro = () => store.state.getState().context.isPro;
	return { billing: services.billing, getPathname, hasPro };
}

describe('Paywall', () => {
	describe('offer', () => {
		it('should state the trial length, price, period and renewal', async () => {
			await renderPaywall();

			expect(screen.getByText('$4.99 a month')).toBeOnTheScreen();
			expect(
				screen.getByText(
					'Starts after 7 days free. Cancel at least a day before the trial ends and you pay nothing. Renews until you cancel in your store account.',
				),
			).toBeOnTheScreen();
		});

		it('should offer no trial to an ineligible account', async () => {
			const services = createFakeServices({ isPro: false });
			services.billing.setTrialEligibility(false);

			await renderPaywall(services);

			expect(getButton('Buy monthly plan')).toBeOnTheScreen();
			expect(screen.queryByText(/trial|7 days/)).toBeNull();
		});

		it('should show a loading state until a slow store replies', async () => {
			const services = createFakeServices({ isPro: false });
			services.billing.setConnection('slow');
			await renderPaywall(services);
			expect(getButton('Loading prices…')).toBeBusy();

			await advanceTime(SLOW_REPLY_MS);

			expect(getRadio('Annual')).toHaveTextContent(/\$39\.99/);
		});

		it('should report an unreachable store', async () => {
			const services = createFakeServices({ isPro: false });
			services.billing.setConnection('unreachable');

			await renderPaywall(services);

			expect(screen.getByText('Store unavailable, try later')).toBeOnTheScreen();
		});

		it('should load the offer on Retry once the store is reachable', async () => {
			const services = createFakeServices({ isPro: false });
			services.billing.setConnection('unreachable');
			await renderPaywall(services);

			services.billing.setConnection('online');
			await pressButton('Retry');

			expect(getButton('Start free trial')).toBeOnTheScreen();
		});

		it('should hide Buy on Pro', async () => {
			await renderPaywall(createFakeServices({ isPro: true }));

			expect(getHeading('You have Pro')).toBeOnTheScreen();
			expect(queryButton(/Buy|trial/)).toBeNull();
		});

		it('should show the headline of the feature that opened it', async () => {
			await renderApp({ isPro: false, route: '/settings' });

			await pressButton('Message templates');

			expect(getHeading('Say it in your own words')).toBeOnTheScreen();
		});

		it.each(['Terms', 'Privacy Policy'])('should link to the bundled %s', async (title) => {
			await renderPaywall();

			await pressButton(title);

			expect(getHeading(title)).toBeOnTheScreen();
		});
	});

	describe('Privacy Policy', () => {
		it.each([
			['developerName', 'Example Ltd'],
			['developerContact', 'privacy@example.com'],
		])('should show the configured %s', async (key, value) => {
			const services = { ...createFakeServices(), [key]: value };

			await renderApp({ services, route: '/legal/privacy' });

			expect(screen.getByText(value)).toBeOnTheScreen();
		});

		it('should omit the developer until it is configured', async () => {
			await renderApp({ route: '/legal/privacy' });

			expect(getHeading('Privacy Policy')).toBeOnTheScreen();
			expect(screen.queryByText(/^(Developer|Contact)$/)).toBeNull();
		});
	});

	describe('purchase', () => {
		it('should buy the selected plan', async () => {
			const { billing } = await renderPaywall();

			await pressRadio('Annual');
			await pressButton('Buy annual plan');

			expect(billing.getAccount().subscription?.productId).toBe('dueward.pro.annual');
		});

		it('should return to the previous screen with Pro', async () => {
			await renderApp({ isPro: false, route: '/settings' });
			await pressButton('Free plan');

			await pressButton('Start free trial');

			expect(getButton('Dueward Pro')).toHaveTextContent(/Mar 9, 2027/);
		});

		it('should mark Buy as busy until the store replies', async () => {
			const { billing } = await renderPaywall();
			billing.setConnection('slow');

			await pressButton('Start free trial');

			expect(getButton('Start free trial')).toBeBusy();
		});

		it('should buy once on a double tap', async () => {
			const { billing } = await renderPaywall();

			await doublePressButton('Start free trial');

			expect(billing.getPurchaseCount()).toBe(1);
		});

		it.each([
			['cancelled', /Purchase canceled/],
			['failed', /didn't go through/],
			['pending', /purchase is pending/],
		] as const)('should stay on Free after a %s purchase', async (result, expectedMessage) => {
			const { billing, hasPro } = await renderPaywall();
			billing.setNextPurchaseResult(result);

			await pressButton('Start free trial');

			expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
			expect(hasPro()).toBe(false);
		});

		it('should allow another attempt after a declined request', async () => {
			const { billing, hasPro } = await renderPaywall();
			billing.setNextPurchaseResult('pending');
			await pressButton('Start free trial');

			await pressButton('Declined? Try again');
			await pressButton('Start free trial');

			expect(hasPro()).toBe(true);
		});

		it('should close when a pending purchase is approved', async () => {
			const { billing, getPathname } = await renderPaywall();
			billing.setNextPurchaseResult('pending');
			await pressButton('Start free trial');
			expect(getPathname()).toBe('/paywall');

			await runAction(billing.approvePendingPurchase);

			expect(getPathname()).toBe('/');
		});
	});

	describe('restore', () => {
		it('should report a restored subscription', async () => {
			const { billing, hasPro } = await renderPaywall();
			billing.setRestorablePurchase();

			await pressButton('Restore Purchases');

			expect(screen.getByText('Pro restored')).toBeOnTheScreen();
			expect(hasPro()).toBe(true);
		});

		it.each([
			['online', 'Nothing to restore on this store account'],
			['unreachable', 'Store unavailable, try later'],
		] as const)('should report the outcome with an %s store', async (connection, expectedText) => {
			const { billing } = await renderPaywall();
			billing.setConnection(connection);

			await pressButton('Restore Purchases');

			expect(screen.getByText(expectedText)).toBeOnTheScreen();
		});
	});

	describe('entitlement', () => {
		const invoices = buildInvoices({}, {}, {}, {});

		it('should use the cached Pro while the store is unavailable', async () => {
			const services = createFakeServices({ isPro: true });
			services.billing.setConnection('unreachable');
			const { getPathname } = await renderApp({ services, invoices });

			await pressButton('Add invoice');

			expect(getPathname()).toBe('/invoices/new');
		});

		it('should keep an invoice above the limit payable after a lapse', async () => {
			const { services } = await renderApp({ invoices, isPro: true, route: '/invoices/invoice-4' });
			await runAction(() => services.billing.setProEntitlement(false));

			await submitPayment('400');

			expect(screen.getByText('€600.00')).toBeOnTheScreen();
		});
	});
});
