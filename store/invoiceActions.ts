import { type ClientInput, deleteClient, saveClient } from '@/domain/clients/clients';
import { type ImportInput, importInvoices } from '@/domain/import/plan/importInvoices';
import {
	archiveInvoice,
	deleteInvoice,
	saveInvoice,
	unarchiveInvoice,
} from '@/domain/invoices/invoices';
import type { InvoiceInput } from '@/domain/invoices/invoiceValidation';
import { type RecordChange, undoChange } from '@/domain/records/undo';
import { bindCommand, type RecordAction } from '@/store/bindCommand';
import type { RecordWriter } from '@/store/recordWriter';
import type { Client, Invoice } from '@/types/records';
import { scaleProgress } from '@/utils/batches';
import { createIdSequence } from '@/utils/idSequence';

export interface InvoiceActions {
	saveInvoice: RecordAction<InvoiceInput>;
	archiveInvoice: RecordAction<Invoice['id']>;
	unarchiveInvoice: RecordAction<Invoice['id']>;
	deleteInvoice: RecordAction<Invoice['id']>;
	importInvoices: RecordAction<ImportInput>;
	saveClient: RecordAction<ClientInput>;
	deleteClient: RecordAction<Client['id']>;
	undoChange: RecordAction<RecordChange>;
}

/** The part of an import's progress that building the records takes. Storing them takes the rest. */
const BUILD_FRACTION = 0.6;

function commitImport(writer: RecordWriter, input: ImportInput): Promise<RecordChange> {
	const onProgress = scaleProgress(input.onProgress, 0, BUILD_FRACTION);
	return writer.commitRecords(
		(records, context) => {
			// A UUID for each record would take a sixth of a first import's time.
			const createId = createIdSequence(context.createId());
			return importInvoices(records, { ...input, onProgress }, { ...context, createId });
		},
		scaleProgress(input.onProgress, BUILD_FRACTION, 1),
	);
}

export function createInvoiceActions(writer: RecordWriter): InvoiceActions {
	return {
		saveInvoice: bindCommand(writer, saveInvoice),
		archiveInvoice: bindCommand(writer, archiveInvoice),
		unarchiveInvoice: bindCommand(writer, unarchiveInvoice),
		deleteInvoice: bindCommand(writer, deleteInvoice),
		importInvoices: (input) => commitImport(writer, input),
		saveClient: bindCommand(writer, saveClient),
		deleteClient: bindCommand(writer, deleteClient),
		undoChange: bindCommand(writer, undoChange),
	};
}
