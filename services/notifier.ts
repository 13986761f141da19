import type { ScheduledNotice } from '@/types/notices';

/** iOS truncates the fire time to whole seconds, and it must then still be in the future. */
const MIN_LEAD_TIME_MS = 2000;

export function canSchedule({ fireAt }: ScheduledNotice, now: Date): boolean {
	return Date.parse(fireAt) >= now.getTime() + MIN_LEAD_TIME_MS;
}

export interface Notifier {
	/** Shows the system prompt if it can still be shown. Resolves to true when granted. */
	requestPermission(): Promise<boolean>;
	/** Reads the permission without prompting. */
	hasPermission(): Promise<boolean>;
	getScheduled(): Promise<ScheduledNotice[]>;
	/** Replaces a notice with the same `localId`. Skips one for which `canSchedule` is false. */
	schedule(notice: ScheduledNotice): Promise<void>;
	cancel(localId: string): Promise<void>;
	/** Cancels the pending notices of an invoice and withdraws its delivered ones. */
	cancelAllFor(invoiceId: string): Promise<void>;
	/** Cancels every pending notice and withdraws every delivered one. */
	cancelAll(): Promise<void>;
	/**
	 * Calls `handler` once per tap, including the tap that launched the app.
	 * Returns an unsubscribe function.
	 */
	onTap(handler: (invoiceId: string) => void): () => void;
}
