import { type ReactElement, type ReactNode, useMemo } from 'react';

import { buildPreviewItems, type PreviewItem } from '@/components/Import/previewItems';
import { PreviewRow } from '@/components/Import/PreviewRow';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { VirtualList } from '@/components/ui/VirtualList';
import type { PaymentDifference } from '@/domain/import/plan/plan';
import type { ImportPreview } from '@/domain/import/plan/preview';
import type { FileInvoice } from '@/domain/import/rows/invoiceReader';
import {
	describeLines,
	type SkippedReason,
	type SkippedRow,
} from '@/domain/import/rows/skippedRows';
import { useFormatter } from '@/hooks/useAppState';
import type { Formatter } from '@/utils/formatter';
import { joinDetails } from '@/utils/text';
import type { Tone } from '@/utils/theme';

interface PreviewListProps {
	preview: ImportPreview;
	header: ReactElement;
}

const REASON_BADGES: Record<SkippedReason, { label: string; tone?: Tone }> = {
	invalid: { label: 'Invalid', tone: 'danger' },
	duplicate: { label: 'Duplicate' },
	draft: { label: 'Draft' },
	void: { label: 'Void' },
	credit_note: { label: 'Credit note' },
	not_invoice: { label: 'Not an invoice' },
	free_limit: { label: 'Free limit', tone: 'warning' },
};

function describeInvoiceState(
	{ fields, paidMinor, isArchived }: FileInvoice,
	formatter: Formatter,
): string {
	if (isArchived) return 'Archived';
	if (paidMinor === fields.amountMinor) return 'Paid';

	const dueText = `Due ${formatter.formatShortDate(fields.dueDate)}`;
	if (paidMinor === 0) return dueText;
	return joinDetails(`${formatter.formatMoney(paidMinor, fields.currency)} paid`, dueText);
}

function renderInvoice(
	invoice: FileInvoice,
	warning: string | undefined,
	formatter: Formatter,
): ReactElement {
	const { number, amountMinor, currency } = invoice.fields;
	return (
		<PreviewRow
			clientName={invoice.clientName}
			number={number}
			trailing={<AppText variant='amount'>{formatter.formatMoney(amountMinor, currency)}</AppText>}
			detail={
				warning ? describeLines(invoice.lineNumbers) : describeInvoiceState(invoice, formatter)
			}
			message={warning}
		/>
	);
}

function renderDifference(
	{ fileInvoice, amountMinor }: PaymentDifference,
	{ formatMoney }: Formatter,
): ReactElement {
	const { clientName, fields, paidMinor } = fileInvoice;
	const outstandingMinor = fields.amountMinor - paidMinor;
	return (
		<PreviewRow
			clientName={clientName}
			number={fields.number}
			trailing={
				<AppText variant='amount' color='success'>
					+{formatMoney(amountMinor, fields.currency)}
				</AppText>
			}
			detail={
				outstandingMinor > 0
					? `Leaves ${formatMoney(outstandingMinor, fields.currency)}`
					: 'Pays it in full'
			}
		/>
	);
}

function renderSkippedRow({ reason, lineNumbers, ...texts }: SkippedRow): ReactElement {
	const badge = <Badge {...REASON_BADGES[reason]} />;
	return <PreviewRow {...texts} trailing={badge} detail={describeLines(lineNumbers)} />;
}

export function PreviewList({ preview, header }: PreviewListProps): ReactNode {
	const formatter = useFormatter();
	const items = useMemo(() => buildPreviewItems(preview), [preview]);

	function renderItem(item: PreviewItem): ReactElement {
		switch (item.type) {
			case 'header':
				return (
					<SectionHeader
						title={item.title}
						badge={<Badge label={formatter.formatNumber(item.count)} />}
					/>
				);
			case 'difference':
				return renderDifference(item.difference, formatter);
			case 'skipped':
				return renderSkippedRow(item.row);
			case 'invoice':
				return renderInvoice(item.invoice, item.warning, formatter);
		}
	}

	return (
		<VirtualList
			items={items}
			getKey={({ key }) => key}
			getType={({ item }) => item.type}
			renderRow={({ item }) => renderItem(item)}
			header={header}
		/>
	);
}
