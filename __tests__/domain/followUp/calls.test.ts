import { buildInvoices, createScenario, type Scenario } from '@/__tests__/support/scenario';
import { ValidationError } from '@/domain/errors';
import { type CallInput, logCall } from '@/domain/followUp/calls';
import { removeLastContact } from '@/domain/followUp/contacts';
import { findDailyProgress } from '@/domain/followUp/dailyProgress';
import { buildTimeline } from '@/domain/followUp/timeline';

function runLogCall(scenario: Scenario, outcome: CallInput['outcome'], note?: string) {
	scenario.runCommand(logCall, { invoiceId: 'invoice-1', outcome, note });
}

describe('logCall', () => {
	it.each(['promised', 'spoke'] as const)('should count outcome %s as the due step', (outcome) => {
		const scenario = createScenario({ today: '2027-03-12' });
		runLogCall(scenario, outcome);
		expect(scenario.getNextAction()).toEqual({
			kind: 'wait_for_step',
			step: 3,
			date: '2027-03-17',
		});
	});

	it('should leave the step due after no answer', () => {
		const scenario = createScenario({ today: '2027-03-12' });
		runLogCall(scenario, 'no_answer');
		expect(scenario.getNextAction()).toEqual({
			kind: 'send_reminder',
			step: 2,
			effectiveStep: 2,
			stage: 'firm',
		});
	});

	it('should add a call with its note to the history', () => {
		const scenario = createScenario();
		runLogCall(scenario, 'spoke', ' Ask for Dana ');
		expect(scenario.getRecords().events).toMatchObject([
			{ kind: 'call_logged', outcome: 'spoke', step: 1, summary: 'Ask for Dana' },
		]);
	});

	it('should record a call without its note or promise on an included invoice', () => {
		const scenario = createScenario({ invoices: buildInvoices({}, {}) });
		scenario.runCommand(logCall, {
			invoiceId: 'invoice-1',
			includedInvoiceIds: ['invoice-2'],
			outcome: 'promised',
			note: 'Friday',
		});
		expect(scenario.getInvoiceRecords('invoice-2').events).toMatchObject([
			{ kind: 'call_logged', outcome: 'spoke', step: 1, summary: '' },
		]);
	});

	it('should not record an unanswered call on an included invoice', () => {
		const scenario = createScenario({ invoices: buildInvoices({}, {}) });
		scenario.runCommand(logCall, {
			invoiceId: 'invoice-1',
			includedInvoiceIds: ['invoice-2'],
			outcome: 'no_answer',
		});
		expect(scenario.getEventKinds('invoice-2')).toEqual([]);
	});

	it('should reject a note of 201 characters', () => {
		expect(() => runLogCall(createScenario(), 'spoke', 'x'.repeat(201))).toThrow(ValidationError);
	});

	it('should only restart the interval when no step is due', () => {
		const scenario = createScenario({
			today: '2027-03-07',
			invoices: buildInvoices({ sequenceStep: 1 }),
		});
		runLogCall(scenario, 'spoke');
		expect(scenario.getNextAction()).toEqual({
			kind: 'wait_for_step',
			step: 2,
			date: '2027-03-12',
		});
	});

	it('should count as step 1 on Free', () => {
		const scenario = createScenario({ today: '2027-03-21', isPro: false });
		runLogCall(scenario, 'spoke');
		expect(scenario.getInvoice().sequenceStep).toBe(1);
	});

	it.each([
		['spoke', 'wait_for_step'],
		['no_answer', 'follow_up_promise'],
	] as const)(
		'should follow outcome %s after a broken promise with %s',
		(outcome, expectedKind) => {
			const scenario = createScenario();
			scenario.savePromise('2027-03-10');
			scenario.setToday('2027-03-11');
			runLogCall(scenario, outcome);
			expect(scenario.getNextAction().kind).toBe(expectedKind);
		},
	);

	it('should postpone the decision after the final step by 5 days', () => {
		const scenario = createScenario({
			today: '2027-04-10',
			invoices: buildInvoices({ sequenceStep: 4 }),
		});
		runLogCall(scenario, 'spoke');
		expect(scenario.getNextAction()).toEqual({ kind: 'log_payment', date: '2027-04-15' });
	});

	it('should show its step as called in the timeline', () => {
		const scenario = createScenario();
		runLogCall(scenario, 'spoke');
		expect(buildTimeline(scenario.getInvoiceRecords(), scenario.getContext())[0]).toEqual({
			step: 1,
			state: 'called',
			date: '2027-03-02',
		});
	});

	it("should count toward the day's progress", () => {
		const scenario = createScenario({ invoices: buildInvoices({}, {}) });
		runLogCall(scenario, 'spoke');
		expect(
			findDailyProgress(scenario.getRecords(), scenario.getQueue(), '2027-03-02'),
		).toMatchObject({ sentCount: 1, totalCount: 2 });
	});

	it('should restore the previous step when it is removed', () => {
		const scenario = createScenario();
		runLogCall(scenario, 'spoke');
		const eventId = scenario.getRecords().events[0]?.id ?? '';
		scenario.runCommand(removeLastContact, { invoiceId: 'invoice-1', eventId });
		expect(scenario.getNextAction()).toMatchObject({ kind: 'send_reminder', step: 1 });
	});
});
