import type { RowStatus } from '@/domain/import/vocabulary/statusWords';

export const EXCLUDED_STATUS_MESSAGES = {
	draft: "It hasn't been sent yet",
	void: 'It was canceled or written off',
	credit_note: "It isn't money owed to you",
	not_invoice: "It's a payment, a bill or a quote",
};

type ExcludedStatus = keyof typeof EXCLUDED_STATUS_MESSAGES;

export type SkippedReason = ExcludedStatus | 'invalid' | 'duplicate';

/** A row that is not imported, or all rows of such an invoice. */
export interface SkippedRow {
	lineNumbers: number[];
	clientName?: string;
	number?: string;
	reason: SkippedReason;
	/** The cause, in the user's words. */
	message: string;
}

function isExcludedStatus(status: RowStatus | undefined): status is ExcludedStatus {
	return status !== undefined && status in EXCLUDED_STATUS_MESSAGES;
}

/** Returns why a row with `status` is not money owed, if it is not. */
export function findExcludedStatus(
	status: RowStatus | undefined,
	shouldIncludeDrafts = false,
): ExcludedStatus | undefined {
	return isExcludedStatus(status) && !(status === 'draft' && shouldIncludeDrafts)
		? status
		: undefined;
}

const MAX_LISTED_LINE_COUNT = 3;

/** Returns `Line 4`, `Lines 4–7` or `Lines 4, 9, 12 and 2 more`. `lineNumbers` is ascending. */
export function describeLines(lineNumbers: readonly number[]): string {
	const [firstLine = 0] = lineNumbers;
	if (lineNumbers.length === 1) return `Line ${firstLine}`;

	const lastLine = firstLine + lineNumbers.length - 1;
	if (lineNumbers.at(-1) === lastLine) return `Lines ${firstLine}–${lastLine}`;

	const listedLines = `Lines ${lineNumbers.slice(0, MAX_LISTED_LINE_COUNT).join(', ')}`;
	const unlistedCount = lineNumbers.length - MAX_LISTED_LINE_COUNT;
	return unlistedCount > 0 ? `${listedLines} and ${unlistedCount} more` : listedLines;
}
