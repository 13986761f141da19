import type { ScreenState } from '@/e2e/screenStates/screenState';
import { callDevControl } from '@/e2e/support/devControls';
import { fillField, getVisibleText } from '@/e2e/support/interactions';

const route = '/settings';

export const SETTINGS_STATES: ScreenState[] = [
	{ name: 'settings', isMain: true, route, expectedText: 'Reminder time' },
	{
		name: 'settings-end',
		route,
		setUp: (page) => getVisibleText(page, 'Version').scrollIntoViewIfNeeded(),
		expectedText: 'Version',
	},
	{
		name: 'settings-permission-denied',
		route,
		isPro: false,
		setUp: async (page) => {
			await callDevControl(page, 'setNotificationPermission', 'denied');
			await page.getByRole('switch', { name: 'Allow notifications' }).click();
		},
		expectedText: 'Open system settings',
	},
	{ name: 'settings-erase', route, buttons: ['Erase all data'], expectedText: 'Erase all data?' },
	{
		name: 'settings-details',
		route: '/settings/details',
		setUp: (page) => fillField(page, 'Name to sign with (optional)', 'Fieldnote Design'),
		expectedText: 'Preview',
	},
	{ name: 'templates', route: '/settings/templates', expectedText: 'Promise follow-up' },
	{ name: 'template', route: '/settings/templates/friendly', expectedText: 'Save template' },
	{
		name: 'template-preview',
		route: '/settings/templates/firm',
		setUp: async (page) => {
			await page.getByRole('combobox', { name: 'Language' }).selectOption('de');
			await getVisibleText(page, 'A real message has only').scrollIntoViewIfNeeded();
		},
		expectedText: 'A real message has only',
	},
	{
		name: 'template-pro-ended',
		route: '/settings/templates/friendly',
		setUp: (page) => callDevControl(page, 'setProEntitlement', false),
		expectedText: 'Pro has ended',
	},
	{
		name: 'template-invalid',
		route: '/settings/templates/friendly',
		setUp: (page) => fillField(page, 'Template', 'Hi {name}, invoice {number} is still open.'),
		expectedText: "isn't a placeholder",
	},
	{ name: 'legal-disclaimer', route: '/legal/disclaimer', expectedText: 'An organizing tool' },
	{ name: 'legal-terms', route: '/legal/terms', expectedText: 'Free and Pro' },
	{ name: 'legal-privacy', route: '/legal/privacy', expectedText: 'No account, no tracking' },
];
