import {
	buildClient,
	buildReminderEvent,
	buildTimestamp,
	buildInvoice,
	buildPayment,
} from '@/__tests__/support/builders';
import { buildImportMemory } from '@/__tests__/support/importMemory';
import { EXTREME_RECORDS } from '@/e2e/screenStates/extremeRecords';
import { buildQueueRecords } from '@/e2e/screenStates/queueRecords';
import type { ScreenState } from '@/e2e/screenStates/screenState';
import { callDevControl } from '@/e2e/support/devControls';
import { fillField } from '@/e2e/support/interactions';

const ONE_INVOICE = { clients: [buildClient()], invoices: [buildInvoice()] };
const AFTER_FINAL_REMINDER = {
	clients: [buildClient()],
	invoices: [buildInvoice({ dueDate: '2026-11-25', sequenceStep: 4 })],
	events: [buildReminderEvent({ stage: 'final', step: 4, at: buildTimestamp('2026-12-30') })],
};

export const QUEUE_STATES: ScreenState[] = [
	{ name: 'queue', isMain: true, expectedText: 'Needs action today' },
	{ name: 'queue-empty', isMain: true, records: undefined, expectedText: 'No invoices yet' },
	{
		name: 'queue-upcoming',
		isPro: true,
		records: buildQueueRecords(3, 5),
		expectedText: 'Upcoming',
	},
	{ name: 'queue-free', isPro: false, expectedText: 'Log payment or upgrade' },
	{ name: 'queue-nothing-due', records: ONE_INVOICE, expectedText: 'Nothing due today' },
	{
		name: 'queue-all-paid',
		records: {
			...ONE_INVOICE,
			payments: [buildPayment({ amountMinor: 100_000, date: '2027-01-07' })],
		},
		expectedText: 'All paid',
	},
	{
		name: 'queue-backup-hint',
		now: '2027-03-10T09:41:00Z',
		records: ONE_INVOICE,
		buttons: ['Not now'],
		expectedText: 'Back up now',
	},
	{
		name: 'queue-import-hint',
		records: {
			...ONE_INVOICE,
			settings: { importMemory: buildImportMemory('2026-12-17') },
		},
		buttons: ['Not now'],
		expectedText: 'Last import 22 days ago',
	},
	{
		name: 'queue-notification-offer',
		isMain: true,
		now: '2027-02-26T09:41:00Z',
		records: ONE_INVOICE,
		expectedText: 'Get a nudge on Tuesday?',
	},
	{
		name: 'detail-whats-next',
		records: AFTER_FINAL_REMINDER,
		route: '/invoices/invoice-1',
		expectedText: 'Still unpaid after the final step',
	},
	{
		name: 'sheet-whats-next',
		isMain: true,
		records: AFTER_FINAL_REMINDER,
		buttons: ["Decide what's next"],
		expectedText: 'Check again in two weeks',
	},
	{ name: 'schedule', isMain: true, route: '/settings/schedule', expectedText: 'Skip weekends' },
	{
		name: 'schedule-invalid',
		route: '/settings/schedule',
		async setUp(page) {
			await fillField(page, 'Step 2, days after the due date', '21');
			await fillField(page, 'Step 4, days after the due date', '400');
		},
		buttons: ['Save schedule'],
		expectedText: 'Must be more than 21',
	},
	{ name: 'queue-extreme', isMain: true, records: EXTREME_RECORDS, expectedText: 'Outstanding' },
	{ name: 'search', isMain: true, route: '/search', expectedText: /\d+ invoices/ },
	{
		name: 'search-no-result',
		route: '/search',
		setUp: (page) => fillField(page, 'Search invoices', 'zeppelin'),
		expectedText: 'No matches',
	},
	{
		name: 'load-failed',
		setUp: (page) => callDevControl(page, 'simulateReadFailure'),
		expectedText: "Couldn't open your invoices",
		isErrorExpected: true,
	},
	{
		name: 'unexpected-error',
		// An invoice without its client makes the Queue throw.
		setUp: (page) => callDevControl(page, 'loadRecords', { invoices: [buildInvoice()] }),
		expectedText: 'Something went wrong',
		isErrorExpected: true,
	},
	{ name: 'unknown-route', route: '/no/such/page', expectedText: 'Page not found' },
];
