import type { ReactNode } from 'react';

import { Redirect } from 'expo-router';

import { NotFoundScreen } from '@/components/App/NotFoundScreen';
import { MessagePreview } from '@/components/Message/MessagePreview';
import { useInvoiceRecords } from '@/hooks/useInvoiceRecords';

interface MessageScreenProps {
	invoiceId: string;
	isInSeries: boolean;
}

export function MessageScreen({ invoiceId, isInSeries }: MessageScreenProps): ReactNode {
	const invoiceRecords = useInvoiceRecords(invoiceId);
	if (!invoiceRecords) return <NotFoundScreen subject='invoice' />;
	if (invoiceRecords.invoice.status !== 'active') {
		return <Redirect href={{ pathname: '/invoices/[id]', params: { id: invoiceId } }} />;
	}
	return <MessagePreview key={invoiceId} invoiceRecords={invoiceRecords} isInSeries={isInSeries} />;
}
