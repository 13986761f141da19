import type { CommandContext } from '@/domain/context';
import { appendEvent } from '@/domain/history/events';
import type { InvoiceRecords } from '@/domain/records/recordIndex';
import type { WriteOff } from '@/types/records';
import { trimToUndefined } from '@/utils/text';

type WriteOffFields = Pick<WriteOff, 'date' | 'amountMinor' | 'reason' | 'note'>;

/** Adds a write-off and its history event. `fields` must be valid. */
export function appendWriteOff(
	invoiceRecords: InvoiceRecords,
	fields: WriteOffFields,
	context: CommandContext,
): InvoiceRecords {
	const writeOff: WriteOff = {
		id: context.createId(),
		invoiceId: invoiceRecords.invoice.id,
		date: fields.date,
		amountMinor: fields.amountMinor,
		reason: fields.reason,
		note: trimToUndefined(fields.note),
		createdAt: context.now,
	};
	return appendEvent(
		{ ...invoiceRecords, writeOffs: [...invoiceRecords.writeOffs, writeOff] },
		{ kind: 'written_off', writeOffId: writeOff.id },
		context,
	);
}
