import { useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';

import { router, useNavigationContainerRef } from 'expo-router';

import { useAppStore, useServices } from '@/context/AppContext';
import { useCloseDialog } from '@/context/DialogContext';
import { useToast } from '@/context/ToastContext';
import { findInvoice } from '@/domain/records/recordIndex';
import { getInvoiceHref, openInvoice, returnToQueue, type StackRoute } from '@/hooks/navigation';

const DETAIL_ROUTE_NAME = '(stack)/invoices/[id]/index';

/** Reuses an open Invoice Detail. A screen that this closes asks before it discards edits. */
function showInvoice(invoiceId: string, routes: readonly StackRoute[]): void {
	const detailIndex = routes.findLastIndex(
		({ name, params }) => name === DETAIL_ROUTE_NAME && params?.id === invoiceId,
	);
	if (detailIndex >= 0) {
		const coveringCount = routes.length - 1 - detailIndex;
		if (coveringCount > 0) router.dismiss(coveringCount);
	} else if (routes.at(-1)?.name === DETAIL_ROUTE_NAME) {
		router.replace(getInvoiceHref(invoiceId));
	} else {
		openInvoice(invoiceId);
	}
}

/** Opens the invoice of a tapped notification. Mount it only after the records have loaded. */
export function useNoticeRouting(): void {
	const { notifier } = useServices();
	const { state } = useAppStore();
	const { showToast } = useToast();
	const closeDialog = useCloseDialog();
	const navigationRef = useNavigationContainerRef();

	const handleTap = useEffectEvent((invoiceId: string) => {
		closeDialog();
		Keyboard.dismiss();
		// Expo Router nests the app's stack in its one root route.
		const routes = navigationRef.current?.getRootState()?.routes[0]?.state?.routes ?? [];
		if (findInvoice(state.getState().records, invoiceId)) {
			showInvoice(invoiceId, routes);
		} else {
			if (routes.length > 1) returnToQueue();
			showToast({ kind: 'info', message: 'Invoice no longer exists' });
		}
	});

	useEffect(() => notifier.onTap(handleTap), [notifier]);
}
