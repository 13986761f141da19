import type { ReactNode } from 'react';

import { ProBadge } from '@/components/Paywall/ProBadge';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import {
	describeDaysLate,
	getPaymentHistory,
	MIN_PAID_INVOICE_COUNT,
} from '@/domain/payments/paymentHistory';
import { openPaywall } from '@/hooks/navigation';
import { useQueryContext, useRecords } from '@/hooks/useAppState';
import { joinDetails } from '@/utils/text';

interface PaymentHistoryCardProps {
	clientId: string;
}

/** How the client pays, on Pro. It is absent without a median delay or a promise outcome. */
export function PaymentHistoryCard({ clientId }: PaymentHistoryCardProps): ReactNode {
	const { isPro, formatter } = useQueryContext();
	const { formatCount, formatNumber } = formatter;
	const history = getPaymentHistory(useRecords(), clientId);
	const { medianDaysLate, paidInvoiceCount, keptCount, brokenCount } = history;
	const promiseCount = keptCount + brokenCount;
	if (medianDaysLate === undefined && promiseCount === 0) return null;

	const promiseText = `${formatNumber(keptCount)} of ${formatCount(promiseCount, 'promise')} kept`;

	function renderRow(): ReactNode {
		if (!isPro) {
			return (
				<ListRow
					icon='history'
					title='Payment history'
					subtitle='When this client tends to pay'
					trailing={<ProBadge />}
					onPress={() => openPaywall('reports')}
				/>
			);
		}
		if (medianDaysLate === undefined) {
			return (
				<ListRow
					icon='handshake-outline'
					tone={brokenCount > 0 ? 'warning' : 'success'}
					title={promiseText}
					subtitle={`Usual delay shows after ${MIN_PAID_INVOICE_COUNT} paid invoices`}
				/>
			);
		}
		return (
			<ListRow
				icon='history'
				tone={medianDaysLate > 0 ? 'warning' : 'success'}
				title={`Usually pays ${describeDaysLate(medianDaysLate, formatter)}`}
				subtitle={joinDetails(
					formatCount(paidInvoiceCount, 'paid invoice'),
					promiseCount > 0 ? promiseText : undefined,
				)}
			/>
		);
	}

	return <RowGroup>{renderRow()}</RowGroup>;
}
