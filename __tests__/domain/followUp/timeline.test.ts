import { createScenario, type Scenario } from '@/__tests__/support/scenario';
import { buildTimeline } from '@/domain/followUp/timeline';

function getTimeline(scenario: Scenario) {
	return buildTimeline(scenario.getInvoiceRecords(), scenario.getContext());
}

describe('buildTimeline', () => {
	it('should schedule all four steps before the due date', () => {
		expect(getTimeline(createScenario({ today: '2027-02-10' }))).toEqual([
			{ step: 1, state: 'scheduled', date: '2027-03-02' },
			{ step: 2, state: 'scheduled', date: '2027-03-09' },
			{ step: 3, state: 'scheduled', date: '2027-03-16' },
			{ step: 4, state: 'scheduled', date: '2027-04-01' },
		]);
	});

	it('should show the steps before a late first reminder as skipped', () => {
		expect(getTimeline(createScenario({ today: '2027-03-30' }))).toEqual([
			{ step: 1, state: 'skipped' },
			{ step: 2, state: 'skipped' },
			{ step: 3, state: 'due', date: '2027-03-30' },
			{ step: 4, state: 'scheduled', date: '2027-04-04' },
		]);
	});

	it('should distinguish sent steps from skipped ones', () => {
		const scenario = createScenario();
		scenario.markSent('friendly');
		scenario.setToday('2027-03-20');
		scenario.markSent('final');
		expect(getTimeline(scenario)).toEqual([
			{ step: 1, state: 'sent', date: '2027-03-02' },
			{ step: 2, state: 'skipped' },
			{ step: 3, state: 'skipped' },
			{ step: 4, state: 'sent', date: '2027-03-20' },
		]);
	});

	it('should not show a step as sent after a new due date restarted the sequence', () => {
		const scenario = createScenario();
		scenario.markSent('friendly');
		scenario.editInvoice({ dueDate: '2027-04-01' });
		scenario.setToday('2027-04-10');
		expect(getTimeline(scenario)[0]).toEqual({ step: 1, state: 'skipped' });
	});

	it('should show step 2 locked with its date on Free', () => {
		const scenario = createScenario({ today: '2027-03-03', isPro: false });
		scenario.markSent('friendly');
		expect(getTimeline(scenario)[1]).toEqual({ step: 2, state: 'locked', date: '2027-03-09' });
	});

	it('should start at step 1 on Free at any age', () => {
		const scenario = createScenario({ today: '2027-03-21', isPro: false });
		expect(getTimeline(scenario)[0]).toEqual({ step: 1, state: 'due', date: '2027-03-21' });
	});

	it('should schedule the next step after the follow-up of an open promise', () => {
		const scenario = createScenario();
		scenario.markSent('friendly');
		scenario.savePromise('2027-03-13');
		expect(getTimeline(scenario)[1]).toEqual({ step: 2, state: 'scheduled', date: '2027-03-19' });
	});

	it('should schedule the next step at the end of a pause', () => {
		const scenario = createScenario();
		scenario.pauseInvoice('2027-03-20');
		expect(getTimeline(scenario)[0]).toEqual({ step: 1, state: 'scheduled', date: '2027-03-20' });
	});
});
