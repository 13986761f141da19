import { compact, uniq } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';

import { ValidationError } from '@/domain/errors';
import type { AmountCell } from '@/domain/import/cells/amountCells';
import {
	canDenoteCurrency,
	type CurrencyToken,
	parseCurrencyCell,
} from '@/domain/import/cells/currencyTokens';
import type { Header } from '@/domain/import/columns/headers';
import {
	type FileFormat,
	type ReadContext,
	rejectCell,
	rejectMissingCell,
	type RowCells,
	type TableContext,
} from '@/domain/import/rows/readContext';
import { getAmountField } from '@/domain/import/vocabulary/fields';

/** In `currenciesBySymbol`, the key for amounts without a token. */
export const NO_SYMBOL = '';

/** A token of exactly one currency is best, then a symbol that needs no confirmation, such as `£`. */
function getTokenRank({ sharedBy, ambiguousSymbol }: CurrencyToken): number {
	return compact([sharedBy, ambiguousSymbol]).length;
}

function findToken(cell?: AmountCell, header?: Header): CurrencyToken | undefined {
	return cell && (cell.currencyToken ?? header?.currencyToken);
}

export function createTokenFinder(
	layoutRows: readonly RowCells[],
	{ layout, options }: TableContext,
): FileFormat['findCurrencyTokens'] {
	const parseCurrency = memoize(parseCurrencyCell);
	const amountField = getAmountField(options.columns);
	// Some reports write the currency's symbol only in their totals.
	const totalTokens = uniq(
		compact(layoutRows.map((row) => row.amounts[amountField]?.currencyToken)),
	);
	return ({ values, amounts }) => {
		const tokens = compact([
			values.currency && parseCurrency(values.currency),
			findToken(amounts[amountField], layout[amountField]),
			findToken(amounts.paid, layout.paid),
			findToken(amounts.balance, layout.balance),
		]);
		if (tokens.length === 0 && totalTokens.length === 1) return totalTokens;
		return tokens.sort((first, second) => getTokenRank(first) - getTokenRank(second));
	};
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
	row: RowCells,
	{ format }: ReadContext,
): { currency: string; isCurrencyStated: boolean } {
	const cell = row.values.currency;
	const tokens = format.findCurrencyTokens(row);
	const token = tokens[0];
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
