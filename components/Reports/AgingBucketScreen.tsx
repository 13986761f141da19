import type { ReactNode } from 'react';

import { Redirect } from 'expo-router';

import { NotFoundScreen } from '@/components/App/NotFoundScreen';
import { InvoiceRows } from '@/components/Invoice/InvoiceRows';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { getQueueItems } from '@/domain/followUp/queue';
import { sortInvoices } from '@/domain/invoices/invoiceOrder';
import { buildAgingBuckets } from '@/domain/reports/aging';
import { useQueryContext, useQueue } from '@/hooks/useAppState';
import { isCurrencyCode } from '@/utils/currencies';

interface AgingBucketScreenProps {
	currency: string;
	bucketId: string;
}

export function AgingBucketScreen({ currency, bucketId }: AgingBucketScreenProps): ReactNode {
	const { isPro, formatter } = useQueryContext();
	const balances = getQueueItems(useQueue()).filter(({ invoice }) => invoice.currency === currency);
	const bucket = buildAgingBuckets(balances).find(({ id }) => id === bucketId);
	if (!isPro) return <Redirect href='/reports' />;
	if (!bucket || !isCurrencyCode(currency)) return <NotFoundScreen subject='page' />;

	const title = bucket.id === 'not-due' ? bucket.label : `${bucket.label} overdue`;
	return (
		<Screen header={<ScreenHeader title={title} />}>
			<InvoiceRows
				invoices={sortInvoices(bucket.balances.map(({ invoice }) => invoice))}
				header={
					<SectionHeader
						title={formatter.formatCount(bucket.balances.length, 'invoice')}
						action={
							<AppText variant='amount'>
								{formatter.formatMoney(bucket.outstandingMinor, currency)}
							</AppText>
						}
					/>
				}
				emptyState={
					<EmptyState
						icon='check-all'
						tone='success'
						title='Nothing here'
						message='No active invoice is in this range.'
					/>
				}
			/>
		</Screen>
	);
}
