import { ValidationError } from '@/domain/errors';
import type { ImportTable } from '@/domain/import/columns/table';
import type { ItemChoices } from '@/domain/import/plan/selection';
import type { ImportOptions } from '@/domain/import/rows/options';

export interface ImportSource {
	/** Absent for pasted rows. */
	fileName?: string;
	/** One per sheet that has invoices. */
	tables: readonly [ImportTable, ...ImportTable[]];
}

/** One table, with everything that the user has answered and ticked for it. */
export interface ImportDraft {
	fileName?: string;
	table: ImportTable;
	options: ImportOptions;
	/** True while `options` are those of the last import with this layout. */
	areOptionsRemembered: boolean;
	choices: ItemChoices;
}

/** True while the columns are a guess from the values that the user has not confirmed. */
export function areColumnsGuessed({ table, options }: ImportDraft): boolean {
	return table.isMappingInferred && options.columns === table.suggestedColumns;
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
