import { buildInvoice } from '@/__tests__/support/builders';
import { createScenario } from '@/__tests__/support/scenario';
import { getAvailableStages, getDefaultStage, isStageLocked } from '@/domain/stages';

describe('stages', () => {
	describe('getAvailableStages', () => {
		it.each([
			['2027-02-02', ['pre_due']],
			['2027-03-01', ['pre_due']],
			['2027-03-02', ['friendly', 'firm', 'final']],
		])('should on %s offer %j', (today, expectedStages) => {
			expect(getAvailableStages(createScenario().getInvoiceRecords(), today)).toEqual(
				expectedStages,
			);
		});

		it('should add the text for a broken promise', () => {
			const scenario = createScenario();
			scenario.savePromise('2027-03-10');
			scenario.setToday('2027-03-11');
			expect(getAvailableStages(scenario.getInvoiceRecords(), '2027-03-11')).toEqual([
				'promise_follow_up',
				'friendly',
				'firm',
				'final',
			]);
		});
	});

	describe('getDefaultStage', () => {
		it.each([
			['2027-03-01', 0, 'pre_due'],
			['2027-03-02', 0, 'friendly'],
			['2027-04-15', 0, 'firm'],
			['2027-03-03', 1, 'firm'],
			['2027-04-15', 2, 'firm'],
			['2027-04-15', 3, 'final'],
			['2027-04-15', 4, 'final'],
		] as const)('should on %s after step %i select %s', (today, sequenceStep, expectedStage) => {
			const scenario = createScenario({ today, invoices: [buildInvoice({ sequenceStep })] });
			expect(getDefaultStage(scenario.getInvoiceRecords(), scenario.getContext())).toBe(
				expectedStage,
			);
		});

		it('should select the friendly text on Free at any age', () => {
			const scenario = createScenario({ today: '2027-03-21', isPro: false });
			expect(getDefaultStage(scenario.getInvoiceRecords(), scenario.getContext())).toBe('friendly');
		});

		it.each([
			[49_999, 'promise_follow_up'],
			[50_000, 'firm'],
		])(
			'should after %i paid of an expired promise of 50000 select %s',
			(paidMinor, expectedStage) => {
				const scenario = createScenario();
				scenario.savePromise('2027-03-10', { amountMinor: 50_000 });
				scenario.logPayment(paidMinor);
				scenario.setToday('2027-03-11');
				expect(getDefaultStage(scenario.getInvoiceRecords(), scenario.getContext())).toBe(
					expectedStage,
				);
			},
		);
	});

	describe('isStageLocked', () => {
		it.each([
			['pre_due', false],
			['friendly', false],
			['promise_follow_up', false],
			['firm', true],
			['final', true],
		] as const)('should for %s on Free return %s', (stage, expected) => {
			expect(isStageLocked(stage, false)).toBe(expected);
		});
	});
});
