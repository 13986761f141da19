import type { QueryContext } from '@/domain/context';
import { ValidationError } from '@/domain/errors';
import type { CurrencyToken } from '@/domain/import/cells/currencyTokens';
import type { DateCandidates, DateOrder } from '@/domain/import/cells/dateCells';
import type { Layout } from '@/domain/import/columns/layout';
import type { ImportTable } from '@/domain/import/columns/table';
import type { ImportOptions } from '@/domain/import/rows/options';
import { FIELD_LABELS, type ImportField } from '@/domain/import/vocabulary/fields';
import type { DecimalSeparator } from '@/types/locale';
import { truncateText } from '@/utils/text';

/** How one file writes its values. */
export interface FileFormat {
	dateOrder: DateOrder;
	decimalSeparator: DecimalSeparator;
	/** The currency of each ambiguous symbol, such as `$`. */
	currenciesBySymbol: Record<string, string>;
	/** Some reports write the currency's symbol only in their totals. */
	totalToken?: CurrencyToken;
	parseDate: (cell: string) => DateCandidates;
	/** Returns undefined for a cell that is not a list of addresses. */
	parseEmail: (cell: string) => string | undefined;
}

export interface TableContext extends QueryContext {
	table: ImportTable;
	options: ImportOptions;
	layout: Layout;
}

export interface ReadContext extends TableContext {
	format: FileFormat;
}

const MAX_QUOTED_CELL_LENGTH = 30;

export function quoteCell(cell: string): string {
	return `“${truncateText(cell, MAX_QUOTED_CELL_LENGTH)}”`;
}

/** A reader throws a `ValidationError` whose `userMessage` is the reason for skipping the invoice. */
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
