import { buildClient, buildPause } from '@/__tests__/support/builders';
import { buildInvoices, createScenario, type Scenario } from '@/__tests__/support/scenario';
import { groupOtherInvoices, areOthersIncludedByDefault } from '@/domain/followUp/combinedMessages';

const clients = [buildClient(), buildClient({ id: 'client-2', name: 'Birch' })];

function getIncludeDefault({ getRecords, getQueue, getInvoice, getContext }: Scenario) {
	return areOthersIncludedByDefault(getRecords(), getQueue(), getInvoice(), getContext());
}

function getGroups({ getRecords, getInvoice, getContext }: Scenario) {
	return groupOtherInvoices(getRecords(), getInvoice(), getContext());
}

describe('combinedMessages', () => {
	describe('areOthersIncludedByDefault', () => {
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

		it('should return true below a row that needs a decision instead of a message', () => {
			const invoices = buildInvoices({}, {}, { dueDate: '2027-02-01', sequenceStep: 4 });
			expect(getIncludeDefault(createScenario({ invoices }))).toBe(true);
		});

		it('should return false for a promise follow-up after a combined final reminder', () => {
			const scenario = createScenario({ today: '2027-04-10', invoices: buildInvoices({}, {}) });
			scenario.markSent('final', { includedInvoiceIds: ['invoice-2'] });
			scenario.savePromise('2027-04-12');
			scenario.setToday('2027-04-13');
			expect(getIncludeDefault(scenario)).toBe(false);
		});

		it('should return false for a friendly reminder after a combined final one', () => {
			const invoices = buildInvoices({ dueDate: '2027-04-11' }, {}, {});
			const scenario = createScenario({ today: '2027-04-10', invoices });
			scenario.markSent('final', { invoiceId: 'invoice-2', includedInvoiceIds: ['invoice-3'] });
			scenario.setToday('2027-04-12');
			expect(getIncludeDefault(scenario)).toBe(false);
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

	describe('groupOtherInvoices', () => {
		it('should order the invoices by due date, then by number', () => {
			const invoices = buildInvoices(
				{},
				{ number: 'B-10' },
				{ number: 'B-9' },
				{ number: 'C-1', dueDate: '2027-02-10' },
			);
			const { includable } = getGroups(createScenario({ invoices }));
			expect(includable.map(({ invoice }) => invoice.number)).toEqual(['C-1', 'B-9', 'B-10']);
		});

		it.each([
			['due today', { dueDate: '2027-03-02' }],
			['archived', { status: 'archived' }],
			['of another client', { clientId: 'client-2' }],
		] as const)('should ignore an invoice that is %s', (_description, fields) => {
			const scenario = createScenario({ clients, invoices: buildInvoices({}, fields) });
			expect(getGroups(scenario)).toEqual({ includable: [], omitted: [] });
		});

		it.each([
			['disputed', { pause: buildPause({ reason: 'disputed' }) }],
			['later_stage', { sequenceStep: 2 }],
		] as const)('should omit an invoice with reason %s', (reason, fields) => {
			const scenario = createScenario({ invoices: buildInvoices({}, fields) });
			expect(getGroups(scenario)).toMatchObject({ includable: [], omitted: [{ reason }] });
		});

		it('should let step 2 include an invoice at step 3, which has the same tone', () => {
			const invoices = buildInvoices({ sequenceStep: 1 }, { sequenceStep: 3 });
			expect(getGroups(createScenario({ invoices })).includable).toHaveLength(1);
		});

		it('should omit an invoice with an open promise', () => {
			const scenario = createScenario({ invoices: buildInvoices({}, {}) });
			scenario.savePromise('2027-03-10', { invoiceId: 'invoice-2' });
			expect(getGroups(scenario).omitted).toMatchObject([{ reason: 'promised' }]);
		});

		it('should omit an invoice whose missed instalment has had no follow-up', () => {
			const scenario = createScenario({ invoices: buildInvoices({}, {}) });
			scenario.savePromise('2027-03-10', {
				invoiceId: 'invoice-2',
				amountMinor: 10_000,
				interval: 'monthly',
			});
			scenario.setToday('2027-03-11');
			expect(getGroups(scenario).omitted).toMatchObject([{ reason: 'payment_plan' }]);
		});
	});
});
