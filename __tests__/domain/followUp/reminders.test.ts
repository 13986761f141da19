import { buildInvoice } from '@/__tests__/support/builders';
import { buildInvoices, createScenario } from '@/__tests__/support/scenario';
import { ConflictError } from '@/domain/errors';

describe('reminders', () => {
	describe('markMessageSent', () => {
		it.each([
			['friendly', '2027-04-15', 0, 1],
			['firm', '2027-03-02', 0, 2],
			['firm', '2027-03-09', 0, 2],
			['firm', '2027-03-21', 0, 3],
			['firm', '2027-04-15', 1, 2],
			['firm', '2027-03-03', 2, 3],
			['firm', '2027-04-15', 3, 3],
			['final', '2027-03-02', 0, 4],
			['friendly', '2027-04-15', 3, 3],
			['firm', '2027-04-15', 4, 4],
		] as const)(
			'should make a %s reminder on %s move step %i to %i',
			(stage, today, sequenceStep, expectedStep) => {
				const scenario = createScenario({ today, invoices: [buildInvoice({ sequenceStep })] });
				scenario.markSent(stage);
				expect(scenario.getInvoice().sequenceStep).toBe(expectedStep);
			},
		);

		it('should add one history event', () => {
			const scenario = createScenario();
			scenario.markSent('friendly');
			expect(scenario.getRecords().events).toMatchObject([
				{ kind: 'reminder_sent', stage: 'friendly', step: 1 },
			]);
		});

		it('should schedule step 2 five days after a late friendly reminder', () => {
			const scenario = createScenario({ today: '2027-04-15' });
			scenario.markSent('friendly');
			expect(scenario.getNextAction()).toEqual({
				kind: 'wait_for_step',
				step: 2,
				date: '2027-04-20',
			});
		});

		it('should leave a partial payment in the balance', () => {
			const scenario = createScenario();
			scenario.logPayment(40_000);
			scenario.markSent('friendly');
			expect(scenario.getQueue().upcoming).toMatchObject([{ outstandingMinor: 60_000 }]);
		});

		it('should leave a promise open when sent during it', () => {
			const scenario = createScenario();
			scenario.savePromise('2027-03-10');
			scenario.markSent('friendly');
			expect(scenario.getSection()).toBe('promised');
		});

		it('should record the channel', () => {
			const scenario = createScenario();
			scenario.markSent('friendly', { channel: 'text' });
			expect(scenario.getRecords().events).toMatchObject([{ channel: 'text' }]);
		});

		it.each([
			['a friendly text after a purchase', 'friendly', 1, { today: '2027-03-21' }],
			['a firm text after a lapse', 'firm', 3, { today: '2027-03-21', isPro: false }],
			['a heads-up after the due date ended', 'pre_due', undefined, { today: '2027-03-02' }],
		] as const)('should record %s as it was written', (_description, stage, step, options) => {
			const scenario = createScenario(options);
			scenario.markSent(stage);
			expect(scenario.getRecords().events).toMatchObject([{ stage, step }]);
		});

		it('should record the text of step 2 as step 2 on the day of step 3', () => {
			const scenario = createScenario({ today: '2027-03-16' });
			scenario.markSent('firm', { step: 2 });
			expect(scenario.getInvoice().sequenceStep).toBe(2);
		});

		it('should reject a paid invoice', () => {
			const scenario = createScenario();
			scenario.logPayment(100_000);
			expect(() => scenario.markSent('friendly')).toThrow(ConflictError);
		});
	});

	describe('combined message', () => {
		it('should add one event to each includable invoice that was selected', () => {
			const scenario = createScenario({
				invoices: buildInvoices({}, {}, {}, { dueDate: '2027-04-01' }),
			});
			scenario.markSent('friendly', {
				includedInvoiceIds: ['invoice-1', 'invoice-2', 'invoice-2', 'invoice-4'],
			});
			expect(scenario.getRecords().events.map(({ invoiceId }) => invoiceId)).toEqual([
				'invoice-1',
				'invoice-2',
			]);
		});

		it.each([
			['firm', '2027-03-20', 0, 2],
			['firm', '2027-03-14', 1, 2],
			['firm', '2027-03-01', 2, 3],
			['firm', '2027-02-01', 3, 3],
			['firm', '2027-02-01', 4, 4],
			['friendly', '2027-02-01', 0, 1],
			['friendly', '2027-02-01', 2, 2],
			['final', '2027-03-20', 0, 4],
		] as const)(
			'should make a %s reminder on 21 March move an included invoice due %s from step %i to %i',
			(stage, dueDate, sequenceStep, expectedStep) => {
				const scenario = createScenario({
					today: '2027-03-21',
					invoices: buildInvoices({}, { dueDate, sequenceStep }),
				});
				scenario.markSent(stage, { includedInvoiceIds: ['invoice-2'] });
				expect(scenario.getInvoice('invoice-2').sequenceStep).toBe(expectedStep);
			},
		);

		it('should need no message after the final one for invoices 40, 20, 9 and 3 days overdue', () => {
			const dueDates = ['2027-03-01', '2027-03-21', '2027-04-01', '2027-04-07'];
			const invoices = buildInvoices(...dueDates.map((dueDate) => ({ dueDate })));
			const includedInvoiceIds = ['invoice-2', 'invoice-3', 'invoice-4'];
			const scenario = createScenario({ today: '2027-04-10', invoices });
			scenario.markSent('firm', { includedInvoiceIds });
			scenario.setToday('2027-04-15');
			scenario.markSent('final', { includedInvoiceIds });
			scenario.setToday('2027-06-01');
			expect(scenario.getQueue().needsAction.map(({ action }) => action.kind)).toEqual([
				'decide',
				'decide',
				'decide',
				'decide',
			]);
		});

		it('should not advance an included invoice with a text that uses no step', () => {
			const scenario = createScenario({ invoices: buildInvoices({ dueDate: '2027-03-04' }, {}) });
			scenario.markSent('pre_due', { includedInvoiceIds: ['invoice-2'] });
			expect(scenario.getInvoice('invoice-2').sequenceStep).toBe(0);
		});

		it('should not advance an included invoice beyond step 1 on Free', () => {
			const scenario = createScenario({
				today: '2027-03-21',
				isPro: false,
				invoices: buildInvoices({}, {}),
			});
			scenario.markSent('friendly', { includedInvoiceIds: ['invoice-2'] });
			expect(scenario.getInvoice('invoice-2').sequenceStep).toBe(1);
		});
	});
});
