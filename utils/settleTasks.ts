import type { Logger } from '@/types/logger';

/** Waits for all of `tasks` and logs each rejection under `operation`. Never rejects. */
export async function settleTasks(
	logger: Logger,
	operation: string,
	tasks: Promise<unknown>[],
): Promise<void> {
	for (const result of await Promise.allSettled(tasks)) {
		if (result.status === 'rejected') logger.logError(operation, result.reason);
	}
}
