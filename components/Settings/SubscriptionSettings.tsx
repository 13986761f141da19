import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowSection } from '@/components/ui/RowSection';
import { useServices } from '@/context/AppContext';
import { FREE_ACTIVE_INVOICE_LIMIT } from '@/domain/invoices/limits';
import { getActiveInvoices } from '@/domain/records/recordIndex';
import { openPaywall } from '@/hooks/navigation';
import { useAppState, useQueryContext, useRecords } from '@/hooks/useAppState';
import { useRestorePurchases } from '@/hooks/useRestorePurchases';
import { useTask } from '@/hooks/useTask';
import { toIsoDate } from '@/utils/calendar';

export function SubscriptionSettings(): ReactNode {
	const { billing } = useServices();
	const { isPro, formatter } = useQueryContext();
	const expiresAt = useAppState((state) => state.entitlement?.expiresAt);
	const activeCount = getActiveInvoices(useRecords().invoices).length;
	const { isRestoring, restorePurchases } = useRestorePurchases();
	const { runTask } = useTask();

	function handleManage(): void {
		runTask(() => billing.openSubscriptionManagement());
	}

	return (
		<RowSection title='Subscription'>
			{isPro ? (
				<ListRow
					icon='star-four-points-outline'
					tone='accent'
					title='Dueward Pro'
					subtitle={
						expiresAt && `Current period ends ${formatter.formatMediumDate(toIsoDate(expiresAt))}`
					}
					trailing={<Badge label='Active' tone='success' />}
					onPress={openPaywall}
				/>
			) : (
				<ListRow
					icon='star-four-points-outline'
					title='Free plan'
					subtitle={`${formatter.formatCount(activeCount, 'active invoice')}, limit ${FREE_ACTIVE_INVOICE_LIMIT}`}
					trailing={<Badge label='Upgrade' tone='accent' />}
					onPress={openPaywall}
				/>
			)}
			<ListRow
				icon='restore'
				title='Restore Purchases'
				subtitle={isRestoring ? 'Asking the store…' : undefined}
				trailing={null}
				onPress={restorePurchases}
			/>
			<ListRow
				icon='credit-card-outline'
				title='Manage subscription'
				trailing={<Icon name='open-in-new' color='textMuted' />}
				onPress={handleManage}
			/>
		</RowSection>
	);
}
