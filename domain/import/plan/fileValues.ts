import { clamp } from 'es-toolkit/math';

import type { FileInvoice } from '@/domain/import/rows/invoiceReader';
import { fileValuesSchema, type FileValues, type Invoice } from '@/types/records';
import { getCurrencyExponent } from '@/utils/currencies';
import { getMaxAmountMinor } from '@/utils/money';

type Figures = Pick<FileValues, 'amountMinor' | 'paidMinor' | 'creditedMinor'>;

const VALUE_NAMES = fileValuesSchema.keyof().options;

export function getFileOutstandingMinor(figures: Figures): number {
	return Math.max(0, figures.amountMinor - figures.paidMinor - figures.creditedMinor);
}

export function hasSameFigures(first: Figures, second: Figures | undefined): boolean {
	return (
		first.amountMinor === second?.amountMinor &&
		first.paidMinor === second.paidMinor &&
		first.creditedMinor === second.creditedMinor
	);
}

export function hasSameValues(first: FileValues, second: FileValues | undefined): boolean {
	return second !== undefined && VALUE_NAMES.every((name) => first[name] === second[name]);
}

/** Returns the row's figures as amounts of `currency`. A paid status outranks the paid figure. */
function getRowFigures(fileInvoice: FileInvoice, currency: string): Figures {
	const { fields, hasPaidStatusConflict } = fileInvoice;
	const scale = 10 ** (getCurrencyExponent(currency) - getCurrencyExponent(fields.currency));
	const amountMinor = Math.round(fields.amountMinor * scale);
	const creditedMinor = Math.round(fileInvoice.creditedMinor * scale);
	const paidMinor = hasPaidStatusConflict
		? amountMinor - creditedMinor
		: Math.round(fileInvoice.paidMinor * scale);
	return { amountMinor, paidMinor, creditedMinor };
}

/** Returns the figures of `invoice` that leave `outstandingMinor`. */
export function deriveFigures(invoice: Invoice, outstandingMinor: number): Figures {
	const previousValues = invoice.importedValues;
	if (previousValues && getFileOutstandingMinor(previousValues) === outstandingMinor) {
		return previousValues;
	}

	const { paidMinor = 0, creditedMinor = 0 } = previousValues ?? {};
	const settledMinor = invoice.amountMinor - outstandingMinor;
	if (settledMinor < 0) {
		return { amountMinor: outstandingMinor + paidMinor + creditedMinor, paidMinor, creditedMinor };
	}
	return {
		amountMinor: invoice.amountMinor,
		paidMinor: Math.max(0, settledMinor - creditedMinor),
		creditedMinor: Math.min(creditedMinor, settledMinor),
	};
}

function getFigures(fileInvoice: FileInvoice, invoice: Invoice | undefined): Figures {
	const rowFigures = getRowFigures(fileInvoice, (invoice ?? fileInvoice.fields).currency);
	if (!invoice) return rowFigures;

	const {
		amountMinor = invoice.amountMinor,
		paidMinor = 0,
		creditedMinor = 0,
	} = invoice.importedValues ?? {};
	// Invoicing tools set the figures of a void invoice to zero.
	if (fileInvoice.isVoid) return { amountMinor, paidMinor, creditedMinor };
	if (!fileInvoice.isAmountStated)
		return deriveFigures(invoice, getFileOutstandingMinor(rowFigures));
	if (fileInvoice.isBalanceStated) return rowFigures;

	// A file without a column for payments can still have one for credits.
	return { ...rowFigures, paidMinor, creditedMinor: rowFigures.creditedMinor || creditedMinor };
}

/** Returns what the row states. A value that it does not state stays as the last file had it. */
export function getFileValues(
	fileInvoice: FileInvoice,
	storedInvoice: Invoice | undefined,
	sourceId: number,
): FileValues {
	const { fields } = fileInvoice;
	const previousValues = storedInvoice?.importedValues;
	const { amountMinor, paidMinor, creditedMinor } = getFigures(fileInvoice, storedInvoice);
	return {
		sourceId: previousValues?.sourceId ?? sourceId,
		clientName: fileInvoice.clientName,
		email: fileInvoice.email ?? previousValues?.email,
		number: fields.number,
		reference: fields.reference ?? previousValues?.reference,
		issueDate: fileInvoice.isIssueDateStated ? fields.issueDate : previousValues?.issueDate,
		dueDate: fileInvoice.isDueDateStated ? fields.dueDate : previousValues?.dueDate,
		currency: fileInvoice.isCurrencyStated ? fields.currency : (previousValues ?? fields).currency,
		// Deriving an amount, or reading it in another currency, can take it out of range.
		amountMinor: clamp(amountMinor, 1, getMaxAmountMinor((storedInvoice ?? fields).currency)),
		paidMinor,
		creditedMinor,
		isVoid: fileInvoice.isVoid ? true : undefined,
	};
}
