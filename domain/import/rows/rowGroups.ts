import type { RowStatus } from '@/domain/import/cells/statusCells';
import {
	findHeadingClient,
	hasClientHeadings,
	isLayoutRow,
	isUnnumberedLineItem,
} from '@/domain/import/columns/layoutRows';
import type { ImportTable } from '@/domain/import/columns/table';
import { createRowMapper, type MappedRow } from '@/domain/import/rows/rowMapping';
import { isExcludedStatus } from '@/domain/import/rows/skippedRows';
import { assertInvoiceCount } from '@/domain/import/sources/file';
import type { ColumnMapping, FieldValues } from '@/domain/import/vocabulary/fields';
import { processInBatches, type ProgressHandler } from '@/utils/batches';
import type { CsvRow } from '@/utils/csv';
import { getComparisonKey } from '@/utils/text';

/** The rows of one invoice: a single row, or one per line item. */
export interface RowGroup {
	rows: MappedRow[];
	/** The first value that the rows have for each field. */
	values: FieldValues;
	status?: RowStatus;
}

/** Identifies an invoice in a file and among the stored ones. A file cannot contain the separator. */
export function getInvoiceKey(clientName: string, number: string): string {
	return getComparisonKey(`${clientName.trim()}\0${number.trim()}`);
}

function getGroupKey({ values, status, lineNumber }: MappedRow, previousGroup?: RowGroup): string {
	// Some exports name the client on an invoice's first line item only.
	const isContinuation = values.number === previousGroup?.values.number;
	const client = values.client ?? (isContinuation ? previousGroup?.values.client : undefined);
	if (!client || !values.number) return String(lineNumber);

	// A payment, a credit note or a voided version can have the number of an invoice.
	const invoiceKey = getInvoiceKey(client, values.number);
	const inheritedStatus = status ?? (values.client ? undefined : previousGroup?.status);
	return isExcludedStatus(inheritedStatus) ? `${invoiceKey}\n${inheritedStatus}` : invoiceKey;
}

/** Groups the rows by client and invoice number, in file order, without the layout rows. */
export async function groupRows(
	table: ImportTable,
	columns: ColumnMapping,
	onProgress: ProgressHandler,
): Promise<RowGroup[]> {
	const mapRow = createRowMapper(table, columns);
	const groupsByKey = new Map<string, RowGroup>();
	const isGroupedByClient = hasClientHeadings(table.rows, columns);
	let headingClient: string | undefined;
	let previousGroup: RowGroup | undefined;
	/** Undefined after a layout row. */
	let previousRowKey: string | undefined;

	function addRow(csvRow: CsvRow): void {
		const row = mapRow(csvRow);
		if (isLayoutRow(csvRow, row.values, table.columnNames)) {
			if (isGroupedByClient) headingClient = findHeadingClient(csvRow, row.values);
			previousRowKey = undefined;
			return;
		}
		if (headingClient && row.values.number) row.values.client = headingClient;

		const inheritedKey = isUnnumberedLineItem(csvRow, row.values) ? previousRowKey : undefined;
		const key = inheritedKey ?? getGroupKey(row, previousGroup);
		const group = groupsByKey.get(key) ?? { rows: [], values: row.values };
		if (group.rows.length > 0) group.values = { ...row.values, ...group.values };
		group.status ??= row.status;
		group.rows.push(row);
		groupsByKey.set(key, group);
		previousGroup = group;
		previousRowKey = key;
		assertInvoiceCount(groupsByKey.size);
	}

	await processInBatches(table.rows, addRow, onProgress);
	return [...groupsByKey.values()];
}
