import { buildInvoices, createScenario } from '@/__tests__/support/scenario';
import { ValidationError } from '@/domain/errors';
import { addNote } from '@/domain/history/notes';

describe('addNote', () => {
	it.each(['active', 'archived'] as const)('should add a note to an %s invoice', (status) => {
		const scenario = createScenario({ invoices: buildInvoices({ status }) });
		scenario.runCommand(addNote, { invoiceId: 'invoice-1', text: ' Called ' });
		expect(scenario.getRecords().events).toMatchObject([{ kind: 'note', summary: 'Called' }]);
	});

	it.each([0, 201])('should reject %i characters', (length) => {
		expect(() =>
			createScenario().runCommand(addNote, { invoiceId: 'invoice-1', text: 'N'.repeat(length) }),
		).toThrow(ValidationError);
	});
});
