import { screen } from '@testing-library/react-native';

import { buildClient, buildInvoice, buildPromise } from '@/__tests__/support/builders';
import { navigateBack, pressButton, selectDate } from '@/__tests__/support/interactions';
import { renderApp, type RenderAppOptions } from '@/__tests__/support/renderApp';
import { buildInvoices } from '@/__tests__/support/scenario';
import { getButton, getHeading, getQueueRows } from '@/__tests__/support/screenQueries';

const DETAIL_ROUTE = '/invoices/invoice-1';
const settings = { notificationsOn: true };

function renderCheck(options: RenderAppOptions = {}) {
	return renderApp({ isPro: false, now: '2027-03-21', ...options });
}

describe('Check 1: empty start', () => {
	it('should show the empty Queue with its Add button on a fresh install', async () => {
		await renderCheck();

		expect(getHeading('No invoices yet')).toBeOnTheScreen();
		expect(getButton('Add invoice')).toBeOnTheScreen();
		expect(screen.getByText(/does not give accounting or legal advice/)).toBeOnTheScreen();
	});

	it('should not request a sign-in', async () => {
		await renderCheck();

		expect(screen.queryByText(/sign (in|up)|log in|password/i)).toBeNull();
	});
});

describe('Check 2: Free limit', () => {
	it('should open the Paywall instead of the form with 3 active invoices', async () => {
		const { getPathname } = await renderCheck({ invoices: buildInvoices({}, {}, {}) });

		await pressButton('Add invoice');

		expect(getPathname()).toBe('/paywall');
		expect(screen.queryByLabelText('Invoice number', { includeHiddenElements: true })).toBeNull();
	});
});

describe('Check 3: queue order', () => {
	it.each([
		{ tier: 'Free', isPro: false },
		{ tier: 'Pro', isPro: true },
	])('should list the 20-day invoice first with the firm chip on $tier', async ({ isPro }) => {
		const invoices = buildInvoices({ dueDate: '2027-03-18' }, { dueDate: '2027-03-01' });

		await renderCheck({ invoices, isPro });

		expect(getQueueRows()).toEqual(['Needs action today', 'INV-2', 'INV-1']);
		expect(screen.getByHintText('For invoice INV-2')).toHaveAccessibleName('Send firm reminder');
	});
});

describe('Check 4: copy and mark sent', () => {
	async function sendCopiedReminder({ isPro = false } = {}) {
		const invoices = buildInvoices({ dueDate: '2027-03-19' });
		const { services } = await renderCheck({ invoices, settings, isPro, route: DETAIL_ROUTE });
		await pressButton('Prepare follow-up');
		await pressButton('Copy');
		expect(getHeading('Mark as sent?')).toBeOnTheScreen();
		await pressButton('Mark as sent');
		return services;
	}

	it('should put the friendly text on the clipboard', async () => {
		const { sharing } = await sendCopiedReminder();

		expect(sharing.getClipboardText()).toMatch(
			/Acme Studio.*friendly reminder.*INV-1.*March 19, 2027.*2 days.*€1,000\.00/s,
		);
	});

	it('should add the reminder to the history', async () => {
		await sendCopiedReminder();

		expect(screen.getByText('Friendly reminder sent')).toBeOnTheScreen();
	});

	it('should show the next step 6 days later', async () => {
		await sendCopiedReminder();

		expect(screen.getByLabelText(/^Step 2, Firm, Mar 27/)).toBeOnTheScreen();
	});

	it('should reschedule the notice to the date of the next step on Pro', async () => {
		const { notifier } = await sendCopiedReminder({ isPro: true });

		expect(notifier.getScheduledNotices()[0]?.fireAt).toBe('2027-03-27T09:00:00.000Z');
	});
});

describe('Check 5: nothing sent automatically', () => {
	async function cancelPreparedMessage() {
		const clients = [buildClient({ email: 'billing@example.com', phone: '+12025550143' })];
		const app = await renderCheck({ clients, invoices: [buildInvoice()], route: DETAIL_ROUTE });
		await pressButton('Prepare follow-up');
		await navigateBack();
		expect(app.getPathname()).toBe(DETAIL_ROUTE);
		return app;
	}

	it('should add no event', async () => {
		const { store } = await cancelPreparedMessage();

		expect(store.state.getState().records.events).toEqual([]);
	});

	it('should pass the message to no other app', async () => {
		const { services } = await cancelPreparedMessage();

		expect(services.sharing.getSharedItems()).toEqual([]);
		expect(services.sharing.getClipboardText()).toBeUndefined();
		expect(services.appLauncher.getOpenedUrls()).toEqual([]);
	});
});

describe('Check 6: promise pause', () => {
	async function recordPromiseInFourDays() {
		const invoices = [buildInvoice()];
		const { services } = await renderCheck({ invoices, settings, route: DETAIL_ROUTE });
		await pressButton('Record promise');
		await selectDate('Promised date', '2027-03-25');
		await pressButton('Save promise');
		return services;
	}

	it('should list the overdue invoice under Promised', async () => {
		await recordPromiseInFourDays();

		await navigateBack();

		expect(getQueueRows()).toEqual(['Promised', 'INV-1']);
	});

	it('should schedule no follow-up notice before the promised date', async () => {
		const { notifier } = await recordPromiseInFourDays();

		expect(notifier.getScheduledNotices()).toMatchObject([
			{ fireAt: '2027-03-25T09:00:00.000Z', text: 'INV-1: Payment promised today' },
			{ fireAt: '2027-03-26T09:00:00.000Z', text: 'INV-1: Follow-up due' },
			{ fireAt: '2027-03-29T09:00:00.000Z', text: 'INV-1: Follow-up due' },
			{ fireAt: '2027-04-05T09:00:00.000Z', text: 'INV-1: Follow-up due' },
		]);
	});
});

describe('Check 7: broken promise', () => {
	async function launchOnDayAfterPromise() {
		const promises = [buildPromise({ promisedDate: '2027-03-21' })];
		const { services, relaunchApp } = await renderCheck({
			invoices: [buildInvoice()],
			promises,
			settings,
		});
		services.setNow('2027-03-22T08:00');
		await relaunchApp();
		return services;
	}

	it('should show the promise as broken', async () => {
		await launchOnDayAfterPromise();

		await pressButton(/, INV-1, /);

		expect(screen.getByText('Promise broken')).toBeOnTheScreen();
	});

	it('should make a follow-up due today', async () => {
		await launchOnDayAfterPromise();

		expect(getQueueRows()).toEqual(['Needs action today', 'INV-1']);
		expect(getButton('Follow up on promise')).toBeOnTheScreen();
	});

	it('should schedule a notice for today', async () => {
		const { notifier } = await launchOnDayAfterPromise();

		expect(notifier.getScheduledNotices()[0]?.fireAt).toBe('2027-03-22T09:00:00.000Z');
	});
});
