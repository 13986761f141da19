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

/** One invoice can need several corrections. Any other problem stands for one record. */
function countRecords(problems: readonly RecordProblem[]): number {
	const recordKeys = problems.map((problem) =>
		problem.recordType === 'invoices' ? (problem.invoiceId ?? problem) : problem,
	);
	return new Set(recordKeys).size;
}

export function summarizeRecovery({ records, problems }: Recovery): RecoverySummary {
	const problemGroups = REPAIRS.flatMap((repair) =>
		RECORD_TYPES.map((recordType) => {
			const groupProblems = problems.filter(
				(problem) => problem.repair === repair && problem.recordType === recordType,
			);
			return { recordType, repair, recordCount: countRecords(groupProblems) };
		}),
	);
	const affectedIds = new Set(problems.map(({ invoiceId }) => invoiceId));
	return {
		problemGroups: problemGroups.filter(({ recordCount }) => recordCount > 0),
		canAffectBalances: problems.some(({ recordType }) => BALANCE_RECORD_TYPES.includes(recordType)),
		affectedInvoices: records.invoices.filter(({ id }) => affectedIds.has(id)),
	};
}
