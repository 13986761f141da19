import type { QueryContext } from '@/domain/context';
import { ValidationError } from '@/domain/errors';
import { describeAmountError } from '@/domain/forms/formSchema';
import { canDenoteCurrency, parseCurrencyToken } from '@/domain/import/cells/currencyTokens';
import type { FileFormat } from '@/domain/import/rows/fileFormat';
import type { ImportOptions } from '@/domain/import/rows/options';
import { findCurrencyTokens, findPrimaryToken, NO_SYMBOL } from '@/domain/import/rows/rowCurrency';
import type { RowGroup } from '@/domain/import/rows/rowGroups';
import {
	FIELD_LABELS,
	type FieldValues,
	type ImportField,
} from '@/domain/import/vocabulary/fields';
import type { IsoDate } from '@/types/records';
import { parseAmount } from '@/utils/parseAmount';
import { truncateText } from '@/utils/text';

// A reader throws a `ValidationError` whose `userMessage` is the reason for skipping the invoice.

export interface ReadContext extends QueryContext {
	format: FileFormat;
	options: ImportOptions;
}

export const IGNORABLE_FIELDS = ['paid', 'balance', 'paidDate', 'promisedDate'] as const;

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

export function readDate(
	values: FieldValues,
	field: ImportField,
	{ format }: ReadContext,
): IsoDate | undefined {
	const cell = values[field];
	if (cell === undefined) return undefined;

	const candidates = format.datesByCell.get(cell) ?? {};
	const date = candidates[format.dateOrder];
	if (date) return date;

	const isValidInOtherOrder = Boolean(candidates.dayFirst ?? candidates.monthFirst);
	if (isValidInOtherOrder) rejectCell(field, cell, 'Its day and month are in the other order');
	return rejectCell(field, cell, 'Use a real date with a day, month and year');
}

/** Returns true for a cell that holds no date or no number. The invoice is read without it. */
export function isUnreadableCell(
	values: FieldValues,
	field: (typeof IGNORABLE_FIELDS)[number],
	{ format }: ReadContext,
): boolean {
	const cell = values[field];
	if (cell === undefined) return false;
	if (field === 'paid' || field === 'balance') return !format.amountsByCell.get(cell);
	return !format.datesByCell.get(cell)?.[format.dateOrder];
}

export function readOptionalDate(
	values: FieldValues,
	field: 'paidDate' | 'promisedDate',
	context: ReadContext,
): IsoDate | undefined {
	return isUnreadableCell(values, field, context) ? undefined : readDate(values, field, context);
}

export function readCurrency(values: FieldValues, { format }: ReadContext): string {
	if (values.currency && !parseCurrencyToken(values.currency)) {
		rejectCell('currency', values.currency, 'Use a three-letter code, like USD');
	}

	const tokens = findCurrencyTokens(values, format.amountsByCell, format.headerToken);
	const primaryToken = findPrimaryToken(tokens);
	if (!primaryToken) return format.currenciesBySymbol[NO_SYMBOL] ?? rejectMissingCell('currency');

	const { currency, ambiguousSymbol } = primaryToken;
	const otherToken = tokens.find((token) => !canDenoteCurrency(token, currency));
	if (otherToken) {
		const names = [primaryToken, otherToken].map(
			(token) => token.ambiguousSymbol ?? token.currency,
		);
		throw new ValidationError('currency', `It has two currencies, ${names.join(' and ')}`);
	}
	return ambiguousSymbol ? (format.currenciesBySymbol[ambiguousSymbol] ?? currency) : currency;
}

function readAmountCell(
	cell: string,
	field: ImportField,
	currency: string,
	context: ReadContext,
): number {
	const { amountsByCell, decimalSeparator } = context.format;
	const { numberText, isNegative, currencyToken } =
		amountsByCell.get(cell) ??
		rejectCell(field, cell, describeAmountError('malformed', currency, context));
	if (
		currencyToken &&
		!currencyToken.ambiguousSymbol &&
		!canDenoteCurrency(currencyToken, currency)
	) {
		rejectCell(field, cell, `The invoice is in ${currency}`);
	}

	const result = parseAmount(numberText, currency, decimalSeparator);
	if (!result.isValid)
		rejectCell(field, cell, describeAmountError(result.error, currency, context));
	return isNegative ? 0 - result.amountMinor : result.amountMinor;
}

/** Returns the signed amount of `field` in minor units: the rows' sum, or the value they repeat. */
export function readAmount(
	{ rows, values }: RowGroup,
	field: ImportField,
	currency: string,
	context: ReadContext,
): number | undefined {
	if (values[field] === undefined) return undefined;

	const amounts = rows
		.map((row) => row.values[field])
		.filter((cell) => cell !== undefined)
		.map((cell) => readAmountCell(cell, field, currency, context));
	if (field === 'lineAmount' || context.options.shouldSumRows) {
		return amounts.reduce((totalMinor, amountMinor) => totalMinor + amountMinor, 0);
	}
	if (amounts.some((amountMinor) => amountMinor !== amounts[0])) {
		throw new ValidationError(field, 'These rows have the same number but different amounts');
	}
	return amounts[0];
}
