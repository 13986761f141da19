import { type ClientInput, deleteClient, saveClient } from '@/domain/clients/clients';
import { importInvoices } from '@/domain/import/plan/importInvoices';
import type { ImportInput } from '@/domain/import/plan/plan';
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

export function createInvoiceActions(writer: RecordWriter): InvoiceActions {
	return {
		saveInvoice: bindCommand(writer, saveInvoice),
		archiveInvoice: bindCommand(writer, archiveInvoice),
		unarchiveInvoice: bindCommand(writer, unarchiveInvoice),
		deleteInvoice: bindCommand(writer, deleteInvoice),
		importInvoices: bindCommand(writer, importInvoices),
		saveClient: bindCommand(writer, saveClient),
		deleteClient: bindCommand(writer, deleteClient),
		undoChange: bindCommand(writer, undoChange),
	};
}
