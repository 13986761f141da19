import { router } from 'expo-router';

import { openPaywall } from '@/hooks/navigation';
import { useCanActivateInvoice } from '@/hooks/useCanActivateInvoice';

/** Returns a function that opens the form for a new invoice, or the Paywall at the Free limit. */
export function useOpenInvoiceForm(): (clientId?: string) => void {
	const canAddInvoice = useCanActivateInvoice();
	return (clientId) => {
		if (canAddInvoice) router.navigate({ pathname: '/invoices/new', params: { clientId } });
		else openPaywall('limit');
	};
}
