import type { Schedule } from '@/domain/followUp/schedule';
import type { DeviceLocale } from '@/types/locale';
import type { IsoDate, IsoDateTime } from '@/types/records';
import type { Formatter } from '@/utils/formatter';

/** What a rule needs in order to read records. */
export interface QueryContext {
	today: IsoDate;
	isPro: boolean;
	schedule: Schedule;
	locale: DeviceLocale;
	formatter: Formatter;
}

/** What a rule needs in order to change records. */
export interface CommandContext extends QueryContext {
	now: IsoDateTime;
	createId: () => string;
}
