import { buildReminderEvent, buildPromise, buildTimestamp } from '@/__tests__/support/builders';
import { buildInvoices, createScenario, type Scenario } from '@/__tests__/support/scenario';
import { describePosition, findDailyProgress } from '@/domain/followUp/dailyProgress';

function findProgress(scenario: Scenario) {
	return findDailyProgress(scenario.getRecords(), scenario.getQueue(), scenario.getContext().today);
}

describe('findDailyProgress', () => {
	it('should start with the first invoice in queue order', () => {
		const scenario = createScenario({ invoices: buildInvoices({}, { dueDate: '2027-02-20' }) });

		expect(findProgress(scenario)?.nextItem.invoice.number).toBe('INV-2');
	});

	it('should move an invoice from remaining to sent', () => {
		const scenario = createScenario({ invoices: buildInvoices({}, {}, {}) });

		scenario.markSent('friendly');

		expect(findProgress(scenario)).toMatchObject({ sentCount: 1, totalCount: 3 });
	});

	it('should count each invoice of a combined message', () => {
		const scenario = createScenario({ invoices: buildInvoices({}, {}, {}) });

		scenario.markSent('friendly', { includedInvoiceIds: ['invoice-2'] });

		expect(findProgress(scenario)).toMatchObject({ sentCount: 2, totalCount: 3 });
	});

	it.each([
		['2027-03-01', '23:59', 0],
		['2027-03-02', '00:00', 1],
	])(
		'should count a reminder of %s %s local time as %i on 2027-03-02',
		(date, time, expectedCount) => {
			const events = [buildReminderEvent({ at: buildTimestamp(date, time) })];

			const scenario = createScenario({ invoices: buildInvoices({}, {}), events });

			expect(findProgress(scenario)?.sentCount).toBe(expectedCount);
		},
	);

	it('should include the follow-up of a broken promise', () => {
		const promises = [buildPromise({ promisedDate: '2027-03-10' })];

		expect(findProgress(createScenario({ today: '2027-03-11', promises }))?.totalCount).toBe(1);
	});

	it('should return nothing once the last message is sent', () => {
		const scenario = createScenario();

		scenario.markSent('friendly');

		expect(findProgress(scenario)).toBeUndefined();
	});

	it.each([
		{ sequenceStep: 1, isPro: false },
		{ sequenceStep: 4, isPro: true },
	] as const)(
		'should skip an invoice without a further message (%j)',
		({ sequenceStep, isPro }) => {
			const invoices = buildInvoices({ sequenceStep });

			expect(
				findProgress(createScenario({ today: '2027-05-01', invoices, isPro })),
			).toBeUndefined();
		},
	);
});

describe('describePosition', () => {
	it('should name the position of the next message', () => {
		const scenario = createScenario({ invoices: buildInvoices({}, {}, {}, {}, {}) });
		scenario.markSent('friendly');

		const progress = findProgress(scenario);

		expect(progress && describePosition(progress, scenario.getContext().formatter)).toBe('2 of 5');
	});
});
