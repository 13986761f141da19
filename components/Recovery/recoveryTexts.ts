import { PLACEHOLDER_CLIENT_NAME } from '@/domain/records/integrity';
import { RECORD_NOUNS, type RecordType } from '@/domain/records/recordProblems';
import type { ProblemGroup, RecoverySummary } from '@/domain/recovery/recoverySummary';
import type { Formatter } from '@/utils/formatter';

export const READ_FAILED_MESSAGE =
	"The device's storage didn't respond, and nothing was changed. If Retry doesn't help, restart your device.";

const MAX_LISTED_INVOICE_COUNT = 6;

export function describeRecordCount(
	recordType: RecordType,
	recordCount: number,
	{ formatCount }: Formatter,
): string {
	if (recordType === 'settings') return 'Your settings';
	return formatCount(recordCount, RECORD_NOUNS[recordType]);
}

export function describeRepair({ recordType, repair }: ProblemGroup): string {
	if (repair === 'dropped') return 'Will be left out';
	if (repair === 'replaced') return `Their invoices stay, under “${PLACEHOLDER_CLIENT_NAME}”`;
	return recordType === 'settings'
		? 'Unreadable ones go back to their defaults'
		: 'Kept, but a detail may have changed';
}

/** Returns undefined when there is nothing for the user to check. */
export function describeRecoveryWarning(
	{ canAffectBalances, affectedInvoices }: RecoverySummary,
	{ formatCount }: Formatter,
): string | undefined {
	if (!canAffectBalances && affectedInvoices.length === 0) return undefined;

	const numbers = affectedInvoices.slice(0, MAX_LISTED_INVOICE_COUNT).map(({ number }) => number);
	const unlistedCount = affectedInvoices.length - numbers.length;
	const others = unlistedCount > 0 ? ` and ${formatCount(unlistedCount, 'other')}` : '';
	const invoiceList = numbers.join(', ') + others;
	if (!canAffectBalances)
		return `Balances aren't affected. Check the follow-ups of ${invoiceList}.`;

	const advice = 'Some balances may be wrong. Check them before you send a reminder';
	return invoiceList ? `${advice}, starting with ${invoiceList}.` : `${advice}.`;
}
