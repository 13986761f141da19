import * as z from 'zod';

import { messageLanguageSchema } from '@/types/records/client';
import { MAX_LENGTH } from '@/types/records/fields';

export const messageStageSchema = z.enum([
	'pre_due',
	'friendly',
	'firm',
	'final',
	'promise_follow_up',
]);

export const templateRecordSchema = z.object({
	stage: messageStageSchema,
	/** Absent in a template from format 1, which serves the device's default language. */
	language: messageLanguageSchema.optional(),
	/** Exceeds the editor's limit, because the migration from format 1 adds placeholders. */
	body: z
		.string()
		.min(1)
		.max(2 * MAX_LENGTH.templateBody),
});

export const MESSAGE_STAGES = messageStageSchema.options;

export type MessageStage = z.infer<typeof messageStageSchema>;
export type Template = z.infer<typeof templateRecordSchema>;
