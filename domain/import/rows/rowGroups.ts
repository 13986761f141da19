import { findHeading, hasClientHeadings } from '@/domain/import/columns/clientHeadings';
import type { ImportTable } from '@/domain/import/columns/table';
import {
	hasZeroAmount,
	isLayoutRow,
	isUnnumberedLineItem,
	parseSectionStatus,
} from '@/domain/import/rows/layoutRows';
import { createProjectSplitter } from '@/domain/import/rows/projects';
import { createRowMapper, type MappedRow } from '@/domain/import/rows/rowMapping';
import { isExcludedStatus } from '@/domain/import/rows/skippedRows';
import { assertInvoiceCount } from '@/domain/import/sources/file';
import { type FieldValues, hasPaymentColumn } from '@/domain/import/vocabulary/fields';
import type { RowStatus } from '@/domain/import/vocabulary/statusWords';
import type { ImportAnswers } from '@/types/records/importAnswers';
import { processInBatches, type ProgressHandler } from '@/utils/batches';
import type { CsvRow } from '@/utils/csv';
import { getComparisonKey } from '@/utils/text';

/** The rows of one invoice: a single row, or one per line item. */
export interface RowGroup {
	/** Equal for an invoice and its draft or voided version. */
	invoiceKey: string;
	rows: MappedRow[];
	/** The first value that the rows have for each field. */
	values: FieldValues;
	status?: RowStatus;
	/** The status that a heading above the rows gives, such as `Paid`. Their own takes precedence. */
	sectionStatus?: RowStatus;
}

export interface GroupedRows {
	groups: RowGroup[];
	/** Headings, totals and other rows that describe no invoice. */
	layoutRows: MappedRow[];
}

/** Identifies an invoice in a file, which cannot contain the separator. */
function getInvoiceKey(clientName: string, number: string): string {
	return getComparisonKey(`${clientName.trim()}\0${number.trim()}`);
}

export function getLineNumbers({ rows }: RowGroup): number[] {
	return rows.map(({ source }) => source.lineNumber);
}

function addGroupRow(group: RowGroup, row: MappedRow): void {
	group.values = group.rows.length === 0 ? row.values : { ...row.values, ...group.values };
	group.status ??= row.status ?? group.sectionStatus;
	group.rows.push(row);
}

/** Returns `group` as `mapRow` reads its rows, with the same client. */
export function remapGroup(
	{ invoiceKey, sectionStatus, rows, values }: RowGroup,
	mapRow: (row: CsvRow) => MappedRow,
): RowGroup {
	const group: RowGroup = { invoiceKey, sectionStatus, rows: [], values: {} };
	for (const { source } of rows) addGroupRow(group, mapRow(source));
	group.values.client = values.client;
	return group;
}

function getRowKeys(
	row: MappedRow,
	previousGroup?: RowGroup,
): { invoiceKey: string; groupKey: string } {
	const { values, status, source } = row;
	// Some exports name the client on an invoice's first line item only.
	const isContinuation = values.number === previousGroup?.values.number;
	const client = values.client ?? (isContinuation ? previousGroup?.values.client : undefined);
	const invoiceKey =
		client && values.number ? getInvoiceKey(client, values.number) : String(source.lineNumber);

	// A payment, a credit note or a voided version, which can be just a zero, can have an invoice's number.
	const inheritedStatus = status ?? (values.client ? undefined : previousGroup?.status);
	if (isExcludedStatus(inheritedStatus))
		return { invoiceKey, groupKey: `${invoiceKey}\n${inheritedStatus}` };
	const isZeroVersion = hasZeroAmount(row) && values.lineAmount === undefined;
	return { invoiceKey, groupKey: isZeroVersion ? `${invoiceKey}\n0` : invoiceKey };
}

/** Groups the rows by client and invoice number, in file order. */
export async function groupRows(
	table: ImportTable,
	answers: ImportAnswers,
	onProgress: ProgressHandler,
): Promise<GroupedRows> {
	const mapRow = createRowMapper(table, answers);
	const splitProject = createProjectSplitter(table, answers.columns);
	const isGroupedByClient = hasClientHeadings(table.rows, answers.columns);
	const groupsByKey = new Map<string, RowGroup>();
	const layoutRows: MappedRow[] = [];
	let headingClient: string | undefined;
	let sectionStatus: RowStatus | undefined;
	let previousGroup: RowGroup | undefined;
	let isAfterLayoutRow = false;

	function resolveGroup(row: MappedRow): RowGroup {
		if (previousGroup && !isAfterLayoutRow && isUnnumberedLineItem(row)) return previousGroup;

		const { invoiceKey, groupKey } = getRowKeys(row, previousGroup);
		const group = groupsByKey.get(groupKey) ?? {
			invoiceKey,
			sectionStatus,
			rows: [],
			values: row.values,
		};
		groupsByKey.set(groupKey, group);
		assertInvoiceCount(groupsByKey.size);
		return group;
	}

	function addRow(source: CsvRow): void {
		const row = mapRow(source);
		if (isLayoutRow(row, table.columnNames)) {
			const heading = findHeading(source);
			headingClient = row.values.client && heading;
			sectionStatus = hasPaymentColumn(answers.columns) ? undefined : parseSectionStatus(heading);
			layoutRows.push(row);
			isAfterLayoutRow = true;
			return;
		}
		if (isGroupedByClient && row.values.number) row.values.client = headingClient;
		row.values = splitProject(row.values);
		previousGroup = resolveGroup(row);
		addGroupRow(previousGroup, row);
		isAfterLayoutRow = false;
	}

	await processInBatches(table.rows, addRow, onProgress);
	return { groups: [...groupsByKey.values()], layoutRows };
}
