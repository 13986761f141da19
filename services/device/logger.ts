import type { Logger } from '@/types/logger';

/** Writes to the system log, which Xcode's console and `adb logcat` show. */
export const deviceLogger: Logger = {
	logError: (operation, error) => console.error(`${operation} failed`, error),
};
