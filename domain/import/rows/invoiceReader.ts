import { validateClientName } from '@/domain/clients/clients';
import { ValidationError } from '@/domain/errors';
import { hasPaymentColumn } from '@/domain/import/columns/layout';
import { type FileBalance, readBalance, readFigures } from '@/domain/import/rows/balanceReader';
import {
	readDate,
	readDueDate,
	readInvoiceDates,
	readOptionalDate,
} from '@/domain/import/rows/dateReader';
import {
	attemptRead,
	type ReadContext,
	rejectCell,
	rejectMissingCell,
} from '@/domain/import/rows/readContext';
import { readCurrency } from '@/domain/import/rows/rowCurrency';
import { getLineNumbers, type RowGroup } from '@/domain/import/rows/rowGroups';
import { type FieldValues, getAmountField } from '@/domain/import/vocabulary/fields';
import { type InvoiceFields, validateInvoiceFields } from '@/domain/invoices/invoiceValidation';
import { assertValid } from '@/domain/validation';
import { type IsoDate, MAX_LENGTH } from '@/types/records';
import { truncateText } from '@/utils/text';

/** An invoice as the file describes it. A value that is not stated must not replace a stored one. */
export interface FileInvoice extends FileBalance {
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
	/** True when the status says paid, but the figures leave `outstandingMinor` above 0. */
	hasPaidStatusConflict: boolean;
	promisedDate?: IsoDate;
	isArchived: boolean;
	/** A void invoice closes a stored one, and is never added. */
	isVoid: boolean;
}

/** An invoice with the rows that it was read from. */
export interface InvoiceEntry {
	invoice: FileInvoice;
	group: RowGroup;
}

/** `101.0`, as a program writes a number that it holds in floating point. */
const DECIMAL_INTEGER = /^\d+\.0$/;
const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?E\+\d+$/i;

function toSingleLine(cell: string): string {
	return cell.replaceAll('\n', ' ');
}

function assertEqualValues(values: readonly (string | undefined)[], pluralName: string): void {
	if (new Set(values.filter(Boolean)).size <= 1) return;
	throw new ValidationError('row', `These rows have the same number but different ${pluralName}`);
}

function assertConsistentRows({ rows }: RowGroup, context: ReadContext): void {
	if (rows.some(({ source }) => source.cells.length > context.table.columnNames.length)) {
		const message =
			'It has more cells than there are columns. Put quotation marks around a value that contains the separator';
		throw new ValidationError('row', message);
	}
	if (rows.length === 1) return;

	const issueDates = rows.map(({ values }) => readDate(values, 'issueDate', context));
	const dueDates = rows.map(({ values }, index) => readDueDate(values, issueDates[index], context));
	const currencies = rows.map(({ values }) => values.currency?.toUpperCase());
	const statuses = rows.map(({ status }) => (status === 'sent' ? 'unpaid' : status));
	assertEqualValues(issueDates, 'dates');
	assertEqualValues(dueDates, 'dates');
	assertEqualValues(currencies, 'currencies');
	assertEqualValues(statuses, 'statuses');
}

function readClientName({ client }: FieldValues): string {
	const clientName = toSingleLine(client ?? rejectMissingCell('client'));
	const message = validateClientName(clientName);
	return message ? rejectCell('client', clientName, message) : clientName;
}

function readNumber(values: FieldValues): string {
	const number = toSingleLine(values.number ?? rejectMissingCell('number'));
	if (DECIMAL_INTEGER.test(number)) return number.slice(0, -2);
	if (!SCIENTIFIC_NOTATION.test(number)) return number;

	const message = 'The spreadsheet shortened it, so format that column as text';
	return rejectCell('number', number, message);
}

function assertValidFields(
	fields: InvoiceFields,
	canBeZero: boolean,
	{ formatter }: ReadContext,
): void {
	const fieldErrors = validateInvoiceFields(fields, formatter);
	if (fieldErrors.number) rejectCell('number', fields.number, fieldErrors.number);
	assertValid(
		canBeZero && fields.amountMinor === 0 ? { ...fieldErrors, amount: undefined } : fieldErrors,
	);
}

/**
 * Returns undefined for a negative total, which makes the rows a credit note.
 * Throws a `ValidationError` for rows that are not a valid invoice.
 */
export function readInvoice(group: RowGroup, context: ReadContext): FileInvoice | undefined {
	assertConsistentRows(group, context);

	const { values, status } = group;
	const { columns } = context.options;
	const clientName = readClientName(values);
	const number = readNumber(values);
	const { currency, isCurrencyStated } = readCurrency(group, context);
	const isVoid = status === 'void';
	const figures =
		readFigures(group, currency, context) ??
		(isVoid ? { currency, amountMinor: 0 } : rejectMissingCell('amount'));
	const { amountMinor } = figures;
	if (amountMinor < 0) return undefined;

	const dates = readInvoiceDates(values, context);
	const { issueDate, dueDate } = dates;
	const reference =
		values.reference && truncateText(toSingleLine(values.reference), MAX_LENGTH.reference);
	const notes = values.notes && truncateText(values.notes, MAX_LENGTH.longNote);
	const fields = { number, reference, issueDate, dueDate, amountMinor, currency, notes };
	const isBalanceOnly = getAmountField(columns) === 'balance' && figures.paidMinor === undefined;
	assertValidFields(fields, isVoid || isBalanceOnly, context);

	const balance = readBalance(group, figures, context);
	return {
		lineNumbers: getLineNumbers(group),
		clientName,
		email: values.email && context.format.parseEmail(values.email),
		fields,
		paidMinor: balance.paidMinor,
		creditedMinor: balance.creditedMinor,
		outstandingMinor: balance.outstandingMinor,
		paidDate: balance.paidDate,
		isOverpaid: balance.isOverpaid,
		promisedDate: readOptionalDate(values, 'promisedDate', context),
		isAmountStated: !isBalanceOnly && amountMinor > 0,
		isCurrencyStated,
		isIssueDateStated: dates.isIssueDateStated,
		isDueDateStated: dates.isDueDateStated,
		isBalanceStated: hasPaymentColumn(context.layout) || status === 'paid',
		isPaidAmountStated: figures.paidMinor !== undefined,
		hasPaidStatusConflict: status === 'paid' && balance.outstandingMinor > 0,
		isArchived: status === 'archived',
		isVoid,
	};
}

export function readValidInvoice(group: RowGroup, context: ReadContext): FileInvoice | undefined {
	const invoice = attemptRead(() => readInvoice(group, context));
	return invoice instanceof ValidationError ? undefined : invoice;
}
