import { differenceBy } from 'es-toolkit/array';
import { limitAsync } from 'es-toolkit/promise';

import { planNotices } from '@/domain/followUp/notices';
import { getActiveInvoices, findInvoice } from '@/domain/records/recordIndex';
import { updateSettings } from '@/domain/settings/settings';
import type { Services } from '@/services/services';
import { selectQueue, type StateStore } from '@/store/appState';
import type { RecordWriter } from '@/store/recordWriter';
import type { ScheduledNotice } from '@/types/notices';
import type { Invoice, RecordCollections, Settings } from '@/types/records';
import { settleTasks } from '@/utils/settleTasks';

export interface NoticeActions {
	/** Makes the device's pending notices match the records. Never rejects. */
	syncNotices: () => Promise<void>;
	/** Turning on asks for permission; a denial leaves notifications off until it is granted. */
	setNotificationsOn: (isOn: boolean) => Promise<void>;
	/** Asks for permission if restored settings have notifications on. Never rejects. */
	requestPermissionAfterRestore: () => Promise<void>;
	/** Follows a permission that was revoked or granted in system settings. */
	refreshNotificationPermission: () => Promise<void>;
	dismissPermissionDenial: () => void;
}

function getNoticeKey({ localId, fireAt, text }: ScheduledNotice): string {
	return `${localId} ${fireAt} ${text}`;
}

function isOptedIn({ notificationsOn, isNotificationPermissionPending }: Settings): boolean {
	return notificationsOn || isNotificationPermissionPending === true;
}

/** A notice that fails does not stop the others, and the next synchronization retries it. */
async function applyNoticePlan(
	{ notifier, logger }: Services,
	plannedNotices: ScheduledNotice[],
): Promise<void> {
	const scheduledNotices = await notifier.getScheduled();
	const obsoleteNotices = differenceBy(scheduledNotices, plannedNotices, getNoticeKey);
	const missingNotices = differenceBy(plannedNotices, scheduledNotices, getNoticeKey);
	await settleTasks(
		logger,
		'cancelNotice',
		obsoleteNotices.map(({ localId }) => notifier.cancel(localId)),
	);
	await settleTasks(
		logger,
		'scheduleNotice',
		missingNotices.map((notice) => notifier.schedule(notice)),
	);
}

export function createNoticeActions(
	state: StateStore,
	writer: RecordWriter,
	services: Services,
): NoticeActions {
	const { notifier, logger, getNow } = services;
	const enqueueSync = limitAsync(syncNotices, 1);
	let syncedInvoices: Invoice[] = [];

	/** Also withdraws delivered notices, which `applyNoticePlan` does not see. */
	async function cancelInactiveNotices(records: RecordCollections): Promise<void> {
		const deactivatedInvoices = syncedInvoices.filter(
			({ id }) => findInvoice(records, id)?.status !== 'active',
		);
		syncedInvoices = records.settings.notificationsOn ? getActiveInvoices(records.invoices) : [];
		await settleTasks(
			logger,
			'cancelInvoiceNotices',
			deactivatedInvoices.map(({ id }) => notifier.cancelAllFor(id)),
		);
	}

	async function syncNotices(): Promise<void> {
		const appState = state.getState();
		if (appState.loadStatus !== 'ready') return;

		const { records } = appState;
		await cancelInactiveNotices(records);
		const context = { ...appState.context, now: getNow().toISOString() };
		await applyNoticePlan(services, planNotices(records, selectQueue(appState), context));
	}

	function getSettings(): Settings {
		return state.getState().records.settings;
	}

	async function saveOptIn(isOn: boolean, isGranted: boolean): Promise<void> {
		const isDenied = isOn && !isGranted;
		state.setState({ isNotificationPermissionDenied: isDenied });
		await writer.commitRecords((records) =>
			updateSettings(records, {
				notificationsOn: isOn && isGranted,
				isNotificationPermissionPending: isDenied,
				isNotificationOfferAnswered: true,
			}),
		);
	}

	async function setNotificationsOn(isOn: boolean): Promise<void> {
		await saveOptIn(isOn, isOn && (await notifier.requestPermission()));
	}

	async function applyPermission(isGranted: boolean): Promise<void> {
		if (isGranted) state.setState({ isNotificationPermissionDenied: false });
		const settings = getSettings();
		if (isOptedIn(settings) && settings.notificationsOn !== isGranted) {
			await saveOptIn(true, isGranted);
		}
	}

	async function requestPermissionAfterRestore(): Promise<void> {
		if (!isOptedIn(getSettings())) return;
		try {
			await applyPermission(await notifier.requestPermission());
		} catch (error) {
			logger.logError('requestPermissionAfterRestore', error);
		}
	}

	async function refreshNotificationPermission(): Promise<void> {
		await applyPermission(await notifier.hasPermission());
	}

	return {
		syncNotices: () =>
			enqueueSync().catch((error: unknown) => logger.logError('syncNotices', error)),
		setNotificationsOn,
		requestPermissionAfterRestore,
		refreshNotificationPermission,
		dismissPermissionDenial: () => state.setState({ isNotificationPermissionDenied: false }),
	};
}
