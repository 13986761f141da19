import { buildContext, buildRecords } from '@/__tests__/support/builders';
import { buildInvoices, createScenario } from '@/__tests__/support/scenario';
import { getNextAction, getNextFollowUpDate } from '@/domain/followUp/nextAction';
import { buildQueue } from '@/domain/followUp/queue';
import { DEFAULT_SCHEDULE, getEffectiveSchedule } from '@/domain/followUp/schedule';
import { getStepDate } from '@/domain/followUp/sequence';

const CUSTOM_SCHEDULE = { stepDays: { 1: 3, 2: 21, 3: 45, 4: 60 }, skipWeekends: false };
const WEEKDAY_SCHEDULE = { ...DEFAULT_SCHEDULE, skipWeekends: true };

describe('schedule', () => {
	it.each([
		[true, 3],
		[false, 1],
	])('should, with isPro %s, put step 1 on day %i', (isPro, expectedDayCount) => {
		const { settings } = buildRecords({ settings: { schedule: CUSTOM_SCHEDULE } });
		expect(getEffectiveSchedule(settings, isPro).stepDays[1]).toBe(expectedDayCount);
	});

	it('should choose the first reminder by the custom days', () => {
		const context = buildContext({ today: '2027-03-21', schedule: CUSTOM_SCHEDULE });
		expect(getNextAction(createScenario().getInvoiceRecords(), context)).toMatchObject({
			kind: 'send_reminder',
			step: 1,
		});
	});

	describe('with skipWeekends', () => {
		it.each([
			['Friday', '2027-03-05', '2027-03-04'],
			['Saturday', '2027-03-08', '2027-03-05'],
			['Sunday', '2027-03-08', '2027-03-06'],
			['Monday', '2027-03-08', '2027-03-07'],
		])('should put a step that falls on %s on %s', (_weekday, expectedDate, dueDate) => {
			expect(getStepDate(dueDate, 1, WEEKDAY_SCHEDULE)).toBe(expectedDate);
		});

		it('should move a step that the interval delays to a Saturday', () => {
			expect(getStepDate('2027-03-01', 2, WEEKDAY_SCHEDULE, '2027-03-08')).toBe('2027-03-15');
		});

		it("should plan the follow-up of a Friday's promise for Monday", () => {
			const scenario = createScenario();
			scenario.savePromise('2027-03-05');
			const context = buildContext({ schedule: WEEKDAY_SCHEDULE });
			expect(getNextFollowUpDate(scenario.getInvoiceRecords(), context)).toBe('2027-03-08');
		});

		it.each([
			['upcoming', '2027-03-06'],
			['needsAction', '2027-03-08'],
		] as const)("should put a Friday's broken promise in %s on %s", (section, today) => {
			const scenario = createScenario();
			scenario.savePromise('2027-03-05');
			scenario.setToday(today);
			const context = buildContext({ today, schedule: WEEKDAY_SCHEDULE });
			expect(buildQueue(scenario.getRecords(), context)[section]).toHaveLength(1);
		});

		it('should move the decision after the final step', () => {
			const scenario = createScenario({
				today: '2027-04-05',
				invoices: buildInvoices({ sequenceStep: 3 }),
			});
			scenario.markSent('final');
			const context = buildContext({ today: '2027-04-10', schedule: WEEKDAY_SCHEDULE });
			expect(getNextAction(scenario.getInvoiceRecords(), context)).toEqual({
				kind: 'log_payment',
				date: '2027-04-12',
			});
		});
	});
});
