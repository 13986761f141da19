import { buildFreeLimitDialog } from '@/components/InvoiceSheets/paymentDialogs';
import { useActions } from '@/context/AppContext';
import { useShowDialog } from '@/context/DialogContext';
import { useFormatter } from '@/hooks/useAppState';
import { useCanActivateInvoice } from '@/hooks/useCanActivateInvoice';
import { useSavedToast } from '@/hooks/useSavedToast';
import { useTask } from '@/hooks/useTask';
import type { Invoice, Payment, WriteOff } from '@/types/records';

interface Deletion {
	title: string;
	isReopening: boolean;
	deleteRecord: (shouldArchive: boolean) => Promise<void>;
}

interface DeletionConfirmations {
	confirmPaymentDeletion: (payment: Payment) => void;
	confirmWriteOffDeletion: (writeOff: WriteOff) => void;
}

function describeConsequence({ status }: Invoice, isReopening: boolean): string {
	if (isReopening) return 'This reopens the invoice and puts it back in the queue.';
	return status === 'archived'
		? 'The invoice stays archived.'
		: 'The amount becomes outstanding again.';
}

export function useConfirmDeletion(invoice: Invoice): DeletionConfirmations {
	const { deletePayment, deleteWriteOff } = useActions();
	const { formatMoney } = useFormatter();
	const canActivateInvoice = useCanActivateInvoice();
	const showDialog = useShowDialog();
	const showSavedToast = useSavedToast();
	const { runTask } = useTask();
	const { id: invoiceId, currency, status } = invoice;

	function confirmDeletion({ title, isReopening, deleteRecord }: Deletion): void {
		if (isReopening && !canActivateInvoice) {
			showDialog(
				buildFreeLimitDialog(title, 'Delete and archive', () => runTask(() => deleteRecord(true))),
			);
			return;
		}
		showDialog({
			title,
			message: describeConsequence(invoice, isReopening),
			choices: [
				{ label: 'Delete', variant: 'danger', onPress: () => runTask(() => deleteRecord(false)) },
			],
		});
	}

	return {
		confirmPaymentDeletion: ({ id: paymentId, amountMinor }) =>
			confirmDeletion({
				title: `Delete the ${formatMoney(amountMinor, currency)} payment?`,
				isReopening: status === 'paid',
				async deleteRecord(shouldArchive) {
					const change = await deletePayment({ invoiceId, paymentId, shouldArchive });
					showSavedToast('Payment deleted', change);
				},
			}),
		confirmWriteOffDeletion: ({ id: writeOffId, amountMinor, reason }) =>
			confirmDeletion({
				title: `Delete the ${formatMoney(amountMinor, currency)} write-off?`,
				isReopening: status === 'paid' || reason === 'bad_debt',
				async deleteRecord(shouldArchive) {
					const change = await deleteWriteOff({ invoiceId, writeOffId, shouldArchive });
					showSavedToast('Write-off deleted', change);
				},
			}),
	};
}
