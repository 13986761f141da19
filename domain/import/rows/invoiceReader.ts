import { validateClientName, validateEmail } from '@/domain/clients/clients';
import { ValidationError } from '@/domain/errors';
import { parsePaymentTermCell } from '@/domain/import/cells/paymentTermCells';
import {
	readAmount,
	type ReadContext,
	readCurrency,
	readDate,
	readOptionalDate,
	rejectCell,
	rejectMissingCell,
} from '@/domain/import/rows/cellReaders';
import { readPayment } from '@/domain/import/rows/paymentReader';
import type { RowGroup } from '@/domain/import/rows/rowGroups';
import type { FieldValues } from '@/domain/import/vocabulary/fields';
import { type InvoiceFields, validateInvoiceFields } from '@/domain/invoices/invoiceValidation';
import { assertValid } from '@/domain/validation';
import { type IsoDate, MAX_LENGTH } from '@/types/records';
import { addCalendarDays, getEarlierDate } from '@/utils/calendar';
import { truncateText } from '@/utils/text';

/** An invoice as the file describes it. A value that is not stated must not replace a stored one. */
export interface FileInvoice {
	lineNumbers: number[];
	clientName: string;
	email?: string;
	/** `amountMinor` is 0 for a void or settled row without an amount, which cannot be added. */
	fields: InvoiceFields;
	/** False when the file has only a balance, which `fields.amountMinor` then repeats. */
	isAmountStated: boolean;
	/** False when the currency comes from an answer or a default. */
	isCurrencyStated: boolean;
	isIssueDateStated: boolean;
	isDueDateStated: boolean;
	/** False when the file has no column for payments, balances or statuses. */
	isBalanceStated: boolean;
	/** False when `paidMinor` is derived from a balance, a status or a paid date. */
	isPaidAmountStated: boolean;
	/** Money received. `fields.amountMinor` = `paidMinor` + `creditedMinor` + `outstandingMinor`. */
	paidMinor: number;
	/** Credited or written off. */
	creditedMinor: number;
	outstandingMinor: number;
	/** True when the status says paid, but the figures leave `outstandingMinor` above 0. */
	hasPaidStatusConflict: boolean;
	paidDate?: IsoDate;
	promisedDate?: IsoDate;
	isArchived: boolean;
	/** A void invoice closes a stored one, and is never added. */
	isVoid: boolean;
}

function toSingleLine(cell: string): string {
	return cell.replaceAll('\n', ' ');
}

function hasDifferentValues(values: readonly (string | undefined)[]): boolean {
	return new Set(values.filter(Boolean)).size > 1;
}

/** A payment term in the due date column counts from the issue date. */
function readDueDate(values: FieldValues, context: ReadContext): IsoDate | undefined {
	const termDays = parsePaymentTermCell(values.dueDate ?? '');
	if (termDays !== undefined) {
		const issueDate = readDate(values, 'issueDate', context);
		if (issueDate) return addCalendarDays(issueDate, termDays);
	}
	return readDate(values, 'dueDate', context);
}

function assertConsistentRows({ rows }: RowGroup, context: ReadContext): void {
	if (rows.some((row) => row.hasExtraCells)) {
		const message =
			'It has more cells than there are columns. Put quotation marks around a value that contains the separator';
		throw new ValidationError('row', message);
	}
	if (rows.length === 1) return;

	const issueDates = rows.map(({ values }) => readDate(values, 'issueDate', context));
	const dueDates = rows.map(({ values }) => readDueDate(values, context));
	if (hasDifferentValues(issueDates) || hasDifferentValues(dueDates)) {
		throw new ValidationError('dueDate', 'These rows have the same number but different dates');
	}
	if (hasDifferentValues(rows.map(({ values }) => values.currency?.toUpperCase()))) {
		throw new ValidationError(
			'currency',
			'These rows have the same number but different currencies',
		);
	}
	if (hasDifferentValues(rows.map(({ status }) => (status === 'sent' ? 'unpaid' : status)))) {
		throw new ValidationError('status', 'These rows have the same number but different statuses');
	}
}

function readInvoiceDates(
	values: FieldValues,
	context: ReadContext,
): Pick<InvoiceFields, 'issueDate' | 'dueDate'> {
	const issueDate = readDate(values, 'issueDate', context);
	const dueDate = readDueDate(values, context);
	if (dueDate) return { issueDate: issueDate ?? getEarlierDate(dueDate, context.today), dueDate };
	if (!issueDate) throw new ValidationError('dueDate', 'It has no issue date or due date');
	return { issueDate, dueDate: addCalendarDays(issueDate, context.options.paymentTermDays) };
}

/**
 * Returns undefined for a negative total, which makes the rows a credit note.
 * Throws a `ValidationError` for rows that are not a valid invoice.
 */
export function readInvoice(group: RowGroup, context: ReadContext): FileInvoice | undefined {
	assertConsistentRows(group, context);

	const { values } = group;
	const clientName = toSingleLine(values.client ?? rejectMissingCell('client'));
	const clientError = validateClientName(clientName);
	if (clientError) rejectCell('client', clientName, clientError);

	const number = toSingleLine(values.number ?? rejectMissingCell('number'));
	if (/^\d([.,]\d+)?E\+\d+$/i.test(number)) {
		rejectCell('number', number, 'The spreadsheet shortened it, so format that column as text');
	}

	const currency = readCurrency(values, context);
	const amountField = context.options.columns.amount === undefined ? 'lineAmount' : 'amount';
	const amountMinor =
		readAmount(group, amountField, currency, context) ?? rejectMissingCell('amount');
	if (amountMinor < 0) return undefined;

	const { issueDate, dueDate } = readInvoiceDates(values, context);
	const notes = values.notes && truncateText(values.notes, MAX_LENGTH.longNote);
	const fields = { number, issueDate, dueDate, amountMinor, currency, notes };
	const fieldErrors = validateInvoiceFields(fields, context.formatter);
	if (fieldErrors.number) rejectCell('number', number, fieldErrors.number);
	assertValid(fieldErrors);

	const { paidMinor, paidDate } = readPayment(group, fields, context);
	return {
		lineNumbers: group.rows.map((row) => row.lineNumber),
		clientName,
		email: validateEmail(values.email) ? undefined : values.email,
		fields,
		isAmountStated: true,
		isCurrencyStated: values.currency !== undefined,
		isIssueDateStated: values.issueDate !== undefined,
		isDueDateStated: values.dueDate !== undefined,
		isBalanceStated: true,
		isPaidAmountStated: values.paid !== undefined,
		paidMinor,
		creditedMinor: 0,
		outstandingMinor: amountMinor - paidMinor,
		hasPaidStatusConflict: false,
		isVoid: false,
		paidDate,
		promisedDate: readOptionalDate(values, 'promisedDate', context),
		isArchived: group.status === 'archived',
	};
}
