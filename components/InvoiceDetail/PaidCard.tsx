import type { ReactNode } from 'react';
import { View } from 'react-native';

import Animated, { ZoomIn } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { getBalance } from '@/domain/invoices/balance';
import { describeDaysLate, findPaidDate } from '@/domain/payments/paymentHistory';
import type { InvoiceRecords } from '@/domain/records/recordIndex';
import { useFormatter } from '@/hooks/useAppState';
import { countDaysBetween } from '@/utils/calendar';
import { joinDetails } from '@/utils/text';

interface PaidCardProps {
	invoiceRecords: InvoiceRecords;
}

export function PaidCard({ invoiceRecords }: PaidCardProps): ReactNode {
	const formatter = useFormatter();
	const paidDate = findPaidDate(invoiceRecords);
	const { writtenOffMinor } = getBalance(invoiceRecords);
	const writtenOffText = `${formatter.formatMoney(writtenOffMinor, invoiceRecords.invoice.currency)} written off`;
	return (
		<View className='items-center rounded-card bg-successSurface p-5'>
			<Animated.View entering={ZoomIn.duration(350)}>
				<Icon name='check-decagram' size={56} color='success' />
			</Animated.View>
			<AppText variant='heading' color='success' className='mt-1 text-center'>
				{writtenOffMinor > 0 ? joinDetails('Paid', writtenOffText) : 'Paid in full'}
			</AppText>
			{paidDate !== undefined && (
				<AppText variant='caption' color='success' className='text-center'>
					{joinDetails(
						formatter.formatShortDate(paidDate),
						describeDaysLate(countDaysBetween(invoiceRecords.invoice.dueDate, paidDate), formatter),
					)}
				</AppText>
			)}
		</View>
	);
}
