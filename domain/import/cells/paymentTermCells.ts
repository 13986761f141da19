const NET_TERM = /^(?:net(?:to)?|n) ?(\d{1,3})$/i;
const DAYS_TERM =
	/^(?:(?:net(?:to)?|(?:due )?(?:with)?in|binnen|[aà]) )?(\d{1,3}) ?(?:d|days?|tagen?|tag|jours?|d[ií]as?|giorni|gg|dagen)(?: net(?:to|s)?)?$/i;
const IMMEDIATE_TERM =
	/^(?:(?:due )?(?:up)?on receipt|immediate(?:ly)?|sofort|[aà] réception|comptant|(?:al )?contado|i[mn]?mediato|[aà] vista|direct|pronto pagamento)$/i;

/** Returns the day count of a cell such as `Net 30`, `14 Tage` or `Due on receipt`. */
export function parsePaymentTermCell(cell: string): number | undefined {
	if (IMMEDIATE_TERM.test(cell)) return 0;

	const match = NET_TERM.exec(cell) ?? DAYS_TERM.exec(cell);
	return match ? Number(match[1]) : undefined;
}

/** In a column of payment terms, a bare number is a day count too. */
export function parseTermsColumnCell(cell: string): number | undefined {
	return /^\d{1,3}$/.test(cell) ? Number(cell) : parsePaymentTermCell(cell);
}
