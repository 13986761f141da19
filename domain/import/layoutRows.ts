import { isDateCell } from '@/domain/import/dateCells';
import type { FieldValues } from '@/domain/import/fields';
import type { ImportTable } from '@/domain/import/table';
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

function isTotalRow({ cells }: CsvRow, values: FieldValues, isLastRow: boolean): boolean {
	const { client, number, issueDate = '', dueDate = '' } = values;
	// A client's name can start with a total word, so beside a number only the bare word counts.
	const labelPattern = client && number ? TOTAL_LABEL : TOTAL_LABEL_START;
	const hasLabel = cells.some((cell) => labelPattern.test(cell));
	const isUnlabeledSum = isLastRow && !client && !number;
	return (hasLabel || isUnlabeledSum) && !isDateCell(issueDate) && !isDateCell(dueDate);
}

/** Returns true for a row that is part of the sheet's layout and describes no invoice. */
export function isLayoutRow(row: CsvRow, values: FieldValues, table: ImportTable): boolean {
	if (isRepeatedHeader(row, table.columnNames)) return true;
	if (values.client && values.number && (values.issueDate ?? values.dueDate)) return false;
	return isCaption(row, values) || isTotalRow(row, values, row === table.rows.at(-1));
}
