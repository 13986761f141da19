import type { ReactNode } from 'react';

import { useLocalSearchParams } from 'expo-router';

import { InvoiceDetailScreen } from '@/components/InvoiceDetail/InvoiceDetailScreen';

export default function InvoiceDetailRoute(): ReactNode {
	const { id } = useLocalSearchParams<{ id: string }>();
	return <InvoiceDetailScreen invoiceId={id} />;
}
