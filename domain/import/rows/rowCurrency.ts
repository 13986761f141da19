import { compact, minBy } from 'es-toolkit/array';

import { ValidationError } from '@/domain/errors';
import {
	canDenoteCurrency,
	type CurrencyToken,
	parseCurrencyCell,
} from '@/domain/import/cells/currencyTokens';
import {
	type ReadContext,
	rejectCell,
	rejectMissingCell,
	type TableContext,
} from '@/domain/import/rows/readContext';
import type { RowGroup } from '@/domain/import/rows/rowGroups';

/** In `currenciesBySymbol`, the key for amounts without a token. */
export const NO_SYMBOL = '';

/** A token of exactly one currency is best, then a symbol that needs no confirmation, such as `£`. */
function getTokenRank({ sharedBy, ambiguousSymbol }: CurrencyToken): number {
	return compact([sharedBy, ambiguousSymbol]).length;
}

export function findPrimaryToken(tokens: CurrencyToken[]): CurrencyToken | undefined {
	return tokens.length > 1 ? minBy(tokens, getTokenRank) : tokens[0];
}

/** Returns the answer or default for each ambiguous symbol, and for `NO_SYMBOL` if a token is undefined. */
export function getCurrenciesBySymbol(
	distinctTokens: readonly (CurrencyToken | undefined)[],
	{ options: { currenciesBySymbol: answers, lastCurrency } }: TableContext,
): Record<string, string> {
	const currenciesBySymbol: Record<string, string> = {};
	for (const token of distinctTokens) {
		const symbol = token ? token.ambiguousSymbol : NO_SYMBOL;
		if (symbol === undefined) continue;

		const fileToken = token ?? distinctTokens.find(Boolean);
		const canBeLastCurrency =
			!fileToken || (fileToken.ambiguousSymbol && canDenoteCurrency(fileToken, lastCurrency));
		currenciesBySymbol[symbol] =
			answers[symbol] ?? (canBeLastCurrency ? lastCurrency : fileToken.currency);
	}
	return currenciesBySymbol;
}

export function readCurrency(
	{ values: { currency: cell }, currencyTokens: tokens }: RowGroup,
	{ format }: ReadContext,
): { currency: string; isCurrencyStated: boolean } {
	const token = findPrimaryToken(tokens) ?? format.totalToken;
	if (cell && cell !== token?.currency && !parseCurrencyCell(cell)) {
		rejectCell('currency', cell, 'Use a three-letter code, like USD');
	}

	const otherToken = token && tokens.find((other) => !canDenoteCurrency(other, token.currency));
	if (otherToken) {
		const names = [token, otherToken].map(
			({ ambiguousSymbol, currency }) => ambiguousSymbol ?? currency,
		);
		throw new ValidationError('currency', `It has two currencies, ${names.join(' and ')}`);
	}
	if (token && !token.ambiguousSymbol) return { currency: token.currency, isCurrencyStated: true };

	const currency = format.currenciesBySymbol[token?.ambiguousSymbol ?? NO_SYMBOL];
	return { currency: currency ?? rejectMissingCell('currency'), isCurrencyStated: false };
}
