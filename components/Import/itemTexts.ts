import { compact } from 'es-toolkit/array';

import type { PreviewItem } from '@/components/Import/previewEntries';
import type { ClientItem, NewItem, UpdateItem } from '@/domain/import/plan/planItems';
import {
	describeLines,
	type SkippedReason,
	type SkippedRow,
} from '@/domain/import/rows/skippedRows';
import { getOutstandingMinor } from '@/domain/invoices/balance';
import { getClient, joinInvoiceRecords } from '@/domain/records/recordIndex';
import type { Invoice, RecordCollections } from '@/types/records';
import type { Formatter } from '@/utils/formatter';
import { joinDetails } from '@/utils/text';
import type { Tone } from '@/utils/theme';

interface ItemBadge {
	label: string;
	tone?: Tone;
}

export interface ItemTexts {
	title: string;
	number?: string;
	detail: string;
	badge: ItemBadge;
}

const PAID_BADGE: ItemBadge = { label: 'Paid', tone: 'success' };
const ARCHIVED_BADGE: ItemBadge = { label: 'Archived' };

const SKIPPED_BADGES: Record<SkippedReason, ItemBadge> = {
	invalid: { label: 'Left out', tone: 'danger' },
	duplicate: { label: 'Duplicate' },
	draft: { label: 'Draft' },
	void: { label: 'Void' },
	credit_note: { label: 'Credit note' },
	not_invoice: { label: 'Not an invoice' },
};

function getNewBadge(
	{ fileInvoice, outstandingMinor, currency }: NewItem,
	{ formatMoney }: Formatter,
): ItemBadge {
	if (fileInvoice.isArchived) return ARCHIVED_BADGE;
	return outstandingMinor === 0 ? PAID_BADGE : { label: formatMoney(outstandingMinor, currency) };
}

function describeNewItem(item: NewItem, formatter: Formatter): ItemTexts {
	const { clientName, number, paidMinor, creditedMinor, currency } = item.values;
	const dueText = `Due ${formatter.formatShortDate(item.dueDate)}`;
	const details = [
		item.outstandingMinor > 0 &&
			(item.fileInvoice.isDueDateStated ? dueText : `${dueText} (assumed)`),
		paidMinor > 0 && `${formatter.formatMoney(paidMinor, currency)} received`,
		creditedMinor > 0 && `${formatter.formatMoney(creditedMinor, currency)} credited`,
	];
	const detail = joinDetails(...compact(details)) || dueText;
	return { title: clientName, number, detail, badge: getNewBadge(item, formatter) };
}

function describeStoredInvoice(
	invoice: Invoice,
	records: RecordCollections,
	formatter: Formatter,
): ItemTexts {
	const outstandingMinor = getOutstandingMinor(joinInvoiceRecords(records, invoice));
	const activeBadge = { label: formatter.formatMoney(outstandingMinor, invoice.currency) };
	return {
		title: getClient(records, invoice.clientId).name,
		number: invoice.number,
		detail: `Due ${formatter.formatShortDate(invoice.dueDate)}`,
		badge: { active: activeBadge, paid: PAID_BADGE, archived: ARCHIVED_BADGE }[invoice.status],
	};
}

/** Returns the badge for the item's effect on the Queue's total, if it has one. */
function findBalanceBadge(item: UpdateItem, { formatMoney }: Formatter): ItemBadge | undefined {
	const { changes, outstandingMinor, previousOutstandingMinor, currency } = item;
	if (changes.status === 'voided') return SKIPPED_BADGES.void;
	if (outstandingMinor === previousOutstandingMinor) return undefined;
	if (outstandingMinor === 0) return PAID_BADGE;

	const amount = formatMoney(outstandingMinor, currency);
	return outstandingMinor < previousOutstandingMinor
		? { label: `${amount} left`, tone: 'success' }
		: { label: `${amount} owed`, tone: 'warning' };
}

function describeChanges(
	{ stored: { invoice }, changes }: UpdateItem,
	isDueDateInBadge: boolean,
	{ formatMoney, formatShortDate }: Formatter,
): string {
	const { status, amountMinor, paymentMinor, creditMinor, issueDate, dueDate, reference } = changes;
	const formatAmount = (minor: number): string => formatMoney(minor, invoice.currency);
	const reversedMinor = changes.reversedPaymentMinor + changes.reversedCreditMinor;
	const previousDueDate = formatShortDate(invoice.dueDate);
	const details = [
		status && (status === 'voided' ? 'Will be archived' : 'No longer void'),
		amountMinor && `Now ${formatAmount(amountMinor)}, was ${formatAmount(invoice.amountMinor)}`,
		paymentMinor && `${formatAmount(paymentMinor)} received`,
		creditMinor && `${formatAmount(creditMinor)} credited`,
		reversedMinor && `${formatAmount(reversedMinor)} less paid`,
		dueDate &&
			(isDueDateInBadge
				? `Was due ${previousDueDate}`
				: `Due ${formatShortDate(dueDate)}, was ${previousDueDate}`),
		issueDate && `Issued ${formatShortDate(issueDate)}, was ${formatShortDate(invoice.issueDate)}`,
		reference && `Reference: ${reference}`,
	];
	return joinDetails(...compact(details));
}

function describeChangedItem(
	item: UpdateItem,
	records: RecordCollections,
	formatter: Formatter,
): ItemTexts {
	const storedTexts = describeStoredInvoice(item.stored.invoice, records, formatter);
	const { dueDate } = item.changes;
	const balanceBadge = findBalanceBadge(item, formatter);
	const otherBadge: ItemBadge = dueDate
		? { label: `Due ${formatter.formatShortDate(dueDate)}`, tone: 'info' }
		: storedTexts.badge;
	return {
		...storedTexts,
		detail: describeChanges(item, !balanceBadge, formatter),
		badge: balanceBadge ?? otherBadge,
	};
}

function describeMissingItem(storedTexts: ItemTexts, isSelected: boolean): ItemTexts {
	if (!isSelected) return { ...storedTexts, detail: 'Select if it was paid' };
	return { ...storedTexts, detail: `${storedTexts.badge.label} received`, badge: PAID_BADGE };
}

function describeClientItem({ client, field, value }: ClientItem): ItemTexts {
	const { label, detail } = {
		name: { label: 'New name', detail: `Becomes ${value}` },
		alias: { label: 'Same client', detail: `Also called ${value}` },
		email: { label: 'New email', detail: value },
	}[field];
	return { title: client.name, detail, badge: { label, tone: 'info' } };
}

function describeSkippedRow({ clientName, number, lineNumbers, reason }: SkippedRow): ItemTexts {
	return {
		title: clientName ?? 'No client',
		number,
		detail: describeLines(lineNumbers),
		badge: SKIPPED_BADGES[reason],
	};
}

export function getItemMessages(item: PreviewItem): string[] {
	if (item.kind === 'skipped') return [item.row.message];
	return compact([...item.warnings, item.knownDifference]);
}

export function describeItem(
	item: PreviewItem,
	isSelected: boolean,
	records: RecordCollections,
	formatter: Formatter,
): ItemTexts {
	switch (item.kind) {
		case 'new':
			return describeNewItem(item, formatter);
		case 'changed':
			return describeChangedItem(item, records, formatter);
		case 'missing':
			return describeMissingItem(
				describeStoredInvoice(item.stored.invoice, records, formatter),
				isSelected,
			);
		case 'client':
			return describeClientItem(item);
		case 'unchanged':
			return describeStoredInvoice(item.invoice, records, formatter);
		case 'skipped':
			return describeSkippedRow(item.row);
	}
}
