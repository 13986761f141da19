import { sortBy } from 'es-toolkit/array';

import { isSum } from '@/domain/import/columns/arithmetic';
import { isUnknownHeader } from '@/domain/import/columns/headers';
import { getLayout, type Layout } from '@/domain/import/columns/layout';
import { findAmountInterpretations } from '@/domain/import/rows/amountInterpretations';
import { findBalanceInterpretations } from '@/domain/import/rows/balanceInterpretations';
import {
	applyInterpretation,
	getInterpretationKey,
	type Interpretation,
} from '@/domain/import/rows/interpretations';
import {
	type FileInvoice,
	type InvoiceEntry,
	readValidInvoice,
} from '@/domain/import/rows/invoiceReader';
import type { ReadContext } from '@/domain/import/rows/readContext';
import { remapGroup } from '@/domain/import/rows/rowGroups';
import { createRowMapper } from '@/domain/import/rows/rowMapping';
import { type ImportAnswers, MAX_ANSWER_COUNT } from '@/types/records/importAnswers';

export type Subject = 'amount' | 'outstanding';

/** An interpretation, applied to the samples. */
export interface Outcome extends Interpretation {
	answers: Partial<ImportAnswers>;
	context: ReadContext;
	/** One per sample. A sample that contradicts the interpretation keeps its own value. */
	values: number[];
	contradictionCount: number;
}

export function getSubjectMinor(invoice: FileInvoice, subject: Subject): number {
	return subject === 'amount' ? invoice.fields.amountMinor : invoice.outstandingMinor;
}

function applyAnswers(context: ReadContext, answers: Partial<ImportAnswers>): ReadContext {
	const options = { ...context.options, ...answers };
	return { ...context, options, layout: getLayout(context.table.profiles, options) };
}

/** In a file in which everything is paid, any copy of the amount passes for the paid amount. */
function isPaidColumnUnproven({ amount, paid }: Layout): boolean {
	return Boolean(amount && paid && isUnknownHeader(paid) && isSum(amount, [paid]));
}

/** Reads `samples` in each way that no earlier answer has ruled out. */
export function readOutcomes(
	subject: Subject,
	samples: readonly InvoiceEntry[],
	current: ReadContext,
): Outcome[] {
	const shouldUnmapPaid = subject === 'outstanding' && isPaidColumnUnproven(current.layout);
	const columns = { ...current.options.columns, paid: undefined };
	const base = shouldUnmapPaid ? applyAnswers(current, { columns }) : current;
	const hasPaidInvoice =
		!shouldUnmapPaid && samples.some(({ invoice }) => invoice.outstandingMinor === 0);
	const interpretations =
		subject === 'amount'
			? findAmountInterpretations(base.layout)
			: findBalanceInterpretations(base, hasPaidInvoice);
	return interpretations
		.slice(0, MAX_ANSWER_COUNT / 2)
		.filter((candidate) => !base.options.rejectedKeys.includes(getInterpretationKey(candidate)))
		.map((interpretation) => {
			const answers = applyInterpretation(base.options, interpretation);
			const context = applyAnswers(base, answers);
			const mapRow = createRowMapper(context);
			let contradictionCount = 0;
			const values = samples.map((sample) => {
				const invoice = readValidInvoice(remapGroup(sample.group, mapRow), context);
				const isConsistent = invoice && !invoice.hasPaidStatusConflict && !invoice.isOverpaid;
				if (!isConsistent) contradictionCount += 1;
				return getSubjectMinor(isConsistent ? invoice : sample.invoice, subject);
			});
			return { ...interpretation, answers, context, values, contradictionCount };
		});
}

/** Returns the outcomes that change at least as many samples as contradict them, the likeliest first. */
export function findPlausibleOutcomes(
	subject: Subject,
	samples: readonly InvoiceEntry[],
	context: ReadContext,
): Outcome[] {
	const currentValues = samples.map(({ invoice }) => getSubjectMinor(invoice, subject));
	const outcomes = readOutcomes(subject, samples, context).filter(
		({ values, contradictionCount }) => {
			const changeCount = values.filter((value, index) => value !== currentValues[index]).length;
			return changeCount > 0 && changeCount >= contradictionCount;
		},
	);
	return sortBy(outcomes, ['contradictionCount']);
}
