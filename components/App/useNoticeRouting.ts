import { useEffect, useEffectEvent } from 'react';

import { router, usePathname } from 'expo-router';

import { useAppStore, useServices } from '@/context/AppContext';
import { useToast } from '@/context/ToastContext';
import { findInvoice } from '@/domain/records/recordIndex';
import { returnToQueue } from '@/hooks/navigation';

/** Opens the invoice of a tapped notification. Mount it only after the records have loaded. */
export function useNoticeRouting(): void {
	const { notifier } = useServices();
	const { state } = useAppStore();
	const { showToast } = useToast();
	const pathname = usePathname();

	const handleTap = useEffectEvent((invoiceId: string) => {
		if (!findInvoice(state.getState().records, invoiceId)) {
			if (pathname !== '/') returnToQueue();
			showToast({ kind: 'info', message: 'Invoice no longer exists' });
		} else if (pathname !== `/invoices/${invoiceId}`) {
			router.push({ pathname: '/invoices/[id]', params: { id: invoiceId } });
		}
	});

	useEffect(() => notifier.onTap(handleTap), [notifier]);
}
