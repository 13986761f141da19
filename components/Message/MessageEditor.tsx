import type { ReactNode } from 'react';

import { CallCard } from '@/components/Message/CallCard';
import { CHANNEL_APPEARANCES } from '@/components/Message/channels';
import { ClientLine } from '@/components/Message/ClientLine';
import { DraftCard } from '@/components/Message/DraftCard';
import { Footnote } from '@/components/Message/Footnote';
import { MessageBanner } from '@/components/Message/MessageBanner';
import type { MessageSheetName } from '@/components/Message/messageSheet';
import { OtherInvoices } from '@/components/Message/OtherInvoices';
import { TemplateLanguageBanner } from '@/components/Message/TemplateLanguageBanner';
import { ToneRow } from '@/components/Message/ToneRow';
import type { MessageDraft } from '@/components/Message/useMessageDraft';
import { Chip } from '@/components/ui/Chip';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SpreadRow } from '@/components/ui/SpreadRow';
import { TextButton } from '@/components/ui/TextButton';
import type { InvoiceRecords } from '@/domain/records/recordIndex';
import { useSettings } from '@/hooks/useAppState';
import { channelSchema, type Client, type Settings } from '@/types/records';

interface MessageEditorProps {
	invoiceRecords: InvoiceRecords;
	client: Client;
	draft: MessageDraft;
	/** Rewrites the message once the user agrees to lose their edits, if there are any. */
	onRewrite: MessageDraft['rewriteMessage'];
	onOpenSheet: (name: MessageSheetName) => void;
}

const CHANNEL_CHOICES = channelSchema.options.map((value) => ({
	value,
	...CHANNEL_APPEARANCES[value],
}));

function findSenderPrompt({ senderName, paymentInstructions }: Settings): string | undefined {
	if (!senderName) return paymentInstructions ? 'Add your name' : 'Add your name and how to pay';
	return paymentInstructions ? undefined : 'Add how to pay';
}

export function MessageEditor({
	invoiceRecords,
	client,
	draft,
	onRewrite,
	onOpenSheet,
}: MessageEditorProps): ReactNode {
	const senderPrompt = findSenderPrompt(useSettings());
	return (
		<>
			<ClientLine invoiceRecords={invoiceRecords} client={client} step={draft.input.step} />
			{!!client.contactNote && <Footnote icon='note-text-outline' text={client.contactNote} />}
			<SegmentedControl
				label='Channel'
				choices={CHANNEL_CHOICES}
				value={draft.channel}
				onChange={draft.setChannel}
			/>
			{draft.channel === 'call' && (
				<CallCard invoiceRecords={invoiceRecords} client={client} onOpenSheet={onOpenSheet} />
			)}
			<ToneRow
				invoiceRecords={invoiceRecords}
				client={client}
				draft={draft}
				onStageChange={(stage) => onRewrite({ stage })}
				onChooseLanguage={() => onOpenSheet('language')}
			/>
			<OtherInvoices
				draft={draft}
				onIncludeChange={(areOthersIncluded) => onRewrite({ areOthersIncluded })}
			/>
			<MessageBanner invoiceRecords={invoiceRecords} draft={draft} onRewrite={onRewrite} />
			<TemplateLanguageBanner client={client} stage={draft.input.stage} />
			<DraftCard client={client} draft={draft} onEditRecipient={() => onOpenSheet('recipient')} />
			{(!!senderPrompt || draft.isEdited) && (
				<SpreadRow className='-my-1.5'>
					{!!senderPrompt && (
						<Chip
							label={senderPrompt}
							icon='plus'
							tone='info'
							onPress={() => onOpenSheet('sender')}
						/>
					)}
					{draft.isEdited && (
						<TextButton label='Reset' icon='restore' className='ml-auto' onPress={onRewrite} />
					)}
				</SpreadRow>
			)}
			<Footnote
				icon='shield-lock-outline'
				text='Dueward never sends anything. Check the message and your local rules first.'
			/>
		</>
	);
}
