import { limitAsync } from 'es-toolkit/promise';

import { LoadError, type LoadFailure, type Repository } from '@/db/repository';
import { readStoredValues, salvageRecords } from '@/db/salvage';
import type { CommandContext, QueryContext } from '@/domain/context';
import { reconcileInBatches } from '@/domain/records/batchUpdates';
import { createEmptyRecords } from '@/domain/records/emptyRecords';
import { refreshDerivedFields, refreshPromiseStates } from '@/domain/records/recordUpdates';
import type { RecordChange } from '@/domain/records/undo';
import { type Recovery, recoverRecords } from '@/domain/recovery/recoverRecords';
import type { StoredValues } from '@/domain/recovery/storageDump';
import type { Services } from '@/services/services';
import type { StateStore } from '@/store/appState';
import type { ReadQueryContext } from '@/store/queryContext';
import type { RecordCollections } from '@/types/records';
import { createProgressHandler, type ProgressHandler, scaleProgress } from '@/utils/batches';

type RecordUpdate = (
	records: RecordCollections,
	context: CommandContext,
) => RecordCollections | Promise<RecordCollections>;

export interface StorageInspection extends Recovery {
	storedValues: StoredValues;
	/** True when the problems can stem from a rejected read, so that a relaunch may end them. */
	canBeTransient: boolean;
}

/** The only code that reads, writes and publishes records. Its operations run one at a time. */
export interface RecordWriter {
	/** Reads storage and sets `loadStatus`. */
	loadRecords: () => Promise<void>;
	/**
	 * Rejects, with the state unchanged, if `update` throws, the write fails or nothing is loaded.
	 * `onProgress` covers the serialization that follows `update`.
	 */
	commitRecords: (update: RecordUpdate, onProgress?: ProgressHandler) => Promise<RecordChange>;
	/** Reconciles `records` and commits them in place of everything. Also works after a failed load. */
	replaceRecords: (
		records: RecordCollections,
		onProgress: ProgressHandler,
	) => Promise<RecordChange>;
	/** Also works after a failed load. */
	eraseRecords: () => Promise<RecordChange>;
	/** Finds what can be recovered from storage, and changes nothing. */
	inspectStorage: (onProgress: ProgressHandler) => Promise<StorageInspection>;
	/** Updates the derived fields for the current date and tier. A failure sets `loadStatus`. */
	refreshRecords: () => Promise<void>;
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
	/** After one rejected read, iOS reports the key as missing until the next launch. */
	let hasFailedRead = false;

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
		hasFailedRead = false;
		state.setState({ loadStatus: 'ready', migrationFraction: undefined, records, context });
	}

	function publishFailure(failure: LoadFailure): void {
		hasFailedRead ||= failure === 'read_failed';
		state.setState({
			loadStatus: hasFailedRead && failure === 'corrupt' ? 'read_failed' : failure,
		});
	}

	async function publishResolvedRecords(
		records: RecordCollections,
		updateDerivedFields: typeof refreshDerivedFields,
		onProgress = createProgressHandler(),
	): Promise<void> {
		const context = createCommandContext(records);
		const isMigrated = repository.hasPendingMigration();
		const resolvedRecords = isMigrated
			? await reconcileInBatches(records, context, scaleProgress(onProgress, 0, 0.5))
			: updateDerivedFields(records, context);
		if (isMigrated || resolvedRecords !== records) {
			// Both follow from what is stored, so after a failed write they are shown and stored next time.
			await repository
				.commitRecords(resolvedRecords, scaleProgress(onProgress, 0.5, 1))
				.catch((error: unknown) => services.logger.logError('commitDerivedFields', error));
		}
		publishRecords(resolvedRecords);
	}

	async function loadRecords(): Promise<void> {
		const onProgress = createProgressHandler((migrationFraction) =>
			state.setState({ migrationFraction }),
		);
		try {
			const storedRecords = await repository.loadRecords(scaleProgress(onProgress, 0, 0.7));
			await publishResolvedRecords(
				storedRecords ?? createEmptyRecords(services.getLocale().currency),
				// The `refreshRecords` that follows a launch updates the other derived fields.
				refreshPromiseStates,
				scaleProgress(onProgress, 0.7, 1),
			);
		} catch (error) {
			services.logger.logError('loadRecords', error);
			publishFailure(error instanceof LoadError ? error.failure : 'unexpected');
		}
	}

	async function commitRecords(
		update: RecordUpdate,
		onProgress?: ProgressHandler,
	): Promise<RecordChange> {
		const { loadStatus, records, entitlement } = state.getState();
		if (loadStatus !== 'ready') throw new Error(`loadStatus is ${loadStatus}, expected ready`);

		const context = createCommandContext(records);
		const isCurrent = readQueryContext(records, entitlement) === derivationContext;
		const before = isCurrent ? records : refreshDerivedFields(records, context);
		const after = await update(before, context);
		await repository.commitRecords(after, onProgress);
		publishRecords(after);
		return { before, after };
	}

	async function replaceRecords(
		records: RecordCollections,
		onProgress: ProgressHandler,
	): Promise<RecordChange> {
		const before = state.getState().records;
		const context = createCommandContext(records);
		const after = await reconcileInBatches(records, context, scaleProgress(onProgress, 0, 0.5));
		await repository.commitRecords(after, scaleProgress(onProgress, 0.5, 1));
		publishRecords(after);
		return { before, after };
	}

	async function eraseRecords(): Promise<RecordChange> {
		const before = state.getState().records;
		const after = createEmptyRecords(services.getLocale().currency);
		await repository.eraseRecords(after);
		publishRecords(after);
		return { before, after };
	}

	async function inspectStorage(onProgress: ProgressHandler): Promise<StorageInspection> {
		const storedValues = await readStoredValues(services.storage, services.logger);
		hasFailedRead ||= [...storedValues.values()].includes(null);
		const salvage = await salvageRecords(storedValues, scaleProgress(onProgress, 0, 0.3));
		const context = createCommandContext(state.getState().records);
		const recovery = await recoverRecords(salvage, context, scaleProgress(onProgress, 0.3, 1));
		return {
			...recovery,
			storedValues,
			canBeTransient: hasFailedRead && recovery.problems.length > 0,
		};
	}

	async function refreshRecords(): Promise<void> {
		const { loadStatus, records } = state.getState();
		if (loadStatus !== 'ready') return;

		try {
			await publishResolvedRecords(records, refreshDerivedFields);
		} catch (error) {
			// A corrupt record would also fail each later refresh and save, so the user needs recovery.
			services.logger.logError('refreshRecords', error);
			publishFailure('unexpected');
		}
	}

	return {
		loadRecords: () => enqueueTask(loadRecords),
		commitRecords: (update, onProgress) => enqueueTask(() => commitRecords(update, onProgress)),
		replaceRecords: (records, onProgress) => enqueueTask(() => replaceRecords(records, onProgress)),
		eraseRecords: () => enqueueTask(eraseRecords),
		inspectStorage: (onProgress) => enqueueTask(() => inspectStorage(onProgress)),
		refreshRecords: () => enqueueTask(refreshRecords),
	};
}
