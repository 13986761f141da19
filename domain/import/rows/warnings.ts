import { findProfile } from '@/domain/import/columns/profiles';
import { isUnreadableAmount } from '@/domain/import/rows/amountReader';
import { readOptionalDate } from '@/domain/import/rows/dateReader';
import { getPaidWordKey } from '@/domain/import/rows/interpretations';
import type { FileInvoice } from '@/domain/import/rows/invoiceReader';
import { quoteCell, type ReadContext } from '@/domain/import/rows/readContext';
import type { RowGroup } from '@/domain/import/rows/rowGroups';
import { FIELD_LABELS, type ImportField } from '@/domain/import/vocabulary/fields';
import { PAID_NOTE } from '@/domain/import/vocabulary/statusWords';
import { countDaysBetween } from '@/utils/calendar';

const SERIAL_NUMBER = /^\d{5}([.,]\d+)?$/;
/** A serial number whose date is further from today than this is more likely an amount. */
const MAX_SERIAL_DISTANCE_DAYS = 730;

function isDistantSerialDate(
	cell: string | undefined,
	{ fields }: FileInvoice,
	{ today }: ReadContext,
): boolean {
	if (!SERIAL_NUMBER.test(cell ?? '')) return false;
	return Math.abs(countDaysBetween(today, fields.dueDate)) > MAX_SERIAL_DISTANCE_DAYS;
}

function isDepositColumn({ table, options }: ReadContext): boolean {
	return (
		findProfile(table.profiles, options.columns.paid)?.header.concepts.includes('deposit') ?? false
	);
}

/** Describes a status or paid date that says something else than the invoice's balance. */
function findStatusWarning(
	{ values, status }: RowGroup,
	invoice: FileInvoice,
	context: ReadContext,
): string | undefined {
	const { fields, outstandingMinor } = invoice;
	const statusCell = values.status ?? '';
	if (invoice.hasPaidStatusConflict) {
		return `It's marked as paid, but its figures leave ${context.formatter.formatMoney(outstandingMinor, fields.currency)} outstanding`;
	}
	if (invoice.isOverpaid) return 'It shows more paid than its amount';
	if (status === 'sent' && outstandingMinor === 0)
		return `Status is ${quoteCell(statusCell)}, but it's paid in full`;
	if (outstandingMinor === 0) return undefined;
	if (invoice.paidDate && isDepositColumn(context))
		return 'It has a paid date, but only its deposit is listed as paid';
	if (outstandingMinor < fields.amountMinor) return undefined;
	if (status === 'partial' && invoice.isAmountStated)
		return "It's marked as partly paid, but not by how much";
	if (status === 'unknown' && !context.options.rejectedKeys.includes(getPaidWordKey(statusCell))) {
		return `Status ${quoteCell(statusCell)} is read as unpaid`;
	}
	return (
		readOptionalDate(values, 'paidDate', context) && 'It has a paid date, but is listed as unpaid'
	);
}

function findUnreadableFields(
	{ values }: RowGroup,
	invoice: FileInvoice,
	context: ReadContext,
): ImportField[] {
	const fields: ImportField[] = [];
	if (isUnreadableAmount(values.paid, context)) fields.push('paid');
	if (isUnreadableAmount(values.balance, context)) fields.push('balance');
	if (isUnreadableAmount(values.credited, context)) fields.push('credited');
	if (values.paidDate && !readOptionalDate(values, 'paidDate', context)) fields.push('paidDate');
	if (values.promisedDate && !invoice.promisedDate) fields.push('promisedDate');
	if (values.terms && !invoice.isDueDateStated) fields.push('terms');
	if (values.email && !invoice.email) fields.push('email');
	return fields;
}

/** Describes each cell of `group` that `invoice` does not reflect as written. */
export function findWarnings(
	group: RowGroup,
	invoice: FileInvoice,
	context: ReadContext,
): string[] {
	const { rows, values } = group;
	const statusWarning = findStatusWarning(group, invoice, context);
	const warnings = statusWarning ? [statusWarning] : [];
	if (group.sectionStatus === 'paid')
		warnings.push("It's under a heading that says paid, so it's listed as paid");
	if (!values.amount && rows.some((row) => !row.values.number)) {
		warnings.push('Its amount includes the rows below it that have no invoice number');
	}
	if (isDistantSerialDate(values.dueDate, invoice, context)) {
		const dueDate = context.formatter.formatMediumDate(invoice.fields.dueDate);
		warnings.push(`Its due date is a number, which is read as ${dueDate}`);
	}
	for (const field of findUnreadableFields(group, invoice, context)) {
		warnings.push(
			`${FIELD_LABELS[field]} ${quoteCell(values[field] ?? '')} can't be read and won't be saved`,
		);
	}
	if (values.notes && !invoice.isBalanceStated && PAID_NOTE.test(values.notes)) {
		warnings.push(`Its notes say ${quoteCell(values.notes)}, but it's listed as unpaid`);
	}
	if (values.notes !== invoice.fields.notes)
		warnings.push('Its notes are too long and will be shortened');
	return warnings;
}
