import { DEFAULT_PAYMENT_TERM_DAYS } from '@/domain/forms/invoiceTerms';
import type { ImportTable } from '@/domain/import/columns/table';
import type { ImportAnswers } from '@/types/records/importAnswers';

export interface ImportOptions extends ImportAnswers {
	/** Suggested for each symbol that has no entry in `currenciesBySymbol`. */
	lastCurrency: string;
}

export function getDefaultOptions(table: ImportTable, lastCurrency: string): ImportOptions {
	return {
		columns: table.suggestedColumns,
		addedColumns: table.suggestedAddedColumns,
		paidKeywords: [],
		isBlankBalanceZero: false,
		rejectedKeys: [],
		currenciesBySymbol: {},
		lastCurrency,
		paymentTermDays: DEFAULT_PAYMENT_TERM_DAYS,
		shouldIncludeDrafts: false,
		shouldSumRows: false,
	};
}
