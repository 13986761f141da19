import { type ReactNode, useState } from 'react';

import type { Appearance } from '@/components/Invoice/invoiceAppearance';
import { getSheetSubtitle, type InvoiceSheetProps } from '@/components/InvoiceSheets/invoiceSheet';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { type CallInput, validateCall } from '@/domain/followUp/calls';
import { useFormatter } from '@/hooks/useAppState';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useTask } from '@/hooks/useTask';

interface CallSheetProps extends InvoiceSheetProps {
	/** Also closes or replaces the sheet. */
	onSave: (input: CallInput) => Promise<void>;
}

interface OutcomeRow extends Appearance {
	outcome: CallInput['outcome'];
	title: string;
	subtitle: string;
}

const OUTCOME_ROWS: OutcomeRow[] = [
	{
		outcome: 'promised',
		title: 'Promised a date',
		subtitle: 'Follow-ups wait until then',
		icon: 'handshake-outline',
		tone: 'success',
	},
	{
		outcome: 'spoke',
		title: 'We spoke',
		subtitle: 'Counts as a follow-up',
		icon: 'phone-check-outline',
		tone: 'info',
	},
	{
		outcome: 'no_answer',
		title: 'No answer',
		subtitle: 'Try again later, or write instead',
		icon: 'phone-missed-outline',
		tone: 'neutral',
	},
];

export function CallSheet({ invoiceRecords, onSave, onClose }: CallSheetProps): ReactNode {
	const formatter = useFormatter();
	const { runTask } = useTask();
	const [note, setNote] = useState('');
	const { confirmDiscard } = useDiscardGuard(note !== '');
	const invoiceId = invoiceRecords.invoice.id;

	return (
		<Sheet
			title='How did the call go?'
			subtitle={getSheetSubtitle(invoiceRecords, formatter)}
			canSwipeToClose={note === ''}
			onClose={() => confirmDiscard(onClose)}>
			<TextField
				label='Note (optional)'
				placeholder='What was said'
				returnKeyType='done'
				value={note}
				error={validateCall({ note }).note}
				onChangeText={setNote}
			/>
			<RowGroup>
				{OUTCOME_ROWS.map(({ outcome, ...rowProps }) => (
					<ListRow
						key={outcome}
						{...rowProps}
						onPress={() => runTask(() => onSave({ invoiceId, outcome, note }))}
					/>
				))}
			</RowGroup>
		</Sheet>
	);
}
