import { splitAmountCell } from '@/domain/import/cells/amountCells';
import { parseCurrencyToken } from '@/domain/import/cells/currencyTokens';
import { isDateCell } from '@/domain/import/cells/dateCells';
import { isFlagCell, parseStatusCell } from '@/domain/import/cells/statusCells';
import { findHeading } from '@/domain/import/columns/clientHeadings';
import type { MappedRow } from '@/domain/import/rows/rowMapping';
import type { RowStatus } from '@/domain/import/vocabulary/statusWords';
import { TOTAL_LABEL, TOTAL_PHRASE } from '@/domain/import/vocabulary/totalWords';

/** A whole invoice in one cell has at least this many parts. */
const MIN_UNSPLIT_PART_COUNT = 4;
const ZERO_NUMBER = /^[0.,]+$/;

function isRepeatedHeader({ source }: MappedRow, columnNames: readonly string[]): boolean {
	return source.cells.every((cell, index) => cell === (columnNames[index] ?? ''));
}

/** A section title, a footnote or the watermark: one cell that is not part of an invoice. */
function isCaption({ source, values: { number } }: MappedRow): boolean {
	const text = findHeading(source);
	if (text === undefined) return false;

	const isInvoiceNumber = number !== undefined && /\d/.test(number) && !/\s/.test(number);
	return !isInvoiceNumber && text.split(/[;\t|]|,(?! )/).length < MIN_UNSPLIT_PART_COUNT;
}

function isLabeledTotal({ source, values }: MappedRow): boolean {
	const { client, number, issueDate = '', dueDate = '' } = values;
	// A client's name can start with a total word, so beside a number only the bare word counts.
	const labelPattern = client && number && client !== number ? TOTAL_LABEL : TOTAL_PHRASE;
	const hasLabel = source.cells.some((cell) => labelPattern.test(cell));
	return hasLabel && !isDateCell(issueDate) && !isDateCell(dueDate);
}

function hasInvoiceIdentity({ values }: MappedRow): boolean {
	return (values.client ?? values.number ?? values.issueDate ?? values.dueDate) !== undefined;
}

function hasDescription({ source }: MappedRow): boolean {
	return source.cells.some(
		(cell) => cell !== '' && !splitAmountCell(cell) && !parseCurrencyToken(cell),
	);
}

export function hasZeroAmount({ figures }: MappedRow): boolean {
	const figure = figures.find(({ field }) => field === 'amount');
	return ZERO_NUMBER.test(figure?.amount?.numberText ?? '');
}

/** Returns true for a row that is part of the sheet's layout and describes no invoice. */
export function isLayoutRow(row: MappedRow, columnNames: readonly string[]): boolean {
	const { client, number, issueDate, dueDate, amount, lineAmount } = row.values;
	if (isRepeatedHeader(row, columnNames)) return true;
	if (client && number && (issueDate ?? dueDate)) return false;
	// A template's formulas fill its unused rows with zeros.
	if (!client && hasZeroAmount(row)) return true;

	// A row with only amounts is a sum, unless it has only `lineAmount` and can be a line item.
	const hasOnlyAmounts = !hasInvoiceIdentity(row) && !hasDescription(row);
	if (hasOnlyAmounts) return lineAmount === undefined || amount !== undefined;
	return isCaption(row) || isLabeledTotal(row);
}

/** Returns true for a line item that inherits its client, number and dates from the previous row. */
export function isUnnumberedLineItem(row: MappedRow): boolean {
	return row.values.lineAmount !== undefined && !hasInvoiceIdentity(row) && hasDescription(row);
}

/** Returns the status of a heading such as `Paid invoices`, under which nothing is owed. */
export function parseSectionStatus(heading = ''): RowStatus | undefined {
	const status = isFlagCell(heading) ? undefined : parseStatusCell(heading)?.status;
	return (status === 'paid' || status === 'void') && !/\d/.test(heading) ? status : undefined;
}
