import { ValidationError } from '@/domain/errors';
import { describeAmountError } from '@/domain/forms/formSchema';
import { type AmountCell, parseRateCell, splitAmountCell } from '@/domain/import/cells/amountCells';
import { isPlaceholderCell } from '@/domain/import/cells/cellKinds';
import { canDenoteCurrency } from '@/domain/import/cells/currencyTokens';
import { type ReadContext, rejectCell } from '@/domain/import/rows/readContext';
import type { MappedRow } from '@/domain/import/rows/rowMapping';
import type { ImportField } from '@/domain/import/vocabulary/fields';
import { parseDigits, roundToMinor } from '@/utils/parseAmount';

/** How the cells of one invoice convert to minor units. */
export interface AmountUnit {
	currency: string;
	/** The amount that a percentage refers to. Without it, a percentage is invalid. */
	baseMinor?: number;
}

function readCell(
	cell: string,
	amountCell: AmountCell | undefined,
	field: ImportField,
	{ currency, baseMinor }: AmountUnit,
	context: ReadContext,
): number {
	if (amountCell?.isPercent && baseMinor) return Math.round(baseMinor * parseRateCell(cell));

	const digits = amountCell && parseDigits(amountCell.numberText, context.format.decimalSeparator);
	if (!digits || amountCell.isPercent)
		rejectCell(field, cell, describeAmountError('malformed', currency, context));

	const token = amountCell.currencyToken;
	if (token && !token.ambiguousSymbol && !canDenoteCurrency(token, currency)) {
		rejectCell(field, cell, `The invoice is in ${currency}`);
	}

	const { amountMinor } = roundToMinor(digits, currency);
	return amountCell.isNegative ? 0 - amountMinor : amountMinor;
}

/** Returns the signed amount of `field`, with the columns that add to it. */
function readRowAmount(
	{ source, values, amounts }: MappedRow,
	field: ImportField,
	unit: AmountUnit,
	context: ReadContext,
): number | undefined {
	const { columns, addedColumns } = context.options;
	const cell = values[field];
	const cellMinor = cell ? readCell(cell, amounts[field], field, unit, context) : undefined;
	let amountMinor = cellMinor;
	for (const { index, targetIndex, isPercent } of addedColumns) {
		const addend = targetIndex === columns[field] && source.cells[index];
		if (!addend || isPlaceholderCell(addend) || Object.values(columns).includes(index)) continue;

		const addendMinor = isPercent
			? Math.round((cellMinor ?? 0) * parseRateCell(addend))
			: readCell(addend, splitAmountCell(addend), field, unit, context);
		amountMinor = (amountMinor ?? 0) + addendMinor;
	}
	return amountMinor;
}

/** Returns the sum of the rows' amounts, or the amount that they repeat. */
export function readAmount(
	rows: readonly MappedRow[],
	field: ImportField,
	unit: AmountUnit,
	context: ReadContext,
): number | undefined {
	if (!context.layout[field]) return undefined;

	const shouldSum = field === 'lineAmount' || context.options.shouldSumRows;
	let totalMinor: number | undefined;
	for (const row of rows) {
		const amountMinor = readRowAmount(row, field, unit, context);
		if (amountMinor === undefined) continue;
		if (!shouldSum && amountMinor !== (totalMinor ?? amountMinor)) {
			throw new ValidationError(field, 'These rows have the same number but different amounts');
		}
		totalMinor = shouldSum ? (totalMinor ?? 0) + amountMinor : amountMinor;
	}
	return totalMinor;
}
