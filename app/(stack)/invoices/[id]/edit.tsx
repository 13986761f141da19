import type { ReactNode } from 'react';

import { useLocalSearchParams } from 'expo-router';

import { EditInvoiceScreen } from '@/components/InvoiceForm/EditInvoiceScreen';

export default function EditInvoiceRoute(): ReactNode {
	const { id } = useLocalSearchParams<{ id: string }>();
	return <EditInvoiceScreen invoiceId={id} />;
}
