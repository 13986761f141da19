import { readDelimitedText } from '@/domain/import/sources/delimitedText';
import { assertImportSize, rejectFile, type Sheet } from '@/domain/import/sources/file';
import type { ProgressHandler } from '@/utils/batches';
import { decodeText } from '@/utils/decodeText';

const SIGNATURE_LENGTH = 16;
const ZIP_SIGNATURE = 'PK\x03\x04';
/** An .xls file, or a workbook with a password. */
const COMPOUND_FILE_SIGNATURE = '\xd0\xcf\x11\xe0';
/** JPEG, PNG, GIF, WebP, HEIC and AVIF. */
const IMAGE_SIGNATURES = [
	'\xff\xd8\xff',
	'\x89PNG',
	'GIF89a',
	'WEBPVP8',
	'ftyphei',
	'ftypmif1',
	'ftypavif',
];
const EXPORT_ADVICE = 'Export your invoices as an Excel or CSV file, or add them by hand.';

/** Recognizes the kind of file by its content, since a picked file can lack an extension. */
export async function readSheets(bytes: Uint8Array, onProgress: ProgressHandler): Promise<Sheet[]> {
	assertImportSize(bytes.length);

	const signature = String.fromCharCode(...bytes.subarray(0, SIGNATURE_LENGTH));
	if (signature.startsWith('%PDF'))
		rejectFile(`This is a PDF, which Dueward can't read. ${EXPORT_ADVICE}`);
	if (IMAGE_SIGNATURES.some((imageSignature) => signature.includes(imageSignature))) {
		rejectFile(`This is a photo, which Dueward can't read. ${EXPORT_ADVICE}`);
	}

	const isZip = signature.startsWith(ZIP_SIGNATURE);
	if (!isZip && !signature.startsWith(COMPOUND_FILE_SIGNATURE)) {
		return [await readDelimitedText(decodeText(bytes), onProgress)];
	}

	// SheetJS is large, so it loads on first use.
	const { assertExpandedSize, readWorkbook } = await import('@/domain/import/sources/workbook');
	if (isZip) assertExpandedSize(bytes);
	return readWorkbook(bytes, onProgress);
}
