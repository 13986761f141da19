import { type ReactNode, useContext, useRef } from 'react';
import { View } from 'react-native';

import { PaidSeal } from '@/components/InvoiceDetail/PaidSeal';
import { AppText } from '@/components/ui/AppText';
import { LargeAmount } from '@/components/ui/LargeAmount';
import { ScrollContext } from '@/context/ScrollContext';
import { getBalance } from '@/domain/invoices/balance';
import { describeDaysLate, findPaidDate } from '@/domain/payments/paymentHistory';
import type { InvoiceRecords } from '@/domain/records/recordIndex';
import { useFormatter } from '@/hooks/useAppState';
import { countDaysBetween } from '@/utils/calendar';
import type { Formatter } from '@/utils/formatter';
import { joinDetails } from '@/utils/text';

interface PaidCardProps {
	invoiceRecords: InvoiceRecords;
	/** True when the invoice became paid on this screen. The card then scrolls into view. */
	isNewlyPaid: boolean;
}

function describeReceipt(invoiceRecords: InvoiceRecords, formatter: Formatter): string {
	const paidDate = findPaidDate(invoiceRecords);
	if (!paidDate) return 'Received';

	return joinDetails(
		`Received ${formatter.formatShortDate(paidDate)}`,
		describeDaysLate(countDaysBetween(invoiceRecords.invoice.dueDate, paidDate), formatter),
	);
}

export function PaidCard({ invoiceRecords, isNewlyPaid }: PaidCardProps): ReactNode {
	const formatter = useFormatter();
	const scrollToView = useContext(ScrollContext);
	const cardRef = useRef<View>(null);
	const { currency } = invoiceRecords.invoice;
	const { receivedMinor, writtenOffMinor } = getBalance(invoiceRecords);
	const writtenOffText = `${formatter.formatMoney(writtenOffMinor, currency)} written off`;

	function handleLayout(): void {
		if (isNewlyPaid && cardRef.current) scrollToView?.(cardRef.current);
	}

	return (
		<View
			ref={cardRef}
			onLayout={handleLayout}
			className='items-center overflow-hidden rounded-card bg-successSurface px-4 py-5'>
			<PaidSeal isAnimated={isNewlyPaid} />
			<AppText variant='label' color='success' className='mb-1 mt-1.5 text-center'>
				{writtenOffMinor > 0 ? joinDetails('Paid', writtenOffText) : 'Paid in full'}
			</AppText>
			<LargeAmount text={formatter.formatMoney(receivedMinor, currency)} />
			<AppText variant='caption' color='textMuted' className='text-center'>
				{describeReceipt(invoiceRecords, formatter)}
			</AppText>
		</View>
	);
}
