import type { InvoiceChanges } from '@/domain/import/plan/invoiceMerge';
import type { FileInvoice } from '@/domain/import/rows/invoiceReader';
import type { InvoiceRecords } from '@/domain/records/recordIndex';
import type { Client, FileValues, Invoice, IsoDate } from '@/types/records';

interface BaseItem {
	/** Stays the same when the file is planned again. */
	key: string;
	/** Why the item needs a look, in the user's words. */
	warnings: readonly string[];
	/** How an earlier choice of the user makes Dueward differ from the file, in the user's words. */
	knownDifference?: string;
}

interface SelectableItem extends BaseItem {
	isSuggested: boolean;
}

/** What the invoice adds to the Queue's total before and after the change; 0 unless it is active. */
export interface QueueEffect {
	currency: string;
	previousOutstandingMinor: number;
	outstandingMinor: number;
	dueDate: IsoDate;
}

export interface NewItem extends SelectableItem, QueueEffect {
	kind: 'new';
	fileInvoice: FileInvoice;
	values: FileValues;
	/** Absent for a new client. */
	clientId?: string;
}

export interface UpdateItem extends SelectableItem, QueueEffect {
	/** A `missing` invoice has left the file, and its change pays it in full. */
	kind: 'changed' | 'missing';
	stored: InvoiceRecords;
	/** Absent for a `missing` invoice that no file has matched. */
	values?: FileValues;
	changes: InvoiceChanges;
	paidDate?: IsoDate;
}

export interface ClientItem extends SelectableItem {
	kind: 'client';
	client: Client;
	/** An `alias` is the file's name for a client that keeps its own. */
	field: 'name' | 'alias' | 'email';
	value: string;
	/** True when deselecting the item means that `value` names another client. */
	isIdentityAssumed?: boolean;
}

export interface UnchangedItem extends BaseItem {
	kind: 'unchanged';
	invoice: Invoice;
	/** Set when the file has changed in a way that the stored records already reflect. */
	values?: FileValues;
}

/** An item that the user can select. */
export type ChangeItem = NewItem | UpdateItem | ClientItem;
export type PlanItem = ChangeItem | UnchangedItem;
