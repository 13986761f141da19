import type { Dialog } from '@/context/DialogContext';
import { FREE_ACTIVE_INVOICE_LIMIT } from '@/domain/invoices/limits';
import { openPaywall } from '@/hooks/navigation';
import type { Invoice, IsoDate } from '@/types/records';
import type { Formatter } from '@/utils/formatter';

export function buildEarlyDateDialog(
	date: IsoDate,
	invoice: Invoice,
	{ formatMediumDate }: Formatter,
	onConfirm: () => void,
): Dialog {
	return {
		title: `Paid on ${formatMediumDate(date)}?`,
		message: `That's before ${invoice.number} was issued on ${formatMediumDate(invoice.issueDate)}.`,
		choices: [{ label: 'Yes, save', onPress: onConfirm }],
		cancelLabel: 'Change date',
	};
}

/** For a correction that would reopen an invoice at the Free limit. */
export function buildFreeLimitDialog(
	title: string,
	archiveLabel: string,
	onArchive: () => void,
): Dialog {
	return {
		title,
		message: `This reopens the invoice, and Free allows only ${FREE_ACTIVE_INVOICE_LIMIT} active invoices.`,
		choices: [
			{ label: 'Upgrade', onPress: () => openPaywall('limit') },
			{ label: archiveLabel, variant: 'danger', onPress: onArchive },
		],
	};
}
