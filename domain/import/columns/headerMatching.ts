import { memoize } from 'es-toolkit/function';

import { type CurrencyToken, parseCurrencyToken } from '@/domain/import/cells/currencyTokens';
import {
	isGrossColumn,
	isNetColumn,
	removeGrossQualifier,
} from '@/domain/import/columns/taxColumns';
import {
	assignColumn,
	type ColumnMapping,
	IMPORT_FIELDS,
	type ImportField,
} from '@/domain/import/vocabulary/fields';
import { AMOUNT_DUE_ALIASES, HEADER_ALIASES } from '@/domain/import/vocabulary/headerAliases';
import { parseKeywords, toKeyword } from '@/domain/import/vocabulary/keywords';
import { groupByKey } from '@/utils/collections';

interface HeaderColumn {
	index: number;
	keyword: string;
	/** True when `keyword` omits a bracketed suffix of the name. */
	isShortened: boolean;
	isGross: boolean;
	isNet: boolean;
}

const MAX_COLUMN_NAME_LENGTH = 80;
/** Splits `Amount (EUR)`, `amount_eur` or `Betrag in €` before the last word. */
const NAME_AND_LAST_WORD = /^(.+?)[\s_,([]+(?:in\s)?([^\s_()[\]]+)[)\]]?$/i;
/** In `Total all`, the last word is not the code of the Albanian lek. In `Total (ALL)` it is. */
const ENDS_WITH_WORD_ALL = /[\s_]all$/i;
const BRACKETED_SUFFIX = /[([].*$/;
const AMOUNT_DUE_KEYWORDS = parseKeywords(AMOUNT_DUE_ALIASES);
/** A net column understates the debt, so only the user can assign it to one of these fields. */
const GROSS_FIELDS: ImportField[] = ['amount', 'lineAmount', 'balance'];

const getAliasKeywords = memoize((field: ImportField) => parseKeywords(HEADER_ALIASES[field]));

/** Separates a trailing currency from a column name. */
export function splitColumnName(columnName: string): {
	name: string;
	currencyToken?: CurrencyToken;
} {
	if (columnName.length > MAX_COLUMN_NAME_LENGTH) return { name: '' };

	const [, name = '', lastWord = ''] = NAME_AND_LAST_WORD.exec(columnName) ?? [];
	const currencyToken = ENDS_WITH_WORD_ALL.test(columnName)
		? undefined
		: parseCurrencyToken(lastWord);
	return currencyToken ? { name, currencyToken } : { name: columnName };
}

function isAlias(keyword: string): boolean {
	return IMPORT_FIELDS.some((field) => getAliasKeywords(field).includes(keyword));
}

/** `Date (UTC)` also matches `Date`, with lower priority than an exact name. `Date (due)` does not. */
function indexColumnsByKeyword(columnNames: readonly string[]): Map<string, HeaderColumn[]> {
	const names = columnNames.map((columnName) => splitColumnName(columnName).name);
	const headerColumns = names.map((name, index) => {
		const fullKeyword = toKeyword(name);
		const isShortened = !isAlias(removeGrossQualifier(fullKeyword));
		const keyword = isShortened ? toKeyword(name.replace(BRACKETED_SUFFIX, '')) : fullKeyword;
		return {
			index,
			keyword: removeGrossQualifier(keyword),
			isShortened,
			isGross: isGrossColumn(fullKeyword),
			isNet: isNetColumn(fullKeyword, toKeyword(names[index + 1] ?? '')),
		};
	});
	headerColumns.sort((first, second) => Number(first.isShortened) - Number(second.isShortened));
	return groupByKey(headerColumns, ({ keyword }) => keyword);
}

/** Maps fields to columns by name. Each column gets at most one field. */
export function matchColumns(columnNames: readonly string[]): ColumnMapping {
	const columnsByKeyword = indexColumnsByKeyword(columnNames);
	const findColumns = (keywords: readonly string[]): HeaderColumn[] =>
		keywords.flatMap((keyword) => columnsByKeyword.get(keyword) ?? []);

	const columns: ColumnMapping = {};
	for (const field of IMPORT_FIELDS) {
		const usedIndexes = Object.values(columns);
		const candidates = findColumns(getAliasKeywords(field))
			.filter(({ index }) => !usedIndexes.includes(index))
			.filter(({ isNet }) => !isNet || !GROSS_FIELDS.includes(field));
		const column = candidates.find(({ isGross }) => isGross) ?? candidates[0];
		if (column) columns[field] = column.index;
	}
	if (columns.balance === undefined || (columns.amount ?? columns.lineAmount) !== undefined) {
		return columns;
	}

	// A list of open invoices often has only "Amount due", "Balance" or both.
	const amountDueIndex = findColumns(AMOUNT_DUE_KEYWORDS).find(({ isNet }) => !isNet)?.index;
	const hasNetAmount = findColumns(getAliasKeywords('amount')).length > 0;
	const amountIndex = amountDueIndex ?? (hasNetAmount ? undefined : columns.balance);
	// With `columns.paid` set, a single such column can be the amount before or after the payment.
	const isAmbiguous = amountIndex === columns.balance && columns.paid !== undefined;
	return amountIndex === undefined || isAmbiguous
		? columns
		: assignColumn(columns, 'amount', amountIndex);
}
