import {
	buildEventBase,
	buildClient,
	buildContext,
	buildPayment,
	buildPromise,
	buildWriteOff,
	type RecordOverrides,
} from '@/__tests__/support/builders';
import { getDocumentText } from '@/__tests__/support/documentText';
import { buildInvoices, createScenario } from '@/__tests__/support/scenario';
import { buildStatementFile, getUnpaidArchivedInvoices } from '@/domain/reports/statement';
import { type Invoice, type Pause } from '@/types/records';

const context = buildContext({ today: '2027-03-21' });

function buildStatement(overrides: RecordOverrides = {}) {
	const records = createScenario({ today: context.today, ...overrides }).getRecords();
	return buildStatementFile(records, 'client-1', context);
}

function getStatementText(overrides: RecordOverrides = {}) {
	return getDocumentText(buildStatement(overrides).html);
}

describe('buildStatementFile', () => {
	describe('heading', () => {
		it('should name the file after the client and the date', () => {
			expect(buildStatement().fileName).toBe('Statement Acme Studio 2027-03-21.pdf');
		});

		it("should include the sender's details when they are set", () => {
			const settings = { senderName: 'Northwind Design', paymentInstructions: 'Account 12345678' };

			expect(getStatementText({ settings })).toMatch(
				/From Northwind Design.*Payment instructions Account 12345678/,
			);
		});

		it('should have no label without a value', () => {
			expect(getStatementText()).not.toMatch(/From|Payment|undefined/);
		});
	});

	describe('open invoices', () => {
		it('should show the dates and amounts of a partly paid invoice', () => {
			expect(getStatementText({ payments: [buildPayment({ amountMinor: 40_000 })] })).toContain(
				'INV-1 Feb 1, 2027 Mar 1, 2027 20 days €1,000.00 €400.00 €600.00',
			);
		});

		it('should not count a paid amount as due', () => {
			const invoices = buildInvoices({ amountMinor: 17_360 }, { amountMinor: 8000 });
			const payments = [buildPayment({ amountMinor: 17_360 })];

			expect(getStatementText({ invoices, payments })).toContain('Balance due · EUR €80.00');
		});

		it('should total each currency separately', () => {
			const text = getStatementText({
				invoices: buildInvoices({}, {}, { currency: 'JPY', amountMinor: 8 }),
			});

			expect(text).toContain('Balance due · EUR €2,000.00');
			expect(text).toContain('Balance due · JPY ¥8 ');
		});

		it.each<Partial<Invoice>>([{ status: 'archived' }, { clientId: 'client-2' }])(
			'should omit an invoice with %j',
			(fields) => {
				expect(getStatementText({ invoices: buildInvoices({}, fields) })).not.toContain('INV-2');
			},
		);
	});

	describe('payments', () => {
		it('should list them oldest first with their total', () => {
			const payments = [
				buildPayment({ id: 'payment-1', date: '2027-03-10', amountMinor: 10_000 }),
				buildPayment({ id: 'payment-2', date: '2025-03-05', amountMinor: 5000 }),
			];

			expect(getStatementText({ payments })).toContain(
				'INV-1 Mar 5, 2025 €50.00 INV-1 Mar 10, 2027 €100.00 Total €150.00',
			);
		});

		it('should list the payment of a paid invoice for one year', () => {
			const payments = [buildPayment({ date: '2026-03-21', amountMinor: 100_000 })];

			expect(getStatementText({ payments })).toContain('INV-1 Mar 21, 2026 €1,000.00');
		});

		it('should omit an older payment of a paid invoice', () => {
			const payments = [buildPayment({ date: '2026-03-20', amountMinor: 100_000 })];

			expect(getStatementText({ payments })).not.toContain('INV-1');
		});

		it('should show a zero balance when there is nothing to list', () => {
			const payments = [buildPayment({ date: '2026-03-20', amountMinor: 100_000 })];

			expect(getStatementText({ payments })).toContain('Balance due · EUR €0.00');
		});

		it('should omit the payments of an archived invoice', () => {
			const invoices = buildInvoices({ status: 'archived' });

			expect(getStatementText({ invoices, payments: [buildPayment()] })).not.toContain('€400.00');
		});

		it('should not state an estimated date', () => {
			const payments = [buildPayment({ amountMinor: 40_000, isDateEstimated: true })];

			expect(getStatementText({ payments })).toContain('INV-1 – €400.00');
		});
	});

	describe('discounts and credits', () => {
		const writeOffs = [
			buildWriteOff(),
			buildWriteOff({ id: 'write-off-2', reason: 'credit', amountMinor: 8500 }),
		];

		it('should have their own column', () => {
			expect(getStatementText({ writeOffs })).toMatch(
				/Paid Credited Balance .* €1,000\.00 €0\.00 €100\.00 €900\.00/,
			);
		});

		it('should be listed apart from payments', () => {
			expect(getStatementText({ writeOffs })).toContain(
				'INV-1 Mar 1, 2027 Discount €15.00 INV-1 Mar 1, 2027 Credit €85.00 Total €100.00',
			);
		});
	});

	it("should be in the client's language", () => {
		expect(getStatementText({ clients: [buildClient({ language: 'nl' })] })).toContain(
			'Saldo INV-1 01-02-2027 01-03-2027 20 dagen €\u00a01.000,00',
		);
	});

	describe('user text', () => {
		const text = '<b>A & "B" \'C\' #1 100%\n🎨</b>';

		it.each<[string, RecordOverrides]>([
			['client name', { clients: [buildClient({ name: text })] }],
			['invoice number', { invoices: buildInvoices({ number: text }), payments: [buildPayment()] }],
			['reference', { invoices: buildInvoices({ reference: text }) }],
			['sender name', { settings: { senderName: text } }],
			['payment instructions', { settings: { paymentInstructions: text } }],
		])('should escape markup in the %s', (_field, overrides) => {
			const { html } = buildStatement(overrides);

			expect(html).toContain('&lt;b&gt;A &amp; &quot;B&quot; &#39;C&#39; #1 100%\n🎨&lt;/b&gt;');
			expect(html).not.toContain('<b>');
		});

		it('should contain no private note', () => {
			const note = 'Private remark';
			const pause: Pause = {
				reason: 'disputed',
				startDate: '2027-03-10',
				earlierDayCount: 0,
				resumeDate: '2027-04-01',
				note,
			};

			const { html } = buildStatement({
				clients: [buildClient({ contactNote: note })],
				invoices: buildInvoices({ notes: note, pause }),
				payments: [buildPayment({ note })],
				promises: [buildPromise({ note })],
				events: [{ ...buildEventBase(), kind: 'note', summary: note }],
			});

			expect(html).not.toContain(note);
		});
	});
});

describe('getUnpaidArchivedInvoices', () => {
	it.each<[string, number, RecordOverrides]>([
		['unpaid', 1, {}],
		['a bad debt', 1, { writeOffs: [buildWriteOff({ reason: 'bad_debt', amountMinor: 100_000 })] }],
		['paid', 0, { payments: [buildPayment({ amountMinor: 100_000 })] }],
	])('should count an archived invoice that is %s as %i', (_state, expectedCount, overrides) => {
		const scenario = createScenario({
			invoices: buildInvoices({ status: 'archived' }),
			...overrides,
		});

		expect(getUnpaidArchivedInvoices(scenario.getRecords(), 'client-1')).toHaveLength(
			expectedCount,
		);
	});
});
