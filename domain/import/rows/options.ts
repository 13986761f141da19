import { DEFAULT_PAYMENT_TERM_DAYS } from '@/domain/forms/invoiceForm';
import type { DateOrder } from '@/domain/import/cells/dateCells';
import type { ImportTable } from '@/domain/import/columns/table';
import type { CurrenciesBySymbol } from '@/domain/import/rows/rowCurrency';
import type { ColumnMapping } from '@/domain/import/vocabulary/fields';
import type { DecimalSeparator } from '@/types/locale';

/** The user's answers and corrections. An answer applies only where the file is ambiguous. */
export interface ImportOptions {
	columns: ColumnMapping;
	dateOrder?: DateOrder;
	decimalSeparator?: DecimalSeparator;
	currenciesBySymbol: CurrenciesBySymbol;
	/** Suggested for each symbol that has no entry in `currenciesBySymbol`. */
	lastCurrency: string;
	/** For invoices without a due date. */
	paymentTermDays: number;
	shouldIncludeDrafts: boolean;
	/** Treats the amounts in rows with one invoice number as parts, not as repeated totals. */
	shouldSumRows: boolean;
}

export function getDefaultOptions(table: ImportTable, lastCurrency: string): ImportOptions {
	return {
		columns: table.suggestedColumns,
		currenciesBySymbol: {},
		lastCurrency,
		paymentTermDays: DEFAULT_PAYMENT_TERM_DAYS,
		shouldIncludeDrafts: false,
		shouldSumRows: false,
	};
}
