import { buildClient, buildPause } from '@/__tests__/support/builders';
import { buildInvoices, createScenario, type Scenario } from '@/__tests__/support/scenario';
import { getOmittedInvoices, isIncludeOnByDefault } from '@/domain/followUp/combinedMessages';

function getIncludeDefault({ getRecords, getQueue, getInvoice, getContext }: Scenario) {
	return isIncludeOnByDefault(getRecords(), getQueue(), getInvoice(), getContext().today);
}

describe('combinedMessages', () => {
	describe('isIncludeOnByDefault', () => {
		const clients = [buildClient(), buildClient({ id: 'client-2', name: 'Birch' })];

		it.each([
			[true, 'needs a message', {}],
			[false, 'comes first in the queue', { dueDate: '2027-02-01' }],
			[false, 'waits for its next step', { sequenceStep: 1 }],
			[false, 'needs a decision', { sequenceStep: 4 }],
			[false, 'is paused', { pause: buildPause() }],
			[false, 'has another client', { clientId: 'client-2' }],
		] as const)('should return %s when the other invoice %s', (expected, _description, fields) => {
			const invoices = buildInvoices({ dueDate: '2027-02-20' }, fields);
			const scenario = createScenario({ clients, invoices });
			expect(getIncludeDefault(scenario)).toBe(expected);
		});

		it.each([
			[true, 'listed', ['invoice-2']],
			[false, 'left out', []],
		])(
			'should return %s for a final reminder when the firm one %s a waiting invoice',
			(expected, _description, includedInvoiceIds) => {
				const invoices = buildInvoices({}, { dueDate: '2027-04-01', sequenceStep: 2 });
				const scenario = createScenario({ today: '2027-04-10', invoices });
				scenario.markSent('firm', { includedInvoiceIds });
				scenario.setToday('2027-04-15');
				expect(getIncludeDefault(scenario)).toBe(expected);
			},
		);
	});

	describe('getOmittedInvoices', () => {
		it('should return the overdue invoices that are paused or promised', () => {
			const scenario = createScenario({
				invoices: buildInvoices({}, {}, { pause: buildPause() }, {}, { dueDate: '2027-04-01' }),
			});
			scenario.savePromise('2027-03-10', { invoiceId: 'invoice-4' });
			expect(
				getOmittedInvoices(scenario.getRecords(), scenario.getInvoice(), '2027-03-02'),
			).toMatchObject([{ invoice: { number: 'INV-3' } }, { invoice: { number: 'INV-4' } }]);
		});
	});
});
