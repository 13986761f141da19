import { fireEventAsync, screen } from '@testing-library/react-native';

import { buildInvoice } from '@/__tests__/support/builders';
import {
	enterText,
	navigateBack,
	pressButton,
	pressRadio,
	setSwitch,
} from '@/__tests__/support/interactions';
import { buildPressEvent } from '@/__tests__/support/pressEvent';
import { renderApp } from '@/__tests__/support/renderApp';
import {
	getButton,
	getFieldMessage,
	getFieldValue,
	getHeading,
	getRadio,
	getSwitchValue,
} from '@/__tests__/support/screenQueries';

const TEMPLATE_ROUTE = '/settings/templates/friendly';
const invoices = [buildInvoice()];

describe('Settings', () => {
	it('should keep the appearance after a relaunch', async () => {
		const { relaunchApp } = await renderApp({ route: '/settings' });

		await pressRadio('Dark');
		await relaunchApp({ route: '/settings' });

		expect(getRadio('Dark')).toBeChecked();
	});

	it('should keep a switch unchanged after a failed write', async () => {
		const { services } = await renderApp({ route: '/settings' });
		services.storage.failNextWrite();

		await setSwitch('Promise reminders', false);

		expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
		expect(getSwitchValue('Promise reminders')).toBe(true);
	});

	it("should link to the store's subscription page", async () => {
		const { services } = await renderApp({ isPro: true, route: '/settings' });
		const openManagement = jest.spyOn(services.billing, 'openSubscriptionManagement');

		await pressButton('Manage subscription');

		expect(openManagement).toHaveBeenCalledTimes(1);
	});

	it('should open the disclaimer', async () => {
		await renderApp({ route: '/settings' });

		await pressButton('Disclaimer');

		expect(screen.getByText(/accounting, legal, collection or financial advice/)).toBeOnTheScreen();
	});

	describe('Erase all data', () => {
		it('should leave a fresh install', async () => {
			const { relaunchApp } = await renderApp({ invoices, route: '/settings' });
			await pressButton('Erase all data');

			await pressButton('Erase everything');
			await relaunchApp();

			expect(getHeading('No invoices yet')).toBeOnTheScreen();
		});

		it('should cancel the pending notices', async () => {
			const settings = { notificationsOn: true };
			const { services } = await renderApp({ invoices, settings, route: '/settings' });
			expect(services.notifier.getScheduledNotices()).toHaveLength(1);

			await pressButton('Erase all data');
			await pressButton('Erase everything');

			expect(services.notifier.getScheduledNotices()).toEqual([]);
		});

		it('should keep the records on Cancel', async () => {
			const { store } = await renderApp({ invoices, route: '/settings' });

			await pressButton('Erase all data');
			await pressButton('Cancel');

			expect(store.state.getState().records.invoices).toHaveLength(1);
		});
	});
});

describe('Your details', () => {
	it('should appear at the end of a message', async () => {
		await renderApp({ invoices, isPro: false, route: '/settings/details' });
		await enterText('Name to sign with (optional)', 'Northwind Design');
		await enterText('Payment instructions (optional)', 'Account 12345678');

		await pressButton('Save details');
		await pressButton('Send friendly reminder');

		expect(getFieldValue('Message')).toMatch(/Account 12345678\n\nThank you,\nNorthwind Design$/);
	});

	it('should reject a name above 80 characters', async () => {
		await renderApp({ route: '/settings/details' });

		await enterText('Name to sign with (optional)', 'x'.repeat(81));
		await pressButton('Save details');

		expect(getFieldMessage('Name to sign with (optional)')).toBe('Use at most 80 characters');
	});
});

describe('Message templates', () => {
	const templates = [{ stage: 'friendly' as const, body: 'Hello , please pay.' }];

	it('should be used by the next message of their stage', async () => {
		await renderApp({ invoices, route: '/settings/templates' });
		await pressButton('Friendly reminder');
		await enterText('Template', '{client}, {number} is open.');
		await pressButton('Save template');

		await navigateBack();
		await pressButton('Send friendly reminder');

		expect(getFieldValue('Message')).toBe('Acme Studio, INV-1 is open.');
	});

	it('should insert a placeholder at the cursor', async () => {
		await renderApp({ templates, route: TEMPLATE_ROUTE });
		const selectionEvent = { nativeEvent: { selection: { start: 6, end: 6 } } };
		await fireEventAsync(screen.getByLabelText('Template'), 'selectionChange', selectionEvent);

		await pressButton('Client');

		expect(getFieldValue('Template')).toBe('Hello {client}, please pay.');
	});

	it('should preview the text while it is edited', async () => {
		await renderApp({ route: TEMPLATE_ROUTE });

		await enterText('Template', 'Dear {client}');

		expect(screen.getByText('Dear Example Studio')).toBeOnTheScreen();
	});

	it('should reject an unknown placeholder', async () => {
		await renderApp({ route: TEMPLATE_ROUTE });

		await enterText('Template', '{client} {client_note}');
		await pressButton('Save template');

		expect(getFieldMessage('Template')).toMatch(/^\{client_note\} isn't a placeholder/);
	});

	it('should reset to the default text', async () => {
		const { store } = await renderApp({ templates, route: TEMPLATE_ROUTE });

		await pressButton('Reset to default');
		await pressButton('Save template');

		expect(store.state.getState().records.templates).toEqual([]);
	});
});

describe('a second tap that lands on the dialog of Erase all data', () => {
	async function tapButton(name: string, pageY: number, timestamp: number) {
		await fireEventAsync.press(getButton(name), buildPressEvent({ pageX: 190, pageY, timestamp }));
	}

	it.each([
		['be ignored', 200, 5, 1],
		['erase', 600, 5, 0],
		['erase', 200, 60, 0],
	])(
		'should %s after %i ms at a distance of %i points',
		async (_outcome, intervalMs, distance, expectedCount) => {
			const { store } = await renderApp({ invoices: [buildInvoice()] });
			await pressButton('Settings');

			await tapButton('Erase all data', 430, 10_000);
			await tapButton('Erase everything', 430 + distance, 10_000 + intervalMs);

			expect(store.state.getState().records.invoices).toHaveLength(expectedCount);
		},
	);
});
