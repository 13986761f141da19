import { toKeyword } from '@/domain/import/vocabulary/keywords';
import { CURRENCIES, CURRENCY_SYMBOLS, isCurrencyCode } from '@/utils/currencies';

/** A currency as a file writes it: a code, a name or a symbol. */
export interface CurrencyToken {
	/** For a symbol, its `defaultCurrency`. */
	currency: string;
	/** The currencies that share the symbol. The token can denote any of them. */
	sharedBy?: readonly string[];
	/** The symbol, when the user has to confirm `currency`. */
	ambiguousSymbol?: string;
}

/** The symbol in `$1,200 CAD`, which adds nothing to the code. */
const REDUNDANT_SYMBOL = /[$€£¥]/;

function buildTokensByKeyword(): Map<string, CurrencyToken> {
	const tokens = new Map<string, CurrencyToken>();
	for (const { code, name } of CURRENCIES) {
		tokens.set(toKeyword(name), { currency: code });
		tokens.set(toKeyword(code), { currency: code });
	}
	for (const { spellings, defaultCurrency, sharedBy, isAmbiguous } of CURRENCY_SYMBOLS) {
		for (const spelling of spellings) {
			const ambiguousSymbol = isAmbiguous ? spelling : undefined;
			tokens.set(toKeyword(spelling), { currency: defaultCurrency, sharedBy, ambiguousSymbol });
		}
	}
	return tokens;
}

const tokensByKeyword = buildTokensByKeyword();

export function parseCurrencyToken(text: string): CurrencyToken | undefined {
	const exactToken = tokensByKeyword.get(text.toLowerCase());
	if (exactToken || text === '') return exactToken;

	const keyword = toKeyword(text);
	return tokensByKeyword.get(keyword) ?? tokensByKeyword.get(keyword.replace(REDUNDANT_SYMBOL, ''));
}

export function canDenoteCurrency(token: CurrencyToken, currency: string): boolean {
	const { sharedBy = [] } = token;
	return token.currency === currency || sharedBy.includes(currency);
}

/** Also reads a code beside a name or symbol: `EUR - Euro`, `US-Dollar (USD)`. */
export function parseCurrencyCell(cell: string): CurrencyToken | undefined {
	const [currency, ...otherCodes] = new Set(cell.match(/\b[A-Z]{3}\b/g)?.filter(isCurrencyCode));
	return parseCurrencyToken(currency && otherCodes.length === 0 ? currency : cell);
}
