import { type ReactNode, useCallback, useMemo, useState } from 'react';

import { useFocusEffect } from 'expo-router';

import { MessageActions } from '@/components/Message/MessageActions';
import { MessageEditor } from '@/components/Message/MessageEditor';
import { NextMessageScreen } from '@/components/Message/NextMessageScreen';
import { useMessageDraft } from '@/components/Message/useMessageDraft';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useActions } from '@/context/AppContext';
import { describePosition, findDailyProgress } from '@/domain/followUp/dailyProgress';
import { getSentReminders } from '@/domain/history/events';
import { getClient, getInvoiceRecords, type InvoiceRecords } from '@/domain/records/recordIndex';
import { closeScreen, returnToQueue } from '@/hooks/navigation';
import { useQueryContext, useQueue, useRecords } from '@/hooks/useAppState';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSavedToast } from '@/hooks/useSavedToast';
import { useTask } from '@/hooks/useTask';
import { joinDetails } from '@/utils/text';

interface MessagePreviewProps {
	/** The records of an active invoice. */
	invoiceRecords: InvoiceRecords;
	/** True when "Next message" led here. The last message of such a series ends on the Queue. */
	isInSeries: boolean;
}

export function MessagePreview({ invoiceRecords, isInSeries }: MessagePreviewProps): ReactNode {
	const { markMessageSent } = useActions();
	const records = useRecords();
	const queue = useQueue();
	const { today, formatter } = useQueryContext();
	const showSavedToast = useSavedToast();
	const { isBusy, runTask } = useTask();
	const draft = useMessageDraft(invoiceRecords);

	// Undo removes the event, which brings the editor back with its text.
	const [sentEventId, setSentEventId] = useState<string>();
	const isSent = invoiceRecords.events.some(({ id }) => id === sentEventId);
	const { confirmDiscard } = useDiscardGuard(draft.isEdited && !isSent);

	const progress = useMemo(() => findDailyProgress(records, queue, today), [records, queue, today]);
	const isFinished = isSent && !progress;
	useFocusEffect(
		useCallback(() => {
			if (!isFinished) return;
			if (isInSeries) returnToQueue();
			else closeScreen();
		}, [isFinished, isInSeries]),
	);

	async function handleMarkSent(): Promise<void> {
		const change = await markMessageSent(draft.input);
		const { events } = getInvoiceRecords(change.after, draft.input.invoiceId);
		setSentEventId(getSentReminders(events).at(-1)?.id);
		showSavedToast('Marked as sent', change);
	}

	if (isSent && progress) return <NextMessageScreen progress={progress} />;

	const position = isInSeries && progress ? describePosition(progress, formatter) : undefined;
	return (
		<Screen
			header={<ScreenHeader title={joinDetails('Follow-up', position)} />}
			isFooterGuardedOnMount
			footer={
				<MessageActions
					client={getClient(records, invoiceRecords.invoice.clientId)}
					message={draft.message}
					isSaving={isBusy || isSent}
					onMarkSent={() => runTask(handleMarkSent)}
				/>
			}>
			<ScrollContent>
				<MessageEditor
					invoiceRecords={invoiceRecords}
					draft={draft}
					onReplaceText={confirmDiscard}
				/>
			</ScrollContent>
		</Screen>
	);
}
