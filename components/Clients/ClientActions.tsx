import type { ReactNode } from 'react';

import { router } from 'expo-router';

import { useShareStatement } from '@/components/Clients/useShareStatement';
import { Button } from '@/components/ui/Button';
import { type QuietAction, QuietActions } from '@/components/ui/QuietActions';
import { getClientInvoices } from '@/domain/records/recordIndex';
import { useQueryContext, useRecords } from '@/hooks/useAppState';
import { useOpenInvoiceForm } from '@/hooks/useOpenInvoiceForm';

interface ClientActionsProps {
	clientId: string;
}

export function ClientActions({ clientId }: ClientActionsProps): ReactNode {
	const { isPro } = useQueryContext();
	const openInvoiceForm = useOpenInvoiceForm();
	const { isBusy, shareStatement } = useShareStatement(clientId);
	const invoices = getClientInvoices(useRecords(), clientId);

	const invoiceAction: QuietAction = {
		label: 'Add invoice',
		icon: 'plus',
		onPress: () => openInvoiceForm(clientId),
	};
	const statementAction: QuietAction = {
		label: 'Share statement',
		icon: isPro ? 'file-document-outline' : 'lock-outline',
		onPress: shareStatement,
		isBusy,
	};

	function handleLogPayment(): void {
		router.navigate({ pathname: '/clients/[id]/payment', params: { id: clientId } });
	}

	if (invoices.some(({ status }) => status === 'active')) {
		return (
			<>
				<Button label='Log payment' icon='cash-plus' onPress={handleLogPayment} />
				<QuietActions actions={[invoiceAction, statementAction]} />
			</>
		);
	}
	return (
		<>
			<Button {...invoiceAction} />
			{invoices.length > 0 && <QuietActions actions={[statementAction]} />}
		</>
	);
}
