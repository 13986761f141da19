import { buildClient, buildPause } from '@/__tests__/support/builders';
import { buildInvoices, createScenario } from '@/__tests__/support/scenario';
import { getOmittedInvoices, isIncludeSuggested } from '@/domain/followUp/combinedMessages';

describe('combinedMessages', () => {
	describe('isIncludeSuggested', () => {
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
			expect(isIncludeSuggested(scenario.getQueue(), scenario.getInvoice())).toBe(expected);
		});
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
