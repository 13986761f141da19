import type { ReactNode } from 'react';

import { LockedReports } from '@/components/Reports/LockedReports';
import { ProReports } from '@/components/Reports/ProReports';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { openPaywall } from '@/hooks/navigation';
import { useQueryContext } from '@/hooks/useAppState';

export function ReportsScreen(): ReactNode {
	const { isPro } = useQueryContext();
	return (
		<Screen
			header={<ScreenHeader title='Reports' />}
			footer={
				!isPro && (
					<Button
						label='Unlock with Pro'
						icon='lock-open-variant-outline'
						onPress={() => openPaywall('reports')}
					/>
				)
			}>
			{isPro ? <ProReports /> : <LockedReports />}
		</Screen>
	);
}
