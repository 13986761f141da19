import type { TextFile } from '@/types/files';
import type { IsoDateTime } from '@/types/records';
import { toIsoDate } from '@/utils/calendar';

const DUMP_FORMAT = 'dueward-unreadable-data';

/** The stored text of each key, or null where storage returned none. */
export type StoredValues = ReadonlyMap<string, string | null>;

/** Holds every stored value as it is, for repair by hand. It is not a backup. */
export function createStorageDump(storedValues: StoredValues, now: IsoDateTime): TextFile {
	return {
		fileName: `${DUMP_FORMAT}-${toIsoDate(now)}.json`,
		mimeType: 'application/json',
		text: JSON.stringify({
			format: DUMP_FORMAT,
			createdAt: now,
			values: Object.fromEntries(storedValues),
		}),
	};
}
