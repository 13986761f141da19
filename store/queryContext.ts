import type { QueryContext } from '@/domain/context';
import { getEffectiveSchedule } from '@/domain/followUp/schedule';
import { getUsedCurrencies } from '@/domain/records/recordIndex';
import type { Services } from '@/services/services';
import type { EntitlementCache } from '@/types/entitlement';
import type { RecordCollections } from '@/types/records';
import { toIsoDate } from '@/utils/calendar';
import { createFormatter } from '@/utils/formatter';

export type ReadQueryContext = (
	records: RecordCollections,
	entitlement: EntitlementCache | undefined,
) => QueryContext;

/** The returned function reads the clock and the locale, and reuses a context that is still valid. */
export function createQueryContextReader({ getNow, getLocale }: Services): ReadQueryContext {
	let cache: { key: string; context: QueryContext } | undefined;

	return (records, entitlement) => {
		const today = toIsoDate(getNow());
		const isPro = entitlement?.isPro ?? false;
		const schedule = getEffectiveSchedule(records.settings, isPro);
		const locale = getLocale();
		const currencies = getUsedCurrencies(records.invoices);

		const key = JSON.stringify([today, isPro, schedule, locale, currencies]);
		if (cache?.key !== key) {
			const formatter = createFormatter({ languageTag: locale.languageTag, today, currencies });
			cache = { key, context: { today, isPro, schedule, locale, formatter } };
		}
		return cache.context;
	};
}
