import type { CommandContext, QueryContext } from '@/domain/context';
import { ConflictError, type FieldErrors } from '@/domain/errors';
import { endPause } from '@/domain/followUp/pauses';
import { appendEvent } from '@/domain/history/events';
import { getOutstandingMinor } from '@/domain/invoices/balance';
import {
	findKeepablePromise,
	findOpenPromise,
	isPromiseExpired,
} from '@/domain/promises/promiseState';
import { setPromiseState } from '@/domain/records/reconcile';
import {
	getInvoiceRecords,
	type InvoiceRecords,
	getActiveInvoiceRecords,
} from '@/domain/records/recordIndex';
import { applyInvoiceUpdates, reconcileInvoices } from '@/domain/records/recordUpdates';
import {
	assertValid,
	validateAmountWithinBalance,
	validateDate,
	validateLength,
} from '@/domain/validation';
import { MAX_LENGTH, type PaymentPromise, type RecordCollections } from '@/types/records';
import { trimToUndefined } from '@/utils/text';

export type PromiseInput = Pick<
	PaymentPromise,
	'invoiceId' | 'promisedDate' | 'amountMinor' | 'note'
>;

export function validatePromise(
	invoiceRecords: InvoiceRecords,
	{ promisedDate, amountMinor, note }: PromiseInput,
	{ today, formatter }: QueryContext,
): FieldErrors {
	const { currency } = invoiceRecords.invoice;
	const balance = { currency, outstandingMinor: getOutstandingMinor(invoiceRecords) };
	const hasAmount = amountMinor !== undefined;
	return {
		promisedDate:
			promisedDate < today ? 'Choose today or a later date' : validateDate(promisedDate),
		amount: hasAmount ? validateAmountWithinBalance(amountMinor, balance, formatter) : undefined,
		note: validateLength(note, MAX_LENGTH.shortNote),
	};
}

function buildPromiseRecord(
	input: PromiseInput,
	openPromise: PaymentPromise | undefined,
	context: CommandContext,
): PaymentPromise {
	// Payments count toward a promised amount from `createdAt`, so a new amount starts a new count.
	const isAmountUnchanged = openPromise && openPromise.amountMinor === input.amountMinor;
	return {
		id: openPromise?.id ?? context.createId(),
		invoiceId: input.invoiceId,
		promisedDate: input.promisedDate,
		amountMinor: input.amountMinor,
		note: trimToUndefined(input.note),
		state: 'open',
		createdAt: isAmountUnchanged ? openPromise.createdAt : context.now,
	};
}

/** Records a promise, or edits the open one. Either ends a pause. */
export function savePromise(
	records: RecordCollections,
	input: PromiseInput,
	context: CommandContext,
): RecordCollections {
	const invoiceRecords = getActiveInvoiceRecords(records, input.invoiceId);
	assertValid(validatePromise(invoiceRecords, input, context));

	const promise = buildPromiseRecord(input, findOpenPromise(invoiceRecords.promises), context);
	const promises = [...invoiceRecords.promises.filter(({ id }) => id !== promise.id), promise];
	const { promisedDate, amountMinor, note } = promise;
	const updatedInvoice = appendEvent(
		endPause({ ...invoiceRecords, promises }, context.today),
		{ kind: 'promise_recorded', promisedDate, amountMinor, summary: note },
		context,
	);
	return applyInvoiceUpdates(records, [updatedInvoice], context);
}

function closePromise(
	invoiceRecords: InvoiceRecords,
	promise: PaymentPromise | undefined,
	state: 'cleared' | 'kept',
	context: CommandContext,
): InvoiceRecords {
	if (!promise) {
		const { id } = invoiceRecords.invoice;
		throw new ConflictError(`invoice ${id} has no promise that can change to state ${state}`);
	}
	const updatedRecords = setPromiseState(invoiceRecords, promise, state, context);
	return appendEvent(updatedRecords, { kind: `promise_${state}`, promiseId: promise.id }, context);
}

export function clearPromise(
	records: RecordCollections,
	invoiceId: string,
	context: CommandContext,
): RecordCollections {
	const invoiceRecords = getInvoiceRecords(records, invoiceId);
	const promise = findOpenPromise(invoiceRecords.promises);
	const updatedInvoice = closePromise(invoiceRecords, promise, 'cleared', context);
	return applyInvoiceUpdates(records, [updatedInvoice], context);
}

export function markPromiseKept(
	records: RecordCollections,
	invoiceId: string,
	context: CommandContext,
): RecordCollections {
	const invoiceRecords = getInvoiceRecords(records, invoiceId);
	const updatedInvoice = closePromise(
		invoiceRecords,
		findKeepablePromise(invoiceRecords),
		'kept',
		context,
	);
	return applyInvoiceUpdates(records, [updatedInvoice], context);
}

/** Returns `records` itself when no open promise has expired. */
export function resolveExpiredPromises(
	records: RecordCollections,
	context: CommandContext,
): RecordCollections {
	const updatedInvoices = records.promises
		.filter((promise) => promise.state === 'open' && isPromiseExpired(promise, context.today))
		.map((promise) => getInvoiceRecords(records, promise.invoiceId));
	return reconcileInvoices(records, updatedInvoices, context);
}
