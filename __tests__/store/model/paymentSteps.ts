import type { RunStep } from '@/__tests__/store/model/stepContext';
import { getOutstandingMinor } from '@/domain/invoices/balance';
import { allocatePayment, getPayableInvoices } from '@/domain/payments/splitPayments';
import { findKeepablePromise } from '@/domain/promises/promiseState';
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
		const allocations = allocatePayment(balances, amountMinor * 3).filter(
			(allocation) => allocation.amountMinor > 0,
		);
		return actions.logSplitPayment({ allocations, date: pastDate });
	},
	deletePayment({ actions, records, pickItem, isAlternative }) {
		const { id, invoiceId } = pickItem(records.payments);
		return actions.deletePayment({ invoiceId, paymentId: id, shouldArchive: isAlternative });
	},
	savePromise: ({ actions, pickInvoice, date, amountMinor, isAlternative }) =>
		actions.savePromise({
			invoiceId: pickInvoice().id,
			promisedDate: date,
			amountMinor: isAlternative ? undefined : amountMinor,
		}),
	clearPromise: ({ actions, records, pickItem }) =>
		actions.clearPromise(pickItem(records.promises).invoiceId),
	markPromiseKept: ({ actions, pickInvoice }) =>
		actions.markPromiseKept(
			pickInvoice((candidate) => findKeepablePromise(candidate) !== undefined).id,
		),
	addNote: ({ actions, records, pickItem }) =>
		actions.addNote({ invoiceId: pickItem(records.invoices).id, text: 'Called "again" 🎉' }),
};
