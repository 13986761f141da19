import { type ReactNode, useState } from 'react';

import { Redirect } from 'expo-router';

import { NotFoundScreen } from '@/components/App/NotFoundScreen';
import { MessagePreview } from '@/components/Message/MessagePreview';
import { getInvoiceHref } from '@/hooks/navigation';
import { useInvoiceRecords } from '@/hooks/useInvoiceRecords';
import type { Channel } from '@/types/records';

interface MessageScreenProps {
	invoiceId: string;
	initialChannel?: Channel;
	isInSeries: boolean;
}

export function MessageScreen({ invoiceId, ...previewProps }: MessageScreenProps): ReactNode {
	const invoiceRecords = useInvoiceRecords(invoiceId);
	// The preview handles an invoice that is paid while it is open.
	const [initialStatus] = useState(invoiceRecords?.invoice.status);

	if (!invoiceRecords) return <NotFoundScreen subject='invoice' />;
	if (initialStatus !== 'active') {
		return <Redirect href={getInvoiceHref(invoiceId)} />;
	}
	return <MessagePreview invoiceRecords={invoiceRecords} {...previewProps} />;
}
