import type { Services } from '@/services/services';
import { createFollowUpActions, type FollowUpActions } from '@/store/followUpActions';
import { createInvoiceActions, type InvoiceActions } from '@/store/invoiceActions';
import { createPaymentActions, type PaymentActions } from '@/store/paymentActions';
import type { RecordWriter } from '@/store/recordWriter';
import { createSettingsActions, type SettingsActions } from '@/store/settingsActions';
import { createStorageActions, type StorageActions } from '@/store/storageActions';

/** Every action that commits records. */
export type RecordActions = InvoiceActions &
	PaymentActions &
	FollowUpActions &
	SettingsActions &
	StorageActions;

export function createRecordActions(writer: RecordWriter, services: Services): RecordActions {
	return {
		...createInvoiceActions(writer),
		...createPaymentActions(writer),
		...createFollowUpActions(writer),
		...createSettingsActions(writer),
		...createStorageActions(writer, services),
	};
}
