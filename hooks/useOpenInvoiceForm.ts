import { router } from 'expo-router';

import { canActivateInvoice } from '@/domain/limits';
import { openPaywall } from '@/hooks/navigation';
import { useAppState } from '@/hooks/useAppState';

export function useCanActivateInvoice(): boolean {
	return useAppState(({ records, context }) => canActivateInvoice(records.invoices, context.isPro));
}

/** Returns a function that opens the form for a new invoice, or the Paywall at the Free limit. */
export function useOpenInvoiceForm(): (clientId?: string) => void {
	const canAddInvoice = useCanActivateInvoice();
	return (clientId) => {
		if (canAddInvoice) router.navigate({ pathname: '/invoices/new', params: { clientId } });
		else openPaywall('limit');
	};
}
