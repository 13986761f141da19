import { IMPORT_FIELDS } from '@/types/records/importAnswers';

export { IMPORT_FIELDS };

export type ImportField = (typeof IMPORT_FIELDS)[number];

/** The column index of each field that the file has. */
export type ColumnMapping = Partial<Record<ImportField, number>>;

/** The non-empty cells of a row, by field. */
export type FieldValues = Partial<Record<ImportField, string>>;

export const MONEY_FIELDS: ImportField[] = ['amount', 'lineAmount', 'paid', 'balance', 'credited'];

export const FIELD_LABELS: Record<ImportField, string> = {
	client: 'Client',
	number: 'Invoice number',
	amount: 'Amount',
	issueDate: 'Issue date',
	dueDate: 'Due date',
	currency: 'Currency',
	paid: 'Paid',
	balance: 'Balance',
	credited: 'Credited',
	paidDate: 'Paid date',
	status: 'Status',
	terms: 'Payment terms',
	reference: 'Reference',
	promisedDate: 'Promised date',
	email: 'Email',
	notes: 'Notes',
	lineAmount: 'Line item amount',
	type: 'Document type',
};

/** Returns the required fields that have no column. Either of the two dates is enough. */
export function findMissingFields(columns: ColumnMapping): ImportField[] {
	const missingFields: ImportField[] = [];
	if (columns.client === undefined) missingFields.push('client');
	if (columns.number === undefined) missingFields.push('number');
	if ((columns.amount ?? columns.lineAmount ?? columns.balance) === undefined)
		missingFields.push('amount');
	if ((columns.issueDate ?? columns.dueDate) === undefined)
		missingFields.push('issueDate', 'dueDate');
	return missingFields;
}

/** Returns the field that gives an invoice's amount. A list of open invoices can have only a balance. */
export function getAmountField(columns: ColumnMapping): 'amount' | 'lineAmount' | 'balance' {
	if (columns.amount !== undefined) return 'amount';
	return columns.lineAmount === undefined ? 'balance' : 'lineAmount';
}

/** Maps `field` to `columnIndex`, and unmaps any other field that has that index. */
export function assignColumn(
	columns: ColumnMapping,
	field: ImportField,
	columnIndex: number | undefined,
): ColumnMapping {
	const otherEntries = Object.entries(columns).filter(([, index]) => index !== columnIndex);
	return { ...Object.fromEntries(otherEntries), [field]: columnIndex };
}
