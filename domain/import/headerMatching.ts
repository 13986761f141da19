import { type CurrencyMark, parseCurrencyMark } from '@/domain/import/currencyMarks';
import {
	assignColumn,
	type ColumnMapping,
	IMPORT_FIELDS,
	type ImportField,
} from '@/domain/import/fields';
import { HEADER_ALIASES } from '@/domain/import/headerAliases';
import { parseKeywords, toKeyword } from '@/domain/import/keywords';
import { memoizeByValue } from '@/utils/memoize';

const MAX_COLUMN_NAME_LENGTH = 80;
/** Splits `Amount (EUR)`, `amount_eur` or `Betrag in €` before the last word. */
const NAME_AND_LAST_WORD = /^(.+?)[\s_,([]+(?:in\s)?([^\s_()[\]]+)[)\]]?$/i;
const BRACKETED_SUFFIX = /[([].*$/;

const getAliasKeywords = memoizeByValue((field: ImportField) =>
	parseKeywords(HEADER_ALIASES[field]),
);

/** Separates a trailing currency from a column name. */
export function splitColumnName(columnName: string): { name: string; mark?: CurrencyMark } {
	if (columnName.length > MAX_COLUMN_NAME_LENGTH) return { name: '' };

	const [, name = '', lastWord = ''] = NAME_AND_LAST_WORD.exec(columnName) ?? [];
	const mark = parseCurrencyMark(lastWord);
	return mark ? { name, mark } : { name: columnName };
}

function isAlias(keyword: string): boolean {
	return IMPORT_FIELDS.some((field) => getAliasKeywords(field).includes(keyword));
}

/** `Date (UTC)` also counts as `Date`, unless another column has that name. `Date (due)` does not. */
function indexColumnsByKeyword(columnNames: readonly string[]): Map<string, number> {
	const names = columnNames.map((columnName) => splitColumnName(columnName).name);
	const shortNames = names.map((name) =>
		isAlias(toKeyword(name)) ? name : name.replace(BRACKETED_SUFFIX, ''),
	);
	const indexesByKeyword = new Map<string, number>();
	for (const [index, name] of [...names.entries(), ...shortNames.entries()]) {
		const keyword = toKeyword(name);
		if (!indexesByKeyword.has(keyword)) indexesByKeyword.set(keyword, index);
	}
	return indexesByKeyword;
}

/** Maps fields to columns by name. Each column gets at most one field. */
export function matchColumns(columnNames: readonly string[]): ColumnMapping {
	const indexesByKeyword = indexColumnsByKeyword(columnNames);
	const columns: ColumnMapping = {};
	for (const field of IMPORT_FIELDS) {
		const usedIndexes = Object.values(columns);
		const columnIndex = getAliasKeywords(field)
			.map((keyword) => indexesByKeyword.get(keyword))
			.find((index) => index !== undefined && !usedIndexes.includes(index));
		if (columnIndex !== undefined) columns[field] = columnIndex;
	}

	// A list of open invoices often has only an "Amount due" column.
	const isBalanceOnlyAmount =
		columns.balance !== undefined &&
		(columns.amount ?? columns.lineAmount ?? columns.paid) === undefined;
	return isBalanceOnlyAmount ? assignColumn(columns, 'amount', columns.balance) : columns;
}
