import { buildClient, buildPayment, buildPromise } from '@/__tests__/support/builders';
import { buildInvoices, createScenario } from '@/__tests__/support/scenario';
import type { MessageInput } from '@/domain/followUp/reminders';
import { buildMessage } from '@/domain/messages/messages';

type Options = Parameters<typeof createScenario>[0];

const STAGES = ['pre_due', 'friendly', 'firm', 'final', 'promise_follow_up'] as const;

function renderMessage(options: Options, input: Partial<MessageInput> = {}) {
	const scenario = createScenario(options);
	return buildMessage(
		scenario.getRecords(),
		{ invoiceId: 'invoice-1', stage: 'friendly', ...input },
		scenario.getContext(),
	);
}

function renderBody(body: string, options: Options = {}) {
	return renderMessage({ ...options, templates: [{ stage: 'friendly', body }] }).text;
}

describe('buildMessage', () => {
	describe.each(STAGES)('the default %s text', (stage) => {
		const options = {
			payments: [buildPayment({ amountMinor: 40_000 })],
			promises: [buildPromise()],
		};

		it('should leave no placeholder', () => {
			const { subject, text } = renderMessage(options, { stage });
			expect(subject + text).not.toMatch(/[{}]/);
		});

		it('should ask for the outstanding amount', () => {
			expect(renderMessage(options, { stage }).text.match(/€[\d,]+\.\d\d/g)).toEqual(['€600.00']);
		});

		it('should name the invoice in the subject', () => {
			expect(renderMessage(options, { stage }).subject).toContain('INV-1');
		});

		it('should contain no untrue or threatening phrase', () => {
			expect(renderMessage(options, { stage }).text).not.toMatch(
				/1 days|again|previous|earlier|legal|court|collection|you promised|failed/i,
			);
		});
	});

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

	describe('sender details', () => {
		it.each([
			[{}, 'Pay INV-1.\n\nThank you'],
			[{ senderName: 'Birch' }, 'Pay INV-1.\n\nThank you,\nBirch'],
			[{ senderName: 'Than' }, 'Pay INV-1.\n\nThank you,\nThan'],
			[
				{ paymentInstructions: 'IBAN 12' },
				'Pay INV-1.\n\nPayment instructions:\nIBAN 12\n\nThank you',
			],
			[
				{ senderName: '{client}', paymentInstructions: '{amount}' },
				'Pay INV-1.\n\nPayment instructions:\n{amount}\n\nThank you,\n{client}',
			],
		])('should include %j without a gap', (settings, expectedText) => {
			expect(renderBody('Pay {number}.\n\nThank you', { settings })).toBe(expectedText);
		});

		it.each([
			['Pay {number}.', 'Pay INV-1.\n\nBirch Co.'],
			['Pay {number}.\n\nRegards,\nAccounts', 'Pay INV-1.\n\nRegards,\nAccounts\nBirch Co.'],
			['Pay {number}.\n\nThanks!', 'Pay INV-1.\n\nThanks!\nBirch Co.'],
			['Pay {number}.\n\nRegards,\nBirch Co.', 'Pay INV-1.\n\nRegards,\nBirch Co.'],
			['Pay {number}.\n\nThanks from Birch Co.!', 'Pay INV-1.\n\nThanks from Birch Co.!'],
		])('should sign %j once', (body, expectedText) => {
			expect(renderBody(body, { settings: { senderName: 'Birch Co.' } })).toBe(expectedText);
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

		it('should add their balances to the template', () => {
			const message = renderMessage(
				{ ...options, templates: [{ stage: 'firm', body: 'Pay {amount}.\n\nThank you' }] },
				{ stage: 'firm', includedInvoiceIds: ['invoice-2'] },
			);
			expect(message.text.split('\n\n')).toEqual([
				'Pay €100.00.',
				'This invoice is also unpaid:\n• A-2: €200.00, due March 1, 2027',
				'Total open, including A-1: €300.00',
				'Thank you',
			]);
		});

		it('should list them between the amount and the request', () => {
			const body = 'Hello,\n\n{amount} is open.\n\nPlease pay today.\n\nThank you';
			const { text } = renderMessage(
				{ ...options, templates: [{ stage: 'firm', body }] },
				{ stage: 'firm', includedInvoiceIds: ['invoice-2'] },
			);
			expect(text).toMatch(/is open\.\n\nThis invoice[^]*€300\.00\n\nPlease pay today/);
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
