import type { ReactNode } from 'react';

import { ProBadge } from '@/components/Paywall/ProBadge';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useShowDialog } from '@/context/DialogContext';
import {
	describeDaysLate,
	getPaymentHistory,
	MIN_PAID_INVOICE_COUNT,
} from '@/domain/payments/paymentHistory';
import { buildStatementFile, getUnpaidArchivedInvoices } from '@/domain/reports/statement';
import { openPaywall } from '@/hooks/navigation';
import { useQueryContext, useRecords } from '@/hooks/useAppState';
import { useSharePdf } from '@/hooks/useSharePdf';

interface ClientInsightsProps {
	clientId: string;
}

/** The Pro part of Client Detail: how the client pays, and their statement. */
export function ClientInsights({ clientId }: ClientInsightsProps): ReactNode {
	const records = useRecords();
	const context = useQueryContext();
	const showDialog = useShowDialog();
	const { isBusy, sharePdf } = useSharePdf();
	const { isPro, formatter } = context;
	const history = getPaymentHistory(records, clientId);
	const { medianDaysLate, paidInvoiceCount, keptCount } = history;
	const promiseCount = keptCount + history.brokenCount;

	function shareStatement(): void {
		sharePdf(
			() => buildStatementFile(records, clientId, context),
			"Couldn't create the statement, try again",
		);
	}

	function handleStatementPress(): void {
		if (!isPro) {
			openPaywall('statement');
			return;
		}
		const [omittedInvoice, ...otherInvoices] = getUnpaidArchivedInvoices(records, clientId);
		if (!omittedInvoice) {
			shareStatement();
			return;
		}
		const subject =
			otherInvoices.length === 0
				? `${omittedInvoice.number} is`
				: `${omittedInvoice.number} and ${formatter.formatCount(otherInvoices.length, 'other invoice')} are`;
		showDialog({
			title: 'Archived invoices are left out',
			message: `${subject} archived and unpaid. The statement's balance won't include that money.`,
			choices: [{ label: 'Share anyway', onPress: shareStatement }],
		});
	}

	function renderPaymentHistory(): ReactNode {
		if (paidInvoiceCount === 0) return null;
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
			const subtitle = `Shown after ${MIN_PAID_INVOICE_COUNT} paid invoices`;
			return <ListRow icon='history' title='Payment history' subtitle={subtitle} />;
		}
		return (
			<ListRow
				icon='history'
				tone={medianDaysLate > 0 ? 'warning' : 'success'}
				title={`Usually pays ${describeDaysLate(medianDaysLate, formatter)}`}
				subtitle={`Based on ${formatter.formatCount(paidInvoiceCount, 'paid invoice')}`}
			/>
		);
	}

	return (
		<RowGroup>
			{renderPaymentHistory()}
			{isPro && promiseCount > 0 && (
				<ListRow
					icon='handshake-outline'
					tone={keptCount === promiseCount ? 'success' : 'warning'}
					title={`${formatter.formatNumber(keptCount)} of ${formatter.formatCount(promiseCount, 'promise')} kept`}
				/>
			)}
			<ListRow
				icon='file-document-outline'
				title='Share statement'
				subtitle={isBusy ? 'Preparing the PDF…' : 'A PDF of open invoices and payments'}
				trailing={isPro ? undefined : <ProBadge />}
				onPress={handleStatementPress}
			/>
		</RowGroup>
	);
}
