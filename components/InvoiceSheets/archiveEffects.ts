import type { QueryContext } from '@/domain/context';
import { describePause, findActivePause } from '@/domain/followUp/pauseState';
import { describeRemainingPromise, findOpenPromise } from '@/domain/promises/promiseState';
import type { InvoiceRecords } from '@/domain/records/recordIndex';

/** Names the open promise and the pause that archiving would end. Empty when there is neither. */
export function describeArchiveEffects(
	invoiceRecords: InvoiceRecords,
	context: QueryContext,
): string {
	const promise = findOpenPromise(invoiceRecords.promises);
	const pause = findActivePause(invoiceRecords.invoice, context.today);
	const sentences = [
		promise &&
			`${describeRemainingPromise(invoiceRecords, promise, context)}. Archiving clears this promise.`,
		pause && `${describePause(pause, context.formatter)}. Archiving ends this pause.`,
	];
	return sentences.filter(Boolean).join(' ');
}
