import {
	buildClient,
	buildReminderEvent,
	buildEventBase,
	buildPayment,
	buildPromise,
	buildTimestamp,
	buildWriteOff,
} from '@/__tests__/support/builders';
import { renderMessage } from '@/__tests__/support/renderMessage';
import { buildInvoices } from '@/__tests__/support/scenario';
import { MESSAGE_LANGUAGES } from '@/domain/messages/languages';
import type { FollowUpEvent } from '@/types/records';

const today = '2027-03-10';
const reminder = buildReminderEvent({ at: buildTimestamp('2027-03-02', '23:30'), step: 1 });
const laterEventBase = { ...buildEventBase(), id: 'event-2', at: buildTimestamp('2027-03-04') };
const call: FollowUpEvent = {
	...laterEventBase,
	kind: 'call_logged',
	outcome: 'spoke',
	previousStep: 0,
};

describe('the facts of a draft', () => {
	it('should all appear in a firm reminder', () => {
		const message = renderMessage(
			{
				today,
				clients: [buildClient({ name: 'Acme Studio Ltd' })],
				invoices: buildInvoices({ reference: 'PO 7731', sequenceStep: 1 }),
				payments: [buildPayment({ amountMinor: 40_000 })],
				events: [reminder],
				settings: { senderName: 'Birch', paymentInstructions: 'IBAN 12' },
			},
			{ stage: 'firm' },
		);

		expect([message.subject, ...message.text.split('\n\n')]).toEqual([
			'Overdue: invoice INV-1 (PO 7731)',
			'Hello Acme Studio,',
			'Invoice INV-1 (PO 7731) was due on March 1, 2027 and is now 9 days overdue. Thank you for the €400.00 received so far. The open balance is €600.00. I sent you a reminder on March 2.',
			"Please arrange payment by March 15, or tell me the date I can expect it. If something is holding it up, I'd like to know.",
			'Payment instructions:\nIBAN 12',
			'Thank you,\nBirch',
		]);
	});

	it.each([
		['pre_due', '2027-02-26', 'is due on March 1, 2027.'],
		['pre_due', '2027-02-28', 'is due tomorrow, March 1, 2027.'],
		['pre_due', '2027-03-01', 'is due today, March 1, 2027.'],
		['friendly', '2027-03-02', 'was due yesterday, March 1, 2027.'],
		['friendly', '2027-03-03', 'was due on March 1, 2027, 2 days ago.'],
	] as const)('should make a %s text on %s say %p', (stage, date, expectedText) => {
		expect(renderMessage({ today: date }, { stage }).text).toContain(expectedText);
	});

	it('should not thank for a credit', () => {
		const writeOffs = [buildWriteOff({ reason: 'credit', amountMinor: 1500 })];
		expect(renderMessage({ today, writeOffs }).text).toContain(
			'9 days ago. The open balance is €985.00.',
		);
	});

	it.each(MESSAGE_LANGUAGES)('should phrase steps 2 and 3 differently in %s', (language) => {
		const options = { today, clients: [buildClient({ language })] };
		expect(renderMessage(options, { stage: 'firm', step: 3 }).text).not.toBe(
			renderMessage(options, { stage: 'firm', step: 2 }).text,
		);
	});

	describe('the last reminder', () => {
		it.each<[string, FollowUpEvent[]]>([
			['no earlier contact', []],
			['only a call', [call]],
			['a reminder dated after today', [buildReminderEvent({ at: buildTimestamp('2028-03-02') })]],
			['a reminder to a former client', [reminder, { ...laterEventBase, kind: 'client_changed' }]],
		])('should not be mentioned at step 3 with %s', (_history, events) => {
			const { text } = renderMessage({ today: '2027-03-21', events }, { stage: 'firm', step: 3 });
			expect(text).not.toMatch(/reminder|again|previous|earlier/i);
		});

		it('should keep its date after a later call', () => {
			expect(renderMessage({ today, events: [reminder, call] }).text).toContain(
				'I sent you a reminder on March 2.',
			);
		});

		it('should have its year when it is long ago', () => {
			expect(renderMessage({ today: '2028-03-10', events: [reminder] }).text).toContain(
				'I sent you a reminder on March 2, 2027.',
			);
		});
	});

	describe('a broken promise', () => {
		it('should not ask for more than is outstanding after a credit', () => {
			const { text } = renderMessage(
				{
					today: '2027-03-12',
					promises: [buildPromise({ amountMinor: 80_000 })],
					writeOffs: [buildWriteOff({ date: '2027-03-11', amountMinor: 50_000 })],
				},
				{ stage: 'promise_follow_up' },
			);
			expect(text).toContain('send €500.00 by March 17?');
		});

		it('should ask for what is left of the promised amount', () => {
			const { text } = renderMessage(
				{
					today: '2027-03-11',
					promises: [buildPromise({ amountMinor: 25_000 })],
					payments: [buildPayment({ date: '2027-03-05', amountMinor: 10_000 })],
				},
				{ stage: 'promise_follow_up' },
			);
			expect(text).toContain('send €150.00 by March 16?');
		});
	});

	describe('a missed instalment', () => {
		const plan = { interval: 'weekly', startDate: '2027-03-10' } as const;
		const promises = [buildPromise({ amountMinor: 30_000, plan })];

		it.each([
			['2027-03-11', ['€300.00', '€300.00']],
			['2027-03-17', ['€300.00', '€300.00']],
			['2027-03-18', ['€600.00', '€600.00']],
		])('should name only the overdue instalments on %s', (date, expectedAmounts) => {
			const { text } = renderMessage({ today: date, promises }, { stage: 'promise_follow_up' });
			expect(text.match(/€[\d,]+\.\d\d/g)).toEqual(expectedAmounts);
		});

		it.each([
			['You promised {amount}.', 'the plan is now €300.00 behind'],
			['{promised_amount} of {amount} is late.', '€300.00 of €1,000.00 is late.'],
			['Any news on {number}?', 'Any news on INV-1?'],
		])('should, with the template %p, say %p', (body, expectedText) => {
			const stage = 'promise_follow_up';
			const { text } = renderMessage(
				{ today: '2027-03-11', promises, templates: [{ stage, language: 'en', body }] },
				{ stage },
			);
			expect(text).toContain(expectedText);
		});

		it('should not add the whole balance to a total', () => {
			const { text } = renderMessage(
				{ today: '2027-03-11', promises, invoices: buildInvoices({}, {}) },
				{ stage: 'promise_follow_up', includedInvoiceIds: ['invoice-2'] },
			);
			expect(text).toContain('• INV-2: €1,000.00, due March 1, 2027\n\nCould you send €300.00');
		});
	});

	describe.each(['text', 'whatsapp'] as const)('on the %s channel', (channel) => {
		it('should give a short text that names the sender', () => {
			expect(
				renderMessage(
					{ settings: { senderName: 'Birch', paymentInstructions: 'IBAN 12' } },
					{ channel },
				).text,
			).toBe(
				'Hello Acme Studio, a friendly reminder that invoice INV-1 was due yesterday, March 1. Could you pay the €1,000.00 balance by March 7?\nPayment instructions:\nIBAN 12\nBirch',
			);
		});

		it('should omit the year of a recent promised date', () => {
			const { text } = renderMessage(
				{ today: '2027-03-11', promises: [buildPromise()] },
				{ stage: 'promise_follow_up', channel },
			);
			expect(text).toContain('I had noted March 10 as');
		});

		it('should omit payment instructions that do not fit', () => {
			const settings = { senderName: 'Birch', paymentInstructions: 'x'.repeat(300) };
			expect(renderMessage({ settings }, { channel }).text).toMatch(/by March 7\?\nBirch$/);
		});

		it('should keep the thanks when only the payment instructions do not fit', () => {
			const options = {
				settings: { paymentInstructions: 'x'.repeat(300) },
				payments: [buildPayment()],
			};
			expect(renderMessage(options, { channel }).text).toContain('Thank you for the €400.00');
		});

		it('should use a customized template as written', () => {
			const body = 'Please pay. '.repeat(40).trim();
			const templates = [{ stage: 'friendly', language: 'en', body } as const];
			expect(renderMessage({ templates }, { channel }).text).toBe(body);
		});
	});
});
