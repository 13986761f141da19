import { type ReactNode, useState } from 'react';

import { PaymentSheet } from '@/components/InvoiceSheets/PaymentSheet';
import type { QueueSheet } from '@/components/Queue/actionChip';
import { ActiveQueue } from '@/components/Queue/ActiveQueue';
import { AllPaidQueue } from '@/components/Queue/AllPaidQueue';
import { EmptyQueue } from '@/components/Queue/EmptyQueue';
import { QueueHeader } from '@/components/Queue/QueueHeader';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { Screen } from '@/components/ui/Screen';
import { WhatsNextSheet } from '@/components/WhatsNext/WhatsNextSheet';
import { useQueue, useRecords } from '@/hooks/useAppState';
import { useInvoiceRecords } from '@/hooks/useInvoiceRecords';
import { useOpenInvoiceForm } from '@/hooks/useOpenInvoiceForm';

export function QueueScreen(): ReactNode {
	const queue = useQueue();
	const hasInvoices = useRecords().invoices.length > 0;
	const openInvoiceForm = useOpenInvoiceForm();
	const [sheet, setSheet] = useState<QueueSheet>();
	const invoiceRecords = useInvoiceRecords(sheet?.invoiceId);
	const hasActiveInvoices = queue.totals.length > 0;

	function renderSheet(): ReactNode {
		if (!sheet || !invoiceRecords) return undefined;

		const sheetProps = { invoiceRecords, onClose: (): void => setSheet(undefined) };
		if (sheet.name === 'payment') return <PaymentSheet {...sheetProps} />;
		return (
			<WhatsNextSheet
				{...sheetProps}
				onLogPayment={() => setSheet({ ...sheet, name: 'payment' })}
			/>
		);
	}

	return (
		<Screen
			header={<QueueHeader canSearch={hasInvoices} />}
			floatingButton={
				hasActiveInvoices && <FloatingButton label='Add invoice' onPress={openInvoiceForm} />
			}
			sheet={renderSheet()}>
			{!hasInvoices && <EmptyQueue onAddInvoice={openInvoiceForm} />}
			{hasInvoices && !hasActiveInvoices && <AllPaidQueue onAddInvoice={openInvoiceForm} />}
			{hasActiveInvoices && <ActiveQueue queue={queue} onOpenSheet={setSheet} />}
		</Screen>
	);
}
