import type { ReactNode } from 'react';

import { ReportIllustration } from '@/components/Reports/ReportIllustration';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollContent } from '@/components/ui/ScrollContent';

export function LockedReports(): ReactNode {
	return (
		<ScrollContent>
			<EmptyState
				illustration={<ReportIllustration icon='lock-outline' />}
				title='Reports are part of Pro'
				message='See how late your money is, who owes most, what came in each month and what to expect next.'
			/>
		</ScrollContent>
	);
}
