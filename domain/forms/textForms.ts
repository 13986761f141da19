import * as z from 'zod';

import { addFieldErrors, type FormSchema } from '@/domain/forms/formSchema';
import { validateNote } from '@/domain/history/notes';
import { validateTemplate } from '@/domain/messages/templates';
import { validateSenderDetails } from '@/domain/settings/settings';
import type { MessageStage } from '@/types/records';

// Schemas of the forms that have only text fields, and so need no conversion.

export const noteFormSchema = z
	.object({ invoiceId: z.string(), text: z.string() })
	.superRefine((input, refinement) => addFieldErrors(refinement, validateNote(input)));

export const senderFormSchema = z
	.object({ senderName: z.string(), paymentInstructions: z.string() })
	.superRefine((input, refinement) => addFieldErrors(refinement, validateSenderDetails(input)));

export function createTemplateFormSchema(
	stage: MessageStage,
): FormSchema<{ body: string }, { body: string }> {
	return z
		.object({ body: z.string() })
		.superRefine(({ body }, refinement) =>
			addFieldErrors(refinement, validateTemplate({ stage, body })),
		);
}
