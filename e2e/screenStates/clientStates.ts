import { buildClient } from '@/__tests__/support/builders';
import { EXTREME_RECORDS } from '@/e2e/screenStates/extremeRecords';
import type { ScreenState } from '@/e2e/screenStates/screenState';
import { fillField } from '@/e2e/support/interactions';

const route = '/clients/northfield';

export const CLIENT_STATES: ScreenState[] = [
	{ name: 'clients', isMain: true, route: '/clients', expectedText: 'Atelier Lumen' },
	{ name: 'clients-empty', records: undefined, route: '/clients', expectedText: 'No clients yet' },
	{
		name: 'clients-extreme',
		isMain: true,
		records: EXTREME_RECORDS,
		route: '/clients',
		expectedText: '5 invoices',
	},
	{ name: 'client', isMain: true, route, expectedText: 'Usually pays 8 days late' },
	{ name: 'client-disputed', route: '/clients/juniper', expectedText: 'Disputed' },
	{ name: 'client-promise-broken', route: '/clients/harbor', expectedText: 'Promise broken' },
	{
		name: 'client-new',
		records: { clients: [buildClient()] },
		route: '/clients/client-1',
		expectedText: 'No invoices yet',
	},
	{
		name: 'client-extreme',
		isMain: true,
		records: EXTREME_RECORDS,
		route: '/clients/client-1',
		expectedText: 'Outstanding',
	},
	{ name: 'client-free', route, isPro: false, expectedText: 'Payment history' },
	{ name: 'client-edit', isMain: true, route, buttons: ['Edit'], expectedText: 'Save client' },
	{
		name: 'client-delete-rejected',
		route,
		buttons: ['More actions', 'Delete client'],
		expectedText: "Can't delete this client",
	},
	{
		name: 'client-statement-warning',
		route: '/clients/juniper',
		buttons: [/Share statement/],
		expectedText: 'Archived invoices are left out',
	},
	{
		name: 'client-payment',
		isMain: true,
		route: '/clients/brightwater/payment',
		setUp: (page) => fillField(page, 'Amount received', '1000'),
		expectedText: 'INV-0148',
	},
	{
		name: 'client-payment-extreme',
		records: EXTREME_RECORDS,
		route: '/clients/client-1/payment',
		expectedText: 'Amount received',
	},
];
