import { screen } from '@testing-library/react-native';

import {
	buildReminderEvent,
	buildInvoice,
	buildPayment,
	buildPromise,
	buildTimestamp,
} from '@/__tests__/support/builders';
import { pressButton } from '@/__tests__/support/interactions';
import { renderApp, type RenderAppOptions } from '@/__tests__/support/renderApp';
import { buildInvoices } from '@/__tests__/support/scenario';
import {
	getButton,
	getFieldValue,
	getHeading,
	getListedNumbers,
	getQueueRows,
} from '@/__tests__/support/screenQueries';

function renderQueue(options: RenderAppOptions) {
	return renderApp({ now: '2027-03-21', ...options });
}

// An invoice is EUR 1,000.00 and due on 2027-03-01 unless a test sets it.
describe('Queue', () => {
	describe('list', () => {
		it('should group the invoices into three sections', async () => {
			const invoices = buildInvoices({}, { dueDate: '2027-04-15' }, {});
			const promises = [buildPromise({ promisedDate: '2027-03-25' })];

			await renderQueue({ invoices, promises });

			expect(getQueueRows()).toEqual([
				'Needs action today',
				'INV-3',
				'Promised',
				'INV-1',
				'Upcoming',
				'INV-2',
			]);
		});

		it('should list each invoice once on a tablet', async () => {
			const invoices = buildInvoices({}, { dueDate: '2027-04-15' });

			await renderQueue({ invoices, window: { width: 1024, height: 768 } });

			expect(getListedNumbers()).toEqual(['INV-1', 'INV-2']);
		});

		it('should show the balance of a partly paid invoice', async () => {
			const invoices = buildInvoices({ amountMinor: 200_000, dueDate: '2027-03-16' });

			await renderQueue({ invoices, payments: [buildPayment({ amountMinor: 100_000 })] });

			expect(getButton(/, INV-1, /)).toHaveAccessibleName(
				/Acme Studio.*€1,000\.00.*5 days overdue/,
			);
		});

		it('should total each currency separately', async () => {
			const dollarInvoice = { currency: 'USD', amountMinor: 1_226_518 };

			await renderQueue({
				invoices: buildInvoices({}, { dueDate: '2027-04-15' }, dollarInvoice, dollarInvoice),
			});

			expect(screen.getByText('€2,000.00')).toBeOnTheScreen();
			expect(screen.getByText('$24,530.36')).toBeOnTheScreen();
		});

		it('should show the next date when nothing is due today', async () => {
			await renderQueue({ invoices: buildInvoices({ dueDate: '2027-04-15' }) });

			expect(screen.getByText('Nothing due today')).toBeOnTheScreen();
			expect(screen.getByText('Next follow-up: Fri, Apr 16')).toBeOnTheScreen();
		});

		it.each([
			['INV-1', [{ dueDate: '2027-03-23' }]],
			['2 invoices', [{ dueDate: '2027-03-23' }, { dueDate: '2027-03-24' }]],
		])('should mention a waiting heads-up for %s when nothing is due', async (subject, fields) => {
			await renderQueue({ invoices: buildInvoices(...fields) });

			expect(
				screen.getByText(`Next follow-up: Wed, Mar 24 You can send a heads-up for ${subject}`),
			).toBeOnTheScreen();
		});

		it('should show the all-paid state when every invoice is paid', async () => {
			const payments = [buildPayment({ amountMinor: 100_000 })];

			await renderQueue({ invoices: [buildInvoice()], payments });

			expect(getHeading('All paid')).toBeOnTheScreen();
		});
	});

	describe('chip', () => {
		it.each([
			['Send heads-up', { dueDate: '2027-03-24' }, '/invoices/invoice-1/message'],
			['Log payment or upgrade', { sequenceStep: 1 }, '/invoices/invoice-1'],
		] as const)(
			'should open the screen for "%s" on Free',
			async (chipLabel, fields, expectedPathname) => {
				const { getPathname } = await renderQueue({
					invoices: buildInvoices(fields),
					isPro: false,
				});

				await pressButton(chipLabel);

				expect(getPathname()).toBe(expectedPathname);
			},
		);

		it.each([
			['Check promise · Mar 25', {}],
			['Check promise · €100.00 by Mar 25', { amountMinor: 50_000 }],
			[
				'Check promise · €200.00 by Apr 25',
				{ amountMinor: 30_000, plan: { interval: 'monthly', startDate: '2027-03-25' } },
			],
		] as const)('should read "%s" after 400.00 toward the promise %j', async (label, fields) => {
			await renderQueue({
				invoices: [buildInvoice()],
				promises: [buildPromise({ promisedDate: '2027-03-25', ...fields })],
				payments: [buildPayment({ date: '2027-03-20', amountMinor: 40_000 })],
			});

			expect(getButton(label)).toBeOnTheScreen();
		});

		it('should open the Payment Sheet after the final reminder', async () => {
			const events = [
				buildReminderEvent({ stage: 'final', step: 4, at: buildTimestamp('2027-03-17') }),
			];
			await renderQueue({ invoices: buildInvoices({ sequenceStep: 4 }), events });

			await pressButton('Log payment');

			expect(getFieldValue('Amount')).toBe('1000.00');
		});
	});

	describe('tap count', () => {
		it('should open the share sheet in 2 taps', async () => {
			const { services } = await renderQueue({ invoices: [buildInvoice()], isPro: false });

			await pressButton('Send firm reminder');
			await pressButton('Share');

			expect(services.sharing.getSharedItems()).toHaveLength(1);
		});

		it('should log a full payment in 3 taps', async () => {
			await renderQueue({ invoices: [buildInvoice()] });

			await pressButton(/, INV-1, /);
			await pressButton('Log payment');
			await pressButton('Save payment');

			expect(screen.getByText('Paid in full')).toBeOnTheScreen();
		});

		it('should share four invoices of one client as one message in 2 taps', async () => {
			const recentInvoice = { dueDate: '2027-03-18' };
			const invoices = buildInvoices({}, recentInvoice, recentInvoice, recentInvoice);
			const { services } = await renderQueue({ invoices, isPro: true });

			await pressButton('Send firm reminder');
			await pressButton('Share');

			expect(services.sharing.getSharedItems().map(({ text }) => text)).toEqual([
				expect.stringMatching(/INV-1.*INV-2.*INV-3.*INV-4.*€4,000\.00/s),
			]);
		});
	});
});
