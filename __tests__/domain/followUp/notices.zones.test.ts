import { format } from 'date-fns/format';
import { uniqBy } from 'es-toolkit/array';

import { buildTimestamp } from '@/__tests__/support/builders';
import { buildInvoices, createScenario, type Scenario } from '@/__tests__/support/scenario';
import { planNotices } from '@/domain/followUp/notices';
import { DEFAULT_SCHEDULE } from '@/domain/followUp/schedule';
import { updateSettings } from '@/domain/settings/settings';
import type { ScheduledNotice } from '@/types/notices';
import type { Settings } from '@/types/records';
import { addCalendarDays } from '@/utils/calendar';

function getNotices(scenario: Scenario, time = '08:00', settings: Partial<Settings> = {}) {
	const context = scenario.getContext();
	const records = updateSettings(scenario.getRecords(), { notificationsOn: true, ...settings });
	return planNotices(records, scenario.getQueue(), {
		...context,
		schedule: settings.schedule ?? context.schedule,
		now: buildTimestamp(context.today, time),
	});
}

function describeNotice({ kind, fireAt }: ScheduledNotice) {
	return `${kind} ${format(fireAt, 'yyyy-MM-dd HH:mm')}`;
}

/** Omits the repeats of a notice. */
function getFirstNotices(...parameters: Parameters<typeof getNotices>) {
	return uniqBy(getNotices(...parameters), ({ kind, invoiceId }) => `${kind} ${invoiceId}`);
}

/** Returns the kind and local time of each notice that is not a repeat. */
function getSchedule(...parameters: Parameters<typeof getNotices>) {
	return getFirstNotices(...parameters).map(describeNotice);
}

describe('planNotices', () => {
	describe('follow-ups', () => {
		it('should plan nothing while notifications are off', () => {
			expect(getSchedule(createScenario(), '08:00', { notificationsOn: false })).toEqual([]);
		});

		it.each(['2027-02-02', '2027-02-26'])(
			'should plan step 1 but no pre-due note on %s',
			(today) => {
				expect(getSchedule(createScenario({ today }))).toEqual(['follow_up 2027-03-02 09:00']);
			},
		);

		it('should use the reminder time', () => {
			expect(getSchedule(createScenario(), '12:00', { reminderTime: '17:45' })).toEqual([
				'follow_up 2027-03-02 17:45',
			]);
		});

		it.each([
			['2026-10-30', '2026-11-01', '2026-11-02'],
			['2027-03-12', '2027-03-13', '2027-03-14'],
			['2027-04-02', '2027-04-03', '2027-04-04'],
		])(
			'should keep the local time across the daylight-saving change after %s',
			(today, dueDate, expectedDate) => {
				expect(
					getSchedule(createScenario({ today, invoices: buildInvoices({ dueDate }) })),
				).toEqual([`follow_up ${expectedDate} 09:00`]);
			},
		);

		it.each([
			['2027-03-02', '08:59', '2027-03-02'],
			['2027-03-02', '09:00', '2027-03-03'],
			['2027-03-21', '08:59', '2027-03-21'],
			['2027-03-21', '23:59', '2027-03-22'],
		])('should plan a follow-up that is due on %s at %s for %s', (today, time, expectedDate) => {
			expect(getSchedule(createScenario({ today }), time)).toEqual([
				`follow_up ${expectedDate} 09:00`,
			]);
		});

		it('should plan the date of a locked step', () => {
			const scenario = createScenario({ isPro: false });
			scenario.markSent('friendly');
			expect(getSchedule(scenario)).toEqual(['follow_up 2027-03-09 09:00']);
		});

		it('should plan a late first reminder on Free', () => {
			expect(getSchedule(createScenario({ today: '2027-03-21', isPro: false }))).toEqual([
				'follow_up 2027-03-21 09:00',
			]);
		});

		it('should plan the decision after the final step', () => {
			const scenario = createScenario();
			scenario.markSent('final');
			expect(getSchedule(scenario)).toEqual(['follow_up 2027-03-07 09:00']);
		});
	});

	describe('repeats', () => {
		it('should announce the earliest follow-up again after 3 and after 10 days', () => {
			const invoices = buildInvoices({ dueDate: '2027-03-05' }, {});
			expect(getNotices(createScenario({ invoices })).map(({ localId }) => localId)).toEqual([
				'follow_up.invoice-2.2027-03-02',
				'follow_up.invoice-2.2027-03-05',
				'follow_up.invoice-1.2027-03-06',
				'follow_up.invoice-2.2027-03-12',
			]);
		});

		it('should plan none on a weekend that the schedule skips', () => {
			const schedule = { ...DEFAULT_SCHEDULE, skipWeekends: true };
			const notices = getNotices(createScenario({ today: '2027-03-03' }), '08:00', { schedule });
			expect(notices.map(describeNotice)).toEqual([
				'follow_up 2027-03-03 09:00',
				'follow_up 2027-03-08 09:00',
				'follow_up 2027-03-15 09:00',
			]);
		});
	});

	describe('promises', () => {
		function createPromisedScenario(today = '2027-03-02') {
			const scenario = createScenario();
			scenario.savePromise('2027-03-13');
			scenario.setToday(today);
			return scenario;
		}

		it('should plan the promised date with a follow-up on the day after', () => {
			expect(getSchedule(createPromisedScenario())).toEqual([
				'promise 2027-03-13 09:00',
				'follow_up 2027-03-14 09:00',
			]);
		});

		it("should plan a payment plan's current instalment", () => {
			const scenario = createScenario({ today: '2027-03-30' });
			scenario.savePromise('2027-03-31', { amountMinor: 40_000, interval: 'monthly' });
			scenario.logPayment(80_000);
			expect(getSchedule(scenario)).toEqual([
				'promise 2027-05-31 09:00',
				'follow_up 2027-06-01 09:00',
			]);
		});

		it('should show only the invoice number with the reason', () => {
			expect(getFirstNotices(createPromisedScenario()).map(({ text }) => text)).toEqual([
				'INV-1: Payment promised today',
				'INV-1: Follow-up due',
			]);
		});

		it('should keep only the follow-up while promise reminders are off', () => {
			expect(getSchedule(createPromisedScenario(), '08:00', { promiseRemindersOn: false })).toEqual(
				['follow_up 2027-03-14 09:00'],
			);
		});

		it('should drop a promise notice whose time has passed', () => {
			expect(getSchedule(createPromisedScenario('2027-03-13'), '09:01')).toEqual([
				'follow_up 2027-03-14 09:00',
			]);
		});
	});

	describe('pauses', () => {
		it('should plan the follow-up for the resume date', () => {
			const scenario = createScenario();
			scenario.pauseInvoice('2027-03-20');
			expect(getSchedule(scenario)).toEqual(['follow_up 2027-03-20 09:00']);
		});
	});

	describe('limits', () => {
		it('should postpone only the first five in queue order', () => {
			const invoices = buildInvoices(
				...[1, 7, 2, 6, 3, 5, 4].map((amountMinor) => ({
					id: `amount-${amountMinor}`,
					amountMinor,
				})),
			);
			expect(
				getFirstNotices(createScenario({ today: '2027-03-05', invoices })).map(
					({ invoiceId }) => invoiceId,
				),
			).toEqual(['amount-7', 'amount-6', 'amount-5', 'amount-4', 'amount-3']);
		});

		describe('with 61 invoices', () => {
			const invoices = buildInvoices(
				...Array.from({ length: 61 }, (_, index) => ({
					dueDate: addCalendarDays('2027-05-01', -index),
				})),
			);

			it('should plan 60 notices', () => {
				expect(getNotices(createScenario({ invoices }))).toHaveLength(60);
			});

			it('should drop the latest to reserve capacity for the repeats', () => {
				expect(getSchedule(createScenario({ invoices })).at(-1)).toBe('follow_up 2027-04-29 09:00');
			});
		});
	});
});
