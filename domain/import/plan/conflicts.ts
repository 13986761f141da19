import { getMergedOutstandingMinor } from '@/domain/import/plan/balanceMerge';
import { getFileOutstandingMinor, hasSameValues } from '@/domain/import/plan/fileValues';
import type { InvoiceChanges } from '@/domain/import/plan/invoiceMerge';
import { getOutstandingMinor } from '@/domain/invoices/balance';
import type { InvoiceRecords } from '@/domain/records/recordIndex';
import type { FileValues } from '@/types/records';
import type { Formatter } from '@/utils/formatter';
import { sumAmounts } from '@/utils/money';

/** True when `changes` restore a value that an earlier import replaced, as an older file would. */
function isEarlierImportReverted({ events }: InvoiceRecords, changes: InvoiceChanges): boolean {
	return (
		changes.status === 'unvoided' ||
		events.some(
			(event) =>
				(event.kind === 'amount_changed' && event.previousAmountMinor === changes.amountMinor) ||
				(event.kind === 'due_date_changed' && event.previousDate === changes.dueDate) ||
				(event.kind === 'issue_date_changed' && event.previousDate === changes.issueDate),
		)
	);
}

/** Returns why `changes` start deselected, in the user's words, if they do. */
export function findDeselectionReason(
	stored: InvoiceRecords,
	values: FileValues,
	changes: InvoiceChanges,
): string | undefined {
	if (hasSameValues(values, stored.invoice.declinedValues)) return 'You left this out last time';
	if (changes.recoveredMinor > 0) return 'You wrote this off. Select it if the money did arrive';

	const hasReversal = changes.reversedPaymentMinor + changes.reversedCreditMinor > 0;
	if (hasReversal && getMergedOutstandingMinor(stored, changes) > getOutstandingMinor(stored)) {
		return 'An earlier import showed more paid. Select it if this file is the newer one';
	}
	return isEarlierImportReverted(stored, changes)
		? 'This undoes an earlier import. Select it if this file is the newer one'
		: undefined;
}

/** Warns when `changes` replace an amount or a due date that no file supplied. */
export function findOverwriteWarning(
	{ invoice }: InvoiceRecords,
	changes: InvoiceChanges,
): string | undefined {
	const isOverwritten = (field: 'amountMinor' | 'dueDate'): boolean =>
		changes[field] !== undefined && invoice[field] !== invoice.importedValues?.[field];
	if (isOverwritten('amountMinor')) return 'This replaces the amount set in Dueward';
	return isOverwritten('dueDate') ? 'This replaces the due date set in Dueward' : undefined;
}

/** Warns when the file lowers the amount below the payments that stay. */
export function findAmountWarning(
	{ invoice, payments }: InvoiceRecords,
	{ amountMinor }: FileValues,
	changes: InvoiceChanges | undefined,
	{ formatMoney }: Formatter,
): string | undefined {
	const receivedMinor = sumAmounts(payments) - (changes?.reversedPaymentMinor ?? 0);
	if (amountMinor >= receivedMinor || amountMinor === invoice.importedValues?.amountMinor) {
		return undefined;
	}

	const receivedAmount = formatMoney(receivedMinor, invoice.currency);
	return `The file's amount, ${formatMoney(amountMinor, invoice.currency)}, is below the ${receivedAmount} received`;
}

/** Describes the file's balance if it is not the one that Dueward will show. */
export function findBalanceDifference(
	stored: InvoiceRecords,
	values: FileValues,
	changes: InvoiceChanges | undefined,
	{ formatMoney }: Formatter,
): string | undefined {
	const { currency, status } = stored.invoice;
	if (values.isVoid || status === 'archived') return undefined;

	const fileOutstandingMinor = getFileOutstandingMinor(values);
	const outstandingMinor = changes
		? getMergedOutstandingMinor(stored, changes)
		: getOutstandingMinor(stored);
	if (fileOutstandingMinor === outstandingMinor) return undefined;
	return `The file shows ${formatMoney(fileOutstandingMinor, currency)} owed. What you entered in Dueward is kept`;
}
