import { type ReactNode, useMemo } from 'react';

import {
	describeRecordCount,
	describeRecoveryWarning,
	describeRepair,
} from '@/components/Recovery/recoveryTexts';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowSection } from '@/components/ui/RowSection';
import type { RecordType } from '@/domain/records/recordProblems';
import { summarizeRecovery } from '@/domain/recovery/recoverySummary';
import { useFormatter } from '@/hooks/useAppState';
import type { StorageInspection } from '@/store/recordWriter';
import { COLLECTION_NAMES } from '@/types/records';

interface RecoveryReportProps {
	inspection: StorageInspection;
	isNewerFormat: boolean;
}

const RECORD_ICONS: Record<RecordType, IconName> = {
	clients: 'account-outline',
	invoices: 'file-document-outline',
	payments: 'cash',
	writeOffs: 'close-circle-outline',
	promises: 'handshake-outline',
	events: 'history',
	templates: 'message-text-outline',
	settings: 'cog-outline',
};

export function RecoveryReport({ inspection, isNewerFormat }: RecoveryReportProps): ReactNode {
	const formatter = useFormatter();
	const summary = useMemo(() => summarizeRecovery(inspection), [inspection]);
	const warning = describeRecoveryWarning(summary, formatter);
	const { records, canBeTransient } = inspection;
	const isComplete = summary.problemGroups.length === 0 && !isNewerFormat;
	const invoiceCount = records.invoices.length;
	const otherCounts = COLLECTION_NAMES.filter(
		(name) => name !== 'invoices' && records[name].length > 0,
	).map((name) => describeRecordCount(name, records[name].length, formatter));

	return (
		<>
			<AppText color='textMuted'>
				{isComplete && 'Every record that was found can be read. '}
				Nothing on this device changes until you choose.
			</AppText>
			{isNewerFormat && (
				<Banner
					icon='update'
					tone='warning'
					message='A newer version of Dueward saved these records. Update the app instead, or you lose what that version added.'
				/>
			)}
			{canBeTransient && (
				<Banner
					icon='restart'
					message="Part of the storage didn't respond. Restarting your device may bring it back, so try that first."
				/>
			)}
			{!!warning && invoiceCount > 0 && (
				<Banner
					icon={summary.canAffectBalances ? 'alert-outline' : 'information-outline'}
					tone={summary.canAffectBalances ? 'warning' : 'info'}
					message={warning}
				/>
			)}
			<RowSection title='Can be read'>
				<ListRow
					icon={invoiceCount > 0 ? 'check-all' : 'file-question-outline'}
					tone={invoiceCount > 0 ? 'success' : 'neutral'}
					title={invoiceCount > 0 ? formatter.formatCount(invoiceCount, 'invoice') : 'No invoices'}
					subtitle={otherCounts.join(', ')}
				/>
			</RowSection>
			{summary.problemGroups.length > 0 && (
				<RowSection title="Can't be read">
					{summary.problemGroups.map((group) => (
						<ListRow
							key={`${group.recordType} ${group.repair}`}
							icon={RECORD_ICONS[group.recordType]}
							tone={group.repair === 'dropped' ? 'danger' : 'warning'}
							title={describeRecordCount(group.recordType, group.recordCount, formatter)}
							subtitle={describeRepair(group)}
						/>
					))}
				</RowSection>
			)}
		</>
	);
}
