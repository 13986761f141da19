import type { ScreenState } from '@/e2e/screenStates/screenState';
import { callDevControl } from '@/e2e/support/devControls';

const route = '/invoices/inv-0142/message';

export const MESSAGE_STATES: ScreenState[] = [
	{ name: 'message', isMain: true, route, expectedText: 'step 3 of 4' },
	{ name: 'message-free', route, isPro: false, expectedText: 'part of Pro' },
	{ name: 'message-heads-up', route: '/invoices/inv-0149/message', expectedText: 'Heads-up' },
	{
		name: 'message-promise',
		route: '/invoices/inv-0139/message',
		expectedText: 'Promise follow-up',
	},
	{ name: 'message-early', route: '/invoices/inv-0144/message', expectedText: 'would be early' },
	{
		name: 'message-combined',
		route: '/invoices/inv-0148/message',
		setUp: (page) => page.getByRole('switch').click(),
		expectedText: 'Include 3 other overdue invoices',
	},
	{ name: 'message-copied', route, buttons: ['Copy'], expectedText: 'Mark as sent?' },
	{
		name: 'message-no-app',
		route,
		setUp: (page) => callDevControl(page, 'setCanOpenUrls', false),
		buttons: ['Email'],
		expectedText: 'No email app found',
	},
	{ name: 'message-next', isMain: true, route, buttons: ['Mark as sent'], expectedText: '2 of 4' },
];
