import type * as z from 'zod';

import { parseJson } from '@/utils/json';

interface PersistedValue<Value> {
	/** Returns undefined when the value is absent or invalid. */
	readValue: () => Value | undefined;
	writeValue: (value: Value) => void;
}

/** Keeps across reloads what a phone keeps outside the app's storage. */
export function createPersistedValue<Value>(
	name: string,
	schema: z.ZodType<Value>,
): PersistedValue<Value> {
	const key = `dev.${name}`;

	return {
		readValue: () => schema.safeParse(parseJson(localStorage.getItem(key) ?? '')).data,
		writeValue: (value) => localStorage.setItem(key, JSON.stringify(value)),
	};
}
