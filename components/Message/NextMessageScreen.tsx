import type { ReactNode } from 'react';
import { View } from 'react-native';

import { router } from 'expo-router';

import { InvoiceRow } from '@/components/Invoice/InvoiceRow';
import { RowChip } from '@/components/Invoice/RowChip';
import { getActionChip } from '@/components/Queue/actionChip';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { QuietActions } from '@/components/ui/QuietActions';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { type DailyProgress, describePosition } from '@/domain/followUp/dailyProgress';
import { closeScreen } from '@/hooks/navigation';
import { useQueryContext } from '@/hooks/useAppState';

interface NextMessageScreenProps {
	progress: DailyProgress;
	/** True when "Already paid?" settled the previous invoice. */
	isAfterPayment: boolean;
}

/** Follows a message, a call or a full payment while another invoice needs a message today. */
export function NextMessageScreen({ progress, isAfterPayment }: NextMessageScreenProps): ReactNode {
	const { nextItem, sentCount, totalCount } = progress;
	const context = useQueryContext();
	const { formatCount, formatNumber } = context.formatter;
	// The count returns to 0 when the screen stays open past midnight.
	const progressTitle =
		sentCount > 0 ? `${formatNumber(sentCount)} followed up today` : 'Pick up where you left off';

	function handleNext(): void {
		const params = { id: nextItem.invoice.id, series: 'true' };
		router.replace({ pathname: '/invoices/[id]/message', params });
	}

	return (
		<Screen
			header={<ScreenHeader title='Follow-up' />}
			isFooterGuardedOnMount
			footer={
				<>
					<Button label='Next message' icon='arrow-right' onPress={handleNext} />
					<QuietActions
						actions={[{ label: 'Done for now', icon: 'check', onPress: closeScreen }]}
					/>
				</>
			}>
			<ScrollContent>
				<View>
					<EmptyState
						icon={isAfterPayment ? 'cash-check' : 'email-check-outline'}
						tone='success'
						title={isAfterPayment ? 'Paid in full' : progressTitle}
						message={`${formatCount(totalCount - sentCount, 'more invoice')} to follow up.`}>
						{sentCount > 0 && <ProgressBar value={sentCount} total={totalCount} color='success' />}
					</EmptyState>
					<SectionHeader
						title='Up next'
						badge={<Badge label={describePosition(progress, context.formatter)} />}
					/>
					<Card className='px-3.5'>
						<InvoiceRow balance={nextItem} clientName={nextItem.client.name} isProminent>
							<RowChip
								{...getActionChip(nextItem.action, context)}
								invoiceNumber={nextItem.invoice.number}
								isProminent
								onPress={handleNext}
							/>
						</InvoiceRow>
					</Card>
				</View>
			</ScrollContent>
		</Screen>
	);
}
