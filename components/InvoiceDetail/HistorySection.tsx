import type { ReactNode } from 'react';
import { View } from 'react-native';

import { upperFirst } from 'es-toolkit/string';

import { type Appearance, STAGE_APPEARANCES } from '@/components/Invoice/invoiceAppearance';
import { HistoryRow } from '@/components/InvoiceDetail/HistoryRow';
import { IconButton } from '@/components/ui/IconButton';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TextButton } from '@/components/ui/TextButton';
import { useActions } from '@/context/AppContext';
import { useShowDialog } from '@/context/DialogContext';
import { describeEvent } from '@/domain/history/eventDescriptions';
import { getContacts, getEventDate, sortEventsNewestFirst } from '@/domain/history/events';
import type { InvoiceRecords } from '@/domain/records/recordIndex';
import { useFormatter } from '@/hooks/useAppState';
import { useSavedToast } from '@/hooks/useSavedToast';
import { useTask } from '@/hooks/useTask';
import type { FollowUpEvent } from '@/types/records';
import { toIsoDate } from '@/utils/calendar';

interface HistorySectionProps {
	invoiceRecords: InvoiceRecords;
	/** Called without `eventId` to add a note. */
	onOpenNote: (eventId?: string) => void;
}

const IMPORT_APPEARANCE: Appearance = { icon: 'file-import-outline', tone: 'neutral' };

const EVENT_APPEARANCES: Record<FollowUpEvent['kind'], Appearance> = {
	reminder_sent: { icon: 'email-check-outline', tone: 'neutral' },
	promise_recorded: { icon: 'handshake-outline', tone: 'neutral' },
	promise_broken: STAGE_APPEARANCES.promise_follow_up,
	promise_kept: { icon: 'handshake-outline', tone: 'success' },
	promise_cleared: { icon: 'calendar-remove-outline', tone: 'neutral' },
	payment_logged: { icon: 'cash-check', tone: 'neutral' },
	written_off: { icon: 'cash-minus', tone: 'neutral' },
	paused: { icon: 'pause-circle-outline', tone: 'neutral' },
	resumed: { icon: 'play-circle-outline', tone: 'neutral' },
	call_logged: { icon: 'phone-outline', tone: 'neutral' },
	client_changed: { icon: 'account-switch-outline', tone: 'neutral' },
	amount_changed: IMPORT_APPEARANCE,
	due_date_changed: IMPORT_APPEARANCE,
	issue_date_changed: IMPORT_APPEARANCE,
	reference_changed: IMPORT_APPEARANCE,
	voided: IMPORT_APPEARANCE,
	unvoided: IMPORT_APPEARANCE,
	payment_reversed: IMPORT_APPEARANCE,
	untyped: { icon: 'history', tone: 'neutral' },
	note: { icon: 'note-text-outline', tone: 'neutral' },
};

export function HistorySection({ invoiceRecords, onOpenNote }: HistorySectionProps): ReactNode {
	const { invoice, events } = invoiceRecords;
	const { removeLastContact } = useActions();
	const formatter = useFormatter();
	const { formatShortDate } = formatter;
	const showDialog = useShowDialog();
	const showSavedToast = useSavedToast();
	const { runTask } = useTask();
	const removableEvent = invoice.status === 'active' ? getContacts(events).at(-1) : undefined;
	const removableNoun = removableEvent?.kind === 'call_logged' ? 'call' : 'reminder';

	async function handleRemove(eventId: string): Promise<void> {
		showSavedToast(
			`${upperFirst(removableNoun)} removed`,
			await removeLastContact({ invoiceId: invoice.id, eventId }),
		);
	}

	function confirmRemoval(eventId: string): void {
		showDialog({
			title: `Remove this ${removableNoun}?`,
			message: "It's taken out of the history, and the invoice goes back to its previous step.",
			choices: [
				{ label: 'Remove', variant: 'danger', onPress: () => runTask(() => handleRemove(eventId)) },
			],
		});
	}

	function renderEvent(event: FollowUpEvent): ReactNode {
		const rowProps = {
			...EVENT_APPEARANCES[event.kind],
			dateText: formatShortDate(getEventDate(event)),
		};
		if (event.kind === 'note') {
			return (
				<HistoryRow
					key={event.id}
					{...rowProps}
					title={event.summary}
					onEdit={() => onOpenNote(event.id)}
				/>
			);
		}

		return (
			<HistoryRow
				key={event.id}
				{...rowProps}
				title={describeEvent(event, invoiceRecords, formatter)}
				detail={event.summary}
				action={
					event === removableEvent && (
						<IconButton
							icon='undo-variant'
							label={`Remove ${removableNoun}`}
							isSmall
							onPress={() => confirmRemoval(event.id)}
						/>
					)
				}
			/>
		);
	}

	return (
		<View>
			<SectionHeader
				title='History'
				action={<TextButton label='Add note' onPress={() => onOpenNote()} />}
			/>
			<RowGroup isDivided={false}>
				{sortEventsNewestFirst(events).map(renderEvent)}
				<HistoryRow
					icon='file-plus-outline'
					tone='neutral'
					title='Invoice added'
					dateText={formatShortDate(toIsoDate(invoice.createdAt))}
					isLast
				/>
			</RowGroup>
		</View>
	);
}
