import type { Page } from '@playwright/test';

import { buildClient, buildInvoice } from '@/__tests__/support/builders';
import { EXTREME_RECORDS } from '@/e2e/screenStates/extremeRecords';
import type { ScreenState } from '@/e2e/screenStates/screenState';
import { callDevControl } from '@/e2e/support/devControls';
import { pressButtons } from '@/e2e/support/interactions';

const route = '/invoices/inv-0142/message';
const emailRoute = `${route}?channel=email`;
const callRoute = '/invoices/inv-0139/message?channel=call';
const firstMessage = {
	now: '2027-03-03T09:41:00Z',
	records: { clients: [buildClient()], invoices: [buildInvoice()] },
	route: '/invoices/invoice-1/message',
};

async function payPartOfRewrittenMessage(page: Page): Promise<void> {
	await page.getByRole('textbox', { name: 'Message' }).fill('Any news on the $2,300.00?');
	await pressButtons(page, 'Already paid?');
	await page.getByRole('textbox', { name: 'Amount' }).fill('300');
	await pressButtons(page, 'Save payment');
}

async function reloadInGerman(page: Page): Promise<void> {
	await page.addInitScript(() => Object.defineProperty(navigator, 'language', { value: 'de-DE' }));
	await page.reload();
}

export const MESSAGE_STATES: ScreenState[] = [
	{ name: 'message', isMain: true, route: emailRoute, expectedText: 'Step 3 of 4' },
	{ name: 'message-first', isMain: true, ...firstMessage, expectedText: 'Step 1 of 4' },
	{
		name: 'message-extreme',
		isMain: true,
		records: EXTREME_RECORDS,
		route: '/invoices/invoice-0/message?channel=email',
		expectedText: 'Subject',
	},
	{ name: 'message-text', route: `${route}?channel=text`, expectedText: 'Add a number' },
	{ name: 'message-call', isMain: true, route: callRoute, expectedText: 'What to say' },
	{ name: 'message-free', route, isPro: false, expectedText: 'part of Pro' },
	{ name: 'message-heads-up', route: '/invoices/inv-0149/message', expectedText: 'Heads-up' },
	{ name: 'message-promise', route: '/invoices/inv-0139/message', expectedText: /^Promise$/ },
	{ name: 'message-early', route: '/invoices/inv-0144/message', expectedText: 'would be early' },
	{
		name: 'message-combined',
		route: '/invoices/inv-0140/message',
		setUp: (page) => page.getByRole('switch').check(),
		expectedText: 'Include 3 other overdue invoices',
	},
	{ name: 'message-omitted', route: '/invoices/inv-0148/message', expectedText: 'but left out' },
	{
		name: 'message-conflict',
		route,
		setUp: payPartOfRewrittenMessage,
		expectedText: 'Your wording is kept',
	},
	{
		name: 'message-template-language',
		...firstMessage,
		records: {
			...firstMessage.records,
			templates: [{ stage: 'friendly', body: '{number} ist seit {days_overdue} offen.' }],
		},
		isPro: true,
		setUp: reloadInGerman,
		expectedText: 'Which language',
	},
	{ name: 'message-copied', route, buttons: ['Copy'], expectedText: 'Mark as sent?' },
	{
		name: 'message-no-app',
		route: emailRoute,
		setUp: (page) => callDevControl(page, 'setCanOpenUrls', false),
		buttons: ['Open in Email'],
		expectedText: 'No email app found',
	},
	{ name: 'message-next', isMain: true, route, buttons: ['Mark as sent'], expectedText: 'Up next' },
	{
		name: 'message-paid',
		route,
		buttons: ['Already paid?', 'Save payment'],
		expectedText: 'Paid in full',
	},
	{
		name: 'sheet-recipient',
		route: emailRoute,
		buttons: [/^To, /],
		expectedText: 'Save recipient',
	},
	{
		name: 'sheet-sender',
		...firstMessage,
		buttons: [/^Add your name/],
		expectedText: 'Save details',
	},
	{ name: 'sheet-language', route, buttons: [/^Language, /], expectedText: 'Portuguese' },
	{
		name: 'sheet-call',
		isMain: true,
		route: callRoute,
		buttons: ['Already called?'],
		expectedText: 'No answer',
	},
];
