import type { ReactNode } from 'react';

import { useLocalSearchParams } from 'expo-router';

import { NewInvoiceScreen } from '@/components/InvoiceForm/NewInvoiceScreen';

export default function NewInvoiceRoute(): ReactNode {
	const { clientId } = useLocalSearchParams<{ clientId?: string }>();
	return <NewInvoiceScreen clientId={clientId} />;
}
