import { ValidationError } from '@/domain/errors';
import type { ImportTable } from '@/domain/import/columns/table';

export interface ImportSource {
	/** The file's name, or a label for pasted rows. */
	name: string;
	table: ImportTable;
}

export function describeSourceError(error: unknown): string {
	return error instanceof ValidationError ? error.userMessage : "Couldn't read the file, try again";
}

export interface SourceStepProps {
	errorMessage?: string;
	onLoad: (source: ImportSource) => void;
	onError: (error: unknown) => void;
	/** Switches between choosing a file and pasting rows. */
	onSwitchMethod: () => void;
}
