import { uniqBy } from 'es-toolkit/array';

import type { RecordProblem, RecordType } from '@/domain/records/recordProblems';
import type { Recovery } from '@/domain/recovery/recoverRecords';
import { COLLECTION_NAMES, type Invoice } from '@/types/records';

export interface ProblemGroup extends Pick<RecordProblem, 'recordType' | 'repair'> {
	recordCount: number;
}

export interface RecoverySummary {
	/** Dropped records come first. */
	problemGroups: ProblemGroup[];
	canAffectBalances: boolean;
	/** The recovered invoices that are known to have lost something. */
	affectedInvoices: Invoice[];
}

const REPAIRS = ['dropped', 'replaced', 'corrected'] as const;
const RECORD_TYPES: RecordType[] = [...COLLECTION_NAMES, 'settings'];
const BALANCE_RECORD_TYPES: RecordType[] = ['invoices', 'payments', 'writeOffs'];

function countRecords(
	problems: readonly RecordProblem[],
	recordType: RecordType,
	repair: RecordProblem['repair'],
): number {
	const matches = problems.filter(
		(problem) => problem.recordType === recordType && problem.repair === repair,
	);
	// One invoice can need several corrections.
	if (recordType === 'invoices') return uniqBy(matches, (match) => match.invoiceId ?? match).length;
	if (repair !== 'dropped') return matches.length;

	// A dropped record that then got a placeholder counts only as replaced.
	return matches.length - countRecords(problems, recordType, 'replaced');
}

export function summarizeRecovery({ records, problems }: Recovery): RecoverySummary {
	const problemGroups = REPAIRS.flatMap((repair) =>
		RECORD_TYPES.map((recordType) => ({
			recordType,
			repair,
			recordCount: countRecords(problems, recordType, repair),
		})),
	);
	const affectedIds = new Set(problems.map(({ invoiceId }) => invoiceId));
	return {
		problemGroups: problemGroups.filter(({ recordCount }) => recordCount > 0),
		canAffectBalances: problems.some(
			({ recordType, isAmountMissing }) =>
				isAmountMissing || BALANCE_RECORD_TYPES.includes(recordType),
		),
		affectedInvoices: records.invoices.filter(({ id }) => affectedIds.has(id)),
	};
}
