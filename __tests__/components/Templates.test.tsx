import { fireEventAsync, screen } from '@testing-library/react-native';

import { buildInvoice } from '@/__tests__/support/builders';
import {
	enterText,
	navigateBack,
	pressButton,
	runAction,
	selectOption,
} from '@/__tests__/support/interactions';
import { renderApp } from '@/__tests__/support/renderApp';
import { getFieldMessage, getFieldValue } from '@/__tests__/support/screenQueries';

const TEMPLATE_ROUTE = '/settings/templates/friendly';
const invoices = [buildInvoice()];

describe('Message templates', () => {
	const templates = [{ stage: 'friendly' as const, body: 'Hello , please pay.' }];

	it('should be used by the next message of their stage', async () => {
		await renderApp({ invoices, route: '/settings/templates' });
		await pressButton('Friendly reminder');
		await enterText('Template', '{client}, {number} is open.');
		await pressButton('Save template');

		await navigateBack();
		await pressButton('Send friendly reminder');

		expect(getFieldValue('Message')).toBe('Acme Studio, INV-1 is open.');
	});

	it('should insert a placeholder at the cursor', async () => {
		await renderApp({ templates, route: TEMPLATE_ROUTE });
		const selectionEvent = { nativeEvent: { selection: { start: 6, end: 6 } } };
		await fireEventAsync(screen.getByLabelText('Template'), 'selectionChange', selectionEvent);

		await pressButton('Client');

		expect(getFieldValue('Template')).toBe('Hello {client}, please pay.');
	});

	it('should preview the text while it is edited', async () => {
		await renderApp({ route: TEMPLATE_ROUTE });

		await enterText('Template', 'Dear {client}');

		expect(screen.getByText(/^Dear Example Studio/)).toBeOnTheScreen();
	});

	it('should preview where the blocks without a placeholder go', async () => {
		await renderApp({ templates, settings: { lastCurrency: 'GBP' }, route: TEMPLATE_ROUTE });

		expect(
			screen.getByText(/please pay\. This invoice is also unpaid.*£1,650\.00 Payment instructions/),
		).toBeOnTheScreen();
	});

	it('should be saved in the chosen language', async () => {
		const { store } = await renderApp({ route: TEMPLATE_ROUTE });

		await selectOption('Language', 'de');
		await enterText('Template', 'Guten Tag {client}');
		await pressButton('Save template');

		expect(store.state.getState().records.templates).toEqual([
			{ stage: 'friendly', language: 'de', body: 'Guten Tag {client}' },
		]);
	});

	it('should ask before a change of language discards edits', async () => {
		await renderApp({ route: TEMPLATE_ROUTE });
		await enterText('Template', 'Dear {client}');

		await selectOption('Language', 'de');
		await pressButton('Keep editing');

		expect(getFieldValue('Template')).toBe('Dear {client}');
	});

	it('should keep unsaved text when Pro ends', async () => {
		const { services } = await renderApp({ route: TEMPLATE_ROUTE });
		await enterText('Template', 'Dear {client}');

		await runAction(() => services.billing.setProEntitlement(false));

		expect(screen.getByText(/^Pro has ended/)).toBeOnTheScreen();
		expect(getFieldValue('Template')).toBe('Dear {client}');
	});

	it('should reject an unknown placeholder', async () => {
		await renderApp({ route: TEMPLATE_ROUTE });

		await enterText('Template', '{client} {client_note}');
		await pressButton('Save template');

		expect(getFieldMessage('Template')).toMatch(/^\{client_note\} isn't a placeholder/);
	});

	it('should reset to the default text', async () => {
		const { store } = await renderApp({ templates, route: TEMPLATE_ROUTE });

		await pressButton('Reset to default');
		await pressButton('Save template');

		expect(store.state.getState().records.templates).toEqual([]);
	});
});

describe('Sender details', () => {
	it('should appear at the end of a message', async () => {
		await renderApp({ invoices, isPro: false, route: '/settings/details' });
		await enterText('Name to sign with (optional)', 'Northwind Design');
		await enterText('Payment instructions (optional)', 'Account 12345678');

		await pressButton('Save details');
		await pressButton('Send friendly reminder');

		expect(getFieldValue('Message')).toMatch(/Account 12345678\n\nThank you,\nNorthwind Design$/);
	});

	it('should reject a name above 80 characters', async () => {
		await renderApp({ route: '/settings/details' });

		await enterText('Name to sign with (optional)', 'x'.repeat(81));
		await pressButton('Save details');

		expect(getFieldMessage('Name to sign with (optional)')).toBe('Use at most 80 characters');
	});
});
