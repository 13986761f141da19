import { buildNewInput, type RunStep } from '@/__tests__/store/model/stepContext';
import { buildFileInvoice } from '@/__tests__/support/importCsv';
import type { InvoiceActions } from '@/store/invoiceActions';

export const INVOICE_STEPS: Record<keyof InvoiceActions, RunStep> = {
	saveInvoice: (step) => step.actions.saveInvoice(buildNewInput(step)),
	archiveInvoice: ({ actions, records, pickItem }) =>
		actions.archiveInvoice(pickItem(records.invoices).id),
	unarchiveInvoice: ({ actions, pickInvoice }) =>
		actions.unarchiveInvoice(pickInvoice(({ invoice }) => invoice.status === 'archived').id),
	deleteInvoice: ({ actions, records, pickItem }) =>
		actions.deleteInvoice(pickItem(records.invoices).id),
	importInvoices(step) {
		const fields = buildNewInput(step);
		const invoice = buildFileInvoice(fields, {
			promisedDate: step.date,
			isArchived: step.isAlternative,
		});
		const repeatedInvoice = buildFileInvoice(
			{ ...fields, number: 'R-1', amountMinor: 600, currency: 'EUR' },
			{ lineNumbers: [3], promisedDate: step.date, paidMinor: step.amountMinor },
		);
		const invoices = fields.amountMinor > 0 ? [invoice, repeatedInvoice] : [repeatedInvoice];
		return step.actions.importInvoices({ invoices, shouldLogDifferences: true });
	},
	saveClient: ({ actions, index }) =>
		actions.saveClient({ id: `client-${index % 3}`, name: `Client ${index}` }),
	deleteClient: ({ actions, records, pickItem }) =>
		actions.deleteClient(pickItem(records.clients).id),
	undoChange: ({ actions, changes, pickItem }) => actions.undoChange(pickItem(changes.slice(-4))),
};
