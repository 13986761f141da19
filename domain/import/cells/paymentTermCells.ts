const NET_TERM = /^net(?:to)? ?(\d{1,3})$/i;
const DAYS_TERM = /^(?:net(?:to)? )?(\d{1,3}) ?(?:days?|tage?|jours?|d[ií]as?)(?: net(?:to|s)?)?$/i;
const IMMEDIATE_TERM =
	/^(?:(?:due )?(?:up)?on receipt|immediate(?:ly)?|sofort|[aà] réception|al contado)$/i;

/** Returns the day count of a cell such as `Net 30`, `14 Tage` or `Due on receipt`. */
export function parsePaymentTermCell(cell: string): number | undefined {
	if (IMMEDIATE_TERM.test(cell)) return 0;

	const match = NET_TERM.exec(cell) ?? DAYS_TERM.exec(cell);
	return match ? Number(match[1]) : undefined;
}
