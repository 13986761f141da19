import { toKeyword } from '@/domain/import/vocabulary/keywords';
import { CURRENCIES, findAmbiguousCurrencies } from '@/utils/currencies';

/** A currency as a file writes it: a code, a name or a symbol. */
export interface CurrencyMark {
	/** For a shared symbol, the most common of its currencies. */
	currency: string;
	/** Set when several currencies use the symbol, so that the user has to confirm one. */
	sharedSymbol?: string;
}

const CURRENCIES_BY_SHARED_SYMBOL = { $: 'USD', '¥': 'JPY', kr: 'SEK', Rs: 'INR' };

const SYMBOLS_BY_CURRENCY = {
	AUD: 'A$ AU$',
	BRL: 'R$',
	CAD: 'C$ CA$ Can$ $CA',
	CHF: 'Fr SFr',
	CNY: 'CN¥ RMB 元',
	CZK: 'Kč',
	EUR: '€ euros',
	GBP: '£',
	HKD: 'HK$',
	HUF: 'Ft',
	IDR: 'Rp',
	ILS: '₪',
	INR: '₹',
	JPY: 'JP¥ 円',
	KRW: '₩',
	MXN: 'MX$',
	MYR: 'RM',
	NGN: '₦',
	NZD: 'NZ$',
	PHP: '₱',
	PLN: 'zł',
	RON: 'lei',
	RUB: '₽',
	SGD: 'S$',
	THB: '฿',
	TRY: '₺ TL',
	TWD: 'NT$',
	UAH: '₴',
	USD: 'US$ $US',
	VND: '₫',
	ZAR: 'R',
};

/** The symbol in `$1,200 CAD`, which adds nothing to the code. */
const REDUNDANT_SYMBOL = /[$€£¥]/;

function buildMarksByKeyword(): Map<string, CurrencyMark> {
	const marks = new Map<string, CurrencyMark>();
	for (const { code, name } of CURRENCIES) {
		marks.set(toKeyword(name), { currency: code });
		marks.set(toKeyword(code), { currency: code });
	}
	for (const [currency, symbols] of Object.entries(SYMBOLS_BY_CURRENCY)) {
		for (const symbol of symbols.split(' ')) marks.set(toKeyword(symbol), { currency });
	}
	for (const [sharedSymbol, currency] of Object.entries(CURRENCIES_BY_SHARED_SYMBOL)) {
		marks.set(toKeyword(sharedSymbol), { currency, sharedSymbol });
	}
	return marks;
}

const marksByKeyword = buildMarksByKeyword();

export function parseCurrencyMark(text: string): CurrencyMark | undefined {
	const exactMark = marksByKeyword.get(text.toLowerCase());
	if (exactMark || text === '') return exactMark;

	const keyword = toKeyword(text);
	return marksByKeyword.get(keyword) ?? marksByKeyword.get(keyword.replace(REDUNDANT_SYMBOL, ''));
}

export function canDenoteCurrency(mark: CurrencyMark, currency: string): boolean {
	if (mark.currency === currency) return true;
	if (mark.sharedSymbol === undefined) return false;
	return findAmbiguousCurrencies([mark.currency, currency]).length > 0;
}
