import {
	buildEventBase,
	buildReminderEvent,
	buildInvoice,
	buildTimestamp,
} from '@/__tests__/support/builders';
import { createScenario } from '@/__tests__/support/scenario';
import { DEFAULT_SCHEDULE } from '@/domain/followUp/schedule';
import { getStepDate } from '@/domain/followUp/sequence';

describe('sequence', () => {
	describe('step dates', () => {
		it.each([
			[1, '2027-03-02'],
			[2, '2027-03-09'],
			[3, '2027-03-16'],
			[4, '2027-04-01'],
		] as const)('should schedule step %i of an invoice due 1 March on %s', (step, expectedDate) => {
			expect(getStepDate('2027-03-01', step, DEFAULT_SCHEDULE)).toBe(expectedDate);
		});

		it.each([
			['2027-03-03', '2027-03-09'],
			['2027-03-04', '2027-03-09'],
			['2027-03-05', '2027-03-10'],
			['2027-03-06', '2027-03-11'],
			['2027-03-12', '2027-03-17'],
			['2027-04-02', '2027-04-07'],
		])('should follow step 1 sent on %s with step 2 on %s', (today, expectedDate) => {
			const scenario = createScenario({ today });
			scenario.markSent('friendly');
			expect(scenario.getInvoice().nextFollowUpDate).toBe(expectedDate);
		});

		it.each(['00:00', '23:59'])('should count the interval from the local date at %s', (time) => {
			const scenario = createScenario({
				today: '2027-03-12',
				invoices: [buildInvoice({ sequenceStep: 1 })],
				events: [buildReminderEvent({ at: buildTimestamp('2027-03-10', time) })],
			});
			expect(scenario.getInvoice().nextFollowUpDate).toBe('2027-03-15');
		});

		it('should count the interval from the latest reminder', () => {
			const scenario = createScenario({
				today: '2027-03-12',
				invoices: [buildInvoice({ sequenceStep: 1 })],
				events: [
					buildReminderEvent({ id: 'event-1', at: buildTimestamp('2027-03-06') }),
					buildReminderEvent({ id: 'event-2', at: buildTimestamp('2027-03-10') }),
					{ ...buildEventBase(), id: 'event-3', at: buildTimestamp('2027-03-12'), kind: 'note' },
				],
			});
			expect(scenario.getInvoice().nextFollowUpDate).toBe('2027-03-15');
		});
	});

	describe('first reminder', () => {
		it.each([
			[1, '2027-03-02'],
			[1, '2027-03-08'],
			[2, '2027-03-09'],
			[2, '2027-03-15'],
			[3, '2027-03-16'],
			[3, '2027-03-21'],
			[3, '2027-04-01'],
			[3, '2028-01-01'],
		])('should be step %i on %s', (step, today) => {
			expect(createScenario({ today }).getNextAction()).toMatchObject({
				kind: 'send_reminder',
				step,
			});
		});

		it('should be step 1 when a pause covered every overdue day', () => {
			const scenario = createScenario({ today: '2027-02-20' });
			scenario.pauseInvoice('2027-04-01');
			scenario.setToday('2027-04-01');
			expect(scenario.getNextAction()).toMatchObject({ kind: 'send_reminder', step: 1 });
		});

		it('should remain due when its exact day was missed', () => {
			const scenario = createScenario({
				today: '2026-01-01',
				invoices: [buildInvoice({ dueDate: '2026-01-04' })],
			});
			scenario.setToday('2026-01-21');
			expect(scenario.getQueue().needsAction).toMatchObject([
				{ daysOverdue: 17, action: { kind: 'send_reminder', step: 3 } },
			]);
		});

		it('should name the step that the invoice will have reached when the interval ends', () => {
			const scenario = createScenario();
			scenario.savePromise('2027-03-04');
			scenario.setToday('2027-03-05');
			scenario.markSent('promise_follow_up');
			expect(scenario.getNextAction()).toEqual({
				kind: 'wait_for_step',
				step: 2,
				date: '2027-03-10',
			});
		});
	});

	describe('later reminders', () => {
		it.each(['2027-03-11', '2027-04-10'])('should not skip step 2 on %s', (today) => {
			const scenario = createScenario({ today: '2027-03-06' });
			scenario.markSent('friendly');
			scenario.setToday(today);
			expect(scenario.getNextAction()).toMatchObject({ kind: 'send_reminder', step: 2 });
		});

		it('should list an invoice between steps as upcoming', () => {
			const scenario = createScenario();
			scenario.markSent('friendly');
			scenario.setToday('2027-03-08');
			expect(scenario.getQueue().upcoming).toMatchObject([
				{ daysOverdue: 7, action: { kind: 'wait_for_step', step: 2, date: '2027-03-09' } },
			]);
		});
	});

	describe('pre-due note', () => {
		it.each([
			['wait_for_step', '2027-02-25'],
			['send_pre_due_note', '2027-02-26'],
			['send_pre_due_note', '2027-03-01'],
		])('should be upcoming with action %s on %s', (kind, today) => {
			expect(createScenario({ today }).getQueue().upcoming).toMatchObject([
				{ daysOverdue: 0, action: { kind } },
			]);
		});

		it('should use no step on Free', () => {
			const scenario = createScenario({ today: '2027-02-26', isPro: false });
			scenario.markSent('pre_due');
			expect(scenario.getInvoice().sequenceStep).toBe(0);
		});

		it('should delay step 1 by the interval', () => {
			const scenario = createScenario({ today: '2027-02-26' });
			scenario.markSent('pre_due');
			expect(scenario.getNextAction()).toEqual({
				kind: 'wait_for_step',
				step: 1,
				date: '2027-03-03',
			});
		});
	});

	describe('after step 4', () => {
		it('should store the date of the decision', () => {
			const scenario = createScenario({ today: '2027-04-01' });
			scenario.markSent('final');
			expect(scenario.getInvoice().nextFollowUpDate).toBe('2027-04-06');
		});

		it.each([
			['log_payment', 'upcoming', '2027-04-05'],
			['decide', 'needsAction', '2027-04-06'],
		] as const)('should list action %s under %s on %s', (kind, section, today) => {
			const scenario = createScenario({ today: '2027-04-01' });
			scenario.markSent('final');
			scenario.setToday(today);
			expect(scenario.getQueue()[section]).toMatchObject([{ action: { kind } }]);
		});

		it('should restart the interval when the final text is sent again', () => {
			const scenario = createScenario({
				today: '2027-04-10',
				invoices: [buildInvoice({ sequenceStep: 4 })],
			});
			scenario.markSent('final');
			expect(scenario.getNextAction()).toEqual({ kind: 'log_payment', date: '2027-04-15' });
		});
	});

	describe('on Free', () => {
		it.each([
			[1, 'friendly', '2027-03-08'],
			[2, 'friendly', '2027-03-09'],
			[3, 'friendly', '2027-03-21'],
		])('should show first step %i with the %s text on %s', (step, stage, today) => {
			expect(createScenario({ today, isPro: false }).getNextAction()).toEqual({
				kind: 'send_reminder',
				step,
				effectiveStep: 1,
				stage,
			});
		});

		it.each([
			['upcoming', '2027-03-08'],
			['needsAction', '2027-03-09'],
		] as const)('should list the locked step 2 under %s on %s', (section, today) => {
			const scenario = createScenario({ today: '2027-03-03', isPro: false });
			scenario.markSent('friendly');
			scenario.setToday(today);
			expect(scenario.getQueue()[section]).toMatchObject([
				{ action: { kind: 'upgrade', step: 2, date: '2027-03-09' } },
			]);
		});
	});

	describe('after a kept promise', () => {
		it.each([
			[0, { kind: 'wait_for_step', step: 3, date: '2027-03-24' }],
			[4, { kind: 'log_payment', date: '2027-03-24' }],
		] as const)(
			'should wait at step %i until 5 days after its date',
			(sequenceStep, expectedAction) => {
				const scenario = createScenario({
					today: '2027-03-16',
					invoices: [buildInvoice({ sequenceStep })],
				});
				scenario.savePromise('2027-03-19', { amountMinor: 25_000 });
				scenario.setToday('2027-03-18');
				scenario.logPayment(25_000);
				expect(scenario.getNextAction()).toEqual(expectedAction);
			},
		);
	});
});
