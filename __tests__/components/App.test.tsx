import { buildInvoice, buildPromise } from '@/__tests__/support/builders';
import { advanceTime, returnToForeground } from '@/__tests__/support/deviceEvents';
import { pressButton } from '@/__tests__/support/interactions';
import { renderApp } from '@/__tests__/support/renderApp';
import { buildInvoices } from '@/__tests__/support/scenario';
import { getButton, getHeading, getQueueRows } from '@/__tests__/support/screenQueries';

const invoices = [buildInvoice()];

describe('App', () => {
	it('should show the stored invoices after a relaunch', async () => {
		const { relaunchApp } = await renderApp({ invoices: [buildInvoice({ number: 'INV-7' })] });

		await relaunchApp();

		expect(getButton(/, INV-7, /)).toBeOnTheScreen();
	});

	describe('date change', () => {
		it('should recompute the days overdue at midnight', async () => {
			const { services } = await renderApp({ invoices, now: '2027-03-01T23:59' });
			expect(getButton(/, Due today$/)).toBeOnTheScreen();

			services.setNow('2027-03-02T00:00:01');
			await advanceTime(61_000);

			expect(getButton(/, 1 day overdue$/)).toBeOnTheScreen();
		});

		it('should break an expired promise on return to the foreground', async () => {
			const promises = [buildPromise({ promisedDate: '2027-03-02' })];
			const { services } = await renderApp({ invoices, promises, now: '2027-03-02' });

			services.setNow('2027-03-03');
			await returnToForeground();

			expect(getButton('Follow up on promise')).toBeOnTheScreen();
		});
	});

	describe('deep link', () => {
		it.each([
			['/no/such/page', 'Page not found'],
			['/legal/constructor', 'Page not found'],
			['/settings/templates/unknown', 'Page not found'],
			['/reports/aging?bucket=1-7', 'Page not found'],
			['/invoices/%E0%A4%A', 'Invoice no longer exists'],
			['/invoices/unknown/edit', 'Invoice no longer exists'],
			['/invoices/unknown/message', 'Invoice no longer exists'],
			['/clients/unknown', 'Client no longer exists'],
			['/clients/unknown/payment', 'Client no longer exists'],
		])('should render %s with the title "%s"', async (route, expectedTitle) => {
			await renderApp({ route });

			expect(getHeading(expectedTitle)).toBeOnTheScreen();
		});

		it('should navigate from a not-found state to the Queue', async () => {
			await renderApp({ invoices, route: '/no/such/page' });

			await pressButton('Go to queue');

			expect(getQueueRows()).toEqual(['Needs action today', 'INV-1']);
		});

		it('should open Invoice Detail instead of a message for an archived invoice', async () => {
			const archivedInvoices = buildInvoices({ status: 'archived' });

			await renderApp({ invoices: archivedInvoices, route: '/invoices/invoice-1/message' });

			expect(getButton('Unarchive')).toBeOnTheScreen();
		});

		it.each([
			['/invoices/new', '/paywall'],
			['/settings/templates/friendly', '/paywall'],
			['/reports/aging?currency=EUR&bucket=8-30', '/reports'],
		])('should redirect %s to %s at the Free limit', async (route, expectedPathname) => {
			const activeInvoices = buildInvoices({}, {}, {});

			const { getPathname } = await renderApp({ invoices: activeInvoices, isPro: false, route });

			expect(getPathname()).toBe(expectedPathname);
		});
	});
});
