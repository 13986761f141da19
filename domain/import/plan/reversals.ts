import type { CommandContext } from '@/domain/context';
import { appendEvent } from '@/domain/history/events';
import type { BalanceChanges } from '@/domain/import/plan/balanceMerge';
import { removePayment } from '@/domain/payments/payments';
import { removeWriteOff } from '@/domain/payments/writeOffs';
import type { InvoiceRecords } from '@/domain/records/recordIndex';
import { setInvoiceFields } from '@/domain/records/recordUpdates';
import type { WriteOff } from '@/types/records';
import { replaceItem } from '@/utils/collections';

/** Takes `totalMinor` from `items`, last first, and returns the items that it lowered. */
function deductAmount<Item extends { amountMinor: number }>(
	items: readonly Item[],
	totalMinor: number,
): Item[] {
	const loweredItems: Item[] = [];
	let remainingMinor = totalMinor;
	for (const item of items.toReversed()) {
		const deductedMinor = Math.min(remainingMinor, item.amountMinor);
		if (deductedMinor > 0)
			loweredItems.push({ ...item, amountMinor: item.amountMinor - deductedMinor });
		remainingMinor -= deductedMinor;
	}
	return loweredItems;
}

function lowerImportedPayments(invoiceRecords: InvoiceRecords, totalMinor: number): InvoiceRecords {
	const importedPayments = invoiceRecords.payments.filter(({ isImported }) => isImported);
	let updatedRecords = invoiceRecords;
	for (const payment of deductAmount(importedPayments, totalMinor)) {
		updatedRecords =
			payment.amountMinor === 0
				? removePayment(updatedRecords, payment.id)
				: { ...updatedRecords, payments: replaceItem(updatedRecords.payments, payment) };
	}
	return updatedRecords;
}

function lowerWriteOffs(
	invoiceRecords: InvoiceRecords,
	reason: WriteOff['reason'],
	totalMinor: number,
): InvoiceRecords {
	const writeOffs = invoiceRecords.writeOffs.filter((writeOff) => writeOff.reason === reason);
	let updatedRecords = invoiceRecords;
	for (const writeOff of deductAmount(writeOffs, totalMinor)) {
		updatedRecords =
			writeOff.amountMinor === 0
				? removeWriteOff(updatedRecords, writeOff.id)
				: { ...updatedRecords, writeOffs: replaceItem(updatedRecords.writeOffs, writeOff) };
	}
	return updatedRecords;
}

/** An invoice whose bad debt is paid in full leaves the archive. */
function recoverBadDebt(invoiceRecords: InvoiceRecords, recoveredMinor: number): InvoiceRecords {
	if (recoveredMinor === 0) return invoiceRecords;

	const updatedRecords = lowerWriteOffs(invoiceRecords, 'bad_debt', recoveredMinor);
	const hasBadDebt = updatedRecords.writeOffs.some(({ reason }) => reason === 'bad_debt');
	return hasBadDebt ? updatedRecords : setInvoiceFields(updatedRecords, { status: 'paid' });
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

	const loweredRecords = lowerWriteOffs(
		lowerImportedPayments(recoveredRecords, reversedPaymentMinor),
		'credit',
		reversedCreditMinor,
	);
	return appendEvent(loweredRecords, { kind: 'payment_reversed', amountMinor }, context);
}
