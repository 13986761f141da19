import { partition } from 'es-toolkit/array';

import { getActiveBalances } from '@/domain/clients/clientSummaries';
import type { CommandContext } from '@/domain/context';
import { ConflictError } from '@/domain/errors';
import { findActiveDispute } from '@/domain/followUp/pauseState';
import { getCurrencyTotals, type InvoiceBalance } from '@/domain/invoices/balance';
import { appendPayment, validatePayment } from '@/domain/payments/payments';
import { type InvoiceRecords, getActiveInvoiceRecords } from '@/domain/records/recordIndex';
import { applyInvoiceUpdates } from '@/domain/records/recordUpdates';
import { assertValid } from '@/domain/validation';
import type { IsoDate, Payment, RecordCollections } from '@/types/records';

type PaymentAllocation = Pick<Payment, 'invoiceId' | 'amountMinor'>;

export interface SplitPaymentInput extends Pick<Payment, 'date' | 'note'> {
	/** One per invoice, all for one client and in one currency. */
	allocations: PaymentAllocation[];
}

/** The open invoices of one client in one currency, oldest due date first and disputed ones last. */
export interface PayableInvoices {
	currency: string;
	balances: readonly InvoiceBalance[];
}

/** Returns one entry per currency, in the order of the client's totals. */
export function getPayableInvoices(
	records: RecordCollections,
	clientId: string,
	today: IsoDate,
): PayableInvoices[] {
	const activeBalances = partition(
		getActiveBalances(records, clientId, today),
		({ invoice }) => !findActiveDispute(invoice, today),
	).flat();
	return getCurrencyTotals(activeBalances).map(({ currency }) => ({
		currency,
		balances: activeBalances.filter(({ invoice }) => invoice.currency === currency),
	}));
}

function assertSingleAccount(updatedInvoices: InvoiceRecords[]): void {
	const invoiceIds = new Set(updatedInvoices.map(({ invoice }) => invoice.id));
	const accounts = new Set(
		updatedInvoices.map(({ invoice }) => `${invoice.clientId} ${invoice.currency}`),
	);
	if (invoiceIds.size !== updatedInvoices.length || accounts.size !== 1) {
		throw new ConflictError(
			`allocations must name distinct invoices of one client and currency, got ${[...invoiceIds].join(', ')}`,
		);
	}
}

/** Logs one payment per allocation, all or none. */
export function logSplitPayment(
	records: RecordCollections,
	{ allocations, date, note }: SplitPaymentInput,
	context: CommandContext,
): RecordCollections {
	const updatedInvoices = allocations.map(({ invoiceId, amountMinor }) => {
		const invoiceRecords = getActiveInvoiceRecords(records, invoiceId);
		const fields = { amountMinor, date, note };
		assertValid(validatePayment(invoiceRecords, fields, context));
		return appendPayment(invoiceRecords, fields, context);
	});
	assertSingleAccount(updatedInvoices);
	return applyInvoiceUpdates(records, updatedInvoices, context);
}
