import { buildClient, buildInvoice, buildPayment } from '@/__tests__/support/builders';
import { EXTREME_RECORDS } from '@/e2e/screenStates/extremeRecords';
import type { ScreenState } from '@/e2e/screenStates/screenState';
import { callDevControl } from '@/e2e/support/devControls';
import { fillField } from '@/e2e/support/interactions';

const ONE_INVOICE = { clients: [buildClient()], invoices: [buildInvoice()] };

export const QUEUE_STATES: ScreenState[] = [
	{ name: 'queue', isMain: true, expectedText: 'Needs action today' },
	{ name: 'queue-empty', isMain: true, records: undefined, expectedText: 'No invoices yet' },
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
		expectedText: 'Back up now',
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
