import { splitAmountCell } from '@/domain/import/cells/amountCells';
import { parseCurrencyToken } from '@/domain/import/cells/currencyTokens';
import { isDateCell } from '@/domain/import/cells/dateCells';
import type { ColumnMapping, FieldValues } from '@/domain/import/vocabulary/fields';
import type { CsvRow } from '@/utils/csv';

const TOTAL_WORD =
	'((grand |sub-? ?)?total(s|es)?|sum|summe|gesamt\\w*|zwischensumme|totaux|sous-total|suma)';
const TOTAL_LABEL = new RegExp(`^${TOTAL_WORD}\\W*$`, 'i');
const TOTAL_LABEL_START = new RegExp(`^${TOTAL_WORD}\\b`, 'i');
/** A whole invoice in one cell has at least this many parts. */
const MIN_UNSPLIT_PART_COUNT = 4;

function isRepeatedHeader({ cells }: CsvRow, columnNames: readonly string[]): boolean {
	return cells.every((cell, index) => cell === (columnNames[index] ?? ''));
}

/** A section title, a footnote or the watermark: one cell that is not part of an invoice. */
function isCaption({ cells }: CsvRow, { number }: FieldValues): boolean {
	const [text = '', ...otherCells] = cells.filter(Boolean);
	if (otherCells.length > 0) return false;

	const isInvoiceNumber = number !== undefined && /\d/.test(number) && !/\s/.test(number);
	return !isInvoiceNumber && text.split(/[;\t|]|,(?! )/).length < MIN_UNSPLIT_PART_COUNT;
}

function isLabeledTotal({ cells }: CsvRow, values: FieldValues): boolean {
	const { client, number, issueDate = '', dueDate = '' } = values;
	// A client's name can start with a total word, so beside a number only the bare word counts.
	const labelPattern = client && number ? TOTAL_LABEL : TOTAL_LABEL_START;
	const hasLabel = cells.some((cell) => labelPattern.test(cell));
	return hasLabel && !isDateCell(issueDate) && !isDateCell(dueDate);
}

function hasInvoiceIdentity({ client, number, issueDate, dueDate }: FieldValues): boolean {
	return (client ?? number ?? issueDate ?? dueDate) !== undefined;
}

function hasDescription({ cells }: CsvRow): boolean {
	return cells.some((cell) => cell !== '' && !splitAmountCell(cell) && !parseCurrencyToken(cell));
}

/** Returns true for a row that is part of the sheet's layout and describes no invoice. */
export function isLayoutRow(
	row: CsvRow,
	values: FieldValues,
	columnNames: readonly string[],
): boolean {
	if (isRepeatedHeader(row, columnNames)) return true;
	if (values.client && values.number && (values.issueDate ?? values.dueDate)) return false;

	// A row with only amounts is a sum, unless it has only `lineAmount` and can be a line item.
	const hasOnlyAmounts = !hasInvoiceIdentity(values) && !hasDescription(row);
	if (hasOnlyAmounts) return values.lineAmount === undefined || values.amount !== undefined;
	return isCaption(row, values) || isLabeledTotal(row, values);
}

/** Returns true for a line item that inherits its client, number and dates from the previous row. */
export function isUnnumberedLineItem(row: CsvRow, values: FieldValues): boolean {
	return values.lineAmount !== undefined && !hasInvoiceIdentity(values) && hasDescription(row);
}

/** Returns true when the client column has values, but none in a row with an invoice number. */
export function hasClientHeadings(
	rows: readonly CsvRow[],
	{ client, number }: ColumnMapping,
): boolean {
	if (client === undefined || number === undefined) return false;
	return (
		rows.some(({ cells }) => cells[client]) &&
		!rows.some(({ cells }) => cells[client] && cells[number])
	);
}

/** Returns the client that a layout row names. A total row has more cells, and names none. */
export function findHeadingClient({ cells }: CsvRow, { client }: FieldValues): string | undefined {
	return cells.filter(Boolean).length === 1 ? client : undefined;
}
