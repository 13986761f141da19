import type { PaymentDifference } from '@/domain/import/plan/plan';
import type { ImportPreview } from '@/domain/import/plan/preview';
import type { FileInvoice } from '@/domain/import/rows/invoiceReader';
import type { SkippedRow } from '@/domain/import/rows/skippedRows';

export type PreviewItem =
	| { type: 'header'; title: string; count: number }
	| { type: 'difference'; difference: PaymentDifference }
	| { type: 'skipped'; row: SkippedRow }
	| { type: 'invoice'; invoice: FileInvoice; warning?: string };

interface KeyedItem {
	key: string;
	item: PreviewItem;
}

function buildSection(title: string, items: PreviewItem[]): KeyedItem[] {
	if (items.length === 0) return [];

	const header: PreviewItem = { type: 'header', title, count: items.length };
	return [header, ...items].map((item, index) => ({ key: `${title} ${index}`, item }));
}

/** Lists what needs the user's attention before the invoices to import. */
export function buildPreviewItems({
	differences,
	warnings,
	skippedRows,
	newInvoices,
}: ImportPreview): KeyedItem[] {
	const itemsByTitle: Record<string, PreviewItem[]> = {
		'New payments': differences.map((difference) => ({ type: 'difference', difference })),
		'Check before importing': warnings.map(({ invoice, message }) => ({
			type: 'invoice',
			invoice,
			warning: message,
		})),
		'Left out': skippedRows.map((row) => ({ type: 'skipped', row })),
		'To import': newInvoices.map((invoice) => ({ type: 'invoice', invoice })),
	};
	return Object.entries(itemsByTitle).flatMap(([title, items]) => buildSection(title, items));
}
