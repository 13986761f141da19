import type { RunAction } from '@/__tests__/store/actionRunners/runAction';
import { buildCsv, planCsv } from '@/__tests__/support/importCsv';
import { buildInvoiceInput } from '@/__tests__/support/scenario';
import type { InvoiceActions } from '@/store/invoiceActions';

export const INVOICE_RUNNERS: Record<keyof InvoiceActions, RunAction> = {
	saveInvoice: (actions) =>
		actions.saveInvoice(buildInvoiceInput({ client: { name: 'Cedar' }, currency: 'USD' })),
	archiveInvoice: (actions) => actions.archiveInvoice('invoice-1'),
	unarchiveInvoice: (actions) => actions.unarchiveInvoice('invoice-3'),
	deleteInvoice: (actions) => actions.deleteInvoice('invoice-1'),
	async importInvoices(actions) {
		const { input } = await planCsv(
			buildCsv({ Client: 'Cedar', Number: 'NEW-1', Paid: '5', 'Promised date': '2027-04-05' }),
		);
		return actions.importInvoices(input);
	},
	saveClient: (actions) => actions.saveClient({ id: 'client-1', name: 'Cedar' }),
	deleteClient: (actions) => actions.deleteClient('client-2'),
	undoChange: (actions, lastChange) => actions.undoChange(lastChange),
};
