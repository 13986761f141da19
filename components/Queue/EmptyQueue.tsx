import type { ReactNode } from 'react';

import { router } from 'expo-router';

import { QueueIllustration } from '@/components/Queue/QueueIllustration';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { TextButton } from '@/components/ui/TextButton';
import { useLayout } from '@/hooks/useLayout';

interface EmptyQueueProps {
	onAddInvoice: () => void;
}

export function EmptyQueue({ onAddInvoice }: EmptyQueueProps): ReactNode {
	const { isCompact } = useLayout();
	return (
		<ScrollContent>
			<EmptyState
				illustration={!isCompact && <QueueIllustration />}
				icon={isCompact ? 'email-check-outline' : undefined}
				title='No invoices yet'
				message='Add an unpaid invoice and see each morning who to follow up with, and what to say.'>
				<Button label='Add invoice' icon='plus' onPress={onAddInvoice} />
				<TextButton label='Import invoices' onPress={() => router.navigate('/import')} />
			</EmptyState>
			<AppText variant='footnote' color='textMuted' className='text-center'>
				Dueward does not give accounting or legal advice.
			</AppText>
		</ScrollContent>
	);
}
