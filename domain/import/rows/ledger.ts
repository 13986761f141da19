import { hasAmounts } from '@/domain/import/columns/arithmetic';
import { findUnusedColumns } from '@/domain/import/columns/profiles';
import type { ImportTable } from '@/domain/import/columns/table';
import type { RowGroup } from '@/domain/import/rows/rowGroups';
import { rejectFile } from '@/domain/import/sources/file';
import { type ColumnMapping, hasPaymentColumn } from '@/domain/import/vocabulary/fields';
import { parseKeywords, toKeyword } from '@/domain/import/vocabulary/keywords';
import { PAYMENT_TYPE_WORDS, TYPE_CODES } from '@/domain/import/vocabulary/statusWords';

// A ledger spreads an invoice over postings and payments, so that no row says what is owed.

const LEDGER_MESSAGE =
	"This is a ledger of transactions, which doesn't say what each invoice still owes. Export a list of invoices or an open invoices report instead.";
const RECEIVABLE_ACCOUNT =
	/receivable|debtors|forderungen|debiteuren|^(crediti v\S+ )?client(s|es|i)$/i;
const PAYMENT_TYPE_KEYWORDS = [
	...parseKeywords(PAYMENT_TYPE_WORDS),
	...[...TYPE_CODES.keys()].map(toKeyword),
];

/** Rejects a file with debits and credits, or with postings to receivables and to other accounts. */
export function assertNoPostings({ profiles }: ImportTable, columns: ColumnMapping): void {
	const hasDebitsAndCredits = (['debit', 'credit'] as const).every((concept) =>
		profiles.some((column) => column.header.concepts.includes(concept) && hasAmounts(column)),
	);
	const hasSeveralAccounts = findUnusedColumns(profiles, columns)
		.filter(({ header }) => header.concepts.includes('account'))
		.some(
			({ cells }) =>
				new Set(cells.filter(Boolean).map((cell) => RECEIVABLE_ACCOUNT.test(cell))).size > 1,
		);
	const hasInvoiceBalances = hasPaymentColumn(columns) && columns.amount !== undefined;
	if ((hasDebitsAndCredits || hasSeveralAccounts) && !hasInvoiceBalances)
		rejectFile(LEDGER_MESSAGE);
}

/** Rejects a file whose payments are rows of their own and show in no column of the invoices. */
export function assertNoUnappliedPayments(
	groups: readonly RowGroup[],
	columns: ColumnMapping,
): void {
	if (hasPaymentColumn(columns)) return;

	const hasPaymentRow = groups.some(
		({ status, values }) =>
			status === 'not_invoice' && PAYMENT_TYPE_KEYWORDS.includes(toKeyword(values.type ?? '')),
	);
	if (hasPaymentRow) rejectFile(LEDGER_MESSAGE);
}
