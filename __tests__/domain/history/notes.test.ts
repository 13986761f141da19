import { buildReminderEvent, buildEventBase } from '@/__tests__/support/builders';
import { buildInvoices, createScenario } from '@/__tests__/support/scenario';
import { RecordNotFoundError, ValidationError } from '@/domain/errors';
import { addNote, deleteNote, editNote } from '@/domain/history/notes';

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

describe('a stored note', () => {
	const note = { ...buildEventBase(), kind: 'note', summary: 'Caled' } as const;
	const reference = { invoiceId: 'invoice-1', eventId: 'event-1' };

	it('should keep its time when edited', () => {
		const scenario = createScenario({ events: [note] });
		scenario.runCommand(editNote, { ...reference, text: ' Called ' });
		expect(scenario.getRecords().events).toEqual([{ ...note, summary: 'Called' }]);
	});

	it('should leave the history when deleted', () => {
		const scenario = createScenario({ events: [note] });
		scenario.runCommand(deleteNote, reference);
		expect(scenario.getRecords().events).toEqual([]);
	});

	it('should be the only kind of event that deleteNote removes', () => {
		const scenario = createScenario({ events: [buildReminderEvent()] });
		expect(() => scenario.runCommand(deleteNote, reference)).toThrow(RecordNotFoundError);
	});
});
