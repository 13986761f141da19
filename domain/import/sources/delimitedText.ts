import { maxBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import { isBackupText } from '@/domain/backup/backup';
import {
	assertImportSize,
	NOT_SPREADSHEET_MESSAGE,
	rejectFile,
	type Sheet,
} from '@/domain/import/sources/file';
import type { ProgressHandler } from '@/utils/batches';
import { parseCsv, parseCsvInBatches } from '@/utils/csv';

/** Of delimiters with equal scores, the earliest is used. */
const DELIMITERS = ['\t', ';', '|', ','] as const;
const SAMPLE_LENGTH = 20_000;
const SAMPLE_ROW_COUNT = 30;
/** An invoice has at least this many cells. Further commas, as in a long note, prove nothing. */
const MAX_SCORED_CELL_COUNT = 4;

/** Papa Parse's own detection fails on title rows and decimal commas. */
function detectDelimiter(text: string): string {
	const sampleText = text.slice(0, SAMPLE_LENGTH);
	return maxBy(DELIMITERS, (delimiter) => {
		const rows = parseCsv(sampleText, delimiter).slice(0, SAMPLE_ROW_COUNT);
		return sumBy(rows, ({ cells }) => (Math.min(cells.length, MAX_SCORED_CELL_COUNT) - 1) ** 2);
	});
}

export async function readDelimitedText(text: string, onProgress: ProgressHandler): Promise<Sheet> {
	assertImportSize(text.length);
	if (isBackupText(text)) {
		rejectFile('This is a Dueward backup. To use it, open Settings, then Back up and restore.');
	}
	if (text.includes('\0')) rejectFile(NOT_SPREADSHEET_MESSAGE);

	const rows = await parseCsvInBatches(text, detectDelimiter(text), onProgress);
	const malformedRow = rows.find((row) => row.hasQuoteError);
	if (malformedRow) {
		rejectFile(
			`Line ${malformedRow.lineNumber} has a quotation mark that isn't closed at the end of its cell. Correct it, then try again.`,
		);
	}
	return { rows };
}
