import { minBy } from 'es-toolkit/array';

import { parseDateCell } from '@/domain/import/cells/dateCells';
import { parseTermsColumnCell } from '@/domain/import/cells/paymentTermCells';
import { getHeaderRank, isFieldName } from '@/domain/import/columns/headers';
import {
	type ColumnProfile,
	findUnusedColumns,
	getShare,
	hasKind,
	isEmpty,
	isNumeric,
} from '@/domain/import/columns/profiles';
import type { ColumnMapping, ImportField } from '@/domain/import/vocabulary/fields';

type ColumnPredicate = (column: ColumnProfile) => boolean;

/** Includes the serial numbers of cells that lost their date format. */
function hasDates({ cells }: ColumnProfile): boolean {
	const dates = cells.filter(Boolean).map(parseDateCell);
	return getShare(dates, ({ dayFirst, monthFirst }) => Boolean(dayFirst ?? monthFirst)) >= 0.5;
}

function hasDueDates(column: ColumnProfile): boolean {
	return hasDates(column) || column.kinds.includes('date');
}

function hasTerms(column: ColumnProfile): boolean {
	if (!column.header.concepts.includes('terms')) return hasKind(column, 'term');
	return column.cells.some((cell) => parseTermsColumnCell(cell) !== undefined);
}

/** A status column can hold words that the vocabulary lacks. */
function hasStatuses(column: ColumnProfile): boolean {
	return isFieldName(column.header, 'status') || hasKind(column, 'status', 'flag');
}

function hasNames(column: ColumnProfile): boolean {
	return !hasKind(column, 'integer', 'money', 'date', 'email', 'flag');
}

function hasIdentifiers(column: ColumnProfile): boolean {
	const isFormattedAsMoney = column.cells.some((cell) => /[$€£]|[.,]00$/.test(cell));
	return !isFormattedAsMoney && !hasKind(column, 'email', 'flag');
}

function hasAnyValues(): boolean {
	return true;
}

/** The values that suit each field. Of two fields that one name can mean, the earlier takes it. */
const VALUE_RULES: [ImportField, ColumnPredicate][] = [
	['client', hasNames],
	['number', (column) => hasIdentifiers(column) && getShare(column.cells, Boolean) >= 0.5],
	['amount', isNumeric],
	['lineAmount', isNumeric],
	['issueDate', hasDates],
	['dueDate', hasDueDates],
	['paid', isNumeric],
	['balance', isNumeric],
	['credited', isNumeric],
	['paidDate', hasDates],
	['status', hasStatuses],
	['promisedDate', hasDates],
	['terms', hasTerms],
	['currency', (column) => hasKind(column, 'currency')],
	['email', (column) => hasKind(column, 'email')],
	['reference', hasIdentifiers],
	['notes', hasAnyValues],
	['type', hasAnyValues],
];

/** Maps each field to the column with the best name among those whose values suit it. */
export function mapNamedColumns(profiles: readonly ColumnProfile[]): ColumnMapping {
	const columns: ColumnMapping = {};

	function mapField(field: ImportField, isCandidate: ColumnPredicate): void {
		if (columns[field] !== undefined) return;

		const matches = findUnusedColumns(profiles, columns).flatMap((column) => {
			const rank = getHeaderRank(column.header, field);
			return rank !== undefined && isCandidate(column) ? [{ index: column.index, rank }] : [];
		});
		const bestMatch = minBy(matches, ({ rank }) => rank);
		if (bestMatch) columns[field] = bestMatch.index;
	}

	for (const [field, hasSuitableValues] of VALUE_RULES) {
		mapField(field, (column) => !isEmpty(column) && hasSuitableValues(column));
	}
	// An empty column can have values in a later file. Unreadable values are reported row by row.
	for (const [field] of VALUE_RULES) {
		mapField(field, (column) => isEmpty(column) || isFieldName(column.header, field));
	}
	return columns;
}
