import { compact, countBy, maxBy, uniq } from 'es-toolkit/array';

import { getImportMemory } from '@/domain/import/plan/importMemory';
import { buildMissingItem } from '@/domain/import/plan/invoiceItems';
import type { InvoiceMatch } from '@/domain/import/plan/matching';
import type { UpdateItem } from '@/domain/import/plan/planItems';
import type { SkippedRow } from '@/domain/import/rows/skippedRows';
import { joinInvoiceRecords } from '@/domain/records/recordIndex';
import type { Invoice, RecordCollections } from '@/types/records';
import { groupByKey } from '@/utils/collections';
import { getComparisonKey } from '@/utils/text';

function getSourceInvoices({ invoices }: RecordCollections, sourceId: number): Invoice[] {
	return invoices.filter(({ importedValues }) => importedValues?.sourceId === sourceId);
}

function getClientIds(items: readonly { clientId?: string }[]): Set<string | undefined> {
	return new Set(items.map(({ clientId }) => clientId));
}

/** True for a file without a known invoice that is empty or lists one of the source's clients. */
function canContinueSource(
	records: RecordCollections,
	matches: readonly InvoiceMatch[],
	sourceId: number,
): boolean {
	const clientIds = getClientIds(getSourceInvoices(records, sourceId));
	return matches.length === 0 || matches.some(({ clientId }) => clientIds.has(clientId));
}

/**
 * Returns the source that the file continues: the one that supplied most of its stored invoices.
 * Under another layout, the shared invoices must be half of the file or half of the source.
 */
export function findSourceId(
	records: RecordCollections,
	matches: readonly InvoiceMatch[],
	layoutSourceId: number | undefined,
): number | undefined {
	const sourceIds = compact(
		matches.map(({ storedInvoice }) => storedInvoice?.importedValues?.sourceId),
	);
	const countsBySourceId = countBy(sourceIds, (id) => id);
	const getSharedCount = (id: number): number => countsBySourceId[id] ?? 0;
	const sourceId = maxBy(uniq(sourceIds), getSharedCount);
	if (!sourceId) {
		return layoutSourceId && canContinueSource(records, matches, layoutSourceId)
			? layoutSourceId
			: undefined;
	}
	if (sourceId === layoutSourceId) return sourceId;

	const smallerCount = Math.min(matches.length, getSourceInvoices(records, sourceId).length);
	return getSharedCount(sourceId) * 2 >= smallerCount ? sourceId : undefined;
}

export function getNextSourceId({ invoices, settings }: RecordCollections): number {
	let lastSourceId = Math.max(
		0,
		...getImportMemory(settings).layouts.map(({ sourceId }) => sourceId),
	);
	for (const { importedValues } of invoices) {
		lastSourceId = Math.max(lastSourceId, importedValues?.sourceId ?? 0);
	}
	return lastSourceId + 1;
}

/**
 * Returns the unclaimed invoices of each format 1 import that added an invoice of one of `clientIds`.
 * The invoices of one import share their `createdAt`.
 */
function findLegacyInvoices(
	{ invoices }: RecordCollections,
	clientIds: ReadonlySet<string | undefined>,
): Invoice[] {
	const legacyInvoices = invoices.filter(({ isLegacyImport }) => isLegacyImport);
	return [...groupByKey(legacyInvoices, ({ createdAt }) => createdAt).values()]
		.filter((batch) => batch.some(({ clientId }) => clientIds.has(clientId)))
		.flatMap((batch) => batch.filter(({ importedValues }) => !importedValues));
}

/** Offers the source's active invoices that have left the file. An invalid or draft row is still in it. */
export function buildMissingItems(
	records: RecordCollections,
	matches: readonly InvoiceMatch[],
	skippedRows: readonly SkippedRow[],
	sourceId: number | undefined,
): UpdateItem[] {
	const sourceInvoices = sourceId ? getSourceInvoices(records, sourceId) : [];
	const legacyInvoices = findLegacyInvoices(records, getClientIds([...matches, ...sourceInvoices]));
	const matchedInvoices = new Set(matches.map(({ storedInvoice }) => storedInvoice));
	const invoiceRows = skippedRows.filter(
		({ reason }) => reason === 'invalid' || reason === 'draft',
	);
	const skippedNumbers = new Set(invoiceRows.map(({ number = '' }) => getComparisonKey(number)));
	const isListed = (invoice: Invoice): boolean =>
		matchedInvoices.has(invoice) ||
		skippedNumbers.has(getComparisonKey((invoice.importedValues ?? invoice).number));

	return [...legacyInvoices, ...sourceInvoices]
		.filter((invoice) => invoice.status === 'active' && !isListed(invoice))
		.map((invoice) => buildMissingItem(joinInvoiceRecords(records, invoice)));
}
