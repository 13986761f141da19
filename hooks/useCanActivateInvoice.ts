import { canActivateInvoice } from '@/domain/invoices/limits';
import { useAppState } from '@/hooks/useAppState';

export function useCanActivateInvoice(): boolean {
	return useAppState(({ records, context }) => canActivateInvoice(records.invoices, context.isPro));
}
