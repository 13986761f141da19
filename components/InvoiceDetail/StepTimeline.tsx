import type { ReactNode } from 'react';
import { View } from 'react-native';

import { clsx } from 'clsx';

import { SHORT_STAGE_LABELS } from '@/components/Invoice/invoiceAppearance';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { STEP_STAGES } from '@/domain/followUp/sequence';
import type { TimelineStep } from '@/domain/followUp/timeline';
import { useFormatter } from '@/hooks/useAppState';
import { useLayout } from '@/hooks/useLayout';
import type { Formatter } from '@/utils/formatter';
import { preventLineBreaks } from '@/utils/text';

interface StepTimelineProps {
	steps: TimelineStep[];
}

const BAR_CLASSES: Record<TimelineStep['state'], string> = {
	sent: 'bg-success',
	called: 'bg-success',
	due: 'bg-accent',
	skipped: 'bg-borderStrong opacity-50',
	scheduled: 'bg-surfaceMuted',
	locked: 'bg-surfaceMuted',
};

function describeStepState(step: TimelineStep, { formatShortDate }: Formatter): string {
	switch (step.state) {
		case 'sent':
		case 'called': {
			const verb = step.state === 'sent' ? 'Sent' : 'Called';
			return step.date ? `${verb} ${preventLineBreaks(formatShortDate(step.date))}` : verb;
		}
		case 'skipped':
			return 'Skipped';
		case 'due':
			return 'Today';
		case 'scheduled':
		case 'locked':
			return formatShortDate(step.date);
	}
}

export function StepTimeline({ steps }: StepTimelineProps): ReactNode {
	const formatter = useFormatter();
	const { isCompact } = useLayout();

	function renderStep(step: TimelineStep): ReactNode {
		const label = SHORT_STAGE_LABELS[STEP_STAGES[step.step]];
		const stateText = describeStepState(step, formatter);
		const isLocked = step.state === 'locked';
		return (
			<View
				key={step.step}
				accessible
				role='group'
				aria-label={`Step ${step.step}, ${label}, ${stateText}${isLocked ? ', part of Pro' : ''}`}
				className={clsx('grow', isCompact ? 'basis-2/5' : 'basis-0')}>
				<View className={clsx('mb-1 h-1 rounded-full', BAR_CLASSES[step.state])} />
				<AppText variant='badge'>
					{label} {isLocked && <Icon name='lock-outline' size={13} color='textMuted' />}
				</AppText>
				<AppText variant='footnote' color='textMuted'>
					{stateText}
				</AppText>
			</View>
		);
	}

	return <View className='flex-row flex-wrap gap-x-1.5 gap-y-3'>{steps.map(renderStep)}</View>;
}
