import type { Page } from '@playwright/test';

import { EXTREME_RECORDS } from '@/e2e/screenStates/extremeRecords';
import type { ScreenState } from '@/e2e/screenStates/screenState';
import { callDevControl } from '@/e2e/support/devControls';
import { fillField, pressButton } from '@/e2e/support/interactions';

const route = '/invoices/inv-0142';
const planRoute = '/invoices/inv-0127';

async function enterPlan(page: Page, amount: string, interval: string): Promise<void> {
	await pressButton(page, 'Record promise');
	await fillField(page, 'Amount (optional)', amount);
	await page.getByRole('radio', { name: interval, exact: true }).click();
}

const FORM_STATES: ScreenState[] = [
	{
		name: 'form',
		isMain: true,
		route: '/invoices/new?clientId=northfield',
		expectedText: 'New invoice',
	},
	{
		name: 'form-invalid',
		records: undefined,
		buttons: ['Add invoice', 'Save invoice'],
		expectedText: 'Enter an amount',
	},
	{
		name: 'form-save-failed',
		route: `${route}/edit`,
		setUp: (page) => callDevControl(page, 'failNextWrite'),
		buttons: ['Save invoice'],
		expectedText: "Couldn't save, try again",
		isErrorExpected: true,
	},
	{
		name: 'form-discard',
		route: '/invoices/new',
		setUp: (page) => fillField(page, 'Amount', '1450'),
		buttons: ['Back'],
		expectedText: 'Discard changes?',
	},
];

const DETAIL_STATES: ScreenState[] = [
	{ name: 'detail', isMain: true, route, expectedText: 'Next: firm reminder' },
	{ name: 'detail-free', route, isPro: false, expectedText: 'is part of Pro' },
	{ name: 'detail-promised', route: '/invoices/inv-0144', expectedText: 'Payment promised' },
	{ name: 'detail-promise-broken', route: '/invoices/inv-0139', expectedText: 'Promise broken' },
	{ name: 'detail-plan', isMain: true, route: planRoute, expectedText: 'Monthly plan' },
	{
		name: 'detail-plan-missed',
		route: planRoute,
		buttons: [/^Delete payment/, 'Delete'],
		expectedText: '24 days late',
	},
	{
		name: 'detail-plan-long',
		route,
		setUp: (page) => enterPlan(page, '10', 'Weekly'),
		buttons: ['Save promise'],
		expectedText: 'Weekly plan',
	},
	{ name: 'detail-short-paid', route: '/invoices/inv-0135', expectedText: 'Bank fee' },
	{ name: 'detail-written-off', route: '/invoices/inv-0126', expectedText: 'Reopen invoice' },
	{ name: 'detail-disputed', route: '/invoices/inv-0145', expectedText: 'Disputed until' },
	{
		name: 'detail-paid',
		isMain: true,
		route,
		buttons: ['Log payment', 'Save payment'],
		expectedText: 'Paid in full',
	},
	{ name: 'detail-archived', route: '/invoices/inv-0131', expectedText: 'Unarchive' },
	{ name: 'detail-not-found', route: '/invoices/none', expectedText: 'Invoice no longer exists' },
	{
		name: 'detail-extreme',
		isMain: true,
		records: EXTREME_RECORDS,
		route: '/invoices/invoice-4',
		expectedText: 'Prepare follow-up',
	},
];

const SHEET_STATES: ScreenState[] = [
	{
		name: 'sheet-payment',
		isMain: true,
		route,
		buttons: ['Log payment'],
		expectedText: 'Save payment',
	},
	{
		name: 'sheet-payment-invalid',
		route,
		setUp: async (page) => {
			await pressButton(page, 'Log payment');
			await fillField(page, 'Amount', '2,500.00');
		},
		buttons: ['Save payment'],
		expectedText: 'Amount exceeds',
	},
	{
		name: 'sheet-payment-save-failed',
		route,
		setUp: (page) => callDevControl(page, 'failNextWrite'),
		buttons: ['Log payment', 'Save payment'],
		expectedText: "Couldn't save, try again",
		isErrorExpected: true,
	},
	{
		name: 'sheet-promise',
		route: '/invoices/inv-0144',
		buttons: ['Edit promise'],
		expectedText: 'Clear promise',
	},
	{
		name: 'sheet-promise-plan',
		isMain: true,
		route,
		setUp: (page) => enterPlan(page, '800', 'Monthly'),
		expectedText: '3 payments in all',
	},
	{
		name: 'sheet-promise-paused',
		route: '/invoices/inv-0145',
		buttons: ['Record promise'],
		expectedText: 'ends this pause',
	},
	{
		name: 'sheet-payment-instalment',
		route: planRoute,
		buttons: ['Log payment'],
		expectedText: 'Full · ',
	},
	{
		name: 'sheet-payment-short',
		isMain: true,
		route: planRoute,
		setUp: async (page) => {
			await pressButton(page, 'Log payment');
			await fillField(page, 'Amount', '1,185.00');
		},
		expectedText: 'Write off the last',
	},
	{ name: 'sheet-payment-edit', route, buttons: [/^Edit payment/], expectedText: 'Edit payment' },
	{
		name: 'sheet-write-off',
		isMain: true,
		route,
		buttons: ['More actions', /^Write off/],
		expectedText: 'Save write-off',
	},
	{
		name: 'sheet-note-edit',
		route: '/invoices/inv-0131',
		buttons: [/^Event canceled/],
		expectedText: 'Delete note',
	},
	{ name: 'sheet-menu', route, buttons: ['More actions'], expectedText: 'View client' },
	{ name: 'sheet-pause', route, buttons: ['More actions', /^Pause/], expectedText: 'Save pause' },
	{ name: 'sheet-note', route, buttons: ['Add note'], expectedText: 'Save note' },
];

const DIALOG_STATES: ScreenState[] = [
	{
		name: 'dialog-delete',
		route,
		buttons: ['More actions', 'Delete'],
		expectedText: 'Delete INV-0142?',
	},
	{
		name: 'dialog-remove-reminder',
		route,
		buttons: ['Remove reminder'],
		expectedText: 'Remove this reminder?',
	},
	{
		name: 'dialog-delete-payment-at-limit',
		route: '/invoices/inv-0141',
		isPro: false,
		buttons: [/^Delete payment/],
		expectedText: 'Delete and archive',
	},
	{
		name: 'dialog-archive-promised',
		route: planRoute,
		buttons: ['More actions', /^Archive/],
		expectedText: 'Archiving clears this promise',
	},
];

export const INVOICE_STATES = [...FORM_STATES, ...DETAIL_STATES, ...SHEET_STATES, ...DIALOG_STATES];
