import type * as z from 'zod';

interface PersistedValue<Value> {
	/** Returns undefined when the value is absent or invalid. */
	read: () => Value | undefined;
	write: (value: Value) => void;
}

/** Keeps across reloads what a phone keeps outside the app's storage. */
export function createPersistedValue<Value>(
	name: string,
	schema: z.ZodType<Value>,
): PersistedValue<Value> {
	const key = `dev.${name}`;

	return {
		read() {
			try {
				return schema.parse(JSON.parse(localStorage.getItem(key) ?? ''));
			} catch {
				return undefined;
			}
		},
		write: (value) => localStorage.setItem(key, JSON.stringify(value)),
	};
}
