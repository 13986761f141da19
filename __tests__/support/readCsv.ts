import { readFileSync } from 'node:fs';
import path from 'node:path';

import { sumBy } from 'es-toolkit/math';

import { buildContext } from '@/__tests__/support/builders';
import type { ImportTable } from '@/domain/import/columns/table';
import { readFileContents, readFileTables, readTextTable } from '@/domain/import/reader';
import { getDefaultOptions, type ImportOptions } from '@/domain/import/rows/options';

/** Reads `table` with EUR as the last currency, on 2027-03-02, and flattens each invoice's `fields`. */
export async function readTable(table: ImportTable, answers: Partial<ImportOptions> = {}) {
	const options = { ...getDefaultOptions(table, 'EUR'), ...answers };
	const contents = await readFileContents(table, options, buildContext());
	const invoices = contents.invoices.map(({ fields, ...invoice }) => ({ ...invoice, ...fields }));
	const outstandingMinor = sumBy(invoices, (invoice) =>
		invoice.isVoid ? 0 : invoice.outstandingMinor,
	);
	return { ...contents, invoices, outstandingMinor };
}

export async function readCsv(lines: string | string[], answers?: Partial<ImportOptions>) {
	return readTable(await readTextTable([lines].flat().join('\n')), answers);
}

/** Reads the first table of a file in `__tests__/fixtures/`. */
export async function readFixture(relativePath: string, answers?: Partial<ImportOptions>) {
	const [table] = await readFileTables(
		Uint8Array.from(readFileSync(path.join(__dirname, '../fixtures', relativePath))),
	);
	return readTable(table, answers);
}
