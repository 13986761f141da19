import type { IsoDateTime } from '@/types/records';

export interface ScheduledNotice {
	localId: string;
	invoiceId: string;
	kind: 'follow_up' | 'promise';
	fireAt: IsoDateTime;
	/** The invoice number and the reason. Never an amount or a client name. */
	text: string;
}
