import type { QueryContext } from '@/domain/context';
import { buildClientItems } from '@/domain/import/plan/clientItems';
import { findRememberedLayout, getImportMemory } from '@/domain/import/plan/importMemory';
import { buildNewItem, buildStoredItem, type ItemContext } from '@/domain/import/plan/invoiceItems';
import {
	buildMissingItems,
	findSourceId,
	getNextSourceId,
} from '@/domain/import/plan/invoiceSources';
import { type InvoiceMatch, matchInvoices } from '@/domain/import/plan/matching';
import type { ChangeItem, ClientItem, UnchangedItem } from '@/domain/import/plan/planItems';
import type { FileContents } from '@/domain/import/rows/fileContents';
import { EXCLUDED_STATUS_MESSAGES, type SkippedRow } from '@/domain/import/rows/skippedRows';
import type { IsoDate, RecordCollections } from '@/types/records';
import { processInBatches, type ProgressHandler, scaleProgress } from '@/utils/batches';
import { groupByKey } from '@/utils/collections';

interface PlanInput {
	contents: Pick<FileContents, 'invoices' | 'warnings' | 'skippedRows'>;
	layoutKey: string;
	/** The items with `isIdentityAssumed` that the user deselected. Their rows get a client of their own. */
	rejectedIdentities?: readonly ClientItem[];
}

export interface ImportPlan {
	input: PlanInput;
	/** The records that the file was compared with. */
	records: RecordCollections;
	sourceId: number;
	/** The date of the source's last import. */
	previousImportDate?: IsoDate;
	changeItems: ChangeItem[];
	unchangedItems: UnchangedItem[];
	/** In line order. */
	skippedRows: SkippedRow[];
}

function findSkipReason({
	fileInvoice,
	storedInvoice,
	isDuplicate,
}: InvoiceMatch): Pick<SkippedRow, 'reason' | 'message'> | undefined {
	if (storedInvoice) return undefined;
	if (fileInvoice.isVoid) return { reason: 'void', message: EXCLUDED_STATUS_MESSAGES.void };
	if (fileInvoice.fields.amountMinor === 0)
		return { reason: 'not_invoice', message: 'It has no amount' };
	return isDuplicate
		? { reason: 'duplicate', message: 'This client has another invoice with this number' }
		: undefined;
}

function compareByLineNumber(first: SkippedRow, second: SkippedRow): number {
	return (first.lineNumbers[0] ?? 0) - (second.lineNumbers[0] ?? 0);
}

/** Compares the file with the stored records, and returns every change that it could make. */
export async function planImport(
	records: RecordCollections,
	input: PlanInput,
	{ formatter }: QueryContext,
	onProgress: ProgressHandler,
): Promise<ImportPlan> {
	const { contents, layoutKey, rejectedIdentities = [] } = input;
	const matches = await matchInvoices(
		records,
		contents.invoices,
		rejectedIdentities.map(({ value }) => value),
		scaleProgress(onProgress, 0, 0.4),
	);
	await onProgress(0.4);

	const memory = getImportMemory(records.settings);
	const layoutSourceId = findRememberedLayout(records.settings, layoutKey)?.sourceId;
	const sharedSourceId = findSourceId(records, matches, layoutSourceId);
	// A file that shares no invoice starts a source, but it can also be the same report, all new.
	const previousSourceId = sharedSourceId ?? layoutSourceId;
	const warningsByInvoice = groupByKey(contents.warnings, ({ invoice }) => invoice);
	const itemContext: ItemContext = {
		records,
		sourceId: sharedSourceId ?? getNextSourceId(records),
		excludedKeys: new Set(memory.excludedKeys),
		getRowWarnings: (invoice) =>
			warningsByInvoice.get(invoice)?.map(({ message }) => message) ?? [],
		formatter,
	};

	const usedMatches: InvoiceMatch[] = [];
	const invoiceItems: ChangeItem[] = [];
	const unchangedItems: UnchangedItem[] = [];
	const skippedRows = [...contents.skippedRows];

	function addItem(match: InvoiceMatch): void {
		const skipReason = findSkipReason(match);
		if (skipReason) {
			const { lineNumbers, clientName, fields } = match.fileInvoice;
			skippedRows.push({ lineNumbers, clientName, number: fields.number, ...skipReason });
			return;
		}

		usedMatches.push(match);
		const item = match.storedInvoice
			? buildStoredItem(match.fileInvoice, match.storedInvoice, itemContext)
			: buildNewItem(match, itemContext);
		if (item.kind === 'unchanged') unchangedItems.push(item);
		else invoiceItems.push(item);
	}

	await processInBatches(matches, addItem, scaleProgress(onProgress, 0.4, 1));
	return {
		input,
		records,
		sourceId: itemContext.sourceId,
		previousImportDate: memory.layouts.find(({ sourceId }) => sourceId === previousSourceId)
			?.importDate,
		changeItems: [
			...invoiceItems,
			...buildClientItems(records, usedMatches),
			...rejectedIdentities.map((item) => ({ ...item, isSuggested: false })),
			...buildMissingItems(records, matches, contents.skippedRows, previousSourceId),
		],
		unchangedItems,
		skippedRows: skippedRows.sort(compareByLineNumber),
	};
}
