import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import type { InvoiceSheetProps } from '@/components/InvoiceSheets/invoiceSheet';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useActions } from '@/context/AppContext';
import { useShowDialog } from '@/context/DialogContext';
import { usePalette } from '@/context/ThemeContext';
import type { QueryContext } from '@/domain/context';
import { applyWeekendRule } from '@/domain/followUp/schedule';
import { STAGE_LABELS } from '@/domain/followUp/stages';
import { findLastFollowUp, getEventDate } from '@/domain/history/events';
import { getOutstandingMinor } from '@/domain/invoices/balance';
import { buildHistoryFile } from '@/domain/messages/historyFile';
import type { InvoiceRecords } from '@/domain/records/recordIndex';
import { openMessage } from '@/hooks/navigation';
import { useQueryContext, useRecords } from '@/hooks/useAppState';
import { useSavedToast } from '@/hooks/useSavedToast';
import { useSharePdf } from '@/hooks/useSharePdf';
import { useTask } from '@/hooks/useTask';
import { addCalendarDays } from '@/utils/calendar';
import { joinDetails } from '@/utils/text';

interface WhatsNextSheetProps extends InvoiceSheetProps {
	onLogPayment: () => void;
}

const SNOOZE_DAYS = 14;

function describeLastFollowUp(
	{ events }: InvoiceRecords,
	{ today, formatter }: QueryContext,
): string | undefined {
	const followUp = findLastFollowUp(events, today);
	if (!followUp) return undefined;

	const date = formatter.formatShortDate(getEventDate(followUp));
	if (followUp.kind === 'call_logged') return `last call ${date}`;
	return `${STAGE_LABELS[followUp.stage].toLowerCase()} sent ${date}`;
}

export function WhatsNextSheet({
	invoiceRecords,
	onLogPayment,
	onClose,
}: WhatsNextSheetProps): ReactNode {
	const { pauseInvoice, writeOffInvoice } = useActions();
	const context = useQueryContext();
	const records = useRecords();
	const palette = usePalette();
	const { isBusy: isSharing, sharePdf } = useSharePdf();
	const { runTask } = useTask();
	const showDialog = useShowDialog();
	const showSavedToast = useSavedToast();
	const { today, schedule, formatter } = context;
	const { id: invoiceId, number, currency } = invoiceRecords.invoice;
	const resumeDate = applyWeekendRule(addCalendarDays(today, SNOOZE_DAYS), schedule);
	const amount = formatter.formatMoney(getOutstandingMinor(invoiceRecords), currency);

	function openCallView(): void {
		onClose();
		openMessage(invoiceId, 'call');
	}

	async function handleSnooze(): Promise<void> {
		const change = await pauseInvoice({ invoiceId, reason: 'snoozed', resumeDate });
		showSavedToast('Follow-ups paused', change);
		onClose();
	}

	async function handleWriteOff(): Promise<void> {
		const change = await writeOffInvoice({ invoiceId, reason: 'bad_debt' });
		showSavedToast(`${amount} written off`, change);
		onClose();
	}

	function confirmWriteOff(): void {
		showDialog({
			title: `Write off ${amount}?`,
			message: `${number} will be archived and leave your totals. You can reopen it later.`,
			choices: [{ label: 'Write off', variant: 'danger', onPress: () => runTask(handleWriteOff) }],
		});
	}

	return (
		<Sheet
			title="What's next?"
			subtitle={joinDetails(number, describeLastFollowUp(invoiceRecords, context))}
			onClose={onClose}>
			<RowGroup>
				<ListRow
					icon='cash-plus'
					tone='success'
					title='Log payment'
					subtitle='The money has arrived'
					onPress={onLogPayment}
				/>
				<ListRow
					icon='phone-outline'
					tone='info'
					title='Call the client'
					subtitle='Ask for a date'
					onPress={openCallView}
				/>
				<ListRow
					icon='clock-outline'
					title='Check again in two weeks'
					subtitle={`Back in the queue on ${formatter.formatShortDate(resumeDate)}`}
					onPress={() => runTask(handleSnooze)}
				/>
				<ListRow
					icon='file-document-outline'
					title='Share the history'
					subtitle='Every reminder, promise and payment as a PDF'
					trailing={
						isSharing ? <ActivityIndicator color={palette.primary} aria-hidden /> : undefined
					}
					onPress={() => sharePdf(() => buildHistoryFile(records, invoiceId, context))}
				/>
				<ListRow
					icon='close-circle-outline'
					tone='danger'
					title={`Write off ${amount}`}
					subtitle='Stop following up. You can undo it later.'
					onPress={confirmWriteOff}
				/>
			</RowGroup>
		</Sheet>
	);
}
