import type { CommandContext } from '@/domain/context';
import { appendEvent } from '@/domain/history/events';
import {
	type BalanceChanges,
	getImportedPayments,
	getWriteOffs,
} from '@/domain/import/plan/balanceMerge';
import { isBadDebt } from '@/domain/invoices/balance';
import { removePayment } from '@/domain/payments/payments';
import { removeWriteOff } from '@/domain/payments/writeOffs';
import type { InvoiceRecords } from '@/domain/records/recordIndex';
import { setInvoiceFields } from '@/domain/records/recordUpdates';
import type { Payment, WriteOff } from '@/types/records';
import { replaceItem } from '@/utils/collections';

/** Sets the amount of a payment or write-off, and removes it at 0. */
function setAmount(
	invoiceRecords: InvoiceRecords,
	record: Payment | WriteOff,
	amountMinor: number,
): InvoiceRecords {
	const { payments, writeOffs } = invoiceRecords;
	if ('reason' in record) {
		if (amountMinor === 0) return removeWriteOff(invoiceRecords, record.id);
		return { ...invoiceRecords, writeOffs: replaceItem(writeOffs, { ...record, amountMinor }) };
	}
	if (amountMinor === 0) return removePayment(invoiceRecords, record.id);
	return { ...invoiceRecords, payments: replaceItem(payments, { ...record, amountMinor }) };
}

/** Takes `totalMinor` from `records`, the last first. */
function deductAmount(
	invoiceRecords: InvoiceRecords,
	records: readonly (Payment | WriteOff)[],
	totalMinor: number,
): InvoiceRecords {
	let updatedRecords = invoiceRecords;
	let remainingMinor = totalMinor;
	for (const record of records.toReversed()) {
		if (remainingMinor <= 0) break;

		updatedRecords = setAmount(
			updatedRecords,
			record,
			Math.max(0, record.amountMinor - remainingMinor),
		);
		remainingMinor -= record.amountMinor;
	}
	return updatedRecords;
}

/** An invoice whose bad debt is paid in full leaves the archive. */
function recoverBadDebt(invoiceRecords: InvoiceRecords, recoveredMinor: number): InvoiceRecords {
	if (recoveredMinor === 0) return invoiceRecords;

	const updatedRecords = deductAmount(
		invoiceRecords,
		getWriteOffs(invoiceRecords, 'bad_debt'),
		recoveredMinor,
	);
	return isBadDebt(updatedRecords)
		? updatedRecords
		: setInvoiceFields(updatedRecords, { status: 'paid' });
}

/** Lowers the payments and write-offs that `changes` take back. */
export function applyReversals(
	invoiceRecords: InvoiceRecords,
	{ reversedPaymentMinor, reversedCreditMinor, recoveredMinor }: BalanceChanges,
	context: CommandContext,
): InvoiceRecords {
	const recoveredRecords = recoverBadDebt(invoiceRecords, recoveredMinor);
	const amountMinor = reversedPaymentMinor + reversedCreditMinor;
	if (amountMinor === 0) return recoveredRecords;

	const loweredRecords = deductAmount(
		deductAmount(recoveredRecords, getImportedPayments(invoiceRecords), reversedPaymentMinor),
		getWriteOffs(invoiceRecords, 'credit'),
		reversedCreditMinor,
	);
	return appendEvent(loweredRecords, { kind: 'payment_reversed', amountMinor }, context);
}
