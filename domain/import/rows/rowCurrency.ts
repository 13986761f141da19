import { canDenoteCurrency, type CurrencyToken } from '@/domain/import/cells/currencyTokens';

/** The currency of each ambiguous symbol, such as `$`. `NO_SYMBOL` is for amounts without a token. */
export type CurrenciesBySymbol = Record<string, string>;

export const NO_SYMBOL = '';

/** Prefers a token of exactly one currency, then a symbol that needs no confirmation, such as `£`. */
export function findPrimaryToken(tokens: readonly CurrencyToken[]): CurrencyToken | undefined {
	return (
		tokens.find((token) => token.sharedBy === undefined) ??
		tokens.find((token) => token.ambiguousSymbol === undefined) ??
		tokens[0]
	);
}

function suggestCurrency(token: CurrencyToken | undefined, lastCurrency: string): string {
	if (!token) return lastCurrency;
	return token.ambiguousSymbol && canDenoteCurrency(token, lastCurrency)
		? lastCurrency
		: token.currency;
}

/** Returns a default for each ambiguous symbol, and for `NO_SYMBOL` if a token is undefined. */
export function suggestCurrencies(
	distinctTokens: readonly (CurrencyToken | undefined)[],
	lastCurrency: string,
): CurrenciesBySymbol {
	const suggestions: CurrenciesBySymbol = {};
	for (const token of distinctTokens) {
		const symbol = token ? token.ambiguousSymbol : NO_SYMBOL;
		if (symbol === undefined) continue;

		suggestions[symbol] = suggestCurrency(token ?? distinctTokens.find(Boolean), lastCurrency);
	}
	return suggestions;
}
