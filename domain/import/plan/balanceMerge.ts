import { clamp } from 'es-toolkit/math';

import { getFileOutstandingMinor, hasSameFigures } from '@/domain/import/plan/fileValues';
import type { FileInvoice } from '@/domain/import/rows/invoiceReader';
import { getBalance, isBadDebt } from '@/domain/invoices/balance';
import type { InvoiceRecords } from '@/domain/records/recordIndex';
import type { FileValues, Payment, WriteOff } from '@/types/records';
import { sumAmounts } from '@/utils/money';

/** Each amount but `amountMinor` is 0 when there is no such change. */
export interface BalanceChanges {
	/** The invoice's new amount. */
	amountMinor?: number;
	paymentMinor: number;
	creditMinor: number;
	/** Imported payments that the file no longer shows. */
	reversedPaymentMinor: number;
	reversedCreditMinor: number;
	/** The part of a bad debt that `paymentMinor` replaces. */
	recoveredMinor: number;
}

type Reversals = Pick<BalanceChanges, 'reversedPaymentMinor' | 'reversedCreditMinor'>;

export const NO_BALANCE_CHANGES: BalanceChanges = {
	paymentMinor: 0,
	creditMinor: 0,
	reversedPaymentMinor: 0,
	reversedCreditMinor: 0,
	recoveredMinor: 0,
};

export function getImportedPayments({ payments }: InvoiceRecords): Payment[] {
	return payments.filter(({ isImported }) => isImported);
}

export function getWriteOffs(
	{ writeOffs }: InvoiceRecords,
	reason: WriteOff['reason'],
): WriteOff[] {
	return writeOffs.filter((writeOff) => writeOff.reason === reason);
}

/** Takes back what the file has stopped showing, but only from records that an import added. */
function getReversals(stored: InvoiceRecords, values: FileValues): Reversals {
	const previousValues = stored.invoice.importedValues;
	const storedCreditMinor = sumAmounts(getWriteOffs(stored, 'credit'));
	const importedMinor = sumAmounts(getImportedPayments(stored));
	const previousSettledMinor = Math.min(
		previousValues ? previousValues.paidMinor + previousValues.creditedMinor : importedMinor,
		sumAmounts(stored.payments) + storedCreditMinor,
	);
	const decreaseMinor = Math.max(0, previousSettledMinor - values.paidMinor - values.creditedMinor);
	const reversedCreditMinor = clamp(storedCreditMinor - values.creditedMinor, 0, decreaseMinor);
	return {
		reversedCreditMinor,
		reversedPaymentMinor: Math.min(decreaseMinor - reversedCreditMinor, importedMinor),
	};
}

/** True when both leave one balance, even if one calls a discount what the other calls a payment. */
function isBalanceEquivalent(stored: InvoiceRecords, values: FileValues): boolean {
	const { amountMinor, receivedMinor, outstandingMinor } = getBalance(stored);
	if (getFileOutstandingMinor(values) !== outstandingMinor) return false;
	if (values.paidMinor === receivedMinor) return true;
	return values.amountMinor === amountMinor && !isBadDebt(stored);
}

/**
 * Compares each figure that has changed since the last file with the stored total, so that what the
 * user has entered by hand counts toward it.
 */
export function mergeBalance(
	stored: InvoiceRecords,
	values: FileValues,
	{ isBalanceStated, isPaidAmountStated }: FileInvoice,
): BalanceChanges {
	const { invoice } = stored;
	const previousValues = invoice.importedValues;
	if (hasSameFigures(values, previousValues) || isBalanceEquivalent(stored, values)) {
		return NO_BALANCE_CHANGES;
	}

	const reversals = isBalanceStated ? getReversals(stored, values) : NO_BALANCE_CHANGES;
	const receivedMinor = sumAmounts(stored.payments) - reversals.reversedPaymentMinor;
	const writtenOffMinor = sumAmounts(stored.writeOffs) - reversals.reversedCreditMinor;
	const amountMinor =
		values.amountMinor === previousValues?.amountMinor
			? invoice.amountMinor
			: Math.max(values.amountMinor, receivedMinor + writtenOffMinor);
	const badDebtMinor = sumAmounts(getWriteOffs(stored, 'bad_debt'));
	const openMinor = amountMinor - receivedMinor - writtenOffMinor;

	// A paid figure that is derived from a balance includes the write-offs.
	const includedWriteOffMinor = isPaidAmountStated
		? 0
		: Math.max(0, writtenOffMinor - badDebtMinor - values.creditedMinor);
	const unloggedPaymentMinor =
		values.paidMinor === previousValues?.paidMinor
			? 0
			: values.paidMinor - includedWriteOffMinor - receivedMinor;
	const unloggedCreditMinor =
		values.creditedMinor === previousValues?.creditedMinor
			? 0
			: values.creditedMinor - writtenOffMinor;

	const paymentMinor = clamp(unloggedPaymentMinor, 0, openMinor + badDebtMinor);
	return {
		...reversals,
		amountMinor: amountMinor === invoice.amountMinor ? undefined : amountMinor,
		paymentMinor,
		creditMinor: clamp(unloggedCreditMinor, 0, Math.max(0, openMinor - paymentMinor)),
		recoveredMinor: Math.max(0, paymentMinor - openMinor),
	};
}

export function getMergedOutstandingMinor(stored: InvoiceRecords, changes: BalanceChanges): number {
	const { amountMinor, receivedMinor, writtenOffMinor } = getBalance(stored);
	const addedMinor = changes.paymentMinor + changes.creditMinor;
	const removedMinor =
		changes.reversedPaymentMinor + changes.reversedCreditMinor + changes.recoveredMinor;
	const settledMinor = receivedMinor + writtenOffMinor + addedMinor - removedMinor;
	return (changes.amountMinor ?? amountMinor) - settledMinor;
}
