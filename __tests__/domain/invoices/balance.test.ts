import { buildInvoice, buildPayment, buildWriteOff } from '@/__tests__/support/builders';
import { getBalance } from '@/domain/invoices/balance';

describe('getBalance', () => {
	it('should divide the amount into received, written off and outstanding', () => {
		const balance = getBalance({
			invoice: buildInvoice({ amountMinor: 100_000 }),
			payments: [buildPayment({ amountMinor: 40_000 })],
			writeOffs: [buildWriteOff({ amountMinor: 1500 })],
		});

		expect(balance).toEqual({
			amountMinor: 100_000,
			receivedMinor: 40_000,
			writtenOffMinor: 1500,
			outstandingMinor: 58_500,
		});
	});
});
