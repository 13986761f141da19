import { buildReminderEvent, buildPromise, buildTimestamp } from '@/__tests__/support/builders';
import { createScenario } from '@/__tests__/support/scenario';
import { clearPromise } from '@/domain/promises/promises';
import { refreshDerivedFields } from '@/domain/records/recordUpdates';
import { toIsoDate } from '@/utils/calendar';

/** Step 1 is sent on 12 March, and payment is promised for 13 March. */
function createBrokenScenario(today = '2027-03-14') {
	const scenario = createScenario({ today: '2027-03-12' });
	scenario.markSent('friendly');
	scenario.savePromise('2027-03-13');
	scenario.setToday(today);
	return scenario;
}

describe('a broken promise', () => {
	describe('in the queue', () => {
		it.each([true, false])('should be due within the reminder interval with isPro %s', (isPro) => {
			const scenario = createBrokenScenario();
			scenario.setPro(isPro);
			expect(scenario.getQueue().needsAction).toMatchObject([
				{
					invoice: { nextFollowUpDate: '2027-03-14' },
					action: { kind: 'follow_up_promise', promise: { state: 'broken' } },
				},
			]);
		});

		it('should remain due until it is followed up', () => {
			expect(createBrokenScenario('2027-05-01').getNextAction().kind).toBe('follow_up_promise');
		});

		it('should not count a message on the promised date as its follow-up', () => {
			const scenario = createBrokenScenario('2027-03-13');
			scenario.markSent('firm');
			scenario.setToday('2027-03-14');
			expect(scenario.getNextAction().kind).toBe('follow_up_promise');
		});

		it.each(['promise_follow_up', 'friendly'] as const)(
			'should resume the current step five days after a %s message',
			(stage) => {
				const scenario = createBrokenScenario();
				scenario.markSent(stage);
				expect(scenario.getNextAction()).toEqual({
					kind: 'wait_for_step',
					step: 2,
					date: '2027-03-19',
				});
			},
		);

		it('should count a reminder just after midnight as its follow-up', () => {
			const scenario = createScenario({
				today: '2027-03-12',
				promises: [buildPromise({ promisedDate: '2027-03-10' })],
				events: [buildReminderEvent({ at: buildTimestamp('2027-03-11', '00:00') })],
			});
			expect(scenario.getSection()).toBe('upcoming');
		});

		it('should be superseded by a new promise', () => {
			const scenario = createBrokenScenario();
			scenario.savePromise('2027-03-20');
			expect(scenario.getSection()).toBe('promised');
		});

		it('should not return when the new promise is cleared', () => {
			const scenario = createBrokenScenario();
			scenario.savePromise('2027-03-20');
			scenario.runCommand(clearPromise, 'invoice-1');
			expect(scenario.getNextAction().kind).toBe('wait_for_step');
		});

		it('should be due again when a second promise breaks', () => {
			const scenario = createBrokenScenario();
			scenario.markSent('promise_follow_up');
			scenario.savePromise('2027-03-20');
			scenario.setToday('2027-03-21');
			expect(scenario.getNextAction()).toMatchObject({
				kind: 'follow_up_promise',
				promise: { promisedDate: '2027-03-20' },
			});
		});
	});

	describe('in the history', () => {
		it('should have one event, dated the day after the promised date', () => {
			const scenario = createBrokenScenario('2027-04-10');
			scenario.setToday('2027-04-11');
			scenario.logPayment(100);
			const events = scenario.getRecords().events.filter(({ kind }) => kind === 'promise_broken');
			expect(events.map(({ at }) => toIsoDate(at))).toEqual(['2027-03-14']);
		});

		it('should need no write at a later launch', () => {
			const scenario = createBrokenScenario();
			expect(refreshDerivedFields(scenario.getRecords(), scenario.getContext())).toBe(
				scenario.getRecords(),
			);
		});

		it('should keep that event when a later promise is cleared', () => {
			const scenario = createBrokenScenario();
			scenario.savePromise('2027-03-20');
			scenario.runCommand(clearPromise, 'invoice-1');
			expect(scenario.getEventKinds()).toContain('promise_broken');
		});

		it('should retain its follow-up when a backdated payment keeps it', () => {
			const scenario = createBrokenScenario();
			scenario.markSent('promise_follow_up');
			scenario.logPayment(100_000, { date: '2027-03-13' });
			expect(scenario.getEventKinds()).toContain('reminder_sent');
		});

		it('should remove that event when a backdated payment keeps it', () => {
			const scenario = createBrokenScenario();
			scenario.logPayment(100_000, { date: '2027-03-13' });
			expect(scenario.getEventKinds()).toEqual([
				'reminder_sent',
				'promise_recorded',
				'payment_logged',
			]);
		});
	});

	describe('after a payment', () => {
		it.each([
			['kept', 100_000, '2027-03-13'],
			['broken', 100_000, '2027-03-14'],
			['broken', 99_999, '2027-03-13'],
		])('should be %s with %i dated %s', (expectedState, amountMinor, date) => {
			const scenario = createBrokenScenario('2027-03-15');
			scenario.logPayment(amountMinor, { date });
			expect(scenario.getPromiseStates()).toEqual([expectedState]);
		});
	});
});
