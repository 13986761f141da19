import { useActions } from '@/context/AppContext';
import { useShowDialog } from '@/context/DialogContext';
import { findKeepablePromise } from '@/domain/promiseState';
import { getInvoiceRecords } from '@/domain/recordIndex';
import type { RecordChange } from '@/domain/undo';
import { useSavedToast } from '@/hooks/useSavedToast';
import { useTask } from '@/hooks/useTask';

export function useMarkPromiseKept(): (invoiceId: string) => void {
	const { markPromiseKept } = useActions();
	const showSavedToast = useSavedToast();
	const { runTask } = useTask();
	return (invoiceId) =>
		runTask(async () => showSavedToast('Promise marked as kept', await markPromiseKept(invoiceId)));
}

/** Returns a function that confirms a payment and, if it covers a promise, offers to mark it kept. */
export function usePaymentFeedback(): (invoiceId: string, change: RecordChange) => void {
	const markPromiseKept = useMarkPromiseKept();
	const showSavedToast = useSavedToast();
	const showDialog = useShowDialog();

	return (invoiceId, change) => {
		const invoiceRecords = getInvoiceRecords(change.after, invoiceId);
		const { status, number } = invoiceRecords.invoice;
		showSavedToast(status === 'paid' ? `${number} is paid` : 'Payment logged', change);
		if (!findKeepablePromise(invoiceRecords)) return;

		showDialog({
			title: 'The promised amount is paid',
			message: 'Once the promise is marked as kept, follow-ups resume for the rest of the balance.',
			choices: [{ label: 'Mark promise kept', onPress: () => markPromiseKept(invoiceId) }],
			cancelLabel: 'Not now',
		});
	};
}
