import type { RunAction } from '@/__tests__/store/actionRunners/runAction';
import type { PaymentActions } from '@/store/paymentActions';

export const PAYMENT_RUNNERS: Record<keyof PaymentActions, RunAction> = {
	logPayment: (actions) =>
		actions.logPayment({ invoiceId: 'invoice-1', date: '2027-03-02', amountMinor: 60_000 }),
	logSplitPayment: (actions) =>
		actions.logSplitPayment({
			date: '2027-03-02',
			allocations: [
				{ invoiceId: 'invoice-1', amountMinor: 60_000 },
				{ invoiceId: 'invoice-2', amountMinor: 500 },
			],
		}),
	deletePayment: (actions) =>
		actions.deletePayment({ invoiceId: 'invoice-1', paymentId: 'payment-1' }),
	savePromise: (actions) =>
		actions.savePromise({ invoiceId: 'invoice-1', promisedDate: '2027-03-20' }),
	clearPromise: (actions) => actions.clearPromise('invoice-1'),
	editPayment: (actions) =>
		actions.editPayment({
			invoiceId: 'invoice-1',
			paymentId: 'payment-1',
			date: '2027-03-01',
			amountMinor: 500,
		}),
	writeOffInvoice: (actions) =>
		actions.writeOffInvoice({ invoiceId: 'invoice-1', reason: 'bad_debt' }),
	deleteWriteOff: (actions) =>
		actions.deleteWriteOff({ invoiceId: 'invoice-2', writeOffId: 'write-off-1' }),
	editNote: (actions) =>
		actions.editNote({ invoiceId: 'invoice-1', eventId: 'note-1', text: 'Called twice' }),
	deleteNote: (actions) => actions.deleteNote({ invoiceId: 'invoice-1', eventId: 'note-1' }),
	addNote: (actions) => actions.addNote({ invoiceId: 'invoice-1', text: 'Called' }),
};
