import { limitAsync } from 'es-toolkit/promise';

import { LoadError, type Repository } from '@/db/repository';
import type { CommandContext, QueryContext } from '@/domain/context';
import { createEmptyRecords } from '@/domain/records/emptyRecords';
import { reconcileAllInvoices, refreshDerivedFields } from '@/domain/records/recordUpdates';
import type { RecordChange } from '@/domain/records/undo';
import type { Services } from '@/services/services';
import type { StateStore } from '@/store/appState';
import type { ReadQueryContext } from '@/store/queryContext';
import type { RecordCollections } from '@/types/records';
import type { ProgressHandler } from '@/utils/batches';

type RecordUpdate = (
	records: RecordCollections,
	context: CommandContext,
) => RecordCollections | Promise<RecordCollections>;

/** The only code that reads, writes and publishes records. Its operations run one at a time. */
export interface RecordWriter {
	/** Reads storage and sets `loadStatus`. */
	loadRecords: () => Promise<void>;
	/**
	 * Rejects, with the state unchanged, if `update` throws, the write fails or nothing is loaded.
	 * `onProgress` covers the serialization that follows `update`.
	 */
	commitRecords: (update: RecordUpdate, onProgress?: ProgressHandler) => Promise<RecordChange>;
	/** As `commitRecords`, but also after a failed load. Only for a restore that the user confirmed. */
	replaceRecords: (update: RecordUpdate) => Promise<RecordChange>;
	/** Publishes the current date and the promises that have expired by it. */
	refreshDate: () => Promise<void>;
}

interface RecordWriterOptions {
	state: StateStore;
	repository: Repository;
	services: Services;
	readQueryContext: ReadQueryContext;
}

export function createRecordWriter({
	state,
	repository,
	services,
	readQueryContext,
}: RecordWriterOptions): RecordWriter {
	const enqueueTask = limitAsync(<Result>(task: () => Promise<Result>) => task(), 1);
	/** The context for which the derived fields of the published records hold. */
	let derivationContext: QueryContext | undefined;

	function createCommandContext(records: RecordCollections): CommandContext {
		return {
			...readQueryContext(records, state.getState().entitlement),
			now: services.getNow().toISOString(),
			createId: services.createId,
		};
	}

	function publishRecords(records: RecordCollections): void {
		const context = readQueryContext(records, state.getState().entitlement);
		derivationContext = context;
		state.setState({ loadStatus: 'ready', records, context });
	}

	async function publishResolvedRecords(records: RecordCollections): Promise<void> {
		const context = createCommandContext(records);
		const isMigrated = repository.hasPendingMigration();
		const resolvedRecords = isMigrated
			? reconcileAllInvoices(records, context)
			: refreshDerivedFields(records, context);
		if (isMigrated || resolvedRecords !== records) {
			// Both follow from what is stored, so after a failed write they are shown and stored next time.
			await repository
				.commitRecords(resolvedRecords)
				.catch((error: unknown) => services.logger.logError('commitDerivedFields', error));
		}
		publishRecords(resolvedRecords);
	}

	async function loadRecords(): Promise<void> {
		try {
			const storedRecords = await repository.loadRecords();
			await publishResolvedRecords(
				storedRecords ?? createEmptyRecords(services.getLocale().currency),
			);
		} catch (error) {
			services.logger.logError('loadRecords', error);
			state.setState({ loadStatus: error instanceof LoadError ? error.failure : 'unexpected' });
		}
	}

	async function writeRecords(
		update: RecordUpdate,
		onProgress?: ProgressHandler,
	): Promise<RecordChange> {
		const { records, entitlement } = state.getState();
		const context = createCommandContext(records);
		const isCurrent = readQueryContext(records, entitlement) === derivationContext;
		const before = isCurrent ? records : refreshDerivedFields(records, context);
		const after = await update(before, context);
		await repository.commitRecords(after, onProgress);
		publishRecords(after);
		return { before, after };
	}

	function commitRecords(
		update: RecordUpdate,
		onProgress?: ProgressHandler,
	): Promise<RecordChange> {
		const { loadStatus } = state.getState();
		if (loadStatus !== 'ready') throw new Error(`loadStatus is ${loadStatus}, expected ready`);
		return writeRecords(update, onProgress);
	}

	async function refreshDate(): Promise<void> {
		const { loadStatus, records } = state.getState();
		if (loadStatus === 'ready') await publishResolvedRecords(records);
	}

	return {
		loadRecords: () => enqueueTask(loadRecords),
		commitRecords: (update, onProgress) => enqueueTask(() => commitRecords(update, onProgress)),
		replaceRecords: (update) => enqueueTask(() => writeRecords(update)),
		refreshDate: () => enqueueTask(refreshDate),
	};
}
