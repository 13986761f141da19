import { buildInvoices, createScenario } from '@/__tests__/support/scenario';
import { markMessageSent } from '@/domain/followUp/reminders';
import { findChangedInvoice } from '@/domain/records/undo';

describe('findChangedInvoice', () => {
	it.each([
		['INV-1', []],
		[undefined, ['invoice-2']],
	])('should return %s for a message that includes %j', (expectedNumber, includedInvoiceIds) => {
		const scenario = createScenario({ invoices: buildInvoices({}, {}) });

		const change = scenario.runCommand(markMessageSent, {
			invoiceId: 'invoice-1',
			stage: 'friendly',
			includedInvoiceIds,
		});

		expect(findChangedInvoice(change)?.number).toBe(expectedNumber);
	});
});
