import { useState } from 'react';

import { getIncludableInvoices, type MessageInput } from '@/domain/followUp/reminders';
import { getAvailableStages, getDefaultStage, isStageLocked } from '@/domain/followUp/stages';
import type { InvoiceBalance } from '@/domain/invoices/balance';
import { buildMessage, type Message } from '@/domain/messages/messages';
import type { InvoiceRecords } from '@/domain/records/recordIndex';
import { useQueryContext, useRecords } from '@/hooks/useAppState';
import type { MessageStage } from '@/types/records';

export interface MessageDraft {
	input: MessageInput;
	/** The generated message, or the user's edit of it. */
	message: Message;
	isEdited: boolean;
	includableInvoices: InvoiceBalance[];
	areOthersIncluded: boolean;
	/** Undefined returns to the generated text. */
	setText: (text: string | undefined) => void;
	/** Replaces the text, including the user's edits. */
	setStage: (stage: MessageStage) => void;
	/** Replaces the text, including the user's edits. */
	setOthersIncluded: (areIncluded: boolean) => void;
}

export function useMessageDraft(invoiceRecords: InvoiceRecords): MessageDraft {
	const records = useRecords();
	const context = useQueryContext();
	const [chosenStage, setChosenStage] = useState<MessageStage>();
	const [areOthersIncluded, setAreOthersIncluded] = useState(false);
	const [editedText, setEditedText] = useState<string>();

	// The date or the tier can change while the screen is open, and invalidate the choice.
	const usableChosenStage = getAvailableStages(invoiceRecords, context.today).find(
		(stage) => stage === chosenStage && !isStageLocked(stage, context.isPro),
	);
	const includableInvoices = getIncludableInvoices(records, invoiceRecords.invoice, context.today);
	const input: MessageInput = {
		invoiceId: invoiceRecords.invoice.id,
		stage: usableChosenStage ?? getDefaultStage(invoiceRecords, context),
		includedInvoiceIds: areOthersIncluded
			? includableInvoices.map(({ invoice }) => invoice.id)
			: [],
	};
	const { subject, text } = buildMessage(records, input, context);

	return {
		input,
		message: { subject, text: editedText ?? text },
		isEdited: editedText !== undefined && editedText !== text,
		includableInvoices,
		areOthersIncluded,
		setText: setEditedText,
		setStage: (stage) => {
			setEditedText(undefined);
			setChosenStage(stage);
		},
		setOthersIncluded: (areIncluded) => {
			setEditedText(undefined);
			setAreOthersIncluded(areIncluded);
		},
	};
}
