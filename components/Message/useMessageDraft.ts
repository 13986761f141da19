import { useMemo, useState } from 'react';

import {
	groupOtherInvoices,
	areOthersIncludedByDefault,
	type OtherInvoiceGroups,
} from '@/domain/followUp/combinedMessages';
import { findLastChannel } from '@/domain/followUp/lastContact';
import type { MessageInput } from '@/domain/followUp/reminders';
import { findStageStep, getAvailableStages, getDefaultStage } from '@/domain/followUp/stages';
import { buildMessage, type Message } from '@/domain/messages/messages';
import type { InvoiceRecords } from '@/domain/records/recordIndex';
import { useQueryContext, useQueue, useRecords } from '@/hooks/useAppState';
import type { Channel, IsoDate, MessageStage } from '@/types/records';
import { mergeText, type TextEdit } from '@/utils/mergeText';

interface DraftOptions {
	stage: MessageStage;
	areOthersIncluded: boolean;
}

/** An edited body survives a change of channel, so it keeps the channel that it was written for. */
type BodyEdit = TextEdit & Pick<MessageInput, 'channel'>;

export interface MessageDraft {
	/** Describes the text on screen. */
	input: MessageInput;
	/** The generated message with the user's edits. */
	message: Message;
	/** The day for which the text was written. */
	date: IsoDate;
	channel: Channel | undefined;
	otherInvoices: OtherInvoiceGroups;
	areOthersIncluded: boolean;
	isEdited: boolean;
	/** True when the records changed a clause that the user had edited. */
	hasConflict: boolean;
	setChannel: (channel: Channel) => void;
	setSubject: (subject: string) => void;
	setText: (text: string) => void;
	/** Writes the message again for the current date and tier, without the user's edits. */
	rewriteMessage: (changes?: Partial<DraftOptions>) => void;
}

export function useMessageDraft(
	invoiceRecords: InvoiceRecords,
	initialChannel: Channel | undefined,
): MessageDraft {
	const { invoice } = invoiceRecords;
	const records = useRecords();
	const queue = useQueue();
	const currentContext = useQueryContext();
	// A snapshot, so that midnight or a purchase changes neither the text nor the recorded tone.
	const [context, setContext] = useState(currentContext);
	const [options, setOptions] = useState<DraftOptions>(() => ({
		stage: getDefaultStage(invoiceRecords, context),
		areOthersIncluded: areOthersIncludedByDefault(records, queue, invoice, context),
	}));
	const [channel, setChannel] = useState(
		() => initialChannel ?? findLastChannel(records, invoice.clientId, context.today),
	);
	const [subjectEdit, setSubjectEdit] = useState<TextEdit>();
	const [bodyEdit, setBodyEdit] = useState<BodyEdit>();

	const otherInvoices = useMemo(
		() => groupOtherInvoices(records, invoice, context),
		[records, invoice, context],
	);
	const input = useMemo((): MessageInput => {
		// A payment can keep a broken promise, which ends its stage.
		const isStageAvailable = getAvailableStages(invoiceRecords, context.today).includes(
			options.stage,
		);
		const stage = isStageAvailable ? options.stage : getDefaultStage(invoiceRecords, context);
		const includedBalances = options.areOthersIncluded ? otherInvoices.includable : [];
		return {
			invoiceId: invoiceRecords.invoice.id,
			stage,
			step: findStageStep(invoiceRecords, stage, context),
			channel: channel === 'call' ? undefined : channel,
			includedInvoiceIds: includedBalances.map((balance) => balance.invoice.id),
		};
	}, [invoiceRecords, otherInvoices, context, options, channel]);

	const bodyChannel = bodyEdit ? bodyEdit.channel : input.channel;
	const generatedMessage = useMemo(
		() => buildMessage(records, { ...input, channel: bodyChannel }, context),
		[records, input, bodyChannel, context],
	);
	const subject = mergeText(subjectEdit, generatedMessage.subject);
	const body = mergeText(bodyEdit, generatedMessage.text);

	return {
		input,
		message: { subject: subject.text, text: body.text },
		date: context.today,
		channel,
		otherInvoices,
		areOthersIncluded: options.areOthersIncluded,
		isEdited: subject.text !== generatedMessage.subject || body.text !== generatedMessage.text,
		hasConflict: body.hasConflict,
		setChannel,
		setSubject(editedText) {
			setSubjectEdit({ originalText: generatedMessage.subject, editedText });
		},
		setText(editedText) {
			const originalText = generatedMessage.text;
			const isChanged = editedText !== originalText;
			setBodyEdit(isChanged ? { originalText, editedText, channel: bodyChannel } : undefined);
		},
		rewriteMessage(changes) {
			setContext(currentContext);
			setOptions({ ...options, ...changes });
			setSubjectEdit(undefined);
			setBodyEdit(undefined);
		},
	};
}
