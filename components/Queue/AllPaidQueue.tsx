import type { ReactNode } from 'react';

import { router } from 'expo-router';

import { QueuePrompt } from '@/components/Queue/QueuePrompt';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { TextButton } from '@/components/ui/TextButton';
import { useRecords } from '@/hooks/useAppState';

interface AllPaidQueueProps {
	onAddInvoice: () => void;
}

export function AllPaidQueue({ onAddInvoice }: AllPaidQueueProps): ReactNode {
	const isEveryInvoicePaid = useRecords().invoices.every(({ status }) => status === 'paid');
	return (
		<ScrollContent>
			<QueuePrompt />
			<EmptyState
				icon='check-decagram-outline'
				tone='success'
				title={isEveryInvoicePaid ? 'All paid' : 'Nothing to follow up'}
				message='Add your next invoice when you send it, and Dueward will watch its due date.'>
				<Button label='Add invoice' icon='plus' onPress={onAddInvoice} />
				<TextButton label='See past invoices' onPress={() => router.navigate('/search')} />
			</EmptyState>
		</ScrollContent>
	);
}
