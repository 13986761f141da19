import type { QueryContext } from '@/domain/context';
import { ValidationError } from '@/domain/errors';
import type { ImportTable } from '@/domain/import/columns/table';
import type { FileFormat } from '@/domain/import/rows/fileFormat';
import type { ImportOptions } from '@/domain/import/rows/options';
import { FIELD_LABELS, type ImportField } from '@/domain/import/vocabulary/fields';
import { truncateText } from '@/utils/text';

// A reader throws a `ValidationError` whose `userMessage` is the reason for skipping the invoice.

export interface ReadContext extends QueryContext {
	table: ImportTable;
	options: ImportOptions;
	format: FileFormat;
}

const MAX_QUOTED_CELL_LENGTH = 30;

export function quoteCell(cell: string): string {
	return `“${truncateText(cell, MAX_QUOTED_CELL_LENGTH)}”`;
}

export function rejectCell(field: ImportField, cell: string, message: string): never {
	throw new ValidationError(field, `${FIELD_LABELS[field]} is ${quoteCell(cell)}. ${message}`);
}

export function rejectMissingCell(field: ImportField): never {
	throw new ValidationError(field, `${FIELD_LABELS[field]} is missing`);
}

/** Returns the `ValidationError` that `read` throws, in place of its result. */
export function attemptRead<Value>(read: () => Value): Value | ValidationError {
	try {
		return read();
	} catch (error) {
		if (error instanceof ValidationError) return error;
		throw error;
	}
}
