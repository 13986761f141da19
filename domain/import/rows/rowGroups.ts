import { union, uniq } from 'es-toolkit/array';

import { findHeading, hasClientHeadings } from '@/domain/import/columns/clientHeadings';
import { hasPaymentColumn } from '@/domain/import/columns/layout';
import {
	hasZeroAmount,
	isLayoutRow,
	isUnnumberedLineItem,
	parseSectionStatus,
} from '@/domain/import/rows/layoutRows';
import type { TableContext } from '@/domain/import/rows/readContext';
import { createRowMapper, type MappedRow } from '@/domain/import/rows/rowMapping';
import { findExcludedStatus } from '@/domain/import/rows/skippedRows';
import { assertInvoiceCount } from '@/domain/import/sources/file';
import type { FieldValues } from '@/domain/import/vocabulary/fields';
import type { RowStatus } from '@/domain/import/vocabulary/statusWords';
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
	currencyTokens: MappedRow['currencyTokens'];
	status?: RowStatus;
	/** The status that a heading above the rows gives, such as `Paid`. Their own takes precedence. */
	sectionStatus?: RowStatus;
}

export interface GroupedRows {
	groups: RowGroup[];
	/** Headings, totals and other rows that describe no invoice. */
	layoutRows: MappedRow[];
}

/** QuickBooks writes `Client:Project`, and marks an inactive one with `(deleted)`. */
function splitProject(values: FieldValues): FieldValues {
	const name = values.client?.replaceAll(' (deleted)', '');
	const [, client = name, project] = /^([^:]{3,}):([^\sa-z].*)$/.exec(name ?? '') ?? [];
	return client === values.client ? values : { reference: project, ...values, client };
}

/** A colon can be part of a name, except in a report of transactions or before two projects. */
function hasProjects({ table, layout }: TableContext): boolean {
	const names = uniq(layout.client?.cells ?? []);
	const clientNames = uniq(names.map((client) => splitProject({ client }).client));
	return !table.isOwnExport && (layout.type !== undefined || clientNames.length < names.length);
}

export function getLineNumbers({ rows }: RowGroup): number[] {
	return rows.map(({ source }) => source.lineNumber);
}

function createGroup(invoiceKey: string, sectionStatus?: RowStatus): RowGroup {
	return { invoiceKey, sectionStatus, rows: [], values: {}, currencyTokens: [], status: undefined };
}

function addGroupRow(group: RowGroup, row: MappedRow): void {
	const isFirstRow = group.rows.length === 0;
	group.values = isFirstRow ? row.values : { ...row.values, ...group.values };
	group.currencyTokens = isFirstRow
		? row.currencyTokens
		: union(group.currencyTokens, row.currencyTokens);
	group.status ??= row.status ?? group.sectionStatus;
	group.rows.push(row);
}

/** Returns `group` as `mapRow` reads its rows, with the same client. */
export function remapGroup(group: RowGroup, mapRow: (row: CsvRow) => MappedRow): RowGroup {
	const remappedGroup = createGroup(group.invoiceKey, group.sectionStatus);
	for (const { source } of group.rows) addGroupRow(remappedGroup, mapRow(source));
	remappedGroup.values.client = group.values.client;
	return remappedGroup;
}

function getInvoiceKey({ values, source }: MappedRow, previousGroup?: RowGroup): string {
	// Some exports name the client on an invoice's first line item only.
	const isContinuation = values.number === previousGroup?.values.number;
	const client = values.client ?? (isContinuation ? previousGroup?.values.client : undefined);
	if (!client || !values.number) return String(source.lineNumber);
	return getComparisonKey(`${client}\0${values.number}`);
}

/** A payment, a credit note or a voided version, which can be just a zero, can have an invoice's number. */
function getVersionKey(row: MappedRow, previousGroup?: RowGroup): string {
	const status = row.status ?? (row.values.client ? undefined : previousGroup?.status);
	if (findExcludedStatus(status)) return `\0${status}`;
	return hasZeroAmount(row) && !row.values.lineAmount ? '\0zero' : '';
}

/** Groups the rows by client and invoice number, in file order. */
export async function groupRows(
	context: TableContext,
	onProgress: ProgressHandler,
): Promise<GroupedRows> {
	const { table, options, layout } = context;
	const mapRow = createRowMapper(context);
	const shouldSplitProjects = hasProjects(context);
	const isGroupedByClient = hasClientHeadings(table.rows, options.columns);
	const groupsByKey = new Map<string, RowGroup>();
	const layoutRows: MappedRow[] = [];
	let headingClient: string | undefined;
	let sectionStatus: RowStatus | undefined;
	let previousGroup: RowGroup | undefined;

	function resolveGroup(row: MappedRow): RowGroup {
		if (previousGroup && isUnnumberedLineItem(row)) return previousGroup;

		const invoiceKey = getInvoiceKey(row, previousGroup);
		const groupKey = invoiceKey + getVersionKey(row, previousGroup);
		const group = groupsByKey.get(groupKey) ?? createGroup(invoiceKey, sectionStatus);
		groupsByKey.set(groupKey, group);
		assertInvoiceCount(groupsByKey.size);
		return group;
	}

	function addRow(source: CsvRow): void {
		const row = mapRow(source);
		if (isLayoutRow(row, table.columnNames)) {
			const heading = findHeading(source);
			headingClient = row.values.client && heading;
			sectionStatus = hasPaymentColumn(layout) ? undefined : parseSectionStatus(heading);
			// A total ends the line items of an invoice.
			if (row.values.lineAmount) previousGroup = undefined;
			layoutRows.push(row);
			return;
		}
		if (isGroupedByClient && row.values.number) row.values.client = headingClient;
		if (shouldSplitProjects) row.values = splitProject(row.values);
		previousGroup = resolveGroup(row);
		addGroupRow(previousGroup, row);
	}

	await processInBatches(table.rows, addRow, onProgress);
	return { groups: [...groupsByKey.values()], layoutRows };
}
