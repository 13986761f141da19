import { screen } from '@testing-library/react-native';

import { buildEventBase, buildPayment, buildPromise } from '@/__tests__/support/builders';
import {
	enterText,
	pressButton,
	pressMenuItem,
	pressRadio,
	runAction,
} from '@/__tests__/support/interactions';
import { type RenderAppOptions, renderInvoiceDetail } from '@/__tests__/support/renderApp';
import { buildInvoices } from '@/__tests__/support/scenario';

describe('correcting', () => {
	describe('a payment', () => {
		async function reduceFullPayment(options: RenderAppOptions = {}) {
			await renderInvoiceDetail({ payments: [buildPayment({ amountMinor: 100_000 })], ...options });
			await pressButton(/^Edit payment of €1,000\.00/);
			await enterText('Amount', '100');
			await pressButton('Save payment');
		}

		it('should update the balance', async () => {
			await reduceFullPayment();

			expect(screen.getByText('€900.00')).toBeOnTheScreen();
		});

		it('should be undoable', async () => {
			await reduceFullPayment();

			await pressButton('Undo');

			expect(screen.getByText('Paid in full')).toBeOnTheScreen();
		});

		it('should keep its written-off remainder when only the method changes', async () => {
			const payment = buildPayment({ amountMinor: 98_500 });
			const { id: paymentId, invoiceId, date, createdAt } = payment;
			const writeOff = { id: 'write-off-1', paymentId, invoiceId, date, createdAt };
			await renderInvoiceDetail({
				payments: [payment],
				writeOffs: [{ ...writeOff, reason: 'discount', amountMinor: 1500 }],
			});

			await pressButton(/^Edit payment of €985\.00/);
			await enterText('Method (optional)', 'Wire');
			await pressButton('Save payment');

			expect(screen.getByText('Paid · €15.00 written off')).toBeOnTheScreen();
		});

		it('should offer to archive the invoice at the Free limit', async () => {
			await reduceFullPayment({ invoices: buildInvoices({}, {}, {}, {}), isPro: false });

			await pressButton('Save and archive');

			expect(screen.getByText('Archived')).toBeOnTheScreen();
		});
	});

	describe('a note', () => {
		async function openNote() {
			await renderInvoiceDetail({
				events: [{ ...buildEventBase(), kind: 'note', summary: 'Caled' }],
			});
			await pressButton('Caled');
		}

		it('should replace its text', async () => {
			await openNote();

			await enterText('Note', 'Called');
			await pressButton('Save note');

			expect(screen.getByText(/^Call?ed$/)).toHaveTextContent('Called');
		});

		it('should delete it', async () => {
			await openNote();

			await pressButton('Delete note');

			expect(screen.queryByText('Caled')).toBeNull();
		});
	});

	describe('a broken promise', () => {
		const options = { promises: [buildPromise({ promisedDate: '2027-03-10' })], now: '2027-03-12' };

		it('should reopen it with a later date', async () => {
			const { store } = await renderInvoiceDetail(options);
			await pressButton('Edit promise');

			await pressRadio('End of month');
			await pressButton('Save promise');

			expect(store.state.getState().records.promises).toMatchObject([
				{ state: 'open', promisedDate: '2027-03-31' },
			]);
		});

		it('should clear it from the menu', async () => {
			await renderInvoiceDetail(options);
			await pressMenuItem('Edit broken promise');

			await pressButton('Clear promise');

			expect(screen.queryByText(/broken/)).toBeNull();
		});

		it('should leave it broken when a new promise is recorded instead', async () => {
			const { store } = await renderInvoiceDetail(options);

			await pressButton('Record promise');
			await pressButton('Save promise');

			expect(store.state.getState().records.promises).toMatchObject([
				{ state: 'broken' },
				{ state: 'open' },
			]);
		});

		it('should need no action after a wrong clock is set back', async () => {
			const { services, store } = await renderInvoiceDetail(options);

			services.setNow('2027-03-02');
			await runAction(store.actions.refreshApp);

			expect(screen.queryByText(/broken/)).toBeNull();
		});
	});
});
