import { sortBy } from 'es-toolkit/array';

import { getLayout } from '@/domain/import/columns/layout';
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
import { MAX_ANSWER_COUNT } from '@/types/records/importAnswers';

export type Subject = 'amount' | 'outstanding';

/** An interpretation, applied to the samples. */
export interface Outcome extends Interpretation {
	context: ReadContext;
	/** One per sample. A sample that contradicts the interpretation keeps its own value. */
	values: number[];
	contradictionCount: number;
}

export function getSubjectMinor(invoice: FileInvoice, subject: Subject): number {
	return subject === 'amount' ? invoice.fields.amountMinor : invoice.outstandingMinor;
}

/** Reads `samples` in each way that no earlier answer has ruled out. */
export function readOutcomes(
	subject: Subject,
	samples: readonly InvoiceEntry[],
	current: ReadContext,
): Outcome[] {
	const hasPaidInvoice = samples.some(({ invoice }) => invoice.outstandingMinor === 0);
	const interpretations =
		subject === 'amount'
			? findAmountInterpretations(current.layout)
			: findBalanceInterpretations(current, hasPaidInvoice);
	return interpretations
		.slice(0, MAX_ANSWER_COUNT / 2)
		.filter((candidate) => !current.options.rejectedKeys.includes(getInterpretationKey(candidate)))
		.map((interpretation) => {
			const options = {
				...current.options,
				...applyInterpretation(current.options, interpretation),
			};
			const context = { ...current, options, layout: getLayout(current.table.profiles, options) };
			const mapRow = createRowMapper(context);
			let contradictionCount = 0;
			const values = samples.map((sample) => {
				const invoice = readValidInvoice(remapGroup(sample.group, mapRow), context);
				const isConsistent = invoice && !invoice.hasPaidStatusConflict && !invoice.isOverpaid;
				if (!isConsistent) contradictionCount += 1;
				return getSubjectMinor(isConsistent ? invoice : sample.invoice, subject);
			});
			return { ...interpretation, context, values, contradictionCount };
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
