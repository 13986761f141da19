import { createScenario, type Scenario } from '@/__tests__/support/scenario';
import { ConflictError } from '@/domain/errors';
import { removeLastContact } from '@/domain/followUp/contacts';

function removeEvent(scenario: Scenario, eventIndex: number) {
	const eventId = scenario.getInvoiceRecords().events.at(eventIndex)?.id ?? '';
	scenario.runCommand(removeLastContact, { invoiceId: 'invoice-1', eventId });
}

describe('removeLastContact', () => {
	it('should restore the schedule before the reminder', () => {
		const scenario = createScenario();
		scenario.markSent('friendly');
		scenario.setToday('2027-03-12');
		scenario.markSent('final');
		removeEvent(scenario, -1);
		expect(scenario.getInvoiceRecords()).toMatchObject({
			invoice: { sequenceStep: 1, nextFollowUpDate: '2027-03-09' },
			events: [{ step: 1 }],
		});
	});

	it('should reject an earlier reminder', () => {
		const scenario = createScenario();
		scenario.markSent('friendly');
		scenario.markSent('firm');
		expect(() => removeEvent(scenario, 0)).toThrow(ConflictError);
	});

	it('should make a followed-up broken promise due again', () => {
		const scenario = createScenario();
		scenario.savePromise('2027-03-10');
		scenario.setToday('2027-03-11');
		scenario.markSent('promise_follow_up');
		removeEvent(scenario, -1);
		expect(scenario.getNextAction().kind).toBe('follow_up_promise');
	});

	it('should not raise the step after a new due date restarted the sequence', () => {
		const scenario = createScenario();
		scenario.markSent('friendly');
		scenario.markSent('firm');
		scenario.editInvoice({ dueDate: '2027-04-01' });
		removeEvent(scenario, -1);
		expect(scenario.getInvoice().sequenceStep).toBe(0);
	});
});
