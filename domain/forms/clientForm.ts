import * as z from 'zod';

import { type ClientInput, validateClient } from '@/domain/clients/clients';
import { addFieldErrors, type FormSchema } from '@/domain/forms/formSchema';
import { messageLanguageSchema, type RecordCollections } from '@/types/records';

/** `language` is '' for the default language. */
export type ClientFormValues = Record<keyof ClientInput, string>;

export function createClientFormSchema(
	records: RecordCollections,
): FormSchema<ClientFormValues, ClientInput> {
	return z
		.object({
			id: z.string(),
			name: z.string(),
			greetingName: z.string(),
			email: z.string(),
			phone: z.string(),
			language: z.string().transform((language) => messageLanguageSchema.safeParse(language).data),
			contactNote: z.string(),
		})
		.superRefine((input, refinement) => addFieldErrors(refinement, validateClient(records, input)));
}
