import { buildClient, buildPayment, buildPromise } from '@/__tests__/support/builders';
import { type MessageOptions, renderMessage } from '@/__tests__/support/renderMessage';
import { buildInvoices } from '@/__tests__/support/scenario';

function renderBody(body: string, options: MessageOptions = {}) {
	return renderMessage({ ...options, templates: [{ stage: 'friendly', language: 'en', body }] })
		.text;
}

describe('buildMessage', () => {
	describe('values', () => {
		it.each([
			['March 31, 2026: 1 day', '2026-04-01'],
			['March 31, 2026: 10 days', '2026-04-10'],
		])('should read %p on %s', (expectedText, today) => {
			const invoices = buildInvoices({ dueDate: '2026-03-31' });
			expect(renderBody('{due_date}: {days_overdue}', { today, invoices })).toBe(expectedText);
		});

		it('should state the promised date in the promise follow-up', () => {
			const message = renderMessage(
				{ today: '2027-03-11', promises: [buildPromise()] },
				{ stage: 'promise_follow_up' },
			);
			expect(message.text).toContain('March 10, 2027');
		});

		it("should use the invoice's own currency", () => {
			const invoices = buildInvoices({ currency: 'USD', amountMinor: 2_453_036 }, {});
			expect(renderBody('{amount}', { invoices })).toBe('$24,530.36');
		});

		it('should insert a name that looks like a placeholder literally', () => {
			expect(renderBody('Hi {client}', { clients: [buildClient({ name: 'A$& {amount}' })] })).toBe(
				'Hi A$& {amount}',
			);
		});

		it('should not replace the prefix of a longer placeholder', () => {
			expect(renderBody('{client} {client_note} {constructor}')).toBe(
				'Acme Studio {client_note} {constructor}',
			);
		});

		it('should prefer the greeting name', () => {
			expect(
				renderBody('Hi {client}', { clients: [buildClient({ greetingName: 'Accounts' })] }),
			).toBe('Hi Accounts');
		});

		it('should use the default text on Free', () => {
			expect(renderBody('Custom', { isPro: false })).toContain('A friendly reminder');
		});
	});

	describe('placeholders', () => {
		const body = 'Pay {number}.\n\n{payment_instructions}\n\n{sign_off}';
		const settings = { senderName: 'Birch', paymentInstructions: 'IBAN 12' };

		it.each([
			[{}, 'Pay INV-1.\n\nThank you'],
			[{ senderName: 'Birch' }, 'Pay INV-1.\n\nThank you,\nBirch'],
			[
				{ paymentInstructions: 'IBAN 12' },
				'Pay INV-1.\n\nPayment instructions:\nIBAN 12\n\nThank you',
			],
			[
				{ senderName: '{client}', paymentInstructions: '{amount}  {reference}\n\n\n$&' },
				'Pay INV-1.\n\nPayment instructions:\n{amount}  {reference}\n\n\n$&\n\nThank you,\n{client}',
			],
		])('should place the sender details %j', (senderSettings, expectedText) => {
			expect(renderBody(body, { settings: senderSettings })).toBe(expectedText);
		});

		it.each([
			['A. {last_reminder} B.', 'A. B.'],
			['{payment_thanks} {last_reminder} B.', 'B.'],
			['Invoice {number} ({reference}).', 'Invoice INV-1.'],
			['A\n{signature}\nB', 'A\nB'],
			['{invoice_list}\n\nA', 'A'],
		])('should leave no gap in %j', (template, expectedText) => {
			expect(renderBody(template)).toBe(expectedText);
		});

		it("should keep the template's own spacing", () => {
			expect(renderBody('A  B\n\n\n  C')).toBe('A  B\n\n\n  C');
		});

		it('should put payment instructions without a placeholder last', () => {
			expect(renderBody('Hello\n\nPlease pay by Friday', { settings })).toBe(
				'Hello\n\nPlease pay by Friday\n\nPayment instructions:\nIBAN 12',
			);
		});

		it('should not sign a template without a placeholder for it', () => {
			expect(renderBody('{payment_instructions}\n\nBest,\nSam', { settings })).toBe(
				'Payment instructions:\nIBAN 12\n\nBest,\nSam',
			);
		});
	});

	describe('with included invoices', () => {
		const options = {
			invoices: buildInvoices(
				{ number: 'A-1', amountMinor: 10_000 },
				{ number: 'A-2', amountMinor: 25_000 },
				{ number: 'A-3', amountMinor: 700, currency: 'USD' },
				{ number: 'A-4', status: 'archived' },
			),
			payments: [buildPayment({ invoiceId: 'invoice-2', amountMinor: 5000 })],
		};

		it('should describe the total as that of the listed invoices', () => {
			const message = renderMessage(
				{
					...options,
					templates: [{ stage: 'firm', body: 'Pay {amount}.\n\n{invoice_list}\n\nThank you' }],
				},
				{ stage: 'firm', includedInvoiceIds: ['invoice-2'] },
			);
			expect(message.text.split('\n\n')).toEqual([
				'Pay €100.00.',
				'This invoice is also unpaid:\n• A-2: €200.00, due March 1, 2027',
				'Total of these 2 invoices, including A-1: €300.00',
				'Thank you',
			]);
		});

		it('should put a list without a placeholder last', () => {
			const { text } = renderMessage(
				{ ...options, templates: [{ stage: 'firm', body: '{amount} is open.\n\nThank you' }] },
				{ stage: 'firm', includedInvoiceIds: ['invoice-2'] },
			);
			expect(text).toMatch(/Thank you\n\nThis invoice[^]*€300\.00$/);
		});

		it('should name them on one line of a short text', () => {
			const { text } = renderMessage(options, {
				channel: 'text',
				includedInvoiceIds: ['invoice-2'],
			});
			expect(text).toContain('\nAlso open: A-2. Total of these 2 invoices: €300.00.');
		});

		it('should state in the subject that a reminder is the final one', () => {
			const { subject } = renderMessage(options, {
				stage: 'final',
				includedInvoiceIds: ['invoice-2'],
			});
			expect(subject).toBe('Final reminder: 2 unpaid invoices');
		});

		it('should total each currency separately', () => {
			expect(
				renderMessage(options, { includedInvoiceIds: ['invoice-2', 'invoice-3'] }).text,
			).toContain('€300.00 and $7.00');
		});

		it('should count them in the subject', () => {
			expect(
				renderMessage(options, { includedInvoiceIds: ['invoice-2', 'invoice-3'] }).subject,
			).toBe('Reminder: 3 unpaid invoices');
		});

		it.each(['invoice-1', 'invoice-4', 'deleted'])(
			'should omit %s, which marking as sent also omits',
			(invoiceId) => {
				expect(renderMessage(options, { includedInvoiceIds: [invoiceId] })).toEqual(
					renderMessage(options),
				);
			},
		);
	});
});
