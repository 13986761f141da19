import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SHORT_STAGE_LABELS } from '@/components/Invoice/invoiceAppearance';
import type { MessageDraft } from '@/components/Message/useMessageDraft';
import { AppText } from '@/components/ui/AppText';
import { type Choice, ChoiceChips } from '@/components/ui/ChoiceChips';
import { Icon } from '@/components/ui/Icon';
import { SpreadRow } from '@/components/ui/SpreadRow';
import { Touchable } from '@/components/ui/Touchable';
import { isStepLocked } from '@/domain/followUp/sequence';
import { getAvailableStages, getCurrentStep, isStageLocked } from '@/domain/followUp/stages';
import { getClientLanguage, LANGUAGE_LABELS } from '@/domain/messages/languages';
import type { InvoiceRecords } from '@/domain/records/recordIndex';
import { openPaywall } from '@/hooks/navigation';
import { useQueryContext } from '@/hooks/useAppState';
import type { Client, MessageStage } from '@/types/records';

interface ToneRowProps {
	invoiceRecords: InvoiceRecords;
	client: Client;
	draft: MessageDraft;
	onStageChange: (stage: MessageStage) => void;
	onChooseLanguage: () => void;
}

function buildStageChoice(stage: MessageStage, isPro: boolean): Choice<MessageStage> {
	const choice = { value: stage, label: SHORT_STAGE_LABELS[stage] };
	if (!isStageLocked(stage, isPro)) return choice;
	return { ...choice, icon: 'lock-outline', hint: 'Part of Pro' };
}

export function ToneRow({
	invoiceRecords,
	client,
	draft,
	onStageChange,
	onChooseLanguage,
}: ToneRowProps): ReactNode {
	const context = useQueryContext();
	const { isPro, locale } = context;
	const selectedStage = draft.input.stage;
	const stages = getAvailableStages(invoiceRecords, draft.date);
	const languageLabel = LANGUAGE_LABELS[getClientLanguage(client, locale)];
	const isToneLimited =
		selectedStage === 'friendly' && isStepLocked(getCurrentStep(invoiceRecords, context), isPro);

	function handleStageChange(stage: MessageStage): void {
		if (isStageLocked(stage, isPro)) openPaywall('sequence');
		else if (stage !== selectedStage) onStageChange(stage);
	}

	return (
		<>
			<SpreadRow className='-my-1.5'>
				<View className='max-w-full py-1.5'>
					<ChoiceChips
						label='Tone'
						choices={stages.map((stage) => buildStageChoice(stage, isPro))}
						value={selectedStage}
						onChange={handleStageChange}
					/>
				</View>
				<Touchable
					role='button'
					aria-label={`Language, ${languageLabel}`}
					onPress={onChooseLanguage}
					className='min-h-11 flex-row items-center active:opacity-50'>
					<AppText variant='smallLabel' color='info'>
						{languageLabel}
					</AppText>
					<Icon name='chevron-down' size={18} color='info' />
				</Touchable>
			</SpreadRow>
			{isToneLimited && (
				<AppText variant='footnote' color='textMuted'>
					Free uses the friendly tone. Firmer ones are part of Pro.
				</AppText>
			)}
		</>
	);
}
