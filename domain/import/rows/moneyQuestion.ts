import { maxBy, partition, union, uniqBy } from 'es-toolkit/array';

import { describeInterpretation, getInterpretationKey } from '@/domain/import/rows/interpretations';
import {
	type FileInvoice,
	type InvoiceEntry,
	readValidInvoice,
} from '@/domain/import/rows/invoiceReader';
import {
	findPlausibleOutcomes,
	getSubjectMinor,
	type Outcome,
	readOutcomes,
	type Subject,
} from '@/domain/import/rows/outcomes';
import type { ReadContext } from '@/domain/import/rows/readContext';
import type { RowGroup } from '@/domain/import/rows/rowGroups';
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
	subject: Subject;
	clientName: string;
	number: string;
	message: string;
	choices: MoneyChoice[];
}

function rejectOutcomes(
	outcomes: readonly Outcome[],
	{ options }: ReadContext,
): Partial<ImportAnswers> {
	const keys = union(options.rejectedKeys, outcomes.map(getInterpretationKey));
	return { rejectedKeys: keys.slice(-MAX_ANSWER_COUNT) };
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
	const outcomes = findPlausibleOutcomes(subject, samples, context);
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

	function getAnswers(amountMinor: number): Partial<ImportAnswers> {
		const [matches, others] = partition(outcomes, (_, index) => values[index] === amountMinor);
		const [match, otherMatch] = uniqBy(matches, (outcome) => outcome.values.join());
		// While the matches differ in another row, the next question decides between them.
		if (!match || otherMatch || amountMinor === currentMinor)
			return rejectOutcomes(others, context);

		// A column can have two words for paid, so its other words stay open, unless only one is left.
		const canAddWord = match.paidWord && others.length > 1;
		const alternatives = others.filter(({ paidWord }) => !(canAddWord && paidWord));
		// Once `match` applies, nothing may change the sample again.
		const additions = readOutcomes(subject, [sample], match.context).filter(
			(outcome) => outcome.values[0] !== amountMinor,
		);
		return { ...match.answers, ...rejectOutcomes([...alternatives, ...additions], context) };
	}

	function buildChoice(amountMinor: number): MoneyChoice {
		const match = amountMinor === currentMinor ? undefined : outcomes[values.indexOf(amountMinor)];
		return {
			amountMinor,
			label: amountMinor === 0 ? 'Nothing' : formatMoney(amountMinor),
			detail: match ? describeInterpretation(match) : describeCurrentValue(sample.invoice, subject),
			answers: getAnswers(amountMinor),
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
