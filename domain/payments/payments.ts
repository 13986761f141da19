import type { CommandContext, QueryContext } from '@/domain/context';
import { type FieldErrors } from '@/domain/errors';
import { appendEvent } from '@/domain/history/events';
import { getOutstandingMinor } from '@/domain/invoices/balance';
import {
	findLatestPromise,
	isPaidByPromisedDate,
	isPromisedAmountPaid,
	isPromiseExpired,
} from '@/domain/promises/promiseState';
import { setPromiseState } from '@/domain/records/reconcile';
import {
	getChildRecord,
	getInvoiceRecords,
	type InvoiceRecords,
	getActiveInvoiceRecords,
} from '@/domain/records/recordIndex';
import { applyInvoiceUpdates, setInvoiceFields } from '@/domain/records/recordUpdates';
import {
	assertValid,
	validateAmountWithinBalance,
	validateDate,
	validateLength,
} from '@/domain/validation';
import { type IsoDate, MAX_LENGTH, type Payment, type RecordCollections } from '@/types/records';
import { trimToUndefined } from '@/utils/text';

type PaymentFields = Pick<Payment, 'date' | 'amountMinor' | 'note' | 'isDateEstimated'>;

export interface PaymentInput extends PaymentFields {
	invoiceId: string;
}

export interface PaymentDeletion {
	invoiceId: string;
	paymentId: string;
	/** Archives the invoice in the same change, so that it does not count against the Free limit. */
	shouldArchive?: boolean;
}

export function validatePaymentDetails(
	{ date, note }: Pick<Payment, 'date' | 'note'>,
	today: IsoDate,
): FieldErrors {
	return {
		date: date > today ? "Payment date can't be in the future" : validateDate(date),
		note: validateLength(note, MAX_LENGTH.shortNote),
	};
}

export function validatePayment(
	invoiceRecords: InvoiceRecords,
	fields: PaymentFields,
	{ today, formatter }: QueryContext,
): FieldErrors {
	const { currency } = invoiceRecords.invoice;
	const balance = { currency, outstandingMinor: getOutstandingMinor(invoiceRecords) };
	return {
		amount: validateAmountWithinBalance(fields.amountMinor, balance, formatter),
		...validatePaymentDetails(fields, today),
	};
}

/** Adds a payment and its history event. `fields` must be valid. */
export function appendPayment(
	invoiceRecords: InvoiceRecords,
	fields: PaymentFields,
	context: CommandContext,
): InvoiceRecords {
	const { invoice, payments } = invoiceRecords;
	const payment: Payment = {
		id: context.createId(),
		invoiceId: invoice.id,
		date: fields.date,
		amountMinor: fields.amountMinor,
		note: trimToUndefined(fields.note),
		isDateEstimated: fields.isDateEstimated,
		createdAt: context.now,
	};
	return appendEvent(
		{ ...invoiceRecords, payments: [...payments, payment] },
		{ kind: 'payment_logged', paymentId: payment.id },
		context,
	);
}

export function logPayment(
	records: RecordCollections,
	input: PaymentInput,
	context: CommandContext,
): RecordCollections {
	const invoiceRecords = getActiveInvoiceRecords(records, input.invoiceId);
	assertValid(validatePayment(invoiceRecords, input, context));
	return applyInvoiceUpdates(records, [appendPayment(invoiceRecords, input, context)], context);
}

/** Reopens each promise that was kept because of `deletedPayment`, for `reconcileInvoice`. */
function reopenKeptPromises(
	invoiceRecords: InvoiceRecords,
	deletedPayment: Payment,
	context: CommandContext,
): InvoiceRecords {
	const { payments, promises } = invoiceRecords;
	const latestPromise = findLatestPromise(promises);
	const affectedPromises = promises.filter(
		(promise) =>
			promise.state === 'kept' &&
			isPaidByPromisedDate(deletedPayment, promise) &&
			!isPromisedAmountPaid(promise, payments),
	);

	let updatedRecords = invoiceRecords;
	for (const promise of affectedPromises) {
		// Only the latest promise can stay open. An earlier one that has expired becomes broken.
		const isSuperseded = promise !== latestPromise && !isPromiseExpired(promise, context.today);
		const state = isSuperseded ? 'cleared' : 'open';
		updatedRecords = setPromiseState(updatedRecords, promise, state, context);
	}
	return updatedRecords;
}

export function deletePayment(
	records: RecordCollections,
	{ invoiceId, paymentId, shouldArchive }: PaymentDeletion,
	context: CommandContext,
): RecordCollections {
	const invoiceRecords = getInvoiceRecords(records, invoiceId);
	const payment = getChildRecord(invoiceRecords.payments, paymentId);
	const remainingRecords: InvoiceRecords = {
		...invoiceRecords,
		payments: invoiceRecords.payments.filter(({ id }) => id !== paymentId),
		events: invoiceRecords.events.filter(
			(event) => event.kind !== 'payment_logged' || event.paymentId !== paymentId,
		),
	};
	const reopenedRecords = reopenKeptPromises(remainingRecords, payment, context);
	const status = shouldArchive ? 'archived' : invoiceRecords.invoice.status;
	const updatedInvoice = setInvoiceFields(reopenedRecords, { status });
	return applyInvoiceUpdates(records, [updatedInvoice], context);
}
