// Every pattern applies to the result of `toKeyword`, which has no spaces or punctuation.

const TAX = '(sales)?(vat|gst|hst|tax(es)?|mwst|ust|(mehrwert|umsatz)?steuer|tva|iva|impuestos?)';
const INCLUDED = '(including|included|inclusive(of)?|incluido|incluse|comprise|inklusive|in[ck]l?)';
const EXCLUDED = '(excluding|excluded|exclusive(of)?|exklusive|ex[ck]l?|ex)';
const RATE = '[\\d%@]*';

const GROSS_QUALIFIER = new RegExp(
	`(${INCLUDED}|with|after|mit|avec|con)${RATE}${TAX}${RATE}|${TAX}${INCLUDED}|gross|brutto|ttc`,
);
const NET_QUALIFIER = new RegExp(
	`(${EXCLUDED}|netof|without|before|pre|plus|\\+|zzgl|ohne|hors|sin)${RATE}${TAX}|${TAX}${EXCLUDED}|^net|(net|netto|neto|ht)$`,
);
const TAX_COLUMN = new RegExp(`^${RATE}${TAX}(amount|total|rate|betrag|satz)?${RATE}$`);
const TOTAL_WORD = /total|gesamt|endbetrag/;

export function isGrossColumn(keyword: string): boolean {
	return GROSS_QUALIFIER.test(keyword);
}

/** A qualifier on its own, such as `Gross` or `Inc VAT`, names the total. */
export function removeGrossQualifier(keyword: string): string {
	return isGrossColumn(keyword) ? keyword.replace(GROSS_QUALIFIER, '') || 'total' : keyword;
}

/** Returns true for `Total (ex GST)`, and for a plain `Amount` that a tax column follows. */
export function isNetColumn(keyword: string, nextKeyword = ''): boolean {
	if (isGrossColumn(keyword)) return false;
	return NET_QUALIFIER.test(keyword) || (TAX_COLUMN.test(nextKeyword) && !TOTAL_WORD.test(keyword));
}
