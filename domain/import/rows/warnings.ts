import { parseStatusCell } from '@/domain/import/cells/statusCells';
import {
	isUnreadableCell,
	quoteCell,
	type ReadContext,
	IGNORABLE_FIELDS,
} from '@/domain/import/rows/cellReaders';
import type { FileInvoice } from '@/domain/import/rows/invoiceReader';
import type { RowGroup } from '@/domain/import/rows/rowGroups';
import { FIELD_LABELS } from '@/domain/import/vocabulary/fields';
import { countDaysBetween } from '@/utils/calendar';

const SERIAL_NUMBER = /^\d{5}([.,]\d+)?$/;
/** A serial number whose date is further from today than this is more likely an amount. */
const MAX_SERIAL_DISTANCE_DAYS = 730;

function isDistantSerialDate(
	{ values }: RowGroup,
	{ fields }: FileInvoice,
	{ today }: ReadContext,
): boolean {
	if (!SERIAL_NUMBER.test(values.dueDate ?? '')) return false;
	return Math.abs(countDaysBetween(today, fields.dueDate)) > MAX_SERIAL_DISTANCE_DAYS;
}

function findPaymentWarning(
	{ values }: RowGroup,
	{ fields, paidMinor }: FileInvoice,
	context: ReadContext,
): string | undefined {
	const { status, paidDate } = values;
	if (status && paidMinor === fields.amountMinor && parseStatusCell(status) === 'sent') {
		return `Status is ${quoteCell(status)}, but it's paid in full`;
	}
	if (paidMinor > 0) return undefined;
	if (status && !parseStatusCell(status)) return `Status ${quoteCell(status)} is read as unpaid`;

	const hasPaidDate = paidDate !== undefined && !isUnreadableCell(values, 'paidDate', context);
	return hasPaidDate ? 'It has a paid date, but is listed as unpaid' : undefined;
}

/** Describes each cell of `group` that `invoice` does not reflect as written. */
export function findWarnings(
	group: RowGroup,
	invoice: FileInvoice,
	context: ReadContext,
): string[] {
	const { rows, values } = group;
	const paymentWarning = findPaymentWarning(group, invoice, context);
	const warnings = paymentWarning ? [paymentWarning] : [];
	if (!values.amount && rows.some((row) => !row.values.number)) {
		warnings.push('Its amount includes the rows below it that have no invoice number');
	}
	if (isDistantSerialDate(group, invoice, context)) {
		const dueDate = context.formatter.formatMediumDate(invoice.fields.dueDate);
		warnings.push(`Its due date is a number, which is read as ${dueDate}`);
	}
	for (const field of IGNORABLE_FIELDS) {
		const cell = values[field];
		if (cell && isUnreadableCell(values, field, context)) {
			warnings.push(`${FIELD_LABELS[field]} ${quoteCell(cell)} can't be read and won't be saved`);
		}
	}
	if (values.email && !invoice.email) {
		warnings.push(`Email ${quoteCell(values.email)} isn't one address and won't be saved`);
	}
	if (values.notes !== invoice.fields.notes) {
		warnings.push('Its notes are too long and will be shortened');
	}
	return warnings;
}
