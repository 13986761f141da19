import * as z from 'zod';

import type { CommandContext } from '@/domain/context';
import { createEmptyRecords } from '@/domain/records/emptyRecords';
import { STAND_IN_CLIENT_NAME } from '@/domain/records/integrity';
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

const STAND_IN_INVOICE_NUMBER = 'No number';

/**
 * Returns substitutes for the required fields without which a record is still worth keeping.
 * An amount has none, because a made-up one would be a wrong balance.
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
		clients: { name: STAND_IN_CLIENT_NAME },
		invoices: {
			clientId: createId(),
			number: STAND_IN_INVOICE_NUMBER,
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

/** Shortens an overlong text. Any other invalid field gets its fallback, or is removed. */
function replaceInvalidFields(schema: z.core.$ZodType, fields: Fields, fallbacks: Fields): Fields {
	const repairedFields = { ...fields };
	for (const issue of z.safeParse(schema, fields).error?.issues ?? []) {
		const name = String(issue.path[0]);
		const value = fields[name];
		const isOverlongText =
			issue.code === 'too_big' && typeof value === 'string' && !(name in fallbacks);
		repairedFields[name] = isOverlongText
			? truncateText(value, Number(issue.maximum))
			: fallbacks[name];
	}
	return repairedFields;
}

/** Returns the record with its invalid fields replaced, or undefined when it lacks an essential one. */
export function repairRecord(
	{ recordType, record, schema }: InvalidRecord,
	context: RecoveryContext,
	onProblem: ProblemHandler,
): unknown {
	const fields = getJsonFields(record);
	const fallbacks = getFallbackFields(recordType, fields, context);
	const result = z.safeParse(schema, replaceInvalidFields(schema, fields, fallbacks));
	onProblem({
		...createUnreadableProblem(recordType),
		repair: result.success ? 'corrected' : 'dropped',
		invoiceId: idSchema.safeParse(recordType === 'invoices' ? fields.id : fields.invoiceId).data,
	});
	return result.data;
}
