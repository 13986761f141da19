import { type ReactNode, useState } from 'react';

import { Redirect } from 'expo-router';

import { NotFoundScreen } from '@/components/App/NotFoundScreen';
import { SplitPaymentForm } from '@/components/SplitPayment/SplitPaymentForm';
import { getPayableInvoices } from '@/domain/payments/splitPayments';
import { findClient } from '@/domain/records/recordIndex';
import { useQueryContext, useRecords } from '@/hooks/useAppState';

interface SplitPaymentScreenProps {
	clientId: string;
}

export function SplitPaymentScreen({ clientId }: SplitPaymentScreenProps): ReactNode {
	const records = useRecords();
	const { today } = useQueryContext();
	const payables = getPayableInvoices(records, clientId, today);
	// Read once, so that the form stays mounted when its own save pays the last invoice.
	const [initialCurrency] = useState(payables[0]?.currency);
	const client = findClient(records, clientId);

	if (!client) return <NotFoundScreen subject='client' />;
	if (!initialCurrency) {
		return <Redirect href={{ pathname: '/clients/[id]', params: { id: clientId } }} />;
	}
	return (
		<SplitPaymentForm
			clientName={client.name}
			payables={payables}
			initialCurrency={initialCurrency}
		/>
	);
}
