import type { QueryContext } from '@/domain/context';
import { findRegion } from '@/domain/messages/languages';
import { fillPlaceholders } from '@/domain/messages/placeholders';
import { getUsedCurrencies } from '@/domain/records/recordIndex';
import { TEXTS_BY_LANGUAGE } from '@/templates/messages/allTexts';
import type { DateStyle, LanguageTexts } from '@/templates/messages/languageTexts';
import type { IsoDate, MessageLanguage, RecordCollections } from '@/types/records';
import { toLocalInstant } from '@/utils/calendar';
import { createFormatter, type Formatter } from '@/utils/formatter';

/** The texts and formats of one client's language. */
export interface Localizer extends Pick<Formatter, 'formatMoney' | 'formatNumber'> {
	language: MessageLanguage;
	texts: LanguageTexts;
	formatDate: (date: IsoDate, style: DateStyle) => string;
}

/** Dates come from date-fns, because `Intl` takes its calendar from the region, as in `en-TH`. */
export function createLocalizer(
	records: RecordCollections,
	language: MessageLanguage,
	{ locale, today }: QueryContext,
): Localizer {
	const texts = TEXTS_BY_LANGUAGE[language];
	const region = findRegion(language, locale);
	const { formatMoney, formatNumber } = createFormatter({
		languageTag: region ? `${language}-${region}` : language,
		today,
		currencies: getUsedCurrencies(records.invoices),
	});
	return {
		language,
		texts,
		formatMoney,
		formatNumber,
		formatDate: (date, style) => texts.formatDate(toLocalInstant(date), style, region),
	};
}

/** For a template without a language: English words in the device's formats, as in format 1. */
export function createDeviceLocalizer({ formatter }: QueryContext): Localizer {
	const { formatMoney, formatNumber, formatLongDate } = formatter;
	const texts = TEXTS_BY_LANGUAGE.en;
	return { language: 'en', texts, formatMoney, formatNumber, formatDate: formatLongDate };
}

/** In English: `1 day`, `20 days`. */
export function formatDayCount(dayCount: number, { texts, formatNumber }: Localizer): string {
	if (dayCount === 1) return texts.phrases.oneDay;
	return fillPlaceholders(texts.phrases.days, { count: formatNumber(dayCount) });
}
