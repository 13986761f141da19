import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { findOpenPromise } from '@/domain/promises/promiseState';
import type { InvoiceRecords } from '@/domain/records/recordIndex';
import { openMessage } from '@/hooks/navigation';

interface ActiveInvoiceActionsProps {
	invoiceRecords: InvoiceRecords;
	onRecordPromise: () => void;
	onLogPayment: () => void;
}

export function ActiveInvoiceActions({
	invoiceRecords: { invoice, promises },
	onRecordPromise,
	onLogPayment,
}: ActiveInvoiceActionsProps): ReactNode {
	return (
		<>
			<Button
				label='Prepare follow-up'
				icon='email-edit-outline'
				onPress={() => openMessage(invoice.id)}
			/>
			<View className='flex-row gap-2'>
				<Button
					label={findOpenPromise(promises) ? 'Edit promise' : 'Record promise'}
					icon='handshake-outline'
					variant='secondary'
					className='flex-1'
					onPress={onRecordPromise}
				/>
				<Button
					label='Log payment'
					icon='cash-plus'
					variant='secondary'
					className='flex-1'
					onPress={onLogPayment}
				/>
			</View>
		</>
	);
}
