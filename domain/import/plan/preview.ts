import type { QueryContext } from '@/domain/context';
import { type ImportPlan, planImport } from '@/domain/import/plan/plan';
import type { FileContents, ImportWarning } from '@/domain/import/rows/fileContents';
import type { FileInvoice } from '@/domain/import/rows/invoiceReader';
import type { SkippedRow } from '@/domain/import/rows/skippedRows';
import type { RecordCollections } from '@/types/records';

export interface ImportTotal {
	currency: string;
	invoiceCount: number;
	amountMinor: number;
	/** Excludes archived invoices, as the Queue does. */
	outstandingMinor: number;
}

export interface ImportPreview extends ImportPlan {
	totals: ImportTotal[];
	warnings: ImportWarning[];
}

/** Returns one total per currency, the currency with the most invoices first. */
function getImportTotals(invoices: readonly FileInvoice[]): ImportTotal[] {
	const totalsByCurrency = new Map<string, ImportTotal>();
	for (const { fields, paidMinor, isArchived } of invoices) {
		const { currency, amountMinor } = fields;
		const total = totalsByCurrency.get(currency) ?? {
			currency,
			invoiceCount: 0,
			amountMinor: 0,
			outstandingMinor: 0,
		};
		total.invoiceCount += 1;
		total.amountMinor += amountMinor;
		if (!isArchived) total.outstandingMinor += amountMinor - paidMinor;
		totalsByCurrency.set(currency, total);
	}
	return [...totalsByCurrency.values()].sort(
		(first, second) => second.invoiceCount - first.invoiceCount,
	);
}

function compareByLineNumber(first: SkippedRow, second: SkippedRow): number {
	return (first.lineNumbers[0] ?? 0) - (second.lineNumbers[0] ?? 0);
}

/** Returns the plan with its totals, and with every skipped row of the file in line order. */
export function buildImportPreview(
	records: RecordCollections,
	contents: FileContents,
	shouldLogDifferences: boolean,
	context: QueryContext,
): ImportPreview {
	const plan = planImport(records, { invoices: contents.invoices, shouldLogDifferences }, context);
	const newInvoices = new Set(plan.newInvoices);
	return {
		...plan,
		skippedRows: [...contents.skippedRows, ...plan.skippedRows].sort(compareByLineNumber),
		totals: getImportTotals(plan.newInvoices),
		warnings: contents.warnings.filter(({ invoice }) => newInvoices.has(invoice)),
	};
}
