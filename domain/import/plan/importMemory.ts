import { compact, uniq } from 'es-toolkit/array';

import type { ImportTable } from '@/domain/import/columns/table';
import type { ImportQuestions } from '@/domain/import/rows/fileContents';
import { getDefaultOptions, type ImportOptions } from '@/domain/import/rows/options';
import { findInvoice } from '@/domain/records/recordIndex';
import { updateSettings } from '@/domain/settings/settings';
import {
	type FileValues,
	type ImportMemory,
	MAX_EXCLUDED_KEY_COUNT,
	MAX_REMEMBERED_LAYOUT_COUNT,
	type RecordCollections,
	type RememberedLayout,
	type Settings,
} from '@/types/records';
import { type ImportAnswers, importAnswersSchema } from '@/types/records/importAnswers';
import { computeFxHash } from '@/utils/checksum';

const EMPTY_MEMORY: ImportMemory = { layouts: [], excludedKeys: [] };

export function getImportMemory({ importMemory }: Settings): ImportMemory {
	return importMemory ?? EMPTY_MEMORY;
}

export function findRememberedLayout(
	settings: Settings,
	layoutKey: string,
): RememberedLayout | undefined {
	const key = computeFxHash(layoutKey);
	return getImportMemory(settings).layouts.find((layout) => layout.key === key);
}

/** Returns the columns and answers of the last file with this layout, or else the defaults. */
export function getInitialOptions(table: ImportTable, settings: Settings): ImportOptions {
	return {
		...getDefaultOptions(table, settings.lastCurrency),
		...findRememberedLayout(settings, table.layoutKey)?.answers,
	};
}

/** Returns the answers to remember, including each currency that was left at its default. */
export function getAnswers(options: ImportOptions, questions: ImportQuestions): ImportAnswers {
	const currenciesBySymbol = { ...options.currenciesBySymbol, ...questions.currenciesBySymbol };
	return importAnswersSchema.parse({ ...options, currenciesBySymbol });
}

export function rememberLayout(
	records: RecordCollections,
	layoutKey: string,
	fields: Omit<RememberedLayout, 'key'>,
): RecordCollections {
	const memory = getImportMemory(records.settings);
	const key = computeFxHash(layoutKey);
	const otherLayouts = memory.layouts.filter((layout) => layout.key !== key);
	const layouts = [{ key, ...fields }, ...otherLayouts].slice(0, MAX_REMEMBERED_LAYOUT_COUNT);
	return updateSettings(records, { importMemory: { ...memory, layouts } });
}

/**
 * Returns a key for the client's name and one for its id, since a client can be renamed or deleted.
 * They are checksums, so that a deleted invoice leaves no name behind.
 */
export function getExclusionKeys({ clientName, number }: FileValues, clientId?: string): string[] {
	return compact([clientName, clientId]).map((client) => computeFxHash(`${client}\n${number}`));
}

/** Later imports offer the invoices with these `keys` deselected. */
export function addExclusionKeys(
	records: RecordCollections,
	keys: readonly string[],
): RecordCollections {
	const memory = getImportMemory(records.settings);
	const excludedKeys = uniq([...keys, ...memory.excludedKeys]).slice(0, MAX_EXCLUDED_KEY_COUNT);
	return updateSettings(records, { importMemory: { ...memory, excludedKeys } });
}

/** Precedes the deletion of an invoice, so that the next import does not bring it back. */
export function excludeStoredInvoice(
	records: RecordCollections,
	invoiceId: string,
): RecordCollections {
	const invoice = findInvoice(records, invoiceId);
	if (!invoice?.importedValues) return records;
	return addExclusionKeys(records, getExclusionKeys(invoice.importedValues, invoice.clientId));
}
