import { formatLedger, type Layout } from '@/__tests__/domain/import/property/randomLayouts';
import type { LedgerInvoice } from '@/__tests__/domain/import/property/randomLedgers';
import { readTable } from '@/__tests__/support/readCsv';
import { readTextTable } from '@/domain/import/reader';
import type { ImportQuestions } from '@/domain/import/rows/fileContents';
import { getDefaultOptions, type ImportOptions } from '@/domain/import/rows/options';
import {
	type ColumnMapping,
	findMissingFields,
	IMPORT_FIELDS,
} from '@/domain/import/vocabulary/fields';

export type QuestionKind = 'columns' | 'format' | 'money';

const MAX_QUESTION_COUNT = 10;

function getTrueColumns({ columns }: Layout): ColumnMapping {
	const fields: string[] = columns.map((column) => (column === 'paidFlag' ? 'status' : column));
	return Object.fromEntries(
		IMPORT_FIELDS.filter((field) => fields.includes(field)).map((field) => [
			field,
			fields.indexOf(field),
		]),
	);
}

/** The user sets the columns by hand when one is missing, a row is listed as invalid or no choice is true. */
function chooseColumns(layout: Layout): [QuestionKind, Partial<ImportOptions>] {
	return ['columns', { columns: getTrueColumns(layout) }];
}

function answerQuestion(
	{ money }: ImportQuestions,
	options: ImportOptions,
	invoices: readonly LedgerInvoice[],
	layout: Layout,
): [QuestionKind, Partial<ImportOptions>] {
	const { dateOrder, decimalSeparator } = layout;
	if (!money && findMissingFields(options.columns).length === 0)
		return ['format', { dateOrder, decimalSeparator }];

	const { amountMinor = 0, paidMinor = 0 } =
		invoices.find(({ number }) => number === money?.number) ?? {};
	const trueMinor = money?.subject === 'amount' ? amountMinor : amountMinor - paidMinor;
	const choice = money?.choices.find((candidate) => candidate.amountMinor === trueMinor);
	return choice ? ['money', choice.answers] : chooseColumns(layout);
}

/** Writes `invoices` in `layout`, and answers each question about the file truthfully. */
export async function answerQuestions(
	invoices: readonly LedgerInvoice[],
	layout: Layout,
	rememberedOptions?: ImportOptions,
) {
	const text = formatLedger(invoices, layout);
	const table = await readTextTable(text);
	const questionKinds: QuestionKind[] = [];
	let options = rememberedOptions ?? getDefaultOptions(table, 'EUR');
	while (questionKinds.length < MAX_QUESTION_COUNT) {
		const { isComplete, questions, skippedRows } = await readTable(table, options);
		if (isComplete && skippedRows.length === 0) return { text, options, questionKinds };

		const [kind, answers] = isComplete
			? chooseColumns(layout)
			: answerQuestion(questions, options, invoices, layout);
		questionKinds.push(kind);
		options = { ...options, ...answers };
	}
	throw new RangeError(
		`questionKinds ${questionKinds.join()} reached MAX_QUESTION_COUNT for text\n${text}`,
	);
}
