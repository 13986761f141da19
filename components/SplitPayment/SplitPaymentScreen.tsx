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
	// Read once, because the form's allocations refer to these invoices by index.
	const [payables] = useState(() => getPayableInvoices(records, clientId, today));
	const [initialPayable] = payables;
	const client = findClient(records, clientId);

	if (!client) return <NotFoundScreen subject='client' />;
	if (!initialPayable) {
		return <Redirect href={{ pathname: '/clients/[id]', params: { id: clientId } }} />;
	}
	return (
		<SplitPaymentForm
			clientName={client.name}
			payables={payables}
			initialPayable={initialPayable}
		/>
	);
}
