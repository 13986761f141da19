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

/** Returns the keywords of a column name, with and without a suffix such as `(UTC)`. */
function getColumnKeywords(columnName: string): string[] {
	const { name } = splitColumnName(columnName);
	return [toKeyword(name), toKeyword(name.replace(BRACKETED_SUFFIX, ''))];
}

/** Maps fields to columns by name. Each column gets at most one field. */
export function matchColumns(columnNames: readonly string[]): ColumnMapping {
	const indexesByKeyword = new Map<string, number>();
	columnNames.forEach((columnName, index) => {
		for (const keyword of getColumnKeywords(columnName)) {
			if (!indexesByKeyword.has(keyword)) indexesByKeyword.set(keyword, index);
		}
	});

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
		columns.balance !== undefined && (columns.amount ?? columns.lineAmount) === undefined;
	const canUseBalance = isBalanceOnlyAmount && columns.paid === undefined;
	return canUseBalance ? assignColumn(columns, 'amount', columns.balance) : columns;
}
