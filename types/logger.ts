/** Receives every error that no rule expects. Nothing that it receives leaves the device. */
export interface Logger {
	/** `operation` names what failed, such as `loadRecords`. */
	logError(operation: string, error: unknown): void;
}
