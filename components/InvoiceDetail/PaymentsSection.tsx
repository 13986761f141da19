import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useConfirmPaymentDeletion } from '@/components/InvoiceDetail/useConfirmPaymentDeletion';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { InvoiceRecords } from '@/domain/records/recordIndex';
import { useFormatter } from '@/hooks/useAppState';
import type { Payment } from '@/types/records';
import { compareDates } from '@/utils/calendar';
import { joinDetails } from '@/utils/text';

interface PaymentsSectionProps {
	invoiceRecords: InvoiceRecords;
}

export function PaymentsSection({ invoiceRecords }: PaymentsSectionProps): ReactNode {
	const { invoice, payments } = invoiceRecords;
	const { formatMoney, formatShortDate } = useFormatter();
	const confirmDeletion = useConfirmPaymentDeletion(invoice);
	const newestFirst = [...payments].sort((first, second) => compareDates(second.date, first.date));

	function renderPayment(payment: Payment): ReactNode {
		const amount = formatMoney(payment.amountMinor, invoice.currency);
		const dateText = payment.isDateEstimated ? 'Date unknown' : formatShortDate(payment.date);
		return (
			<ListRow
				key={payment.id}
				icon='cash-check'
				tone='success'
				title={amount}
				subtitle={joinDetails(dateText, payment.note)}
				trailing={
					<IconButton
						icon='trash-can-outline'
						label={`Delete payment of ${amount}`}
						onPress={() => confirmDeletion(payment)}
					/>
				}
			/>
		);
	}

	return (
		<View>
			<SectionHeader title='Payments' />
			<RowGroup>{newestFirst.map(renderPayment)}</RowGroup>
		</View>
	);
}
