import type { RecordCollections } from '@/types/records';

/** A collection, or the settings. */
export type RecordType = keyof RecordCollections;

export interface RecordProblem {
	recordType: RecordType;
	/** What recovery does about it. `replaced` means that a placeholder is added for the record. */
	repair: 'dropped' | 'corrected' | 'replaced';
	/** A clause for the user, such as `invoice 12 has no client`. */
	description: string;
	/** The invoice whose details or balance the user should check after the repair. */
	invoiceId?: string;
	/** Set for a history item whose payment or write-off is missing. */
	isAmountMissing?: boolean;
}

/** Returns to accept the repair of the problem, or throws to refuse the records. */
export type ProblemHandler = (problem: RecordProblem) => void;

export class InvalidRecordsError extends Error {
	override name = 'InvalidRecordsError';

	constructor(readonly problem: RecordProblem) {
		super(`${problem.recordType} failed a check: ${problem.description}`);
	}
}

/** The user's word for one record. Each takes a plain `s` in the plural. */
export const RECORD_NOUNS: Record<RecordType, string> = {
	clients: 'client',
	invoices: 'invoice',
	payments: 'payment',
	writeOffs: 'write-off',
	promises: 'promise',
	events: 'history item',
	templates: 'template',
	settings: 'setting',
};

export function throwProblem(problem: RecordProblem): never {
	throw new InvalidRecordsError(problem);
}

export function createUnreadableProblem(recordType: RecordType): RecordProblem {
	const description = `some ${RECORD_NOUNS[recordType]}s can't be read`;
	return { recordType, repair: 'dropped', description };
}
