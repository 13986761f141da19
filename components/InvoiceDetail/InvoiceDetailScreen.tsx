import { type ReactNode, useState } from 'react';

import { router } from 'expo-router';

import { NotFoundScreen } from '@/components/App/NotFoundScreen';
import { ActiveInvoiceActions } from '@/components/InvoiceDetail/ActiveInvoiceActions';
import { HistorySection } from '@/components/InvoiceDetail/HistorySection';
import { InvoiceDetailSheet } from '@/components/InvoiceDetail/InvoiceDetailSheet';
import { InvoiceOverview } from '@/components/InvoiceDetail/InvoiceOverview';
import { NextStepCard } from '@/components/InvoiceDetail/NextStepCard';
import { PaidCard } from '@/components/InvoiceDetail/PaidCard';
import { PaymentsSection } from '@/components/InvoiceDetail/PaymentsSection';
import { UnarchiveButton } from '@/components/InvoiceDetail/UnarchiveButton';
import type { InvoiceSheetRequest } from '@/components/InvoiceSheets/invoiceSheet';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { TouchGuard } from '@/components/ui/TouchGuard';
import { getInvoiceBalance } from '@/domain/invoices/balance';
import { useQueryContext } from '@/hooks/useAppState';
import { useInvoiceRecords } from '@/hooks/useInvoiceRecords';
import { useLayout } from '@/hooks/useLayout';
import type { InvoiceStatus } from '@/types/records';

interface InvoiceDetailScreenProps {
	invoiceId: string;
}

export function InvoiceDetailScreen({ invoiceId }: InvoiceDetailScreenProps): ReactNode {
	const invoiceRecords = useInvoiceRecords(invoiceId);
	const [sheet, setSheet] = useState<InvoiceSheetRequest>();
	const [initialStatus] = useState(invoiceRecords?.invoice.status);
	const { today } = useQueryContext();
	const { isTablet } = useLayout();
	if (!invoiceRecords) return <NotFoundScreen subject='invoice' />;

	const { number, status } = invoiceRecords.invoice;
	const balance = getInvoiceBalance(invoiceRecords, today);
	const isCollected =
		balance.outstandingMinor === 0 && balance.receivedMinor > 0 && !balance.isBadDebt;
	const actions: Record<InvoiceStatus, ReactNode> = {
		active: <ActiveInvoiceActions invoiceRecords={invoiceRecords} onOpenSheet={setSheet} />,
		archived: <UnarchiveButton invoiceRecords={invoiceRecords} />,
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
						onPress={() => setSheet({ name: 'menu' })}
					/>
				</ScreenHeader>
			}
			footerKey={status}
			footer={!isTablet && actions[status]}
			sheet={
				sheet && (
					<InvoiceDetailSheet invoiceRecords={invoiceRecords} request={sheet} onChange={setSheet} />
				)
			}>
			<ScrollContent
				secondColumn={
					<>
						<PaymentsSection
							invoiceRecords={invoiceRecords}
							onEditPayment={({ id }) => setSheet({ name: 'payment', paymentId: id })}
						/>
						<HistorySection
							invoiceRecords={invoiceRecords}
							onOpenNote={(eventId) => setSheet({ name: 'note', eventId })}
						/>
					</>
				}>
				{isCollected && (
					<PaidCard invoiceRecords={invoiceRecords} isNewlyPaid={initialStatus === 'active'} />
				)}
				<InvoiceOverview balance={balance} hasAmounts={!isCollected} />
				{status === 'active' && (
					<NextStepCard invoiceRecords={invoiceRecords} onOpenSheet={setSheet} />
				)}
				{status === 'archived' && (
					<Banner
						icon='archive-outline'
						tone='neutral'
						message="An archived invoice has no follow-ups and isn't in your totals."
					/>
				)}
				{isTablet && status !== 'paid' && (
					<TouchGuard contentKey={status} isBlockingOnMount={false} className='mt-1 gap-2'>
						{actions[status]}
					</TouchGuard>
				)}
			</ScrollContent>
		</Screen>
	);
}
