import { type ReactNode, useState } from 'react';

import { Redirect, router } from 'expo-router';

import { InvoiceEditor } from '@/components/InvoiceForm/InvoiceEditor';
import { useServices } from '@/context/AppContext';
import { getNewInvoiceValues } from '@/domain/forms/invoiceForm';
import { getInvoiceHref, getPaywallHref } from '@/hooks/navigation';
import { useQueryContext, useRecords } from '@/hooks/useAppState';
import { useCanActivateInvoice } from '@/hooks/useCanActivateInvoice';

interface NewInvoiceScreenProps {
	clientId?: string;
}

export function NewInvoiceScreen({ clientId }: NewInvoiceScreenProps): ReactNode {
	const records = useRecords();
	const context = useQueryContext();
	const [invoiceId] = useState(useServices().createId);
	const [defaultValues] = useState(() => getNewInvoiceValues(records, clientId, context));
	// Read once: saving the last invoice that Free allows must not turn the form into the Paywall.
	const [canAddInvoice] = useState(useCanActivateInvoice());
	if (!canAddInvoice) return <Redirect href={getPaywallHref('limit')} />;

	return (
		<InvoiceEditor
			isNewInvoice
			invoiceId={invoiceId}
			defaultValues={defaultValues}
			onSaved={() => router.replace(getInvoiceHref(invoiceId))}
		/>
	);
}
