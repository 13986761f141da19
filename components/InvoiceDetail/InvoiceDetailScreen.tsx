import { type ReactNode, useState } from 'react';

import { router } from 'expo-router';

import { NotFoundScreen } from '@/components/App/NotFoundScreen';
import { ActiveInvoiceActions } from '@/components/InvoiceDetail/ActiveInvoiceActions';
import { BalanceCard } from '@/components/InvoiceDetail/BalanceCard';
import { HistorySection } from '@/components/InvoiceDetail/HistorySection';
import { NextStepCard } from '@/components/InvoiceDetail/NextStepCard';
import { PaidCard } from '@/components/InvoiceDetail/PaidCard';
import { PaymentsSection } from '@/components/InvoiceDetail/PaymentsSection';
import { UnarchiveButton } from '@/components/InvoiceDetail/UnarchiveButton';
import { InvoiceMenuSheet } from '@/components/InvoiceSheets/InvoiceMenuSheet';
import { NoteSheet } from '@/components/InvoiceSheets/NoteSheet';
import { PauseSheet } from '@/components/InvoiceSheets/PauseSheet';
import { PaymentSheet } from '@/components/InvoiceSheets/PaymentSheet';
import { PromiseSheet } from '@/components/InvoiceSheets/PromiseSheet';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useInvoiceRecords } from '@/hooks/useInvoiceRecords';
import type { InvoiceStatus } from '@/types/records';

interface InvoiceDetailScreenProps {
	invoiceId: string;
}

type SheetName = 'menu' | 'payment' | 'promise' | 'pause' | 'note';

export function InvoiceDetailScreen({ invoiceId }: InvoiceDetailScreenProps): ReactNode {
	const invoiceRecords = useInvoiceRecords(invoiceId);
	const [sheetName, setSheetName] = useState<SheetName>();
	if (!invoiceRecords) return <NotFoundScreen subject='invoice' />;

	const { number, status } = invoiceRecords.invoice;
	const sheetProps = { invoiceRecords, onClose: (): void => setSheetName(undefined) };
	const sheets: Record<SheetName, ReactNode> = {
		menu: <InvoiceMenuSheet {...sheetProps} onPause={() => setSheetName('pause')} />,
		payment: <PaymentSheet {...sheetProps} />,
		promise: <PromiseSheet {...sheetProps} />,
		pause: <PauseSheet {...sheetProps} />,
		note: <NoteSheet {...sheetProps} />,
	};
	const footers: Record<InvoiceStatus, ReactNode> = {
		active: (
			<ActiveInvoiceActions
				invoiceRecords={invoiceRecords}
				onRecordPromise={() => setSheetName('promise')}
				onLogPayment={() => setSheetName('payment')}
			/>
		),
		archived: <UnarchiveButton invoiceId={invoiceId} />,
		paid: null,
	};

	function handleEdit(): void {
		router.navigate({ pathname: '/invoices/[id]/edit', params: { id: invoiceId } });
	}

	return (
		<Screen
			header={
				<ScreenHeader title={number}>
					<IconButton icon='pencil-outline' label='Edit' onPress={handleEdit} />
					<IconButton
						icon='dots-vertical'
						label='More actions'
						onPress={() => setSheetName('menu')}
					/>
				</ScreenHeader>
			}
			footerKey={status}
			footer={footers[status]}
			sheet={sheetName && sheets[sheetName]}>
			<ScrollContent
				secondColumn={
					<>
						{invoiceRecords.payments.length > 0 && (
							<PaymentsSection invoiceRecords={invoiceRecords} />
						)}
						<HistorySection
							invoiceRecords={invoiceRecords}
							onAddNote={() => setSheetName('note')}
						/>
					</>
				}>
				{status === 'paid' && <PaidCard invoiceRecords={invoiceRecords} />}
				<BalanceCard invoiceRecords={invoiceRecords} />
				{status === 'active' && <NextStepCard invoiceRecords={invoiceRecords} />}
				{status === 'archived' && (
					<Banner
						icon='archive-outline'
						tone='neutral'
						message="An archived invoice has no follow-ups and isn't in your totals."
					/>
				)}
			</ScrollContent>
		</Screen>
	);
}
