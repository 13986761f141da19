import { buildClient } from '@/__tests__/support/builders';
import { buildPaidInvoices } from '@/__tests__/support/paidInvoices';
import { EXTREME_RECORDS } from '@/e2e/screenStates/extremeRecords';
import type { ScreenState } from '@/e2e/screenStates/screenState';
import { getVisibleText } from '@/e2e/support/interactions';

const route = '/reports';

export const REPORT_STATES: ScreenState[] = [
	{ name: 'reports', isMain: true, route, expectedText: 'Collected' },
	{
		name: 'reports-forecast',
		isMain: true,
		route,
		setUp: (page) => getVisibleText(page, 'Promises kept').scrollIntoViewIfNeeded(),
		expectedText: 'Estimate',
	},
	{ name: 'reports-bucket', route, buttons: [/^8–30 days/], expectedText: '8–30 days overdue' },
	{
		name: 'reports-locked',
		isMain: true,
		route,
		isPro: false,
		expectedText: 'Reports are part of Pro',
	},
	{
		name: 'reports-empty',
		route,
		records: undefined,
		isPro: true,
		expectedText: 'Nothing to report',
	},
	{
		name: 'reports-all-paid',
		route,
		records: { clients: [buildClient()], ...buildPaidInvoices([2, 6, 35]) },
		isPro: true,
		expectedText: 'Nothing outstanding',
	},
	{
		name: 'reports-extreme',
		isMain: true,
		route,
		records: EXTREME_RECORDS,
		isPro: true,
		expectedText: 'Collected',
	},
];
