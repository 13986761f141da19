import { type Href, router } from 'expo-router';

import type { Channel } from '@/types/records';

export interface StackRoute {
	name: string;
	params?: { id?: string };
}

/** What led to the Paywall. It selects the headline. */
export type PaywallReason = 'limit' | 'sequence' | 'templates' | 'reports' | 'statement' | 'export';

export function getPaywallHref(reason?: PaywallReason): Href {
	return { pathname: '/paywall', params: { reason } };
}

export function getInvoiceHref(invoiceId: string): Href {
	return { pathname: '/invoices/[id]', params: { id: invoiceId } };
}

// `navigate` ignores the route that is already on top, so a double tap opens one screen.

export function openPaywall(reason?: PaywallReason): void {
	router.navigate(getPaywallHref(reason));
}

export function openInvoice(invoiceId: string): void {
	router.navigate(getInvoiceHref(invoiceId));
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
