import { buildRecords } from '@/__tests__/support/builders';
import { buildInvoices } from '@/__tests__/support/scenario';
import {
	choosePaymentTerm,
	resolveInvoiceTerms,
	type TermChoices,
} from '@/domain/forms/invoiceTerms';

const TODAY = '2027-03-21';

function resolveFirstTerms(choices: TermChoices) {
	return resolveInvoiceTerms(buildRecords(), undefined, choices, TODAY);
}

describe('resolveInvoiceTerms', () => {
	describe('dates', () => {
		it.each<[TermChoices, string, string]>([
			[{}, '2027-03-21', '2027-04-20'],
			[{ dueDate: '2027-03-20' }, '2027-02-18', '2027-03-20'],
			[{ dueDate: '2027-03-21' }, '2027-03-21', '2027-03-21'],
			[{ dueDate: '2027-03-12', termDays: 7 }, '2027-03-05', '2027-03-12'],
			[{ issueDate: '2027-03-01' }, '2027-03-01', '2027-03-31'],
			[{ issueDate: '2027-03-15', dueDate: '2027-03-12' }, '2027-03-15', '2027-03-12'],
		])('should resolve %j as issued on %s, due on %s', (choices, issueDate, dueDate) => {
			expect(resolveFirstTerms(choices)).toMatchObject({ issueDate, dueDate });
		});
	});

	describe('defaults', () => {
		const records = buildRecords({
			invoices: buildInvoices(
				{ clientId: 'client-1', currency: 'CHF', issueDate: '2027-01-10', dueDate: '2027-01-17' },
				{ clientId: 'client-1', currency: 'EUR', issueDate: '2027-01-01', dueDate: '2027-03-01' },
				{ clientId: 'client-2', currency: 'GBP', issueDate: '2027-02-01', dueDate: '2027-02-15' },
			),
			settings: { lastCurrency: 'GBP' },
		});

		it("should use the client's last invoice", () => {
			expect(resolveInvoiceTerms(records, 'client-1', {}, TODAY)).toMatchObject({
				currency: 'CHF',
				dueDate: '2027-03-28',
			});
		});

		it.each([undefined, 'client-without-invoices'])(
			'should use the last terms for clientId %s',
			(clientId) => {
				expect(resolveInvoiceTerms(records, clientId, {}, TODAY)).toMatchObject({
					currency: 'GBP',
					dueDate: '2027-04-04',
				});
			},
		);

		it("should prefer the user's choices to the client's last invoice", () => {
			const choices = { currency: 'JPY', termDays: 0 };
			expect(resolveInvoiceTerms(records, 'client-1', choices, TODAY)).toMatchObject({
				currency: 'JPY',
				dueDate: '2027-03-21',
			});
		});
	});
});

describe('choosePaymentTerm', () => {
	it.each<[TermChoices, string, string]>([
		[{ dueDate: '2027-03-15' }, '2027-03-01', '2027-03-15'],
		[{ dueDate: '2027-03-25' }, '2027-03-21', '2027-04-04'],
		[{ issueDate: '2027-02-01', dueDate: '2027-03-15' }, '2027-02-01', '2027-02-15'],
	])(
		'should resolve 14 days after %j as issued on %s, due on %s',
		(choices, issueDate, dueDate) => {
			expect(resolveFirstTerms(choosePaymentTerm(choices, 14, TODAY))).toMatchObject({
				issueDate,
				dueDate,
			});
		},
	);
});
