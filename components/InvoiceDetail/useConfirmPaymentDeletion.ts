import { useActions } from '@/context/AppContext';
import { useShowDialog } from '@/context/DialogContext';
import { FREE_ACTIVE_INVOICE_LIMIT } from '@/domain/invoices/limits';
import { openPaywall } from '@/hooks/navigation';
import { useFormatter } from '@/hooks/useAppState';
import { useCanActivateInvoice } from '@/hooks/useCanActivateInvoice';
import { useSavedToast } from '@/hooks/useSavedToast';
import { useTask } from '@/hooks/useTask';
import type { Invoice, InvoiceStatus, Payment } from '@/types/records';

const CONSEQUENCES: Record<InvoiceStatus, string> = {
	active: 'The amount becomes outstanding again.',
	paid: 'This reopens the invoice and puts it back in the queue.',
	archived: 'The invoice stays archived.',
};

export function useConfirmPaymentDeletion(invoice: Invoice): (payment: Payment) => void {
	const actions = useActions();
	const { formatMoney } = useFormatter();
	const canActivateInvoice = useCanActivateInvoice();
	const showDialog = useShowDialog();
	const showSavedToast = useSavedToast();
	const { runTask } = useTask();

	function deletePayment(paymentId: string, options = { shouldArchive: false }): void {
		runTask(async () => {
			await actions.deletePayment({ invoiceId: invoice.id, paymentId, ...options });
			showSavedToast('Payment deleted');
		});
	}

	return ({ id, amountMinor }) => {
		const title = `Delete the ${formatMoney(amountMinor, invoice.currency)} payment?`;
		if (invoice.status !== 'paid' || canActivateInvoice) {
			showDialog({
				title,
				message: CONSEQUENCES[invoice.status],
				choices: [{ label: 'Delete', variant: 'danger', onPress: () => deletePayment(id) }],
			});
			return;
		}

		showDialog({
			title,
			message: `This reopens the invoice, and Free allows only ${FREE_ACTIVE_INVOICE_LIMIT} active invoices.`,
			choices: [
				{ label: 'Upgrade', onPress: () => openPaywall('limit') },
				{
					label: 'Delete and archive',
					variant: 'danger',
					onPress: () => deletePayment(id, { shouldArchive: true }),
				},
			],
		});
	};
}
