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

interface ReadRows {
	layoutRows: readonly MappedRow[];
	excludedGroups: readonly RowGroup[];
	invoices: readonly FileInvoice[];
}

/** Returns the readable amounts of `field` in `currency`. Without a token, only `isSoleCurrency` assigns one. */
function readAmounts(
	groups: readonly Pick<RowGroup, 'rows' | 'values'>[],
	field: ImportField,
	currency: string,
	isSoleCurrency: boolean,
	context: ReadContext,
): number[] {
	return groups.flatMap((group) => {
		const token = findPrimaryToken(context.format.findCurrencyTokens(group.values));
		if (token ? !canDenoteCurrency(token, currency) : !isSoleCurrency) return [];

		const amountMinor = attemptRead(() => readAmount(group, field, currency, context));
		return typeof amountMinor === 'number' ? amountMinor : [];
	});
}

/** Compares the invoices with the file's total of the balances or, if it has none, of the amounts. */
export function checkTotals(
	{ layoutRows, excludedGroups, invoices }: ReadRows,
	context: ReadContext,
): TotalCheck[] {
	const totalRows = layoutRows
		.filter((row) => !hasZeroAmount(row))
		.map((row) => ({ rows: [row], values: row.values }));
	if (totalRows.length === 0) return [];

	const invoicesByCurrency = groupByKey(
		invoices.filter(({ isVoid }) => !isVoid),
		({ fields }) => fields.currency,
	);
	const isSoleCurrency = invoicesByCurrency.size === 1;
	return [...invoicesByCurrency].flatMap(([currency, currencyInvoices]) => {
		const hasBalanceTotal =
			readAmounts(totalRows, 'balance', currency, isSoleCurrency, context).length > 0;
		const field = hasBalanceTotal ? 'balance' : getAmountField(context.options.columns);
		const totals = readAmounts(totalRows, field, currency, isSoleCurrency, context);
		if (totals.length === 0) return [];

		const invoicesMinor = sumBy(currencyInvoices, (invoice) =>
			hasBalanceTotal ? invoice.outstandingMinor : invoice.fields.amountMinor,
		);
		const excludedTotalMinor = sum(
			readAmounts(excludedGroups, field, currency, isSoleCurrency, context),
		);
		// The total is the largest row, the last row or the sum of the subtotals, with or without the excluded rows.
		const checks = [maxBy(totals, Math.abs) ?? 0, ...totals.slice(-1), sum(totals)].flatMap(
			(fileTotalMinor) =>
				[0, excludedTotalMinor].map((excludedMinor): TotalCheck => ({
					field: hasBalanceTotal ? 'balance' : 'amount',
					currency,
					fileTotalMinor,
					excludedMinor,
					differenceMinor: fileTotalMinor - invoicesMinor - excludedMinor,
				})),
		);
		return minBy(checks, ({ differenceMinor }) => Math.abs(differenceMinor)) ?? [];
	});
}
