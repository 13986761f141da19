import { router } from 'expo-router';

import type { Channel } from '@/types/records';

/** What led to the Paywall. It selects the headline. */
export type PaywallReason = 'limit' | 'sequence' | 'templates' | 'reports' | 'statement' | 'export';

// `navigate` ignores the route that is already on top, so a double tap opens one screen.

export function openPaywall(reason?: PaywallReason): void {
	router.navigate({ pathname: '/paywall', params: { reason } });
}

export function openInvoice(invoiceId: string): void {
	router.navigate({ pathname: '/invoices/[id]', params: { id: invoiceId } });
}

/** Without `channel`, Message Preview opens on the client's last one. */
export function openMessage(invoiceId: string, channel?: Channel): void {
	router.navigate({ pathname: '/invoices/[id]/message', params: { id: invoiceId, channel } });
}

export function openClient(clientId: string): void {
	router.navigate({ pathname: '/clients/[id]', params: { id: clientId } });
}

export function returnToQueue(): void {
	router.dismissTo('/');
}

export function closeScreen(): void {
	if (router.canGoBack()) router.back();
	else router.replace('/');
}
