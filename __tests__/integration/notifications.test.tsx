import { Linking } from 'react-native';

import { buildInvoice } from '@/__tests__/support/builders';
import { renderOnDevice, terminateApp } from '@/__tests__/support/device/renderOnDevice';
import { returnToForeground } from '@/__tests__/support/deviceEvents';
import { navigateBack, pressButton, submitPayment } from '@/__tests__/support/interactions';
import { getHeading } from '@/__tests__/support/screenQueries';

const invoices = [buildInvoice({ dueDate: '2027-03-25' })];

async function turnNotificationsOn() {
	const { device } = await renderOnDevice({ invoices });
	await pressButton('Turn on');
	return device;
}

async function denyPrompt() {
	const { device } = await renderOnDevice({ invoices });
	device.notifications.denyNextPrompt();
	await pressButton('Turn on');
	return device;
}

async function launchFromNotification() {
	const device = await turnNotificationsOn();
	await terminateApp();
	jest.setSystemTime(new Date('2027-03-26T09:00'));
	device.notifications.fireNotice();
	return renderOnDevice({ device });
}

describe('notifications on the production services', () => {
	describe('permission', () => {
		it('should not prompt at launch', async () => {
			const { device } = await renderOnDevice({ invoices });

			expect(device.notifications.getPromptCount()).toBe(0);
		});

		it('should schedule the follow-up after one tap on the Queue', async () => {
			const { notifications } = await turnNotificationsOn();

			expect(notifications.getPendingRequests()[0]).toMatchObject({
				content: { body: 'INV-1: Follow-up due', sound: true },
				trigger: { type: 'date', date: new Date('2027-03-26T09:00'), channelId: 'reminders' },
			});
		});

		it('should schedule nothing after a denial', async () => {
			const { notifications } = await denyPrompt();

			expect(notifications.getPendingRequests()).toEqual([]);
		});

		it('should link to system settings after a denial', async () => {
			const openSettings = jest.spyOn(Linking, 'openSettings');
			await denyPrompt();

			await pressButton('Open system settings');

			expect(openSettings).toHaveBeenCalledTimes(1);
		});

		it('should schedule once system settings allow it', async () => {
			const { notifications } = await denyPrompt();

			notifications.setPermission('granted');
			await returnToForeground();

			expect(notifications.getPendingRequests()[0]?.content.body).toBe('INV-1: Follow-up due');
		});
	});

	describe('a cold-start tap', () => {
		it('should open one Invoice Detail above the Queue', async () => {
			const { getPathname } = await launchFromNotification();
			expect(getHeading('INV-1')).toBeOnTheScreen();

			await navigateBack();

			expect(getPathname()).toBe('/');
		});

		it('should not repeat after a JavaScript reload', async () => {
			const { device } = await launchFromNotification();
			await terminateApp();

			const { getPathname } = await renderOnDevice({ device });

			expect(getPathname()).toBe('/');
		});
	});

	it('should show a banner in the foreground', async () => {
		const { notifications } = await turnNotificationsOn();

		expect(await notifications.getForegroundBehavior()).toMatchObject({
			shouldShowBanner: true,
			shouldPlaySound: true,
		});
	});

	it('should withdraw a delivered notification on full payment', async () => {
		const { notifications } = await turnNotificationsOn();
		notifications.deliverNotice();

		await pressButton(/, INV-1, /);
		await submitPayment('1000');

		expect(notifications.getDeliveredIds()).toEqual([]);
	});
});
