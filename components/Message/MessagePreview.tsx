import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { PaymentSheet } from '@/components/InvoiceSheets/PaymentSheet';
import { PromiseSheet } from '@/components/InvoiceSheets/PromiseSheet';
import { CallSheet } from '@/components/Message/CallSheet';
import { DiscardGuard } from '@/components/Message/DiscardGuard';
import { FollowUpDoneScreen } from '@/components/Message/FollowUpDoneScreen';
import { LanguageSheet } from '@/components/Message/LanguageSheet';
import { MessageActions } from '@/components/Message/MessageActions';
import { MessageEditor } from '@/components/Message/MessageEditor';
import { MessageHeader } from '@/components/Message/MessageHeader';
import type { MessageSheetName } from '@/components/Message/messageSheet';
import { RecipientSheet } from '@/components/Message/RecipientSheet';
import { SenderSheet } from '@/components/Message/SenderSheet';
import { useMessageDraft } from '@/components/Message/useMessageDraft';
import { FrozenContent } from '@/components/ui/FrozenContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useActions } from '@/context/AppContext';
import type { CallInput } from '@/domain/followUp/calls';
import type { MessageInput } from '@/domain/followUp/reminders';
import { getContacts } from '@/domain/history/events';
import { getClient, getInvoiceRecords, type InvoiceRecords } from '@/domain/records/recordIndex';
import type { RecordChange } from '@/domain/records/undo';
import { useRecords } from '@/hooks/useAppState';
import { useConfirmDiscard } from '@/hooks/useConfirmDiscard';
import { useSavedToast } from '@/hooks/useSavedToast';
import { useTask } from '@/hooks/useTask';
import type { Channel, MessageLanguage } from '@/types/records';

interface MessagePreviewProps {
	/** The records of an invoice that was active when the screen opened. */
	invoiceRecords: InvoiceRecords;
	initialChannel?: Channel;
	/** True when "Next message" led here. */
	isInSeries: boolean;
}

export function MessagePreview({
	invoiceRecords,
	initialChannel,
	isInSeries,
}: MessagePreviewProps): ReactNode {
	const { invoice, events } = invoiceRecords;
	const { markMessageSent, logCall, saveClient } = useActions();
	const client = getClient(useRecords(), invoice.clientId);
	const showSavedToast = useSavedToast();
	const { isBusy, runTask } = useTask();
	const draft = useMessageDraft(invoiceRecords, initialChannel);
	const [sheetName, setSheetName] = useState<MessageSheetName>();

	// Undo removes the event or the payment, which brings the editor back with its text.
	const [followUpEventId, setFollowUpEventId] = useState<string>();
	const isDone = invoice.status !== 'active' || events.some(({ id }) => id === followUpEventId);
	const hasEdits = draft.isEdited && !isDone;
	const confirmDiscard = useConfirmDiscard(hasEdits);

	function openSheet(name: MessageSheetName): void {
		Keyboard.dismiss();
		setSheetName(name);
	}

	function closeSheet(): void {
		setSheetName(undefined);
	}

	function finishFollowUp({ after }: RecordChange): void {
		const contacts = getContacts(getInvoiceRecords(after, invoice.id).events);
		setFollowUpEventId(contacts.at(-1)?.id);
	}

	async function handleMarkSent(channel: MessageInput['channel']): Promise<void> {
		const change = await markMessageSent({ ...draft.input, channel });
		finishFollowUp(change);
		showSavedToast('Marked as sent', change);
	}

	async function handleLogCall(input: CallInput): Promise<void> {
		const change = await logCall({ ...input, includedInvoiceIds: draft.input.includedInvoiceIds });
		if (input.outcome !== 'no_answer') finishFollowUp(change);
		setSheetName(input.outcome === 'promised' ? 'promise' : undefined);
		showSavedToast('Call logged', change);
	}

	async function saveLanguage(language: MessageLanguage): Promise<void> {
		await saveClient({ ...client, language });
		draft.rewriteMessage();
		closeSheet();
	}

	function renderSheet(name: MessageSheetName): ReactNode {
		switch (name) {
			case 'recipient':
				return <RecipientSheet client={client} onClose={closeSheet} />;
			case 'sender':
				return <SenderSheet onClose={closeSheet} />;
			case 'language':
				return (
					<LanguageSheet
						client={client}
						onChange={(language) => confirmDiscard(() => runTask(() => saveLanguage(language)))}
						onClose={closeSheet}
					/>
				);
			case 'payment':
				return <PaymentSheet invoiceRecords={invoiceRecords} onClose={closeSheet} />;
			case 'call':
				return (
					<CallSheet invoiceRecords={invoiceRecords} onSave={handleLogCall} onClose={closeSheet} />
				);
			case 'promise':
				return <PromiseSheet invoiceRecords={invoiceRecords} onClose={closeSheet} />;
		}
	}

	if (isDone && !sheetName) return <FollowUpDoneScreen invoice={invoice} isInSeries={isInSeries} />;

	return (
		<Screen
			header={<MessageHeader isInSeries={isInSeries} onLogPayment={() => openSheet('payment')} />}
			sheet={sheetName && renderSheet(sheetName)}
			isFooterGuardedOnMount
			footer={
				<MessageActions
					client={client}
					draft={draft}
					isSaving={isBusy}
					onMarkSent={(channel) => runTask(() => handleMarkSent(channel))}
					onLogCall={() => openSheet('call')}
				/>
			}>
			<DiscardGuard hasEdits={hasEdits} />
			{/* A save publishes its records one render before `isDone` is set. */}
			<FrozenContent isFrozen={isBusy}>
				<ScrollContent>
					<MessageEditor
						invoiceRecords={invoiceRecords}
						client={client}
						draft={draft}
						onRewrite={(changes) => confirmDiscard(() => draft.rewriteMessage(changes))}
						onOpenSheet={openSheet}
					/>
				</ScrollContent>
			</FrozenContent>
		</Screen>
	);
}
