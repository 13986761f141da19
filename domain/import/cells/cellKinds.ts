import { splitAmountCell } from '@/domain/import/cells/amountCells';
import { parseCurrencyCell } from '@/domain/import/cells/currencyTokens';
import { isDateCell } from '@/domain/import/cells/dateCells';
import { parsePaymentTermCell } from '@/domain/import/cells/paymentTermCells';
import { isFlagCell, parseStatusCell } from '@/domain/import/cells/statusCells';

/** An `integer` has only digits, so it can be money or an identifier. A `code` is like `INV-7`. */
export type CellKind =
	| 'integer'
	| 'date'
	| 'money'
	| 'percent'
	| 'email'
	| 'flag'
	| 'term'
	| 'status'
	| 'currency'
	| 'code'
	| 'text';

/** The length of the longest email address. Anything longer is text. */
const MAX_VALUE_LENGTH = 254;
const PLACEHOLDER = /^([-–—?]+|#?n\/?a|null|none|tb[acd]|0000-00-00)$/i;
const CODE = /^([A-Z]{1,4} )?\S*\d\S*$/;
/** `R-101` and `FT 2027` are invoice numbers, although `R` and `Ft` are currency symbols. */
const SHORT_CODE = /^[A-Z]{1,2}[- ]?\d+$/;

/** Returns true for a cell that stands for no value. */
export function isPlaceholderCell(cell: string): boolean {
	return PLACEHOLDER.test(cell);
}

export function getCellKind(cell: string): CellKind {
	if (cell.length > MAX_VALUE_LENGTH) return 'text';
	if (/^\d+$/.test(cell)) return 'integer';
	if (isDateCell(cell)) return 'date';

	const amountCell = SHORT_CODE.test(cell) ? undefined : splitAmountCell(cell);
	if (amountCell) return amountCell.isPercent ? 'percent' : 'money';
	if (/^\S+@\S+\.\S/.test(cell)) return 'email';
	if (isFlagCell(cell)) return 'flag';
	if (parsePaymentTermCell(cell) !== undefined) return 'term';
	if (CODE.test(cell)) return 'code';
	if (parseStatusCell(cell)) return 'status';
	return parseCurrencyCell(cell) ? 'currency' : 'text';
}
