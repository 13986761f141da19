import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SHORT_STAGE_LABELS } from '@/components/Invoice/invoiceAppearance';
import { MessageBanner } from '@/components/Message/MessageBanner';
import { MessageSummaryCard } from '@/components/Message/MessageSummaryCard';
import type { MessageDraft } from '@/components/Message/useMessageDraft';
import { AppText } from '@/components/ui/AppText';
import { type Choice, ChoiceChips } from '@/components/ui/ChoiceChips';
import { Icon } from '@/components/ui/Icon';
import { SpreadRow } from '@/components/ui/SpreadRow';
import { TextButton } from '@/components/ui/TextButton';
import { TextField } from '@/components/ui/TextField';
import { getAvailableStages, isStageLocked } from '@/domain/followUp/stages';
import type { InvoiceRecords } from '@/domain/records/recordIndex';
import { openPaywall } from '@/hooks/navigation';
import { useQueryContext } from '@/hooks/useAppState';
import type { MessageStage } from '@/types/records';

interface MessageEditorProps {
	invoiceRecords: InvoiceRecords;
	draft: MessageDraft;
	/** Runs its argument once the user agrees to lose their edits, if there are any. */
	onReplaceText: (replaceText: () => void) => void;
}

function buildStageChoice(stage: MessageStage, isPro: boolean): Choice<MessageStage> {
	const choice = { value: stage, label: SHORT_STAGE_LABELS[stage] };
	if (!isStageLocked(stage, isPro)) return choice;
	return { ...choice, icon: 'lock-outline', hint: 'Part of Pro' };
}

export function MessageEditor({
	invoiceRecords,
	draft,
	onReplaceText,
}: MessageEditorProps): ReactNode {
	const { today, isPro } = useQueryContext();
	const stages = getAvailableStages(invoiceRecords, today);

	function handleStageChange(stage: MessageStage): void {
		if (isStageLocked(stage, isPro)) openPaywall('sequence');
		else if (stage !== draft.input.stage) onReplaceText(() => draft.setStage(stage));
	}

	return (
		<>
			<MessageSummaryCard
				invoiceRecords={invoiceRecords}
				draft={draft}
				onIncludeOthers={(areIncluded) => onReplaceText(() => draft.setOthersIncluded(areIncluded))}
			/>
			<MessageBanner invoiceRecords={invoiceRecords} />
			{stages.length > 1 && (
				<ChoiceChips
					label='Tone'
					choices={stages.map((stage) => buildStageChoice(stage, isPro))}
					value={draft.input.stage}
					onChange={handleStageChange}
				/>
			)}
			<View className='-mt-1.5'>
				<SpreadRow className='-mb-1 min-h-11'>
					<AppText variant='caption' color='textMuted'>
						Message · tap to edit
					</AppText>
					{draft.isEdited && <TextButton label='Reset' onPress={() => draft.setText(undefined)} />}
				</SpreadRow>
				<TextField
					label='Message'
					isLabelHidden
					multiline
					value={draft.message.text}
					onChangeText={draft.setText}
				/>
			</View>
			<View className='flex-row gap-2'>
				<Icon name='shield-lock-outline' size={18} color='textMuted' />
				<AppText variant='footnote' color='textMuted' className='flex-1'>
					Dueward never sends anything. Check the message and your local rules before you send it.
				</AppText>
			</View>
		</>
	);
}
