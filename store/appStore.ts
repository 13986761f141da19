import { createStore } from 'zustand/vanilla';

import { createChunkedRepository } from '@/db/chunkedRepository';
import { createEmptyRecords } from '@/domain/records/emptyRecords';
import type { Services } from '@/services/services';
import type { AppState, StateStore } from '@/store/appState';
import { createEntitlementActions, type EntitlementActions } from '@/store/entitlementActions';
import { createNoticeActions, type NoticeActions } from '@/store/noticeActions';
import { createQueryContextReader } from '@/store/queryContext';
import { createRecordActions, type RecordActions } from '@/store/recordActions';
import { createRecordWriter, type RecordWriter } from '@/store/recordWriter';
import { settleTasks } from '@/utils/settleTasks';

export interface AppActions extends RecordActions, NoticeActions, EntitlementActions {
	/** Loads the cached entitlement and the records. Runs at launch, and to retry a failed load. */
	loadApp: () => Promise<void>;
	/** Re-reads the date, the permission and the entitlement. Runs on foreground and at midnight. */
	refreshApp: () => Promise<void>;
	inspectStorage: RecordWriter['inspectStorage'];
}

export interface AppStore {
	state: StateStore;
	actions: AppActions;
}

export function createAppStore(services: Services): AppStore {
	const readQueryContext = createQueryContextReader(services);
	const emptyRecords = createEmptyRecords(services.getLocale().currency);
	const state = createStore<AppState>(() => ({
		loadStatus: 'loading',
		records: emptyRecords,
		context: readQueryContext(emptyRecords, undefined),
		isNotificationPermissionDenied: false,
	}));

	const repository = createChunkedRepository(services.storage, services.logger);
	const writer = createRecordWriter({ state, repository, services, readQueryContext });
	const noticeActions = createNoticeActions(state, writer, services);
	const entitlementActions = createEntitlementActions(state, readQueryContext, services);

	state.subscribe((current, previous) => {
		const hasChanged = current.records !== previous.records || current.context !== previous.context;
		if (hasChanged) void noticeActions.syncNotices();
		// A purchase or a lapse can change the schedule.
		if (current.context.isPro !== previous.context.isPro) void writer.refreshRecords();
	});

	async function loadApp(): Promise<void> {
		await entitlementActions.loadCachedEntitlement();
		await writer.loadRecords();
	}

	async function refreshApp(): Promise<void> {
		await writer.refreshRecords();
		await settleTasks(services.logger, 'refreshApp', [
			noticeActions.refreshNotificationPermission(),
			noticeActions.syncNotices(),
			entitlementActions.refreshEntitlement(),
		]);
	}

	return {
		state,
		actions: {
			...createRecordActions(writer, services),
			...noticeActions,
			...entitlementActions,
			loadApp,
			refreshApp,
			inspectStorage: writer.inspectStorage,
		},
	};
}
