import type { ReactNode } from 'react';

import { StepScreen } from '@/components/Import/StepScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { TaskProgress } from '@/components/ui/TaskProgress';
import { useFormatter } from '@/hooks/useAppState';

interface ReadingStepProps {
	rowCount: number;
	/** Absent for a short table, which is read before a message could be. */
	fraction?: number;
	onBack: () => void;
}

export function ReadingStep({ rowCount, fraction, onBack }: ReadingStepProps): ReactNode {
	const { formatCount } = useFormatter();
	const isLong = fraction !== undefined;
	return (
		<StepScreen
			title='Import invoices'
			onBack={onBack}
			footer={isLong && <TaskProgress label='Checking rows' fraction={fraction} />}>
			<ScrollContent>
				{isLong && (
					<EmptyState
						icon='table-search'
						title={formatCount(rowCount, 'row')}
						message="You'll see every change before anything is saved."
					/>
				)}
			</ScrollContent>
		</StepScreen>
	);
}
