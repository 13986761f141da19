import type { ImportField } from '@/domain/import/vocabulary/fields';
import type { Concept } from '@/domain/import/vocabulary/headerWords';

/** A column name matches a pattern when it has all of its concepts, in any order. */
export type Pattern = Concept | `${Concept} ${Concept}` | 'paid to date';

interface FieldPatterns {
	/** Patterns that name the field whatever the column holds, best first. */
	names: Pattern[];
	/** Patterns that count only when the column's values suit the field, best first. */
	hints: Pattern[];
	/** Concepts that a name may have besides those of its pattern. */
	optional: Concept[];
}

const MONEY: Concept[] = ['invoice', 'amount', 'total', 'gross'];

export const HEADER_PATTERNS: Record<ImportField, FieldPatterns> = {
	client: {
		names: ['client name', 'client', 'billed to', 'invoice to', 'company', 'contact company'],
		hints: [
			'contact name',
			'account name',
			'name',
			'contact',
			'to',
			'account',
			'client id',
			'client unknown',
			'company unknown',
		],
		optional: ['name', 'company', 'billed', 'invoice', 'last'],
	},
	number: {
		names: ['invoice number', 'invoice reference', 'billed number'],
		hints: ['invoice', 'number', 'invoice id', 'reference', 'id number', 'id'],
		optional: ['number'],
	},
	amount: {
		names: [
			'gross',
			'grand total',
			'grand amount',
			'invoice total',
			'total',
			'invoice amount',
			'amount',
		],
		hints: ['billed', 'price', 'invoice'],
		optional: [...MONEY, 'billed', 'price'],
	},
	issueDate: {
		names: ['issue date', 'invoice date', 'billed date', 'date'],
		hints: ['issue', 'billed', 'sent', 'created', 'issue unknown'],
		optional: ['invoice', 'date'],
	},
	dueDate: {
		names: ['due date', 'due by', 'payable by'],
		hints: ['due', 'terms', 'due unknown'],
		optional: ['invoice', 'payment', 'paid', 'date', 'net'],
	},
	currency: { names: ['currency'], hints: [], optional: ['invoice', 'id'] },
	paid: {
		names: ['paid amount', 'paid total', 'paid to date', 'payment amount', 'paid'],
		hints: ['payment', 'deposit'],
		optional: [...MONEY, 'payment', 'paid'],
	},
	balance: {
		names: ['balance', 'current balance'],
		hints: ['due', 'payable', 'net payable', 'payment due'],
		optional: [...MONEY, 'due', 'payable', 'to'],
	},
	credited: { names: [], hints: ['credit'], optional: [...MONEY, 'notes'] },
	paidDate: {
		names: ['paid date', 'payment date'],
		hints: ['paid', 'payment'],
		optional: ['invoice', 'payment', 'last'],
	},
	status: {
		names: ['payment status', 'paid status', 'invoice status', 'status'],
		hints: ['payment state', 'state', 'paid', 'payment'],
		optional: ['invoice'],
	},
	terms: {
		names: [],
		hints: ['terms', 'payment', 'due'],
		optional: ['payment', 'paid', 'credit', 'unknown'],
	},
	reference: {
		names: ['order', 'client reference', 'reference'],
		hints: [],
		optional: ['number', 'reference', 'client'],
	},
	promisedDate: { names: ['promise'], hints: [], optional: ['date', 'payment', 'paid', 'by'] },
	email: {
		names: ['client email', 'email'],
		hints: [],
		optional: ['address', 'contact', 'billed', 'id'],
	},
	notes: {
		names: ['private notes', 'notes'],
		hints: ['notes unknown'],
		optional: ['invoice', 'description'],
	},
	lineAmount: { names: ['line total', 'line amount'], hints: [], optional: MONEY },
	type: {
		names: ['invoice type', 'type'],
		hints: ['status', 'void'],
		optional: ['invoice', 'date'],
	},
};
