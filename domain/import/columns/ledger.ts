import { hasAmounts } from '@/domain/import/columns/arithmetic';
import { hasConcept } from '@/domain/import/columns/headers';
import { hasPaymentColumn, type Layout } from '@/domain/import/columns/layout';
import { parseKeywords, toKeyword } from '@/domain/import/vocabulary/keywords';
import { PAYMENT_TYPE_WORDS, TYPE_CODES } from '@/domain/import/vocabulary/statusWords';

const RECEIVABLE_ACCOUNT =
	/receivable|debtors|forderungen|debiteuren|^(crediti v\S+ )?client(s|es|i)$/i;
const PAYMENT_TYPE_KEYWORDS = parseKeywords([PAYMENT_TYPE_WORDS, ...TYPE_CODES.keys()].join());

/** A ledger spreads an invoice over postings and payment rows, so that no row states what is owed. */
export function isLedger(layout: Layout): boolean {
	const { amount, credited, type, unusedColumns } = layout;
	if (amount && hasPaymentColumn(layout)) return false;

	const hasDebits = unusedColumns.some(
		(column) => hasConcept(column, 'debit') && hasAmounts(column),
	);
	if (hasDebits && credited && hasAmounts(credited)) return true;

	const hasPaymentRows = type?.cells.some((cell) =>
		PAYMENT_TYPE_KEYWORDS.includes(toKeyword(cell)),
	);
	if (hasPaymentRows && !hasPaymentColumn(layout)) return true;

	// Postings go to receivables and to other accounts.
	return unusedColumns
		.filter((column) => hasConcept(column, 'account'))
		.map(({ cells }) => cells.filter(Boolean).map((cell) => RECEIVABLE_ACCOUNT.test(cell)))
		.some((matches) => matches.includes(true) && matches.includes(false));
}
