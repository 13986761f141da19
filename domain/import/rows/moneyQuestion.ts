import { maxBy, partition, sortBy, union, uniqBy } from 'es-toolkit/array';

import { getLayout } from '@/domain/import/columns/layout';
import { findAmountInterpretations } from '@/domain/import/rows/amountInterpretations';
import { findBalanceInterpretations } from '@/domain/import/rows/balanceInterpretations';
import type { InvoiceEntry } from '@/domain/import/rows/fileNotes';
import {
	applyInterpretation,
	describeInterpretation,
	getInterpretationKey,
	type Interpretation,
} from '@/domain/import/rows/interpretations';
import { type FileInvoice, readValidInvoice } from '@/domain/import/rows/invoiceReader';
import type { ReadContext } from '@/domain/import/rows/readContext';
import { remapGroup, type RowGroup } from '@/domain/import/rows/rowGroups';
import { createRowMapper } from '@/domain/import/rows/rowMapping';
import { findExcludedStatus } from '@/domain/import/rows/skippedRows';
import { type ImportAnswers, MAX_ANSWER_COUNT } from '@/types/records/importAnswers';

interface MoneyChoice {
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

/** An interpretation, with the value that it gives each sample. A row that contradicts it has none. */
interface Outcome extends Interpretation {
	values: (number | undefined)[];
}

function getSubjectMinor(invoice: FileInvoice, subject: Subject): number {
	return subject === 'amount' ? invoice.fields.amountMinor : invoice.outstandingMinor;
}

function getInterpretedContext(context: ReadContext, interpretation: Interpretation): ReadContext {
	const options = { ...context.options, ...applyInterpretation(context.options, interpretation) };
	return { ...context, options, layout: getLayout(context.table.profiles, options) };
}

/** Reads `samples` in each way that no earlier answer has ruled out. */
function readOutcomes(
	subject: Subject,
	samples: readonly InvoiceEntry[],
	context: ReadContext,
): Outcome[] {
	const hasPaidInvoice = samples.some(({ invoice }) => invoice.outstandingMinor === 0);
	const interpretations =
		subject === 'amount'
			? findAmountInterpretations(context)
			: findBalanceInterpretations(context, hasPaidInvoice);
	return interpretations
		.slice(0, MAX_ANSWER_COUNT / 2)
		.filter((candidate) => !context.options.rejectedKeys.includes(getInterpretationKey(candidate)))
		.map((interpretation) => {
			const nextContext = getInterpretedContext(context, interpretation);
			const mapRow = createRowMapper(nextContext);
			const values = samples.map(({ group }) => {
				const invoice = readValidInvoice(remapGroup(group, mapRow), nextContext);
				const isConsistent = invoice && !invoice.hasPaidStatusConflict && !invoice.isOverpaid;
				return isConsistent ? getSubjectMinor(invoice, subject) : undefined;
			});
			return { ...interpretation, values };
		});
}

function countContradictions({ values }: Outcome): number {
	return values.filter((value) => value === undefined).length;
}

/** An outcome matters when it changes a value, and at least as many rows as contradict it. */
function isPlausible(outcome: Outcome, currentValues: readonly number[]): boolean {
	const changes = outcome.values.filter(
		(value, index) => value !== undefined && value !== currentValues[index],
	);
	return changes.length > 0 && changes.length >= countContradictions(outcome);
}

/** Returns the answers for a user who says that `sample` has the value of the `matches`. */
function getChoiceAnswers(
	subject: Subject,
	sample: InvoiceEntry,
	amountMinor: number,
	{ matches, others }: Record<'matches' | 'others', Outcome[]>,
	context: ReadContext,
): Partial<ImportAnswers> {
	// While the matches differ in another row, the next question decides between them.
	const isDecided =
		amountMinor !== getSubjectMinor(sample.invoice, subject) &&
		uniqBy(matches, ({ values }) => values.join()).length === 1;
	const match = isDecided ? matches[0] : undefined;
	// The answer also rules out whatever would change the sample again, once `match` applies.
	const rejected = match
		? readOutcomes(subject, [sample], getInterpretedContext(context, match))
				.filter(({ values }) => values[0] !== amountMinor)
				// A column can have two words for paid, so the other words stay open, unless only one is left.
				.concat(others.filter(({ paidWord }) => !(paidWord && match.paidWord && others.length > 1)))
		: others;
	const rejectedKeys = union(context.options.rejectedKeys, rejected.map(getInterpretationKey));
	return {
		...(match && applyInterpretation(context.options, match)),
		rejectedKeys: rejectedKeys.slice(-MAX_ANSWER_COUNT),
	};
}

function describeCurrentValue(invoice: FileInvoice, subject: Subject): string {
	if (subject === 'amount') return 'That is the whole amount';
	if (invoice.outstandingMinor === 0) return "It's paid in full";
	return invoice.paidMinor === 0 ? 'Nothing has been paid' : 'Nothing more has been paid';
}

function findQuestion(
	subject: Subject,
	samples: readonly InvoiceEntry[],
	context: ReadContext,
): MoneyQuestion | undefined {
	const currentValues = samples.map(({ invoice }) => getSubjectMinor(invoice, subject));
	const outcomes = sortBy(readOutcomes(subject, samples, context), [countContradictions]).filter(
		(outcome) => isPlausible(outcome, currentValues),
	);
	const examples = samples.map((sample, index) => {
		const currentMinor = getSubjectMinor(sample.invoice, subject);
		const values = outcomes.map((outcome) => outcome.values[index] ?? currentMinor);
		return { sample, currentMinor, values, choiceValues: union([currentMinor], values) };
	});
	// The best row has the most distinct answers and, of those, leaves no outcome at the current value.
	const example = maxBy(
		examples,
		({ values, choiceValues }) => choiceValues.length + new Set(values).size,
	);
	if (outcomes.length === 0 || !example) return undefined;

	const { sample, currentMinor, values, choiceValues } = example;
	const { clientName, fields } = sample.invoice;
	const formatMoney = (amountMinor: number): string =>
		context.formatter.formatMoney(amountMinor, fields.currency);

	function buildChoice(amountMinor: number): MoneyChoice {
		const [matches, others] = partition(
			outcomes,
			(_outcome, index) => values[index] === amountMinor,
		);
		const match = amountMinor === currentMinor ? undefined : matches[0];
		return {
			amountMinor,
			label: amountMinor === 0 ? 'Nothing' : formatMoney(amountMinor),
			detail: match ? describeInterpretation(match) : describeCurrentValue(sample.invoice, subject),
			answers: getChoiceAnswers(subject, sample, amountMinor, { matches, others }, context),
		};
	}

	const message =
		subject === 'amount'
			? `How much is invoice ${fields.number} to ${clientName} for, with any tax?`
			: `Invoice ${fields.number} is for ${formatMoney(fields.amountMinor)}. How much is still owed?`;
	const choices = choiceValues.sort((first, second) => second - first).map(buildChoice);
	return { subject, clientName, number: fields.number, message, choices };
}

/** Reads the sample rows in every plausible way, and asks about a row on which the results differ. */
export function findMoneyQuestion(
	groups: readonly RowGroup[],
	context: ReadContext,
): MoneyQuestion | undefined {
	const sampleRows = new Set(context.table.sampleRows);
	const samples = groups
		.filter(({ rows }) => rows.some(({ source }) => sampleRows.has(source)))
		.filter(({ status }) => !findExcludedStatus(status, context.options.shouldIncludeDrafts))
		.flatMap((group) => {
			const invoice = readValidInvoice(group, context);
			return invoice ? [{ group, invoice }] : [];
		});
	return findQuestion('amount', samples, context) ?? findQuestion('outstanding', samples, context);
}
