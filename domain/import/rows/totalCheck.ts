/** The file's own total, compared with the rows that were read. */
export interface TotalCheck {
	field: 'balance' | 'amount';
	currency: string;
	fileTotalMinor: number;
	/** The part of the total that is in void, draft, credit note and payment rows. */
	excludedMinor: number;
	/** `fileTotalMinor` less the invoices and `excludedMinor`. It is 0 when the total matches. */
	differenceMinor: number;
}
