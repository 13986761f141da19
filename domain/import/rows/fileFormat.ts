import { uniq } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';

import { normalizeEmailList, validateEmailList } from '@/domain/clients/contacts';
import { type AmountCell, splitAmountCell } from '@/domain/import/cells/amountCells';
import { type CurrencyToken, parseCurrencyCell } from '@/domain/import/cells/currencyTokens';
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
import { findProfile } from '@/domain/import/columns/profiles';
import type { ImportTable } from '@/domain/import/columns/table';
import type { ImportOptions } from '@/domain/import/rows/options';
import {
	type CurrenciesBySymbol,
	findPrimaryToken,
	suggestCurrencies,
} from '@/domain/import/rows/rowCurrency';
import type { GroupedRows, RowGroup } from '@/domain/import/rows/rowGroups';
import type { MappedRow } from '@/domain/import/rows/rowMapping';
import {
	type FieldValues,
	getAmountField,
	type ImportField,
} from '@/domain/import/vocabulary/fields';
import type { DecimalSeparator } from '@/types/locale';
import type { IsoDate } from '@/types/records';
import { processInBatches, type ProgressHandler } from '@/utils/batches';

/** Each of these parses a distinct cell only once. */
interface CellParsers {
	parseDate: (cell: string) => DateCandidates;
	splitAmount: (cell: string) => AmountCell | undefined;
	/** Returns undefined for a cell that is not a list of addresses. */
	parseEmail: (cell: string) => string | undefined;
	findCurrencyTokens: (values: FieldValues) => CurrencyToken[];
}

/** How one file writes its values. */
export interface FileFormat extends CellParsers {
	dateOrder: DateOrder;
	decimalSeparator: DecimalSeparator;
	currenciesBySymbol: CurrenciesBySymbol;
}

/** The ambiguities of the file's format, including those that the user has answered. */
export interface FormatQuestions {
	dateOrder?: DateOrderQuestion;
	decimalSeparator?: DecimalSeparatorQuestion;
	/** The current answers, which start at a default. */
	currenciesBySymbol: CurrenciesBySymbol;
}

interface FormatEvidence {
	datesByCell: Map<string, DateCandidates>;
	numberTexts: Set<string>;
	/** Includes undefined when an invoice has no currency token. */
	primaryTokens: Set<CurrencyToken | undefined>;
}

const DATE_FIELDS: ImportField[] = ['issueDate', 'dueDate', 'paidDate', 'promisedDate'];
const AMOUNT_FIELDS: ImportField[] = ['amount', 'lineAmount', 'paid', 'balance', 'credited'];

function createCellParsers(
	{ profiles }: ImportTable,
	{ columns }: ImportOptions,
	layoutRows: readonly MappedRow[],
): CellParsers {
	const splitAmount = memoize(splitAmountCell);
	const parseCurrency = memoize(parseCurrencyCell);
	const amountField = getAmountField(columns);
	const headerToken = findProfile(profiles, columns[amountField])?.header.currencyToken;
	const findToken = (cell = ''): CurrencyToken | undefined => splitAmount(cell)?.currencyToken;
	// Some reports write the currency's symbol only in their totals.
	const totalTokens = uniq(
		layoutRows.flatMap(({ values }) => findToken(values[amountField]) ?? []),
	);
	return {
		parseDate: memoize(parseDateCell),
		splitAmount,
		parseEmail: memoize((cell: string) =>
			validateEmailList(cell) ? undefined : normalizeEmailList(cell),
		),
		findCurrencyTokens: (values) => {
			const tokens = [
				parseCurrency(values.currency ?? ''),
				findToken(values[amountField]) ?? headerToken,
				findToken(values.paid),
				findToken(values.balance),
			].filter((token) => token !== undefined);
			return tokens.length === 0 && totalTokens.length === 1 ? totalTokens : tokens;
		},
	};
}

function addEvidence(evidence: FormatEvidence, group: RowGroup, parsers: CellParsers): void {
	evidence.primaryTokens.add(findPrimaryToken(parsers.findCurrencyTokens(group.values)));
	for (const { values } of group.rows) {
		for (const field of DATE_FIELDS) {
			const cell = values[field];
			if (cell && !evidence.datesByCell.has(cell))
				evidence.datesByCell.set(cell, parsers.parseDate(cell));
		}
		for (const field of AMOUNT_FIELDS) {
			const cell = values[field];
			if (cell) evidence.numberTexts.add(parsers.splitAmount(cell)?.numberText ?? '');
		}
	}
}

function isDueBeforeIssue(
	{ values }: RowGroup,
	order: DateOrder,
	{ parseDate }: CellParsers,
): boolean {
	const issueDates = parseDate(values.issueDate ?? '');
	const dueDates = parseDate(values.dueDate ?? '');
	const issueDate = issueDates[order];
	const dueDate = dueDates[order];
	return Boolean(issueDate && dueDate && !dueDates.isYearMissing && dueDate < issueDate);
}

/** Uses the cells, never the device's locale. `format` is undefined while a question is unanswered. */
export async function detectFileFormat(
	{ groups, layoutRows }: GroupedRows,
	{ table, options, today }: { table: ImportTable; options: ImportOptions; today: IsoDate },
	onProgress: ProgressHandler,
): Promise<{ format?: FileFormat; questions: FormatQuestions }> {
	const parsers = createCellParsers(table, options, layoutRows);
	const evidence: FormatEvidence = {
		datesByCell: new Map(),
		numberTexts: new Set(),
		primaryTokens: new Set(),
	};
	await processInBatches(groups, (group) => addEvidence(evidence, group, parsers), onProgress);

	const detectedOrder = detectDateOrder(
		evidence.datesByCell,
		today,
		(order) => !groups.some((group) => isDueBeforeIssue(group, order, parsers)),
	);
	const dateOrder = detectedOrder.value ?? options.dateOrder;

	const detectedSeparator = detectDecimalSeparator(
		[...evidence.numberTexts],
		table.decimalSeparator,
	);
	const decimalSeparator = detectedSeparator.value ?? options.decimalSeparator;

	const currenciesBySymbol = suggestCurrencies([...evidence.primaryTokens], options.lastCurrency);
	for (const [symbol, currency] of Object.entries(options.currenciesBySymbol)) {
		if (symbol in currenciesBySymbol) currenciesBySymbol[symbol] = currency;
	}

	const questions = {
		dateOrder: detectedOrder.question,
		decimalSeparator: detectedSeparator.question,
		currenciesBySymbol,
	};
	if (!dateOrder || !decimalSeparator) return { questions };
	return { questions, format: { ...parsers, dateOrder, decimalSeparator, currenciesBySymbol } };
}
