import { buildInvoices, createScenario } from '@/__tests__/support/scenario';

describe('corrections', () => {
	describe('due date', () => {
		it.each([
			[3, 0, '2027-04-03'],
			[3, 1, '2027-04-01'],
			[3, 2, '2027-03-26'],
			[4, 3, '2027-03-04'],
			[1, 1, '2027-02-01'],
		] as const)(
			'should change step %i to %i for due date %s on 3 April',
			(sequenceStep, expectedStep, dueDate) => {
				const scenario = createScenario({
					today: '2027-04-03',
					invoices: buildInvoices({ sequenceStep }),
				});
				scenario.editInvoice({ dueDate });
				expect(scenario.getInvoice().sequenceStep).toBe(expectedStep);
			},
		);

		it('should follow a firm reminder at 33 days with step 2 once the age is 2 days', () => {
			const scenario = createScenario({ today: '2027-04-03' });
			scenario.markSent('firm');
			scenario.editInvoice({ dueDate: '2027-04-01' });
			expect(scenario.getNextAction()).toEqual({
				kind: 'wait_for_step',
				step: 2,
				date: '2027-04-09',
			});
		});

		it('should keep an early final step when another field is edited', () => {
			const scenario = createScenario();
			scenario.markSent('final');
			scenario.editInvoice({ notes: 'Second copy posted' });
			expect(scenario.getInvoice().sequenceStep).toBe(4);
		});
	});

	describe('client', () => {
		it('should make step 1 due at once', () => {
			const scenario = createScenario();
			scenario.markSent('firm');
			scenario.editInvoice({ client: { name: 'Birch' } });
			expect(scenario.getNextAction()).toEqual({
				kind: 'send_reminder',
				step: 1,
				effectiveStep: 1,
				stage: 'friendly',
			});
		});

		it('should record the restart after the earlier reminders', () => {
			const scenario = createScenario();
			scenario.markSent('firm');
			scenario.editInvoice({ client: { name: 'Birch' } });
			expect(scenario.getEventKinds()).toEqual(['reminder_sent', 'client_changed']);
		});

		it('should record nothing before the first contact', () => {
			const scenario = createScenario();
			scenario.editInvoice({ client: { name: 'Birch' } });
			expect(scenario.getEventKinds()).toEqual([]);
		});
	});
});
