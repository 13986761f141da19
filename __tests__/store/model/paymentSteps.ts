import type { RunStep } from '@/__tests__/store/model/stepContext';
import { getOutstandingMinor } from '@/domain/invoices/balance';
import { getPayableInvoices } from '@/domain/payments/splitPayments';
import type { PaymentActions } from '@/store/paymentActions';

export const PAYMENT_STEPS: Record<keyof PaymentActions, RunStep> = {
	logPayment: ({ actions, pickInvoice, pastDate, amountMinor, isAlternative }) =>
		actions.logPayment({
			invoiceId: pickInvoice().id,
			date: pastDate,
			amountMinor: isAlternative ? getOutstandingMinor(pickInvoice()) : amountMinor,
		}),
	logSplitPayment({ actions, records, pickInvoice, pickItem, today, pastDate, amountMinor }) {
		const { balances } = pickItem(
			getPayableInvoices(records, pickInvoice().invoice.clientId, today),
		);
		const allocations = balances.slice(0, 3).map(({ invoice, outstandingMinor }) => ({
			invoiceId: invoice.id,
			amountMinor: Math.min(amountMinor, outstandingMinor),
		}));
		return actions.logSplitPayment({ allocations, date: pastDate });
	},
	deletePayment({ actions, records, pickItem, isAlternative }) {
		const { id, invoiceId } = pickItem(records.payments);
		return actions.deletePayment({ invoiceId, paymentId: id, shouldArchive: isAlternative });
	},
	editPayment({ actions, records, pickItem, pastDate, amountMinor, isAlternative }) {
		const { id, invoiceId, date } = pickItem(records.payments);
		return actions.editPayment({
			invoiceId,
			paymentId: id,
			amountMinor,
			date: isAlternative ? date : pastDate,
		});
	},
	writeOffInvoice: ({ actions, pickInvoice, pickItem, amountMinor }) =>
		actions.writeOffInvoice({
			invoiceId: pickInvoice().id,
			reason: pickItem(['discount', 'discount', 'bad_debt'] as const),
			amountMinor,
		}),
	deleteWriteOff({ actions, records, pickItem, isAlternative }) {
		const { id, invoiceId } = pickItem(records.writeOffs);
		return actions.deleteWriteOff({ invoiceId, writeOffId: id, shouldArchive: isAlternative });
	},
	savePromise: ({ actions, pickInvoice, pickItem, date, amountMinor, isAlternative }) =>
		actions.savePromise({
			invoiceId: pickInvoice().id,
			promisedDate: date,
			amountMinor: isAlternative ? undefined : amountMinor,
			isCorrection: pickItem([false, false, true]),
		}),
	clearPromise: ({ actions, records, pickItem }) =>
		actions.clearPromise(pickItem(records.promises).invoiceId),
	editNote({ actions, records, pickItem }) {
		const { id, invoiceId } = pickItem(records.events.filter(({ kind }) => kind === 'note'));
		return actions.editNote({ invoiceId, eventId: id, text: 'Left a message' });
	},
	deleteNote({ actions, records, pickItem }) {
		const { id, invoiceId } = pickItem(records.events.filter(({ kind }) => kind === 'note'));
		return actions.deleteNote({ invoiceId, eventId: id });
	},
	addNote: ({ actions, records, pickItem }) =>
		actions.addNote({ invoiceId: pickItem(records.invoices).id, text: 'Called "again" 🎉' }),
};
