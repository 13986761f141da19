import { screen } from '@testing-library/react-native';

import { renderOnDevice, terminateApp } from '@/__tests__/support/device/renderOnDevice';
import { returnToForeground } from '@/__tests__/support/deviceEvents';
import { pressButton, runAction } from '@/__tests__/support/interactions';
import { getButton, queryButton } from '@/__tests__/support/screenQueries';
import type { PurchaseResult } from '@/services/billing';

const route = '/settings';

/** Opens the Paywall from Settings, and buys the monthly plan on 2 March for 30 days. */
async function startTrial(result: PurchaseResult = 'purchased') {
	const { device } = await renderOnDevice({ route });
	device.store.setNextPurchaseResult(result);
	await pressButton('Free plan');
	await pressButton('Start free trial');
	return device;
}

describe('purchases on the production services', () => {
	it('should return to Settings with Pro', async () => {
		await startTrial();

		expect(getButton('Dueward Pro')).toBeOnTheScreen();
	});

	it('should keep Pro on an offline launch', async () => {
		const device = await startTrial();
		await terminateApp();
		device.store.disconnectNetwork();

		await renderOnDevice({ device, route });

		expect(getButton('Dueward Pro')).toBeOnTheScreen();
	});

	describe('a pending purchase', () => {
		it('should replace the trial offer after a relaunch', async () => {
			const device = await startTrial('pending');
			await terminateApp();

			await renderOnDevice({ device, route: '/paywall' });

			expect(screen.getByText(/Your purchase is pending/)).toBeOnTheScreen();
			expect(queryButton('Start free trial')).toBeNull();
		});

		it('should unlock Pro on approval', async () => {
			const { store } = await startTrial('pending');

			await runAction(() => store.approvePendingPurchase());

			expect(getButton('Dueward Pro')).toBeOnTheScreen();
		});

		it('should be acknowledged at the launch after its approval', async () => {
			const device = await startTrial('pending');
			await terminateApp();
			device.store.approvePendingPurchase();

			await renderOnDevice({ device });

			expect(device.store.getSubscription()).toMatchObject({ isAcknowledged: true });
		});

		it('should be cleared on the day after it was declined', async () => {
			const { store } = await startTrial('pending');
			store.declinePendingPurchase();
			jest.setSystemTime(new Date('2027-03-03T12:30'));

			await returnToForeground();

			expect(getButton('Start free trial')).toBeOnTheScreen();
		});
	});

	describe('Restore Purchases', () => {
		it.each([
			['Pro restored', 'setRestorablePurchase'],
			['Restore canceled', 'cancelNextRestore'],
			['Store unavailable, try later', 'disconnectNetwork'],
		] as const)('should report %p after %s', async (expectedText, storeControl) => {
			const { device } = await renderOnDevice({ route });
			device.store[storeControl]();

			await pressButton('Restore Purchases');

			expect(screen.getByText(expectedText)).toBeOnTheScreen();
		});
	});

	describe('the day after the period ends', () => {
		it.each([
			['Free plan', 'expireSubscription'],
			['Dueward Pro', 'disconnectNetwork'],
		] as const)('should show %p after %s', async (expectedPlan, storeControl) => {
			const { store } = await startTrial();
			store[storeControl]();
			jest.setSystemTime(new Date('2027-04-02T12:00'));

			await returnToForeground();

			expect(getButton(expectedPlan)).toBeOnTheScreen();
		});
	});
});
