import { without } from 'es-toolkit/array';

import type { CommandContext, QueryContext } from '@/domain/context';
import { type FieldErrors } from '@/domain/errors';
import { appendEvent } from '@/domain/history/events';
import { getOutstandingMinor, isSmallRemainder } from '@/domain/invoices/balance';
import {
	applyBalanceCorrection,
	type BalanceCorrection,
} from '@/domain/payments/balanceCorrection';
import { insertPayment, storeDeletedPaymentTime } from '@/domain/payments/replacedPayments';
import { appendWriteOff, removeRemainderWriteOff } from '@/domain/payments/writeOffs';
import { correctRecordingTime } from '@/domain/promises/recordingTime';
import {
	getChildRecord,
	getInvoiceRecords,
	type InvoiceRecords,
	getActiveInvoiceRecords,
} from '@/domain/records/recordIndex';
import { applyInvoiceUpdates } from '@/domain/records/recordUpdates';
import {
	assertValid,
	validateAmountWithinBalance,
	validateDate,
	validateLength,
} from '@/domain/validation';
import {
	type Invoice,
	type IsoDate,
	MAX_LENGTH,
	type Payment,
	type RecordCollections,
	type WriteOff,
} from '@/types/records';
import { replaceItem } from '@/utils/collections';
import { trimToUndefined } from '@/utils/text';

type PaymentFields = Omit<Payment, 'id' | 'invoiceId' | 'createdAt'>;

export interface PaymentInput extends Pick<Payment, 'invoiceId' | 'date' | 'amountMinor' | 'note'> {
	/** Applies only when the payment leaves a small remainder. */
	shouldWriteOffRemainder?: boolean;
}

export interface PaymentEdit extends PaymentInput, BalanceCorrection {
	paymentId: string;
}

export interface PaymentDeletion extends BalanceCorrection {
	paymentId: string;
}

/** Such a payment is valid, because it can be a deposit, but is more often a wrong date. */
export function isBeforeIssueDate(date: IsoDate, { issueDate }: Invoice): boolean {
	return date < issueDate;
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
	const payment: Payment = {
		id: context.createId(),
		invoiceId: invoiceRecords.invoice.id,
		date: fields.date,
		amountMinor: fields.amountMinor,
		note: trimToUndefined(fields.note),
		isDateEstimated: fields.isDateEstimated,
		isDateApproximate: fields.isDateApproximate,
		isImported: fields.isImported,
		createdAt: context.now,
	};
	return appendEvent(
		insertPayment(correctRecordingTime(invoiceRecords, context.now), payment),
		{ kind: 'payment_logged', paymentId: payment.id },
		context,
	);
}

/** Removes a payment, the remainder that was written off with it, and their history events. */
export function removePayment(invoiceRecords: InvoiceRecords, paymentId: string): InvoiceRecords {
	const remainingRecords = removeRemainderWriteOff(invoiceRecords, paymentId);
	const { payments, events } = remainingRecords;
	return {
		...remainingRecords,
		payments: without(payments, getChildRecord(payments, paymentId)),
		events: events.filter(
			(event) => event.kind !== 'payment_logged' || event.paymentId !== paymentId,
		),
	};
}

function applyRemainderChoice(
	invoiceRecords: InvoiceRecords,
	{ date, paymentId, shouldWriteOffRemainder }: PaymentInput & Pick<WriteOff, 'paymentId'>,
	context: CommandContext,
): InvoiceRecords {
	const amountMinor = getOutstandingMinor(invoiceRecords);
	if (!shouldWriteOffRemainder || !isSmallRemainder(amountMinor, invoiceRecords.invoice)) {
		return invoiceRecords;
	}
	return appendWriteOff(
		invoiceRecords,
		{ date, amountMinor, reason: 'discount', paymentId },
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

	const paidRecords = appendPayment(invoiceRecords, input, context);
	const paymentId = paidRecords.payments.at(-1)?.id;
	const updatedInvoice = applyRemainderChoice(paidRecords, { ...input, paymentId }, context);
	return applyInvoiceUpdates(records, [updatedInvoice], context);
}

function buildEditedPayment(payment: Payment, { date, amountMinor, note }: PaymentEdit): Payment {
	const editedPayment = { ...payment, date, amountMinor, note: trimToUndefined(note) };
	if (date === payment.date) return editedPayment;
	return { ...editedPayment, isDateEstimated: undefined, isDateApproximate: undefined };
}

/** Keeps `createdAt`, so a payment that was logged before a promise still does not count toward it. */
export function editPayment(
	records: RecordCollections,
	input: PaymentEdit,
	context: CommandContext,
): RecordCollections {
	const invoiceRecords = getInvoiceRecords(records, input.invoiceId);
	assertValid(validatePayment(removePayment(invoiceRecords, input.paymentId), input, context));

	const payment = getChildRecord(invoiceRecords.payments, input.paymentId);
	const payments = replaceItem(invoiceRecords.payments, buildEditedPayment(payment, input));
	const editedRecords = removeRemainderWriteOff({ ...invoiceRecords, payments }, payment.id);
	const updatedInvoice = applyRemainderChoice(editedRecords, input, context);
	return applyBalanceCorrection(records, updatedInvoice, input, context);
}

export function deletePayment(
	records: RecordCollections,
	input: PaymentDeletion,
	context: CommandContext,
): RecordCollections {
	const invoiceRecords = getInvoiceRecords(records, input.invoiceId);
	const payment = getChildRecord(invoiceRecords.payments, input.paymentId);
	const remainingRecords = storeDeletedPaymentTime(
		removePayment(invoiceRecords, payment.id),
		payment,
	);
	return applyBalanceCorrection(records, remainingRecords, input, context);
}
