import type { ImportPlan } from '@/domain/import/plan/plan';
import type { ImportSelection } from '@/domain/import/plan/selection';
import type { TotalCheck } from '@/domain/import/rows/totalCheck';
import type { Formatter } from '@/utils/formatter';

const MAX_LISTED_COLUMN_COUNT = 8;

function isUpdate({ changeItems, unchangedItems }: ImportPlan): boolean {
	return (
		unchangedItems.length > 0 ||
		changeItems.some(({ kind }) => kind === 'changed' || kind === 'missing')
	);
}

function describeSelection(
	plan: ImportPlan,
	{ items }: ImportSelection,
	{ formatCount }: Formatter,
): string {
	const hasOnlyNewInvoices = !isUpdate(plan) && [...items].every(({ kind }) => kind === 'new');
	return formatCount(items.size, hasOnlyNewInvoices ? 'invoice' : 'change');
}

/** Returns the button's label, if there is anything to save. An update without changes counts. */
export function describeImportAction(
	plan: ImportPlan,
	selection: ImportSelection,
	formatter: Formatter,
): string | undefined {
	if (selection.items.size > 0) return `Import ${describeSelection(plan, selection, formatter)}`;
	return isUpdate(plan) ? 'Done' : undefined;
}

export function describeImportResult(
	plan: ImportPlan,
	selection: ImportSelection,
	formatter: Formatter,
): string {
	if (selection.items.size === 0) return 'No changes';
	return `${describeSelection(plan, selection, formatter)} imported`;
}

export function describeUnusedColumns(columnNames: readonly string[]): string | undefined {
	if (columnNames.length === 0) return undefined;

	const listedNames = columnNames.slice(0, MAX_LISTED_COLUMN_COUNT).join(', ');
	const unlistedCount = columnNames.length - MAX_LISTED_COLUMN_COUNT;
	return `Not used: ${listedNames}${unlistedCount > 0 ? ` and ${unlistedCount} more` : ''}`;
}

/** Names the file's total unless it is `headlineMinor`, which also counts invoices from elsewhere. */
export function describeTotalCheck(
	{ field, currency, fileTotalMinor, differenceMinor }: TotalCheck,
	headlineMinor: number | undefined,
	sourceName: string,
	{ formatMoney }: Formatter,
): string {
	const fileTotal = `${formatMoney(fileTotalMinor, currency)} ${field === 'amount' ? 'invoiced' : 'owed'}`;
	if (differenceMinor !== 0) {
		const difference = formatMoney(Math.abs(differenceMinor), currency);
		const direction = differenceMinor > 0 ? 'less' : 'more';
		return `The rows add up to ${difference} ${direction} than the total in ${sourceName}: ${fileTotal}`;
	}

	const isHeadline = field === 'balance' && fileTotalMinor === headlineMinor;
	return `Matches the total in ${sourceName}${isHeadline ? '' : `: ${fileTotal}`}`;
}
