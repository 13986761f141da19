import * as z from 'zod';

import { type PauseInput, validatePause } from '@/domain/followUp/pauses';
import { addFieldErrors, type FormSchema } from '@/domain/forms/formSchema';
import { type IsoDate, PAUSE_REASONS } from '@/types/records';

const valuesSchema = z.object({
	invoiceId: z.string(),
	reason: z.enum(PAUSE_REASONS),
	resumeDate: z.string(),
	note: z.string(),
});

export function createPauseFormSchema(
	today: IsoDate,
): FormSchema<z.infer<typeof valuesSchema>, PauseInput> {
	return valuesSchema.superRefine((input, refinement) =>
		addFieldErrors(refinement, validatePause(input, today)),
	);
}
