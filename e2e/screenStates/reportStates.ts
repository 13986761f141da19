import { EXTREME_RECORDS } from '@/e2e/screenStates/extremeRecords';
import type { ScreenState } from '@/e2e/screenStates/screenState';
import { getVisibleText } from '@/e2e/support/interactions';

const route = '/reports';

export const REPORT_STATES: ScreenState[] = [
	{ name: 'reports', isMain: true, route, expectedText: 'How late' },
	{
		name: 'reports-forecast',
		route,
		setUp: (page) => getVisibleText(page, 'Promises kept').scrollIntoViewIfNeeded(),
		expectedText: 'Estimate',
	},
	{ name: 'reports-bucket', route, buttons: [/^8–30 days/], expectedText: '8–30 days overdue' },
	{ name: 'reports-locked', route, isPro: false, expectedText: 'Reports are part of Pro' },
	{
		name: 'reports-empty',
		route,
		records: undefined,
		isPro: true,
		expectedText: 'Nothing to report',
	},
	{
		name: 'reports-extreme',
		isMain: true,
		route,
		records: EXTREME_RECORDS,
		isPro: true,
		expectedText: 'How late',
	},
];
