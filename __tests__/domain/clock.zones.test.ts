import { buildTimestamp } from '@/__tests__/support/builders';
import { createScenario, type Scenario } from '@/__tests__/support/scenario';
import { hasOccurred } from '@/domain/clock';
import { logCall } from '@/domain/followUp/calls';

describe('clock', () => {
	describe('hasOccurred', () => {
		it.each([
			[true, '2027-03-01', '12:00'],
			[true, '2027-03-02', '00:00'],
			[true, '2027-03-02', '23:59'],
			[false, '2027-03-03', '00:00'],
		])('should return %s on 2 March for %s at %s', (expected, date, time) => {
			expect(hasOccurred(buildTimestamp(date, time), '2027-03-02')).toBe(expected);
		});
	});

	describe.each([
		['reminder', (scenario: Scenario) => scenario.markSent('firm')],
		[
			'call',
			(scenario: Scenario) =>
				scenario.runCommand(logCall, { invoiceId: 'invoice-1', outcome: 'spoke' }),
		],
		['pause', (scenario: Scenario) => scenario.pauseInvoice('2028-03-09')],
	])('after a %s dated a year ahead', (_kind, addRecord) => {
		function createCorrectedScenario() {
			const scenario = createScenario({ today: '2028-03-02' });
			addRecord(scenario);
			scenario.setToday('2027-03-02');
			return scenario;
		}

		it('should have step 1 due', () => {
			expect(createCorrectedScenario().getNextAction()).toMatchObject({
				kind: 'send_reminder',
				step: 1,
			});
		});

		it('should store the date of step 1', () => {
			expect(createCorrectedScenario().getInvoice().nextFollowUpDate).toBe('2027-03-02');
		});

		it('should continue the sequence from the next reminder', () => {
			const scenario = createCorrectedScenario();
			scenario.markSent('friendly');
			expect(scenario.getNextAction()).toEqual({
				kind: 'wait_for_step',
				step: 2,
				date: '2027-03-09',
			});
		});
	});

	it('should not count a reminder dated after today as the follow-up of a broken promise', () => {
		const scenario = createScenario();
		scenario.savePromise('2027-03-10');
		scenario.setToday('2028-03-02');
		scenario.markSent('promise_follow_up');
		scenario.setToday('2027-03-11');
		expect(scenario.getNextAction().kind).toBe('follow_up_promise');
	});

	it('should not delay a step when the wrong date of an earlier reminder arrives', () => {
		const scenario = createScenario({ today: '2027-03-08' });
		scenario.markSent('friendly');
		scenario.setToday('2027-03-02');
		scenario.markSent('friendly');
		scenario.setToday('2027-03-09');
		expect(scenario.getNextAction()).toMatchObject({ kind: 'send_reminder', step: 2 });
	});

	it('should keep a reminder while the clock is set back temporarily', () => {
		const scenario = createScenario({ today: '2027-03-30' });
		scenario.markSent('firm');
		scenario.setToday('2026-03-30');
		scenario.setToday('2027-03-30');
		expect(scenario.getNextAction()).toEqual({
			kind: 'wait_for_step',
			step: 4,
			date: '2027-04-04',
		});
	});
});
