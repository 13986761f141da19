import type { StoreApi } from 'zustand/vanilla';

import type { LoadFailure } from '@/db/repository';
import type { QueryContext } from '@/domain/context';
import { buildQueue, type Queue } from '@/domain/followUp/queue';
import type { EntitlementCache } from '@/types/entitlement';
import type { RecordCollections } from '@/types/records';
import { memoizeByReference } from '@/utils/memoize';

export interface AppState {
	/** `records` is the stored data only while this is `ready`. */
	loadStatus: 'loading' | 'ready' | LoadFailure;
	/** The completed fraction of a long migration, while it runs. */
	migrationFraction?: number;
	records: RecordCollections;
	/** Replaced only when the date, the tier, the locale or the currencies in use change. */
	context: QueryContext;
	entitlement?: EntitlementCache;
	isNotificationPermissionDenied: boolean;
}

export type StateStore = StoreApi<AppState>;

const getQueueBuilder = memoizeByReference((context: QueryContext) =>
	memoizeByReference((records: RecordCollections) => buildQueue(records, context)),
);

/** Builds the queue once per version of the records and the context. */
export function selectQueue({ records, context }: AppState): Queue {
	return getQueueBuilder(context)(records);
}
