import { hasConcept } from '@/domain/import/columns/headers';
import { isIgnoredFigure } from '@/domain/import/rows/amountReader';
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

/** Describes a status or paid date that says something else than the invoice's balance. */
function findStatusWarning(
	{ values, status }: RowGroup,
	invoice: FileInvoice,
	context: ReadContext,
): string | undefined {
	const { formatter, layout, options } = context;
	const { fields, outstandingMinor } = invoice;
	const statusCell = values.status ?? '';
	if (invoice.hasPaidStatusConflict) {
		return `It's marked as paid, but its figures leave ${formatter.formatMoney(outstandingMinor, fields.currency)} outstanding`;
	}
	if (invoice.isOverpaid) return 'It shows more paid than its amount';
	if (outstandingMinor === 0) {
		return status === 'sent'
			? `Status is ${quoteCell(statusCell)}, but it's paid in full`
			: undefined;
	}
	if (invoice.paidDate && layout.paid && hasConcept(layout.paid, 'deposit'))
		return 'It has a paid date, but only its deposit is listed as paid';
	if (outstandingMinor < fields.amountMinor) return undefined;
	if (status === 'partial' && invoice.isAmountStated)
		return "It's marked as partly paid, but not by how much";
	if (status === 'unknown' && !options.rejectedKeys.includes(getPaidWordKey(statusCell)))
		return `Status ${quoteCell(statusCell)} is read as unpaid`;
	if (values.notes && !invoice.isBalanceStated && PAID_NOTE.test(values.notes))
		return `Its notes say ${quoteCell(values.notes)}, but it's listed as unpaid`;
	return (
		readOptionalDate(values, 'paidDate', context) && 'It has a paid date, but is listed as unpaid'
	);
}

function describeUnreadableCell(field: ImportField, cell: string): string {
	return `${FIELD_LABELS[field]} ${quoteCell(cell)} can't be read and won't be saved`;
}

/** Describes each cell of `group` that `invoice` does not reflect as written. */
export function findWarnings(
	group: RowGroup,
	invoice: FileInvoice,
	context: ReadContext,
): string[] {
	const { rows, values } = group;
	const { dueDate, notes } = invoice.fields;
	const statusWarning = findStatusWarning(group, invoice, context);
	const warnings = statusWarning ? [statusWarning] : [];
	if (group.sectionStatus === 'paid')
		warnings.push("It's under a heading that says paid, so it's listed as paid");
	if (!values.amount && rows.some((row) => !row.values.number))
		warnings.push('Its amount includes the rows below it that have no invoice number');
	if (values.amount?.includes('E+'))
		warnings.push(`Amount is ${quoteCell(values.amount)}, which the spreadsheet may have rounded`);
	if (
		SERIAL_NUMBER.test(values.dueDate ?? '') &&
		Math.abs(countDaysBetween(context.today, dueDate)) > MAX_SERIAL_DISTANCE_DAYS
	) {
		const dateText = context.formatter.formatMediumDate(dueDate);
		warnings.push(`Its due date is a number, which is read as ${dateText}`);
	}
	for (const { figures } of rows) {
		const figure = figures.find((candidate) => isIgnoredFigure(candidate, context));
		const warning = figure && describeUnreadableCell(figure.field, figure.cell);
		if (warning && !warnings.includes(warning)) warnings.push(warning);
	}
	if (values.paidDate && !readOptionalDate(values, 'paidDate', context))
		warnings.push(describeUnreadableCell('paidDate', values.paidDate));
	if (values.promisedDate && !invoice.promisedDate)
		warnings.push(describeUnreadableCell('promisedDate', values.promisedDate));
	if (values.terms && !invoice.isDueDateStated)
		warnings.push(describeUnreadableCell('terms', values.terms));
	if (values.email && !invoice.email) warnings.push(describeUnreadableCell('email', values.email));
	if (values.notes !== notes) warnings.push('Its notes are too long and will be shortened');
	return warnings;
}
