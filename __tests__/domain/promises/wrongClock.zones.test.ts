import { createScenario } from '@/__tests__/support/scenario';

describe('a clock that was a year ahead', () => {
	it.each([undefined, 'weekly'] as const)(
		'should leave a promise with interval %s unchanged',
		(interval) => {
			const scenario = createScenario();
			const { after: expectedRecords } = scenario.savePromise('2027-03-20', {
				amountMinor: 40_000,
				interval,
			});
			scenario.setToday('2028-03-02');
			scenario.setToday('2027-03-02');
			expect(scenario.getRecords()).toEqual(expectedRecords);
		},
	);

	it('should not delay the next step by a reminder marked then', () => {
		const scenario = createScenario({ today: '2028-03-02' });
		scenario.markSent('friendly');
		scenario.setToday('2027-03-02');
		expect(scenario.getInvoice().nextFollowUpDate).toBe('2027-03-02');
	});

	it('should not count a message marked then as the follow-up of a promise', () => {
		const scenario = createScenario();
		scenario.savePromise('2027-03-20');
		scenario.setToday('2028-03-02');
		scenario.markSent('promise_follow_up');
		scenario.setToday('2027-03-21');
		expect(scenario.getNextAction().kind).toBe('follow_up_promise');
	});

	it('should not leave the invoice paused', () => {
		const scenario = createScenario({ today: '2028-03-02' });
		scenario.pauseInvoice('2028-03-09');
		scenario.setToday('2027-03-02');
		expect(scenario.getQueue().needsAction).toMatchObject([
			{ invoice: { nextFollowUpDate: '2027-03-02' } },
		]);
	});

	it('should count payments toward a promise recorded then, once its date is corrected', () => {
		const scenario = createScenario({ today: '2028-03-02' });
		scenario.savePromise('2028-03-09', { amountMinor: 40_000 });
		scenario.setToday('2027-03-02');
		scenario.savePromise('2027-03-09', { amountMinor: 40_000 });
		scenario.logPayment(40_000);
		expect(scenario.getPromiseStates()).toEqual(['kept']);
	});
});

describe('a clock that was a week ahead', () => {
	it('should count a payment of that week toward a promise recorded then', () => {
		const scenario = createScenario({ today: '2027-03-09' });
		scenario.savePromise('2027-03-20', { amountMinor: 25_000 });
		scenario.setToday('2027-03-05');
		scenario.logPayment(25_000);
		expect(scenario.getPromiseStates()).toEqual(['kept']);
	});
});

describe('a clock that was a year behind', () => {
	it('should not count an earlier payment toward a promise recorded then', () => {
		const scenario = createScenario();
		scenario.logPayment(30_000);
		scenario.setToday('2026-03-02');
		scenario.savePromise('2027-03-20', { amountMinor: 25_000 });
		scenario.setToday('2027-03-02');
		expect(scenario.getPromiseStates()).toEqual(['open']);
	});

	it('should restore the interval after the last reminder', () => {
		const scenario = createScenario({ today: '2027-03-08' });
		scenario.markSent('friendly');
		scenario.setToday('2026-03-08');
		scenario.setToday('2027-03-08');
		expect(scenario.getInvoice().nextFollowUpDate).toBe('2027-03-13');
	});
});
