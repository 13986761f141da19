import { screen } from '@testing-library/react-native';

import { buildClient, buildReminderEvent } from '@/__tests__/support/builders';
import { enterText, pressButton, pressRadio } from '@/__tests__/support/interactions';
import { renderMessagePreview } from '@/__tests__/support/renderMessagePreview';
import { buildInvoices } from '@/__tests__/support/scenario';
import { getButton, getFieldValue } from '@/__tests__/support/screenQueries';

/** Adds a paragraph below the greeting. */
async function insertParagraph(paragraph: string) {
	await enterText('Message', getFieldValue('Message').replace('\n\n', `\n\n${paragraph}\n\n`));
}

async function submitPaymentFromPreview(amount: string) {
	await pressButton('Already paid?');
	await enterText('Amount', amount);
	await pressButton('Save payment');
}

describe('client line', () => {
	it("should show the last contact about any of the client's invoices", async () => {
		await renderMessagePreview({
			invoices: buildInvoices({}, {}),
			events: [buildReminderEvent({ invoiceId: 'invoice-2', channel: 'email' })],
		});

		expect(screen.getByText('Step 3 of 4 · Last contact: friendly email, Mar 2')).toBeOnTheScreen();
	});

	it("should show the client's note", async () => {
		await renderMessagePreview({ clients: [buildClient({ contactNote: 'Pays on Fridays' })] });

		expect(screen.getByText('Pays on Fridays')).toBeOnTheScreen();
	});
});

describe('details added in place', () => {
	it("should put the sender's details into an edited text", async () => {
		await renderMessagePreview();
		await insertParagraph('I hope the launch went well.');

		await pressButton('Add your name and how to pay');
		await enterText('Name to sign with (optional)', 'Sam Reed');
		await enterText('Payment instructions (optional)', 'Account 12345678');
		await pressButton('Save details');

		expect(getFieldValue('Message')).toMatch(/launch went well.*Account 12345678.*Sam Reed$/s);
	});

	it('should put the greeting name into an edited text', async () => {
		await renderMessagePreview();
		await pressRadio('Email');
		await insertParagraph('I hope the launch went well.');

		await pressButton(/^To, /);
		await enterText('Greeting name (optional)', 'Dana');
		await pressButton('Save recipient');

		expect(getFieldValue('Message')).toMatch(/^Hello Dana,\n\nI hope the launch went well/);
	});

	it('should show a new address as the recipient', async () => {
		await renderMessagePreview();
		await pressRadio('Email');

		await pressButton(/^To, /);
		await enterText('Email (optional)', 'a@example.com b@example.com');
		await pressButton('Save recipient');

		expect(getButton('To, a@example.com, b@example.com')).toBeOnTheScreen();
	});
});

describe('language', () => {
	it('should be stored with the client', async () => {
		const { store } = await renderMessagePreview();

		await pressButton('Language, English');
		await pressRadio('German');

		expect(store.state.getState().records.clients).toMatchObject([{ language: 'de' }]);
	});

	it('should replace an edited text only after a confirmation', async () => {
		await renderMessagePreview();
		await enterText('Message', 'Any news?');
		await pressButton('Language, English');

		await pressRadio('German');
		await pressButton('Discard');

		expect(getFieldValue('Message')).toContain('Rechnung INV-1');
	});
});

describe('a template without a language on a German device', () => {
	it.each([
		["It's German", '1. März 2027: 20 Tagen'],
		["It's English", 'March 1, 2027: 20 days'],
	])('should be filled in one language after "%s"', async (button, expectedText) => {
		await renderMessagePreview({
			locale: { languageTag: 'de-DE' },
			templates: [{ stage: 'firm', body: '{due_date}: {days_overdue}' }],
		});

		await pressButton(button);

		expect(getFieldValue('Message')).toBe(expectedText);
	});
});

describe('Already paid?', () => {
	it('should put the new balance into an edited text', async () => {
		await renderMessagePreview();
		await insertParagraph('I hope the launch went well.');

		await submitPaymentFromPreview('400');

		expect(getFieldValue('Message')).toMatch(/launch went well.*€600\.00/s);
	});

	it('should warn when a rewritten text cannot take the new balance', async () => {
		await renderMessagePreview();
		await enterText('Message', 'You owe me €1,000');

		await submitPaymentFromPreview('400');

		expect(screen.getByText(/^Your wording is kept/)).toBeOnTheScreen();
	});

	it('should close an edited message after a full payment', async () => {
		const { getPathname } = await renderMessagePreview();
		await enterText('Message', 'Any news?');

		await submitPaymentFromPreview('1000');

		expect(getPathname()).toBe('/');
	});
});
