import { maxBy, uniqBy } from 'es-toolkit/array';

import { findAmountInterpretations } from '@/domain/import/rows/amountInterpretations';
import { findBalanceInterpretations } from '@/domain/import/rows/balanceInterpretations';
import type { Interpretation } from '@/domain/import/rows/interpretations';
import { type FileInvoice, readValidInvoice } from '@/domain/import/rows/invoiceReader';
import { type ReadContext } from '@/domain/import/rows/readContext';
import { remapGroup, type RowGroup } from '@/domain/import/rows/rowGroups';
import { createRowMapper } from '@/domain/import/rows/rowMapping';
import { type ImportAnswers, MAX_ANSWER_COUNT } from '@/types/records/importAnswers';
import { groupByKey } from '@/utils/collections';

export interface MoneyChoice {
	amountMinor: number;
	/** The formatted amount, or `Nothing`. */
	label: string;
	/** What the answer says about the file, in the user's words. */
	detail: string;
	/** To merge into the options. The next read can ask a further question. */
	answers: Partial<ImportAnswers>;
}

/** A question about one row, whose answer determines how every row is read. */
export interface MoneyQuestion {
	subject: 'amount' | 'outstanding';
	clientName: string;
	number: string;
	message: string;
	choices: MoneyChoice[];
}

type Subject = MoneyQuestion['subject'];

interface Sample {
	group: RowGroup;
	invoice: FileInvoice;
}

/** An interpretation, with the value that it gives each sample invoice. */
interface Outcome extends Interpretation {
	/** A row that contradicts the interpretation keeps its current value. */
	values: number[];
	contradictionCount: number;
}

function getSubjectMinor(invoice: FileInvoice, subject: Subject): number {
	return subject === 'amount' ? invoice.fields.amountMinor : invoice.outstandingMinor;
}

/** Returns undefined unless `interpretation` changes a value, and at least as many rows as contradict it. */
function findOutcome(
	interpretation: Interpretation,
	samples: readonly Sample[],
	subject: Subject,
	context: ReadContext,
): Outcome | undefined {
	const options = { ...context.options, ...interpretation.answers };
	const interpretedContext = { ...context, options };
	const mapRow = createRowMapper(context.table, options);
	const values: number[] = [];
	let changeCount = 0;
	let contradictionCount = 0;
	for (const sample of samples) {
		const invoice = readValidInvoice(remapGroup(sample.group, mapRow), interpretedContext);
		const isConsistent =
			invoice !== undefined && !invoice.hasPaidStatusConflict && !invoice.isOverpaid;
		const value = getSubjectMinor(isConsistent ? invoice : sample.invoice, subject);
		values.push(value);
		if (value !== getSubjectMinor(sample.invoice, subject)) changeCount += 1;
		if (!isConsistent) contradictionCount += 1;
	}
	return changeCount > 0 && changeCount >= contradictionCount
		? { ...interpretation, values, contradictionCount }
		: undefined;
}

/** Prefers a row that tells the outcomes from each other, and then from the current value. */
function scoreSample(outcomes: readonly Outcome[], index: number, currentMinor: number): number {
	const values = new Set(outcomes.map((outcome) => outcome.values[index] ?? currentMinor));
	const hasCurrentValue = values.has(currentMinor);
	if (hasCurrentValue && values.size === 1) return 0;
	return values.size + (hasCurrentValue ? 0 : 0.5);
}

function describeCurrentValue(invoice: FileInvoice, subject: Subject): string {
	if (subject === 'amount') return 'That is the whole amount';
	if (invoice.outstandingMinor === 0) return "It's paid in full";
	return invoice.paidMinor === 0 ? 'Nothing has been paid' : 'Nothing more has been paid';
}

function describeQuestion(
	{ clientName, fields }: FileInvoice,
	subject: Subject,
	{ formatter }: ReadContext,
): string {
	if (subject === 'amount')
		return `How much is invoice ${fields.number} to ${clientName} for, with any tax?`;
	return `Invoice ${fields.number} is for ${formatter.formatMoney(fields.amountMinor, fields.currency)}. How much is still owed?`;
}

function buildQuestion(
	subject: Subject,
	interpretations: readonly Interpretation[],
	samples: readonly Sample[],
	context: ReadContext,
): MoneyQuestion | undefined {
	const { rejectedKeys } = context.options;
	const outcomes = interpretations
		.slice(0, MAX_ANSWER_COUNT / 2)
		.filter(({ key }) => !rejectedKeys.includes(key))
		.flatMap((interpretation) => findOutcome(interpretation, samples, subject, context) ?? [])
		.sort((first, second) => first.contradictionCount - second.contradictionCount);
	const example = maxBy([...samples.entries()], ([index, { invoice }]) =>
		scoreSample(outcomes, index, getSubjectMinor(invoice, subject)),
	);
	if (outcomes.length === 0 || !example) return undefined;

	const [index, { invoice }] = example;
	const currentMinor = getSubjectMinor(invoice, subject);
	const outcomesByValue = groupByKey(outcomes, ({ values }) => values[index] ?? currentMinor);

	function buildChoice(amountMinor: number): MoneyChoice {
		const matches = outcomesByValue.get(amountMinor) ?? [];
		const match = amountMinor === currentMinor ? undefined : matches[0];
		// While the remaining outcomes differ in another row, the next question decides between them.
		const isDecided = uniqBy(matches, ({ values }) => values.join()).length === 1;
		const answers = isDecided ? match?.answers : undefined;
		// A column can have two words for paid, so the other words stay open, unless only one is left.
		const isOpen = (outcome: Outcome): boolean =>
			Boolean(answers?.paidKeywords && outcome.answers.paidKeywords) && outcomes.length > 2;
		const otherKeys = outcomes
			.filter((outcome) => !matches.includes(outcome) && !isOpen(outcome))
			.map(({ key }) => key);
		return {
			amountMinor,
			label:
				amountMinor === 0
					? 'Nothing'
					: context.formatter.formatMoney(amountMinor, invoice.fields.currency),
			detail: match?.detail ?? describeCurrentValue(invoice, subject),
			answers: {
				...answers,
				rejectedKeys: [...rejectedKeys, ...otherKeys].slice(-MAX_ANSWER_COUNT),
			},
		};
	}

	const choiceValues = [...new Set([currentMinor, ...outcomesByValue.keys()])];
	return {
		subject,
		clientName: invoice.clientName,
		number: invoice.fields.number,
		message: describeQuestion(invoice, subject, context),
		choices: choiceValues.sort((first, second) => second - first).map(buildChoice),
	};
}

/** Reads the sample rows in every plausible way, and asks about a row on which the results differ. */
export function findMoneyQuestion(
	groups: readonly RowGroup[],
	context: ReadContext,
): MoneyQuestion | undefined {
	const sampleRows = new Set(context.table.sampleRows);
	const samples = groups
		.filter(({ rows }) => rows.some(({ source }) => sampleRows.has(source)))
		.flatMap((group) => {
			const invoice = readValidInvoice(group, context);
			return invoice ? [{ group, invoice }] : [];
		});
	const hasPaidInvoice = samples.some(({ invoice }) => invoice.outstandingMinor === 0);
	return (
		buildQuestion('amount', findAmountInterpretations(context), samples, context) ??
		buildQuestion(
			'outstanding',
			findBalanceInterpretations(context, hasPaidInvoice),
			samples,
			context,
		)
	);
}
