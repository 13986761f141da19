import {
	buildClient,
	buildReminderEvent,
	buildEventBase,
	buildPayment,
	buildPromise,
	buildTimestamp,
	buildWriteOff,
	type RecordOverrides,
} from '@/__tests__/support/builders';
import { getDocumentText } from '@/__tests__/support/documentText';
import { buildInvoices, createScenario, type Scenario } from '@/__tests__/support/scenario';
import { buildHistoryFile } from '@/domain/messages/historyFile';
import type { FollowUpEvent } from '@/types/records';

function buildFile(overrides: RecordOverrides = {}) {
	const scenario = createScenario({ today: '2027-03-21', ...overrides });
	return buildHistoryFile(scenario.getRecords(), 'invoice-1', scenario.getContext());
}

function getHistoryText(overrides: RecordOverrides) {
	return getDocumentText(buildFile(overrides).html);
}

function getScenarioText(scenario: Scenario) {
	return getDocumentText(
		buildHistoryFile(scenario.getRecords(), 'invoice-1', scenario.getContext()).html,
	);
}

describe('buildHistoryFile', () => {
	it('should name the file after the invoice and the date', () => {
		expect(buildFile().fileName).toBe('Invoice history INV-1 2027-03-21.pdf');
	});

	it('should list what happened by date, oldest first', () => {
		const scenario = createScenario();
		scenario.markSent('friendly', { channel: 'email' });
		scenario.savePromise('2027-03-10');
		scenario.setToday('2027-03-12');
		scenario.logPayment(40_000, { date: '2027-03-09' });

		expect(getScenarioText(scenario)).toContain(
			[
				'Feb 1, 2027 Invoice issued €1,000.00',
				'Mar 1, 2027 Payment due',
				'Mar 2, 2027 Friendly reminder sent by email',
				'Mar 2, 2027 Payment promised by March 10, 2027',
				'Mar 9, 2027 Payment received -€400.00',
				'Mar 11, 2027 Promised payment not received in full',
				'Balance due €600.00',
			].join(' '),
		);
	});

	it.each(['pre_due', 'promise_follow_up'] as const)(
		"should list another invoice's %s message as a plain reminder",
		(stage) => {
			const scenario = createScenario({ invoices: buildInvoices({}, {}) });
			scenario.markSent(stage, { invoiceId: 'invoice-2', includedInvoiceIds: ['invoice-1'] });

			expect(getScenarioText(scenario)).toContain('Mar 2, 2027 Reminder sent');
		},
	);

	it('should state the terms of a payment plan', () => {
		const scenario = createScenario();
		scenario.savePromise('2027-03-31', { amountMinor: 40_000, interval: 'monthly' });

		expect(getScenarioText(scenario)).toContain(
			'Payment plan agreed: €400.00 every month, first payment by March 31, 2027 Balance due',
		);
	});

	it.each([
		['spoke', 'Mar 2, 2027 Phone call Balance'],
		['no_answer', 'Mar 2, 2027 Phone call, no answer Balance'],
	] as const)('should list a call with outcome %s', (outcome, expectedText) => {
		const call: FollowUpEvent = {
			...buildEventBase(),
			kind: 'call_logged',
			outcome,
			previousStep: 0,
		};
		expect(getHistoryText({ events: [call] })).toContain(expectedText);
	});

	it("should be in the client's language", () => {
		expect(
			getHistoryText({
				clients: [buildClient({ language: 'de' })],
				events: [buildReminderEvent()],
			}),
		).toContain('02.03.2027 Freundliche Zahlungserinnerung');
	});

	it('should list a promise without a date when its events are untyped', () => {
		const event: FollowUpEvent = {
			...buildEventBase(),
			kind: 'untyped',
			description: 'Payment promised for 5. März',
		};
		expect(getHistoryText({ promises: [buildPromise()], events: [event] })).toContain(
			'Payment due – Payment promised by March 10, 2027',
		);
	});

	it('should show a bad debt as still due', () => {
		const writeOffs = [buildWriteOff({ reason: 'bad_debt', amountMinor: 100_000 })];
		expect(getHistoryText({ writeOffs })).toContain('Payment due Balance due €1,000.00');
	});

	it.each<[string, FollowUpEvent[]]>([
		['dated after today', [buildReminderEvent({ at: buildTimestamp('2028-03-02') })]],
		[
			'to a former client',
			[buildReminderEvent(), { ...buildEventBase(), id: 'event-2', kind: 'client_changed' }],
		],
	])('should omit a reminder %s', (_case, events) => {
		expect(getHistoryText({ events })).not.toContain('reminder');
	});

	it('should contain no private note', () => {
		const note = 'Private remark';
		const eventBase = { ...buildEventBase(), summary: note };

		const { html } = buildFile({
			clients: [buildClient({ contactNote: note })],
			invoices: buildInvoices({ notes: note }),
			payments: [buildPayment({ note })],
			writeOffs: [buildWriteOff({ note })],
			promises: [buildPromise({ note })],
			events: [
				{ ...eventBase, kind: 'note' },
				{ ...eventBase, id: 'event-2', kind: 'call_logged', outcome: 'spoke', previousStep: 0 },
				{ ...eventBase, id: 'event-3', kind: 'untyped', description: note },
			],
		});

		expect(html).not.toContain(note);
	});

	it.each<[string, RecordOverrides]>([
		['client name', { clients: [buildClient({ name: '<b>&' })] }],
		['invoice number', { invoices: buildInvoices({ number: '<b>&' }) }],
		['reference', { invoices: buildInvoices({ reference: '<b>&' }) }],
		['sender name', { settings: { senderName: '<b>&' } }],
	])('should escape markup in the %s', (_field, overrides) => {
		expect(buildFile(overrides).html.match(/<b>&|&lt;b&gt;&amp;/g)).toEqual(['&lt;b&gt;&amp;']);
	});
});
