import { utils, write } from '@e965/xlsx';

/** Returns an .xlsx file with one sheet per entry. The lines have no quoted cells. */
export function buildCsvWorkbook(linesBySheetName: Record<string, string[]>): Buffer {
	const workbook = utils.book_new();
	for (const [sheetName, lines] of Object.entries(linesBySheetName)) {
		const sheet = utils.aoa_to_sheet(lines.map((line) => line.split(',')));
		utils.book_append_sheet(workbook, sheet, sheetName);
	}
	return Buffer.from(String(write(workbook, { type: 'base64' })), 'base64');
}
