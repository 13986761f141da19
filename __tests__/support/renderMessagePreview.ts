import { buildInvoice } from '@/__tests__/support/builders';
import { renderApp, type RenderAppOptions } from '@/__tests__/support/renderApp';

/** Launches the app on Message Preview. The default invoice is EUR 1,000.00 and 20 days overdue. */
export function renderMessagePreview(options: RenderAppOptions = {}) {
	const route = '/invoices/invoice-1/message';
	return renderApp({ invoices: [buildInvoice()], now: '2027-03-21', route, ...options });
}
