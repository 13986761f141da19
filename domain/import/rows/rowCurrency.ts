import type { AmountCell } from '@/domain/import/cells/amountCells';
import {
	canDenoteCurrency,
	type CurrencyMark,
	parseCurrencyMark,
} from '@/domain/import/cells/currencyTokens';
import type { FieldValues } from '@/domain/import/vocabulary/fields';

/** The currency of amounts with a shared symbol such as `$`, and under `NO_SYMBOL` of bare ones. */
export type CurrenciesBySymbol = Record<string, string>;

export const NO_SYMBOL = '';

/** Returns the marks in a row's currency and amount cells. `headerMark` applies to a bare amount. */
export function findCurrencyMarks(
	{ currency = '', amount, lineAmount = '', paid = '', balance = '' }: FieldValues,
	amountsByCell: ReadonlyMap<string, AmountCell | undefined>,
	headerMark: CurrencyMark | undefined,
): CurrencyMark[] {
	return [
		parseCurrencyMark(currency),
		amountsByCell.get(amount ?? lineAmount)?.mark ?? headerMark,
		amountsByCell.get(paid)?.mark,
		amountsByCell.get(balance)?.mark,
	].filter((mark) => mark !== undefined);
}

/** Returns the first mark that names one currency, or else the first shared symbol. */
export function findPrimaryMark(marks: readonly CurrencyMark[]): CurrencyMark | undefined {
	return marks.find((mark) => mark.sharedSymbol === undefined) ?? marks[0];
}

/** Returns a default for each symbol that leaves the currency open. A bare amount has no mark. */
export function suggestCurrencies(
	primaryMarks: readonly (CurrencyMark | undefined)[],
	lastCurrency: string,
): CurrenciesBySymbol {
	const distinctMarks = [...new Set(primaryMarks)];
	const suggestions: CurrenciesBySymbol = {};
	for (const mark of distinctMarks) {
		const symbol = mark ? mark.sharedSymbol : NO_SYMBOL;
		if (symbol === undefined) continue;

		const nearestMark = mark ?? distinctMarks.find(Boolean);
		const canUseLastCurrency = !nearestMark || canDenoteCurrency(nearestMark, lastCurrency);
		suggestions[symbol] = canUseLastCurrency ? lastCurrency : nearestMark.currency;
	}
	return suggestions;
}
