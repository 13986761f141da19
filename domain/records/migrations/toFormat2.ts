import { countBy } from 'es-toolkit/array';

import {
	type Format1Event,
	type Format1Invoice,
	type Format1Payment,
	format1Schema,
} from '@/domain/records/migrations/format1';
import { migrateEvent } from '@/domain/records/migrations/toFormat2Events';
import { migratePromises } from '@/domain/records/migrations/toFormat2Promises';
import { migrateTemplate } from '@/domain/records/migrations/toFormat2Templates';
import { parseCollections, type ParseOptions } from '@/domain/records/parseCollections';
import type { Payment } from '@/types/records';
import { mapInBatches, scaleProgress } from '@/utils/batches';
import { countDaysBetween, getLaterDate, toIsoDate, toLocalInstant } from '@/utils/calendar';
import { groupByKey } from '@/utils/collections';

const IMPORTED_PAYMENT_NOTE = 'Imported';

/** Only an import added several invoices at one instant. */
function markImportedInvoices(invoices: readonly Format1Invoice[]): Format1Invoice[] {
	const countsByCreatedAt = countBy(invoices, ({ createdAt }) => createdAt);
	return invoices.map((invoice) =>
		countsByCreatedAt[invoice.createdAt] === 1 ? invoice : { ...invoice, isLegacyImport: true },
	);
}

/** Format 1 moved `startDate` back by the days of earlier pauses. Its event has the true date. */
function migrateInvoice(invoice: Format1Invoice, events: readonly Format1Event[]): unknown {
	const { pause } = invoice;
	if (!pause) return invoice;

	const pausedAt = events.findLast(({ kind }) => kind === 'paused')?.at;
	const startDate = pausedAt ? getLaterDate(toIsoDate(pausedAt), pause.startDate) : pause.startDate;
	const earlierDayCount = countDaysBetween(pause.startDate, startDate);
	return { ...invoice, pause: { ...pause, startDate, earlierDayCount } };
}

/** In format 1, a payment without `createdAt` counted as logged at the end of its date. */
function migratePayment(
	payment: Format1Payment,
): Format1Payment & Pick<Payment, 'createdAt' | 'isImported'> {
	const createdAt = payment.createdAt ?? toLocalInstant(payment.date, '23:59').toISOString();
	if (payment.note === IMPORTED_PAYMENT_NOTE) return { ...payment, createdAt, isImported: true };
	return { ...payment, createdAt };
}

export async function migrateToFormat2(
	format1Records: unknown,
	{ onProgress, repairRecord }: ParseOptions,
): Promise<unknown> {
	const records = await parseCollections(format1Schema, format1Records, {
		repairRecord,
		onProgress: scaleProgress(onProgress, 0, 0.5),
	});
	const eventsByInvoiceId = groupByKey(records.events, ({ invoiceId }) => invoiceId);
	const promisesByInvoiceId = groupByKey(records.promises, ({ invoiceId }) => invoiceId);
	const getEvents = (invoiceId: string): Format1Event[] => eventsByInvoiceId.get(invoiceId) ?? [];
	const payments = await mapInBatches(
		records.payments,
		migratePayment,
		scaleProgress(onProgress, 0.5, 0.55),
	);

	return {
		writeOffs: [],
		...records,
		invoices: await mapInBatches(
			markImportedInvoices(records.invoices),
			(invoice) => migrateInvoice(invoice, getEvents(invoice.id)),
			scaleProgress(onProgress, 0.55, 0.6),
		),
		payments,
		promises: migratePromises({ ...records, payments }),
		templates: records.templates.map((template) =>
			migrateTemplate(template, records.settings.senderName),
		),
		events: await mapInBatches(
			records.events,
			(event) =>
				migrateEvent(event, {
					events: getEvents(event.invoiceId),
					promises: promisesByInvoiceId.get(event.invoiceId) ?? [],
				}),
			scaleProgress(onProgress, 0.6, 1),
		),
	};
}
