import type { CommandContext, QueryContext } from '@/domain/context';
import { ConflictError, type FieldErrors } from '@/domain/errors';
import { endPause } from '@/domain/followUp/pauses';
import { appendEvent } from '@/domain/history/events';
import { getOutstandingMinor } from '@/domain/invoices/balance';
import { MAX_INSTALMENT_COUNT } from '@/domain/promises/instalmentDates';
import { getInstalments, type Instalment } from '@/domain/promises/instalments';
import { endBeforeCurrentInstalment, setPromiseCleared } from '@/domain/promises/promiseEndings';
import { allocatePayments, getRecordedDate } from '@/domain/promises/promiseProgress';
import { findLatestPromise, findOpenPromise } from '@/domain/promises/promiseState';
import { getRecordingTime } from '@/domain/promises/recordingTime';
import { getInvoiceRecords, type InvoiceRecords } from '@/domain/records/recordIndex';
import { applyInvoiceUpdates } from '@/domain/records/recordUpdates';
import {
	assertValid,
	validateAmountWithinBalance,
	validateDate,
	validateLength,
} from '@/domain/validation';
import {
	type IsoDate,
	type IsoDateTime,
	type PlanInterval,
	MAX_LENGTH,
	type PaymentPromise,
	type RecordCollections,
} from '@/types/records';
import { addCalendarDays, getEarlierDate, getStartOfDay } from '@/utils/calendar';
import { replaceItem } from '@/utils/collections';
import type { Formatter } from '@/utils/formatter';
import { trimToUndefined } from '@/utils/text';

export interface PromiseInput extends Pick<
	PaymentPromise,
	'invoiceId' | 'promisedDate' | 'amountMinor' | 'note'
> {
	/** Repeats `amountMinor` from `promisedDate` until the invoice is paid. */
	interval?: PlanInterval;
	/** Edits the latest promise although it is broken. The default records a new one after it. */
	isCorrection?: boolean;
}

/** Returns the latest promise if it is open or broken. */
function findEditablePromise({ promises }: InvoiceRecords): PaymentPromise | undefined {
	const promise = findLatestPromise(promises);
	return promise?.state === 'open' || promise?.state === 'broken' ? promise : undefined;
}

/** Returns the promise that a save replaces, or undefined when it records a new one. */
export function findEditedPromise(
	invoiceRecords: InvoiceRecords,
	isCorrection = false,
): PaymentPromise | undefined {
	return isCorrection
		? findEditablePromise(invoiceRecords)
		: findOpenPromise(invoiceRecords.promises);
}

/** A broken promise can be corrected to any date that was valid when it was recorded. */
export function getMinimumPromisedDate(
	editedPromise: PaymentPromise | undefined,
	today: IsoDate,
): IsoDate {
	if (editedPromise?.state !== 'broken') return today;
	return getEarlierDate(getRecordedDate(editedPromise), editedPromise.promisedDate);
}

function validatePromisedAmount(
	invoiceRecords: InvoiceRecords,
	{ amountMinor, interval, isCorrection }: PromiseInput,
	formatter: Formatter,
): string | undefined {
	if (amountMinor === undefined) return interval && 'Enter the amount of each payment';

	const { currency } = invoiceRecords.invoice;
	const outstandingMinor = getOutstandingMinor(invoiceRecords);
	const minimumMinor = Math.ceil(outstandingMinor / MAX_INSTALMENT_COUNT);
	if (interval && amountMinor < minimumMinor) {
		return `Each payment must be at least ${formatter.formatMoney(minimumMinor, currency)}`;
	}
	// Payments toward the edited promise can have left less outstanding than its amount.
	if (amountMinor === findEditedPromise(invoiceRecords, isCorrection)?.amountMinor)
		return undefined;
	return validateAmountWithinBalance(amountMinor, { currency, outstandingMinor }, formatter);
}

function validatePromisedDate(
	invoiceRecords: InvoiceRecords,
	{ promisedDate, isCorrection }: PromiseInput,
	{ today, formatter }: QueryContext,
): string | undefined {
	const minimumDate = getMinimumPromisedDate(
		findEditedPromise(invoiceRecords, isCorrection),
		today,
	);
	if (promisedDate >= minimumDate) return validateDate(promisedDate);
	return `Choose ${minimumDate === today ? 'today' : formatter.formatShortDate(minimumDate)} or a later date`;
}

export function validatePromise(
	invoiceRecords: InvoiceRecords,
	input: PromiseInput,
	context: QueryContext,
): FieldErrors {
	return {
		promisedDate: validatePromisedDate(invoiceRecords, input, context),
		amount: validatePromisedAmount(invoiceRecords, input, context.formatter),
		note: validateLength(input.note, MAX_LENGTH.shortNote),
	};
}

function buildPromise(input: PromiseInput, id: string, createdAt: IsoDateTime): PaymentPromise {
	const { invoiceId, promisedDate, amountMinor, interval } = input;
	return {
		id,
		invoiceId,
		promisedDate,
		amountMinor,
		plan: interval && { interval, startDate: promisedDate },
		note: trimToUndefined(input.note),
		state: 'open',
		createdAt,
	};
}

function hasSameTerms(promise: PaymentPromise, input: PromiseInput): boolean {
	return (
		promise.promisedDate === input.promisedDate &&
		promise.amountMinor === input.amountMinor &&
		promise.plan?.interval === input.interval
	);
}

/** Returns the invoice's promises with `input` as the latest one. `input` must be valid. */
function applyPromiseInput(
	invoiceRecords: InvoiceRecords,
	input: PromiseInput,
	{ now, createId }: Pick<CommandContext, 'now' | 'createId'>,
): PaymentPromise[] {
	const { promises } = invoiceRecords;
	const promise = findEditedPromise(invoiceRecords, input.isCorrection);
	if (!promise) return [...promises, buildPromise(input, createId(), now)];
	if (hasSameTerms(promise, input)) {
		return replaceItem(promises, { ...promise, note: trimToUndefined(input.note) });
	}

	// New terms apply to the rest of a plan.
	const endedPlan = endBeforeCurrentInstalment(invoiceRecords, promise);
	if (endedPlan) return [...replaceItem(promises, endedPlan), buildPromise(input, createId(), now)];

	// Payments count from `createdAt`, so a new amount for an open promise starts a new count.
	const isCountKept = promise.state === 'broken' || promise.amountMinor === input.amountMinor;
	const createdAt = isCountKept && promise.createdAt < now ? promise.createdAt : now;
	return replaceItem(promises, buildPromise(input, promise.id, createdAt));
}

/** Returns the instalments that saving `input` would give, or none when its amount is invalid. */
export function previewInstalments(
	invoiceRecords: InvoiceRecords,
	input: PromiseInput,
	{ today, formatter }: QueryContext,
): Instalment[] {
	if (validatePromisedAmount(invoiceRecords, input, formatter)) return [];

	// Later than every logged payment, as the time of the save will be.
	const now = getStartOfDay(addCalendarDays(today, 1));
	const promises = applyPromiseInput(invoiceRecords, input, { now, createId: () => 'preview' });
	return allocatePayments({ ...invoiceRecords, promises })
		.slice(-1)
		.flatMap(getInstalments);
}

/** Records a promise or a plan, or edits the latest one. Either ends a pause. */
export function savePromise(
	records: RecordCollections,
	input: PromiseInput,
	context: CommandContext,
): RecordCollections {
	const invoiceRecords = getInvoiceRecords(records, input.invoiceId);
	const { id, status } = invoiceRecords.invoice;
	if (status !== 'active' && !findEditedPromise(invoiceRecords, input.isCorrection)) {
		throw new ConflictError(`invoice ${id} has status ${status} and no promise to edit`);
	}
	assertValid(validatePromise(invoiceRecords, input, context));

	const { promisedDate, amountMinor, interval, note } = input;
	const now = getRecordingTime(invoiceRecords, promisedDate, context.now);
	const promises = applyPromiseInput(invoiceRecords, input, { ...context, now });
	const updatedInvoice = appendEvent(
		endPause({ ...invoiceRecords, promises }, 'promise', context),
		{ kind: 'promise_recorded', promisedDate, amountMinor, interval, summary: note?.trim() },
		context,
	);
	return applyInvoiceUpdates(records, [updatedInvoice], context);
}

/** Clears the latest promise, whether it is open or broken. */
export function clearPromise(
	records: RecordCollections,
	invoiceId: string,
	context: CommandContext,
): RecordCollections {
	const invoiceRecords = getInvoiceRecords(records, invoiceId);
	const promise = findEditablePromise(invoiceRecords);
	if (!promise)
		throw new ConflictError(`invoice ${invoiceId} has no open or broken latest promise`);

	const updatedInvoice = setPromiseCleared(invoiceRecords, promise, undefined, context);
	return applyInvoiceUpdates(records, [updatedInvoice], context);
}
