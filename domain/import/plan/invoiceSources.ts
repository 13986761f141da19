import { maxBy } from 'es-toolkit/array';

import { getImportMemory } from '@/domain/import/plan/importMemory';
import { buildMissingItem } from '@/domain/import/plan/invoiceItems';
import type { InvoiceMatch } from '@/domain/import/plan/matching';
import type { UpdateItem } from '@/domain/import/plan/planItems';
import type { SkippedRow } from '@/domain/import/rows/skippedRows';
import { joinInvoiceRecords } from '@/domain/records/recordIndex';
import type { Invoice, RecordCollections } from '@/types/records';
import { groupByKey } from '@/utils/collections';
import { getComparisonKey } from '@/utils/text';

/**
 * Returns the source that the file continues: the one that supplied most of its stored invoices.
 * Under another layout, the shared invoices must be half of the file or half of the source.
 */
export function findSourceId(
	{ invoices }: RecordCollections,
	matches: readonly InvoiceMatch[],
	layoutSourceId: number | undefined,
): number | undefined {
	const matchesBySourceId = groupByKey(
		matches,
		({ storedInvoice }) => storedInvoice?.importedValues?.sourceId,
	);
	matchesBySourceId.delete(undefined);
	const largestEntry = maxBy([...matchesBySourceId], ([, sourceMatches]) => sourceMatches.length);
	if (!largestEntry) return undefined;

	const [sourceId, sharedMatches] = largestEntry;
	if (sourceId === layoutSourceId) return sourceId;

	const sourceInvoices = invoices.filter(
		({ importedValues }) => importedValues?.sourceId === sourceId,
	);
	const smallerCount = Math.min(matches.length, sourceInvoices.length);
	return sharedMatches.length * 2 >= smallerCount ? sourceId : undefined;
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

/** Offers the source's active invoices that have left the file. An invalid or draft row is still in it. */
export function buildMissingItems(
	records: RecordCollections,
	unmatchedInvoices: readonly Invoice[],
	skippedRows: readonly SkippedRow[],
	sourceId: number | undefined,
): UpdateItem[] {
	const invoiceRows = skippedRows.filter(
		({ reason }) => reason === 'invalid' || reason === 'draft',
	);
	const skippedNumbers = new Set(invoiceRows.map(({ number = '' }) => getComparisonKey(number)));
	return unmatchedInvoices.flatMap((invoice) => {
		const values = invoice.importedValues;
		if (!values || values.sourceId !== sourceId || invoice.status !== 'active') return [];
		if (skippedNumbers.has(getComparisonKey(values.number))) return [];
		return [buildMissingItem(joinInvoiceRecords(records, invoice), values)];
	});
}
