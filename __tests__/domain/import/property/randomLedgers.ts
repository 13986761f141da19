import fc from 'fast-check';

import { addCalendarDays } from '@/utils/calendar';

/** What is true of an invoice, whatever a file shows of it. */
export interface LedgerInvoice {
	client: string;
	number: string;
	issueDate: string;
	dueDate: string;
	netMinor: number;
	amountMinor: number;
	paidMinor: number;
	paidDate: string;
}

/** A ledger at two times. The later state has further payments and invoices. */
export interface Ledger {
	invoices: LedgerInvoice[];
	laterInvoices: LedgerInvoice[];
}

const CLIENTS = [
	'Alder Studio',
	'Birke & Söhne',
	'Café Aulne',
	'Lumen Labs, Inc.',
	'Total Fitness',
	'Oak',
];

const entryArbitrary = fc.record({
	client: fc.constantFrom(...CLIENTS),
	issueDayIndex: fc.integer({ min: 0, max: 120 }),
	termDays: fc.constantFrom(7, 14, 30, 60),
	// Payment after exactly a common term, in a column without a known name, is a due date to any reader.
	daysToPay: fc.constantFrom(2, 9, 17, 26, 38),
	netMinor: fc.oneof(
		fc.integer({ min: 2000, max: 900_000 }),
		fc.integer({ min: 1, max: 90 }).map((count) => count * 5000),
	),
	paidPercents: fc.tuple(fc.constantFrom(0, 0, 20, 50, 100, 100), fc.constantFrom(0, 50, 100)),
});

/** Without `hasPartPayments`, each invoice is unpaid or paid in full. */
export function getLedgerArbitrary(hasPartPayments: boolean): fc.Arbitrary<Ledger> {
	return fc
		.record({
			entries: fc.array(entryArbitrary, { minLength: 2, maxLength: 12 }),
			numberPrefix: fc.constantFrom('', '00', 'INV-', '2026/', 'RE'),
			taxPercent: fc.constantFrom(0, 7, 20),
		})
		.map(({ entries, numberPrefix, taxPercent }) => {
			const buildInvoices = (stateCount: number): LedgerInvoice[] =>
				entries.map(
					({ client, issueDayIndex, termDays, daysToPay, netMinor, paidPercents }, index) => {
						const issueDate = addCalendarDays('2026-09-15', issueDayIndex);
						const amountMinor = Math.round(netMinor * (1 + taxPercent / 100));
						const paidShare = Math.max(...paidPercents.slice(0, stateCount)) / 100;
						return {
							client,
							number: `${numberPrefix}${101 + index}`,
							issueDate,
							dueDate: addCalendarDays(issueDate, termDays),
							netMinor,
							amountMinor,
							paidMinor: Math.round(
								amountMinor * (hasPartPayments ? paidShare : Math.floor(paidShare)),
							),
							paidDate: addCalendarDays(issueDate, daysToPay),
						};
					},
				);
			return { invoices: buildInvoices(1).slice(0, -1), laterInvoices: buildInvoices(2) };
		});
}
