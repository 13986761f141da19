import { buildContext, buildRecords } from '@/__tests__/support/builders';
import { ignoreProgress } from '@/dev/recordInput';
import type { CommandContext } from '@/domain/context';
import { type ImportInput, importInvoices } from '@/domain/import/plan/importInvoices';
import { getAnswers, getInitialOptions } from '@/domain/import/plan/importMemory';
import { planImport } from '@/domain/import/plan/plan';
import type { ChangeItem } from '@/domain/import/plan/planItems';
import { readFileContents, readTextTable } from '@/domain/import/reader';
import type { ImportOptions } from '@/domain/import/rows/options';
import type { RecordCollections } from '@/types/records';

export interface ImportSetup extends Partial<ImportOptions> {
	records?: RecordCollections;
	context?: Partial<CommandContext>;
	/** Selects or deselects every item of a kind. */
	choicesByKind?: Partial<Record<ChangeItem['kind'], boolean>>;
}

/** Reads and plans a file as the preview does, by default for empty records with EUR, on Pro. */
export async function planCsv(lines: string | string[], setup: ImportSetup = {}) {
	const { records = buildRecords(), context: overrides, choicesByKind = {}, ...answers } = setup;
	const context = buildContext(overrides);
	const table = await readTextTable([lines].flat().join('\n'));
	const options = { ...getInitialOptions(table, records.settings), ...answers };
	const contents = await readFileContents(table, options, context);
	const plan = await planImport(
		records,
		{ contents, layoutKey: table.layoutKey },
		context,
		ignoreProgress,
	);
	const chosenItems = plan.changeItems.filter(({ kind }) => kind in choicesByKind);
	const input: ImportInput = {
		plan,
		choices: new Map(chosenItems.map(({ key, kind }) => [key, !!choicesByKind[kind]])),
		answers: getAnswers(options, contents.questions),
		onProgress: ignoreProgress,
	};
	return { contents, plan, input, context };
}

/** Runs the whole import, with the defaults of `planCsv`. */
export async function importCsv(lines: string | string[], setup: ImportSetup = {}) {
	const { contents, plan, input, context } = await planCsv(lines, setup);
	return {
		plan,
		records: await importInvoices(plan.records, input, context),
		...contents,
		invoices: contents.invoices.map(({ clientName, fields, paidMinor, paidDate }) => ({
			clientName,
			...fields,
			paidMinor,
			paidDate,
		})),
	};
}

/** Returns a file with one valid invoice of 1000.00 per argument, which adds or replaces cells. */
export function buildCsv(...rows: Record<string, string>[]): string {
	const fullRows = rows.map((cells, index): Record<string, string> => ({
		Client: 'Acme Studio',
		Number: `INV-${index + 1}`,
		Amount: '1000',
		'Due date': '2027-03-01',
		...cells,
	}));
	const columnNames = [...new Set(fullRows.flatMap((row) => Object.keys(row)))];
	const lines = fullRows.map((row) => columnNames.map((name) => `"${row[name] ?? ''}"`).join());
	return [columnNames.join(), ...lines].join('\n');
}

/** Returns a file of `invoiceCount` valid, unpaid invoices. */
export function buildLongCsv(invoiceCount: number): string {
	return buildCsv(...Array.from({ length: invoiceCount }, () => ({})));
}
