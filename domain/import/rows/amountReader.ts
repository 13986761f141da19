import { ValidationError } from '@/domain/errors';
import { describeAmountError } from '@/domain/forms/formSchema';
import { isPlaceholderCell } from '@/domain/import/cells/cellKinds';
import { canDenoteCurrency, parseCurrencyCell } from '@/domain/import/cells/currencyTokens';
import { type ReadContext, rejectCell, rejectMissingCell } from '@/domain/import/rows/readContext';
import { findPrimaryToken, NO_SYMBOL } from '@/domain/import/rows/rowCurrency';
import type { RowGroup } from '@/domain/import/rows/rowGroups';
import type { MappedRow } from '@/domain/import/rows/rowMapping';
import type { FieldValues, ImportField } from '@/domain/import/vocabulary/fields';
import { isCurrencyCode } from '@/utils/currencies';
import { parseDigits, roundToMinor } from '@/utils/parseAmount';

export function readCurrency(
	values: FieldValues,
	{ format }: ReadContext,
): { currency: string; isCurrencyStated: boolean } {
	if (values.currency && !isCurrencyCode(values.currency) && !parseCurrencyCell(values.currency)) {
		rejectCell('currency', values.currency, 'Use a three-letter code, like USD');
	}

	const tokens = format.findCurrencyTokens(values);
	const primaryToken = findPrimaryToken(tokens);
	const otherToken =
		primaryToken && tokens.find((token) => !canDenoteCurrency(token, primaryToken.currency));
	if (otherToken) {
		const names = [primaryToken, otherToken].map(
			(token) => token.ambiguousSymbol ?? token.currency,
		);
		throw new ValidationError('currency', `It has two currencies, ${names.join(' and ')}`);
	}
	if (primaryToken && !primaryToken.ambiguousSymbol)
		return { currency: primaryToken.currency, isCurrencyStated: true };

	const currency = format.currenciesBySymbol[primaryToken?.ambiguousSymbol ?? NO_SYMBOL];
	return { currency: currency ?? rejectMissingCell('currency'), isCurrencyStated: false };
}

function readAmountCell(
	cell: string,
	field: ImportField,
	currency: string,
	context: ReadContext,
): number {
	const amountCell = context.format.splitAmount(cell);
	const digits = amountCell && parseDigits(amountCell.numberText, context.format.decimalSeparator);
	if (!digits) rejectCell(field, cell, describeAmountError('malformed', currency, context));

	const { isNegative, currencyToken } = amountCell;
	if (
		currencyToken &&
		!currencyToken.ambiguousSymbol &&
		!canDenoteCurrency(currencyToken, currency)
	) {
		rejectCell(field, cell, `The invoice is in ${currency}`);
	}

	const { amountMinor } = roundToMinor(digits, currency);
	return isNegative ? 0 - amountMinor : amountMinor;
}

/** Returns the signed amount of `field` in minor units, with the columns that add to it. */
function readRowAmount(
	{ source, values }: MappedRow,
	field: ImportField,
	currency: string,
	context: ReadContext,
): number | undefined {
	const { columns, addedColumns } = context.options;
	const fieldCell = values[field];
	let amountMinor = fieldCell ? readAmountCell(fieldCell, field, currency, context) : undefined;
	for (const { index, targetIndex } of addedColumns) {
		const cell = targetIndex === columns[field] && source.cells[index];
		if (!cell || isPlaceholderCell(cell) || Object.values(columns).includes(index)) continue;
		amountMinor = (amountMinor ?? 0) + readAmountCell(cell, field, currency, context);
	}
	return amountMinor;
}

/** Returns the sum of the rows' amounts, or the amount that they repeat. */
export function readAmount(
	{ rows }: Pick<RowGroup, 'rows'>,
	field: ImportField,
	currency: string,
	context: ReadContext,
): number | undefined {
	if (context.options.columns[field] === undefined) return undefined;

	const shouldSum = field === 'lineAmount' || context.options.shouldSumRows;
	let totalMinor: number | undefined;
	for (const row of rows) {
		const amountMinor = readRowAmount(row, field, currency, context);
		if (amountMinor === undefined) continue;
		if (!shouldSum && amountMinor !== (totalMinor ?? amountMinor)) {
			throw new ValidationError(field, 'These rows have the same number but different amounts');
		}
		totalMinor = shouldSum ? (totalMinor ?? 0) + amountMinor : amountMinor;
	}
	return totalMinor;
}

/** Returns true for text in place of a figure. The invoice is read without it. */
export function isUnreadableAmount(cell: string | undefined, { format }: ReadContext): boolean {
	return cell !== undefined && !format.splitAmount(cell);
}
