import * as z from 'zod';

/** In the order of the preview. */
export const IMPORT_FIELDS = [
	'client',
	'number',
	'amount',
	'issueDate',
	'dueDate',
	'currency',
	'paid',
	'balance',
	'credited',
	'paidDate',
	'status',
	'terms',
	'reference',
	'promisedDate',
	'email',
	'notes',
	'lineAmount',
	'type',
] as const;

/** Bounds the lists of an answer set, which is stored in the settings. */
export const MAX_ANSWER_COUNT = 60;
export const MAX_ANSWER_KEY_LENGTH = 40;

const keySchema = z.string().max(MAX_ANSWER_KEY_LENGTH);
const columnIndexSchema = z.int().nonnegative();

/** How to read the files of one layout. An answer applies only where a file is ambiguous. */
export const importAnswersSchema = z.object({
	/** The column index of each field that the file has. */
	columns: z.partialRecord(z.enum(IMPORT_FIELDS), columnIndexSchema.optional()),
	/** Columns whose amounts add to the column at `targetIndex`, such as tax or a second payment. */
	addedColumns: z
		.array(
			z.object({
				index: columnIndexSchema,
				targetIndex: columnIndexSchema,
				isPercent: z.boolean().optional(),
			}),
		)
		.max(MAX_ANSWER_COUNT),
	/** Keywords of statuses that the vocabulary lacks, and that mean paid. */
	paidKeywords: z.array(keySchema).max(MAX_ANSWER_COUNT),
	isBlankBalanceZero: z.boolean(),
	/** The keys of the interpretations that answers to the money question have ruled out. */
	rejectedKeys: z.array(keySchema).max(MAX_ANSWER_COUNT),
	dateOrder: z.enum(['dayFirst', 'monthFirst', 'yearFirst']).optional(),
	decimalSeparator: z.enum(['.', ',']).optional(),
	currenciesBySymbol: z.record(z.string().max(3), z.string().length(3)),
	/** For invoices without a due date. */
	paymentTermDays: z.int().nonnegative(),
	shouldIncludeDrafts: z.boolean(),
	/** Treats the amounts in rows with one invoice number as parts, not as repeated totals. */
	shouldSumRows: z.boolean(),
});

export type ImportAnswers = z.infer<typeof importAnswersSchema>;
