import * as z from 'zod';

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
	body: z.string().min(1).max(MAX_LENGTH.templateBody),
});

export const MESSAGE_STAGES = messageStageSchema.options;

export type MessageStage = z.infer<typeof messageStageSchema>;
export type Template = z.infer<typeof templateRecordSchema>;
