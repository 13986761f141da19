import { type ReactNode, useState } from 'react';

import { PaymentSheet } from '@/components/InvoiceSheets/PaymentSheet';
import { ActiveQueue } from '@/components/Queue/ActiveQueue';
import { AllPaidQueue } from '@/components/Queue/AllPaidQueue';
import { EmptyQueue } from '@/components/Queue/EmptyQueue';
import { QueueHeader } from '@/components/Queue/QueueHeader';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { Screen } from '@/components/ui/Screen';
import { useQueue, useRecords } from '@/hooks/useAppState';
import { useInvoiceRecords } from '@/hooks/useInvoiceRecords';
import { useOpenInvoiceForm } from '@/hooks/useOpenInvoiceForm';

export function QueueScreen(): ReactNode {
	const queue = useQueue();
	const hasInvoices = useRecords().invoices.length > 0;
	const openInvoiceForm = useOpenInvoiceForm();
	const [paymentInvoiceId, setPaymentInvoiceId] = useState<string>();
	const paymentRecords = useInvoiceRecords(paymentInvoiceId);
	const hasActiveInvoices = queue.totals.length > 0;

	return (
		<Screen
			header={<QueueHeader canSearch={hasInvoices} />}
			floatingButton={
				hasActiveInvoices && <FloatingButton label='Add invoice' onPress={openInvoiceForm} />
			}
			sheet={
				paymentRecords && (
					<PaymentSheet
						invoiceRecords={paymentRecords}
						onClose={() => setPaymentInvoiceId(undefined)}
					/>
				)
			}>
			{!hasInvoices && <EmptyQueue onAddInvoice={openInvoiceForm} />}
			{hasInvoices && !hasActiveInvoices && <AllPaidQueue onAddInvoice={openInvoiceForm} />}
			{hasActiveInvoices && <ActiveQueue queue={queue} onLogPayment={setPaymentInvoiceId} />}
		</Screen>
	);
}
