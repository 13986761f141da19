import {
	buildReminderEvent,
	buildInvoice,
	buildPayment,
	buildRecords,
} from '@/__tests__/support/builders';
import type { RecordCollections } from '@/types/records';

/** Returns `invoice-1` to `invoice-<invoiceCount>`, each with one payment and three events. */
export function buildRecordHistory(invoiceCount: number): RecordCollections {
	const ids = Array.from({ length: invoiceCount }, (_, index) => `invoice-${index + 1}`);
	return buildRecords({
		invoices: ids.map((id) => buildInvoice({ id, number: id })),
		payments: ids.map((invoiceId) => buildPayment({ id: `${invoiceId}-payment`, invoiceId })),
		events: ids.flatMap((invoiceId) =>
			[1, 2, 3].map((index) =>
				buildReminderEvent({ id: `${invoiceId}-event-${index}`, invoiceId }),
			),
		),
	});
}
