import { buildInvoice } from '@/__tests__/support/builders';
import { createScenario } from '@/__tests__/support/scenario';
import { getAvailableStages, getDefaultStage, isStageLocked } from '@/domain/followUp/stages';

describe('stages', () => {
	describe('getAvailableStages', () => {
		it.each([
			[['pre_due'], '2027-02-02'],
			[['pre_due'], '2027-03-01'],
			[['friendly', 'firm', 'final'], '2027-03-02'],
		])('should offer %j on %s', (expectedStages, today) => {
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
			['pre_due', '2027-03-01', 0],
			['friendly', '2027-03-02', 0],
			['firm', '2027-04-15', 0],
			['firm', '2027-03-03', 1],
			['firm', '2027-04-15', 2],
			['final', '2027-04-15', 3],
			['final', '2027-04-15', 4],
		] as const)('should select %s on %s after step %i', (expectedStage, today, sequenceStep) => {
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
			['promise_follow_up', 49_999],
			['firm', 50_000],
		])(
			'should select %s when %i of an expired promise of 50000 is paid',
			(expectedStage, paidMinor) => {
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
			[false, 'pre_due'],
			[false, 'friendly'],
			[false, 'promise_follow_up'],
			[true, 'firm'],
			[true, 'final'],
		] as const)('should return %s for %s on Free', (expected, stage) => {
			expect(isStageLocked(stage, false)).toBe(expected);
		});
	});
});
