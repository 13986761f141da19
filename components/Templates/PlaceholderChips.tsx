import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { getStagePlaceholders, type Placeholder } from '@/domain/messages/templates';
import type { MessageStage } from '@/types/records';

interface PlaceholderChipsProps {
	stage: MessageStage;
	onInsert: (placeholder: Placeholder) => void;
}

const PLACEHOLDER_LABELS: Record<Placeholder, string> = {
	client: 'Client',
	client_full: 'Name with legal suffix',
	invoice: 'Number and reference',
	number: 'Invoice number',
	reference: 'Reference',
	amount: 'Amount',
	due_date: 'Due date',
	when_due: 'When due',
	days_overdue: 'Days overdue',
	pay_by: 'Pay by',
	promised_date: 'Promised date',
	promised_amount: 'Promised amount',
	payment_thanks: 'Thanks for payments',
	last_reminder: 'Last reminder',
	invoice_list: 'Invoice list',
	payment_instructions: 'Payment instructions',
	sign_off: 'Sign-off and name',
	signature: 'Your name',
};

/** One scrolling row, so that the template and its preview stay close together. */
export function PlaceholderChips({ stage, onInsert }: PlaceholderChipsProps): ReactNode {
	return (
		<ScrollView
			horizontal
			showsHorizontalScrollIndicator={false}
			keyboardShouldPersistTaps='handled'
			className='-mx-4 -my-1.5 grow-0'
			contentContainerClassName='gap-2 px-4'>
			{getStagePlaceholders(stage).map((placeholder) => (
				<Chip
					key={placeholder}
					label={PLACEHOLDER_LABELS[placeholder]}
					icon='plus'
					hint='Inserts it at the cursor'
					onPress={() => onInsert(placeholder)}
				/>
			))}
		</ScrollView>
	);
}
