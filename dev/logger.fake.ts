import type { Logger } from '@/types/logger';

interface LogEntry {
	operation: string;
	error: unknown;
}

export interface FakeLogger extends Logger {
	/** Oldest first. */
	getEntries: () => LogEntry[];
}

export function createFakeLogger(): FakeLogger {
	const entries: LogEntry[] = [];

	return {
		logError: (operation, error) => void entries.push({ operation, error }),
		getEntries: () => [...entries],
	};
}
