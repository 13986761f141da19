import * as z from 'zod';

import type { CommandContext } from '@/domain/context';
import { createEmptyRecords } from '@/domain/records/emptyRecords';
import { PLACEHOLDER_CLIENT_NAME } from '@/domain/records/integrity';
import type { InvalidRecord } from '@/domain/records/parseCollections';
import {
	createUnreadableProblem,
	type ProblemHandler,
	type RecordType,
} from '@/domain/records/recordProblems';
import { dateSchema, idSchema, type IsoDate } from '@/types/records';
import { getJsonFields } from '@/utils/json';
import { truncateText } from '@/utils/text';

export type RecoveryContext = Pick<CommandContext, 'now' | 'today' | 'locale' | 'createId'>;

type Fields = Record<string, unknown>;

const PLACEHOLDER_INVOICE_NUMBER = 'No number';

/**
 * Returns substitutes for the required fields without which a record is still usable.
 * An amount has none, because a substitute would be a wrong balance.
 */
function getFallbackFields(
	recordType: RecordType,
	fields: Fields,
	{ now, today, locale, createId }: RecoveryContext,
): Fields {
	if (recordType === 'settings') return createEmptyRecords(locale.currency).settings;
	if (Object.keys(fields).length === 0) return {};

	const getValidDate = (date: unknown): IsoDate => dateSchema.safeParse(date).data ?? today;
	const fallbacksByType: Partial<Record<RecordType, Fields>> = {
		clients: { name: PLACEHOLDER_CLIENT_NAME },
		invoices: {
			clientId: createId(),
			number: PLACEHOLDER_INVOICE_NUMBER,
			issueDate: getValidDate(fields.dueDate),
			dueDate: getValidDate(fields.issueDate),
			currency: locale.currency,
			status: 'active',
			sequenceStep: 0,
		},
		payments: { date: today },
		writeOffs: { date: today, reason: 'discount' },
		promises: { state: 'open' },
		events: { summary: '' },
	};
	return { id: createId(), createdAt: now, updatedAt: now, ...fallbacksByType[recordType] };
}

function listIssues(schema: z.core.$ZodType, fields: Fields): z.core.$ZodIssue[] {
	return z.safeParse(schema, fields).error?.issues ?? [];
}

function truncateOverlongFields(schema: z.core.$ZodType, fields: Fields): Fields {
	const truncatedFields = { ...fields };
	for (const issue of listIssues(schema, fields)) {
		const name = String(issue.path[0]);
		const value = fields[name];
		if (issue.code === 'too_big' && typeof value === 'string') {
			truncatedFields[name] = truncateText(value, Number(issue.maximum));
		}
	}
	return truncatedFields;
}

/** An invalid field without a fallback is removed. */
function replaceInvalidFields(schema: z.core.$ZodType, fields: Fields, fallbacks: Fields): Fields {
	const invalidNames = listIssues(schema, fields).map(({ path }) => String(path[0]));
	return { ...fields, ...Object.fromEntries(invalidNames.map((name) => [name, fallbacks[name]])) };
}

/** Returns the record with its invalid fields replaced, or undefined when it lacks an essential one. */
export function repairRecord(
	{ recordType, record, schema }: InvalidRecord,
	context: RecoveryContext,
	onProblem: ProblemHandler,
): unknown {
	const fields = truncateOverlongFields(schema, getJsonFields(record));
	const fallbacks = getFallbackFields(recordType, fields, context);
	const result = z.safeParse(schema, replaceInvalidFields(schema, fields, fallbacks));
	onProblem({
		...createUnreadableProblem(recordType),
		repair: result.success ? 'corrected' : 'dropped',
		invoiceId: idSchema.safeParse(recordType === 'invoices' ? fields.id : fields.invoiceId).data,
	});
	return result.data;
}
