import { minBy } from 'es-toolkit/array';

import { parseDateCell } from '@/domain/import/cells/dateCells';
import { parseTermsColumnCell } from '@/domain/import/cells/paymentTermCells';
import {
	getHeaderRank,
	hasConcept,
	hasFieldPattern,
	isFieldName,
} from '@/domain/import/columns/headers';
import {
	type ColumnProfile,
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

function hasTerms(column: ColumnProfile): boolean {
	if (!hasConcept(column, 'terms')) return hasKind(column, 'term');
	return column.cells.some((cell) => parseTermsColumnCell(cell) !== undefined);
}

function hasIdentifiers(column: ColumnProfile): boolean {
	const isFormattedAsMoney = column.cells.some((cell) => /[$€£]|[.,]00$/.test(cell));
	return !isFormattedAsMoney && !hasKind(column, 'email', 'flag');
}

/** The values that suit each field. Of two fields that one name can mean, the earlier takes it. */
const VALUE_RULES: [ImportField, ColumnPredicate][] = [
	['client', (column) => !hasKind(column, 'integer', 'money', 'date', 'email', 'flag')],
	['number', (column) => hasIdentifiers(column) && getShare(column.cells, Boolean) >= 0.5],
	['amount', isNumeric],
	['lineAmount', isNumeric],
	['issueDate', hasDates],
	['dueDate', (column) => hasDates(column) || column.kinds.includes('date')],
	['paid', isNumeric],
	['balance', isNumeric],
	['credited', isNumeric],
	['paidDate', hasDates],
	['status', (column) => isFieldName(column, 'status') || hasKind(column, 'status', 'flag')],
	['promisedDate', hasDates],
	['terms', hasTerms],
	['currency', (column) => hasKind(column, 'currency')],
	['email', (column) => hasKind(column, 'email')],
	['reference', hasIdentifiers],
	['notes', () => true],
	['type', () => true],
];

/** Maps each field to the column with the best name among those whose values suit it. */
export function mapNamedColumns(profiles: readonly ColumnProfile[]): ColumnMapping {
	const columns: ColumnMapping = {};

	function mapField(field: ImportField, isCandidate: ColumnPredicate): void {
		const candidates = profiles
			.filter(({ index }) => !Object.values(columns).includes(index))
			.filter((column) => hasFieldPattern(column, field) && isCandidate(column));
		const bestColumn = minBy(candidates, (column) => getHeaderRank(column, field) ?? 0);
		if (bestColumn) columns[field] ??= bestColumn.index;
	}

	for (const [field, hasSuitableValues] of VALUE_RULES) {
		mapField(field, (column) => !isEmpty(column) && hasSuitableValues(column));
	}
	// An empty column can have values in a later file. Unreadable values are reported row by row.
	for (const [field] of VALUE_RULES) {
		mapField(field, (column) => isEmpty(column) || isFieldName(column, field));
	}
	return columns;
}
