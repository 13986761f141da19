import type { CommandContext } from '@/domain/context';
import { ConflictError, type FieldErrors } from '@/domain/errors';
import { countPausedDays, findActivePause } from '@/domain/followUp/pauseState';
import { appendEvent } from '@/domain/history/events';
import { clearOpenPromise } from '@/domain/promises/promiseEndings';
import { type InvoiceRecords, getActiveInvoiceRecords } from '@/domain/records/recordIndex';
import { applyInvoiceUpdates, setInvoiceFields } from '@/domain/records/recordUpdates';
import { assertValid, validateDate, validateLength } from '@/domain/validation';
import { type IsoDate, MAX_LENGTH, type Pause, type RecordCollections } from '@/types/records';
import { trimToUndefined } from '@/utils/text';

export interface PauseInput extends Pick<Pause, 'reason' | 'resumeDate' | 'note'> {
	invoiceId: string;
}

export function validatePause({ resumeDate, note }: PauseInput, today: IsoDate): FieldErrors {
	return {
		resumeDate: resumeDate <= today ? 'Choose a date after today' : validateDate(resumeDate),
		note: validateLength(note, MAX_LENGTH.shortNote),
	};
}

/** Also clears an open promise, which would otherwise break during the pause. */
export function pauseInvoice(
	records: RecordCollections,
	input: PauseInput,
	context: CommandContext,
): RecordCollections {
	const invoiceRecords = getActiveInvoiceRecords(records, input.invoiceId);
	assertValid(validatePause(input, context.today));

	const pause: Pause = {
		reason: input.reason,
		startDate: context.today,
		resumeDate: input.resumeDate,
		earlierDayCount: countPausedDays(invoiceRecords.invoice, context.today),
		note: trimToUndefined(input.note),
	};
	const updatedInvoice = appendEvent(
		setInvoiceFields(clearOpenPromise(invoiceRecords, 'pause', context), { pause }),
		{ kind: 'paused', reason: pause.reason, resumeDate: pause.resumeDate, summary: pause.note },
		context,
	);
	return applyInvoiceUpdates(records, [updatedInvoice], context);
}

/** Ends an active pause on `today`. Its record stays, so that the paused days still do not count. */
export function endPause(
	invoiceRecords: InvoiceRecords,
	cause: 'promise' | 'archive' | undefined,
	context: CommandContext,
): InvoiceRecords {
	const pause = findActivePause(invoiceRecords.invoice, context.today);
	if (!pause) return invoiceRecords;
	return appendEvent(
		setInvoiceFields(invoiceRecords, { pause: { ...pause, resumeDate: context.today } }),
		{ kind: 'resumed', cause },
		context,
	);
}

export function resumeInvoice(
	records: RecordCollections,
	invoiceId: string,
	context: CommandContext,
): RecordCollections {
	const invoiceRecords = getActiveInvoiceRecords(records, invoiceId);
	if (!findActivePause(invoiceRecords.invoice, context.today)) {
		throw new ConflictError(`invoice ${invoiceId} is not paused on ${context.today}`);
	}

	return applyInvoiceUpdates(records, [endPause(invoiceRecords, undefined, context)], context);
}
