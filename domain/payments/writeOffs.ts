import { without } from 'es-toolkit/array';

import type { CommandContext, QueryContext } from '@/domain/context';
import type { FieldErrors } from '@/domain/errors';
import { appendEvent } from '@/domain/history/events';
import { getOutstandingMinor, isBadDebt } from '@/domain/invoices/balance';
import { setArchived } from '@/domain/invoices/invoices';
import {
	applyBalanceCorrection,
	type BalanceCorrection,
} from '@/domain/payments/balanceCorrection';
import {
	getChildRecord,
	getInvoiceRecords,
	type InvoiceRecords,
} from '@/domain/records/recordIndex';
import { applyInvoiceUpdates, setInvoiceFields } from '@/domain/records/recordUpdates';
import { assertValid, validateAmountWithinBalance, validateLength } from '@/domain/validation';
import { MAX_LENGTH, type RecordCollections, type WriteOff } from '@/types/records';
import { trimToUndefined } from '@/utils/text';

type WriteOffFields = Pick<WriteOff, 'date' | 'amountMinor' | 'reason' | 'paymentId' | 'note'>;

export interface WriteOffInput extends Pick<WriteOff, 'invoiceId' | 'note'> {
	reason: 'discount' | 'bad_debt';
	/** The default is the whole balance, which a `bad_debt` always is. */
	amountMinor?: number;
}

export interface WriteOffDeletion extends BalanceCorrection {
	writeOffId: string;
}

export const WRITE_OFF_REASON_LABELS: Record<WriteOff['reason'], string> = {
	discount: 'Fee or discount',
	credit: 'Credit',
	bad_debt: "Won't be paid",
};

function getWriteOffMinor(
	invoiceRecords: InvoiceRecords,
	{ reason, amountMinor }: WriteOffInput,
): number {
	if (reason === 'discount' && amountMinor !== undefined) return amountMinor;
	return getOutstandingMinor(invoiceRecords);
}

export function validateWriteOff(
	invoiceRecords: InvoiceRecords,
	input: WriteOffInput,
	{ formatter }: QueryContext,
): FieldErrors {
	const { currency } = invoiceRecords.invoice;
	const balance = { currency, outstandingMinor: getOutstandingMinor(invoiceRecords) };
	return {
		amount: validateAmountWithinBalance(
			getWriteOffMinor(invoiceRecords, input),
			balance,
			formatter,
		),
		note: validateLength(input.note, MAX_LENGTH.shortNote),
	};
}

/** Adds a write-off and its history event. `fields` must be valid. */
export function appendWriteOff(
	invoiceRecords: InvoiceRecords,
	fields: WriteOffFields,
	context: CommandContext,
): InvoiceRecords {
	const writeOff: WriteOff = {
		id: context.createId(),
		invoiceId: invoiceRecords.invoice.id,
		date: fields.date,
		amountMinor: fields.amountMinor,
		reason: fields.reason,
		paymentId: fields.paymentId,
		note: trimToUndefined(fields.note),
		createdAt: context.now,
	};
	return appendEvent(
		{ ...invoiceRecords, writeOffs: [...invoiceRecords.writeOffs, writeOff] },
		{ kind: 'written_off', writeOffId: writeOff.id },
		context,
	);
}

/** Removes a write-off and its history event. */
export function removeWriteOff(invoiceRecords: InvoiceRecords, writeOffId: string): InvoiceRecords {
	const { writeOffs, events } = invoiceRecords;
	return {
		...invoiceRecords,
		writeOffs: without(writeOffs, getChildRecord(writeOffs, writeOffId)),
		events: events.filter(
			(event) => event.kind !== 'written_off' || event.writeOffId !== writeOffId,
		),
	};
}

export function findRemainderWriteOff(
	{ writeOffs }: InvoiceRecords,
	paymentId: string,
): WriteOff | undefined {
	return writeOffs.find((writeOff) => writeOff.paymentId === paymentId);
}

export function removeRemainderWriteOff(
	invoiceRecords: InvoiceRecords,
	paymentId: string,
): InvoiceRecords {
	const writeOff = findRemainderWriteOff(invoiceRecords, paymentId);
	return writeOff ? removeWriteOff(invoiceRecords, writeOff.id) : invoiceRecords;
}

/** A `bad_debt` also archives the invoice. */
export function writeOffInvoice(
	records: RecordCollections,
	input: WriteOffInput,
	context: CommandContext,
): RecordCollections {
	const invoiceRecords = getInvoiceRecords(records, input.invoiceId);
	assertValid(validateWriteOff(invoiceRecords, input, context));

	const amountMinor = getWriteOffMinor(invoiceRecords, input);
	const reducedRecords = appendWriteOff(
		invoiceRecords,
		{ ...input, amountMinor, date: context.today },
		context,
	);
	const updatedInvoice =
		input.reason === 'bad_debt' ? setArchived(reducedRecords, context) : reducedRecords;
	return applyInvoiceUpdates(records, [updatedInvoice], context);
}

/** Deleting a `bad_debt` also unarchives the invoice. */
export function deleteWriteOff(
	records: RecordCollections,
	input: WriteOffDeletion,
	context: CommandContext,
): RecordCollections {
	const invoiceRecords = getInvoiceRecords(records, input.invoiceId);
	const restoredRecords = removeWriteOff(invoiceRecords, input.writeOffId);
	const isDebtRestored = isBadDebt(invoiceRecords) && !isBadDebt(restoredRecords);
	const status = isDebtRestored ? 'active' : invoiceRecords.invoice.status;
	return applyBalanceCorrection(
		records,
		setInvoiceFields(restoredRecords, { status }),
		input,
		context,
	);
}
