import { buildClient, buildInvoice } from '@/__tests__/support/builders';
import type { RecordInput } from '@/dev/recordInput';
import { getMaxAmountMinor } from '@/utils/money';

const LONGEST_NAME =
	'The International Consortium of Independent Typefounders and Bookbinders Limited';

/** The longest name and number and the largest amount, in five currencies. */
export const EXTREME_RECORDS: RecordInput = {
	clients: [buildClient({ name: LONGEST_NAME })],
	invoices: ['USD', 'CAD', 'EUR', 'JPY', 'KWD'].map((currency, index) =>
		buildInvoice({
			id: `invoice-${index}`,
			number: `PROJECT-2026-DECEMBER-RETAINER-0000000${index}`,
			dueDate: '2026-12-01',
			createdAt: '2026-12-01T09:00:00Z',
			currency,
			amountMinor: getMaxAmountMinor(currency),
		}),
	),
};
