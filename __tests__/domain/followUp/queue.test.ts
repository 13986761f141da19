import { buildInvoices, createScenario } from '@/__tests__/support/scenario';
import {
	findNextActionDate,
	getDueMessageItems,
	getQueueItems,
	type QueueItem,
} from '@/domain/followUp/queue';

function getNumbers(items: QueueItem[]) {
	return items.map(({ invoice }) => invoice.number);
}

describe('queue', () => {
	describe('needsAction', () => {
		it('should order a broken promise before an older invoice', () => {
			const scenario = createScenario({ invoices: buildInvoices({ dueDate: '2027-01-01' }, {}) });
			scenario.savePromise('2027-03-02', { invoiceId: 'invoice-2' });
			scenario.setToday('2027-03-03');
			expect(getNumbers(scenario.getQueue().needsAction)).toEqual(['INV-2', 'INV-1']);
		});

		it('should order more days overdue before a higher balance', () => {
			const scenario = createScenario({
				invoices: buildInvoices({}, { dueDate: '2027-02-28', amountMinor: 1 }),
			});
			expect(getNumbers(scenario.getQueue().needsAction)).toEqual(['INV-2', 'INV-1']);
		});

		it('should break a tie by the outstanding amount', () => {
			const scenario = createScenario({ invoices: buildInvoices({}, { amountMinor: 70_000 }) });
			scenario.logPayment(40_000);
			expect(getNumbers(scenario.getQueue().needsAction)).toEqual(['INV-2', 'INV-1']);
		});

		it('should compare outstanding amounts in major units', () => {
			const invoices = buildInvoices(
				{ currency: 'BHD', amountMinor: 200_000 },
				{ amountMinor: 30_000 },
				{ currency: 'JPY', amountMinor: 400 },
			);
			expect(getNumbers(createScenario({ invoices }).getQueue().needsAction)).toEqual([
				'INV-3',
				'INV-2',
				'INV-1',
			]);
		});

		it('should break the last tie by invoice number', () => {
			const invoices = buildInvoices({ number: 'A-10' }, { number: 'A-9' });
			expect(getNumbers(createScenario({ invoices }).getQueue().needsAction)).toEqual([
				'A-9',
				'A-10',
			]);
		});
	});

	describe('promised', () => {
		it('should be ordered by promised date', () => {
			const scenario = createScenario({ invoices: buildInvoices({ dueDate: '2027-02-01' }, {}) });
			scenario.savePromise('2027-03-11');
			scenario.savePromise('2027-03-10', { invoiceId: 'invoice-2' });
			expect(getNumbers(scenario.getQueue().promised)).toEqual(['INV-2', 'INV-1']);
		});
	});

	describe('upcoming', () => {
		it('should order the higher balance first on one due date', () => {
			const invoices = buildInvoices({ amountMinor: 1 }, { amountMinor: 2 });
			expect(
				getNumbers(createScenario({ today: '2027-02-10', invoices }).getQueue().upcoming),
			).toEqual(['INV-2', 'INV-1']);
		});

		it('should be ordered by due date, not by follow-up date', () => {
			const invoices = buildInvoices({ dueDate: '2027-03-03' }, { sequenceStep: 3 });
			expect(getNumbers(createScenario({ invoices }).getQueue().upcoming)).toEqual([
				'INV-2',
				'INV-1',
			]);
		});
	});

	describe('contents', () => {
		it('should hold active invoices only', () => {
			const scenario = createScenario({ invoices: buildInvoices({}, {}, { status: 'archived' }) });
			scenario.logPayment(100_000);
			expect(getNumbers(getQueueItems(scenario.getQueue()))).toEqual(['INV-2']);
		});

		it('should order totals with equal invoice counts by currency code', () => {
			const { totals } = createScenario({
				invoices: buildInvoices({ currency: 'USD' }, {}),
			}).getQueue();
			expect(totals.map(({ currency }) => currency)).toEqual(['EUR', 'USD']);
		});

		it('should total each currency separately', () => {
			const scenario = createScenario({
				invoices: buildInvoices(
					{},
					{ currency: 'USD', amountMinor: 5000 },
					{ currency: 'USD', amountMinor: 700, dueDate: '2027-03-02' },
				),
			});
			scenario.logPayment(40_000);
			expect(scenario.getQueue().totals).toEqual([
				{ currency: 'USD', invoiceCount: 2, outstandingMinor: 5700, overdueMinor: 5000 },
				{ currency: 'EUR', invoiceCount: 1, outstandingMinor: 60_000, overdueMinor: 60_000 },
			]);
		});
	});

	describe('getDueMessageItems', () => {
		it('should skip items that need action but no message', () => {
			const scenario = createScenario({
				isPro: false,
				invoices: buildInvoices({}, { sequenceStep: 1 }, { sequenceStep: 4 }, {}),
			});
			scenario.savePromise('2027-03-10', { invoiceId: 'invoice-4' });
			scenario.setToday('2027-04-20');
			expect(getNumbers(getDueMessageItems(scenario.getQueue()))).toEqual(['INV-4', 'INV-1']);
		});
	});

	describe('findNextActionDate', () => {
		it('should be undefined without waiting invoices', () => {
			expect(findNextActionDate(createScenario().getQueue())).toBeUndefined();
		});

		it('should return the earliest date of any waiting invoice', () => {
			const scenario = createScenario({ invoices: buildInvoices({}, { dueDate: '2027-03-07' }) });
			scenario.savePromise('2027-03-10');
			expect(findNextActionDate(scenario.getQueue())).toBe('2027-03-08');
		});

		it('should return the end of the interval after the final reminder', () => {
			const scenario = createScenario({ today: '2027-04-01' });
			scenario.markSent('final');
			expect(findNextActionDate(scenario.getQueue())).toBe('2027-04-06');
		});

		it('should return the end of a pause after the final reminder', () => {
			const scenario = createScenario({ today: '2027-04-01' });
			scenario.markSent('final');
			scenario.pauseInvoice('2027-04-20');
			expect(findNextActionDate(scenario.getQueue())).toBe('2027-04-20');
		});
	});
});
