import { buildClient, buildInvoice } from '@/__tests__/support/builders';
import type { ScreenState } from '@/e2e/screenStates/screenState';
import { callDevControl } from '@/e2e/support/devControls';

const RECORDS_AT_LIMIT = {
	clients: [buildClient()],
	invoices: ['1', '2', '3'].map((number) => buildInvoice({ id: number, number })),
};

const FREE_STATES: ScreenState[] = [
	{ name: 'paywall', isMain: true, buttons: ['Add invoice'], expectedText: 'Start free trial' },
	{
		name: 'paywall-no-trial',
		setUp: (page) => callDevControl(page, 'setTrialEligibility', false),
		buttons: ['Reports', 'Unlock with Pro'],
		expectedText: 'Buy monthly plan',
	},
	{
		name: 'paywall-loading',
		setUp: (page) => callDevControl(page, 'setStoreConnection', 'slow'),
		buttons: ['Add invoice'],
		expectedText: 'Loading prices…',
	},
	{
		name: 'paywall-unavailable',
		setUp: (page) => callDevControl(page, 'setStoreConnection', 'unreachable'),
		buttons: ['Add invoice'],
		expectedText: 'Store unavailable, try later',
	},
	{
		name: 'paywall-buying',
		route: '/paywall',
		setUp: (page) => callDevControl(page, 'setStoreConnection', 'slow'),
		buttons: ['Start free trial'],
		expectedText: 'Start free trial',
	},
	{
		name: 'paywall-pending',
		setUp: (page) => callDevControl(page, 'setNextPurchaseResult', 'pending'),
		buttons: ['Add invoice', 'Start free trial'],
		expectedText: 'Your purchase is pending',
	},
	{
		name: 'paywall-failed',
		setUp: (page) => callDevControl(page, 'setNextPurchaseResult', 'failed'),
		buttons: ['Add invoice', 'Start free trial'],
		expectedText: "didn't go through",
	},
	{
		name: 'paywall-nothing-to-restore',
		route: '/paywall?reason=sequence',
		buttons: ['Restore Purchases'],
		expectedText: 'Nothing to restore',
	},
];

export const PAYWALL_STATES: ScreenState[] = [
	...FREE_STATES.map((state) => ({ ...state, records: RECORDS_AT_LIMIT })),
	{ name: 'paywall-pro', route: '/paywall', expectedText: 'You have Pro' },
];
