import { ValidationError } from '@/domain/errors';
import type { ImportTable } from '@/domain/import/columns/table';

export interface ImportSource {
	/** Absent for pasted rows. */
	fileName?: string;
	/** One per sheet that has invoices. */
	tables: readonly [ImportTable, ...ImportTable[]];
}

export function describeSourceError(error: unknown): string {
	return error instanceof ValidationError ? error.userMessage : "Couldn't read the file, try again";
}

export interface SourceStepProps {
	/** The source that the user came back from. Loading it again keeps its answers. */
	loadedSource?: ImportSource;
	errorMessage?: string;
	onLoad: (source: ImportSource) => void;
	onError: (error: unknown) => void;
	/** Switches between choosing a file and pasting rows. */
	onSwitchMethod: () => void;
}
