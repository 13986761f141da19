import { buildNewInput, type RunStep } from '@/__tests__/store/model/stepContext';
import { buildCsv, planCsv } from '@/__tests__/support/importCsv';
import type { InvoiceActions } from '@/store/invoiceActions';
import { toDecimalText } from '@/utils/money';

export const INVOICE_STEPS: Record<keyof InvoiceActions, RunStep> = {
	saveInvoice: (step) => step.actions.saveInvoice(buildNewInput(step)),
	archiveInvoice: ({ actions, records, pickItem }) =>
		actions.archiveInvoice(pickItem(records.invoices).id),
	unarchiveInvoice: ({ actions, pickInvoice }) =>
		actions.unarchiveInvoice(pickInvoice(({ invoice }) => invoice.status === 'archived').id),
	deleteInvoice: ({ actions, records, pickItem }) =>
		actions.deleteInvoice(pickItem(records.invoices).id),
	async importInvoices({ actions, records, today, pickItem, ...values }) {
		const cells = {
			Client: pickItem(['Birch', 'Birch', 'Birch Ltd']),
			'Due date': values.pastDate,
			Currency: 'EUR',
			Amount: pickItem(['6.00', '9.00']),
			Paid: toDecimalText(values.amountMinor, 'EUR'),
			Status: pickItem(['', '', '', 'Void', 'Archived']),
			'Promised date': values.date,
		};
		const text = buildCsv({ ...cells, Number: 'R-1' }, { ...cells, Number: `N-${values.index}` });
		const choicesByKind = values.isAlternative ? { changed: true, missing: true } : {};
		const { input } = await planCsv(text, { records, context: { today }, choicesByKind });
		return actions.importInvoices(input);
	},
	saveClient: ({ actions, index }) =>
		actions.saveClient({ id: `client-${index % 3}`, name: `Client ${index}` }),
	deleteClient: ({ actions, records, pickItem }) =>
		actions.deleteClient(pickItem(records.clients).id),
	undoChange: ({ actions, changes, pickItem }) => actions.undoChange(pickItem(changes.slice(-4))),
};
