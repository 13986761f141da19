import type { CommandContext } from '@/domain/context';
import { ConflictError, type FieldErrors } from '@/domain/errors';
import { countPausedDays, findActivePause } from '@/domain/followUp/pauseState';
import { appendEvent } from '@/domain/history/events';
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
		setInvoiceFields(invoiceRecords, { pause }),
		{ kind: 'paused', reason: pause.reason, resumeDate: pause.resumeDate, summary: pause.note },
		context,
	);
	return applyInvoiceUpdates(records, [updatedInvoice], context);
}

/** Ends an active pause on `today`. Its record stays, so that the paused days still do not count. */
export function endPause(invoiceRecords: InvoiceRecords, today: IsoDate): InvoiceRecords {
	const pause = findActivePause(invoiceRecords.invoice, today);
	if (!pause) return invoiceRecords;
	return setInvoiceFields(invoiceRecords, { pause: { ...pause, resumeDate: today } });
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

	const updatedInvoice = appendEvent(
		endPause(invoiceRecords, context.today),
		{ kind: 'resumed' },
		context,
	);
	return applyInvoiceUpdates(records, [updatedInvoice], context);
}
