import { screen } from '@testing-library/react-native';

import {
	buildReminderEvent,
	buildPause,
	buildPayment,
	buildPromise,
} from '@/__tests__/support/builders';
import {
	doublePressButton,
	navigateBack,
	pressButton,
	pressMenuItem,
} from '@/__tests__/support/interactions';
import { renderInvoiceDetail } from '@/__tests__/support/renderApp';
import { buildInvoices } from '@/__tests__/support/scenario';
import {
	getButton,
	getListedNumbers,
	getQueueRows,
	queryButton,
} from '@/__tests__/support/screenQueries';

describe('Invoice Detail', () => {
	describe('content', () => {
		it('should show the total, paid and outstanding amounts', async () => {
			await renderInvoiceDetail({ payments: [buildPayment({ amountMinor: 40_000 })] });

			expect(screen.getByText('€1,000.00 total')).toBeOnTheScreen();
			expect(screen.getByText('€400.00 paid')).toBeOnTheScreen();
			expect(screen.getByText('€600.00')).toBeOnTheScreen();
		});

		it('should show no paid amount before the first payment', async () => {
			await renderInvoiceDetail();

			expect(screen.queryByText('€0.00 paid')).toBeNull();
		});

		it('should show when a paid invoice was received', async () => {
			await renderInvoiceDetail({ payments: [buildPayment({ amountMinor: 100_000 })] });

			expect(screen.getByText('Received Mar 1 · on time')).toBeOnTheScreen();
		});

		it('should show no zero balance on a paid invoice', async () => {
			await renderInvoiceDetail({ payments: [buildPayment({ amountMinor: 100_000 })] });

			expect(screen.queryByText('€0.00')).toBeNull();
		});

		it('should show the reference', async () => {
			await renderInvoiceDetail({ invoices: buildInvoices({ reference: 'PO 7731' }) });

			expect(screen.getByText('PO 7731')).toBeOnTheScreen();
		});

		it('should link to the client', async () => {
			const { getPathname } = await renderInvoiceDetail();

			await pressButton(/^Acme Studio/);

			expect(getPathname()).toBe('/clients/client-1');
		});

		it('should show earlier steps as skipped at 20 days overdue', async () => {
			await renderInvoiceDetail({ now: '2027-03-21' });

			expect(screen.getByLabelText('Step 2, Firm, Skipped')).toBeOnTheScreen();
			expect(screen.getByLabelText('Step 3, Firm, Today')).toBeOnTheScreen();
		});

		it('should show step 2 locked with its date on Free', async () => {
			const invoices = buildInvoices({ sequenceStep: 1 });

			await renderInvoiceDetail({
				invoices,
				events: [buildReminderEvent({ step: 1 })],
				now: '2027-03-03',
				isPro: false,
			});

			expect(screen.getByLabelText('Step 2, Firm, Mar 9, part of Pro')).toBeOnTheScreen();
		});
	});

	describe('history', () => {
		it('should restore the step when the latest reminder is removed', async () => {
			const invoices = buildInvoices({ sequenceStep: 1 });
			await renderInvoiceDetail({
				invoices,
				events: [buildReminderEvent({ step: 1 })],
				now: '2027-03-03',
			});

			await pressButton('Remove reminder');
			await pressButton('Remove');

			expect(screen.getByLabelText('Step 1, Friendly, Today')).toBeOnTheScreen();
		});
	});

	describe('archive', () => {
		it('should remove the invoice from the Queue', async () => {
			await renderInvoiceDetail({ invoices: buildInvoices({}, {}) });

			await pressMenuItem('Archive');
			await navigateBack();

			expect(getListedNumbers()).toEqual(['INV-2']);
		});

		it.each([
			[
				'Payment promised for Mar 10. Archiving clears this promise.',
				{ promises: [buildPromise()] },
			],
			[
				'Snoozed until Mar 10. Archiving ends this pause.',
				{ invoices: buildInvoices({ pause: buildPause() }) },
			],
		])('should first warn: %s', async (expectedMessage, records) => {
			await renderInvoiceDetail(records);

			await pressMenuItem('Archive');

			expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
		});

		it('should make the invoice active again on Unarchive', async () => {
			await renderInvoiceDetail({ invoices: buildInvoices({ status: 'archived' }) });

			await pressButton('Unarchive');

			expect(getButton('Prepare follow-up')).toBeOnTheScreen();
		});

		it('should open the Paywall on Unarchive at the Free limit', async () => {
			const invoices = buildInvoices({ status: 'archived' }, {}, {}, {});
			const { getPathname } = await renderInvoiceDetail({ invoices, isPro: false });

			await pressButton('Unarchive');

			expect(getPathname()).toBe('/paywall');
		});
	});

	describe('deleting the invoice', () => {
		it('should return to the Queue without it', async () => {
			await renderInvoiceDetail({ invoices: buildInvoices({}, {}) });

			await pressMenuItem('Delete');
			await pressButton('Delete');

			expect(getQueueRows()).toEqual(['Needs action today', 'INV-2']);
		});

		it('should also close its screen below the client', async () => {
			const { getPathname } = await renderInvoiceDetail();
			await pressButton(/^Acme Studio/);
			await pressButton(/, INV-1, /);
			await pressMenuItem('Delete');
			await pressButton('Delete');

			await navigateBack();

			expect(getPathname()).toBe('/');
		});

		it('should keep it on Cancel', async () => {
			const { store } = await renderInvoiceDetail();

			await pressMenuItem('Delete');
			await pressButton('Cancel');

			expect(store.state.getState().records.invoices).toHaveLength(1);
		});
	});

	describe('deleting the payment of a paid invoice', () => {
		const payments = [buildPayment({ amountMinor: 100_000 })];

		it('should warn that the invoice reopens', async () => {
			await renderInvoiceDetail({ payments });

			await pressButton('Delete payment of €1,000.00');

			expect(screen.getByText(/reopens the invoice/)).toBeOnTheScreen();
		});

		it('should reopen the invoice', async () => {
			await renderInvoiceDetail({ payments });
			await pressButton('Delete payment of €1,000.00');

			await pressButton('Delete');

			expect(getButton('Prepare follow-up')).toBeOnTheScreen();
		});

		it('should offer to archive the invoice at the Free limit', async () => {
			await renderInvoiceDetail({
				invoices: buildInvoices({}, {}, {}, {}),
				payments,
				isPro: false,
			});
			await pressButton('Delete payment of €1,000.00');

			await pressButton('Delete and archive');

			expect(screen.getByText('Archived')).toBeOnTheScreen();
			expect(queryButton(/^Delete payment/)).toBeNull();
		});
	});

	describe('undo', () => {
		async function pressButtons(names: string[]) {
			for (const name of names) await pressButton(name);
		}

		it.each([
			['Mark as sent', ['Prepare follow-up', 'Mark as sent']],
			['a payment', ['Log payment', 'Save payment']],
			['a promise', ['Record promise', 'Save promise']],
			['a pause', ['More actions', 'Pause', 'Save pause']],
			['Archive', ['More actions', 'Archive']],
		])('should restore the exact state before %s', async (_action, buttonNames) => {
			const { services, store } = await renderInvoiceDetail({
				settings: { notificationsOn: true },
			});
			const expectedRecords = store.state.getState().records;
			const expectedNotices = services.notifier.getScheduledNotices();
			await pressButtons(buttonNames);
			expect(services.notifier.getScheduledNotices()).not.toEqual(expectedNotices);

			await pressButton('Undo');

			expect(store.state.getState().records).toEqual(expectedRecords);
			expect(services.notifier.getScheduledNotices()).toEqual(expectedNotices);
		});

		it('should stay available after a failed write', async () => {
			const { services } = await renderInvoiceDetail();
			await pressMenuItem('Archive');
			services.storage.failNextWrite();

			await pressButton('Undo');

			expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
			expect(getButton('Undo')).toBeOnTheScreen();
		});

		it('should act once on a double tap', async () => {
			await renderInvoiceDetail();
			await pressMenuItem('Archive');

			await doublePressButton('Undo');

			expect(screen.getByText('Undone')).toBeOnTheScreen();
		});
	});
});
