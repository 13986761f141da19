import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useConfirmDeletion } from '@/components/InvoiceDetail/useConfirmDeletion';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { IconCircle } from '@/components/ui/IconCircle';
import { RowSection } from '@/components/ui/RowSection';
import { Touchable } from '@/components/ui/Touchable';
import { WRITE_OFF_REASON_LABELS } from '@/domain/payments/writeOffs';
import type { InvoiceRecords } from '@/domain/records/recordIndex';
import { useFormatter } from '@/hooks/useAppState';
import { useLayout } from '@/hooks/useLayout';
import type { Payment, WriteOff } from '@/types/records';
import { compareDates } from '@/utils/calendar';
import type { Formatter } from '@/utils/formatter';
import { joinDetails } from '@/utils/text';

interface PaymentsSectionProps {
	invoiceRecords: InvoiceRecords;
	onEditPayment: (payment: Payment) => void;
}

function describePaymentDate(payment: Payment, { formatShortDate }: Formatter): string {
	if (payment.isDateEstimated) return 'Date unknown';
	const dateText = formatShortDate(payment.date);
	return payment.isDateApproximate ? `About ${dateText}` : dateText;
}

function renderTexts(title: string, details: string): ReactNode {
	return (
		<View className='flex-1'>
			<AppText variant='smallLabel'>{title}</AppText>
			<AppText variant='footnote' color='textMuted'>
				{details}
			</AppText>
		</View>
	);
}

/** Lists payments and write-offs, newest first. Renders nothing when there are none. */
export function PaymentsSection({
	invoiceRecords,
	onEditPayment,
}: PaymentsSectionProps): ReactNode {
	const { invoice, payments, writeOffs } = invoiceRecords;
	const formatter = useFormatter();
	const { isCompact, isTextLarge } = useLayout();
	const { confirmPaymentDeletion, confirmWriteOffDeletion } = useConfirmDeletion(invoice);
	const entries = [...writeOffs, ...payments].sort((first, second) =>
		compareDates(second.date, first.date),
	);
	if (entries.length === 0) return null;

	function renderPayment(payment: Payment): ReactNode {
		const amount = formatter.formatMoney(payment.amountMinor, invoice.currency);
		const details = joinDetails(describePaymentDate(payment, formatter), payment.note);
		return (
			<View key={payment.id} className='-mr-3 flex-row items-center gap-2'>
				<Touchable
					role='button'
					aria-label={`Edit payment of ${amount}, ${details}`}
					onPress={() => onEditPayment(payment)}
					className='flex-1 flex-row items-center gap-2.5 py-2 active:opacity-60'>
					{!isCompact && <IconCircle icon='cash-check' tone='success' />}
					{renderTexts(amount, details)}
					{!isTextLarge && <Icon name='pencil-outline' color='primary' />}
				</Touchable>
				<IconButton
					icon='trash-can-outline'
					label={`Delete payment of ${amount}`}
					isSmall
					onPress={() => confirmPaymentDeletion(payment)}
				/>
			</View>
		);
	}

	function renderWriteOff(writeOff: WriteOff): ReactNode {
		const { id, amountMinor, date, reason, note } = writeOff;
		const amount = formatter.formatMoney(amountMinor, invoice.currency);
		return (
			<View key={id} className='-mr-3 flex-row items-center gap-2.5 py-1.5'>
				{!isCompact && <IconCircle icon='cash-minus' />}
				{renderTexts(
					joinDetails(amount, WRITE_OFF_REASON_LABELS[reason]),
					joinDetails(formatter.formatShortDate(date), note),
				)}
				<IconButton
					icon='trash-can-outline'
					label={`Delete write-off of ${amount}`}
					isSmall
					onPress={() => confirmWriteOffDeletion(writeOff)}
				/>
			</View>
		);
	}

	return (
		<RowSection title={writeOffs.length > 0 ? 'Payments and write-offs' : 'Payments'}>
			{entries.map((entry) => ('reason' in entry ? renderWriteOff(entry) : renderPayment(entry)))}
		</RowSection>
	);
}
