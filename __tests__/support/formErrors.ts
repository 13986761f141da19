import type * as z from 'zod';

/** Returns the first message of each field, which is the one that a form shows. */
export function getFormErrors(result: z.ZodSafeParseResult<unknown>): Record<string, string> {
	const errors: Record<string, string> = {};
	for (const { path, message } of result.error?.issues ?? []) errors[path.join('.')] ??= message;
	return errors;
}
