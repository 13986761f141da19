import { ValidationError } from '@/domain/errors';
import { describeAmountError } from '@/domain/forms/formSchema';
import { parseRateCell } from '@/domain/import/cells/amountCells';
import { type ReadContext, rejectCell } from '@/domain/import/rows/readContext';
import type { Figure, MappedRow } from '@/domain/import/rows/rowMapping';
import { getAmountField, type ImportField } from '@/domain/import/vocabulary/fields';
import { parseDigits, roundToMinor } from '@/utils/parseAmount';

/** Text in place of a payment or balance gets a warning, and the invoice is read without it. */
export function isIgnoredFigure(
	{ field, amount, isPercent }: Figure,
	{ options }: ReadContext,
): boolean {
	return !amount && !isPercent && field !== getAmountField(options.columns);
}

function readFigure(
	{ field, cell, amount, isPercent }: Figure,
	currency: string,
	context: ReadContext,
): number {
	const digits = amount && parseDigits(amount.numberText, context.format.decimalSeparator);
	if (!digits || isPercent)
		rejectCell(field, cell, describeAmountError('malformed', currency, context));

	const { amountMinor } = roundToMinor(digits, currency);
	return amount.isNegative ? 0 - amountMinor : amountMinor;
}

/**
 * Returns the signed sum of the rows' amounts of `field`, or the amount that they repeat.
 * A percentage refers to `baseMinor`, or else to the first figure of `field` in its row.
 */
export function readAmount(
	rows: readonly MappedRow[],
	field: ImportField,
	currency: string,
	context: ReadContext,
	baseMinor?: number,
): number | undefined {
	if (!context.layout[field]) return undefined;

	const shouldSum = field === 'lineAmount' || context.options.shouldSumRows;
	let totalMinor: number | undefined;
	for (const { figures } of rows) {
		let rowMinor: number | undefined;
		let rowBaseMinor = baseMinor;
		for (const figure of figures) {
			if (figure.field !== field || isIgnoredFigure(figure, context)) continue;

			const figureMinor =
				figure.isPercent && rowBaseMinor !== undefined
					? Math.round(rowBaseMinor * parseRateCell(figure.cell))
					: readFigure(figure, currency, context);
			rowBaseMinor ??= figureMinor;
			rowMinor = (rowMinor ?? 0) + figureMinor;
		}
		if (rowMinor === undefined) continue;
		if (!shouldSum && rowMinor !== (totalMinor ?? rowMinor)) {
			throw new ValidationError(field, 'These rows have the same number but different amounts');
		}
		totalMinor = shouldSum ? (totalMinor ?? 0) + rowMinor : rowMinor;
	}
	return totalMinor;
}
