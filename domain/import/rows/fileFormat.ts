import { uniq } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';

import { normalizeEmailList, validateEmailList } from '@/domain/clients/contactDetails';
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
import type { FileFormat, TableContext } from '@/domain/import/rows/readContext';
import { findPrimaryToken, getCurrenciesBySymbol } from '@/domain/import/rows/rowCurrency';
import type { GroupedRows, RowGroup } from '@/domain/import/rows/rowGroups';
import { processInBatches, type ProgressHandler } from '@/utils/batches';

/** The ambiguities of the file's format, including those that the user has answered. */
export interface FormatQuestions {
	dateOrder?: DateOrderQuestion;
	decimalSeparator?: DecimalSeparatorQuestion;
	/** The current answers, which start at a default. */
	currenciesBySymbol: FileFormat['currenciesBySymbol'];
}

function parseEmailCell(cell: string): string | undefined {
	return validateEmailList(cell) ? undefined : normalizeEmailList(cell);
}

/** Uses the cells, never the device's locale. `format` is undefined while a question is unanswered. */
export async function detectFileFormat(
	{ groups, layoutRows }: GroupedRows,
	context: TableContext,
	onProgress: ProgressHandler,
): Promise<{ format?: FileFormat; questions: FormatQuestions }> {
	const { table, options, today } = context;
	const totalTokens = uniq(layoutRows.flatMap(({ currencyTokens }) => currencyTokens));
	const totalToken = totalTokens.length === 1 ? totalTokens[0] : undefined;
	const datesByCell = new Map<string, DateCandidates>();
	const numberTexts: string[] = [];
	const tokens = new Set<CurrencyToken | undefined>();

	function addEvidence(group: RowGroup): void {
		tokens.add(findPrimaryToken(group.currencyTokens) ?? totalToken);
		for (const { values, figures } of group.rows) {
			for (const cell of [values.issueDate, values.dueDate, values.paidDate, values.promisedDate]) {
				if (cell && !datesByCell.has(cell)) datesByCell.set(cell, parseDateCell(cell));
			}
			for (const { amount } of figures) if (amount) numberTexts.push(amount.numberText);
		}
	}

	function hasNoDueDateBeforeIssue(order: DateOrder): boolean {
		return groups.every(({ values }) => {
			const issueDate = datesByCell.get(values.issueDate ?? '')?.[order];
			const { [order]: dueDate, isYearMissing } = datesByCell.get(values.dueDate ?? '') ?? {};
			return !issueDate || !dueDate || isYearMissing || issueDate <= dueDate;
		});
	}

	await processInBatches(groups, addEvidence, onProgress);
	const order = detectDateOrder(datesByCell, today, hasNoDueDateBeforeIssue);
	const separator = detectDecimalSeparator(numberTexts, table.decimalSeparator);
	const currenciesBySymbol = getCurrenciesBySymbol([...tokens], context);
	const questions = {
		dateOrder: order.question,
		decimalSeparator: separator.question,
		currenciesBySymbol,
	};

	const dateOrder = order.value ?? options.dateOrder;
	const decimalSeparator = separator.value ?? options.decimalSeparator;
	if (!dateOrder || !decimalSeparator) return { questions };

	const parseDate = (cell: string): DateCandidates => datesByCell.get(cell) ?? parseDateCell(cell);
	const parseEmail = memoize(parseEmailCell);
	return {
		questions,
		format: { dateOrder, decimalSeparator, currenciesBySymbol, totalToken, parseDate, parseEmail },
	};
}
