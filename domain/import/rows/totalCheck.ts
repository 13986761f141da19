import { maxBy, minBy } from 'es-toolkit/array';
import { sum, sumBy } from 'es-toolkit/math';

import { canDenoteCurrency } from '@/domain/import/cells/currencyTokens';
import { readAmount } from '@/domain/import/rows/amountReader';
import type { FileInvoice } from '@/domain/import/rows/invoiceReader';
import { hasZeroAmount } from '@/domain/import/rows/layoutRows';
import { attemptRead, type ReadContext } from '@/domain/import/rows/readContext';
import { findPrimaryToken } from '@/domain/import/rows/rowCurrency';
import type { RowGroup } from '@/domain/import/rows/rowGroups';
import type { MappedRow } from '@/domain/import/rows/rowMapping';
import { getAmountField, type ImportField } from '@/domain/import/vocabulary/fields';
import { groupByKey } from '@/utils/collections';

/** The file's own total, compared with the rows that were read. */
export interface TotalCheck {
	field: 'balance' | 'amount';
	currency: string;
	fileTotalMinor: number;
	/** The part of the total that is in void, draft, credit note and payment rows. */
	excludedMinor: number;
	/** `fileTotalMinor` less the invoices and `excludedMinor`. It is 0 when the total matches. */
	differenceMinor: number;
}

/** Compares `invoices` with the file's total of the balances or, if it has none, of the amounts. */
export function checkTotals(
	invoices: readonly FileInvoice[],
	layoutRows: readonly MappedRow[],
	excludedGroups: readonly RowGroup[],
	context: ReadContext,
): TotalCheck[] {
	const totalRows = layoutRows
		.filter((row) => !hasZeroAmount(row))
		.map((row) => ({ ...row, rows: [row] }));
	if (totalRows.length === 0) return [];

	const invoicesByCurrency = groupByKey(invoices, ({ fields }) => fields.currency);
	return [...invoicesByCurrency].flatMap(([currency, currencyInvoices]) => {
		/** A row without a token counts only in a file with one currency. */
		const readAmounts = (
			groups: readonly Omit<RowGroup, 'invoiceKey'>[],
			field: ImportField,
		): number[] =>
			groups.flatMap((group) => {
				const token = findPrimaryToken(group.currencyTokens) ?? context.format.totalToken;
				if (token ? !canDenoteCurrency(token, currency) : invoicesByCurrency.size > 1) return [];

				const amountMinor = attemptRead(() => readAmount(group.rows, field, currency, context));
				return typeof amountMinor === 'number' ? amountMinor : [];
			});

		const field = readAmounts(totalRows, 'balance').length > 0 ? 'balance' : 'amount';
		const totalField = field === 'balance' ? field : getAmountField(context.options.columns);
		const totals = readAmounts(totalRows, totalField);
		if (totals.length === 0) return [];

		const invoicesMinor = sumBy(currencyInvoices, (invoice) =>
			field === 'balance' ? invoice.outstandingMinor : invoice.fields.amountMinor,
		);
		// The total is the largest row, the last row or the sum of the subtotals, with or without the excluded rows.
		const candidateTotals = [maxBy(totals, Math.abs) ?? 0, ...totals.slice(-1), sum(totals)];
		const checks = [0, sum(readAmounts(excludedGroups, totalField))].flatMap((excludedMinor) =>
			candidateTotals.map((fileTotalMinor): TotalCheck => {
				const differenceMinor = fileTotalMinor - invoicesMinor - excludedMinor;
				return { field, currency, fileTotalMinor, excludedMinor, differenceMinor };
			}),
		);
		return minBy(checks, ({ differenceMinor }) => Math.abs(differenceMinor)) ?? [];
	});
}
