import { INVOICE_EXPORT_COLUMNS } from '@/domain/export/exports';
import { type AmountCell, splitAmountCell } from '@/domain/import/cells/amountCells';
import type { CurrencyToken } from '@/domain/import/cells/currencyTokens';
import {
	type DateCandidates,
	type DateOrder,
	parseDateCell,
} from '@/domain/import/cells/dateCells';
import { type DateOrderQuestion, detectDateOrder } from '@/domain/import/cells/dateOrder';
import {
	type DecimalSeparatorQuestion,
	detectDecimalSeparator,
} from '@/domain/import/cells/decimalSeparator';
import { splitColumnName } from '@/domain/import/columns/headerMatching';
import type { ImportOptions } from '@/domain/import/rows/options';
import {
	type CurrenciesBySymbol,
	findCurrencyTokens,
	findPrimaryToken,
	suggestCurrencies,
} from '@/domain/import/rows/rowCurrency';
import type { RowGroup } from '@/domain/import/rows/rowGroups';
import type { ColumnMapping, ImportField } from '@/domain/import/vocabulary/fields';
import type { DecimalSeparator } from '@/types/locale';
import type { IsoDate } from '@/types/records';

/** How one file writes its values. The maps hold each distinct cell, parsed once. */
export interface FileFormat {
	dateOrder: DateOrder;
	decimalSeparator: DecimalSeparator;
	currenciesBySymbol: CurrenciesBySymbol;
	headerToken?: CurrencyToken;
	datesByCell: ReadonlyMap<string, DateCandidates>;
	amountsByCell: ReadonlyMap<string, AmountCell | undefined>;
}

/** The ambiguities of the file's format, including those that the user has answered. */
export interface FormatQuestions {
	dateOrder?: DateOrderQuestion;
	decimalSeparator?: DecimalSeparatorQuestion;
	/** The current answers, which start at a default. */
	currenciesBySymbol: CurrenciesBySymbol;
}

const DATE_FIELDS: ImportField[] = ['issueDate', 'dueDate', 'paidDate', 'promisedDate'];
const AMOUNT_FIELDS: ImportField[] = ['amount', 'lineAmount', 'paid', 'balance'];

function parseDistinctCells<Value>(
	groups: readonly RowGroup[],
	fields: readonly ImportField[],
	parseCell: (cell: string) => Value,
): Map<string, Value> {
	const valuesByCell = new Map<string, Value>();
	const rows = groups.flatMap((group) => group.rows);
	for (const field of fields) {
		for (const { values } of rows) {
			const cell = values[field];
			if (cell && !valuesByCell.has(cell)) valuesByCell.set(cell, parseCell(cell));
		}
	}
	return valuesByCell;
}

function findHeaderToken(
	columnNames: readonly string[],
	columns: ColumnMapping,
): CurrencyToken | undefined {
	const amountIndex = columns.amount ?? columns.lineAmount;
	return amountIndex === undefined
		? undefined
		: splitColumnName(columnNames[amountIndex] ?? '').currencyToken;
}

/** Uses the cells, never the device's locale. `format` is undefined while a question is unanswered. */
export function detectFileFormat(
	groups: readonly RowGroup[],
	columnNames: readonly string[],
	options: ImportOptions,
	today: IsoDate,
): { format?: FileFormat; questions: FormatQuestions } {
	const datesByCell = parseDistinctCells(groups, DATE_FIELDS, parseDateCell);
	const detectedOrder = detectDateOrder(datesByCell, today);
	const dateOrder = detectedOrder.value ?? options.dateOrder;

	const amountsByCell = parseDistinctCells(groups, AMOUNT_FIELDS, splitAmountCell);
	const numberTexts = [...amountsByCell.values()].map((amount) => amount?.numberText ?? '');
	const isOwnExport = columnNames.join() === INVOICE_EXPORT_COLUMNS.join();
	const detectedSeparator = detectDecimalSeparator(numberTexts, isOwnExport);
	const decimalSeparator = detectedSeparator.value ?? options.decimalSeparator;

	const headerToken = findHeaderToken(columnNames, options.columns);
	const primaryTokens = groups.map(({ values }) =>
		findPrimaryToken(findCurrencyTokens(values, amountsByCell, headerToken)),
	);
	const currenciesBySymbol = suggestCurrencies(primaryTokens, options.lastCurrency);
	for (const [symbol, currency] of Object.entries(options.currenciesBySymbol)) {
		if (symbol in currenciesBySymbol) currenciesBySymbol[symbol] = currency;
	}

	const questions = {
		dateOrder: detectedOrder.question,
		decimalSeparator: detectedSeparator.question,
		currenciesBySymbol,
	};
	if (!dateOrder || !decimalSeparator) return { questions };
	return {
		questions,
		format: {
			dateOrder,
			decimalSeparator,
			currenciesBySymbol,
			headerToken,
			datesByCell,
			amountsByCell,
		},
	};
}
